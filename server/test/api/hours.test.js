import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { DAY_MS, toIso } from "@tih/rules";
import {
  assertFields,
  assertReply,
  idsOf,
  serverForSuite,
  statusesOf,
  upload,
} from "../support/suite.js";

const server = await serverForSuite();
const started = Date.now();
const daysAgo = (days) => toIso(started - days * DAY_MS);
const yesterday = daysAgo(1).slice(0, 10);
const bootstrap = (driver) => driver.client.read("/sync/bootstrap");

for (const [route, list, fields, change] of [
  [
    "/duty-events",
    "dutyEvents",
    { status: "driving", at: daysAgo(1), location: "Ajax" },
    { status: "off" },
  ],
  [
    "/shift-punches",
    "shiftPunches",
    { inAt: daysAgo(1), outAt: daysAgo(0.6) },
    { inAt: daysAgo(1.1) },
  ],
  [
    "/day-certifications",
    "dayCertifications",
    { date: yesterday, certifiedAt: daysAgo(0) },
    { date: "2026-01-01" },
  ],
  [
    "/prior-hours",
    "priorHours",
    { recordedAt: daysAgo(0), days: [{ date: yesterday, onDutyMin: 480 }] },
    { recordedAt: daysAgo(1) },
  ],
]) {
  describe(`POST ${route}`, () => {
    it("stores once a record that is sent eight times at once", async () => {
      const { driver } = await server.createFleet();
      const record = { id: randomUUID(), ...fields };
      const replies = await Promise.all(
        Array.from({ length: 8 }, () => driver.client.post(route, record)),
      );
      assert.deepEqual(statusesOf(replies), [201, ...Array(7).fill(409)]);
      const stored = (await bootstrap(driver))[list];
      assert.equal(stored.length, 1);
      assertFields(stored[0], { ...record, driverId: driver.id });
    });

    it("refuses a taken id with other content, and another driver's record", async () => {
      const { driver, drivers } = await server.createFleet();
      const record = await upload(driver, route, fields);
      assertReply(await driver.client.post(route, { ...record, ...change }), 422, {
        code: "id_conflict",
      });
      assertReply(await drivers[1].client.post(route, record), 422, { code: "id_conflict" });
      const borrowed = { ...fields, id: randomUUID(), driverId: driver.id };
      assertReply(await drivers[1].client.post(route, borrowed), 422, { field: "driverId" });
      assert.deepEqual((await bootstrap(drivers[1]))[list], []);
    });
  });
}

describe("a punch", () => {
  it("S7: is closed by its Out, and a replay of either half is already stored", async () => {
    const { driver } = await server.createFleet();
    const punchIn = await upload(driver, "/shift-punches", { inAt: daysAgo(1) });
    const punchOut = { ...punchIn, outAt: daysAgo(0.6) };
    const post = (punch) => driver.client.post("/shift-punches", punch);
    assertReply(await post(punchIn), 409);
    assert.deepEqual(
      statusesOf(await Promise.all([punchOut, punchOut, punchOut].map(post))),
      [201, 409, 409],
    );
    assertReply(await post(punchIn), 409, { id: punchIn.id });
    assertReply(await post({ ...punchIn, outAt: daysAgo(0.5) }), 422, {
      code: "id_conflict",
      field: "outAt",
    });
    assertFields((await bootstrap(driver)).shiftPunches[0], punchOut);
  });

  it("that is added late keeps its mark, and must be whole", async () => {
    const { driver } = await server.createFleet();
    const open = { id: randomUUID(), inAt: daysAgo(1), addedAt: daysAgo(0) };
    assertReply(await driver.client.post("/shift-punches", open), 422, { field: "outAt" });
    const added = await upload(driver, "/shift-punches", { ...open, outAt: daysAgo(0.6) });
    assertFields((await bootstrap(driver)).shiftPunches[0], added);
  });

  it("cannot end before it starts, or be closed by another driver", async () => {
    const { driver, drivers } = await server.createFleet();
    const punch = await upload(driver, "/shift-punches", { inAt: daysAgo(1) });
    assertReply(await driver.client.post("/shift-punches", { ...punch, outAt: daysAgo(2) }), 422, {
      field: "outAt",
    });
    assertReply(
      await drivers[1].client.post("/shift-punches", { ...punch, outAt: daysAgo(0) }),
      422,
    );
    assertFields((await bootstrap(driver)).shiftPunches[0], { outAt: null });
  });
});

describe("a correction", () => {
  it("must name one of the driver's own events", async () => {
    const { driver, drivers } = await server.createFleet();
    const theirs = await upload(drivers[1], "/duty-events", { status: "off", at: daysAgo(1) });
    for (const editedFrom of [theirs.id, randomUUID()]) {
      const correction = { ...theirs, id: randomUUID(), editedFrom };
      assertReply(await driver.client.post("/duty-events", correction), 422, {
        field: "editedFrom",
      });
    }
  });
});

