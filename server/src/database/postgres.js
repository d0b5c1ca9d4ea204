import { PostgresDialect } from "kysely";
import pg from "pg";

export function postgresDialect(connectionString, onLostConnection) {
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
  return new PostgresDialect({ pool });
}
