/** Signs everyone out. With the log of changes empty, each phone takes a whole download. */
export async function forgetDevices(trx) {
  for (const table of ["uploadTokens", "sessions", "changes"])
    await trx.deleteFrom(table).execute();
}

/** Gives a user the password of their row in another copy of the database, if that is the later. */
export const takeLaterPassword = (
  trx,
  { id, passwordHash, mustChangePassword, passwordSetAt = null },
) =>
  trx
    .updateTable("users")
    .set({ passwordHash, mustChangePassword, passwordSetAt })
    .where("id", "=", id)
    .where((eb) => eb(eb.fn.coalesce("passwordSetAt", eb.val("")), "<=", passwordSetAt ?? ""))
    .execute();
