import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { sampleDefect, sampleSignature } from "@tih/rules/samples";
import { assertFields, assertReply, inspect, serverWithClock, upload } from "../support/suite.js";

/** A time in March 2020 at the fleet's terminal, whose clocks never change. */
const at = (when) => `2020-03-${when.replace(" ", "T")}${when.length === 8 ? ":00" : ""}-06:00`;
const NOW = at("31 12:00");
const MINOR = { itemCode: 1, defectId: "2-minor-a" };
const server = await serverWithClock(NOW);

async function newFleet(options) {
  await server.travelTo(NOW);
  const fleet = await server.createFleet({ timezone: "America/Regina", ...options });
  const { admin, driver } = fleet;
  return Object.assign(fleet, {
    sign: (when, fields) => inspect(fleet, { signedAt: at(when), ...fields }),
    async drive(from, to, who = driver) {
      await upload(who, "/duty-events", { status: "driving", at: at(from) });
      await upload(who, "/duty-events", { status: "off", at: at(to) });
    },
    punch: (from, to) => upload(driver, "/shift-punches", { inAt: at(from), outAt: to && at(to) }),
    close: ({ defects: [{ id }] }, when, fields) =>
      upload(admin, `/defects/${id}/actions`, {
        kind: "repaired",
        at: at(when),
        note: "Done",
        ...fields,
      }),
    list: (kind = "", range = "from=2020-03-01&to=2020-03-31") =>
      admin.client.readAll(`/exceptions?${range}&kind=${kind}`),
    /** The day of the month and these fields of each exception of a kind. */
    found: async (kind, ...fields) =>
      (await fleet.list(kind)).map((it) => [
        Number(it.date.slice(8)),
        ...fields.map((field) => it[field]),
      ]),
  });
}

describe("worked_without_inspection", () => {
  const KIND = "worked_without_inspection";

  it("is driving outside the driver's own reports, and a late upload clears it", async () => {
    const { sign, drive, found, drivers } = await newFleet();
    await sign("02 06:00:40");
    await drive("02 06:00:50", "02 10:00");
    await drive("03 05:00", "03 08:01");
    await sign("05 05:00", { driver: drivers[1] });
    await drive("05 06:00", "05 07:00");
    await drive("07 06:00", "07 09:00");
    await sign("07 08:00");
    assert.deepEqual(await found(KIND, "minutes"), [
      [7, 120],
      [5, 60],
      [3, 120],
    ]);
    await sign("05 05:30");
    assert.deepEqual(await found(KIND), [[7], [3]]);
  });

  it("is a punched shift with no report, though not the minutes before the walk-around", async () => {
    const { sign, punch, found } = await newFleet({ drivers: [{ logMode: "exempt160" }] });
    await punch("02 06:00", "02 16:00");
    await sign("02 06:20");
    await punch("03 06:00", "03 16:00");
    await punch("09 20:00", "10 05:00");
    await sign("10 00:30");
    await punch("31 11:00");
    assert.deepEqual(await found(KIND, "minutes"), [[3, 600]]);
  });

  it("is covered by a countersignature until the report runs out", async () => {
    const { admin, driver, drivers, sign, drive, found } = await newFleet();
    await admin.client.must("PATCH", "/fleet", { handOver: true });
    const { id } = await sign("30 04:00", { driver: drivers[1] });
    await upload(driver, "/countersignatures", {
      inspectionId: id,
      signedAt: at("30 07:00"),
      signature: sampleSignature,
    });
    await drive("30 07:00", "30 12:00");
    await drive("31 03:00", "31 05:00");
    assert.deepEqual(await found(KIND, "minutes"), [[31, 60]]);
  });
});