describe("a punch's correction", () => {
  const post = (driver, punch) => driver.client.post("/shift-punches", punch);
  const onDutyMin = async (driver) => {
    const range = `from=${daysAgo(6).slice(0, 10)}&to=${daysAgo(0).slice(0, 10)}`;
    const { items } = await driver.client.read(`/users/${driver.id}/logs?${range}`);
    return items.reduce((sum, day) => sum + day.onDutyMin, 0);
  };

  it("counts in place of its original, once however often it is sent", async () => {
    const { driver, drivers } = await server.createFleet();
    const original = await upload(driver, "/shift-punches", {
      inAt: daysAgo(4),
      outAt: daysAgo(1),
    });
    const mended = {
      id: randomUUID(),
      editedFrom: original.id,
      inAt: daysAgo(4),
      note: "Wrong day",
    };
    assertReply(await post(driver, mended), 422, { field: "outAt" });
    mended.outAt = daysAgo(3.75);
    assertReply(await post(drivers[1], mended), 422, { field: "editedFrom" });
    assertReply(await post(driver, mended), 201, mended);
    assertReply(await post(driver, mended), 409);
    assert.equal(await onDutyMin(driver), 360);
    assert.deepEqual(
      idsOf((await bootstrap(driver)).shiftPunches).sort(),
      idsOf([original, mended]).sort(),
    );
  });

  it("can withdraw a punch or a duty event by its id alone", async () => {
    const { driver } = await server.createFleet();
    for (const [route, fields] of [
      ["/shift-punches", { inAt: daysAgo(1) }],
      ["/duty-events", { status: "driving", at: daysAgo(1) }],
    ]) {
      const { id: editedFrom } = await upload(driver, route, fields);
      const withdrawal = { id: randomUUID(), withdrawn: true };
      assertReply(await driver.client.post(route, withdrawal), 422, { field: "editedFrom" });
      assertReply(await driver.client.post(route, { ...withdrawal, editedFrom }), 201, fields);
      assertReply(await driver.client.post(route, { ...withdrawal, editedFrom }), 409);
      assert.equal(await onDutyMin(driver), 0);
    }
  });

  it("takes an old punch that was left open out of a new phone's download", async () => {
    const { driver } = await server.createFleet();
    const { id: editedFrom } = await upload(driver, "/shift-punches", { inAt: daysAgo(45) });
    await upload(driver, "/shift-punches", { editedFrom, withdrawn: true });
    assert.deepEqual((await bootstrap(driver)).shiftPunches, []);
  });

  it("is made by the server for a second out time, and the later counts until one is picked", async () => {
    const { driver } = await server.createFleet();
    const first = await upload(driver, "/shift-punches", { inAt: daysAgo(2), outAt: daysAgo(1.5) });
    const second = { ...first, outAt: daysAgo(1.75), keepBoth: true };
    assertReply(await post(driver, second), 201, { id: first.id });
    assertReply(await post(driver, second), 409, { id: first.id });
    const both = (await bootstrap(driver)).shiftPunches.find((punch) => punch.editedFrom);
    assertFields(both, { editedFrom: first.id, outAt: first.outAt, otherOutAt: second.outAt });
    assert.equal(await onDutyMin(driver), 720);
    await upload(driver, "/shift-punches", {
      editedFrom: both.id,
      inAt: first.inAt,
      outAt: second.outAt,
    });
    assert.equal(await onDutyMin(driver), 360);
  });
});

describe("a new phone gets", () => {
  const event = (driver, days, edited) =>
    upload(driver, "/duty-events", { status: "off", at: daysAgo(days), editedFrom: edited?.id });

  it("30 days of events, the one in force before them, and whole chains of corrections", async () => {
    const { driver } = await server.createFleet();
    await event(driver, 60);
    const original = await event(driver, 50);
    const inForce = await event(driver, 40);
    const corrected = await event(driver, 45, original);
    const correctedAgain = await event(driver, 10, corrected);
    const recent = await event(driver, 1);
    const { dutyEvents } = await bootstrap(driver);
    assert.deepEqual(
      idsOf(dutyEvents),
      idsOf([original, corrected, inForce, correctedAgain, recent]),
    );
    assertFields(dutyEvents[4], {
      recordedAt: dutyEvents[4].receivedAt,
      editedFrom: null,
      late: false,
    });
  });

  it("the event that is in force once a later one has been corrected away", async () => {
    const { driver } = await server.createFleet();
    const inForce = await event(driver, 40);
    await event(driver, 50, await event(driver, 35));
    assert.ok(idsOf((await bootstrap(driver)).dutyEvents).includes(inForce.id));
  });

  it("30 days of punches, and any that is still open", async () => {
    const { driver } = await server.createFleet();
    await upload(driver, "/shift-punches", { inAt: daysAgo(50), outAt: daysAgo(49.6) });
    const forgotten = await upload(driver, "/shift-punches", { inAt: daysAgo(45) });
    const recent = await upload(driver, "/shift-punches", {
      inAt: daysAgo(2),
      outAt: daysAgo(1.6),
    });
    assert.deepEqual(idsOf((await bootstrap(driver)).shiftPunches), idsOf([forgotten, recent]));
  });
});
