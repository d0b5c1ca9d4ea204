import { insertIfNew, precompiled } from "../database/queries.js";

export const insertDayCertification = (db, { content, ...certification }) =>
  insertIfNew(db, "dayCertifications", {
    ...certification,
    content: content ? JSON.stringify(content) : null,
  });

const windowRows = precompiled((db, { driverId, firstDate, lastDate }) =>
  db
    .selectFrom("dayCertifications")
    .select(["id", "driverId", "date", "certifiedAt", "content", "receivedAt"])
    .where("driverId", "=", driverId)
    .where("date", ">=", firstDate)
    .where("date", "<=", lastDate)
    .orderBy("date")
    .orderBy("certifiedAt"),
);

export async function listDayCertifications(db, driverId, { firstDate, lastDate }) {
  const rows = await windowRows(db, { driverId, firstDate, lastDate });
  return rows.map((row) => ({ ...row, content: JSON.parse(row.content) }));
}
