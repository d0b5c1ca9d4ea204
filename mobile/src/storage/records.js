import { localIdOf, photosOf } from "@tih/rules";
import { currentSession, fleetOf, ownerOf } from "./tables.js";

// A record's row holds the record and its `outbox`: the sends still to make, first the record and
// then each photo. Storing and queueing are therefore one write, with no moment between them.

export const recordKey = (owner, entity, id) => `${owner}|${entity}|${id}`;

export function newRow(session, entity, payload) {
  const owner = ownerOf(session);
  const key = recordKey(owner, entity, localIdOf({ entity, payload }));
  return { key, owner, fleet: fleetOf(session), entity, payload, seq: 0, sentSeq: 0, outbox: [] };
}

/** The record itself has not reached the server. Its photos are another matter. */
export const isUnsent = (row) => row.outbox.some((send) => !send.photoOf);

export const rowsOf = (records, session) => {
  const owner = ownerOf(session);
  return Object.values(records).filter((row) => row.owner === owner);
};

/** Every send that a record needs. */
export function outboxFor(row) {
  return [{ id: row.payload.id }, ...photosOf(row)].map((send) => ({
    ...send,
    attempts: 0,
    lastError: null,
    refused: false,
  }));
}

export function createRecords(store, { onQueued }) {
  let lastSeq = 0;

  /** Orders what happens on this phone, in any of a browser's tabs, without trusting its clock. */
  function nextSeq() {
    const { records, fleets } = store.getState();
    for (const row of [...Object.values(records), ...Object.values(fleets)]) {
      lastSeq = Math.max(lastSeq, row.seq, row.sentSeq ?? 0);
    }
    lastSeq += 1;
    return lastSeq;
  }

  /**
   * Stores a record of the signed-in user and queues it, then makes `otherChanges`. It resolves
   * once the record is on disk. A record that is already stored is never replaced.
   */
  async function add(entity, payload, otherChanges = []) {
    const session = currentSession(store.getState());
    const row = newRow(session, entity, payload);
    const author = { id: session.user.id, email: session.user.email, originId: session.originId };
    const queued = () => ({ ...row, author, seq: nextSeq(), outbox: outboxFor(row) });
    await store.insert("records", row.key, queued, otherChanges);
    onQueued();
  }

  // Losing one of the changes below costs only a repeated send, which the server recognises.
  function changeRow(key, change) {
    const row = store.getState().records[key];
    if (row) store.stage([["records", key, { ...row, ...change(row) }]]);
  }

  const markSent = ({ key, id, photoOf }) =>
    changeRow(key, (row) => ({
      outbox: row.outbox.filter((send) => send.id !== id),
      sentSeq: photoOf ? row.sentSeq : nextSeq(),
      ...(row.serverCopy && { payload: row.serverCopy, serverCopy: undefined }),
      // Its author's next download asks whether the server still has it.
      toCheck: true,
      heldAt: undefined,
    }));

  const changeSend = ({ key, id }, fields) =>
    changeRow(key, (row) => ({
      outbox: row.outbox.map((send) => (send.id === id ? { ...send, ...fields } : send)),
    }));

  /** Queues sends that were made before. A photo that was refused for want of its record is retried. */
  function queueAgain(sends) {
    for (const { key, id } of sends) {
      changeRow(key, (row) => ({
        outbox: outboxFor(row).flatMap((send) => {
          const waiting = row.outbox.find((other) => other.id === send.id);
          if (waiting) return { ...waiting, refused: false };
          return send.id === id ? { ...send, sentBefore: true } : [];
        }),
      }));
    }
    if (sends.length > 0) onQueued();
  }

  /**
   * The server had these rows when `owner` asked. One that has been sent or queued since is left,
   * and another's is still for them to check, since only their own cursor can stand for it.
   */
  function markHeld(rows, owner, heldAt) {
    const { records } = store.getState();
    const changes = rows
      .filter((row) => row.toCheck && records[row.key]?.outbox === row.outbox)
      .map(({ key }) => records[key])
      .map((row) => ({ ...row, toCheck: row.owner !== owner, heldAt: row.heldAt ?? heldAt }))
      .map((row) => ["records", row.key, row]);
    return changes.length > 0 && store.stage(changes);
  }

  /** Gives a fleet's refused sends another try: all of them, or those that `mayPass` now. */
  function retryRefused(fleet, mayPass = () => true) {
    const isDue = (send) => send.refused && mayPass(send);
    const retried = (send) => (isDue(send) ? { ...send, refused: false } : send);
    const rows = Object.values(store.getState().records).filter(
      (row) => row.fleet === fleet && row.outbox.some(isDue),
    );
    for (const { key } of rows) changeRow(key, (row) => ({ outbox: row.outbox.map(retried) }));
    if (rows.length > 0) onQueued();
  }

  return { add, markSent, changeSend, queueAgain, markHeld, retryRefused, nextSeq };
}
