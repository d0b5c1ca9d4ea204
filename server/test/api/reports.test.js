import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { LIMITS } from "@tih/rules";
import { makeJpeg } from "../support/index.js";
import {
  assertFields,
  assertReply,
  idsOf,
  inspect,
  serverForSuite,
  upload,
} from "../support/suite.js";

const server = await serverForSuite();
const WEEK = "/reports?from=2026-03-02&to=2026-03-08";
const noon = (date) => `2026-${date}T17:00:00Z`;

async function assertTooLarge({ admin }, path, message) {
  const reply = await admin.client.get(path);
  assertReply(reply, 422, { code: "report_too_large" });
  assert.match(reply.body.message, message);
}

describe("GET /reports", () => {
  it("for a vehicle, retired or not, has its whole inspections in the fleet's days", async () => {
    const fleet = await server.createFleet();
    // The clocks go forward on the last day of this week.
    const times = ["03-09T04:00", "03-09T03:59", "03-02T05:00", "03-02T04:59"];
    const [, last, first] = await Promise.all(
      times.map((it) => inspect(fleet, { signedAt: `2026-${it}:00Z`, defects: [{}] })),
    );
    await inspect(fleet, { signedAt: noon("03-04"), vehicleId: fleet.vehicles[1].id });
    await fleet.admin.client.must("PATCH", `/vehicles/${fleet.truck.id}`, { active: false });
    const report = await fleet.admin.client.read(`${WEEK}&vehicleIds=${fleet.truck.id}`);
    assert.deepEqual(
      [idsOf(report.inspections), idsOf(report.vehicles), report.drivers],
      [[first.id, last.id], [fleet.truck.id], []],
    );
    assertFields(report.inspections[0], { signature: first.signature, results: first.results });
    assert.deepEqual(idsOf(report.inspections[0].defects), idsOf(first.defects));
  });

  it("for a driver, deactivated or not, has the hours that the range depends on", async () => {
    const fleet = await server.createFleet();
    const { driver, admin } = fleet;
    const signed = await inspect(fleet, { signedAt: noon("03-04") });
    await inspect(fleet, { signedAt: noon("03-04"), driver: fleet.drivers[1] });
    const events = [];
    for (const date of ["01-01", "02-01", "02-15", "03-10", "03-11"]) {
      events.push(await upload(driver, "/duty-events", { status: "off", at: noon(date) }));
    }
    const certified = await upload(driver, "/day-certifications", {
      date: "2026-03-04",
      certifiedAt: noon("04-01"),
    });
    await admin.client.must("PATCH", `/users/${driver.id}`, { active: false });
    const { inspections, drivers } = await admin.client.read(`${WEEK}&driverIds=${driver.id}`);
    assert.deepEqual(
      [idsOf(inspections), drivers.map((it) => it.user.id)],
      [[signed.id], [driver.id]],
    );
    assert.deepEqual(idsOf(drivers[0].dutyEvents), idsOf(events.slice(1, 4)));
    assert.deepEqual(idsOf(drivers[0].dayCertifications), [certified.id]);
    const whole = await admin.client.read(WEEK);
    assert.deepEqual([whole.inspections.length, whole.drivers.length], [2, 2]);
  });

  it("names what is wrong with the range or the choice", async () => {
    const { admin, driver, truck } = await server.createFleet();
    for (const [path, field] of [
      ["/reports?to=2026-03-02", "from"],
      ["/reports?from=2026-03-02&to=2026-03-01", "to"],
      ["/reports?from=2026-02-30&to=2026-03-01", "from"],
      [`${WEEK}&vehicleIds=unknown`, "vehicleIds"],
      [`${WEEK}&vehicleIds=${truck.id}&driverIds=${driver.id}`, "vehicleIds"],
    ]) {
      assertReply(await admin.client.get(path), 422, { field });
    }
  });

  it("refuses too many days, or too many drivers for them", async () => {
    const fleet = await server.createFleet({ drivers: 6 });
    await assertTooLarge(fleet, "/reports?from=2026-01-01&to=2026-07-06", /186 days/);
    await assertTooLarge(fleet, "/reports?from=2026-01-01&to=2026-07-05", /1000 driver-days/);
  });

  it("holds the most inspections that the limit allows, and refuses one more", async () => {
    const fleet = await server.createFleet();
    const add = () => inspect(fleet, { signedAt: noon("03-04") });
    for (let count = 0; count < LIMITS.reportInspections; count += 50)
      await Promise.all(Array.from({ length: 50 }, add));
    assert.equal(
      (await fleet.admin.client.read(WEEK)).inspections.length,
      LIMITS.reportInspections,
    );
    await add();
    await assertTooLarge(fleet, WEEK, /500 inspections/);
  });

  it("refuses too many photos", async () => {
    const fleet = await server.createFleet();
    const jpeg = await makeJpeg({ width: 8, height: 8 });
    for (const count of [LIMITS.reportPhotos / 5, 1]) {
      const { defects } = await inspect(fleet, {
        signedAt: noon("03-04"),
        defects: Array(count).fill({}),
      });
      for (const { id } of defects) {
        await Promise.all(
          Array.from({ length: 5 }, () => fleet.driver.client.uploadPhoto(id, randomUUID(), jpeg)),
        );
      }
    }
    await assertTooLarge(fleet, WEEK, /500 photos/);
  });
});
