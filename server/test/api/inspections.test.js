import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { DAY_MS, HOUR_MS, LATEST_EDITION, LIMITS, sealInspection, toIso, toUnit } from "@tih/rules";
import { sampleInspection } from "@tih/rules/samples";
import {
  assertFields,
  assertReply,
  idsOf,
  inspect,
  repair,
  serverForSuite,
  statusesOf,
} from "../support/suite.js";

const server = await serverForSuite();
const withTrailer = { vehicles: [{}, { type: "trailer" }, {}] };

describe("POST /inspections", () => {
  it("stores the least that a phone may send, and derives the rest", async () => {
    const fleet = await server.createFleet();
    const sent = await inspect(fleet, { defects: [{ note: "Hissing" }] });
    const stored = await fleet.driver.client.read(`/inspections/${sent.id}`);
    assertFields(stored, {
      fleetId: fleet.id,
      driverId: fleet.driver.id,
      driverName: fleet.driver.name,
      operatorName: fleet.name,
      units: [toUnit(fleet.truck)],
      checklistVersion: 1,
      status: "synced",
      hasMajor: true,
      clockAheadMin: 0,
      results: sent.results,
      signature: sent.signature,
      laterDefects: [],
    });
    assertFields(stored.defects[0], {
      severity: "major",
      state: "open",
      note: "Hissing",
      repairedAt: null,
    });
  });

  it("trusts no severity, state or flag that a phone sends", async () => {
    const fleet = await server.createFleet();
    const defects = [{ severity: "minor", state: "repaired", text: "Nothing" }];
    const sent = await inspect(fleet, { defects, hasMajor: false, fleetId: "another" });
    const stored = await fleet.admin.client.read(`/inspections/${sent.id}`);
    assertFields(stored, { hasMajor: true, fleetId: fleet.id });
    assertFields(stored.defects[0], { severity: "major", state: "open" });
  });

  it("stores once a record that is sent eight times at once", async () => {
    const { driver, admin, truck } = await server.createFleet();
    const record = sampleInspection({ vehicleId: truck.id, defects: [{}] });
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => driver.client.post("/inspections", record)),
    );
    assert.deepEqual(statusesOf(replies), [201, ...Array(7).fill(409)]);
    assert.ok(replies.every(({ body }) => body.id === record.id));
    assert.deepEqual(idsOf(await admin.client.readAll("/inspections")), [record.id]);
    assert.deepEqual(idsOf(await admin.client.readAll("/defects")), idsOf(record.defects));
  });

  it("S1: counts as stored the retry of a record whose reply was lost", async () => {
    const { driver, truck } = await server.createFleet();
    const record = sampleInspection({ vehicleId: truck.id });
    server.faults.dropReply({ path: "/inspections", times: 1 });
    await assert.rejects(driver.client.post("/inspections", record));
    assertReply(await driver.client.post("/inspections", record), 409, {
      code: "already_stored",
      id: record.id,
    });
    assert.equal((await driver.client.readAll("/inspections")).length, 1);
  });

  it("knows a retry after a repair and roster edits, whatever the order of its keys", async () => {
    const fleet = await server.createFleet();
    const sent = await inspect(fleet, { defects: [{}] });
    await repair(fleet, sent.defects[0].id);
    await fleet.admin.client.must("PATCH", `/vehicles/${fleet.truck.id}`, { type: "trailer" });
    const reordered = Object.fromEntries(Object.entries(sent).reverse());
    assertReply(await fleet.driver.client.post("/inspections", reordered), 409);
  });

  it("refuses a stored id with other content, or from another driver", async () => {
    const fleet = await server.createFleet();
    const sent = await inspect(fleet);
    const conflict = { code: "id_conflict" };
    assertReply(
      await fleet.driver.client.post("/inspections", { ...sent, odometerKm: 1 }),
      422,
      conflict,
    );
    assertReply(await fleet.drivers[1].client.post("/inspections", sent), 422, conflict);
    assertFields(await fleet.admin.client.read(`/inspections/${sent.id}`), {
      odometerKm: sent.odometerKm,
    });
  });

  it("refuses whole a record that reuses a defect's id, and stores those sent with it", async () => {
    const fleet = await server.createFleet();
    const [{ id }] = (await inspect(fleet, { defects: [{}] })).defects;
    const records = [[{}], [{ id }], [{}]].map((defects) =>
      sampleInspection({ vehicleId: fleet.truck.id, defects }),
    );
    const replies = await Promise.all(
      records.map((it) => fleet.driver.client.post("/inspections", it)),
    );
    assert.deepEqual(
      replies.map((reply) => reply.status),
      [201, 422, 201],
    );
    assertFields(replies[1].body, { code: "id_conflict", field: "defects" });
    assertReply(await fleet.driver.client.get(`/inspections/${records[1].id}`), 404);
  });

  it("S11: takes a record as it was signed after its vehicle was edited and retired", async () => {
    const { driver, admin, truck } = await server.createFleet();
    const names = { driverId: driver.id, driverName: "Name Then", operatorName: "Operator Then" };
    const signed = sealInspection(
      sampleInspection({ vehicleId: truck.id, checklistVersion: 1, ...names }),
      {
        edition: LATEST_EDITION,
        units: [toUnit(truck)],
      },
    );
    await admin.client.must("PATCH", `/vehicles/${truck.id}`, { plate: "NEW1", active: false });
    assertReply(await driver.client.post("/inspections", signed), 201);
    assertFields(await admin.client.read(`/inspections/${signed.id}`), {
      ...names,
      units: [toUnit(truck)],
    });
  });

  it("A6: keeps a record from a clock that runs ahead, and orders it by its receipt", async () => {
    const fleet = await server.createFleet();
    const ahead = await inspect(fleet, { signedAt: Date.now() + 3 * HOUR_MS });
    const later = await inspect(fleet, { signedAt: Date.now() + 1 });
    const listed = await fleet.admin.client.readAll("/inspections");
    assert.deepEqual(idsOf(listed), [later.id, ahead.id]);
    assertFields(listed[1], { signedAt: ahead.signedAt, clockAheadMin: 180 });
  });

  it("keeps text as it was typed, and gives times back in UTC", async () => {
    const fleet = await server.createFleet();
    const remarks = `Nguyễn <b>&"'; drop table users; 🚛`;
    const sent = sampleInspection({ vehicleId: fleet.truck.id, remarks: `${remarks}\0` });
    const times = { startedAt: "2026-01-11T05:50:00-05:00", signedAt: "2026-01-11T06:00:00-05:00" };
    await fleet.driver.client.must("POST", "/inspections", { ...sent, ...times });
    const stored = await fleet.driver.client.read(`/inspections/${sent.id.toUpperCase()}`);
    assertFields(stored, { remarks, signedAt: "2026-01-11T11:00:00.000Z" });
  });
});

