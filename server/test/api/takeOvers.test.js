import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { HOUR_MS, toIso, toMs } from "@tih/rules";
import { sampleDefect, sampleSignature } from "@tih/rules/samples";
import { makeJpeg } from "../support/index.js";
import { assertReply, inspect, repair, serverWithClock } from "../support/suite.js";

const START = "2027-01-11T09:00:00.000Z";
const server = await serverWithClock(START);

const setHandOver = ({ admin }, handOver) => admin.client.must("PATCH", "/fleet", { handOver });
const later = (hours, ...people) =>
  server.travelTo(toMs(server.now()) + hours * HOUR_MS, ...people);

/** A shunter has just inspected the truck with its trailer. */
async function yard({ handOver = true, ...fields } = {}) {
  await server.travelTo(START);
  const fleet = await server.createFleet({ vehicles: [{}, { type: "trailer" }], drivers: 3 });
  const [shunter, driver, colleague] = fleet.drivers;
  if (handOver) await setHandOver(fleet, true);
  const { cursor } = await driver.client.read("/sync/bootstrap");
  const trailerIds = [fleet.vehicles[1].id];
  const report = await inspect(fleet, { signedAt: server.now(), trailerIds, ...fields });
  return { fleet, shunter, driver, colleague, report, cursor };
}

const countersignature = (report, fields) => ({
  id: randomUUID(),
  inspectionId: report.id,
  signedAt: server.now(),
  signature: sampleSignature,
  ...fields,
});
const send = ({ client }, body) => client.request("POST", "/countersignatures", body);
const takeOver = ({ client }, report) =>
  client.must("POST", "/countersignatures", countersignature(report));
const statusOf = async ({ client }, url) => (await client.request("GET", url)).status;
const changesSince = ({ client }, cursor) => client.read(`/sync/changes?since=${cursor}`);
const offered = ({ currentReports }) => currentReports.map(({ report }) => report.id);

describe("hand-over", () => {
  it("is off by default: a driver neither gets nor can sign another's report", async () => {
    const { fleet, driver, report } = await yard({ handOver: false });
    assert.equal((await driver.client.read("/fleet")).handOver, false);
    assert.deepEqual(offered(await driver.client.read("/sync/bootstrap")), []);
    assert.equal(await statusOf(driver, `/inspections/${report.id}`), 404);
    assert.equal((await send(driver, countersignature(report))).status, 422);
    await setHandOver(fleet, false);
    assert.equal((await send(driver, countersignature(report))).status, 422);
  });

  it("changes apart from the dispatch number", async () => {
    const { fleet } = await yard();
    await fleet.admin.client.must("PATCH", "/fleet", { dispatchPhone: "905 555 0100" });
    assert.equal((await fleet.admin.client.read("/fleet")).handOver, true);
    assert.equal((await setHandOver(fleet, false)).dispatchPhone, "905 555 0100");
    assert.equal((await fleet.admin.client.request("PATCH", "/fleet", {})).status, 422);
  });

  it("gives drivers each unit's current report and its photos, for 24 hours", async () => {
    const photoId = randomUUID();
    const { shunter, driver, report, cursor } = await yard({ defects: [{ photoIds: [photoId] }] });
    await shunter.client.uploadPhoto(report.defects[0].id, photoId, await makeJpeg());
    const urls = [
      `/inspections/${report.id}`,
      `/defects/${report.defects[0].id}/photos/${photoId}`,
    ];
    assert.deepEqual(offered(await changesSince(driver, cursor)), [report.id, report.id]);
    for (const url of urls) assert.equal(await statusOf(driver, url), 200);
    await later(25, driver);
    assert.deepEqual(offered(await driver.client.read("/sync/bootstrap")), []);
    for (const url of urls) assert.equal(await statusOf(driver, url), 404);
  });

  it("takes the reports off the phones when it is turned off", async () => {
    const { fleet, driver } = await yard();
    const { cursor } = await driver.client.read("/sync/bootstrap");
    await setHandOver(fleet, false);
    const changes = await changesSince(driver, cursor);
    assert.deepEqual([changes.currentReports, changes.replaces.currentReports], [[], "all"]);
  });
});

