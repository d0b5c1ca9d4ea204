import { toSharedDefect, toSharedRepair } from "@tih/rules";
import { sql } from "kysely";
import { readPage } from "../database/paging.js";
import { readWhereIn, whereGiven } from "../database/queries.js";
import { replatedVehicles, whereWords } from "../database/search.js";
import { toDefects, toReport } from "./defects.js";

// An alert has no row of its own: the defect whose id is the alert's id leads it and stands for it.
// Conditions are literals so that the engines choose the partial indexes for them.
const LEADS = {
  open: (query) => query.whereRef("id", "=", "alertId").where("state", "=", sql.lit("open")),
  repaired: (query) => query.where("closedAt", "is not", null),
  news: (query) => query.where("isNews", "=", sql.lit(1)),
};

const leads = (db, kind) => LEADS[kind](db.selectFrom("defects"));

const alerts = (db, fleetId, kind) => leads(db, kind).where("fleetId", "=", fleetId);

const timesReported = (eb) =>
  eb
    .selectFrom("defects as report")
    .select(eb.fn.countAll().as("count"))
    .whereRef("report.alertId", "=", "defects.id")
    .as("timesReported");

const NEWEST_REPAIR = { keys: ["closedAt", "id"], direction: "desc" };
const MAJOR_THEN_NEWEST = { keys: ["urgency", "orderedAt", "id"], direction: "desc" };

export async function pageOfAlerts(db, fleetId, { state, severity, vehicleId, q, ...page }) {
  const byOtherPlate = (pattern) => (eb) =>
    eb("unitId", "in", replatedVehicles(db, fleetId, pattern));
  const narrowed = whereGiven(alerts(db, fleetId, state), { severity, unitId: vehicleId });
  const query = whereWords(narrowed, q, byOtherPlate).selectAll().select(timesReported);
  const order = state === "open" ? MAJOR_THEN_NEWEST : NEWEST_REPAIR;
  const { rows, next } = await readPage(query, order, page);
  const items = (await toDefects(db, rows)).map((defect, at) => ({
    ...defect,
    timesReported: rows[at].timesReported,
    progress: JSON.parse(rows[at].progress),
  }));
  return { items, next };
}

/** The rows of a query, or those of them whose `column` is one of `keys`. */
const readKeyed = (query, column, keys) =>
  keys ? readWhereIn(query, column, keys) : query.execute();

/** The row that leads each open alert of the fleet, or each of those with these ids. */
export async function listOpenLeads(db, fleetId, ids) {
  // By id, the fleet's index of open alerts would be the longer way.
  const query = (ids ? leads(db, "open") : alerts(db, fleetId, "open"))
    .selectAll()
    .orderBy("urgency", "desc")
    .orderBy("orderedAt", "desc");
  return (await readKeyed(query, "id", ids)).filter((row) => row.fleetId === fleetId);
}

export const listOpenDefects = async (db, fleetId, ids) =>
  (await listOpenLeads(db, fleetId, ids)).map((row) =>
    toSharedDefect({ ...toReport(row), fault: row.fault }, JSON.parse(row.progress)),
  );

/** The alerts that were closed since their unit's last report, in the fleet or on these units. */
export async function listNewRepairs(db, fleetId, unitIds) {
  const query = alerts(db, fleetId, "news").select(["content", "unitId", "progress"]);
  const rows = await readKeyed(query, "unitId", unitIds);
  return rows.map((row) => toSharedRepair(toReport(row), JSON.parse(row.progress)));
}

export const listNewsOn = (db, fleetId, unitIds) =>
  readKeyed(alerts(db, fleetId, "news").select(["id", "unitId", "closedAt"]), "unitId", unitIds);

/** `{id, fleetId, fault, progress}` of the open alert of each of these faults, in any fleet. */
export const findOpenAlerts = (db, faults) =>
  readKeyed(leads(db, "open").select(["id", "fleetId", "fault", "progress"]), "fault", faults);

/** For the faults of these alerts, the ids of each one's open alert and of its last closed one. */
export async function listNeighbourIds(db, alertIds) {
  const ofSameFault = (kind) =>
    leads(db, kind)
      .select("id")
      .whereRef("defects.fault", "=", "given.fault")
      .whereRef("defects.fleetId", "=", "given.fleetId")
      .limit(1);
  const query = db
    .selectFrom("defects as given")
    .select(ofSameFault("open").as("open"))
    .select(ofSameFault("repaired").orderBy("closedAt", "desc").as("closed"));
  const rows = await readKeyed(query, "given.id", alertIds);
  return rows.flatMap(({ open, closed }) => [open, closed]).filter(Boolean);
}

/** The ids of the alerts with a report or an action in a period. The filter is that of inspections. */
export async function listAlertIdsIn(db, { fleetId, driverIds, vehicleIds, from, before }) {
  const narrow = (query, table) =>
    query
      .select("defects.alertId")
      .where(`${table}.fleetId`, "=", fleetId)
      .where(`${table}.orderedAt`, ">=", from)
      .where(`${table}.orderedAt`, "<", before)
      .$if(Boolean(driverIds), (it) => it.where("defects.driverId", "in", driverIds))
      .$if(Boolean(vehicleIds), (it) =>
        it.where((eb) =>
          eb.or([
            eb("defects.unitId", "in", vehicleIds),
            eb("defects.vehicleId", "in", vehicleIds),
          ]),
        ),
      );
  const actedOn = db
    .selectFrom("defectActions as act")
    .innerJoin("defectActionReports as link", "link.actionId", "act.id")
    .innerJoin("defects", "defects.id", "link.defectId")
    .where((eb) => eb(eb("defects.fleetId", "||", ""), "=", fleetId));
  const rows = await narrow(db.selectFrom("defects"), "defects")
    .union(narrow(actedOn, "act"))
    .execute();
  return rows.map((row) => row.alertId);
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
  countBy(alerts(db, fleetId, "open").where("urgency", "=", "2"), "unitId");
