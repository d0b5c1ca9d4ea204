import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { LIMITS } from "@tih/rules";
import { sampleDefect, sampleSignature } from "@tih/rules/samples";
import { insertPhoto } from "../../src/data/photos.js";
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

async function addMany(count, add) {
  for (let done = 0; done < count; done += 50) {
    await Promise.all(
      Array.from({ length: Math.min(50, count - done) }, (_, at) => add(done + at)),
    );
  }
}

/** Gives each driver a record on a date, so that they count from then. */
const employedSince = ({ drivers }, date) =>
  Promise.all(
    drivers.map((driver) => upload(driver, "/duty-events", { status: "off", at: noon(date) })),
  );

/** The reports of a query's parts, each of which must be accepted. */
async function partsOf({ admin }, path) {
  const { items } = await admin.client.read(path.replace("/reports", "/reports/parts"));
  const reports = [];
  for (const query of items) {
    assert.ok(Object.values(query).every((value) => typeof value === "string"));
    reports.push(await admin.client.read(`/reports?${new URLSearchParams(query)}`));
  }
  return reports;
}

const all = (reports, list) => reports.flatMap((report) => idsOf(report[list])).sort();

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
    const halfYear = "/reports?from=2026-01-01&to=2026-07-05";
    await assertTooLarge(fleet, "/reports?from=2026-01-01&to=2026-07-06", /186 days/);
    assert.deepEqual((await fleet.admin.client.read(halfYear)).drivers, []);
    await employedSince(fleet, "02-01");
    assert.equal((await fleet.admin.client.read(halfYear)).drivers.length, 6);
    await employedSince(fleet, "01-01");
    await assertTooLarge(fleet, halfYear, /1000 driver-days/);
  });

  it("keeps a driver who became an admin, and a defect found after its report's day", async () => {
    const fleet = await server.createFleet();
    const { admin, driver, truck } = fleet;
    const { id: inspectionId } = await inspect(fleet, { signedAt: noon("03-01") });
    const found = sampleDefect({
      vehicleId: truck.id,
      inspectionId,
      foundAt: "2026-03-02T08:00:00Z",
    });
    await driver.client.must("POST", "/defects", found);
    await admin.client.must("PATCH", `/users/${driver.id}`, { role: "admin" });
    const { drivers, defects } = await admin.client.read(WEEK);
    assert.deepEqual(
      [drivers.map(({ user }) => user.id), idsOf(defects)],
      [[driver.id], [found.id]],
    );
  });

  it("holds the most inspections that the limit allows, and one more only in parts", async () => {
    const fleet = await server.createFleet({ vehicles: [{}, {}, { type: "trailer" }] });
    const [first, second, trailer] = idsOf(fleet.vehicles);
    const signed = [];
    const add = async (at) => {
      const rig = at % 2 ? { vehicleId: second } : { vehicleId: first, trailerIds: [trailer] };
      signed.push((await inspect(fleet, { signedAt: noon(`03-0${2 + (at % 3)}`), ...rig })).id);
    };
    await addMany(LIMITS.reportInspections, add);
    assert.deepEqual(
      (await partsOf(fleet, WEEK)).map((it) => it.inspections.length),
      [LIMITS.reportInspections],
    );
    await add(0);
    await assertTooLarge(fleet, WEEK, /1500 inspections/);
    assert.deepEqual(all(await partsOf(fleet, WEEK), "inspections"), signed.sort());
    const byUnit = await partsOf(fleet, `${WEEK}&vehicleIds=${idsOf(fleet.vehicles)}`);
    assert.deepEqual(
      byUnit.map(({ vehicles }) => idsOf(vehicles)),
      [[first, trailer], [second]],
    );
    assert.deepEqual(all(byUnit, "inspections"), signed);
  });

  it("refuses too many photos", async () => {
    const fleet = await server.createFleet();
    const image = await makeJpeg({ width: 8, height: 8 });
    const photo = { image, thumbnail: image, contentHash: "", receivedAt: noon("03-04") };
    for (const count of [LIMITS.reportPhotos / 5, 1]) {
      const { defects } = await inspect(fleet, {
        signedAt: noon("03-04"),
        defects: Array(count).fill({}),
      });
      const fiveOf = ({ id: defectId }) =>
        Array.from({ length: 5 }, () => ({ ...photo, defectId, id: randomUUID() }));
      await insertPhoto(server.db, defects.flatMap(fiveOf));
    }
    await assertTooLarge(fleet, WEEK, /500 photos/);
    // One driver's one day cannot be split, so it is not refused.
    assert.equal(all(await partsOf(fleet, WEEK), "inspections").length, 2);
  });
});

describe("GET /reports/parts", () => {
  it("splits any range by driver, and holds each record once", async () => {
    const fleet = await server.createFleet({ drivers: 8 });
    const { admin, drivers } = fleet;
    await admin.client.must("PATCH", "/fleet", { handOver: true });
    await employedSince(fleet, "01-01");
    const signed = [];
    for (const driver of drivers)
      signed.push(
        await inspect(fleet, {
          driver,
          signedAt: noon("03-04"),
          defects: [{ itemCode: 1, defectId: "2-minor-a" }],
        }),
      );
    await upload(drivers[6], "/countersignatures", {
      inspectionId: signed[0].id,
      signedAt: noon("03-04"),
      signature: sampleSignature,
    });
    const halfYear = "/reports?from=2026-01-01&to=2026-06-30";

    const parts = await partsOf(fleet, halfYear);
    assert.deepEqual(
      parts.map((part) => part.drivers.length),
      [5, 3, 0],
    );
    assert.deepEqual(all(parts, "inspections"), idsOf(signed).sort());
    assert.equal(all(parts, "defects").length, 1);
    const exceptions = await admin.client.readAll(
      `${halfYear.replace("reports", "exceptions")}&limit=200`,
    );
    assert.deepEqual(all(parts, "exceptions"), idsOf(exceptions).sort());

    const withoutSigner = await partsOf(fleet, `${halfYear}&driverIds=${idsOf(drivers.slice(1))}`);
    assert.deepEqual(all(withoutSigner, "inspections"), idsOf(signed).sort());
    const ever = await partsOf(fleet, "/reports?from=1970-01-01&to=8999-12-31");
    assert.deepEqual(
      [ever[0].from, all(ever, "inspections")],
      ["2026-01-01", idsOf(signed).sort()],
    );
  });
});
