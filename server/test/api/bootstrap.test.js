import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY_MS, LATEST_EDITION } from "@tih/rules";
import { assertFields, idsOf, inspect, repair, serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const daysAgo = (days) => Date.now() - days * DAY_MS;

describe("GET /sync/bootstrap", () => {
  it("gives the checklist, the fleet, and the vehicles in service by unit number", async () => {
    const vehicles = ["10", "9", "11"].map((unitNumber) => ({ unitNumber }));
    const fleet = await server.createFleet({ vehicles });
    await fleet.admin.client.must("PATCH", `/vehicles/${fleet.vehicles[2].id}`, { active: false });
    const bootstrap = await fleet.driver.client.read("/sync/bootstrap");
    assertFields(bootstrap, LATEST_EDITION);
    assert.deepEqual([bootstrap.user.id, bootstrap.fleet.id], [fleet.driver.id, fleet.id]);
    assert.deepEqual(
      bootstrap.vehicles.map((it) => [it.unitNumber, it.lastOdometer]),
      [
        ["9", null],
        ["10", null],
      ],
    );
  });

  it("gives the driver's own last 30 days with their signatures, and always their latest", async () => {
    const fleet = await server.createFleet();
    const inspections = async () => (await fleet.driver.client.read("/sync/bootstrap")).inspections;
    await inspect(fleet, { driver: fleet.drivers[1] });
    await inspect(fleet, { signedAt: daysAgo(50) });
    const old = await inspect(fleet, { signedAt: daysAgo(40) });
    assert.deepEqual(idsOf(await inspections()), [old.id]);
    const recent = await inspect(fleet, { signedAt: daysAgo(29) });
    assert.deepEqual(
      (await inspections()).map((it) => [it.id, it.signature]),
      [[recent.id, recent.signature]],
    );
  });

  it("shows every driver a unit's open defects until they are repaired, and not their reporter", async () => {
    const fleet = await server.createFleet();
    const sent = await inspect(fleet, { defects: [{}] });
    const before = await fleet.drivers[1].client.read("/sync/bootstrap");
    assert.deepEqual(
      [idsOf(before.openDefects), before.vehicles[0].openMajorCount],
      [idsOf(sent.defects), 1],
    );
    for (const secret of [fleet.driver.id, fleet.driver.name, sent.id]) {
      assert.ok(!JSON.stringify(before).includes(secret));
    }
    await repair(fleet, sent.defects[0].id);
    const after = await fleet.drivers[1].client.read("/sync/bootstrap");
    assert.deepEqual([after.openDefects, after.vehicles[0].openMajorCount], [[], 0]);
  });

  it("is compressed for a phone on a weak signal", async () => {
    const { driver } = await server.createFleet();
    const { headers } = await driver.client.get("/sync/bootstrap", { "accept-encoding": "gzip" });
    assert.equal(headers.get("content-encoding"), "gzip");
  });
});
