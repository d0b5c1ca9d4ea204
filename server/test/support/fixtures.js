import { execFileSync } from "node:child_process";
import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { sql } from "kysely";
import pg from "pg";
import { isPostgresUrl } from "../../src/database/location.js";
import { connect } from "../../src/database/open.js";
import { findBinaries } from "./postgres.js";

// A fixture is a database as a release wrote it: a SQLite file, or PostgreSQL's dump.

export const fixtureFile = (name) => path.join(import.meta.dirname, "../fixtures", name);

/** Copies a database into a new file. It refuses to replace one. */
export async function saveDatabase(database, file) {
  if (isPostgresUrl(database)) {
    const dump = execFileSync(
      path.join(findBinaries(), "pg_dump"),
      ["--inserts", "--no-owner", database],
      { encoding: "utf8" },
    );
    // Lines that begin with a backslash are commands of psql.
    return writeFileSync(file, dump.replace(/^\\.*\n/gm, ""), { flag: "wx" });
  }
  const db = connect(database);
  return sql`vacuum into ${file}`.execute(db).finally(() => db.destroy());
}

/** Fills a new database from such a file. */
export async function loadDatabase(database, file) {
  if (!isPostgresUrl(database)) return copyFileSync(file, database);
  const client = new pg.Client(database);
  await client.connect();
  return client.query(readFileSync(file, "utf8")).finally(() => client.end());
}

/** Every row of a database, by table. */
export async function readTables(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = await db.selectFrom(name).selectAll().execute();
  }
  return tables;
}

/** `actual` less the fields that `expected` lacks, since a later release may add some. */
export function limitedTo(expected, actual) {
  if (!expected || !actual || typeof expected !== "object") return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => limitedTo(expected[index], item));
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, limitedTo(expected[key], actual[key])]),
  );
}
