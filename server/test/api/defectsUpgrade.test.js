import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { toMs } from "@tih/rules";
import { Migrator } from "kysely";
import { isPostgresUrl } from "../../src/database/location.js";
import { connect } from "../../src/database/open.js";
import { migrations } from "../../src/migrations/index.js";
import { startServer } from "../support/index.js";
import { temporaryFolder } from "../support/process.js";
import { assertFields, newDatabase } from "../support/suite.js";

const FIXTURE = path.join(import.meta.dirname, "../fixtures/0.1.0");
const TABLES = ["fleets", "vehicles", "users", "inspections", "defects", "photos"];

/** What 0.1.0 stored, on the engine under test, with its open defect reported a second time. */
async function databaseOfRelease() {
  const file = path.join(temporaryFolder(), "fixture.sqlite");
  copyFileSync(`${FIXTURE}.sqlite`, file);
  const database = await newDatabase();
  const [source, db] = [connect(file), connect(database)];
  const getMigrations = async () => migrations(isPostgresUrl(database) ? "postgres" : "sqlite");
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateTo("002-locks");
  assert.ifError(error);
  for (const table of TABLES) {
    for (const { urgency, ...row } of await source.selectFrom(table).selectAll().execute()) {
      await db.insertInto(table).values(row).execute();
      if (row.state !== "open") continue;
      const id = randomUUID();
      const twin = { ...row, id, alertId: id, content: row.content.replace(row.id, id) };
      await db.insertInto(table).values(twin).execute();
    }
  }
  await Promise.all([source.destroy(), db.destroy()]);
  return database;
}

it("a repair stored by 0.1.0 becomes an action, and its alert stays closed", async (t) => {
  const { time, signIn } = JSON.parse(readFileSync(`${FIXTURE}.json`));
  const server = await startServer({
    database: await databaseOfRelease(),
    clock: () => toMs(time),
  });
  t.after(() => server.close());
  const admin = await server.signIn(signIn);
  const [open, ...otherOpen] = await admin.readAll("/defects");
  assert.deepEqual([open.timesReported, otherOpen], [2, []]);

  // Any action has the server work out this fault's alerts again, from the records alone.
  const waiting = { id: randomUUID(), kind: "waiting", at: time, note: "Parts" };
  await admin.must("POST", `/defects/${open.id}/actions`, waiting);
  const [closed] = await admin.readAll("/defects?state=repaired");
  assertFields(closed, { timesReported: 2, repairNote: "New hose", closedAs: "repaired" });
  assertFields((await admin.read(`/defects/${closed.id}`)).actions[0], {
    kind: "repaired",
    note: "New hose",
    at: closed.repairedAt,
    authorId: closed.repairedBy,
    authorName: closed.repairedByName,
  });
});
