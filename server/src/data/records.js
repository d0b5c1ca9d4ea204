/** The column that says who made a record of this kind. */
export const authorOf = (kind) => kind.author ?? "driverId";

/** Who stored the record with this id, and the hash of what they sent. */
export const findReceipt = (db, kind, id) =>
  db
    .selectFrom(kind.table)
    .select([`${authorOf(kind)} as authorId`, "contentHash"])
    .where("id", "=", id)
    .executeTakeFirst();

/** Which of these records the fleet holds. An id may be a `localId`, such as a Punch Out's. */
export async function listHeldIds(db, fleetId, kind, records) {
  if (records.length === 0) return [];
  const ids = records.map(({ id }) => id.split(":")[0]);
  const query = db
    .selectFrom(`${kind.table} as record`)
    .innerJoin("users", "users.id", `record.${authorOf(kind)}`)
    // Hidden in an expression, the fleet cannot draw the engine away from the records' ids.
    .where((eb) => eb("users.fleetId", "||", ""), "=", fleetId)
    .where("record.id", "in", ids);
  const rows = await (
    kind.localId ? query.selectAll("record") : query.select("record.id")
  ).execute();
  return rows.flatMap((row) => [row.id, kind.localId?.(row)]);
}

export async function listHeldPhotos(db, { table, column }, photos) {
  if (photos.length === 0) return [];
  const owners = photos.map((photo) => photo.photoOf);
  const rows = await db.selectFrom(table).select("id").where(column, "in", owners).execute();
  return rows.map((row) => row.id);
}
