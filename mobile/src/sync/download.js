import { findEdition, FLEET_LISTS, kindsWith, MINUTE_MS } from "@tih/rules";
import { pruneChanges } from "../storage/prune.js";
import { isUnsent, newRow } from "../storage/records.js";
import { currentSession, fleetOf, ownerOf } from "../storage/tables.js";
import { findLostSends } from "./lostSends.js";

const BOOTSTRAP = {
  url: "/sync/bootstrap",
  timeout: MINUTE_MS,
  isAnswer: (reply) => reply.serverTime,
};

/** The bootstrap's records as `[entity, payload]` pairs. */
const downloadedRecords = (bootstrap) =>
  kindsWith("list").flatMap(([entity, { list }]) =>
    bootstrap[list].flatMap(({ laterDefects = [], ...payload }) => [
      [entity, payload],
      ...laterDefects.map((defect) => ["defect", defect]),
    ]),
  );

/** The server's copy replaces a record only once that record was sent. */
const recordChanges = (rows, records) =>
  rows.flatMap((fresh) => {
    const { payload } = fresh;
    const held = records[fresh.key];
    if (!held) return [["records", fresh.key, fresh]];
    if (isUnsent(held) || JSON.stringify(held.payload) === JSON.stringify(payload)) return [];
    return [["records", fresh.key, { ...held, payload }]];
  });

export async function download({ store, records, account, photoFiles }) {
  const askedBy = ownerOf(currentSession(store.getState()));
  // Taken before asking: whatever was sent after this may be missing from the answer.
  const seq = records.nextSeq();
  const asked = store.getState().records;
  const bootstrap = await account.api().request(BOOTSTRAP);
  const state = store.getState();
  const session = currentSession(state);
  if (ownerOf(session) !== askedBy) return;

  const { user, fleet, openDefects, serverTime } = bootstrap;
  const lists = Object.fromEntries(Object.keys(FLEET_LISTS).map((name) => [name, bootstrap[name]]));
  const { checklistVersion, checklist, busChecklist } = bootstrap;
  const rows = downloadedRecords(bootstrap).map((record) => newRow(session, ...record));
  const stillSent = new Set(rows.map((row) => row.key));
  const changes = [
    ...recordChanges(rows, state.records),
    ...pruneChanges(state.records, { session, stillSent, serverTime, seq }),
    ["fleets", fleetOf(session), { ...lists, seq }],
    ["session", "current", { ...session, user, fleet, downloaded: true }],
  ];
  if (!findEdition(checklistVersion)) {
    const edition = { server: session.server, checklistVersion, checklist, busChecklist };
    changes.unshift(["editions", `${session.server}|${checklistVersion}`, edition]);
  }
  await store.stage(changes);

  const lost = findLostSends(asked, rows, { session, serverTime, openDefects });
  // A photo that was taken on the driver's other phone is that phone's to send.
  const atHand = new Set(lost.some((send) => send.photoOf) ? await photoFiles.list() : []);
  records.queueAgain(lost.filter((send) => !send.photoOf || atHand.has(send.id)));
}
