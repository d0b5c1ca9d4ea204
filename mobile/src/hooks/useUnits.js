import { RIG_STEPS, rigOf, standingsOf } from "@tih/rules";
import { useMemo } from "react";
import { useCore, useLocal } from "../context/CoreContext.js";
import { fleetOf, ownerOf } from "../storage/tables.js";
import { fleetData } from "../storage/views.js";
import { useInspections } from "./useInspections.js";
import { useNow } from "./useNow.js";
import { useOpenDefects } from "./useOpenDefects.js";
import { useSession } from "./useSession.js";

/** The fleet's active vehicles as last downloaded. */
export function useVehicles() {
  const session = useSession();
  return useLocal((state) => fleetData(state.fleets, session).vehicles);
}

/** The units in use, and a function for each of RIG_STEPS. */
export function useRig() {
  const { store } = useCore();
  const session = useSession();
  const inspections = useInspections();
  const vehicles = useLocal((state) => state.fleets[fleetOf(session)]?.vehicles);
  const kept = useLocal((state) => state.rigs[ownerOf(session)]);
  const now = useNow();
  return useMemo(() => {
    const { assignedVehicleId } = session.user;
    const rig = rigOf({ inspections, vehicles, rig: kept, assignedVehicleId, now });
    const steps = Object.entries(RIG_STEPS).map(([name, step]) => [
      name,
      (...args) => store.stage([["rigs", ownerOf(session), { ...kept, ...step(rig, ...args) }]]),
    ]);
    return { ...rig, ...Object.fromEntries(steps), isSeen: rig.power?.id === kept?.seenPower?.id };
  }, [store, inspections, vehicles, kept, session, now]);
}

/** How each of these units stands. */
export const useStandings = (units) =>
  standingsOf({
    units,
    inspections: useInspections(),
    openDefects: useOpenDefects(),
    now: useNow(),
  });
