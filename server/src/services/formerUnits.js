import { customerIdOf } from "@tih/rules";
import { moveDefects } from "../data/defects.js";
import { saveFormerId } from "../data/formerUnitIds.js";
import { regroup } from "./alerts.js";

/**
 * Gives a trailer in service the reports and defects that it gathered as a customer's, and those
 * that phones have yet to send. Call it under the fleet's lock, once the vehicle is saved.
 */
export async function adoptCustomerTrailer(trx, vehicle) {
  const { id, fleetId, active } = vehicle;
  const formerId = customerIdOf(vehicle);
  if (!formerId || !active) return;
  await saveFormerId(trx, { fleetId, formerId, vehicleId: id });
  for (const descriptionId of await moveDefects(trx, fleetId, formerId, id)) {
    await regroup(trx, { fleetId, unitId: id, descriptionId });
  }
}
