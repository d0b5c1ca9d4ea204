import { FLEET_LISTS, kindsWith, LATEST_EDITION, parentsOf } from "@tih/rules";
import { findLogEnd, listChanges } from "../data/changes.js";
import { errors } from "../errors.js";
import { cursorOf, listsFor, READERS, startReading } from "./bootstrap.js";

// With more keys than this, reading the whole list is as quick.
const MOST_KEYS = 500;

const KIND_OF_LIST = new Map(kindsWith("list").map(([entity, { list }]) => [list, entity]));

function placeOf(cursor) {
  const [, edition, seq, tag] = /^(\d+)\.(\d{1,15})\.(\w+)$/.exec(cursor) ?? [];
  return Number(edition) === LATEST_EDITION.checklistVersion && { seq: Number(seq), tag };
}

/** The records with these ids, and those that they correct, which may have been too old to send. */
function withOriginals(records, entity, ids) {
  const byId = new Map(records.map((record) => [record.id, record]));
  const wanted = new Set(ids);
  for (const id of wanted) {
    const parents = byId.has(id) ? parentsOf({ entity, payload: byId.get(id) }) : [];
    for (const [, parentId] of parents) wanted.add(parentId);
  }
  return records.filter((record) => wanted.has(record.id));
}

async function readChanged(reading, list, keys) {
  const found = await READERS[list](reading, keys.length > MOST_KEYS ? undefined : keys);
  if (KIND_OF_LIST.has(list)) return withOriginals(found, KIND_OF_LIST.get(list), keys);
  if (!FLEET_LISTS[list]) return found;
  const wanted = new Set(keys);
  return found.filter((row) => wanted.has(row[FLEET_LISTS[list].key]));
}

/** What a phone must replace since its cursor. What it lists may have changed again since. */
export async function readChanges(context, caller, since) {
  const end = await findLogEnd(context.db, caller.fleetId);
  const reply = { cursor: cursorOf(end), serverTime: context.now() };
  if (reply.cursor === since) return reply;

  const start = placeOf(since);
  const changes = start && (await listChanges(context.db, caller, start, end));
  if (!changes) throw errors.cursorGone();
  const changed = new Set(changes.map((change) => change.list));
  const reading = startReading(caller, context.db, reply.serverTime);
  for (const list of listsFor(caller)) {
    const { key, access, withFleet } = FLEET_LISTS[list] ?? {};
    // The caller may only now have gained the right to a list, or the fleet turned it on.
    const isWhole = (access && changed.has("user")) || (withFleet && changed.has("fleet"));
    if (!isWhole && !changed.has(list)) continue;
    const keys = isWhole ? "all" : changes.flatMap((it) => (it.list === list ? it.key : []));
    reply[list] = await (isWhole ? READERS[list](reading) : readChanged(reading, list, keys));
    if (key) reply.replaces = { ...reply.replaces, [list]: keys };
  }
  return reply;
}
