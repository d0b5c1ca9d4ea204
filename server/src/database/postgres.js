import { PostgresDialect } from "kysely";

async function openPool(connectionString, onLostConnection) {
  // Loaded here, so that SQLite's threads and commands start without it.
  const { default: pg } = await import("pg");
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 5000,
    query_timeout: 30_000,
    keepAlive: true,
  });
  // An "error" event that nobody hears ends the process. The pool repeats those of idle clients.
  pool.on("connect", (client) => client.on("error", onLostConnection));
  pool.on("error", onLostConnection);
  return pool;
}

export const postgresDialect = (...settings) =>
  new PostgresDialect({ pool: () => openPool(...settings) });
