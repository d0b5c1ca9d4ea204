import { defectState, historyOf } from "@tih/rules";
import { listAlertIdsIn, listNeighbourIds, listOpenLeads } from "../data/alerts.js";
import { withArrivals } from "../data/arrivalNotes.js";
import { listActionsOn, withPhotoUris } from "../data/defectActions.js";
import { listDefectRows, toDefects } from "../data/defects.js";
import { getDefectRow } from "./defects.js";

/** The history of each of these reports: `{alert, reports, actions}`. */
async function readHistories(db, fleetId, wanted) {
  const alertIds = wanted.map((row) => row.alertId);
  const around = new Set([...alertIds, ...(await listNeighbourIds(db, alertIds))]);
  // A write since `wanted` was read may have moved one of them to another alert.
  const rows = [...(await listDefectRows(db, "alertId", [...around])), ...wanted];
  const reports = (await toDefects(db, rows)).map((it, at) => ({ ...it, fault: rows[at].fault }));
  const ids = [...new Set(rows.map((row) => row.id))];
  const stored = await withPhotoUris(db, await listActionsOn(db, fleetId, ids));
  const actions = await withArrivals(db, stored);
  const alerts = defectState(reports, actions);
  const byFault = new Map(alerts.map(({ fault }) => [fault, []]));
  for (const alert of alerts) byFault.get(alert.fault).push(alert);
  const faults = new Map(alerts.flatMap((it) => it.reports).map(({ id, fault }) => [id, fault]));
  return wanted.map(({ id }) => historyOf(byFault.get(faults.get(id)), id));
}

const toReply = ({ reports, actions }, id) => ({
  ...reports.find((report) => report.id === id),
  reports,
  actions,
});

/** One defect, with the reports and actions of its history. */
export async function getDefectHistory({ db }, caller, id) {
  const [history] = await readHistories(db, caller.fleetId, [await getDefectRow(db, caller, id)]);
  return toReply(history, id);
}

/** Each history with a report or an action in a period, once, oldest first. */
export async function listDefectHistories(db, filter) {
  const leads = await listDefectRows(db, "id", await listAlertIdsIn(db, filter));
  const histories = await readHistories(db, filter.fleetId, leads);
  return [...new Map(histories.map((it) => [it.alert.id, it])).values()]
    .map((history) => toReply(history, history.alert.id))
    .sort((a, b) => a.reports[0].foundAt.localeCompare(b.reports[0].foundAt));
}

/** What sets one report apart from the others of its alert. */
function inBrief({ id, alertId, inspectionId, continuesDefectId, onRoad, foundAt, ...rest }) {
  const { receivedAt, driverName, note, arrival } = rest;
  const links = { id, alertId, inspectionId, continuesDefectId };
  return { ...links, onRoad, foundAt, receivedAt, driverName, note, arrival };
}

/** For an admin's device: the history of each open alert, or of those with these ids. */
export async function listOpenHistories(db, fleetId, ids) {
  const histories = await readHistories(db, fleetId, await listOpenLeads(db, fleetId, ids));
  return histories.map(({ alert, reports, actions }) => ({
    id: alert.id,
    reports: reports.map(inBrief),
    actions: actions.map(({ photoUris, ...action }) => action),
  }));
}
