import { keptUntil, orderingTime } from "@tih/rules";
import { inChunks, precompiled, whereGiven } from "../database/queries.js";

/** Says whether its id was free. */
export async function insertCountersignature(db, fleetId, record, contentHash) {
  const { id, inspectionId, driverId, signedAt, receivedAt } = record;
  const orderedAt = orderingTime(signedAt, receivedAt);
  const inserted = await db
    .insertInto("countersignatures")
    .values({
      id,
      inspectionId,
      fleetId,
      driverId,
      orderedAt,
      keptUntil: keptUntil("inspections", orderedAt),
      contentHash,
      content: JSON.stringify(record),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return Boolean(inserted);
}

const inOrder = (db) =>
  db.selectFrom("countersignatures").select("content").orderBy("orderedAt").orderBy("id");

const read = async (query) => (await query.execute()).map((row) => JSON.parse(row.content));

/** Each report's countersignatures, oldest first. */
export async function listCountersignaturesOf(db, inspectionIds) {
  const byInspection = new Map(inspectionIds.map((id) => [id, []]));
  for (const ids of inChunks(inspectionIds)) {
    for (const record of await read(inOrder(db).where("inspectionId", "in", ids))) {
      byInspection.get(record.inspectionId).push(record);
    }
  }
  return byInspection;
}

/** A fleet's or one driver's countersignatures from `from` and up to `before`, oldest first. */
export const listCountersignatures = (db, { fleetId, driverId, from, before }) =>
  read(
    whereGiven(inOrder(db), { fleetId, driverId })
      .where("orderedAt", ">=", from)
      .$if(Boolean(before), (query) => query.where("orderedAt", "<", before)),
  );

const latestRows = precompiled((db, { driverId }) =>
  db
    .selectFrom("countersignatures")
    .select("orderedAt")
    .where("driverId", "=", driverId)
    .orderBy("orderedAt", "desc")
    .limit(1),
);

export const lastTookOverAt = async (db, driverId) =>
  (await latestRows(db, { driverId }))[0]?.orderedAt;
