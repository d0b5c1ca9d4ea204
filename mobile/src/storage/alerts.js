import {
  defectsOf,
  defectState,
  historyOf,
  isDriversFix,
  isReopening,
  reportIdsOf,
  toIso,
  toUnit,
} from "@tih/rules";
import { oncePerChange } from "./oncePerChange.js";
import { openDefects, rowsSinceDownload } from "./openDefects.js";
import { isUnsent, rowsOf } from "./records.js";
import { currentSession } from "./tables.js";
import { fleetData } from "./views.js";

// An admin's view of alerts: the histories that the server gave, with what was done on this device.

/** A repair that 0.1.0 queued has the id of its defect. */
const fromOldRepair = ({ id, repairNote, repairedAt }) => ({
  id,
  defectId: id,
  kind: "repaired",
  at: repairedAt,
  note: repairNote,
  covers: [id],
  seenReopenings: [],
});

/** The actions among these rows. One that has not reached the server has its `send`. */
const actionsIn = (rows) =>
  rows.flatMap((row) => {
    const action = { defectAction: (it) => it, repair: fromOldRepair }[row.entity]?.(row.payload);
    if (!action) return [];
    return isUnsent(row) ? { ...action, send: { ...row.outbox[0], key: row.key } } : action;
  });

/**
 * `historyOf` one report, with `unsent`: those of its actions that wait on this device, refused
 * ones included, which count for nothing.
 */
function historyWith(id, reports, actions) {
  const ids = new Set(reports.map((report) => report.id));
  const naming = actions.filter((action) => reportIdsOf(action).some((it) => ids.has(it)));
  const standing = naming.filter(({ send }) => !send?.refused);
  const history = historyOf(defectState(reports, standing), id);
  return { ...history, unsent: naming.filter(({ send }) => send) };
}

/**
 * Each alert that the server holds open, major first: its defect, with its `history`. One that was
 * closed here stays until the closing is sent, since drivers see it until then.
 */
export const openAlerts = oncePerChange((records, fleets, session) => {
  const { alerts = [] } = fleetData(fleets, session);
  const details = new Map(alerts.map((alert) => [alert.id, alert]));
  const local = actionsIn(rowsSinceDownload(records, fleets, session));
  return openDefects(records, fleets, session).flatMap((defect) => {
    const { reports = [defect], actions = [] } = details.get(defect.id) ?? {};
    const whole = reports.map((report) => ({ ...defect, ...report }));
    const history = historyWith(defect.id, whole, [...actions, ...local]);
    if (history.alert.state !== "open" && history.unsent.length === 0) return [];
    return { ...defect, history };
  });
});

/** The history of one report, from the server's reply and from `openAlerts`, if either has it. */
export function fullHistory(id, fetched, alerts, records, session) {
  const listed = alerts.find(({ history }) => history.reports.some((report) => report.id === id));
  if (!fetched) return listed?.history;
  const sources = [fetched, ...(listed ? [listed.history] : [])];
  const own = rowsOf(records, session).filter((row) => row.entity === "defectAction");
  const all = [
    ...sources.flatMap((it) => [...it.actions, ...(it.unsent ?? [])]),
    ...actionsIn(own),
  ];
  const actions = all.filter(({ id }, index) => all.findIndex((it) => it.id === id) === index);
  return historyWith(
    id,
    sources.flatMap((it) => it.reports),
    actions,
  );
}

/** The driver's fix that an admin has yet to confirm, if there is one. */
export const fixToConfirm = ({ alert }) =>
  isDriversFix(alert.progress) ? alert.actions.filter(isDriversFix).pop() : undefined;

/** Runs of `openAlerts` as `{kind, unit?, alerts}`: fixes to confirm, then the rest or each unit's. */
export function groupAlerts(alerts, { byUnit }) {
  const [fixes, rest] = [[], []];
  for (const alert of alerts) {
    (fixToConfirm(alert.history) ? fixes : rest).push(alert);
  }
  const down = new Set(alerts.flatMap((it) => (it.severity === "major" ? it.vehicleId : [])));
  const units = new Map();
  for (const alert of byUnit ? rest : []) {
    const { vehicleId, unit } = alert;
    if (!units.has(vehicleId)) {
      units.set(vehicleId, { kind: "unit", unit, isDown: down.has(vehicleId), alerts: [] });
    }
    units.get(vehicleId).alerts.push(alert);
  }
  const others = byUnit
    ? [...units.values()].sort((a, b) => b.isDown - a.isDown)
    : [{ kind: fixes.length > 0 ? "others" : "all", alerts: rest }];
  return [{ kind: "fixes", alerts: fixes }, ...others];
}

/** Stores and queues an action on `defect`. `fields` are `kind`, `note` and any of the others. */
export function addAction({ store, records, clock, newId }, defect, fields) {
  const state = store.getState();
  const session = currentSession(state);
  const action = {
    id: newId(),
    defectId: defect.id,
    unit: toUnit(defect.unit),
    at: toIso(clock.now()),
    authorId: session.user.id,
    authorName: session.user.name,
    covers: [defect.id],
    seenReopenings: [],
    photoIds: [],
    ...fields,
  };
  const carriers = rowsOf(state.records, session).filter((row) =>
    defectsOf(row).some(({ id }) => id === defect.id),
  );
  const follows = carriers.map(({ entity, payload }) => [entity, payload.id]);
  return records.add("defectAction", { ...action, follows });
}

/** What a closing must name to answer these histories as they stand. */
export const answering = (histories) => ({
  covers: histories.flatMap(({ reports }) => reports.map(({ id }) => id)),
  seenReopenings: histories.flatMap(({ actions }) =>
    actions.filter(isReopening).map(({ id }) => id),
  ),
});
