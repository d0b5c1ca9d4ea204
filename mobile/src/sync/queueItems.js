import { parentsOf } from "@tih/rules";
import { isUnsent, recordKey, rowsOf } from "../storage/records.js";

const waitsForParent = (row, records) =>
  parentsOf(row)
    .map((parent) => records[recordKey(row.owner, ...parent)])
    .some((parentRow) => parentRow && isUnsent(parentRow));

/**
 * The user's SyncQueue, in sending order. Records go before any photo, so that on a weak signal a
 * slow upload never holds back the report of a defect.
 */
function* inSendingOrder(records, session) {
  const rows = rowsOf(records, session)
    .filter((row) => row.outbox.length > 0)
    .sort((a, b) => a.seq - b.seq);
  for (const photos of [false, true]) {
    for (const row of rows) {
      const { key, entity, payload } = row;
      for (const send of row.outbox) {
        if (Boolean(send.photoOf) !== photos) continue;
        const blocked = photos ? isUnsent(row) : waitsForParent(row, records);
        yield { ...send, key, entity, payload, blocked };
      }
    }
  }
}

export const queueItems = (records, session) => [...inSendingOrder(records, session)];

/** Asked before every send, so it does not build the rest of a long backlog. */
export function nextToSend(records, session) {
  for (const item of inSendingOrder(records, session)) {
    if (!item.refused && !item.blocked) return item;
  }
  return undefined;
}

/** A record counts once, however many of its photos are still to go. */
export const countPending = (rows) => rows.filter((row) => row.outbox.length > 0).length;
