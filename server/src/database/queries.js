import { sql } from "kysely";

/** Runs `work` in a transaction: the caller's own, if it has one. */
export const transact = (db, work) =>
  db.isTransaction ? work(db) : db.transaction().execute(work);

export const isUniqueViolation = ({ code }) =>
  code === "23505" || /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)$/.test(code);

export const ping = (db) => sql`select 1 from fleets limit 1`.execute(db);

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * A query that is built once, for hot paths where building costs more than running.
 * `build(db, slots)` uses `slots.x` for a value; the result is called as `(db, {x})` and gives rows.
 */
export function precompiled(build) {
  const byEngine = new Map();
  return async (db, values) => {
    // Each engine has its own SQL, and its own class of introspector.
    const engine = db.introspection.constructor;
    if (!byEngine.has(engine)) byEngine.set(engine, build(db, slots).compile());
    const query = byEngine.get(engine);
    const parameters = query.parameters.map((it) => (it instanceof Slot ? values[it.name] : it));
    const { rows } = await db.executeQuery({ ...query, parameters });
    return rows;
  };
}

/** Adds a row unless its key is taken, and says whether it did. */
export async function insertIfNew(db, table, row) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

/** Keeps the rows whose columns equal those of `filters` that are given. */
export const whereGiven = (query, filters) =>
  Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce((narrowed, [column, value]) => narrowed.where(column, "=", value), query);

/** Both engines keep a boolean as 0 or 1. */
export const toFlag = (value) => (value === undefined ? undefined : Number(value));

/** Splits a list so that no statement has more parameters than an engine allows. */
export const inChunks = (list, size = 500) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );

/** The rows of a query whose `column` is one of `keys`, however many those are. */
export async function readWhereIn(query, column, keys) {
  const rows = [];
  for (const chunk of inChunks(keys)) rows.push(await query.where(column, "in", chunk).execute());
  return rows.flat();
}

/** For each of `keys`, the items whose `field` is that key, in their order, or `partOf` each. */
export function groupedBy(field, keys, items, partOf = (item) => item) {
  const groups = new Map(keys.map((key) => [key, []]));
  for (const item of items) groups.get(item[field]).push(partOf(item));
  return groups;
}
