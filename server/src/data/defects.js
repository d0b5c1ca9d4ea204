import { orderingTime, positionWords, unitName } from "@tih/rules";
import { groupedBy, inChunks, readWhereIn } from "../database/queries.js";
import { searchText } from "../database/search.js";
import { withArrivals } from "./arrivalNotes.js";
import { inOrderTaken, listPhotoIds } from "./photos.js";

/**
 * A new defect's row, all but its place in an alert.
 * `origin` is what the defect shares with its report: fleetId, driverId, driverName, receivedAt.
 */
export function toDefectRow({ state, ...defect }, origin, { position = 0, contentHash = null }) {
  const { fleetId, driverId, driverName, receivedAt } = origin;
  const { unit, itemTitle, text, note } = defect;
  const spot = positionWords(defect.position);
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
    state,
    search: searchText(unitName(unit), unit.plate, driverName, itemTitle, text, spot, note),
    content: JSON.stringify({ ...defect, driverId, driverName, receivedAt }),
  };
}

/** A defect as it was signed, but on the unit as the fleet knows it now. */
export const toReport = ({ content, unitId, alertId }) =>
  Object.assign(JSON.parse(content), { vehicleId: unitId, alertId });

/** `read` gives the signed part of a row. */
export async function toDefects(db, rows, read = toReport) {
  const arrived = await listPhotoIds(
    db,
    rows.map((row) => row.id),
  );
  // A defect that has no hash of its own was sent with its report.
  const noted = await withArrivals(db, rows, (row) =>
    row.contentHash ? row.id : row.inspectionId,
  );
  return noted.map((row) => {
    const defect = read(row);
    return Object.assign(defect, {
      ...(row.arrival && { arrival: row.arrival }),
      alertId: row.alertId,
      state: row.state,
      closedAs: row.closedAs,
      repairedAt: row.repairedAt,
      repairNote: row.repairNote,
      repairedBy: row.repairedBy,
      repairedByName: row.repairedByName,
      photoUris: inOrderTaken(row.id, defect.photoIds, arrived.get(row.id)),
    });
  });
}

const defects = (db) => db.selectFrom("defects").selectAll();

const inOrderOfArrival = (query) => query.orderBy("receivedAt").orderBy("orderedAt").orderBy("id");

export async function insertDefects(db, rows) {
  for (const chunk of inChunks(rows)) await db.insertInto("defects").values(chunk).execute();
}

export const findDefectRow = (db, id) => defects(db).where("id", "=", id).executeTakeFirst();

/** The rows whose `column` is one of `values`. Those that share a value are in order of arrival. */
export const listDefectRows = (db, column, values) =>
  readWhereIn(inOrderOfArrival(defects(db)), column, values);

/** Each report's defects as signed: those on it in their order, then later ones oldest first. */
export async function listDefectsOf(db, inspectionIds) {
  const inOrder = defects(db).orderBy("orderedAt").orderBy("position").orderBy("id");
  const rows = await readWhereIn(inOrder, "inspectionId", inspectionIds);
  const signed = await toDefects(db, rows, (row) => JSON.parse(row.content));
  return groupedBy("inspectionId", inspectionIds, signed);
}

/** Those of `ids` that a stored defect says it continues, or that a stored action names. */
export async function findAwaited(db, ids) {
  const awaited = new Set();
  for (const chunk of inChunks(ids)) {
    const rows = await db
      .selectFrom("defects")
      .select("continuesDefectId as id")
      .where("continuesDefectId", "in", chunk)
      .unionAll(
        db
          .selectFrom("defectActionReports")
          .select("defectId as id")
          .where("defectId", "in", chunk),
      )
      .execute();
    for (const row of rows) awaited.add(row.id);
  }
  return awaited;
}

/** Every report of one description on one unit: all that could share an alert. */
export const listAlike = (db, { fleetId, unitId, descriptionId }) =>
  inOrderOfArrival(
    defects(db).where((eb) => eb.and({ fleetId, unitId, defectId: descriptionId })),
  ).execute();

export async function updateDefects(db, ids, values) {
  for (const chunk of inChunks(ids)) {
    await db.updateTable("defects").set(values).where("id", "in", chunk).execute();
  }
}

/** Moves a unit's defects to another id, and returns the ids of their descriptions. */
export async function moveDefects(db, fleetId, fromUnitId, unitId) {
  const rows = await db
    .updateTable("defects")
    .set({ unitId })
    .where((eb) => eb.and({ fleetId, unitId: fromUnitId }))
    .returning("defectId")
    .execute();
  return [...new Set(rows.map((row) => row.defectId))];
}
