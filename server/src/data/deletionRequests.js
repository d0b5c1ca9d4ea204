import { readPage } from "../database/paging.js";
import { insertIfNew, whereGiven } from "../database/queries.js";

const userName = (eb) =>
  eb.selectFrom("users").select("name").whereRef("users.id", "=", "userId").as("userName");

const matching = (db, filters) =>
  whereGiven(
    db
      .selectFrom("deletionRequests")
      .select(["id", "userId", userName, "requestedAt", "completedAt"]),
    filters,
  );

/** Does nothing if the user has asked before. */
export const insertDeletionRequest = (db, request) => insertIfNew(db, "deletionRequests", request);

export const findDeletionRequest = (db, filters) => matching(db, filters).executeTakeFirst();

export const pageOfDeletionRequests = (db, filters, page) =>
  readPage(matching(db, filters), { keys: ["requestedAt", "id"], direction: "desc" }, page);

export const updateDeletionRequest = (db, id, changes) =>
  db.updateTable("deletionRequests").set(changes).where("id", "=", id).execute();

export async function countPendingDeletionRequests(db, fleetId) {
  const { count } = await db
    .selectFrom("deletionRequests")
    .select((eb) => eb.fn.countAll().as("count"))
    .where("fleetId", "=", fleetId)
    .where("completedAt", "is", null)
    .executeTakeFirst();
  return count;
}

/** The requests that were carried out and whose user still has something left to erase. */
export const listUnfinishedErasures = (db) =>
  db
    .selectFrom("deletionRequests")
    .select(["id", "fleetId", "userId"])
    .where("completedAt", "is not", null)
    .where("erasedAt", "is", null)
    .execute();
