import { inChunks } from "../database/queries.js";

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

/** The ids of the photos that have arrived, for each defect. */
export async function listPhotoIds(db, defectIds) {
  const byDefect = new Map(defectIds.map((id) => [id, []]));
  for (const ids of inChunks(defectIds)) {
    const query = db.selectFrom("photos").select(["defectId", "id"]).where("defectId", "in", ids);
    for (const photo of await query.execute()) byDefect.get(photo.defectId).push(photo.id);
  }
  return byDefect;
}
