import { DAY_MS, defectsOf, LIMITS, RECORD_KINDS, timeOf, toMs } from "@tih/rules";
import { outboxFor, recordKey, rowsOf } from "../storage/records.js";

// A server that is restored from a backup forgets what it acknowledged since. The phone still has
// it, and finds the gap by comparing its sent records with each download.

// One day less than the server sends, whatever the fleet's zone.
const COMPARED_MS = (LIMITS.phoneHistoryDays - 1) * DAY_MS;

const lastPart = (uri) => uri.split("/").pop();

/**
 * The acknowledged sends that a download should show and does not, each with its row's `key`.
 * `asked` holds the records as they were before the download was asked for, and `listed` its rows.
 */
export function findLostSends(asked, listed, { session, serverTime, openDefects }) {
  // A closed punch stands for its Punch In too.
  const held = new Set(
    listed.flatMap((row) => [row.key, recordKey(row.owner, row.entity, row.payload.id)]),
  );
  const photos = new Set(listed.flatMap(defectsOf).flatMap((it) => it.photoUris.map(lastPart)));
  const open = new Set(openDefects.map((defect) => defect.id));

  function shouldBeListed(row) {
    if (row.entity === "defect") {
      const report = asked[recordKey(row.owner, "inspection", row.payload.inspectionId)];
      return Boolean(report) && shouldBeListed(report);
    }
    const time = RECORD_KINDS[row.entity].listedBy?.(row.payload) ?? timeOf(row);
    return held.has(row.key) || toMs(time) > toMs(serverTime) - COMPARED_MS;
  }

  function isLost(row, { id, photoOf }) {
    if (row.entity === "repair") return open.has(id);
    if (!RECORD_KINDS[row.entity].list && row.entity !== "defect") return false;
    return !(photoOf ? photos.has(id) : held.has(row.key)) && shouldBeListed(row);
  }

  return rowsOf(asked, session).flatMap((row) =>
    outboxFor(row)
      .filter((send) => !row.outbox.some(({ id }) => id === send.id) && isLost(row, send))
      .map((send) => ({ ...send, key: row.key })),
  );
}
