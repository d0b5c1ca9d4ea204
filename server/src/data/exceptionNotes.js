import { groupedBy, insertIfNew, readWhereIn } from "../database/queries.js";

export const insertExceptionNote = (db, note) =>
  insertIfNew(db, "exceptionNotes", { ...note, unit: JSON.stringify(note.unit) });

const notes = (db, fleetId) =>
  db
    .selectFrom("exceptionNotes as note")
    .innerJoin("users as author", "author.id", "note.authorId")
    .select(["note.id", "exceptionId", "at", "note", "author.name as authorName"])
    .where("note.fleetId", "=", fleetId)
    .orderBy("at")
    .orderBy("note.id");

/** The notes on each of these exceptions, oldest first. */
export async function listNotesOn(db, fleetId, exceptionIds) {
  const rows = await readWhereIn(notes(db, fleetId), "exceptionId", exceptionIds);
  return groupedBy("exceptionId", exceptionIds, rows, ({ exceptionId, ...note }) => note);
}

/** The notes on exceptions of the days from `from` to `to`, with what each says of its exception. */
export async function listNotesBetween(db, fleetId, { from, to }) {
  const rows = await notes(db, fleetId)
    .leftJoin("users as driver", "driver.id", "note.driverId")
    .select(["kind", "date", "driverId", "driver.name as driverName", "vehicleId", "unit"])
    .where("date", ">=", from)
    .where("date", "<=", to)
    .execute();
  return rows.map((row) => ({ ...row, unit: JSON.parse(row.unit) }));
}
