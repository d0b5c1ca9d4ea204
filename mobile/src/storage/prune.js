import { DAY_MS, LIMITS, photosOf, timeOf, toMs } from "@tih/rules";
import { fleetOf, ownerOf } from "./tables.js";

// One day more than the server sends, so that a download and a prune never undo each other.
const KEPT_MS = (LIMITS.phoneHistoryDays + 1) * DAY_MS;

const rowTime = (row) => toMs(timeOf(row));

/**
 * Removals for what the server holds and the phone no longer needs. It runs with a download in
 * hand, on the server's time, so a wrong clock deletes nothing. The signed-in user keeps whatever
 * the server still sends (their latest report, the duty status in force), however old.
 */
export function pruneChanges(records, { session, stillSent, serverTime, seq }) {
  const cutoff = toMs(serverTime) - KEPT_MS;
  const latestReports = new Map();
  const rows = Object.values(records).filter((row) => row.fleet === fleetOf(session));
  for (const row of rows) {
    if (row.entity !== "inspection" || row.owner === ownerOf(session)) continue;
    const latest = latestReports.get(row.owner);
    if (!latest || rowTime(row) > rowTime(latest)) latestReports.set(row.owner, row);
  }
  return rows
    .filter((row) => row.outbox.length === 0 && row.sentSeq < seq && rowTime(row) < cutoff)
    .filter((row) => !stillSent.has(row.key) && latestReports.get(row.owner) !== row)
    .map((row) => ["records", row.key, undefined]);
}

/** Of these photo files, the ones that no record, draft or damaged row mentions. */
export function unusedPhotos(photoIds, { records, drafts, damaged }) {
  const drafted = Object.values(drafts).flatMap((draft) => draft.defects);
  const used = new Set(drafted.flatMap((defect) => defect.photoIds));
  for (const { id } of Object.values(records).flatMap(photosOf)) used.add(id);
  for (const draft of Object.values(drafts)) used.add(draft.pendingPhoto?.id);
  const damagedText = Object.values(damaged).map((row) => row.text);
  return photoIds.filter((id) => !used.has(id) && !damagedText.some((text) => text.includes(id)));
}
