import { createStore } from "zustand/vanilla";
import { isReadable, TABLES } from "./tables.js";

// The 1 is the format version of everything that the phone stores.
const PREFIX = "tih/1/";

export const STORAGE_FAILED = "Not saved: this device's storage is full or cannot be written.";

const emptyTables = () => Object.fromEntries(TABLES.map((table) => [table, {}]));

const toPair = ([table, id, value]) => [
  `${PREFIX}${table}/${id}`,
  value === undefined ? undefined : JSON.stringify(value),
];

/** A stored pair as a `[table, id, value]` change. Throws if it cannot be read. */
function toChange([key, text]) {
  const [table, ...path] = key.slice(PREFIX.length).split("/");
  const value = text === undefined ? undefined : JSON.parse(text);
  if (value !== undefined && !isReadable(table, value)) throw new Error("Fields are missing.");
  return [table, path.join("/"), value];
}

/**
 * The phone's key-value storage, mirrored in memory so that screens read it without waiting.
 * A change is `[table, id, value]`, and a value of undefined removes the row.
 */
export function createLocalStore(keyValue) {
  const memory = createStore(() => ({ ...emptyTables(), saveError: null }));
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

  async function writeStaged() {
    if (unwritten.size === 0) return;
    const rows = [...unwritten];
    unwritten.clear();
    const state = memory.getState();
    try {
      await keyValue.write(rows.map(([, [table, id]]) => toPair([table, id, state[table][id]])));
      if (memory.getState().saveError) memory.setState({ saveError: null });
    } catch (error) {
      for (const [key, row] of rows) unwritten.set(key, row);
      memory.setState({ saveError: error });
    }
  }

  /**
   * Shows a change at once and writes it behind. A failed write sets `saveError`, and is tried
   * again with the next one.
   */
  function stage(changes) {
    publish(changes);
    for (const [table, id] of changes) unwritten.set(`${table}/${id}`, [table, id]);
    return inTurn(writeStaged);
  }

  /** Shows a change only once it is on disk, and rejects if it is not. For what was signed. */
  const commit = (makeChanges) =>
    inTurn(async () => {
      const changes = makeChanges(memory.getState());
      try {
        await keyValue.write(changes.map(toPair));
      } catch (cause) {
        throw new Error(`${STORAGE_FAILED} Free some space and try again.`, { cause });
      }
      publish(changes);
    });

  async function load() {
    const changes = [];
    const damaged = [];
    for (const [key, text] of await keyValue.read(PREFIX)) {
      try {
        changes.push(toChange([key, text]));
      } catch (error) {
        damaged.push({ key, text, reason: error.message });
      }
    }
    publish(changes);
    for (const row of damaged) {
      await stage([["damaged", `${row.key}#${row.text.length}`, row]]);
      if (!memory.getState().saveError) await keyValue.write([[row.key, undefined]]);
    }
    keyValue.onOutsideWrite?.((pairs) => publish(pairs.map(toChange)));
  }

  return { ...memory, load, stage, commit, save: () => inTurn(writeStaged) };
}
