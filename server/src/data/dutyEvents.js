import { insertIfNew, precompiled, toFlag } from "../database/queries.js";

// `originalId` names the first event of a chain of corrections, and is null on that event itself.

// prettier-ignore
const COLUMNS = [
  "id", "driverId", "status", "at", "location", "editedFrom", "recordedAt", "late", "note",
  "receivedAt", "originalId",
];

export const insertDutyEvent = (db, event) =>
  insertIfNew(db, "dutyEvents", { ...event, late: toFlag(event.late) });

export const findDutyEvent = (db, driverId, id) =>
  db
    .selectFrom("dutyEvents")
    .select(COLUMNS)
    .where((eb) => eb.and({ id, driverId }))
    .executeTakeFirst();

const isCorrected = (eb, table) =>
  eb.exists(
    eb
      .selectFrom("dutyEvents as correction")
      .select("correction.originalId")
      .whereRef("correction.originalId", "=", `${table}.id`),
  );

// Reaching back to an event that no correction touches covers whichever was in force at `from`.
const lastSettledAt = (db, driverId, from) =>
  db
    .selectFrom("dutyEvents as settled")
    .select("at")
    .where("driverId", "=", driverId)
    .where("at", "<=", from)
    .where("originalId", "is", null)
    .where((eb) => eb.not(isCorrected(eb, "settled")))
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

const chainRows = (db, originalIds) =>
  db
    .selectFrom("dutyEvents")
    .select(COLUMNS)
    .where((eb) => eb.or([eb("id", "in", originalIds), eb("originalId", "in", originalIds)]))
    .execute();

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
  receivedAt: row.receivedAt,
});

/** The events of a window in order, with the one in force at its start and whole chains. */
export async function listDutyEvents(db, driverId, { from, before }) {
  const rows = await windowRows(db, { driverId, from, before });
  const isChained = (row) => row.corrected || row.originalId;
  const originalIds = rows.filter(isChained).map((row) => row.originalId ?? row.id);
  if (originalIds.length === 0) return rows.map(toEvent);
  return [...rows.filter((row) => !isChained(row)), ...(await chainRows(db, originalIds))]
    .sort((a, b) => (a.at > b.at) - (a.at < b.at))
    .map(toEvent);
}
