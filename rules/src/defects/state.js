import {
  doneTime,
  foundTime,
  isClosing,
  isDriversFix,
  isReopening,
  later,
  repairFields,
  reportIdsOf,
} from "./actions.js";
import { faultOf } from "./fault.js";

// Whether a report is open depends only on which records exist, never on a clock or on their order.
// A closing names the reports and the reopenings that its admin had on screen, and answers no other.

function groupBy(items, keysOf) {
  const groups = new Map();
  for (const item of items) {
    for (const key of keysOf(item)) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(item);
    }
  }
  return groups;
}

/** Copies of the reports by id, each with its `fault`. Of two with one id, the first counts. */
function withFaults(reports) {
  const byId = new Map();
  for (const report of reports) if (!byId.has(report.id)) byId.set(report.id, { ...report });
  for (const report of byId.values()) {
    const chain = new Set();
    for (let it = report; it && !it.fault && !chain.has(it); it = byId.get(it.continuesDefectId)) {
      chain.add(it);
    }
    for (const it of [...chain].reverse()) {
      const continued = byId.get(it.continuesDefectId);
      it.fault = faultOf(it, continued?.fault && continued);
    }
  }
  return byId;
}

/** Of the actions that cover one report, the closings that no reopening has undone. */
function closingsInForce(covering) {
  const reopenings = covering.filter(isReopening);
  return covering.filter(
    (action) =>
      isClosing(action) && reopenings.every(({ id }) => action.seenReopenings.includes(id)),
  );
}

/** A fault's open reports are one alert. So are those that were closed together. */
function splitIntoAlerts(reports, closingsOf) {
  const linksOf = ({ id }) => (closingsOf.get(id).length > 0 ? closingsOf.get(id) : ["open"]);
  const linked = groupBy(reports, linksOf);
  const alertOf = new Map();
  for (const first of linked.keys()) {
    if (alertOf.has(first)) continue;
    const links = new Set([first]);
    for (const link of links) {
      alertOf.set(link, first);
      for (const next of linked.get(link).flatMap(linksOf)) links.add(next);
    }
  }
  return [...groupBy(reports, (report) => [alertOf.get(linksOf(report)[0])]).values()];
}

/** The report whose id an alert bears. It keeps that id unless an original arrives late. */
function leadOf(reports) {
  const ids = new Set(reports.map(({ id }) => id));
  const originals = reports.filter((report) => !ids.has(report.continuesDefectId));
  return originals.find(({ id, alertId }) => id === alertId) ?? originals[0] ?? reports[0];
}

/** What has not reached the server yet comes after all that has. */
const arrivedAfter = (one, other) =>
  Boolean(other.receivedAt) && (!one.receivedAt || one.receivedAt > other.receivedAt);

/** The last word on an open alert. A driver's fix stops counting once the fault is reported again. */
function progressOf(reports, actions) {
  const isOutdated = (action) =>
    isDriversFix(action) &&
    reports.some((report) => !action.covers.includes(report.id) && arrivedAfter(report, action));
  return actions.filter((action) => !isClosing(action) && !isOutdated(action)).pop();
}

export const byFoundTime = (a, b) =>
  foundTime(a).localeCompare(foundTime(b)) || a.id.localeCompare(b.id);

const inBrief = (action) => ({ kind: action.kind, at: doneTime(action), note: action.note });

/**
 * The alerts that these reports form, given these actions. Both lists are in order of arrival, which
 * decides only an alert's id and whose closing counts as the first.
 *
 * An alert is `{id, fault, state, reports, actions, progress, closedAt}`. Each of its `reports` has
 * its own state and repair. `progress` is `{kind, at, note}` of where it stands, or null.
 */
export function defectState(reports, actions = []) {
  const byId = withFaults(reports);
  const distinct = [...groupBy(actions, ({ id }) => [id]).values()].map(([first]) => first);
  const covering = groupBy(distinct, (action) => action.covers);
  const naming = groupBy(distinct, reportIdsOf);
  const arrival = new Map(distinct.map((action, index) => [action, index]));
  const actionsOf = (members, index) =>
    [...new Set(members.flatMap(({ id }) => index.get(id) ?? []))].sort(
      (a, b) => arrival.get(a) - arrival.get(b),
    );
  const closingsOf = new Map(
    [...byId.keys()].map((id) => [id, closingsInForce(covering.get(id) ?? [])]),
  );

  function toAlert(members) {
    const { id, fault } = leadOf(members);
    const own = actionsOf(members, naming);
    for (const report of members) {
      const [closing] = closingsOf.get(report.id);
      Object.assign(report, repairFields(report, closing), { alertId: id, closingId: closing?.id });
    }
    const firstClosings = new Set(members.map((report) => report.closingId));
    const closing = own.filter((action) => firstClosings.has(action.id)).pop();
    const last = closing ?? progressOf(members, own);
    return {
      id,
      fault,
      state: members[0].state,
      reports: members.sort(byFoundTime),
      actions: own,
      progress: last ? inBrief(last) : null,
      closedAt: closing ? members.map((it) => it.repairedAt).reduce(later) : null,
    };
  }

  return [...groupBy(byId.values(), ({ fault }) => [fault]).values()]
    .flatMap((members) => splitIntoAlerts(members, closingsOf))
    .map(toAlert);
}
