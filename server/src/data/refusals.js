import { insertIfNew } from "../database/queries.js";

export const insertRefusal = (db, refusal) => insertIfNew(db, "refusals", refusal);

/** Those that no admin has dismissed, newest first. */
export const listRefusals = (db, fleetId) =>
  db
    .selectFrom("refusals")
    .innerJoin("users", "users.id", "refusals.userId")
    .select(["refusals.id", "userId", "name as userName", "kind", "label", "at", "code", "reason"])
    .select("receivedAt")
    .where("refusals.fleetId", "=", fleetId)
    .where("dismissedAt", "is", null)
    .orderBy("receivedAt", "desc")
    .execute();

/** Says whether the fleet has a refusal with this id. */
export async function dismissRefusal(db, fleetId, id, dismissedAt) {
  const { numUpdatedRows } = await db
    .updateTable("refusals")
    .set({ dismissedAt })
    .where((eb) => eb.and({ fleetId, id }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const deleteRefusalsOf = (db, userId) =>
  db.deleteFrom("refusals").where("userId", "=", userId).execute();
