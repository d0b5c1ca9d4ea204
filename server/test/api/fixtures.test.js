import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { toMs } from "@tih/rules";
import { connect, openDatabase } from "../../src/database/open.js";
import { fixtureFile, limitedTo, loadDatabase, readTables } from "../support/fixtures.js";
import { createClient, startServer } from "../support/index.js";
import { assertReply, inspect, newDatabase } from "../support/suite.js";

const EXTENSION = process.env.TIH_TEST_POSTGRES ? ".sql" : ".sqlite";
const files = readdirSync(fixtureFile("")).filter((file) => file.endsWith(EXTENSION));
assert.ok(files.length > 0);

// A migration may work these out anew.
const DERIVED = ["alertId", "search"];

async function copyOf(file) {
  const database = await newDatabase();
  await loadDatabase(database, fixtureFile(file));
  return database;
}

const contentsOf = (db) =>
  Promise.all([readTables(db), db.introspection.getTables()]).finally(() => db.destroy());

const columnsOf = (schema) =>
  schema.flatMap(({ name, columns }) => columns.map((it) => `${name}.${it.name}`)).sort();

const asSet = (rows, columns) =>
  new Set(rows.map((row) => JSON.stringify(columns.map((column) => row[column]))));

for (const file of files) {
  it(`migrates ${file} to today's schema, and keeps every row`, async () => {
    const database = await copyOf(file);
    const [before] = await contentsOf(connect(database));
    const [after, schema] = await contentsOf(await openDatabase(database));
    const [, todays] = await contentsOf(await openDatabase(await newDatabase()));
    assert.deepEqual(columnsOf(schema), columnsOf(todays));
    for (const [table, rows] of Object.entries(before)) {
      const columns = Object.keys(rows[0] ?? {}).filter((column) => !DERIVED.includes(column));
      const kept = asSet(after[table], columns);
      const lost = [...asSet(rows, columns)].filter((row) => !kept.has(row));
      assert.deepEqual(lost, [], table);
    }
  });

  it(`answers from ${file} as its release did, and carries on with it`, async (t) => {
    const written = JSON.parse(readFileSync(fixtureFile(`${path.basename(file, EXTENSION)}.json`)));
    const database = await copyOf(file);
    const server = await startServer({ database, clock: () => toMs(written.time) });
    t.after(() => server.close());

    const admin = await server.signIn(written.signIn);
    for (const [route, expected] of Object.entries(written.replies)) {
      const body = await admin.read(route);
      assert.deepEqual(
        Buffer.isBuffer(body) ? body.toString("base64") : limitedTo(expected, body),
        expected,
      );
    }

    const client = createClient(server.url, { refreshToken: written.refreshToken });
    await client.refresh();
    for (const { route, body } of written.uploads) assertReply(await client.post(route, body), 409);
    const [truck] = (await client.read("/sync/bootstrap")).vehicles;
    await inspect({ driver: { client }, truck });
  });
}
