import { doneTime, isDriversFix, keptUntil, reportIdsOf } from "@tih/rules";
import { inChunks, insertIfNew } from "../database/queries.js";
import { inOrderTaken, listActionPhotoIds } from "./photos.js";

/** Stores an action unless its id is taken, and says whether it did. Call it under the fleet's lock. */
export async function insertAction(trx, fleetId, action, contentHash) {
  const { id, authorId, kind, receivedAt } = action;
  const { last } = await trx
    .selectFrom("defectActions")
    .select((eb) => eb.fn.max("sequence").as("last"))
    .where("fleetId", "=", fleetId)
    .executeTakeFirst();
  const isNew = await insertIfNew(trx, "defectActions", {
    id,
    fleetId,
    sequence: (last ?? 0) + 1,
    authorId,
    kind,
    orderedAt: doneTime(action),
    receivedAt,
    // The other kinds are the fleet's repair record, and go with the last report that they name.
    keptUntil: isDriversFix(action) ? keptUntil("repairs", doneTime(action)) : null,
    contentHash,
    content: JSON.stringify(action),
  });
  const links = isNew ? reportIdsOf(action).map((defectId) => ({ defectId, actionId: id })) : [];
  for (const chunk of inChunks(links)) {
    await trx.insertInto("defectActionReports").values(chunk).execute();
  }
  return isNew;
}

const idsNaming = (db, defectIds) =>
  db.selectFrom("defectActionReports").select("actionId").where("defectId", "in", defectIds);

/** The fleet's actions that name any of these reports, in order of arrival. */
export async function listActionsOn(db, fleetId, defectIds) {
  const rows = new Map();
  for (const chunk of inChunks(defectIds)) {
    const query = db
      .selectFrom("defectActions")
      .select(["id", "fleetId", "sequence", "content"])
      .where("id", "in", idsNaming(db, chunk));
    for (const row of await query.execute()) if (row.fleetId === fleetId) rows.set(row.id, row);
  }
  return [...rows.values()]
    .sort((a, b) => a.sequence - b.sequence)
    .map((row) => JSON.parse(row.content));
}

/** The same actions, each with the addresses of the photos that have arrived. */
export async function withPhotoUris(db, actions) {
  const withPhotos = actions.filter(({ photoIds }) => photoIds.length > 0).map(({ id }) => id);
  const arrived = await listActionPhotoIds(db, withPhotos);
  return actions.map((action) => ({
    ...action,
    photoUris: inOrderTaken(action.defectId, action.photoIds, arrived.get(action.id) ?? []),
  }));
}

/** A user's own actions that the server received at or after `from`, or those with these ids. */
export async function listActionsBy(db, authorId, from, ids) {
  const rows = await db
    .selectFrom("defectActions")
    .select("content")
    .where("authorId", "=", authorId)
    .where("receivedAt", ">=", from)
    .$if(Boolean(ids), (query) => query.where("id", "in", ids))
    .orderBy("receivedAt")
    .execute();
  return rows.map((row) => JSON.parse(row.content));
}

/** Erases the actions on these reports that no longer have any report. */
export async function eraseOrphanedActions(trx, fleetId, erasedDefectIds) {
  const reportsLeft = trx
    .selectFrom("defectActionReports as link")
    .innerJoin("defects", "defects.id", "link.defectId")
    .select("defects.id")
    .whereRef("link.actionId", "=", "defectActions.id")
    .whereRef("defects.fleetId", "=", "defectActions.fleetId");
  for (const chunk of inChunks(erasedDefectIds)) {
    await trx
      .deleteFrom("defectActions")
      .where("id", "in", idsNaming(trx, chunk))
      .where("fleetId", "=", fleetId)
      .where((eb) => eb.not(eb.exists(reportsLeft)))
      .execute();
  }
}
