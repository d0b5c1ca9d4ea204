import { insertIfNew, precompiled, toFlag } from "../database/queries.js";
import { isCorrected, withWholeChains } from "./corrections.js";

// prettier-ignore
const COLUMNS = [
  "id", "driverId", "status", "at", "location", "editedFrom", "recordedAt", "late", "note",
  "withdrawn", "receivedAt", "originalId",
];

export const insertDutyEvent = (db, event) =>
  insertIfNew(db, "dutyEvents", {
    ...event,
    late: toFlag(event.late),
    withdrawn: toFlag(event.withdrawn),
  });

export const findDutyEvent = (db, driverId, id) =>
  db
    .selectFrom("dutyEvents")
    .select(COLUMNS)
    .where((eb) => eb.and({ id, driverId }))
    .executeTakeFirst();

// Reaching back to an event that no correction touches covers whichever was in force at `from`.
const lastSettledAt = (db, driverId, from) =>
  db
    .selectFrom("dutyEvents as settled")
    .select("at")
    .where("driverId", "=", driverId)
    .where("at", "<=", from)
    .where("originalId", "is", null)
    .where((eb) => eb.not(isCorrected(eb, "dutyEvents", "settled")))
    .orderBy("at", "desc")
    .limit(1);

const windowRows = precompiled((db, { driverId, from, before }) =>
  db
    .selectFrom("dutyEvents")
    .select(COLUMNS)
    .select((eb) => isCorrected(eb, "dutyEvents").as("corrected"))
    .where("driverId", "=", driverId)
    .where("at", ">=", (eb) => eb.fn.coalesce(lastSettledAt(db, driverId, from), eb.val("")))
    .where("at", "<", before)
    .orderBy("at"),
);

const toEvent = (row) => ({
  id: row.id,
  driverId: row.driverId,
  status: row.status,
  at: row.at,
  location: row.location,
  editedFrom: row.editedFrom,
  recordedAt: row.recordedAt,
  late: row.late === 1,
  note: row.note,
  withdrawn: row.withdrawn === 1,
  receivedAt: row.receivedAt,
});

/** The events of a window in order, with the one in force at its start and whole chains. */
export async function listDutyEvents(db, driverId, { from, before }) {
  const rows = await windowRows(db, { driverId, from, before });
  const chains = { table: "dutyEvents", columns: COLUMNS, time: "at" };
  return (await withWholeChains(db, rows, chains)).map(toEvent);
}
