import { kindsWith, RECORD_KINDS } from "@tih/rules";
import { authorOf } from "./records.js";

const DATED_KINDS = [
  ...kindsWith("retention").map(([, kind]) => kind),
  // A note is also a record of the driver whom it is about.
  { ...RECORD_KINDS.exceptionNote, author: "driverId" },
];

/** What decides how long each of a driver's reports is kept. */
export const listReportAges = (db, driverId) =>
  db
    .selectFrom("inspections")
    .leftJoin("defects", "defects.inspectionId", "inspections.id")
    .select((eb) => [
      "inspections.id",
      "inspections.orderedAt",
      eb.fn.max("defects.repairedAt").as("lastRepairedAt"),
      eb.fn.count("defects.id").filterWhere("defects.state", "=", "open").as("openDefects"),
    ])
    .where("inspections.driverId", "=", driverId)
    .groupBy(["inspections.id", "inspections.orderedAt"])
    .execute();

/** For each kind with a `keptUntil` that the user has, its `retention`, `count` and last `end`. */
export async function listRetentionEnds(db, userId) {
  const ends = [];
  for (const kind of DATED_KINDS) {
    const { end, count } = await db
      .selectFrom(kind.table)
      .select((eb) => [eb.fn.max("keptUntil").as("end"), eb.fn.count("keptUntil").as("count")])
      .where(authorOf(kind), "=", userId)
      .executeTakeFirst();
    if (end) ends.push({ retention: kind.retention, count, end });
  }
  return ends;
}

/** Erases reports with their defects and photos. */
export const eraseInspections = (trx, ids) =>
  trx.deleteFrom("inspections").where("id", "in", ids).execute();

// A record and its corrections go together, when the youngest of them may.
const chain = (eb) => eb.fn.coalesce("originalId", "id");

export async function eraseExpiredRecords(db, userId, now) {
  for (const kind of DATED_KINDS) {
    const youngChains = db
      .selectFrom(kind.table)
      .select((eb) => chain(eb).as("chain"))
      .where(authorOf(kind), "=", userId)
      .where("keptUntil", ">", now);
    await db
      .deleteFrom(kind.table)
      .where(authorOf(kind), "=", userId)
      .where("keptUntil", "<=", now)
      .$if(Boolean(kind.corrected), (query) => query.where(chain, "not in", youngChains))
      .execute();
  }
}

/** A closed account whose erasure was finished has gained a record, which must go in its turn. */
export const resumeErasure = (db, userId) =>
  db.updateTable("deletionRequests").set({ erasedAt: null }).where("userId", "=", userId).execute();
