import { can, customerTrailerFromId, equipmentProblem } from "@tih/rules";
import { insertEquipment } from "../data/equipment.js";
import { findUnit } from "../data/vehicles.js";
import { errors } from "../errors.js";

/** Stores someone's answer to what a unit is fitted with. Returns nothing if its id is taken. */
export async function addUnitEquipment({ db, now }, caller, record, contentHash) {
  const { id, vehicleId, equipment } = record;
  const unit = customerTrailerFromId(vehicleId) ?? (await findUnit(db, caller.fleetId, vehicleId));
  if (!unit) throw errors.invalid("vehicleId", "This unit is not in your fleet.");
  const type = record.type ?? unit.type;
  const problem = equipmentProblem(equipment, type);
  if (problem) throw errors.invalid(`equipment.${problem.field}`, problem.message);
  const receivedAt = now();
  const byAdmin = can(caller, "manageVehicles");
  const answer = { ...record, type, unit, driverId: caller.id, byAdmin, receivedAt };
  const isNew = await insertEquipment(db, caller.fleetId, answer, contentHash);
  return isNew ? { id, receivedAt } : undefined;
}
