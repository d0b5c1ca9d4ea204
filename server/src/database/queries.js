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
  const byDatabase = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDatabase.has(adapter)) byDatabase.set(adapter, build(db, slots).compile());
    const query = byDatabase.get(adapter);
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
