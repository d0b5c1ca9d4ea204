const HOURS_TABLES = ["dutyEvents", "shiftPunches", "dayCertifications", "priorHours"];

/** What decides how long each of a driver's reports is kept. */
export const listReportAges = (db, driverId) =>
  db
    .selectFrom("inspections")
    .leftJoin("defects", "defects.inspectionId", "inspections.id")
    .select((eb) => [
      "inspections.id",
      "inspections.orderedAt",
      eb.fn.max("defects.repairedAt").as("lastRepairedAt"),
      eb.fn.count("defects.id").filterWhere("defects.state", "=", "open").as("openDefects"),
    ])
    .where("inspections.driverId", "=", driverId)
    .groupBy(["inspections.id", "inspections.orderedAt"])
    .execute();

/** For each kind of hours record that the driver has, when the last one's retention ends. */
export async function listHoursKeptUntil(db, driverId) {
  const ends = [];
  for (const table of HOURS_TABLES) {
    const { end } = await db
      .selectFrom(table)
      .select((eb) => eb.fn.max("keptUntil").as("end"))
      .where("driverId", "=", driverId)
      .executeTakeFirst();
    if (end) ends.push(end);
  }
  return ends;
}

/** Erases reports with their defects and photos. Returns the defects that stood for an alert. */
export async function eraseInspections(trx, ids) {
  const alerts = await trx
    .selectFrom("defects")
    .select(["id", "fleetId", "vehicleId", "defectId"])
    .where("inspectionId", "in", ids)
    .whereRef("id", "=", "alertId")
    .execute();
  await trx.deleteFrom("inspections").where("id", "in", ids).execute();
  return alerts;
}

// An event and its corrections are one record, which goes when the youngest of them may.
const chain = (eb) => eb.fn.coalesce("originalId", "id");

export async function eraseExpiredHours(db, driverId, now) {
  const youngChains = db
    .selectFrom("dutyEvents")
    .select((eb) => chain(eb).as("chain"))
    .where("driverId", "=", driverId)
    .where("keptUntil", ">", now);
  for (const table of HOURS_TABLES) {
    await db
      .deleteFrom(table)
      .where("driverId", "=", driverId)
      .where("keptUntil", "<=", now)
      .$if(table === "dutyEvents", (query) => query.where(chain, "not in", youngChains))
      .execute();
  }
}
