import { createStore } from "zustand/vanilla";
import { createSpareRows } from "./spareRows.js";
import { isReadable, TABLES } from "./tables.js";

// The 1 is the format version of everything that the phone stores.
const PREFIX = "tih/1/";

export const STORAGE_FAILED = "Not saved: this device's storage is full or cannot be written.";

const emptyTables = () => Object.fromEntries(TABLES.map((table) => [table, {}]));

const keyOf = ([table, id]) => `${PREFIX}${table}/${id}`;

const toPair = (change) => [keyOf(change), JSON.stringify(change[2])];

const needsSpare = ([table, , row]) => table === "records" && row?.outbox.length > 0;

const toSparePair = (change) => (needsSpare(change) ? toPair(change) : [keyOf(change), undefined]);

/** A stored pair as a `[table, id, value]` change. Throws if it cannot be read. */
function toChange([key, text]) {
  const [table, ...path] = key.slice(PREFIX.length).split("/");
  const value = text === undefined ? undefined : JSON.parse(text);
  if (value !== undefined && !isReadable(table, value)) throw new Error("Fields are missing.");
  return [table, path.join("/"), value];
}

/** The `changes` that stored pairs make, and a `damaged` row for each that cannot be read. */
function readRows(pairs) {
  const changes = [];
  const damaged = [];
  for (const [key, text] of pairs) {
    try {
      changes.push(toChange([key, text]));
    } catch (error) {
      damaged.push(["damaged", `${key}#${text.length}`, { key, text, reason: error.message }]);
    }
  }
  return { changes, damaged };
}

/**
 * The phone's key-value storage, mirrored in memory so that screens read it without waiting.
 * A change is `[table, id, value]`, and a value of undefined removes the row. Only the write of a
 * single row is taken to be all or nothing.
 */
export function createLocalStore(keyValue) {
  const memory = createStore(() => ({ ...emptyTables(), saveError: null }));
  const spares = keyValue.spareFiles && createSpareRows(keyValue.spareFiles);
  const unwritten = new Map();
  let writes = Promise.resolve();

  function publish(changes) {
    const tables = {};
    for (const [table, id, value] of changes) {
      tables[table] ??= { ...memory.getState()[table] };
      if (value === undefined) delete tables[table][id];
      else tables[table][id] = value;
    }
    memory.setState(tables);
  }

  function inTurn(task) {
    const result = writes.then(task);
    writes = Promise.allSettled([result]);
    return result;
  }

  async function write(changes) {
    await keyValue.write(changes.map(toPair));
    await spares?.follow(changes.map(toSparePair));
  }

  const markUnwritten = ([table, id]) => unwritten.set(`${table}/${id}`, [table, id]);

  async function writeStaged() {
    if (unwritten.size === 0) return;
    const rows = [...unwritten.values()];
    unwritten.clear();
    const state = memory.getState();
    try {
      await write(rows.map(([table, id]) => [table, id, state[table][id]]));
      if (memory.getState().saveError) memory.setState({ saveError: null });
    } catch (error) {
      rows.forEach(markUnwritten);
      memory.setState({ saveError: error });
    }
  }

  const save = () => inTurn(writeStaged);

  /**
   * Shows changes at once and writes them behind. A failed write sets `saveError`, and is tried
   * again with the next one.
   */
  function stage(changes) {
    publish(changes);
    changes.forEach(markUnwritten);
    return save();
  }

  /**
   * For what was signed: adds a row unless its id is taken, shows it only once it is on disk, and
   * rejects if it is not. The `following` changes are shown with it and written after it.
   */
  const insert = (table, id, makeRow, following) =>
    inTurn(async () => {
      const added = memory.getState()[table][id] ? [] : [[table, id, makeRow()]];
      try {
        await write(added);
      } catch (cause) {
        // iOS keeps a row that it failed to write, and saves it with the next write. The user was
        // told to try again, so it would come back as a double.
        added.forEach(markUnwritten);
        await writeStaged();
        throw new Error(`${STORAGE_FAILED} Free some space and try again.`, { cause });
      }
      publish([...added, ...following]);
      following.forEach(markUnwritten);
      await writeStaged();
    });

  /**
   * A row that cannot be read stays where it is, and `damaged` gets a copy that nothing replaces.
   * An unsent record that is unreadable or gone comes back from its spare.
   */
  async function load() {
    const stored = readRows(await keyValue.read(PREFIX));
    const lost = readRows((await spares?.lostBeside(stored.changes.map(keyOf))) ?? []);
    publish(stored.changes);
    const damaged = [...stored.damaged, ...lost.damaged];
    await stage([...damaged.filter(([, id]) => !memory.getState().damaged[id]), ...lost.changes]);
    if (spares) {
      // A kill can fall between a row and its spare.
      const unmatched = stored.changes.filter((row) => needsSpare(row) !== spares.has(keyOf(row)));
      inTurn(() => spares.follow(unmatched.map(toSparePair)));
    }
    keyValue.onOutsideWrite?.((pairs) => publish(pairs.map(toChange)));
  }

  return { ...memory, load, stage, insert, save };
}
