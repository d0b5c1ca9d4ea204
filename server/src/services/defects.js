import { findEdition, sealRoadDefect } from "@tih/rules";
import { findDefectRow, toDefectRow } from "../data/defects.js";
import { withFleetLock } from "../data/fleets.js";
import { isUniqueViolation } from "../database/queries.js";
import { errors } from "../errors.js";
import { addDefects } from "./alerts.js";
import { reportOfRoadDefect } from "./inspections.js";
import { scopeOf } from "./scope.js";

/** The row of a defect that the caller may read. */
export async function getDefectRow(db, caller, id) {
  const row = await findDefectRow(db, id);
  const { fleetId, driverId = row?.driverId } = scopeOf(caller);
  if (row?.fleetId !== fleetId || row.driverId !== driverId) throw errors.notFound("defect");
  return row;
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
