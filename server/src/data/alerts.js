import { sql } from "kysely";
import { readPage } from "../database/paging.js";
import { whereGiven } from "../database/queries.js";
import { replatedVehicles, whereWords } from "../database/search.js";
import { toDefects } from "./defects.js";

// An alert has no row of its own: the defect whose id is the alert's id stands for it.
// The state is a literal so that the engines choose the partial index for it.
const alerts = (db, fleetId, state) =>
  db
    .selectFrom("defects")
    .where("fleetId", "=", fleetId)
    .whereRef("id", "=", "alertId")
    .where("state", "=", sql.lit(state));

const timesReported = (eb) =>
  eb
    .selectFrom("defects as report")
    .select(eb.fn.countAll().as("count"))
    .whereRef("report.alertId", "=", "defects.id")
    .as("timesReported");

const NEWEST_REPAIR = { keys: ["repairedAt", "id"], direction: "desc" };
const MAJOR_THEN_NEWEST = { keys: ["urgency", "orderedAt", "id"], direction: "desc" };

export async function pageOfAlerts(db, fleetId, { state, severity, vehicleId, q, ...page }) {
  const byOtherPlate = (pattern) => (eb) =>
    eb("vehicleId", "in", replatedVehicles(db, fleetId, pattern));
  const narrowed = whereGiven(alerts(db, fleetId, state), { severity, vehicleId });
  const query = whereWords(narrowed, q, byOtherPlate).selectAll().select(timesReported);
  const order = state === "open" ? MAJOR_THEN_NEWEST : NEWEST_REPAIR;
  const { rows, next } = await readPage(query, order, page);
  const defects = await toDefects(db, rows);
  const items = defects.map((defect, at) => ({ ...defect, timesReported: rows[at].timesReported }));
  return { items, next };
}

/** What any driver may know of each open alert: nothing of who reported it. */
export async function listOpenAlerts(db, fleetId) {
  const rows = await alerts(db, fleetId, "open")
    .select("content")
    .orderBy("urgency", "desc")
    .orderBy("orderedAt", "desc")
    .execute();
  return rows.map((row) => {
    const { id, vehicleId, unit, itemCode, itemTitle, defectId, ...rest } = JSON.parse(row.content);
    const { text, severity, warning, note, foundAt } = rest;
    const place = { id, vehicleId, unit, itemCode, itemTitle };
    return { ...place, defectId, text, severity, warning, note, foundAt, state: "open" };
  });
}

async function countBy(query, column) {
  const rows = await query
    .select((eb) => [column, eb.fn.countAll().as("count")])
    .groupBy(column)
    .execute();
  return new Map(rows.map((row) => [row[column], row.count]));
}

export const countOpenBySeverity = (db, fleetId) =>
  countBy(alerts(db, fleetId, "open"), "severity");

export const countOpenMajorByUnit = (db, fleetId) =>
  countBy(alerts(db, fleetId, "open").where("severity", "=", "major"), "vehicleId");
