import { customerTrailerFromId, DAY_MS, LIMITS, toMs } from "@tih/rules";
import { findFleet } from "../data/fleets.js";
import { hasMoreInspections, listInspections } from "../data/inspections.js";
import { listUsers } from "../data/users.js";
import { findVehicles } from "../data/vehicles.js";
import { errors } from "../errors.js";
import { readDriverRecords } from "./driverDays.js";
import { periodOf } from "./inspections.js";
import { listDriversBetween } from "./userSettings.js";

const tooLarge = (most, what, remedy = "Choose fewer days, drivers or vehicles.") =>
  errors.reportTooLarge(`A report covers at most ${most} ${what}. ${remedy}`);

async function chooseVehicles(db, fleetId, ids) {
  const vehicles = await findVehicles(db, fleetId, ids);
  const isKnown = (id) => customerTrailerFromId(id) || vehicles.some((it) => it.id === id);
  if (!ids.every(isKnown)) throw errors.invalid("vehicleIds", "A vehicle is not in your fleet.");
  return vehicles;
}

async function chooseDrivers(db, fleetId, ids, range) {
  if (!ids) return listDriversBetween(db, fleetId, range);
  const users = (await listUsers(db, fleetId)).filter((user) => ids.includes(user.id));
  if (users.length < ids.length)
    throw errors.invalid("driverIds", "A driver is not in your fleet.");
  return users;
}

const countPhotos = (inspections) =>
  inspections
    .flatMap(({ defects, laterDefects }) => [...defects, ...laterDefects])
    .reduce((sum, defect) => sum + defect.photoUris.length, 0);

export async function readReport({ db, now }, { fleetId, timezone }, query) {
  const { from, to, driverIds, vehicleIds } = query;
  const days = (toMs(to) - toMs(from)) / DAY_MS + 1;
  if (days > LIMITS.reportDays) throw tooLarge(LIMITS.reportDays, "days", "Choose fewer days.");

  const vehicles = vehicleIds ? await chooseVehicles(db, fleetId, vehicleIds) : [];
  const range = { timezone, from, to };
  const users = vehicleIds ? [] : await chooseDrivers(db, fleetId, driverIds, range);
  if (users.length * days > LIMITS.reportDriverDays) {
    const remedy = `This one has ${users.length * days}: choose fewer days or drivers.`;
    throw tooLarge(LIMITS.reportDriverDays, "driver-days (drivers × days)", remedy);
  }

  const filter = { fleetId, driverIds, vehicleIds, ...periodOf(query, timezone) };
  if (await hasMoreInspections(db, filter, LIMITS.reportInspections)) {
    throw tooLarge(LIMITS.reportInspections, "inspections");
  }
  const inspections = await listInspections(db, filter);
  if (countPhotos(inspections) > LIMITS.reportPhotos) throw tooLarge(LIMITS.reportPhotos, "photos");

  const drivers = [];
  for (const user of users) drivers.push(await readDriverRecords(db, user, range));

  const fleet = await findFleet(db, fleetId);
  return { fleet, from, to, generatedAt: now(), vehicles, inspections, drivers };
}
