import { isUnsent, recordKey, rowsOf } from "../storage/records.js";
import { ENTITIES } from "./entities.js";

function waitsForParent(row, records) {
  const parent = ENTITIES[row.entity].parent?.(row.payload);
  const parentRow = parent && records[recordKey(row.owner, ...parent)];
  return Boolean(parentRow) && isUnsent(parentRow);
}

/**
 * The user's SyncQueue, in sending order. Records go before any photo, so that on a weak signal a
 * slow upload never holds back the report of a defect.
 */
export function queueItems(records, session) {
  const items = rowsOf(records, session)
    .filter((row) => row.outbox.length > 0)
    .sort((a, b) => a.seq - b.seq)
    .flatMap((row) =>
      row.outbox.map((send) => ({
        ...send,
        key: row.key,
        entity: row.entity,
        payload: row.payload,
        blocked: send.photoOf ? isUnsent(row) : waitsForParent(row, records),
      })),
    );
  return [...items.filter((item) => !item.photoOf), ...items.filter((item) => item.photoOf)];
}

/** A record counts once, however many of its photos are still to go. */
export const countPending = (rows) => rows.filter((row) => row.outbox.length > 0).length;
