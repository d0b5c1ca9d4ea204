import { precompiled, whereGiven } from "../database/queries.js";

/** Adds to a user's changes. Call it under the fleet's lock. */
export async function insertSettingChanges(trx, userId, changes) {
  if (changes.length === 0) return;
  const { last } = await trx
    .selectFrom("settingChanges")
    .select((eb) => eb.fn.max("seq").as("last"))
    .where("userId", "=", userId)
    .executeTakeFirst();
  const rows = changes.map(({ was, value, ...change }, index) => ({
    ...change,
    userId,
    seq: (last ?? 0) + index + 1,
    was: JSON.stringify(was),
    value: JSON.stringify(value),
  }));
  await trx.insertInto("settingChanges").values(rows).execute();
}

const rowsOf = precompiled((db, { userId }) =>
  db
    .selectFrom("settingChanges")
    .leftJoin("users as author", "author.id", "madeBy")
    .select(["setting", "was", "value", "madeAt", "author.name as madeByName"])
    .select(["backdatedTo", "reason"])
    .where("userId", "=", userId)
    .orderBy("seq"),
);

/** In the order made. */
export const listSettingChanges = async (db, userId) =>
  (await rowsOf(db, { userId })).map((row) => ({
    ...row,
    was: JSON.parse(row.was),
    value: JSON.parse(row.value),
  }));

/** Erases a closed account's changes: all, or those of one `setting`. */
export const eraseSettingChanges = (db, userId, setting) =>
  whereGiven(db.deleteFrom("settingChanges"), { userId, setting }).execute();
