import { defectsOf, parentsOf, RECORD_KINDS } from "@tih/rules";
import { isUnsent, recordKey, rowsOf } from "../storage/records.js";

/** What goes first: a major defect and what it needs, then other records, then photos. */
export const RANKS = { urgent: 0, record: 1, photo: 2 };

const unsentParents = (row, records) =>
  parentsOf(row)
    .map((parent) => records[recordKey(row.owner, ...parent)])
    .filter((parentRow) => parentRow && isUnsent(parentRow));

function urgentRows(rows, records) {
  const urgent = new Set(
    rows.filter((row) => defectsOf(row).some((defect) => defect.severity === "major")),
  );
  for (const row of urgent) for (const parent of unsentParents(row, records)) urgent.add(parent);
  return urgent;
}

/** One user's SyncQueue, by rank and then in the order made. It is built only as far as it is read. */
export function* inSendingOrder(ownRows, records) {
  const rows = ownRows.filter((row) => row.outbox.length > 0).sort((a, b) => a.seq - b.seq);
  const urgent = urgentRows(rows.filter(isUnsent), records);
  for (const rank of Object.values(RANKS)) {
    for (const row of rows) {
      const { key, entity, payload } = row;
      const ownRank = urgent.has(row) ? RANKS.urgent : RANKS.record;
      for (const send of row.outbox) {
        if ((send.photoOf ? RANKS.photo : ownRank) !== rank) continue;
        const blocked = send.photoOf ? isUnsent(row) : unsentParents(row, records).length > 0;
        yield { ...send, key, entity, payload, blocked, rank };
      }
    }
  }
}

export const queueItems = (records, session) => [
  ...inSendingOrder(rowsOf(records, session), records),
];

/** A record counts once, however many of its photos are still to go. */
export function countPending(rows) {
  const waiting = rows.filter((row) => row.outbox.length > 0);
  return waiting.filter(({ entity, payload }) => {
    const { countsWith } = RECORD_KINDS[entity];
    return !countsWith || !waiting.some((other) => countsWith(payload, other));
  }).length;
}
