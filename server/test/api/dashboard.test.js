import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { assertFields, idsOf, inspect, repair, serverWithClock, upload } from "../support/suite.js";

// Late in the fleet's evening, when it is already tomorrow in UTC.
const at = (time, day = "10") => `2026-06-${day}T${time}:00-04:00`;
const server = await serverWithClock(at("22:00"));

describe("GET /dashboard", () => {
  it("lists active drivers with no inspection in the fleet's day, those who worked first", async () => {
    const drivers = ["Ada", "Ben", "Cy", "Di"].map((name) => ({ name: `${name} Sample` }));
    const fleet = await server.createFleet({ drivers });
    const [ada, ben, cy, di] = fleet.drivers;
    const lastNight = await inspect(fleet, { driver: ada, signedAt: at("23:59", "09") });
    await inspect(fleet, { driver: ben, signedAt: at("00:00") });
    await upload(cy, "/shift-punches", { inAt: at("08:00"), outAt: at("12:00") });
    await fleet.admin.client.must("PATCH", `/users/${di.id}`, { active: false });
    const { date, counts, noInspection } = await fleet.admin.client.read("/dashboard");
    assert.deepEqual([date, counts.noInspection], ["2026-06-10", 2]);
    assert.deepEqual(noInspection, [
      { id: cy.id, name: cy.name, workedToday: true, lastInspectionAt: null },
      { id: ada.id, name: ada.name, workedToday: false, lastInspectionAt: lastNight.signedAt },
    ]);
  });

  it("counts open alerts and pending deletion requests", async () => {
    const fleet = await server.createFleet();
    const horn = { itemCode: 8, defectId: "16-minor-a" };
    const left = { position: { side: "left" } };
    const { defects } = await inspect(fleet, { defects: [{}, left, horn], signedAt: at("06:00") });
    await inspect(fleet, {
      defects: [{ continuesDefectId: defects[0].id }],
      signedAt: at("07:00"),
    });
    await repair(fleet, defects[1].id);
    await fleet.driver.client.must("POST", "/deletion-requests");
    const dashboard = await fleet.admin.client.read("/dashboard");
    assertFields(dashboard.counts, { openMajor: 1, openMinor: 1 });
    assert.equal(dashboard.pendingDeletionRequests, 1);
  });

  it("A6: is not upset by records from clocks that are centuries out", async () => {
    const { admin, driver } = await server.createFleet();
    for (const time of ["1970-01-01T00:00:00Z", "8999-12-31T00:00:00Z"]) {
      await upload(driver, "/duty-events", { status: "off", at: time });
      await upload(driver, "/shift-punches", { inAt: time, outAt: time });
      await upload(driver, "/prior-hours", {
        recordedAt: time,
        days: [{ date: "9999-12-31", onDutyMin: 1 }],
      });
    }
    assertFields((await admin.client.read("/dashboard")).counts, { overHours: 0 });
  });

  it("lists drivers over their hours, by the log as corrected and by punches", async () => {
    const fleet = await server.createFleet({ drivers: 3 });
    const [driving, corrected, punched] = fleet.drivers;
    await upload(driving, "/duty-events", { status: "driving", at: at("08:30") });
    const mistake = await upload(corrected, "/duty-events", { status: "driving", at: at("08:30") });
    await upload(corrected, "/duty-events", {
      status: "driving",
      at: at("18:30"),
      editedFrom: mistake.id,
    });
    await upload(punched, "/shift-punches", { inAt: at("07:00") });
    const { counts, overHours } = await fleet.admin.client.read("/dashboard");
    assert.deepEqual([counts.overHours, idsOf(overHours)], [2, [driving.id, punched.id]]);
    assert.ok(overHours[0].violationsToday.includes("daily_driving"));
    assertFields(overHours[1], { violationsToday: [], drivingRemainingMin: 0 });
    assert.ok(overHours[1].exceeded.includes("daily_on_duty"));
  });
});
