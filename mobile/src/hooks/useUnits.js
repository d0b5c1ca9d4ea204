import { rigOf, rigToKeep, standingsOf } from "@tih/rules";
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

/** The units in use, and the ways to change them. */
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
    const keep = (changes, more) =>
      store.stage([
        ["rigs", ownerOf(session), { ...kept, ...rigToKeep({ ...rig, ...changes }), ...more }],
      ]);
    const without = (trailer) => rig.trailers.filter(({ id }) => id !== trailer.id);
    return {
      ...rig,
      hook: (trailer) => keep({ trailers: [...without(trailer), trailer] }),
      drop: (trailer) => keep({ trailers: without(trailer) }),
      swap: (old, trailer) =>
        keep({ trailers: rig.trailers.map((it) => (it.id === old.id ? trailer : it)) }),
      // A choice of the driver's outranks the assignment that they knew of.
      pick: (power) =>
        keep({ power, pickedId: power.id }, { assignedAtSigning: assignedVehicleId }),
      isSeen: rig.power?.id === kept?.seenPower?.id,
      markSeen: () => keep(),
    };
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
