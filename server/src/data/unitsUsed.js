import { precompiled } from "../database/queries.js";

const windowRows = precompiled((db, { driverId, from, before }) =>
  db
    .selectFrom("inspections")
    .select("content")
    .where("driverId", "=", driverId)
    .where("orderedAt", ">=", from)
    .where("orderedAt", "<", before)
    .orderBy("orderedAt"),
);

/** What a daily log takes from each of a driver's inspections in a window. */
export const listUnitsUsed = async (db, driverId, { from, before }) =>
  (await windowRows(db, { driverId, from, before })).map(({ content }) => {
    const { signedAt, receivedAt, units, odometerKm, odometerUnit } = JSON.parse(content);
    return { signedAt, receivedAt, units, odometerKm, odometerUnit };
  });
