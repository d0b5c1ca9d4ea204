import { useMemo } from "react";
import { useCore, useLocal } from "../context/CoreContext.js";
import { fleetData, openDefects, rigOf } from "../storage/views.js";
import { useInspections } from "./useInspections.js";
import { useNow } from "./useNow.js";
import { useSession } from "./useSession.js";

/** The fleet's active vehicles as last downloaded. */
export function useVehicles() {
  const session = useSession();
  return useLocal((state) => fleetData(state.fleets, session).vehicles);
}

/** The open defects of every unit in the fleet, major first. */
export function useOpenDefects() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  const fleets = useLocal((state) => state.fleets);
  return useMemo(() => openDefects(records, fleets, session), [records, fleets, session]);
}

/** The units in use, and the way to hook or drop a trailer. */
export function useRig() {
  const { drafts } = useCore();
  const session = useSession();
  const inspections = useInspections();
  const vehicles = useVehicles();
  const rigs = useLocal((state) => state.rigs);
  const now = useNow();
  return useMemo(() => {
    const rig = rigOf({ inspections, vehicles, rigs, session, now });
    return {
      ...rig,
      hook: (trailer) => drafts.setTrailers([...rig.trailers, trailer]),
      drop: (trailer) => drafts.setTrailers(rig.trailers.filter(({ id }) => id !== trailer.id)),
    };
  }, [drafts, inspections, vehicles, rigs, session, now]);
}
