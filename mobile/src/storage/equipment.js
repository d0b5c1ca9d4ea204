import { answerFor, can, standingAnswers, timeAfter, toUnit, withEquipment } from "@tih/rules";
import { isUnsent } from "./records.js";
import { currentSession, fleetOf } from "./tables.js";
import { fleetData } from "./views.js";

/**
 * The answer that holds for each unit of the fleet: of the server's list, and of what anyone
 * answered on this phone that the list cannot include yet.
 */
export function equipmentAnswers({ records, fleets }, session) {
  const { equipment = [], seq } = fleetData(fleets, session);
  const fleet = fleetOf(session);
  const local = Object.values(records)
    .filter((row) => row.entity === "unitEquipment" && row.fleet === fleet)
    .filter((row) => isUnsent(row) || row.sentSeq > seq);
  return standingAnswers([...equipment, ...local.map((row) => row.payload)]);
}

export const equippedBy = (answers, units) =>
  withEquipment(units, (unit) => answerFor(answers, unit)?.equipment);

/** The units, each with its `equipment` if anyone has said what that is. */
export const equipped = (state, session, units) =>
  equippedBy(equipmentAnswers(state, session), units);

/** Records what a unit is fitted with. It resolves once the answer is on disk. */
export function saveEquipment({ store, records, clock, newId }, unit, equipment) {
  const state = store.getState();
  const session = currentSession(state);
  return records.add("unitEquipment", {
    id: newId(),
    vehicleId: unit.id,
    type: unit.type,
    equipment,
    at: timeAfter(answerFor(equipmentAnswers(state, session), unit), clock.now()),
    // These two are for this phone: the server decides them for itself.
    byAdmin: can(session.user, "manageVehicles"),
    unit: toUnit(unit),
  });
}
