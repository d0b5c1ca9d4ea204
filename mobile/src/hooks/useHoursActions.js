import { punchedOut, toIso } from "@tih/rules";
import { useRef } from "react";
import { useCore } from "../context/CoreContext.js";
import { useSession } from "./useSession.js";

/** Each action resolves once its record is on disk and queued, and rejects if it is not. */
export function useHoursActions() {
  const { records, newId, clock } = useCore();
  const { user } = useSession();
  const saving = useRef(null);

  const time = () => toIso(clock.now());
  const add = (entity, fields) =>
    records.add(entity, { id: newId(), driverId: user.id, ...fields });
  const closePunch = ({ id, inAt, outAt }) => add("shiftPunch", { id, inAt, outAt });

  // The second of a double tap joins the save that is under way.
  const once =
    (save) =>
    (...args) =>
      (saving.current ??= save(...args).finally(() => (saving.current = null)));

  return {
    addEntry: once((entry) => add("dutyEvent", entry)),
    /** `endedPunch` is one still running from before a switch to the logbook. */
    changeStatus: once(async (change, endedPunch) => {
      const entry = { at: time(), ...change };
      if (endedPunch) await closePunch(punchedOut(endedPunch, entry.at));
      await add("dutyEvent", { ...entry, recordedAt: entry.at });
    }),
    punchIn: once(() => add("shiftPunch", { inAt: time(), outAt: null })),
    punchOut: once((punch) => closePunch(punchedOut(punch, time()))),
    closePunch: once(closePunch),
    addShift: once((shift) => add("shiftPunch", shift)),
    certify: once((date) => add("dayCertification", { date, certifiedAt: time() })),
    declarePriorHours: once((statement) => add("priorHours", statement)),
  };
}
