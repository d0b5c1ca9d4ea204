import { randomBytes } from "node:crypto";
import { insertIfNew, precompiled } from "../database/queries.js";

// Triggers write this log: see the migration that makes it. A place in it is `{seq, tag}`.

const lastRows = precompiled((db, { fleetId }) =>
  db
    .selectFrom("changes")
    .select(["seq", "tag"])
    .where("fleetId", "=", fleetId)
    .orderBy("seq", "desc")
    .limit(1),
);

/** The end of a fleet's log. An empty log, as after a restore, is given a row to start from. */
export async function findLogEnd(db, fleetId) {
  const [last] = await lastRows(db, { fleetId });
  if (last) return last;
  const tag = randomBytes(4).toString("hex");
  await insertIfNew(db, "changes", { fleetId, seq: 0, tag, list: "", key: "" });
  return findLogEnd(db, fleetId);
}

/** The `{list, key}` of what changed for a user between two places, or null if `from` is gone. */
export async function listChanges(db, { id, fleetId }, from, to) {
  const log = db.selectFrom("changes").where("fleetId", "=", fleetId);
  const changes = await log
    .select(["list", "key"])
    .distinct()
    .where("seq", ">", from.seq)
    .where("seq", "<=", to.seq)
    .where((eb) => eb.or([eb("userId", "is", null), eb("userId", "=", id)]))
    .execute();
  // Looked for last, in case the log was trimmed meanwhile.
  const start = log.select("seq").where((eb) => eb.and(from));
  return (await start.executeTakeFirst()) ? changes : null;
}

/** Keeps the newest rows of each fleet's log. A phone that is further behind takes a bootstrap. */
export async function trimLogs(db, kept) {
  for (const { id } of await db.selectFrom("fleets").select("id").execute()) {
    const { seq } = await findLogEnd(db, id);
    await db
      .deleteFrom("changes")
      .where("fleetId", "=", id)
      .where("seq", "<=", seq - kept)
      .execute();
  }
}
