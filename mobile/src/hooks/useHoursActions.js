import { pickedOutTime, punchedOut, toIso } from "@tih/rules";
import { useCore } from "../context/CoreContext.js";
import { useSession } from "./useSession.js";

/** Each action resolves once its record is on disk and queued, and rejects if it is not. */
export function useHoursActions() {
  const { records, newId, clock } = useCore();
  const { user } = useSession();

  const time = () => toIso(clock.now());
  const add = (entity, fields) =>
    records.add(entity, { id: newId(), driverId: user.id, ...fields });
  const addPunch = (punch) => add("shiftPunch", punch);
  const closePunch = ({ id, inAt, outAt }) => addPunch({ id, inAt, outAt });

  return {
    addEntry: (entry) => add("dutyEvent", entry),
    /** `endedPunch` is one still running from before a switch to the logbook. */
    async changeStatus(change, endedPunch) {
      const entry = { at: time(), ...change };
      if (endedPunch) await closePunch(punchedOut(endedPunch, entry.at));
      await add("dutyEvent", { ...entry, recordedAt: entry.at });
    },
    punchIn: () => addPunch({ inAt: time(), outAt: null }),
    punchOut: (punch) => closePunch(punchedOut(punch, time())),
    closePunch,
    addPunch,

    /** Takes a withdrawal or the record of `checkInTime`, after which the shift goes on. */
    async mendRunningPunch(record) {
      await addPunch(record);
      if (!record.withdrawn) await addPunch({ inAt: record.outAt, outAt: null });
    },

    pickOutTime: (punch, outAt) => addPunch(pickedOutTime(punch, outAt, time())),
    certify: ({ date, certification: { content } }) =>
      add("dayCertification", { date, content, certifiedAt: time() }),
    declarePriorHours: (statement) => add("priorHours", statement),
  };
}
