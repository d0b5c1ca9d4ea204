/** The column that says who made a record of this kind. */
export const authorOf = (kind) => kind.author ?? "driverId";

/** Who stored the record with this id, and the hash of what they sent. */
export const findReceipt = (db, kind, id) =>
  db
    .selectFrom(kind.table)
    .select([`${authorOf(kind)} as authorId`, "contentHash"])
    .where("id", "=", id)
    .executeTakeFirst();
