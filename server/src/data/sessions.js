import { precompiled } from "../database/queries.js";

// The id of a session or an access token is the hash of the token that its holder has.

export const insertSession = (db, session) => db.insertInto("sessions").values(session).execute();

export const insertAccessToken = (db, token) =>
  db.insertInto("accessTokens").values(token).execute();

/** Moves the expiry of a session that is still alive, and returns it. */
export const extendSession = (db, id, now, expiresAt) =>
  db
    .updateTable("sessions")
    .set({ expiresAt })
    .where("id", "=", id)
    .where("expiresAt", ">", now)
    .returningAll()
    .executeTakeFirst();

/** What every request needs to know of its caller and their fleet. `userId` names a column. */
const withCaller = (query, userId) =>
  query
    .innerJoin("users", "users.id", userId)
    .innerJoin("fleets", "fleets.id", "users.fleetId")
    .select(["users.id", "users.name", "fleetId", "role", "access", "active", "mustChangePassword"])
    .select([
      "closedAt",
      "sessionId",
      "fleets.name as fleetName",
      "timezone",
      "subscriptionStatus",
    ]);

const callerRows = precompiled((db, { id, now }) =>
  withCaller(
    db.selectFrom("accessTokens").innerJoin("sessions", "sessions.id", "accessTokens.sessionId"),
    "sessions.userId",
  )
    .where("accessTokens.id", "=", id)
    .where("accessTokens.expiresAt", ">", now),
);

/** Who holds this access token. */
export const findCaller = async (db, id, now) => (await callerRows(db, { id, now }))[0];

/** Who holds this upload token, with its `endsAt`, if that is later than `endedAfter`. */
export const findUploader = (db, id, endedAfter) =>
  withCaller(db.selectFrom("uploadTokens"), "uploadTokens.userId")
    .select("endsAt")
    .where("uploadTokens.id", "=", id)
    .where("endsAt", ">", endedAfter)
    .executeTakeFirst();

export const findSession = (db, id) =>
  db.selectFrom("sessions").selectAll().where("id", "=", id).executeTakeFirst();

export const notePasswordChange = (db, id, changedPasswordAt) =>
  db.updateTable("sessions").set({ changedPasswordAt }).where("id", "=", id).execute();

export const deleteSession = (db, id) => db.deleteFrom("sessions").where("id", "=", id).execute();

export const deleteSessionsOf = (db, userId, { except = "" } = {}) =>
  db.deleteFrom("sessions").where("userId", "=", userId).where("id", "!=", except).execute();

export async function deleteExpiredSessions(db, now) {
  await db.deleteFrom("accessTokens").where("expiresAt", "<=", now).execute();
  await db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
}
