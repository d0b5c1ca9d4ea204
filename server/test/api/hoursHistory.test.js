import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { addDays, hoursSection, toIso, toMs } from "@tih/rules";
import {
  assertFields,
  assertReply,
  idsOf,
  inspect,
  serverWithClock,
  upload,
} from "../support/suite.js";

const [CYCLE_1, CYCLE_2] = ["c1_70_7", "c2_120_14"];
const date = (day) => addDays("2026-11-09", day);
const at = (day, time) => toIso(`${date(day)}T${time}-05:00`);
const server = await serverWithClock(at(0, "05:00"));

async function newFleet() {
  await server.travelTo(at(0, "05:00"));
  const fleet = await server.createFleet();
  const { admin, driver } = fleet;
  const path = `/users/${driver.id}`;
  return {
    fleet,
    admin,
    driver,
    path,
    goTo: (day, time) => server.travelTo(at(day, time), admin),
    edit: (changes) => admin.client.must("PATCH", path, changes),
    logs: async (from, to) =>
      (await admin.client.read(`${path}/logs?from=${date(from)}&to=${date(to)}`)).items,
    async drive(firstDay, lastDay, until = "16:00") {
      await driver.client.signIn(driver);
      for (let day = firstDay; day <= lastDay; day += 1) {
        await upload(driver, "/duty-events", { status: "driving", at: at(day, "05:30") });
        await upload(driver, "/duty-events", { status: "off", at: at(day, until) });
      }
    },
  };
}

const column = (days, field) => days.map((day) => day[field]);

describe("a driver's days", () => {
  it("keep their cycle and violation after a change, which gives no hours before 36 h of rest", async () => {
    const { admin, driver, goTo, edit, logs, drive } = await newFleet();
    await goTo(7, "17:00");
    await drive(0, 7);
    const before = await logs(0, 7);
    assertFields(before[7], {
      date: date(7),
      cycle: CYCLE_1,
      logMode: "logbook",
      onDutyMin: 630,
      violations: ["cycle"],
    });
    assertFields(await edit({ cycle: CYCLE_2 }), { cycle: CYCLE_2 });
    assert.deepEqual(await logs(0, 7), before);
    assertFields((await admin.client.read("/dashboard")).overHours[0], {
      id: driver.id,
      drivingRemainingMin: 0,
      violationsToday: ["cycle"],
    });
    await goTo(12, "09:00");
    assert.deepEqual(column(await logs(7, 9), "cycle"), [CYCLE_1, CYCLE_1, CYCLE_2]);
  });

  it("date a change of cycle that waited for longer than the days asked for", async () => {
    const { goTo, edit, logs, drive } = await newFleet();
    await goTo(1, "09:00");
    await edit({ cycle: CYCLE_2 });
    await goTo(130, "17:00");
    await drive(0, 70, "08:00");
    await drive(73, 130, "08:00");
    assert.deepEqual(column(await logs(69, 73), "cycle"), [
      CYCLE_1,
      CYCLE_1,
      CYCLE_2,
      CYCLE_2,
      CYCLE_2,
    ]);
    assert.deepEqual(column(await logs(130, 130), "cycle"), [CYCLE_2]);
  });

  it("export the same pages after a change of log mode, terminal, name and licence, and none after a deactivation", async () => {
    const { fleet, admin, driver, goTo, edit, logs, drive } = await newFleet();
    await goTo(8, "09:00");
    await drive(0, 2);
    async function pages(to) {
      const range = { from: date(0), to: date(to) };
      const { drivers } = await admin.client.read(
        `/reports?from=${range.from}&to=${range.to}&driverIds=${driver.id}`,
      );
      return String(
        hoursSection(drivers[0], { ...range, timezone: fleet.timezone, now: toMs(server.now()) }),
      );
    }
    const before = await pages(6);
    await edit({ logMode: "exempt160", homeTerminal: "Barrie yard" });
    await edit({ name: "Sample Again", licenceNumber: "S2" });
    await edit({ logMode: "logbook", active: false });
    await goTo(12, "09:00");
    assert.equal(await pages(6), before);
    assert.equal((await pages(12)).match(/<svg/g).length, 9);
    assert.deepEqual(column(await logs(7, 12), "date"), [date(7), date(8)]);

    async function driversOn(day) {
      const { drivers } = await admin.client.read(`/reports?from=${date(day)}&to=${date(day)}`);
      return drivers.map(({ user }) => user.id);
    }
    assert.deepEqual(await driversOn(8), idsOf(fleet.drivers));
    assert.deepEqual(await driversOn(9), [fleet.drivers[1].id]);
  });

  it("keep the name and licence number that the driver had on each", async () => {
    const { admin, driver, goTo, edit, logs } = await newFleet();
    await goTo(1, "09:00");
    await edit({ name: "Sample Renamed", licenceNumber: "S2" });
    const days = await logs(0, 1);
    assert.deepEqual(column(days, "driverName"), [driver.name, "Sample Renamed"]);
    assert.deepEqual(column(days, "licenceNumber"), [null, "S2"]);
    const table = await admin.client.read(`/exports/hours.csv?from=${date(0)}&to=${date(0)}`);
    assert.ok(table.includes(driver.name));
  });

  it("change with a backdating, which needs a reason and is shown on them", async () => {
    const { admin, path, goTo, logs, drive } = await newFleet();
    await goTo(7, "17:00");
    await drive(0, 7);
    const mend = { setting: "cycle", value: CYCLE_2, from: date(0), reason: "Set up wrongly" };
    const post = (fields) => admin.client.post(`${path}/backdatings`, { ...mend, ...fields });
    for (const bad of [
      { reason: " " },
      { from: date(8) },
      { value: "c3" },
      { setting: "active" },
    ]) {
      assertReply(await post(bad), 422, { field: Object.keys(bad)[0] });
    }
    assertReply(await post(), 200, { cycle: CYCLE_2 });
    const [day] = await logs(7, 7);
    assertFields(day, { cycle: CYCLE_2, violations: ["cycle2_70h"] });
    assertFields(day.backdatings[0], { was: CYCLE_1, reason: mend.reason, madeByName: admin.name });
  });

  it("name the units and odometer of that day's inspections", async () => {
    const { fleet, logs } = await newFleet();
    await inspect(fleet, { signedAt: at(0, "04:30"), odometerKm: 412_330 });
    const [{ unit, readings }] = (await logs(0, 0))[0].units;
    assert.deepEqual([unit.id, readings[0].odometerKm], [fleet.truck.id, 412_330]);
  });

  it("are refused for a range that is backwards, too long or missing", async () => {
    const { admin, path } = await newFleet();
    for (const query of [
      `from=${date(1)}&to=${date(0)}`,
      `from=${date(-186)}&to=${date(0)}`,
      `from=${date(0)}`,
    ]) {
      assertReply(await admin.client.get(`${path}/logs?${query}`), 422, { field: "to" });
    }
  });
});

describe("the database", () => {
  it("refuses to change or delete a dated setting", async () => {
    await (await newFleet()).edit({ cycle: CYCLE_2 });
    const { db } = server;
    await assert.rejects(
      db.updateTable("settingChanges").set({ value: "1" }).execute(),
      /cannot be changed/,
    );
    await assert.rejects(db.deleteFrom("settingChanges").execute(), /cannot be changed/);
  });
});
