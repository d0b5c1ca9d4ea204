import { sql } from "kysely";

// What the migrations after 002 share. Once one of them is released, what it uses here is too.

/** Column types. With the "C" collation PostgreSQL orders keys as SQLite does. */
export const TYPES = {
  sqlite: { text: "text", bytes: "blob" },
  postgres: { text: 'text collate "C"', bytes: "bytea" },
};

export async function runAll(db, statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** SQL for the moment that many days before the database's own clock, as times are stored. */
export const daysAgo = (engine, days) =>
  engine === "sqlite"
    ? `strftime('%Y-%m-%dT%H:%M:%fZ', 'now', '-${days} days')`
    : `to_char(now() at time zone 'utc' - interval '${days} days', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const REFUSAL = "A signed record cannot be changed, or erased before its retention period ends";

function lock(engine, table, event, condition) {
  const name = `"${table}_${event}_lock"`;
  if (engine === "sqlite") {
    return [
      `drop trigger if exists ${name}`,
      `create trigger ${name} before ${event} on "${table}" when ${condition}
        begin select raise(abort, '${REFUSAL}'); end`,
    ];
  }
  const passes = { update: "new", delete: "old", truncate: "null" }[event];
  return [
    `create or replace function ${name}() returns trigger language plpgsql as $$
      begin if ${condition} then raise exception '${REFUSAL}'; end if; return ${passes}; end $$`,
    `drop trigger if exists ${name} on "${table}"`,
    `create trigger ${name} before ${event} on "${table}"
      for each ${event === "truncate" ? "statement" : "row"} execute function ${name}()`,
  ];
}

/**
 * Statements that make a table refuse an `update` or a `delete` of a row while that SQL condition
 * holds. Each replaces the lock that the table had for it.
 */
export const lockTable = (engine, table, conditions) =>
  Object.entries({ ...conditions, ...(engine === "postgres" && { truncate: "true" }) }).flatMap(
    ([event, condition]) => lock(engine, table, event, condition),
  );
