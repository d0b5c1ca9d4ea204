import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { sampleEquipment, sampleSignature } from "@tih/rules/samples";
import { listSettingChanges } from "../../src/data/settingChanges.js";
import { makeJpeg } from "../support/index.js";
import {
  assertFields,
  assertReply,
  idsOf,
  inspect,
  repair,
  serverWithClock,
  upload,
} from "../support/suite.js";

// These years are past, since the database goes by its own clock when it lets a record be erased.
const START = "2020-01-15T17:00:00.000Z";
const server = await serverWithClock(START);

async function newFleet() {
  await server.travelTo(START);
  return server.createFleet();
}

async function close({ admin }, user) {
  const { id } = await user.client.must("POST", "/deletion-requests");
  return admin.client.must("POST", `/deletion-requests/${id}/complete`);
}

async function sweepAt(fleet, time) {
  await server.travelTo(time, fleet.admin);
  await server.sweep();
}

const signed = (fleet, fields) => inspect(fleet, { signedAt: START, ...fields });
const reportsLeft = async ({ admin }) => idsOf(await admin.client.readAll("/inspections"));
const rowsOf = (table, column, value) =>
  server.db.selectFrom(table).select("id").where(column, "=", value).execute();

describe("a deletion request", () => {
  it("says which records go when, and asking twice gives the same request", async () => {
    const fleet = await newFleet();
    await signed(fleet);
    await repair(fleet, (await signed(fleet, { defects: [{}] })).defects[0].id);
    await signed(fleet, { defects: [{}] });
    await upload(fleet.driver, "/duty-events", { status: "off", at: "2020-01-10T17:00:00Z" });
    const request = await fleet.driver.client.must("POST", "/deletion-requests");
    assertFields(request, {
      userName: fleet.driver.name,
      completedAt: null,
      inspectionsErasedBy: "2020-07-16",
      hoursErasedBy: "2020-07-11",
      repairsErasedBy: "2022-01-16",
      openDefects: 1,
      held: { inspections: 1, hours: 1, repairs: 1, withOpenDefect: 1 },
    });
    assert.deepEqual(await fleet.driver.client.must("POST", "/deletion-requests"), request);
    assert.deepEqual(await fleet.admin.client.readAll("/deletion-requests"), [request]);
  });

  it("once carried out closes the account for good, and frees its e-mail address", async () => {
    const fleet = await newFleet();
    const { admin } = fleet;
    const driver = await fleet.addDriver({ licenceNumber: "S1230" });
    await admin.client.must("PATCH", `/users/${driver.id}`, { licenceNumber: "S1234" });
    await upload(driver, "/duty-events", { status: "off", at: START });
    const request = await close(fleet, driver);
    assertFields(request, { completedAt: START, inspectionsErasedBy: null });
    assert.deepEqual(
      await admin.client.must("POST", `/deletion-requests/${request.id}/complete`),
      request,
    );
    const row = await server.db
      .selectFrom("users")
      .selectAll()
      .where("id", "=", driver.id)
      .executeTakeFirst();
    assertFields(row, { email: null, passwordHash: null, licenceNumber: null, closedAt: START });
    const changes = await listSettingChanges(server.db, driver.id);
    assert.doesNotMatch(JSON.stringify([row, changes]), /s123[04]|example\.com/i);
    const closed = { code: "unauthorized", accountClosed: true };
    assertReply(await driver.client.get("/fleet"), 401, closed);
    assertReply(await driver.client.post("/auth/refresh", driver.client.session), 401, closed);
    assertReply(await admin.client.patch(`/users/${driver.id}`, { active: true }), 422);
    assertReply(await admin.client.post(`/users/${driver.id}/password-reset`), 422);
    assertReply(await admin.client.post("/users", { name: "Sample", email: driver.email }), 201);
  });

  it("needs no body, whatever type the client names for it", async () => {
    const { driver } = await newFleet();
    for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
      assertReply(
        await driver.client.post("/deletion-requests", "", { "content-type": type }),
        201,
      );
    }
  });

  it("from a phone's queue keeps its id and time, and a retry revives nothing", async () => {
    const { admin, driver } = await newFleet();
    const queued = { id: randomUUID(), at: "2020-01-14T10:00:00.000Z" };
    const send = (body) => driver.client.must("POST", "/deletion-requests", body);
    assertFields(await send(queued), { id: queued.id, requestedAt: queued.at });
    await driver.client.must("POST", `/deletion-requests/${queued.id}/withdraw`);
    assertFields(await send(queued), { id: queued.id, withdrawnAt: START });
    assertReply(await admin.client.post(`/deletion-requests/${queued.id}/complete`), 422);
    assert.deepEqual(await admin.client.readAll("/deletion-requests"), []);
    assertFields(await admin.client.read("/dashboard"), { pendingDeletionRequests: 0 });
    assertReply(await admin.client.post("/deletion-requests", queued), 422, {
      code: "id_conflict",
    });
    assertFields(await send(), { requestedAt: START, withdrawnAt: null });
  });

  it("is declined with a reason that only its user and the admins read", async () => {
    const { admin, driver, drivers } = await newFleet();
    const { id } = await driver.client.must("POST", "/deletion-requests");
    const decline = (reason) => admin.client.post(`/deletion-requests/${id}/decline`, { reason });
    assertReply(await decline(" "), 422, { field: "reason" });
    assertReply(await decline("A claim is open"), 200, { declinedAt: START });
    const read = ({ client }) => client.readAll(`/deletion-requests?all=true&userId=${driver.id}`);
    assertFields((await read(driver))[0], { declineReason: "A claim is open" });
    assert.deepEqual(await read(drivers[1]), []);
    assertReply(await admin.client.post(`/deletion-requests/${id}/complete`), 422);
  });

  it("is started by an admin only for someone who has left", async () => {
    const { admin, driver } = await newFleet();
    const start = () => admin.client.post(`/users/${driver.id}/deletion-request`);
    assertReply(await start(), 422);
    await admin.client.must("PATCH", `/users/${driver.id}`, { active: false });
    const { body } = await start();
    assertFields(body, { userId: driver.id, startedByAdmin: true });
    assertReply(await admin.client.post(`/deletion-requests/${body.id}/complete`), 200, {
      completedAt: START,
    });
  });

  it("of the last admin cannot be carried out", async () => {
    const { admin } = await newFleet();
    const { id } = await admin.client.must("POST", "/deletion-requests");
    assertReply(await admin.client.post(`/deletion-requests/${id}/complete`), 422, {
      code: "last_admin",
    });
  });
});