describe("a bad inspection", async () => {
  const fleet = await server.createFleet(withTrailer);
  const other = await server.createFleet();
  const good = sampleInspection({ vehicleId: fleet.truck.id, defects: [{}] });
  const withDefect = (fields) => ({ defects: [{ ...good.defects[0], ...fields }] });
  const drawn = (strokes) => ({ signature: { width: 320, height: 160, strokes } });

  for (const [what, field, change] of [
    ["36 items marked", "results", { results: good.results.slice(1) }],
    ["a failed item without a defect", "defects", { defects: [] }],
    ["a defect of another item", "defects.0.defectId", withDefect({ defectId: "16-minor-a" })],
    ["a defect on a unit that is not on it", "defects.0.vehicleId", withDefect({ vehicleId: "x" })],
    ["a note too long", "defects.0.note", withDefect({ note: "n".repeat(LIMITS.noteChars + 1) })],
    [
      "six photos",
      "defects.0.photoIds",
      withDefect({ photoIds: Array.from({ length: 6 }, () => randomUUID()) }),
    ],
    ["another fleet's truck", "vehicleId", { vehicleId: other.truck.id }],
    ["a truck as its trailer", "trailerIds.0", { trailerIds: [fleet.vehicles[2].id] }],
    ["another driver's id", "driverId", { driverId: fleet.drivers[1].id }],
    ["an unknown checklist version", "checklistVersion", { checklistVersion: 99 }],
    ["a fraction of a km", "odometerKm", { odometerKm: 12.5 }],
    ["a time without an offset", "signedAt", { signedAt: "2026-01-11T06:00:00" }],
    ["markup for a signature", "signature", { signature: "<svg onload=alert(1)>" }],
    [
      "too many signature points",
      "signature",
      drawn([Array(LIMITS.signaturePoints + 1).fill([1, 2])]),
    ],
    ["an id that is not a UUID", "id", { id: "1" }],
  ]) {
    it(`with ${what} is refused at ${field}, and nothing is stored`, async () => {
      assertReply(await fleet.driver.client.post("/inspections", { ...good, ...change }), 422, {
        field,
      });
      assert.deepEqual(await fleet.admin.client.readAll("/inspections"), []);
      assert.deepEqual(await fleet.admin.client.readAll("/defects"), []);
    });
  }

  it("that is not a JSON object gets a 4xx, however deep it nests", async () => {
    const post = (body, headers) => fleet.driver.client.post("/inspections", body, headers);
    for (const body of ["{", undefined])
      assertReply(await post(body), 400, { code: "bad_request" });
    assertReply(await post("a=1", { "content-type": "application/xml" }), 415);
    for (const body of ["null", "[]", "[".repeat(100_000) + "]".repeat(100_000)]) {
      assertReply(await post(body), 422);
    }
  });

  it("over the size limit is refused with 413", async () => {
    const reply = await fleet.driver.client.post("/inspections", {
      ...good,
      pad: "x".repeat(LIMITS.bodyBytes),
    });
    assertReply(reply, 413, { code: "too_large" });
  });
});

