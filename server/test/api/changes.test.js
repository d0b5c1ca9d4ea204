import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { gunzipSync } from "node:zlib";
import { FLEET_LISTS, replaceRows, toIso } from "@tih/rules";
import { trimLogs } from "../../src/data/changes.js";
import { makeJpeg } from "../support/index.js";
import { assertReply, idsOf, inspect, repair, serverForSuite, upload } from "../support/suite.js";

const server = await serverForSuite();
const now = toIso(Date.now());
const bytesOf = (body) => Buffer.byteLength(JSON.stringify(body));

/** Returns `next()`, which gives what has changed for this person since it was last called. */
async function follow({ client }) {
  let { cursor } = await client.read("/sync/bootstrap");
  return async () => {
    const reply = await client.read(`/sync/changes?since=${cursor}`);
    cursor = reply.cursor;
    return reply;
  };
}

describe("the changes since a cursor", () => {
  it("are under 500 bytes when nothing is new, or only another's own records are", async () => {
    const [fleet, other] = [await server.createFleet(), await server.createFleet()];
    const next = await follow(fleet.drivers[1]);
    await upload(fleet.driver, "/duty-events", { status: "driving", at: now });
    await fleet.driver.client.signIn(fleet.driver);
    await inspect(other, { defects: [{}] });
    for (const reply of [await next(), await next()]) {
      assert.deepEqual(Object.keys(reply), ["cursor", "serverTime"]);
      assert.ok(bytesOf(reply) < 500);
    }
  });

  it("give a new defect in 2 KB, without its reporter, however many its unit has", async () => {
    const fleet = await server.createFleet({ vehicles: 20 });
    for (let count = 0; count < 10; count += 1) {
      await inspect(fleet, { defects: [{ position: { axle: (count % 9) + 1 } }] });
    }
    const next = await follow(fleet.drivers[1]);
    const { defects } = await inspect(fleet, { defects: [{}] });
    const reply = await next();
    assert.deepEqual(idsOf(reply.openDefects), idsOf(defects));
    assert.deepEqual(idsOf(reply.vehicles), [fleet.truck.id]);
    assert.ok(bytesOf(reply) < 2048, `${bytesOf(reply)} bytes`);
    assert.ok(!JSON.stringify(reply).includes(fleet.driver.id));
  });

  it("give a new defect in 2 KB on the wire with hand-over on, when its whole report comes too", async () => {
    const fleet = await server.createFleet({ vehicles: [{}, { type: "trailer" }] });
    await fleet.admin.client.must("PATCH", "/fleet", { handOver: true });
    const { client } = fleet.drivers[1];
    const { cursor } = await client.read("/sync/bootstrap");
    await inspect(fleet, { trailerIds: [fleet.vehicles[1].id], defects: [{}] });
    const { rawPayload } = await server.app.inject({
      url: `/sync/changes?since=${cursor}`,
      headers: { authorization: `Bearer ${client.session.accessToken}`, "accept-encoding": "gzip" },
    });
    assert.equal(JSON.parse(gunzipSync(rawPayload)).currentReports.length, 2);
    assert.ok(rawPayload.length < 2048, `${rawPayload.length} bytes`);
  });

  it("say what has gone: a repaired defect and a retired vehicle", async () => {
    const fleet = await server.createFleet();
    const [defect] = (await inspect(fleet, { defects: [{}] })).defects;
    const next = await follow(fleet.driver);
    await repair(fleet, defect.id);
    await fleet.admin.client.must("PATCH", `/vehicles/${fleet.vehicles[1].id}`, { active: false });
    const { replaces, openDefects, vehicles, inspections } = await next();
    assert.deepEqual([replaces.openDefects, openDefects], [[defect.id], []]);
    assert.deepEqual(replaces.vehicles.sort(), idsOf(fleet.vehicles).sort());
    assert.deepEqual([idsOf(vehicles), vehicles[0].openMajorCount], [[fleet.truck.id], 0]);
    assert.equal(inspections[0].defects[0].state, "repaired");
  });

  it("carry the caller's own records, their photos, their profile and the fleet", async () => {
    const fleet = await server.createFleet();
    const { driver, admin } = fleet;
    await upload(driver, "/duty-events", { status: "off", at: now });
    const [defect] = (await inspect(fleet, { defects: [{}] })).defects;
    const punch = await upload(driver, "/shift-punches", { inAt: now });
    const next = await follow(driver);
    const event = await upload(driver, "/duty-events", { status: "driving", at: now });
    await upload(driver, "/shift-punches", { ...punch, outAt: now });
    await driver.client.uploadPhoto(defect.id, randomUUID(), await makeJpeg());
    await admin.client.must("PATCH", `/users/${driver.id}`, { name: "Sample Renamed" });
    await admin.client.must("PATCH", "/fleet", { dispatchPhone: "905 555 0100" });
    const reply = await next();
    assert.deepEqual(idsOf(reply.dutyEvents), [event.id]);
    assert.equal(reply.shiftPunches[0].outAt, now);
    assert.equal(reply.inspections[0].defects[0].photoUris.length, 1);
    assert.equal(reply.user.name, "Sample Renamed");
    assert.equal(reply.fleet.dispatchPhone, "905 555 0100");
  });

  it("add up to a fresh bootstrap while many write at once", async () => {
    const fleet = await server.createFleet({ drivers: 4, vehicles: 8 });
    const { client } = fleet.driver;
    const held = await client.read("/sync/bootstrap");
    const lists = Object.keys(FLEET_LISTS).filter((list) => held[list]);
    async function catchUp() {
      const reply = await client.read(`/sync/changes?since=${held.cursor}`);
      for (const [list, keys] of Object.entries(reply.replaces ?? {})) {
        held[list] = replaceRows(list, held[list], reply[list], keys);
      }
      held.cursor = reply.cursor;
    }
    let isWriting = true;
    const writing = Promise.all(
      fleet.vehicles.map(async ({ id: vehicleId }, at) => {
        for (let round = 0; round < 4; round += 1) {
          const fields = { driver: fleet.drivers[at % 4], vehicleId, defects: [{}] };
          const { defects } = await inspect(fleet, fields);
          if (round === at % 5) await repair(fleet, defects[0].id);
        }
      }),
    ).finally(() => (isWriting = false));
    while (isWriting) await catchUp();
    await writing;
    await catchUp();
    const fresh = await client.read("/sync/bootstrap");
    const sorted = (rows, list) => replaceRows(list, [], rows, "all");
    for (const list of lists) assert.deepEqual(sorted(held[list], list), sorted(fresh[list], list));
  });
});

