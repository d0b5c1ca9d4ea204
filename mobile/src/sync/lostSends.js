import { IDS_PER_QUESTION, keptUntil, localIdOf, RECORD_KINDS, timeOf } from "@tih/rules";
import { outboxFor } from "../storage/records.js";
import { fleetOf, ownerOf } from "../storage/tables.js";

// A server that is restored from a backup forgets what it acknowledged since. So the phone asks,
// after a download, whether the server has what it was sent. From then on the cursor stands for
// the answer: a server that loses the record cannot honour the cursor either.

/** The fleet's rows to ask about: those that are due, and one's own that are new to the cursor. */
export const rowsToCheck = (records, session, { isDue, serverTime }) =>
  Object.values(records).filter((row) => {
    if (row.fleet !== fleetOf(session)) return false;
    if (row.owner === ownerOf(session)) return row.toCheck || !session.sync || isDue(row);
    // Another driver's account may have been closed, and their oldest records rightly erased.
    return isDue(row) && keptUntil("inspections", timeOf(row)) > serverTime;
  });

/** The sends of these rows that the server acknowledged and now lacks, each with its row's `key`. */
export async function findLostSends(api, rows, photoFiles) {
  const acknowledged = rows
    .filter((row) => RECORD_KINDS[row.entity].table)
    .flatMap((row) =>
      outboxFor(row)
        .filter((send) => !row.outbox.some(({ id }) => id === send.id))
        .map(({ id, photoOf }) => ({
          send: { key: row.key, id, photoOf },
          item: { kind: row.entity, id: photoOf ? id : localIdOf(row), photoOf },
        })),
    );
  const missing = new Set();
  for (let start = 0; start < acknowledged.length; start += IDS_PER_QUESTION) {
    const { items } = await api.request({
      method: "post",
      url: "/sync/missing",
      data: { items: acknowledged.slice(start, start + IDS_PER_QUESTION).map(({ item }) => item) },
      isAnswer: (reply) => reply.items,
    });
    for (const { id } of items) missing.add(id);
  }
  const lost = acknowledged.filter(({ item }) => missing.has(item.id)).map(({ send }) => send);
  // A photo that was taken on the driver's other phone is that phone's to send.
  const atHand = new Set(lost.some((send) => send.photoOf) ? await photoFiles.list() : []);
  return lost.filter((send) => !send.photoOf || atHand.has(send.id));
}
