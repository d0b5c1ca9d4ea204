import { orderingTime } from "@tih/rules";
import { assignToAlert, findContinued, insertDefects, listAlike } from "../data/defects.js";

// A defect and its "Still there" reports form a thread, and each repair ends one alert of that
// thread. Alerts are worked out from the whole thread, so the order of arrival does not matter.

const linksOf = ({ id, continuesDefectId, alertId }) => [id, continuesDefectId ?? id, alertId];

/** Those of `alike` that are linked to `startId`, through defects yet to arrive too. */
function threadOf(alike, startId) {
  const linkedBy = new Map();
  for (const defect of alike) {
    for (const id of linksOf(defect)) {
      if (!linkedBy.has(id)) linkedBy.set(id, []);
      linkedBy.get(id).push(defect);
    }
  }
  const reached = new Set([startId]);
  for (const id of reached) {
    for (const linkedId of (linkedBy.get(id) ?? []).flatMap(linksOf)) reached.add(linkedId);
  }
  return alike.filter((defect) => reached.has(defect.id));
}

/** The thread's alerts. An open defect belongs to the first repair made after it was found. */
function splitAtRepairs(thread) {
  const repairTimes = thread.flatMap((defect) => defect.repairedAt ?? []).sort();
  const alerts = new Map();
  for (const defect of thread) {
    const endsAt = defect.repairedAt ?? repairTimes.find((time) => time > defect.orderedAt);
    if (!alerts.has(endsAt)) alerts.set(endsAt, []);
    alerts.get(endsAt).push(defect);
  }
  return alerts.values();
}

/** The defect that started an alert. One that has just arrived takes over only as the original. */
function firstOf(defects, newIds) {
  const ids = new Set(defects.map((defect) => defect.id));
  const originals = defects.filter((defect) => !ids.has(defect.continuesDefectId));
  const standing = originals.find(({ id, alertId }) => id === alertId && !newIds.has(id));
  return standing ?? originals[0] ?? defects[0];
}

const repairOf = ({ repairedAt, repairNote, repairedBy, repairedByName }) => ({
  repairedAt,
  repairNote,
  repairedBy,
  repairedByName,
});

/** Brings the alerts of a defect's thread up to date. Call it under the fleet's lock. */
export async function regroup(trx, defect, newIds = new Set()) {
  for (const defects of splitAtRepairs(threadOf(await listAlike(trx, defect), defect.id))) {
    const alertId = firstOf(defects, newIds).id;
    const repaired = defects.find((it) => it.repairedAt);
    const moved = defects.filter((it) => it.alertId !== alertId).map((it) => it.id);
    const closed = repaired ? defects.filter((it) => !it.repairedAt).map((it) => it.id) : [];
    if (moved.length > 0) await assignToAlert(trx, moved, alertId);
    if (closed.length > 0) await assignToAlert(trx, closed, alertId, repairOf(repaired));
  }
}

/** Stores defects, each in the alert where it belongs. Call it under their fleets' locks. */
export async function addDefects(trx, rows) {
  await insertDefects(trx, rows);
  const newIds = new Set(rows.map((row) => row.id));
  const continued = await findContinued(trx, [...newIds]);
  for (const row of rows) {
    if (row.continuesDefectId || continued.has(row.id)) await regroup(trx, row, newIds);
  }
}

/** Closes the alert of an open defect. Call it under the fleet's lock. */
export async function repairAlert(trx, defect, admin, { repairNote, repairedAt: markedAt }, now) {
  const reports = (await listAlike(trx, defect)).filter((it) => it.alertId === defect.alertId);
  // A repair that waited in the admin's queue says nothing of what was reported after it.
  const notBefore = (markedAt ? defect : reports.at(-1)).orderedAt;
  const repairedAt = [orderingTime(markedAt ?? now, now), notBefore].sort()[1];
  const ids = reports.filter((it) => it.orderedAt <= repairedAt).map((it) => it.id);
  const repair = { repairedAt, repairNote, repairedBy: admin.id, repairedByName: admin.name };
  await assignToAlert(trx, ids, defect.alertId, repair);
  await regroup(trx, defect);
}
