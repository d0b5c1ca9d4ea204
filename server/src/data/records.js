/** Who stored the record with this id, and the hash of what they sent. */
export const findReceipt = (db, table, id) =>
  db.selectFrom(table).select(["driverId", "contentHash"]).where("id", "=", id).executeTakeFirst();
