import { DAY_MS, dateOf, keptUntil, toMs } from "@tih/rules";
import { deleteArrivalNotesOf } from "../data/arrivalNotes.js";
import { trimLogs } from "../data/changes.js";
import { listUnfinishedErasures, updateDeletionRequest } from "../data/deletionRequests.js";
import { withFleetLock } from "../data/fleets.js";
import * as retention from "../data/retention.js";
import { eraseSettingChanges } from "../data/settingChanges.js";
import { deleteRefusalsOf } from "../data/refusals.js";
import { findUser, saveUser } from "../data/users.js";
import { inChunks } from "../database/queries.js";
import { erasingDefects } from "./alerts.js";
import { deleteExpiredTokens } from "./auth.js";

export const SWEEP_INTERVAL_MS = DAY_MS;

const CHANGES_KEPT = 100_000;

const latest = (times) => times.sort().at(-1);

function reportKeptUntil({ orderedAt, lastRepairedAt }) {
  const asReport = keptUntil("inspections", orderedAt);
  return lastRepairedAt ? latest([asReport, keptUntil("repairs", lastRepairedAt)]) : asReport;
}

/** The days by which a user's present records will be gone, once their account is closed. */
export async function forecastErasure({ db, now }, userId, timezone) {
  const reports = await retention.listReportAges(db, userId);
  const settled = reports.filter((report) => report.openDefects === 0);
  const sweptBy = (ends) =>
    ends.length === 0 ? null : dateOf(toMs(latest([...ends, now()])) + SWEEP_INTERVAL_MS, timezone);
  const ends = [
    ...(await retention.listRetentionEnds(db, userId)),
    ...settled.map((report) => ({
      retention: report.lastRepairedAt ? "repairs" : "inspections",
      count: 1,
      end: reportKeptUntil(report),
    })),
  ];
  const erasedBy = (period) =>
    sweptBy(ends.flatMap((it) => (it.retention === period ? it.end : [])));
  const held = { inspections: 0, hours: 0, repairs: 0 };
  for (const { retention: period, count } of ends) held[period] += count;
  return {
    held: { ...held, withOpenDefect: reports.length - settled.length },
    inspectionsErasedBy: erasedBy("inspections"),
    hoursErasedBy: erasedBy("hours"),
    repairsErasedBy: erasedBy("repairs"),
    openDefects: reports.reduce((sum, report) => sum + report.openDefects, 0),
  };
}

async function eraseWhatIsDue(trx, { id, fleetId, userId }, now) {
  const reports = await retention.listReportAges(trx, userId);
  const due = reports.filter((it) => it.openDefects === 0 && reportKeptUntil(it) <= now);
  for (const ids of inChunks(due.map((report) => report.id))) {
    await erasingDefects(trx, fleetId, ids, () => retention.eraseInspections(trx, ids));
  }
  await retention.eraseExpiredRecords(trx, userId, now);

  const left = await retention.listRetentionEnds(trx, userId);
  if (due.length < reports.length || left.length > 0) return;
  await deleteArrivalNotesOf(trx, userId);
  await deleteRefusalsOf(trx, userId);
  const user = await findUser(trx, fleetId, userId);
  await saveUser(trx, { ...user, name: "Deleted user", homeTerminal: "" });
  await eraseSettingChanges(trx, userId);
  await updateDeletionRequest(trx, id, { erasedAt: now });
}

/** Erases what closed accounts need no longer keep, expired tokens and old changes. */
export async function sweep({ db, now }) {
  await deleteExpiredTokens({ db, now });
  await trimLogs(db, CHANGES_KEPT);
  for (const request of await listUnfinishedErasures(db)) {
    await withFleetLock(db, request.fleetId, (trx) => eraseWhatIsDue(trx, request, now()));
  }
}
