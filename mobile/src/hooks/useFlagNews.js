import { defectsOn, isSameUnit } from "@tih/rules";
import { useEffect, useMemo, useRef } from "react";
import { useCore, useLocal } from "../context/CoreContext.js";
import { rowsSinceDownload } from "../storage/openDefects.js";
import { currentSession } from "../storage/tables.js";
import { fleetData } from "../storage/views.js";
import { useChecking } from "./useChecking.js";
import { useOpenDefects } from "./useOpenDefects.js";
import { useSession } from "./useSession.js";
import { useRig } from "./useUnits.js";

const CHECK_EVERY_MS = 10_000;

const NONE = [];

const useRepairs = () =>
  useLocal((state) => fleetData(state.fleets, currentSession(state)).repairs ?? NONE);

const among = (units) => (unit) => units.some((it) => isSameUnit(it, unit));

/** Keeps checking while a unit in use is flagged, and notes each one whose flag has cleared. */
export function useFlagWatch() {
  const { store } = useCore();
  const { units } = useRig();
  const open = useOpenDefects();
  const flagged = useMemo(() => {
    const majors = open.filter(({ severity }) => severity === "major");
    return units.filter((unit) => defectsOn(majors, [unit]).length > 0);
  }, [open, units]);
  useChecking(flagged.length > 0 && CHECK_EVERY_MS);

  const wasFlagged = useRef(flagged);
  useEffect(() => {
    const { clearedUnits = NONE } = store.getState();
    const cleared = units.filter(
      (unit) => among([...clearedUnits, ...wasFlagged.current])(unit) && !flagged.includes(unit),
    );
    wasFlagged.current = flagged;
    if (cleared.length + clearedUnits.length > 0) store.setState({ clearedUnits: cleared });
  }, [store, flagged, units]);
  useEffect(() => () => store.setState({ clearedUnits: NONE }), [store]);
}

/** The units whose flags cleared while the app was open, each with its major `repairs`. */
export function useClearedUnits() {
  const { store } = useCore();
  const units = useLocal((state) => state.clearedUnits ?? NONE);
  const majors = useRepairs().filter(({ severity }) => severity === "major");
  return {
    cleared: units.map((unit) => ({ unit, repairs: defectsOn(majors, [unit]) })),
    dismiss: () => store.setState({ clearedUnits: NONE }),
  };
}

/** What was closed on one item of these units since each one's last report. */
export function useRepairsOnItem(itemCode, units) {
  const { store } = useCore();
  const session = useSession();
  const repairs = defectsOn(
    useRepairs().filter((repair) => repair.itemCode === itemCode),
    units,
  );
  if (repairs.length === 0) return NONE;
  // The server does not know of the reports that this device has signed since its last download.
  const { records, fleets } = store.getState();
  const signed = rowsSinceDownload(records, fleets, session).filter(
    ({ entity }) => entity === "inspection",
  );
  return repairs.filter((repair) =>
    signed.every(
      ({ payload }) =>
        payload.signedAt < repair.progress.at || defectsOn([repair], payload.units).length === 0,
    ),
  );
}