describe("a cursor is 410", () => {
  const ask = ({ driver }, cursor) => driver.client.get(`/sync/changes?since=${cursor}`);
  const cursorOf = async ({ driver }) => (await driver.client.read("/sync/bootstrap")).cursor;

  it("when it is made up, or another fleet's", async () => {
    const [fleet, other] = [await server.createFleet(), await server.createFleet()];
    for (const cursor of ["0", "1.999999.abc", "%00", await cursorOf(other)]) {
      assertReply(await ask(fleet, cursor), 410, { code: "cursor_gone" });
    }
  });

  it("when the log has lost its place, even after growing past it again", async () => {
    const fleet = await server.createFleet();
    await inspect(fleet);
    const cursor = await cursorOf(fleet);
    await server.db.deleteFrom("changes").where("fleetId", "=", fleet.id).execute();
    for (let count = 0; count < 10; count += 1) await inspect(fleet);
    assertReply(await ask(fleet, cursor), 410);
  });

  it("when it is older than the log that is kept", async () => {
    const fleet = await server.createFleet();
    const old = await cursorOf(fleet);
    await inspect(fleet);
    const recent = await cursorOf(fleet);
    await trimLogs(server.db, 1);
    assertReply(await ask(fleet, old), 410);
    assertReply(await ask(fleet, recent), 200);
  });
});

it("the server says which records and photos its fleet lacks", async () => {
  const [fleet, other] = [await server.createFleet(), await server.createFleet()];
  const [arrived, toCome] = [randomUUID(), randomUUID()];
  const report = await inspect(fleet, { defects: [{ photoIds: [arrived, toCome] }] });
  const photoOf = report.defects[0].id;
  await fleet.driver.client.uploadPhoto(photoOf, arrived, await makeJpeg());
  const punch = await upload(fleet.driver, "/shift-punches", { inAt: now });
  const held = [
    { kind: "inspection", id: report.id },
    { kind: "inspection", id: arrived, photoOf },
    { kind: "shiftPunch", id: punch.id },
  ];
  const lacking = [
    { kind: "inspection", id: (await inspect(other)).id },
    { kind: "inspection", id: toCome, photoOf },
    { kind: "shiftPunch", id: `${punch.id}:out` },
  ];
  const items = [...held, ...lacking];
  assertReply(await fleet.driver.client.post("/sync/missing", { items }), 200, { items: lacking });
});
