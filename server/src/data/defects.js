import { orderingTime, unitName } from "@tih/rules";
import { inChunks } from "../database/queries.js";
import { searchText } from "../database/search.js";
import { listPhotoIds } from "./photos.js";

/** `origin` is what the defect shares with its report: fleetId, driverId, driverName, receivedAt. */
export function toDefectRow({ state, ...defect }, origin, { position = 0, contentHash = null }) {
  const { fleetId, driverId, driverName, receivedAt } = origin;
  const { unit, itemTitle, text, note } = defect;
  return {
    id: defect.id,
    inspectionId: defect.inspectionId,
    position,
    fleetId,
    driverId,
    vehicleId: defect.vehicleId,
    defectId: defect.defectId,
    severity: defect.severity,
    continuesDefectId: defect.continuesDefectId,
    orderedAt: orderingTime(defect.foundAt, receivedAt),
    receivedAt,
    contentHash,
    alertId: defect.id,
    state,
    search: searchText(unitName(unit), unit.plate, driverName, itemTitle, text, note),
    content: JSON.stringify({ ...defect, driverId, driverName, receivedAt }),
  };
}

function toDefect(row, arrivedPhotoIds) {
  const defect = JSON.parse(row.content);
  const inOrderTaken = new Set([...defect.photoIds, ...arrivedPhotoIds]);
  return Object.assign(defect, {
    alertId: row.alertId,
    state: row.state,
    repairedAt: row.repairedAt,
    repairNote: row.repairNote,
    repairedBy: row.repairedBy,
    repairedByName: row.repairedByName,
    photoUris: [...inOrderTaken]
      .filter((id) => arrivedPhotoIds.includes(id))
      .map((id) => `/defects/${row.id}/photos/${id}`),
  });
}

export async function toDefects(db, rows) {
  const photoIds = await listPhotoIds(
    db,
    rows.map((row) => row.id),
  );
  return rows.map((row) => toDefect(row, photoIds.get(row.id)));
}

const defects = (db) => db.selectFrom("defects").selectAll();

export async function insertDefects(db, rows) {
  for (const chunk of inChunks(rows)) await db.insertInto("defects").values(chunk).execute();
}

export const findDefectRow = (db, id) => defects(db).where("id", "=", id).executeTakeFirst();

/** Each report's defects: the signed ones in their order, then later ones oldest first. */
export async function listDefectsOf(db, inspectionIds) {
  const byInspection = new Map(inspectionIds.map((id) => [id, []]));
  for (const ids of inChunks(inspectionIds)) {
    const rows = await defects(db)
      .where("inspectionId", "in", ids)
      .orderBy("orderedAt")
      .orderBy("position")
      .orderBy("id")
      .execute();
    for (const defect of await toDefects(db, rows))
      byInspection.get(defect.inspectionId).push(defect);
  }
  return byInspection;
}

export async function listDefectsOfAlert(db, alertId) {
  const query = defects(db).where("alertId", "=", alertId).orderBy("orderedAt").orderBy("id");
  return toDefects(db, await query.execute());
}

/** Those of `ids` that some stored defect says it continues. */
export async function findContinued(db, ids) {
  const continued = new Set();
  for (const chunk of inChunks(ids)) {
    const rows = await db
      .selectFrom("defects")
      .select("continuesDefectId")
      .where("continuesDefectId", "in", chunk)
      .execute();
    for (const row of rows) continued.add(row.continuesDefectId);
  }
  return continued;
}

/** Every report of one description on one unit, oldest first: all that could share an alert. */
export const listAlike = (db, { fleetId, vehicleId, defectId }) =>
  db
    .selectFrom("defects")
    .select(["id", "continuesDefectId", "alertId", "orderedAt"])
    .select(["repairedAt", "repairNote", "repairedBy", "repairedByName"])
    .where((eb) => eb.and({ fleetId, vehicleId, defectId }))
    .orderBy("orderedAt")
    .orderBy("id")
    .execute();

/** Puts defects in an alert, and closes them if it has a `repair`. */
export const assignToAlert = (db, ids, alertId, repair) =>
  db
    .updateTable("defects")
    .set({ alertId, ...(repair && { ...repair, state: "repaired" }) })
    .where("id", "in", ids)
    .execute();