describe("used_with_major", () => {
  const KIND = "used_with_major";

  it("is driving on a flagged unit, not after its repair or on another truck", async () => {
    const { sign, drive, close, list, found, vehicles, driver } = await newFleet();
    const flagged = await sign("02 06:00", { defects: [{}] });
    await drive("02 07:00", "02 09:30");
    await close(flagged, "02 09:00");
    await sign("04 06:00", { defects: [{}] });
    await sign("04 06:30", { vehicleId: vehicles[1].id });
    await drive("04 07:00", "04 12:00");
    assert.deepEqual(await found(KIND, "minutes"), [[2, 120]]);
    const [exception] = await list(KIND);
    assertFields(exception, { driverId: driver.id, vehicleId: vehicles[0].id });
    assert.equal(exception.defect.id, flagged.defects[0].id);
  });

  it("counts a towed trailer, and leaves time to stop for a defect found on the road", async () => {
    const { sign, drive, found, driver } = await newFleet({ vehicles: [{}, { type: "trailer" }] });
    for (const [day, stopped] of [
      ["02", "10:10"],
      ["04", "11:15"],
    ]) {
      const vehicleId = `customer:ON:T${day}`;
      const { id } = await sign(`${day} 06:00`, { trailerIds: [vehicleId] });
      await drive(`${day} 07:00`, `${day} ${stopped}`);
      await driver.client.must(
        "POST",
        "/defects",
        sampleDefect({ vehicleId, inspectionId: id, foundAt: at(`${day} 10:00`) }),
      );
    }
    assert.deepEqual(await found(KIND, "vehicleId", "minutes"), [[4, "customer:ON:T04", 60]]);
  });

  it("is not the time between a repair and its reopening", async () => {
    const { sign, drive, close, found } = await newFleet();
    const flagged = await sign("02 06:00", { odometerKm: 1000, defects: [{}] });
    await drive("02 07:00", "02 18:00");
    await close(flagged, "02 08:00");
    await sign("02 12:00", { odometerKm: 1400 });
    await close(flagged, "02 17:00", { kind: "reopened" });
    assert.deepEqual(await found(KIND, "minutes"), [
      [2, 60],
      [2, 45],
    ]);
  });

  it("follows a repair record that corrects the time and odometer of an earlier one", async () => {
    const { sign, drive, close, found } = await newFleet();
    const flagged = await sign("02 06:00", { odometerKm: 1000, defects: [{}] });
    await drive("02 07:00", "02 18:00");
    await close(flagged, "02 08:00", { odometerKm: 10_000 });
    await close(flagged, "03 09:00", { kind: "reopened" });
    await close(flagged, "03 09:05", { doneAt: at("02 09:00"), odometerKm: 1000 });
    assert.deepEqual(await found(KIND, "minutes"), [[2, 120]]);
  });

  it("is an odometer that advanced before the repair", async () => {
    const { sign, close, found } = await newFleet();
    await sign("01 06:00", { odometerKm: 900 });
    const flagged = await sign("02 06:00", { odometerKm: 1000, defects: [{}] });
    await sign("03 06:00", { odometerKm: 1001 });
    await sign("04 06:00", { odometerKm: 1301 });
    await close(flagged, "05 06:00", { odometerKm: 1351 });
    await sign("06 06:00", { odometerKm: 2000 });
    assert.deepEqual(await found(KIND, "distanceKm"), [
      [5, 50],
      [4, 300],
    ]);
  });
});

it("minor_overdue stands from the 15th day until the repair", async () => {
  const { sign, close, list, found, vehicles } = await newFleet({ vehicles: 4 });
  const on = (index, when) => sign(when, { vehicleId: vehicles[index].id, defects: [MINOR] });
  await on(0, "02 06:00");
  await on(0, "10 06:00");
  await close(await on(1, "03 06:00"), "20 06:00");
  await close(await on(2, "03 06:00"), "17 06:00");
  await on(3, "17 12:30");
  assert.deepEqual(await found("minor_overdue", "vehicleId", "days"), [
    [17, vehicles[1].id, 17],
    [16, vehicles[0].id, 29],
  ]);
  const lastWeek = await list("minor_overdue", "from=2020-03-25&to=2020-03-31");
  assert.deepEqual(
    lastWeek.map(({ date, vehicleId }) => [date, vehicleId]),
    [["2020-03-25", vehicles[0].id]],
  );
  assert.deepEqual(await list("minor_overdue", "from=2020-03-01&to=2020-03-15"), []);
});

