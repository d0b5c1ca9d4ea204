import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, it } from "node:test";
import { sampleInspection } from "@tih/rules/samples";
import { connect } from "../../src/database/open.js";
import { createClient } from "../support/index.js";
import { assertHolds, startLoad } from "../support/load.js";
import { startPostgres } from "../support/postgres.js";
import { serveTih } from "../support/process.js";
import { assertReply, seedFleet, statusesOf } from "../support/suite.js";

// A PostgreSQL of its own, since one test stops it.
const postgres = await startPostgres();
process.on("exit", postgres.remove);
// Both start at once, so they also race to create the tables.
const servers = await Promise.all([1, 2].map(() => serveTih({ DATABASE_URL: postgres.url })));
after(() => Promise.all(servers.map((server) => server.stop())));

const newFleet = () => seedFleet(postgres.url, servers[0].url);
const onEach = ({ client }) => servers.map(({ url }) => createClient(url, client.session));

describe("two servers on one PostgreSQL", () => {
  it("store a racing record once", async () => {
    const { driver, admin, truck } = await newFleet();
    const clients = onEach(driver);
    for (let round = 0; round < 10; round += 1) {
      const record = sampleInspection({ vehicleId: truck.id, defects: round % 2 ? [{}] : [] });
      const replies = Array.from({ length: 8 }, (_, n) =>
        clients[n % 2].post("/inspections", record),
      );
      assert.deepEqual(statusesOf(await Promise.all(replies)), [201, ...Array(7).fill(409)]);
    }
    assert.equal((await admin.client.readAll("/inspections")).length, 10);
  });

  it('make one alert of a defect and its "Still there" that reach them at once', async () => {
    const { driver, admin, truck } = await newFleet();
    for (let round = 0; round < 10; round += 1) {
      const id = randomUUID();
      // Reports of "Something else" are joined by nothing but `continuesDefectId`.
      const fault = { defectId: "other", note: "A rattle" };
      const records = [{ id }, { continuesDefectId: id }].map((it) =>
        sampleInspection({ vehicleId: truck.id, defects: [{ ...fault, ...it }] }),
      );
      await Promise.all(
        onEach(driver).map((client, n) => client.must("POST", "/inspections", records[n])),
      );
    }
    const alerts = await admin.client.readAll("/defects");
    assert.deepEqual(
      alerts.map((alert) => alert.timesReported),
      Array(10).fill(2),
    );
  });

  it("give a phone every change, even one that began before a change that it has seen", async (t) => {
    const { driver, admin, vehicles } = await newFleet();
    const [here, there] = onEach(driver);
    const { cursor } = await here.read("/sync/bootstrap");
    const db = connect(postgres.url);
    t.after(() => db.destroy());
    const slow = await db.startTransaction().execute();
    await slow
      .updateTable("vehicles")
      .set({ plate: "SLOW1" })
      .where("id", "=", vehicles[0].id)
      .execute();
    await admin.client.must("PATCH", `/vehicles/${vehicles[1].id}`, { plate: "FAST1" });
    const first = await there.read(`/sync/changes?since=${cursor}`);
    await slow.commit().execute();
    const second = await here.read(`/sync/changes?since=${first.cursor}`);
    assert.deepEqual(
      [first, second].map((reply) => reply.vehicles.map(({ plate }) => plate)),
      [["FAST1"], ["SLOW1"]],
    );
  });

  it("lose no change while both are written to and read from at once", async () => {
    const { driver } = await newFleet();
    const clients = onEach(driver);
    let { cursor } = await driver.client.read("/sync/bootstrap");
    const seen = new Set();
    async function catchUp(client) {
      const reply = await client.read(`/sync/changes?since=${cursor}`);
      for (const { id } of reply.dutyEvents ?? []) seen.add(id);
      cursor = reply.cursor;
    }
    const ids = Array.from({ length: 200 }, () => randomUUID());
    const at = new Date().toISOString();
    let isWriting = true;
    const writing = Promise.all(
      ids.map((id, n) => clients[n % 2].must("POST", "/duty-events", { id, status: "off", at })),
    ).finally(() => (isWriting = false));
    for (let turn = 0; isWriting; turn += 1) await catchUp(clients[turn % 2]);
    await writing;
    await catchUp(clients[0]);
    assert.deepEqual([...seen].sort(), ids.sort());
  });

  it("honour each other's tokens and deactivations", async () => {
    const { driver, admin } = await newFleet();
    await driver.client.signIn(driver);
    const [, elsewhere] = onEach(driver);
    assertReply(await elsewhere.get("/fleet"), 200);
    await admin.client.must("PATCH", `/users/${driver.id}`, { active: false });
    assertReply(await elsewhere.get("/fleet"), 403, { code: "deactivated" });
  });

  it("answer 5xx when it is lost under load, and recover with all that they acknowledged", async () => {
    const fleet = await newFleet();
    const load = await startLoad(fleet);
    await load.more(50);
    postgres.stop();
    const acknowledged = await load.stop();
    const record = sampleInspection({ vehicleId: fleet.truck.id });
    for (const client of onEach(fleet.driver)) {
      assertReply(await client.post("/inspections", record), 500, { code: "server_error" });
      assertReply(await client.get("/health"), 503);
    }
    postgres.start();
    for (const client of onEach(fleet.admin)) await assertHolds(client, acknowledged);
    assertReply(await fleet.driver.client.post("/inspections", record), 201);
  });
});