describe("GET /inspections", () => {
  it("gives a unit's or a driver's reports alike in pages of any size", async () => {
    const fleet = await server.createFleet({ vehicles: [{}, {}, { type: "trailer" }] });
    const [first, second, trailer] = idsOf(fleet.vehicles);
    const start = Date.now();
    for (let count = 0; count < 9; count += 1) {
      await inspect(fleet, {
        driver: fleet.drivers[count < 4 ? 0 : 1],
        vehicleId: count % 3 ? first : second,
        trailerIds: count % 4 ? [trailer] : [],
        // In pairs, so that a page can end between two of the same time.
        signedAt: toIso(start - Math.floor(count / 2) * DAY_MS),
      });
    }
    const other = `driverId=${fleet.drivers[1].id}`;
    for (const [filter, count] of [
      [`vehicleId=${first}`, 6],
      [`vehicleId=${trailer}`, 6],
      [other, 5],
      [`vehicleId=${first}&${other}`, 4],
      [`vehicleId=${trailer}&q=AB102`, 2],
    ]) {
      const list = async (limit) =>
        idsOf(await fleet.admin.client.readAll(`/inspections?${filter}&limit=${limit}`));
      const whole = await list(50);
      assert.equal(whole.length, count, filter);
      for (const limit of [1, 2, 5]) assert.deepEqual(await list(limit), whole, filter);
    }
  });

  it("S8: puts the latest signed first, not the latest to arrive", async () => {
    const fleet = await server.createFleet();
    const tuesday = await inspect(fleet, { signedAt: Date.now() - DAY_MS, odometerKm: 900 });
    const monday = await inspect(fleet, { signedAt: Date.now() - 2 * DAY_MS, odometerKm: 500 });
    assert.deepEqual(idsOf(await fleet.driver.client.readAll("/inspections")), [
      tuesday.id,
      monday.id,
    ]);
    const { inspections, vehicles } = await fleet.driver.client.read("/sync/bootstrap");
    assert.equal(inspections[0].id, tuesday.id);
    assert.deepEqual(vehicles[0].lastOdometer, { km: 900, at: tuesday.signedAt });
  });

  it("pages through records signed in the same instant, each once, without their bulk", async () => {
    const fleet = await server.createFleet();
    const signedAt = Date.now() - HOUR_MS;
    const sent = await Promise.all(Array.from({ length: 7 }, () => inspect(fleet, { signedAt })));
    const listed = await fleet.admin.client.readAll("/inspections?limit=2");
    assert.deepEqual(idsOf(listed).sort(), idsOf(sent).sort());
    assertFields(listed[0], { results: undefined, signature: undefined });
    assertReply(await fleet.admin.client.get("/inspections?after=nonsense"), 422, {
      field: "after",
    });
    assertReply(await fleet.admin.client.get("/inspections?limit=201"), 422, { field: "limit" });
  });

  it("filters by any unit, by driver, by the fleet's day and by words", async () => {
    const fleet = await server.createFleet({
      ...withTrailer,
      drivers: [{}, { name: "Sample Nguyễn" }],
    });
    const [, trailer, secondTruck] = fleet.vehicles;
    const customer = "customer:QC:XYZ9";
    const evening = await inspect(fleet, {
      signedAt: "2026-03-02T04:30:00Z",
      trailerIds: [trailer.id, customer],
    });
    const morning = await inspect(fleet, {
      signedAt: "2026-03-02T12:00:00Z",
      vehicleId: secondTruck.id,
      driver: fleet.drivers[1],
    });
    for (const [query, expected] of [
      [`vehicleId=${trailer.id}`, [evening]],
      [`vehicleId=${customer}`, [evening]],
      [`vehicleId=${secondTruck.id}`, [morning]],
      [`driverId=${fleet.drivers[1].id}`, [morning]],
      ["from=2026-03-01&to=2026-03-01", [evening]],
      ["from=2026-03-02", [morning]],
      [`to=${toIso(evening.signedAt)}`, [evening]],
      ["q=NGUYEN", [morning]],
      ["q=ab-102 sample", [evening]],
      ["q=%25", []],
      ["q=&vehicleId=", [morning, evening]],
    ]) {
      assert.deepEqual(
        idsOf(await fleet.admin.client.readAll(`/inspections?${query}`)),
        idsOf(expected),
        query,
      );
    }
    assertReply(await fleet.admin.client.get("/inspections?from=yesterday"), 422, {
      field: "from",
    });
  });

  it("keeps apart two fleets that tow the same customer's trailer", async () => {
    const fleets = [await server.createFleet(), await server.createFleet()];
    const customer = "customer:ON:SHARED1";
    const sent = await inspect(fleets[0], {
      trailerIds: [customer],
      defects: [{ vehicleId: customer }],
    });
    const seen = (fleet, list) => fleet.admin.client.readAll(`/${list}?vehicleId=${customer}`);
    assert.deepEqual(idsOf(await seen(fleets[0], "defects")), idsOf(sent.defects));
    assert.deepEqual(
      [await seen(fleets[1], "inspections"), await seen(fleets[1], "defects")],
      [[], []],
    );
  });

  it("draws the signature as an image from its numbers", async () => {
    const fleet = await server.createFleet();
    const sent = await inspect(fleet, {
      signature: {
        width: 90,
        height: 40,
        strokes: [
          [
            [1, 2],
            [30, 4],
          ],
        ],
      },
    });
    const { headers, body } = await fleet.driver.client.get(`/inspections/${sent.id}/signature`);
    assert.match(headers.get("content-type"), /^image\/svg\+xml/);
    assert.match(String(body), /^<svg .*viewBox="0 0 90 40".*L30 4/);
  });
});
