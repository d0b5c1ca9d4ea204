import { readPage } from "../database/paging.js";
import { toFlag, whereGiven } from "../database/queries.js";

const userName = (eb) =>
  eb.selectFrom("users").select("name").whereRef("users.id", "=", "userId").as("userName");

const matching = (db, filters) =>
  whereGiven(
    db
      .selectFrom("deletionRequests")
      .select(["id", "userId", userName, "requestedAt", "completedAt", "startedByAdmin"])
      .select(["withdrawnAt", "declinedAt", "declineReason"]),
    filters,
  );

const toRequest = (row) => row && { ...row, startedByAdmin: row.startedByAdmin === 1 };

const standing = (query) => query.where("withdrawnAt", "is", null).where("declinedAt", "is", null);

/** A user has one request at most: a new one takes the place of the last. */
export async function replaceDeletionRequest(trx, request) {
  await trx.deleteFrom("deletionRequests").where("userId", "=", request.userId).execute();
  const row = { ...request, startedByAdmin: toFlag(request.startedByAdmin) };
  await trx.insertInto("deletionRequests").values(row).execute();
}

export const findDeletionRequest = async (db, filters) =>
  toRequest(await matching(db, filters).executeTakeFirst());

/** Those that were withdrawn or declined are listed only with `all`. */
export async function pageOfDeletionRequests(db, filters, { all, ...page }) {
  const query = matching(db, filters).$if(!all, standing);
  const { rows, next } = await readPage(
    query,
    { keys: ["requestedAt", "id"], direction: "desc" },
    page,
  );
  return { rows: rows.map(toRequest), next };
}

export const updateDeletionRequest = (db, id, changes) =>
  db.updateTable("deletionRequests").set(changes).where("id", "=", id).execute();

export async function countPendingDeletionRequests(db, fleetId) {
  const { count } = await db
    .selectFrom("deletionRequests")
    .select((eb) => eb.fn.countAll().as("count"))
    .where("fleetId", "=", fleetId)
    .where("completedAt", "is", null)
    .$call(standing)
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
