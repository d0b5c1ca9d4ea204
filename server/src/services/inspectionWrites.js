import { findEdition, resolveUnits, sealInspection } from "@tih/rules";
import { lockFleet } from "../data/fleets.js";
import { insertNewInspections, insertTrailers, toInspectionRows } from "../data/inspections.js";
import { findUnit } from "../data/vehicles.js";
import { isUniqueViolation, transact } from "../database/queries.js";
import { errors } from "../errors.js";
import { addDefects, dropOldNews } from "./alerts.js";

/** Writes the rows of several inspections at once. Says of each whether its id was free. */
export const writeInspections = (db, batch) =>
  transact(db, async (trx) => {
    const fleetIds = new Set(batch.flatMap(({ defects }) => defects.map((row) => row.fleetId)));
    for (const fleetId of [...fleetIds].sort()) await lockFleet(trx, fleetId);
    const inspections = batch.map((rows) => rows.inspection);
    const freeIds = await insertNewInspections(trx, inspections);
    // Of several copies in one batch, only the first was inserted.
    const wasFree = inspections.map(({ id }) => freeIds.delete(id));
    const ofStored = (part) => batch.flatMap((rows, index) => (wasFree[index] ? rows[part] : []));
    await insertTrailers(trx, ofStored("trailers"));
    await dropOldNews(trx, ofStored("inspection"), ofStored("trailers"));
    await addDefects(trx, ofStored("defects"));
    return wasFree;
  });

/** Checks a signed inspection and hands it to `writeInspection`. Returns nothing if its id is taken. */
export async function addInspection({ db, now, writeInspection }, caller, record, contentHash) {
  const edition = findEdition(record.checklistVersion);
  if (!edition) {
    throw errors.invalid("checklistVersion", "The server is too old for this checklist version.");
  }
  const vehicles = new Map();
  for (const id of [record.vehicleId, ...record.trailerIds]) {
    vehicles.set(id, await findUnit(db, caller.fleetId, id));
  }
  const units = resolveUnits(record, (id) => vehicles.get(id));
  const sealed = Object.assign(sealInspection(record, { edition, units }), {
    fleetId: caller.fleetId,
    driverId: caller.id,
    driverName: record.driverName ?? caller.name,
    operatorName: record.operatorName ?? caller.fleetName,
    receivedAt: now(),
  });
  try {
    if (!(await writeInspection(toInspectionRows(sealed, contentHash)))) return undefined;
  } catch (error) {
    throw isUniqueViolation(error) ? errors.idConflict("defects") : error;
  }
  return { id: sealed.id, receivedAt: sealed.receivedAt, hasMajor: sealed.hasMajor };
}
