import { customerTrailerFromId, findEdition, sealRoadDefect } from "@tih/rules";
import { findDefectRow, toDefectRow } from "../data/defects.js";
import { withFleetLock } from "../data/fleets.js";
import { findInspection } from "../data/inspections.js";
import { findUnit } from "../data/vehicles.js";
import { isUniqueViolation } from "../database/queries.js";
import { errors } from "../errors.js";
import { addDefects } from "./alerts.js";
import { scopeOf } from "./scope.js";
import { signerOf } from "./takeOvers.js";

/** The row of a defect that the caller may read. */
export async function getDefectRow(db, caller, id) {
  const row = await findDefectRow(db, id);
  const { fleetId, driverId = row?.driverId } = scopeOf(caller);
  if (row?.fleetId !== fleetId || row.driverId !== driverId) throw errors.notFound("defect");
  return row;
}

/** The report that a defect found on the road goes under, with its finder and the units that it may be on. */
async function reportOfRoadDefect(db, caller, { inspectionId, vehicleId, offReport }) {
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

/** Stores a defect found after signing. Returns nothing if its id is taken. */
export async function addRoadDefect({ db, now }, caller, defect, contentHash) {
  const { fleetId } = caller;
  const report = await reportOfRoadDefect(db, caller, defect);
  const edition = findEdition(report.checklistVersion);
  const sealed = sealRoadDefect(defect, { edition, units: report.units });
  const row = toDefectRow(sealed, { ...report, receivedAt: now() }, { contentHash });
  try {
    await withFleetLock(db, fleetId, (trx) => addDefects(trx, [row]));
  } catch (error) {
    if (isUniqueViolation(error)) return undefined;
    throw error;
  }
  return { id: row.id, receivedAt: row.receivedAt, severity: row.severity };
}
