import { insertIfNew, precompiled } from "../database/queries.js";

export function insertPriorHours(db, { days, ...statement }) {
  const dates = days.map((day) => day.date).sort();
  const row = { ...statement, days: JSON.stringify(days), lastDate: dates.at(-1) };
  return insertIfNew(db, "priorHours", row);
}

const windowRows = precompiled((db, { driverId, firstDate }) =>
  db
    .selectFrom("priorHours")
    .select(["id", "driverId", "recordedAt", "days", "receivedAt"])
    .where("driverId", "=", driverId)
    .where("lastDate", ">=", firstDate)
    .orderBy("recordedAt"),
);

/** The statements that speak of a day in the window. */
export async function listPriorHours(db, driverId, { firstDate, lastDate }) {
  const rows = await windowRows(db, { driverId, firstDate });
  return rows
    .map((row) => ({ ...row, days: JSON.parse(row.days) }))
    .filter(({ days }) => days.some(({ date }) => date <= lastDate));
}
