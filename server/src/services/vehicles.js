import { randomUUID } from "node:crypto";
import { isTrailer, VehicleRegister, vinProblem } from "@tih/rules";
import { withFleetLock } from "../data/fleets.js";
import { unassignVehicle } from "../data/users.js";
import { findVehicles, insertVehicle, listIdentities, saveVehicle } from "../data/vehicles.js";
import { errors } from "../errors.js";
import { adoptCustomerTrailer } from "./formerUnits.js";

export async function getVehicle(db, fleetId, id) {
  const [vehicle] = await findVehicles(db, fleetId, [id]);
  if (!vehicle) throw errors.notFound("vehicle");
  return vehicle;
}

/** Refuses a value that another vehicle has. One that `before` had already is not checked again. */
async function checkUnique(trx, vehicle, before) {
  const others = (await listIdentities(trx, vehicle.fleetId)).filter(({ id }) => id !== vehicle.id);
  const [clash] = new VehicleRegister(others).clashes(vehicle, before);
  if (clash) throw errors.duplicate(clash.field, clash.message);
}

export const newVehicle = (fleetId, fields) => ({
  id: randomUUID(),
  fleetId,
  ...fields,
  formerPlates: [],
  active: true,
  openMajorCount: 0,
});

/** Stores a vehicle of `newVehicle` that is known to be unique. Call it under the fleet's lock. */
export async function storeVehicle(trx, vehicle) {
  await insertVehicle(trx, vehicle);
  await adoptCustomerTrailer(trx, vehicle);
}

export const addVehicle = ({ db }, fleetId, fields) =>
  withFleetLock(db, fleetId, async (trx) => {
    const vehicle = newVehicle(fleetId, fields);
    await checkUnique(trx, vehicle);
    await storeVehicle(trx, vehicle);
    return getVehicle(trx, fleetId, vehicle.id);
  });

export const changeVehicle = ({ db }, fleetId, id, changes) =>
  withFleetLock(db, fleetId, async (trx) => {
    const before = await getVehicle(trx, fleetId, id);
    const vehicle = { ...before, ...changes };
    const plates = new Set([...before.formerPlates, before.plate]);
    vehicle.formerPlates = [...plates].filter((plate) => plate !== vehicle.plate);
    const problem = vinProblem(vehicle);
    if (problem) throw errors.invalid("vin", problem);
    await checkUnique(trx, vehicle, before);
    await saveVehicle(trx, vehicle);
    // A trailer is hooked by its driver, never assigned.
    if (!vehicle.active || isTrailer(vehicle)) await unassignVehicle(trx, fleetId, id);
    await adoptCustomerTrailer(trx, vehicle);
    return getVehicle(trx, fleetId, id);
  });
