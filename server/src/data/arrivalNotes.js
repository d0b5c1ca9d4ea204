import { insertIfNew, readWhereIn, toFlag } from "../database/queries.js";

// Only a record that arrived in an unusual way has a note.

export const insertArrivalNote = (db, note) =>
  insertIfNew(db, "arrivalNotes", { ...note, afterDeactivation: toFlag(note.afterDeactivation) });

/** Gives `arrival` to each of these records that has a note. `idOf` names the record that was sent. */
export async function withArrivals(db, records, idOf = (record) => record.id) {
  const rows = await readWhereIn(
    db.selectFrom("arrivalNotes").selectAll(),
    "recordId",
    records.map(idOf),
  );
  const notes = new Map(
    rows.map(({ recordId, clockAheadMin, afterDeactivation }) => [
      recordId,
      { clockAheadMin, afterDeactivation: afterDeactivation === 1 },
    ]),
  );
  return records.map((record) =>
    notes.has(idOf(record)) ? { ...record, arrival: notes.get(idOf(record)) } : record,
  );
}

export const deleteArrivalNotesOf = (db, userId) =>
  db.deleteFrom("arrivalNotes").where("userId", "=", userId).execute();