describe("a countersignature", () => {
  it("is stored once, leaves the report as it was, and counts for its driver", async () => {
    const { fleet, driver, report } = await yard();
    const { admin } = fleet;
    const before = await admin.client.read(`/inspections/${report.id}`);
    await later(2, driver, admin);
    const sent = countersignature(report);
    assertReply(await send(driver, sent), 201, { id: sent.id });
    assertReply(await send(driver, sent), 409, { id: sent.id });

    const after = await admin.client.read(`/inspections/${report.id}`);
    assert.deepEqual({ ...after, countersignatures: [] }, before);
    assert.deepEqual(
      after.countersignatures.map((it) => [it.driverName, it.signedAt, it.unitIds.length]),
      [["Sample Driver 2", sent.signedAt, 2]],
    );
    const { noInspection, takeOvers } = await admin.client.read("/dashboard");
    assert.deepEqual(
      noInspection.map(({ name }) => name),
      ["Sample Driver 3"],
    );
    assert.deepEqual(
      takeOvers.map((it) => [it.inspectorName, it.driverName]),
      [["Sample Driver 1", "Sample Driver 2"]],
    );
    const [listed] = await admin.client.readAll(`/inspections?driverId=${driver.id}`);
    assert.equal(listed.id, report.id);
  });

  it("is refused on one's own report, another fleet's, or a unit that it does not name", async () => {
    const { shunter, driver, report } = await yard();
    const outsider = (await yard()).driver;
    for (const [person, fields] of [[shunter], [outsider], [driver, { unitIds: ["other"] }]]) {
      assert.equal((await send(person, countersignature(report, fields))).status, 422);
    }
  });

  it("still arrives after hand-over was turned off, but not for a later report", async () => {
    const { fleet, driver, colleague, report } = await yard();
    await setHandOver(fleet, false);
    await later(1, ...fleet.drivers);
    await takeOver(driver, report);
    assert.equal(await statusOf(driver, `/inspections/${report.id}`), 200);
    assert.equal(await statusOf(colleague, `/inspections/${report.id}`), 404);
    const next = await inspect(fleet, { signedAt: server.now() });
    assert.equal((await send(driver, countersignature(next))).status, 422);
  });

  it("lets its driver file a defect under the report, in their own name", async () => {
    const { fleet, shunter, driver, colleague, report } = await yard();
    const found = sampleDefect({
      vehicleId: fleet.truck.id,
      inspectionId: report.id,
      foundAt: toIso(server.now()),
    });
    await takeOver(driver, report);
    assert.equal((await colleague.client.request("POST", "/defects", found)).status, 422);
    await driver.client.must("POST", "/defects", found);
    const stored = await fleet.admin.client.read(`/defects/${found.id}`);
    assert.deepEqual([stored.driverId, stored.driverName], [driver.id, "Sample Driver 2"]);

    const [own] = (await shunter.client.read("/sync/bootstrap")).inspections;
    assert.deepEqual([own.laterDefects, own.countersignatures.length], [[], 1]);

    const { cursor } = await driver.client.read("/sync/bootstrap");
    await repair(fleet, found.id);
    const [{ report: fresh }] = (await changesSince(driver, cursor)).countersignatures;
    assert.equal(fresh.laterDefects[0].state, "repaired");
  });

  it("is locked in the database", async () => {
    const { driver, report } = await yard();
    await server.travelTo(Date.now(), driver);
    const { id } = await takeOver(driver, report);
    const { db } = server.context;
    const changes = [
      db.updateTable("countersignatures").set({ content: "{}" }),
      db.deleteFrom("countersignatures"),
    ];
    for (const query of changes) {
      await assert.rejects(query.where("id", "=", id).execute(), /cannot be changed/);
    }
  });
});

describe("a defect on a trailer that is not on its report", () => {
  it("is taken when it says so, and flags that trailer", async () => {
    const { fleet, shunter, report } = await yard({ handOver: false, trailerIds: [] });
    const post = (fields) =>
      shunter.client.request(
        "POST",
        "/defects",
        sampleDefect({ inspectionId: report.id, foundAt: server.now(), ...fields }),
      );
    const vehicleId = fleet.vehicles[1].id;
    assert.equal((await post({ vehicleId })).status, 422);
    assert.equal((await post({ vehicleId: "unknown", offReport: true })).status, 422);
    assert.equal((await post({ vehicleId, offReport: true })).status, 201);
    assert.equal((await post({ vehicleId: "customer:QC:RZ9", offReport: true })).status, 201);
    assert.equal((await fleet.admin.client.read(`/vehicles/${vehicleId}`)).openMajorCount, 1);
  });
});
