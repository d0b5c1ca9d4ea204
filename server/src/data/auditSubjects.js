const TIMES = {
  inspections: "orderedAt",
  countersignatures: "orderedAt",
  dutyEvents: "at",
  shiftPunches: "inAt",
};

/** The time of a user's first report or hours record, or of the first at or after `since`. */
export async function firstRecordAt(db, userId, since = "") {
  const times = await db
    .selectNoFrom((eb) =>
      Object.entries(TIMES).map(([table, column]) =>
        eb
          .selectFrom(table)
          .select(eb.fn.min(column).as("at"))
          .where("driverId", "=", userId)
          .where(column, ">=", since)
          .as(table),
      ),
    )
    .executeTakeFirst();
  return Object.values(times).filter(Boolean).sort()[0];
}
