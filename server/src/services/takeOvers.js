import { DAY_MS, minutesValid, toIso, toMs } from "@tih/rules";
import { insertCountersignature, listCountersignatures } from "../data/countersignatures.js";
import { findDefectRow } from "../data/defects.js";
import { findHandOver } from "../data/fleets.js";
import { findInspection, findInspections, listInspections } from "../data/inspections.js";
import { errors } from "../errors.js";
import { scopeOf } from "./scope.js";

// With hand-over on, every driver of a fleet gets each unit's current report, and may sign it.

const validSince = (now) => toIso(toMs(now) - DAY_MS);

/** A phone may have signed with no signal, before it learned that hand-over had been turned off. */
async function wasOffered(db, report) {
  const { handOver, handOverEndedAt } = await findHandOver(db, report.fleetId);
  return handOver || (handOverEndedAt !== null && report.receivedAt <= handOverEndedAt);
}

/** Stores a driver's signature on another person's report. Returns nothing if its id is taken. */
export async function addCountersignature({ db, now }, caller, record, contentHash) {
  const { fleetId } = caller;
  const report = await findInspection(db, { fleetId }, record.inspectionId);
  if (!report || !(await wasOffered(db, report))) {
    throw errors.invalid("inspectionId", "Your fleet has not handed over such a report.");
  }
  if (report.driverId === caller.id) {
    throw errors.invalid("inspectionId", "This is your own report.");
  }
  const onReport = report.units.map((unit) => unit.id);
  const { unitIds = onReport, driverName = caller.name } = record;
  if (!unitIds.every((id) => onReport.includes(id))) {
    throw errors.invalid("unitIds", "A unit is not on this report.");
  }
  const stored = { ...record, unitIds, driverId: caller.id, driverName, receivedAt: now() };
  if (!(await insertCountersignature(db, fleetId, stored, contentHash))) return undefined;
  return { id: stored.id, receivedAt: stored.receivedAt };
}

/** The report itself if this user made it, or their countersignature on it. */
export const signerOf = (report, { id }) =>
  [report, ...report.countersignatures].find(({ driverId }) => driverId === id);

/** Whether a driver may read a report of their fleet: they signed it, or may yet. */
export async function isHandedTo({ db, now }, caller, report) {
  if (signerOf(report, caller)) return true;
  const { handOver } = await findHandOver(db, report.fleetId);
  return handOver && minutesValid(report, toMs(now())) > 0;
}

/** The same for another driver's defect, by the report that it is on. */
export async function isDefectHandedTo(context, caller, defectId) {
  const { fleetId, driverId } = scopeOf(caller);
  const row = driverId && (await findDefectRow(context.db, defectId));
  if (!row || row.driverId === driverId) return false;
  const report = await findInspection(context.db, { fleetId }, row.inspectionId);
  return Boolean(report) && isHandedTo(context, caller, report);
}

/** What a driver who took a report over found later is theirs, and no record of its inspector's. */
export const withOwnLaterDefects = (report) => ({
  ...report,
  laterDefects: report.laterDefects.filter(({ driverId }) => driverId === report.driverId),
});

/** For a download: each unit's newest report of the last 24 hours, as `{vehicleId, report}`. */
export async function readCurrentReports({ db, caller: { fleetId }, serverTime }, vehicleIds) {
  if (!(await findHandOver(db, fleetId)).handOver) return [];
  const reports = await listInspections(db, { fleetId, vehicleIds, from: validSince(serverTime) });
  const newest = new Map(reports.flatMap((report) => report.units.map(({ id }) => [id, report])));
  return [...newest].map(([vehicleId, report]) => ({ vehicleId, report }));
}

async function withReports(db, fleetId, countersignatures) {
  const ids = countersignatures.map((record) => record.inspectionId);
  const reports = new Map((await findInspections(db, fleetId, ids)).map((it) => [it.id, it]));
  return countersignatures.map((it) => ({ ...it, report: reports.get(it.inspectionId) }));
}

/** For a download: the caller's countersignatures, each with the `report` that it is on. */
export async function readOwnCountersignatures({ db, caller, window }, ids) {
  const own = await listCountersignatures(db, { driverId: caller.id, from: window.from });
  return withReports(db, caller.fleetId, ids ? own.filter(({ id }) => ids.includes(id)) : own);
}

/** For the dashboard: who has taken over which units from whom since `from`, newest first. */
export async function listTakeOvers(db, fleetId, from) {
  const records = await withReports(
    db,
    fleetId,
    await listCountersignatures(db, { fleetId, from }),
  );
  return records.reverse().map(({ report, ...record }) => ({
    id: record.id,
    inspectionId: report.id,
    driverId: record.driverId,
    driverName: record.driverName,
    signedAt: record.signedAt,
    inspectorName: report.driverName,
    units: report.units.filter((unit) => record.unitIds.includes(unit.id)),
  }));
}
