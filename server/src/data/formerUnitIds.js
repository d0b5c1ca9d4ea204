// The id that a unit's reports carried before it was on the roster.

export const saveFormerId = (db, row) =>
  db
    .insertInto("formerUnitIds")
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(["fleetId", "formerId"]).doUpdateSet({ vehicleId: row.vehicleId }),
    )
    .execute();

/** The id of the roster's unit that once went by this one, if any did. */
export async function findSuccessorId(db, fleetId, formerId) {
  const row = await db
    .selectFrom("formerUnitIds")
    .select("vehicleId")
    .where((eb) => eb.and({ fleetId, formerId }))
    .executeTakeFirst();
  return row?.vehicleId;
}

/** A query for the ids that these units once went by. */
export const formerIdsOf = (db, vehicleIds) =>
  db.selectFrom("formerUnitIds").select("formerId").where("vehicleId", "in", vehicleIds);
