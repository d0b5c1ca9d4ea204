import { keptUntil, orderingTime } from "@tih/rules";
import { groupedBy, insertIfNew, readWhereIn, whereGiven } from "../database/queries.js";

/** Says whether its id was free. */
export function insertCountersignature(db, fleetId, record, contentHash) {
  const { id, inspectionId, driverId, signedAt, receivedAt } = record;
  const orderedAt = orderingTime(signedAt, receivedAt);
  return insertIfNew(db, "countersignatures", {
    id,
    inspectionId,
    fleetId,
    driverId,
    orderedAt,
    keptUntil: keptUntil("inspections", orderedAt),
    contentHash,
    content: JSON.stringify(record),
  });
}

const inOrder = (db) =>
  db.selectFrom("countersignatures").select("content").orderBy("orderedAt").orderBy("id");

const toRecords = (rows) => rows.map((row) => JSON.parse(row.content));

/** Each report's countersignatures, oldest first. */
export async function listCountersignaturesOf(db, inspectionIds) {
  const rows = await readWhereIn(inOrder(db), "inspectionId", inspectionIds);
  return groupedBy("inspectionId", inspectionIds, toRecords(rows));
}

/** A fleet's or one driver's countersignatures from `from` on, oldest first. */
export async function listCountersignatures(db, { fleetId, driverId, from }) {
  const query = whereGiven(inOrder(db), { fleetId, driverId }).where("orderedAt", ">=", from);
  return toRecords(await query.execute());
}
