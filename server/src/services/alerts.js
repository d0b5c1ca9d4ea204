import { customerTrailerFromId, defectState, faultOf, isDriversFix } from "@tih/rules";
import { findOpenAlerts, listNewsOn } from "../data/alerts.js";
import { eraseOrphanedActions, listActionsOn } from "../data/defectActions.js";
import {
  findAwaited,
  insertDefects,
  listAlike,
  listDefectRows,
  toReport,
  updateDefects,
} from "../data/defects.js";
import { lockFleet } from "../data/fleets.js";
import { findSuccessorId } from "../data/formerUnitIds.js";

// What `defectState` says of each defect is kept in its row, so that lists can be read from an
// index. Only this file writes those columns, always under the fleet's lock.

const idsOf = (items) => items.map(({ id }) => id);

const REPAIR_COLUMNS = ["closedAs", "repairedAt", "repairNote", "repairedBy", "repairedByName"];

/** The derived columns of each of an alert's reports, as `[id, columns]`. */
function columnsOf({ id: alertId, reports, progress, closedAt }, rowOf) {
  const isNews = reports.some(({ id, closingId }) => {
    const row = rowOf.get(id);
    return closingId && (row.isNews || row.closingId !== closingId);
  });
  const ofLead = { progress: progress && JSON.stringify(progress), closedAt, isNews: +isNews };
  return reports.map((report) => [
    report.id,
    {
      alertId,
      fault: report.fault,
      state: report.state,
      closingId: report.closingId ?? null,
      ...Object.fromEntries(REPAIR_COLUMNS.map((column) => [column, report[column]])),
      ...(report.id === alertId ? ofLead : { progress: null, closedAt: null, isNews: 0 }),
    },
  ]);
}

/** Works out anew the alerts of one description on one unit: `{fleetId, unitId, descriptionId}`. */
export async function regroup(trx, alike) {
  const rows = await listAlike(trx, alike);
  const actions = await listActionsOn(trx, alike.fleetId, idsOf(rows));
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  const idsByChange = new Map();
  for (const alert of defectState(rows.map(toReport), actions)) {
    for (const [id, columns] of columnsOf(alert, rowOf)) {
      const changed = Object.entries(columns).filter(([name, it]) => rowOf.get(id)[name] !== it);
      if (changed.length === 0) continue;
      const change = JSON.stringify(Object.fromEntries(changed));
      if (!idsByChange.has(change)) idsByChange.set(change, []);
      idsByChange.get(change).push(id);
    }
  }
  for (const [change, ids] of idsByChange) await updateDefects(trx, ids, JSON.parse(change));
}

/** The same for each description and unit among these rows. */
export async function regroupAll(trx, rows) {
  const distinct = new Map();
  for (const { fleetId, unitId, defectId: descriptionId } of rows) {
    distinct.set([fleetId, unitId, descriptionId].join(), { fleetId, unitId, descriptionId });
  }
  for (const alike of distinct.values()) await regroup(trx, alike);
}

const presentIdOf = async (db, fleetId, unitId) =>
  (customerTrailerFromId(unitId) && (await findSuccessorId(db, fleetId, unitId))) || unitId;

/** New rows, each with its `unitId` and `fault`. */
async function withFaults(trx, rows) {
  const continuedIds = rows.flatMap((row) => row.continuesDefectId ?? []);
  const continued = new Map(
    (await listDefectRows(trx, "id", continuedIds)).map((it) => [it.id, it]),
  );
  const named = [];
  for (const row of rows) {
    const placed = { ...row, unitId: await presentIdOf(trx, row.fleetId, row.vehicleId) };
    const earlier = continued.get(row.continuesDefectId);
    const known = earlier?.fleetId === row.fleetId && {
      ...toReport(earlier),
      fault: earlier.fault,
    };
    named.push({ ...placed, fault: faultOf(toReport(placed), known) });
  }
  return named;
}

/**
 * Stores defects. As a rule a new report just joins its fault's open alert or starts one, which
 * costs the same however many reports that alert has. Only one that changes more is regrouped.
 */
export async function addDefects(trx, newRows) {
  if (newRows.length === 0) return;
  const rows = await withFaults(trx, newRows);
  const keyOf = ({ fleetId, fault }) => `${fleetId}|${fault}`;
  const open = await findOpenAlerts(trx, [...new Set(rows.map((row) => row.fault))]);
  const leads = new Map(open.map((lead) => [keyOf(lead), lead]));
  for (const row of rows) {
    if (!leads.has(keyOf(row))) leads.set(keyOf(row), { id: row.id, progress: null });
    row.alertId = leads.get(keyOf(row)).id;
  }
  await insertDefects(trx, rows);

  const awaited = await findAwaited(trx, idsOf(rows));
  const outdatesFix = (row) => isDriversFix(JSON.parse(leads.get(keyOf(row)).progress));
  await regroupAll(
    trx,
    rows.filter((row) => awaited.has(row.id) || outdatesFix(row)),
  );
}

/** A unit's repairs are news until its next report. It takes the rows of new inspections. */
export async function dropOldNews(trx, inspections, trailers) {
  const byFleet = new Map();
  for (const { id, fleetId, vehicleId, orderedAt } of inspections) {
    if (!byFleet.has(fleetId)) byFleet.set(fleetId, []);
    const towed = trailers.filter((it) => it.inspectionId === id).map((it) => it.trailerId);
    for (const signedId of [vehicleId, ...towed]) {
      byFleet.get(fleetId).push({ unitId: await presentIdOf(trx, fleetId, signedId), orderedAt });
    }
  }
  for (const [fleetId, seen] of byFleet) {
    const news = await listNewsOn(trx, fleetId, [...new Set(seen.map((it) => it.unitId))]);
    const old = news.filter(({ unitId, closedAt }) =>
      seen.some((it) => it.unitId === unitId && it.orderedAt >= closedAt),
    );
    if (old.length === 0) continue;
    await lockFleet(trx, fleetId);
    await updateDefects(trx, idsOf(old), { isNews: 0 });
  }
}

/** Runs `erase`, which erases these inspections, and mends what their defects leave behind. */
export async function erasingDefects(trx, fleetId, inspectionIds, erase) {
  const rows = await listDefectRows(trx, "inspectionId", inspectionIds);
  await erase();
  await eraseOrphanedActions(trx, fleetId, idsOf(rows));
  // Other drivers' reports of the same fault stay, and one of them now leads the alert.
  await regroupAll(trx, rows);
}
