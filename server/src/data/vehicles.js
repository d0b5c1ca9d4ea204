import { unitKeywords } from "@tih/rules";
import { readPage } from "../database/paging.js";
import { precompiled, toFlag, whereGiven } from "../database/queries.js";
import { searchText, sortKey, whereWords } from "../database/search.js";
import { countOpenMajorByUnit } from "./alerts.js";

const toRow = ({ openMajorCount, ...vehicle }) => ({
  ...vehicle,
  active: toFlag(vehicle.active),
  sortKey: sortKey(vehicle.unitNumber),
  formerPlates: vehicle.formerPlates?.join(" ") ?? "",
  search: searchText(unitKeywords(vehicle)),
});

async function toVehicles(db, fleetId, rows) {
  const openMajor = await countOpenMajorByUnit(db, fleetId);
  return rows.map(({ sortKey, search, ...row }) => ({
    ...row,
    active: row.active === 1,
    formerPlates: row.formerPlates.split(" ").filter(Boolean),
    openMajorCount: openMajor.get(row.id) ?? 0,
  }));
}

const ofFleet = (db, fleetId) =>
  db.selectFrom("vehicles").selectAll().where("fleetId", "=", fleetId);

export const insertVehicle = (db, vehicle) =>
  db.insertInto("vehicles").values(toRow(vehicle)).execute();

export function saveVehicle(db, vehicle) {
  const { id, ...row } = toRow(vehicle);
  return db.updateTable("vehicles").set(row).where("id", "=", id).execute();
}

export async function findVehicles(db, fleetId, ids) {
  const rows = await ofFleet(db, fleetId).where("id", "in", ids).orderBy("sortKey").execute();
  return toVehicles(db, fleetId, rows);
}

const unitRows = precompiled((db, { fleetId, id }) =>
  db
    .selectFrom("vehicles")
    .select(["id", "type", "unitNumber", "plate", "jurisdiction"])
    .where("id", "=", id)
    .where("fleetId", "=", fleetId),
);

/** What a record keeps of a vehicle, retired or not. */
export const findUnit = async (db, fleetId, id) => (await unitRows(db, { fleetId, id }))[0];

/** What tells each of the fleet's vehicles from the others, retired ones included. */
export const listIdentities = (db, fleetId) =>
  db
    .selectFrom("vehicles")
    .select(["id", "type", "unitNumber", "plate", "jurisdiction", "vin", "active"])
    .where("fleetId", "=", fleetId)
    .execute();

export async function pageOfVehicles(db, fleetId, { q, active, ...page }) {
  const query = whereWords(whereGiven(ofFleet(db, fleetId), { active: toFlag(active) }), q);
  const { rows, next } = await readPage(query, { keys: ["sortKey", "id"], direction: "asc" }, page);
  return { items: await toVehicles(db, fleetId, rows), next };
}

const ofLatestReport = (column) => (eb) =>
  eb
    .selectFrom("inspections")
    .select(column)
    .whereRef("inspections.vehicleId", "=", "vehicles.id")
    .orderBy("orderedAt", "desc")
    .limit(1)
    .as(column);

/** The vehicles in service, or those of them with these ids, each with its `lastOdometer`. */
export async function listActiveVehicles(db, fleetId, ids) {
  const rows = await ofFleet(db, fleetId)
    .$if(Boolean(ids), (query) => query.where("id", "in", ids))
    .select([ofLatestReport("odometerKm"), ofLatestReport("orderedAt")])
    .where("active", "=", 1)
    .orderBy("sortKey")
    .orderBy("id")
    .execute();
  const withReadings = rows.map(({ odometerKm: km, orderedAt: at, ...row }) => ({
    ...row,
    lastOdometer: km === null ? null : { km, at },
  }));
  return toVehicles(db, fleetId, withReadings);
}