it("finds violations, uncertified logs and open punches, also of someone who has left", async () => {
  const { admin, driver, drivers, drive, found } = await newFleet({
    drivers: [{}, { logMode: "exempt160" }],
  });
  await drive("29 05:00", "29 18:30");
  await upload(driver, "/day-certifications", { date: "2020-03-29", certifiedAt: at("30 08:00") });
  const punch = await upload(drivers[1], "/shift-punches", { inAt: at("30 19:00") });
  await admin.client.must("PATCH", `/users/${driver.id}`, { active: false });
  assert.deepEqual(await found("hours_violation", "driverId"), [[29, driver.id]]);
  assert.deepEqual(await found("uncertified_log", "driverId"), [[30, driver.id]]);
  assert.deepEqual(await found("open_punch", "driverId"), [[30, drivers[1].id]]);
  await drivers[1].client.must("POST", "/shift-punches", { ...punch, outAt: at("31 03:00") });
  assert.deepEqual(await found("open_punch"), []);
});

it("pages, searches and takes any range", async () => {
  const { admin, drivers, drive, sign, list } = await newFleet({ drivers: 3 });
  for (const driver of drivers) await drive("27 06:00", "27 08:00", driver);
  await sign("01 06:00", { defects: [MINOR] });
  const whole = await list();
  assert.equal(whole.length, 1 + 3 * 5);
  assert.deepEqual(await list("", "from=1970-01-01&to=8999-12-31&limit=4"), whole);
  assert.equal((await list("", "from=2020-03-01&to=2020-03-31&q=driver 2")).length, 5);
  for (const after of ["x", "nobody.0"]) {
    assertReply(
      await admin.client.get(`/exceptions?from=2020-03-01&to=2020-03-31&after=${after}`),
      422,
      { field: "after" },
    );
  }
});

describe("a note on an exception", () => {
  const MARCH = "from=2020-03-01&to=2020-03-31";

  async function noted() {
    const fleet = await newFleet({ drivers: [{ logMode: "exempt160" }] });
    await fleet.punch("02 06:00", "02 16:00");
    await fleet.punch("04 06:00", "04 16:00");
    const [exception] = await fleet.list();
    const note = await upload(fleet.admin, "/exception-notes", {
      at: NOW,
      note: "Spoken to",
      exception,
    });
    return { ...fleet, exception, note };
  }

  it("is stored once, counted, and stays in the audit after the exception clears", async () => {
    const { admin, list, sign, exception, note } = await noted();
    assertReply(await admin.client.post("/exception-notes", note), 409);
    assertReply(
      await admin.client.post("/exception-notes", { ...note, id: randomUUID(), note: " " }),
      422,
      { field: "note" },
    );
    const notes = [{ id: note.id, at: server.now(), note: "Spoken to", authorName: admin.name }];
    assert.deepEqual(await list("", `${MARCH}&noted=true`), [{ ...exception, notes }]);
    assert.deepEqual(await admin.client.read(`/exceptions/count?${MARCH}`), {
      total: 2,
      withoutNote: 1,
    });
    await sign("04 06:10");
    const { exceptions } = await admin.client.read(`/reports?${MARCH}`);
    assert.deepEqual(
      exceptions.map((it) => [it.date, it.cleared, it.notes]),
      [
        ["2020-03-02", undefined, []],
        ["2020-03-04", true, notes],
      ],
    );
    await assert.rejects(
      server.db.updateTable("exceptionNotes").set({ note: "" }).execute(),
      /cannot be changed/,
    );
  });

  it("is not seen by another fleet that names the same exception", async () => {
    const { list, exception } = await noted();
    const other = await server.createFleet();
    await upload(other.admin, "/exception-notes", {
      at: NOW,
      note: "Ours",
      exception: { ...exception, driverId: null },
    });
    assert.deepEqual(
      (await list())[0].notes.map(({ note }) => note),
      ["Spoken to"],
    );
  });
});
