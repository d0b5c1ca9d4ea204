import { answerFor, can } from "@tih/rules";
import { useMemo } from "react";
import { useCore, useLocal } from "../context/CoreContext.js";
import { equipmentAnswers, equippedBy, saveEquipment } from "../storage/equipment.js";
import { useSession } from "./useSession.js";

function useAnswers() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  const fleets = useLocal((state) => state.fleets);
  return useMemo(() => equipmentAnswers({ records, fleets }, session), [records, fleets, session]);
}

/** The units, each with its `equipment` if anyone has said what that is. */
export function useEquipped(units) {
  const answers = useAnswers();
  return useMemo(() => equippedBy(answers, units), [answers, units]);
}

/**
 * `{equipment, byAdmin, mayChange, save}` for a unit, or for none. A driver may mend a driver's
 * answer, but not an admin's. `save` resolves once the answer is on disk.
 */
export function useUnitEquipment(unit) {
  const core = useCore();
  const { user } = useSession();
  const answers = useAnswers();
  const { equipment, byAdmin } = (unit && answerFor(answers, unit)) ?? {};
  return {
    equipment,
    byAdmin,
    mayChange: !byAdmin || can(user, "manageVehicles"),
    save: (changed) => saveEquipment(core, unit, changed),
  };
}