describe("the sweep", () => {
  it("erases reports after 6 months, repairs after 2 years, and then the name", async () => {
    const fleet = await newFleet();
    const { driver, admin } = fleet;
    const plain = await signed(fleet, { trailerIds: ["customer:ON:GONE1"] });
    const repaired = await signed(fleet, { defects: [{}], signedAt: "2020-01-14T17:00:00Z" });
    const [defect] = repaired.defects;
    await driver.client.uploadPhoto(defect.id, randomUUID(), await makeJpeg());
    await repair(fleet, defect.id);
    await close(fleet, driver);
    const name = async () => (await admin.client.read(`/users/${driver.id}`)).name;

    await sweepAt(fleet, "2020-07-15T16:59:00Z");
    assert.deepEqual(await reportsLeft(fleet), [plain.id, repaired.id]);
    await sweepAt(fleet, "2020-07-15T17:00:00Z");
    assert.deepEqual(await reportsLeft(fleet), [repaired.id]);
    await sweepAt(fleet, "2022-01-15T16:59:00Z");
    assert.deepEqual([await reportsLeft(fleet), await name()], [[repaired.id], driver.name]);
    await sweepAt(fleet, "2022-01-15T17:00:00Z");
    assert.deepEqual([await reportsLeft(fleet), await name()], [[], "Deleted user"]);
    assert.deepEqual(
      [await rowsOf("defects", "id", defect.id), await rowsOf("photos", "defectId", defect.id)],
      [[], []],
    );
  });

  it("erases hours after 6 months, and an event only with its corrections", async () => {
    const fleet = await newFleet();
    const { driver } = fleet;
    const at = "2020-01-02T17:00:00Z";
    const original = await upload(driver, "/duty-events", { status: "off", at });
    await upload(driver, "/duty-events", { status: "driving", at });
    await upload(driver, "/duty-events", {
      status: "sleeper",
      at,
      editedFrom: original.id,
      recordedAt: START,
    });
    await upload(driver, "/shift-punches", { inAt: at });
    await upload(driver, "/day-certifications", { date: "2020-01-01", certifiedAt: at });
    await upload(driver, "/prior-hours", {
      recordedAt: at,
      days: [{ date: "2020-01-01", onDutyMin: 60 }],
    });
    await close(fleet, driver);
    const tables = ["dutyEvents", "shiftPunches", "dayCertifications", "priorHours"];
    for (const [date, counts] of [
      ["07-01", [3, 1, 1, 1]],
      ["07-03", [2, 0, 0, 0]],
      ["07-16", [0, 0, 0, 0]],
    ]) {
      await sweepAt(fleet, `2020-${date}T17:00:00Z`);
      const left = await Promise.all(tables.map((table) => rowsOf(table, "driverId", driver.id)));
      assert.deepEqual(
        left.map((rows) => rows.length),
        counts,
        date,
      );
    }
  });

  it("erases take-overs, corrections and notes after 6 months, and fixes after 2 years", async () => {
    const fleet = await newFleet();
    const { admin, driver, drivers, truck } = fleet;
    await admin.client.must("PATCH", "/fleet", { handOver: true });
    const theirs = await signed(fleet, {
      driver: drivers[1],
      defects: [{ itemCode: 1, defectId: "2-minor-a" }],
    });
    await upload(driver, "/countersignatures", {
      inspectionId: theirs.id,
      signedAt: START,
      signature: sampleSignature,
    });
    await upload(driver, `/defects/${theirs.defects[0].id}/actions`, {
      kind: "fixed_by_driver",
      at: START,
      note: "Oiled",
    });
    const shift = { inAt: "2020-01-14T12:00:00Z", outAt: "2020-01-14T20:00:00Z" };
    const punch = await upload(driver, "/shift-punches", shift);
    await upload(driver, "/shift-punches", {
      ...shift,
      outAt: "2020-01-14T21:00:00Z",
      editedFrom: punch.id,
      recordedAt: START,
      note: "Later",
    });
    await driver.client.must("POST", "/unit-equipment", sampleEquipment(truck));
    await admin.client.must("PATCH", `/users/${driver.id}`, { homeTerminal: "Barrie" });
    const [exception] = await admin.client.readAll("/exceptions?from=2020-01-14&to=2020-01-14");
    await upload(admin, "/exception-notes", { at: START, note: "Spoken to", exception });
    assert.deepEqual((await close(fleet, driver)).held, {
      inspections: 1,
      hours: 3,
      repairs: 1,
      withOpenDefect: 0,
    });

    async function held() {
      const tables = {
        countersignatures: "driverId",
        shiftPunches: "driverId",
        exceptionNotes: "driverId",
        defectActions: "authorId",
      };
      const rows = await Promise.all(Object.entries(tables).map((it) => rowsOf(...it, driver.id)));
      return [
        ...rows.map(({ length }) => length),
        (await admin.client.read(`/users/${driver.id}`)).name,
      ];
    }
    for (const [time, expected] of [
      ["2020-07-15T16:59:00Z", [1, 2, 1, 1, driver.name]],
      ["2020-07-15T17:00:00Z", [0, 0, 0, 1, driver.name]],
      ["2022-01-15T16:59:00Z", [0, 0, 0, 1, driver.name]],
      ["2022-01-15T17:00:00Z", [0, 0, 0, 0, "Deleted user"]],
    ]) {
      await sweepAt(fleet, time);
      assert.deepEqual(await held(), expected, time);
    }
    const changes = server.db
      .selectFrom("settingChanges")
      .selectAll()
      .where("userId", "=", driver.id);
    assert.doesNotMatch(JSON.stringify(await changes.execute()), /Barrie/);
    const left = await admin.client.read(`/reports?from=2020-01-14&to=2020-01-15`);
    assert.deepEqual(idsOf(left.inspections), [theirs.id]);
    assert.doesNotMatch(JSON.stringify(left), new RegExp(`${driver.name}|Oiled|Spoken to`));
  });

  it("keeps an open defect, and the records of those whose account is not closed", async () => {
    const fleet = await newFleet();
    const kept = [
      await signed(fleet, { defects: [{}] }),
      await signed(fleet, { driver: fleet.drivers[1] }),
    ];
    await fleet.drivers[1].client.must("POST", "/deletion-requests");
    await close(fleet, fleet.driver);
    await sweepAt(fleet, "2025-01-01T00:00:00Z");
    assert.deepEqual((await reportsLeft(fleet)).sort(), idsOf(kept).sort());
  });

  it("leaves an alert to the other drivers who reported it", async () => {
    const fleet = await newFleet();
    const [first] = (await signed(fleet, { defects: [{}] })).defects;
    const again = await signed(fleet, {
      driver: fleet.drivers[1],
      defects: [{ continuesDefectId: first.id }],
    });
    await repair(fleet, first.id);
    await close(fleet, fleet.driver);
    await sweepAt(fleet, "2023-01-01T00:00:00Z");
    assert.deepEqual(
      idsOf(await fleet.admin.client.readAll("/defects?state=repaired")),
      idsOf(again.defects),
    );
  });
});
