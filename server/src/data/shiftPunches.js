import { sql } from "kysely";
import { insertIfNew, precompiled } from "../database/queries.js";

export const insertShiftPunch = (db, punch) => insertIfNew(db, "shiftPunches", punch);

/** Gives an open punch its out time, and says whether there was one to close. */
export async function closeShiftPunch(db, { id, driverId, inAt, outAt, keptUntil }) {
  const { numUpdatedRows } = await db
    .updateTable("shiftPunches")
    .set((eb) => ({
      outAt,
      keptUntil: eb
        .case()
        .when("keptUntil", "<", keptUntil)
        .then(keptUntil)
        .else(eb.ref("keptUntil"))
        .end(),
    }))
    .where((eb) => eb.and({ id, driverId, inAt }))
    .where("outAt", "is", null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

const punches = (db) =>
  db
    .selectFrom("shiftPunches")
    .select(["id", "driverId", "inAt", "outAt", "addedAt", "receivedAt"]);

export const findShiftPunch = (db, id) => punches(db).where("id", "=", id).executeTakeFirst();

const windowRows = precompiled((db, { driverId, from, before }) =>
  punches(db)
    .where("driverId", "=", driverId)
    // As text, "open" comes after every time.
    .where(sql`coalesce("outAt", 'open')`, ">=", from)
    .where("inAt", "<", before)
    .orderBy("inAt"),
);

/** The punches that overlap a window, those still open included. */
export const listShiftPunches = (db, driverId, { from, before }) =>
  windowRows(db, { driverId, from, before });
