import {
  addDays,
  customerTrailerFromId,
  findEdition,
  resolveUnits,
  sealInspection,
  startOfDate,
  toIso,
  toMs,
} from "@tih/rules";
import { lockFleet } from "../data/fleets.js";
import {
  findInspection,
  insertNewInspections,
  insertTrailers,
  pageOfInspections,
  toInspectionRows,
} from "../data/inspections.js";
import { findUnit } from "../data/vehicles.js";
import { isUniqueViolation, transact } from "../database/queries.js";
import { errors } from "../errors.js";
import { addDefects, dropOldNews } from "./alerts.js";
import { scopeOf } from "./scope.js";
import { isHandedTo, signerOf } from "./takeOvers.js";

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

/** The report that a defect found on the road goes under, with its finder and the units that it may be on. */
export async function reportOfRoadDefect(db, caller, { inspectionId, vehicleId, offReport }) {
  const { fleetId } = caller;
  const report = await findInspection(db, { fleetId }, inspectionId);
  const signer = report && signerOf(report, caller);
  if (!signer) throw errors.invalid("inspectionId", "The server has no such inspection of yours.");
  const trailer =
    offReport && (customerTrailerFromId(vehicleId) ?? (await findUnit(db, fleetId, vehicleId)));
  const { driverId, driverName } = signer;
  return {
    ...report,
    driverId,
    driverName,
    units: trailer ? [...report.units, trailer] : report.units,
  };
}

export async function getInspection(context, caller, id) {
  const { fleetId, driverId } = scopeOf(caller);
  const inspection = await findInspection(context.db, { fleetId }, id);
  const mayRead = inspection && (!driverId || (await isHandedTo(context, caller, inspection)));
  if (!mayRead) throw errors.notFound("inspection");
  return inspection;
}

const isDate = (text) => !text.includes("T");

/** `{from, before}` for two inclusive bounds, each a timestamp or one of the fleet's days. */
export function periodOf({ from, to }, timezone) {
  const midnight = (date) => toIso(startOfDate(date, timezone));
  return {
    from: from && (isDate(from) ? midnight(from) : from),
    before: to && (isDate(to) ? midnight(addDays(to, 1)) : toIso(toMs(to) + 1)),
  };
}

export function searchInspections({ db }, caller, { driverId, vehicleId, from, to, ...page }) {
  const scope = scopeOf(caller);
  if (scope.driverId && driverId && driverId !== scope.driverId) return { items: [], next: null };
  const onlyDriver = scope.driverId ?? driverId;
  const filter = {
    fleetId: scope.fleetId,
    driverIds: onlyDriver && [onlyDriver],
    withTakenOver: true,
    vehicleIds: vehicleId && [vehicleId],
    ...periodOf({ from, to }, caller.timezone),
  };
  return pageOfInspections(db, filter, page);
}
