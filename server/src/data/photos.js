import { groupedBy, readWhereIn } from "../database/queries.js";

// A photo is filed under a defect. With an `actionId` it belongs to that action, not to the report.

export const insertPhoto = (db, photo) => db.insertInto("photos").values(photo).execute();

/** `column` is "image", "thumbnail" or "contentHash". */
export async function readPhoto(db, defectId, id, column) {
  const row = await db
    .selectFrom("photos")
    .select(column)
    .where((eb) => eb.and({ defectId, id }))
    .executeTakeFirst();
  return row?.[column];
}

async function idsBy(column, query, holderIds) {
  const photos = await readWhereIn(query.select([column, "id"]), column, holderIds);
  return groupedBy(column, holderIds, photos, ({ id }) => id);
}

/** The ids of the photos that have arrived, for each defect. */
export const listPhotoIds = (db, defectIds) =>
  idsBy("defectId", db.selectFrom("photos").where("actionId", "is", null), defectIds);

/** The same for each action. */
export const listActionPhotoIds = (db, actionIds) =>
  idsBy("actionId", db.selectFrom("photos"), actionIds);

/** The addresses of the photos that have arrived. */
export const inOrderTaken = (defectId, takenIds, arrivedIds) =>
  [...new Set([...takenIds, ...arrivedIds])]
    .filter((id) => arrivedIds.includes(id))
    .map((id) => `/defects/${defectId}/photos/${id}`);
