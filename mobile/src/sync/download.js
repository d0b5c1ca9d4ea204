import {
  DAY_MS,
  findEdition,
  FLEET_LISTS,
  kindsWith,
  MINUTE_MS,
  replaceRows,
  toMs,
} from "@tih/rules";
import { isOld, pruneChanges } from "../storage/prune.js";
import { isUnsent, newRow } from "../storage/records.js";
import { currentSession, fleetOf, ownerOf } from "../storage/tables.js";
import { findLostSends, rowsToCheck } from "./lostSends.js";

// Only a bootstrap says which old records the phone still needs, so pruning waits for one.
const BOOTSTRAP_EVERY_MS = 7 * DAY_MS;

const isAnswer = (reply) => reply.serverTime;

/** Refused for naming a unit or a record that the server lacks, and may gain after a restore. */
const isEarly = ({ code, field = "" }) =>
  code === "not_found" || /(Ids?|From)(\.\d+)?$/.test(field);

const countDamaged = (state) => Object.keys(state.damaged).length;

/** How far this device's clock is ahead. The server read its own between the asking and the answer. */
function minutesAhead(askedAt, answeredAt, serverTime) {
  const [least, most] = [askedAt, answeredAt].map((time) => time - toMs(serverTime));
  return Math.round((Math.max(least, 0) + Math.min(most, 0)) / MINUTE_MS);
}

/** The changes since the session's cursor, or else a bootstrap. */
async function ask(api, state, session) {
  const { cursor, bootstrapAt, damaged } = session.sync ?? {};
  let wasForgotten = false;
  if (cursor) {
    try {
      const reply = await api.request({
        url: "/sync/changes",
        params: { since: cursor },
        isAnswer,
      });
      const isIntact = state.fleets[fleetOf(session)] && damaged === countDamaged(state);
      const isRecent = toMs(reply.serverTime) - toMs(bootstrapAt) < BOOTSTRAP_EVERY_MS;
      if (isIntact && isRecent) return { reply };
    } catch (error) {
      if (error.status !== 410) throw error;
      wasForgotten = true;
    }
  }
  const reply = await api.request({ url: "/sync/bootstrap", isAnswer });
  return { reply, isWhole: true, wasForgotten };
}

const downloadedRows = (reply, session) =>
  kindsWith("list").flatMap(([entity, { list }]) =>
    (reply[list] ?? []).flatMap(({ laterDefects = [], ...payload }) => [
      newRow(session, entity, payload),
      ...laterDefects.map((defect) => newRow(session, "defect", defect)),
    ]),
  );

/** The server's copy replaces a record only once that record was sent, and waits beside it till then. */
const recordChanges = (rows, records) =>
  rows.flatMap((fresh) => {
    const { payload } = fresh;
    const held = records[fresh.key];
    if (!held) return [["records", fresh.key, fresh]];
    if (isUnsent(held)) return [["records", fresh.key, { ...held, serverCopy: payload }]];
    if (JSON.stringify(held.payload) === JSON.stringify(payload)) return [];
    return [["records", fresh.key, { ...held, payload }]];
  });

/** `seq` says that the lists take in whatever this phone had sent by then. */
function fleetChanges(reply, { fleets, records }, fleet, seq) {
  const held = fleets[fleet];
  const lists = Object.keys(FLEET_LISTS)
    .filter((list) => reply[list])
    .map((list) => [
      list,
      replaceRows(list, held?.[list] ?? [], reply[list], reply.replaces?.[list] ?? "all"),
    ]);
  const wasSentSince = (row) => row.fleet === fleet && row.sentSeq > held.seq;
  if (lists.length === 0 && !Object.values(records).some(wasSentSince)) return [];
  return [["fleets", fleet, { ...held, ...Object.fromEntries(lists), seq }]];
}

function editionChanges({ checklistVersion, checklist, busChecklist }, { server }) {
  if (!checklist || findEdition(checklistVersion)) return [];
  const edition = { server, checklistVersion, checklist, busChecklist };
  return [["editions", `${server}|${checklistVersion}`, edition]];
}

/** Stages a reply. `checked` are the rows that the server has just been asked about. */
function apply({ store, records, account }, { reply, isWhole, seq }, checked) {
  const state = store.getState();
  const session = currentSession(state);
  const { serverTime, user, fleet } = reply;
  const listed = downloadedRows(reply, session);
  const changes = [
    ...editionChanges(reply, session),
    ...recordChanges(listed, state.records),
    ...(isWhole ? pruneChanges(state, { session, listed, checked, serverTime }) : []),
    ...fleetChanges(reply, state, fleetOf(session), seq),
  ];
  const saving = changes.length > 0 && store.stage(changes);
  if (user) account.change({ user, ...(isWhole && { downloaded: true }) });
  if (fleet) account.change({ fleet });
  if (isWhole) records.retryRefused(fleetOf(session));
  else if (reply.cursor !== session.sync.cursor) records.retryRefused(fleetOf(session), isEarly);
  return saving;
}

/** Brings the phone up to date, and queues again what the server has lost. */
export async function download(parts) {
  const { store, records, account, photoFiles, clock } = parts;
  const before = store.getState();
  const session = currentSession(before);
  const isStillWanted = () =>
    account.isConnected() && ownerOf(currentSession(store.getState())) === ownerOf(session);
  const api = account.api();
  // Taken before asking: whatever was sent after this may be missing from the answer.
  const seq = records.nextSeq();
  const askedAt = clock.now();
  const answer = { ...(await ask(api, before, session)), seq };
  const { reply, isWhole, wasForgotten } = answer;
  const { cursor, serverTime } = reply;
  store.setState({ clockAheadMin: minutesAhead(askedAt, clock.now(), serverTime) });

  const isDue = (row) => wasForgotten || (isWhole && isOld(row, serverTime));
  const checked = rowsToCheck(before.records, session, { isDue, serverTime });
  const lost = await findLostSends(api, checked, photoFiles).catch(async (error) => {
    // News of a defect is still worth having, unless the server may have lost one of ours.
    if (!wasForgotten && isStillWanted()) await apply(parts, answer, []);
    throw error;
  });
  if (!isStillWanted()) return;
  // First, so that a defect which the server has lost goes on flagging its unit.
  records.queueAgain(lost);
  await apply(parts, answer, checked);

  // Each of these waits until what came before it is on disk.
  const mayGoOn = () => !store.getState().saveError && isStillWanted();
  if (mayGoOn() && (isWhole || cursor !== session.sync.cursor)) {
    const since = isWhole
      ? { bootstrapAt: serverTime, damaged: countDamaged(before) }
      : session.sync;
    await account.change({ sync: { ...since, cursor } });
  }
  if (mayGoOn()) await records.markHeld(checked, ownerOf(session), serverTime);
}
