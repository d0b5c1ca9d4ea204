import { rigOf } from "@tih/rules";
import { useMemo } from "react";
import { useCore, useLocal } from "../context/CoreContext.js";
import { ownerOf } from "../storage/tables.js";
import { fleetData } from "../storage/views.js";
import { useInspections } from "./useInspections.js";
import { useNow } from "./useNow.js";
import { useSession } from "./useSession.js";

/** The fleet's active vehicles as last downloaded. */
export function useVehicles() {
  const session = useSession();
  return useLocal((state) => fleetData(state.fleets, session).vehicles);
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
    const rig = rigOf({
      inspections,
      vehicles,
      rig: rigs[ownerOf(session)],
      assignedVehicleId: session.user.assignedVehicleId,
      now,
    });
    return {
      ...rig,
      hook: (trailer) => drafts.setTrailers([...rig.trailers, trailer]),
      drop: (trailer) => drafts.setTrailers(rig.trailers.filter(({ id }) => id !== trailer.id)),
    };
  }, [drafts, inspections, vehicles, rigs, session, now]);
}
