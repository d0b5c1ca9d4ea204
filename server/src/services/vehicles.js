import { randomUUID } from "node:crypto";
import { unitName, searchable } from "@tih/rules";
import { withFleetLock } from "../data/fleets.js";
import { unassignVehicle } from "../data/users.js";
import { findLookalikes, findVehicles, insertVehicle, saveVehicle } from "../data/vehicles.js";
import { errors } from "../errors.js";

export async function getVehicle(db, fleetId, id) {
  const [vehicle] = await findVehicles(db, fleetId, [id]);
  if (!vehicle) throw errors.notFound("vehicle");
  return vehicle;
}

// A retired vehicle's plate and unit number can pass to its successor. Its VIN cannot.
async function checkUnique(trx, vehicle) {
  const others = await findLookalikes(trx, vehicle);
  const inService = vehicle.active ? others.filter((other) => other.active) : [];
  const refuse = (field, label, other) => {
    if (!other) return;
    const name = other.active ? unitName(other) : `${unitName(other)}, which is retired,`;
    throw errors.duplicate(field, `${name} already has this ${label}.`);
  };
  const sameNumber = (other) => searchable(other.unitNumber) === searchable(vehicle.unitNumber);
  const samePlate = (other) =>
    other.plate === vehicle.plate && other.jurisdiction === vehicle.jurisdiction;
  const sameVin = (other) => other.vin === vehicle.vin;
  refuse("unitNumber", "unit number", inService.find(sameNumber));
  refuse("plate", "plate", inService.find(samePlate));
  refuse("vin", "VIN", others.find(sameVin));
}

export const addVehicle = ({ db }, fleetId, fields) =>
  withFleetLock(db, fleetId, async (trx) => {
    const vehicle = { id: randomUUID(), fleetId, ...fields, active: true, openMajorCount: 0 };
    await checkUnique(trx, vehicle);
    await insertVehicle(trx, vehicle);
    return vehicle;
  });

export const changeVehicle = ({ db }, fleetId, id, changes) =>
  withFleetLock(db, fleetId, async (trx) => {
    const vehicle = { ...(await getVehicle(trx, fleetId, id)), ...changes };
    await checkUnique(trx, vehicle);
    await saveVehicle(trx, vehicle);
    if (!vehicle.active) await unassignVehicle(trx, fleetId, id);
    return vehicle;
  });
