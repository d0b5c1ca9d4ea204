// An upload token belongs to one session and outlives it. `endsAt` is when that session will lapse,
// or when it did end. The id is the hash of the token.

export const keepUploadToken = (db, token) =>
  db
    .insertInto("uploadTokens")
    .values(token)
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ endsAt: token.endsAt }))
    .execute();

/** Ends the tokens of a `{sessionId}` or a `{userId}`, unless they had ended before. */
export const endUploadTokens = (db, whose, endsAt, { except = "" } = {}) =>
  db
    .updateTable("uploadTokens")
    .set({ endsAt })
    .where((eb) => eb.and(whose))
    .where("sessionId", "!=", except)
    .where("endsAt", ">", endsAt)
    .execute();

export const deleteUploadTokensOf = (db, userId) =>
  db.deleteFrom("uploadTokens").where("userId", "=", userId).execute();

export const deleteUploadTokensEndedBy = (db, time) =>
  db.deleteFrom("uploadTokens").where("endsAt", "<=", time).execute();
