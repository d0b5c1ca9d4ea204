import { DAY_MS, LIMITS, parentsOf, timeOf, toMs } from "@tih/rules";
import { accountsOf } from "./accounts.js";
import { recordKey } from "./records.js";
import { fleetOf, ownerOf } from "./tables.js";

// One day more than the server sends, so that a download and a prune never undo each other.
const KEPT_MS = (LIMITS.phoneHistoryDays + 1) * DAY_MS;

const rowTime = (row) => toMs(timeOf(row));

/**
 * By the server's time, so that a wrong clock deletes nothing. A record that was sent late is kept
 * as long as any other, since the backups have only just got it.
 */
export const isOld = (row, serverTime) =>
  Math.max(rowTime(row), toMs(row.heldAt ?? 0)) < toMs(serverTime) - KEPT_MS;

function othersLatestReports(rows, session) {
  const latest = new Map();
  for (const row of rows) {
    if (row.entity !== "inspection" || row.owner === ownerOf(session)) continue;
    const other = latest.get(row.owner);
    if (!other || rowTime(row) > rowTime(other)) latest.set(row.owner, row);
  }
  return [...latest.values()];
}

const namesOf = (row) =>
  [[row.entity, row.payload.id], ...parentsOf(row)].map((name) => recordKey(row.owner, ...name));

/** A record stays or goes with those that it corrects or follows, and those that follow it. */
function withRelatives(kept, rows) {
  const byName = new Map();
  for (const row of rows) {
    for (const name of namesOf(row)) byName.set(name, [...(byName.get(name) ?? []), row]);
  }
  const family = new Set(kept);
  for (const row of family) {
    for (const relative of namesOf(row).flatMap((name) => byName.get(name))) family.add(relative);
  }
  return family;
}

/**
 * Removals for what is old, and what the server has just said that it holds (`checked`). The
 * signed-in user keeps whatever a bootstrap still `listed`, such as the duty status in force.
 * Someone who has only handed the device over may need theirs with no signal, and prunes their own.
 */
export function pruneChanges(state, { session, listed, checked, serverTime }) {
  const away = accountsOf(state).filter(({ ended }) => ended === "switched");
  const rows = Object.values(state.records).filter(
    (row) => row.fleet === fleetOf(session) && !away.some((it) => ownerOf(it) === row.owner),
  );
  const needed = new Set([...listed, ...othersLatestReports(rows, session)].map((row) => row.key));
  const held = new Set(checked.map((row) => row.key));
  const mayGo = (row) =>
    held.has(row.key) &&
    (row.heldAt || !row.toCheck) &&
    row.outbox.length === 0 &&
    isOld(row, serverTime);
  const kept = withRelatives(
    rows.filter((row) => needed.has(row.key) || !mayGo(row)),
    rows,
  );
  return rows.filter((row) => !kept.has(row)).map((row) => ["records", row.key, undefined]);
}
