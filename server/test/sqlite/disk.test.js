import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { sampleInspection } from "@tih/rules/samples";
import { sql } from "kysely";
import { connect } from "../../src/database/open.js";
import { makeJpeg } from "../support/index.js";
import { serveTih } from "../support/process.js";
import {
  assertReply,
  inspect,
  newDatabase,
  seedFleet,
  serverForSuite,
  settingsFor,
  statusesOf,
} from "../support/suite.js";

const inMemory = await serverForSuite({ database: ":memory:" });

/** Asserts 5xx for each kind of upload while `limit(true)` holds, and 201 for the same after. */
async function assertRecovers(fleet, limit) {
  const { client } = fleet.driver;
  const [defect] = (await inspect(fleet, { defects: [{}] })).defects;
  const record = sampleInspection({ vehicleId: fleet.truck.id, defects: Array(50).fill({}) });
  const [photoId, jpeg] = [randomUUID(), await makeJpeg({ width: 800, height: 600, grainy: true })];
  const send = () =>
    Promise.all([
      client.post("/inspections", record),
      client.uploadPhoto(defect.id, photoId, jpeg),
    ]);

  await limit(true);
  assert.deepEqual(statusesOf(await send()), [500, 500]);
  assertReply(await client.get(`/inspections/${record.id}`), 404);
  assertReply(await client.get("/sync/bootstrap"), 200);
  await limit(false);
  assert.deepEqual(statusesOf(await send()), [201, 201]);
}

it("syncs each commit to disk", async (t) => {
  const db = connect(newDatabase());
  t.after(() => db.destroy());
  const FULL = 2;
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: FULL }]);
});

it("answers 5xx while the database is full, and stores the retry once there is room", async () => {
  const limit = (full) =>
    sql`pragma max_page_count = ${sql.lit(full ? 1 : 1e9)}`.execute(inMemory.db);
  await assertRecovers(await inMemory.createFleet(), limit);
});

const notLinux = process.platform !== "linux" && "limiting a running process needs Linux's prlimit";

it(
  "answers 5xx while the system refuses its writes, and recovers",
  { skip: notLinux },
  async (t) => {
    const database = newDatabase();
    const server = await serveTih(settingsFor(database));
    t.after(() => server.stop());
    const limit = (full) =>
      execFileSync("prlimit", [
        `--pid=${server.child.pid}`,
        `--fsize=${full ? 1024 : "unlimited"}:`,
      ]);
    await assertRecovers(await seedFleet(database, server.url), limit);
    assert.match(server.output.stderr, /SQLITE_(IOERR|FULL)/);
  },
);
