import { sql } from "kysely";
import { insertIfNew, precompiled, toFlag } from "../database/queries.js";
import { isCorrected, withWholeChains } from "./corrections.js";

// prettier-ignore
const COLUMNS = [
  "id", "driverId", "inAt", "outAt", "otherOutAt", "addedAt", "editedFrom", "withdrawn",
  "recordedAt", "note", "receivedAt", "originalId",
];

export const insertShiftPunch = (db, punch) =>
  insertIfNew(db, "shiftPunches", { ...punch, withdrawn: toFlag(punch.withdrawn) });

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

const punches = (db) => db.selectFrom("shiftPunches").select(COLUMNS);

const toPunch = ({ corrected, originalId, ...row }) => ({ ...row, withdrawn: row.withdrawn === 1 });

export async function findShiftPunch(db, driverId, id) {
  const row = await punches(db)
    .where((eb) => eb.and({ id, driverId }))
    .executeTakeFirst();
  return row && { ...toPunch(row), originalId: row.originalId };
}

const windowRows = precompiled((db, { driverId, from, before }) =>
  punches(db)
    .select((eb) => isCorrected(eb, "shiftPunches").as("corrected"))
    .where("driverId", "=", driverId)
    // As text, "open" comes after every time.
    .where(sql`coalesce("outAt", 'open')`, ">=", from)
    .where("inAt", "<", before)
    .orderBy("inAt"),
);

/** The punches that overlap a window, those still open included, with whole chains. */
export async function listShiftPunches(db, driverId, { from, before }) {
  const rows = await windowRows(db, { driverId, from, before });
  // A punch that was corrected while open has no out time of its own, and is not still open.
  const inWindow = rows.filter((row) => row.outAt || !row.corrected || row.inAt >= from);
  const chains = { table: "shiftPunches", columns: COLUMNS, time: "inAt" };
  return (await withWholeChains(db, inWindow, chains)).map(toPunch);
}
