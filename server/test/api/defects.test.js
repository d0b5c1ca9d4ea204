import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { HOUR_MS, toIso } from "@tih/rules";
import { sampleDefect } from "@tih/rules/samples";
import * as fc from "fast-check";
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
const started = Date.now();
const hoursAgo = (hours) => toIso(started - hours * HOUR_MS);
const HORN = { itemCode: 8, defectId: "16-minor-a" };
const LEFT = { position: { side: "left" } };

/** Signs a report with one defect, a major one unless told, and returns the defect's id. */
const report = async (fleet, hours, defect = {}, driver = undefined) =>
  (await inspect(fleet, { signedAt: hoursAgo(hours), defects: [defect], driver })).defects[0].id;

const alertsOf = async (fleet, state = "open") =>
  (await fleet.admin.client.readAll(`/defects?state=${state}&limit=2`)).map((it) => [
    it.id,
    it.timesReported,
  ]);

const openMajorCount = async ({ driver, truck }) =>
  (await driver.client.read(`/vehicles/${truck.id}`)).openMajorCount;

describe("alerts", () => {
  it("are listed major first, then newest, and can be filtered", async () => {
    const fleet = await server.createFleet();
    const oldMajor = await report(fleet, 9);
    const oldMinor = await report(fleet, 8, { ...HORN, note: "Weak honk" });
    const newMajor = await report(fleet, 7, LEFT);
    const newMinor = await report(fleet, 6, { ...HORN, ...LEFT });
    const listed = async (query) =>
      idsOf(await fleet.admin.client.readAll(`/defects?limit=1&${query}`));
    assert.deepEqual(await listed("state=open"), [newMajor, oldMajor, newMinor, oldMinor]);
    assert.deepEqual(await listed("severity=minor"), [newMinor, oldMinor]);
    assert.deepEqual(await listed("q=honk"), [oldMinor]);
    assert.deepEqual(await listed(`vehicleId=${fleet.vehicles[1].id}`), []);
  });

  it("gather the reports of one fault from phones that knew nothing of each other", async () => {
    const fleet = await server.createFleet();
    const first = await report(fleet, 3, LEFT);
    await report(fleet, 4, LEFT, fleet.drivers[1]);
    assert.deepEqual(await alertsOf(fleet), [[first, 2]]);
    assertFields((await fleet.admin.client.readAll("/defects"))[0], LEFT);
  });

  it('keep reports of "Something else" apart unless one continues the other', async () => {
    const fleet = await server.createFleet();
    const other = { itemCode: 8, defectId: "other", note: "Rattles" };
    const first = await report(fleet, 5, other);
    const second = await report(fleet, 4, other);
    const again = await report(fleet, 3, { ...other, continuesDefectId: first });
    await report(fleet, 2, { ...other, continuesDefectId: again });
    assert.deepEqual(await alertsOf(fleet), [
      [second, 1],
      [first, 3],
    ]);
  });

  it("flag a unit until its last major defect is repaired", async () => {
    const fleet = await server.createFleet();
    const [first, second] = [
      await report(fleet, 3),
      await report(fleet, 2, LEFT),
      await report(fleet, 1, HORN),
    ];
    assert.equal(await openMajorCount(fleet), 2);
    await repair(fleet, second, { repairedAt: hoursAgo(1) });
    assert.equal(await openMajorCount(fleet), 1);
    await repair(fleet, first);
    assert.equal(await openMajorCount(fleet), 0);
    assert.deepEqual(await alertsOf(fleet, "repaired"), [
      [first, 1],
      [second, 1],
    ]);
  });

  it("record who repaired them first, and keep a second note but not a retry", async () => {
    const fleet = await server.createFleet();
    const id = await report(fleet, 1);
    const repaired = await repair(fleet, id, { repairNote: "First" });
    assertFields(repaired, {
      id,
      state: "repaired",
      repairedBy: fleet.admin.id,
      repairedByName: "Sample Admin",
    });
    assert.deepEqual(await repair(fleet, id, { repairNote: "Second" }), repaired);
    await repair(fleet, id, { repairNote: "First" });
    const { actions } = await fleet.admin.client.read(`/defects/${id}`);
    assert.deepEqual(
      actions.map((it) => it.note),
      ["First", "Second"],
    );
  });

  it("need a repair note, and are not reopened by PATCH", async () => {
    const fleet = await server.createFleet();
    const path = `/defects/${await report(fleet, 1)}`;
    const patch = (body) => fleet.admin.client.patch(path, body);
    assertReply(await patch({ state: "repaired", repairNote: " " }), 422, { field: "repairNote" });
    assertReply(await patch({ state: "open", repairNote: "x" }), 422, { field: "state" });
  });

  it("are never repaired before they were found, nor in the future", async () => {
    const fleet = await server.createFleet();
    assertFields(await repair(fleet, await report(fleet, 2), { repairedAt: hoursAgo(50) }), {
      repairedAt: hoursAgo(2),
    });
    const { repairedAt } = await repair(fleet, await report(fleet, 2), {
      repairedAt: hoursAgo(-50),
    });
    assert.ok(repairedAt <= toIso(Date.now()));
  });
});

describe('"Still there"', () => {
  it("joins the alert, and one repair closes every report of it", async () => {
    const fleet = await server.createFleet();
    const first = await report(fleet, 5);
    const again = await report(fleet, 4, { continuesDefectId: first }, fleet.drivers[1]);
    assert.deepEqual(await alertsOf(fleet), [[first, 2]]);
    assert.equal(await openMajorCount(fleet), 1);
    assertFields(await repair(fleet, again), { id: again, alertId: first });
    const { reports } = await fleet.admin.client.read(`/defects/${first}`);
    assert.deepEqual(
      reports.map((it) => [it.id, it.state]),
      [
        [first, "repaired"],
        [again, "repaired"],
      ],
    );
  });

  it("dated before the repair and sent after it raises the flag again, beside that repair", async () => {
    const fleet = await server.createFleet();
    const first = await report(fleet, 5);
    await repair(fleet, first);
    const late = await report(fleet, 4, { continuesDefectId: first });
    assert.equal(await openMajorCount(fleet), 1);
    for (const id of [first, late]) {
      const { reports, actions } = await fleet.admin.client.read(`/defects/${id}`);
      assert.deepEqual(
        [reports.map((it) => it.state), actions.map((it) => it.covers)],
        [["repaired", "open"], [[first]]],
      );
    }
  });

  it("with no position, as an old phone sends it, joins the alert that has one", async () => {
    const fleet = await server.createFleet();
    const left = await report(fleet, 5, LEFT);
    await report(fleet, 4, { continuesDefectId: left });
    const right = await report(fleet, 3, { continuesDefectId: left, position: { side: "right" } });
    assert.deepEqual(await alertsOf(fleet), [
      [right, 1],
      [left, 2],
    ]);
  });

  it("signed after the repair opens anew, and the next one joins it", async () => {
    const fleet = await server.createFleet();
    const first = await report(fleet, 5);
    await repair(fleet, first, { repairedAt: hoursAgo(4) });
    const reopened = await report(fleet, 2, { continuesDefectId: first });
    await report(fleet, 3, { continuesDefectId: first });
    assert.deepEqual(await alertsOf(fleet), [[reopened, 2]]);
    assert.deepEqual(await alertsOf(fleet, "repaired"), [[first, 1]]);
  });

  it("stays open when a repair from before it arrives late, however often that is sent", async () => {
    const fleet = await server.createFleet();
    const first = await report(fleet, 5);
    const after = await report(fleet, 2, { continuesDefectId: first });
    await repair(fleet, first, { repairedAt: hoursAgo(3) });
    await repair(fleet, first, { repairedAt: hoursAgo(3) });
    assert.deepEqual(await alertsOf(fleet), [[after, 1]]);
  });

  it("leaves open an original that arrives after its repair", async () => {
    const fleet = await server.createFleet();
    const first = randomUUID();
    const again = await report(fleet, 4, { continuesDefectId: first });
    await repair(fleet, again);
    await report(fleet, 5, { id: first });
    assert.deepEqual(
      [await alertsOf(fleet), await alertsOf(fleet, "repaired")],
      [[[first, 1]], [[again, 1]]],
    );
  });

  it("starts its own alert if it names another description, or another fleet's defect", async () => {
    const [fleet, other] = [await server.createFleet(), await server.createFleet()];
    const horn = await report(fleet, 5, HORN);
    const foreign = await report(other, 5);
    await report(fleet, 4, { continuesDefectId: horn });
    await report(fleet, 3, { continuesDefectId: foreign, ...LEFT });
    assert.deepEqual(
      (await alertsOf(fleet)).map(([, times]) => times),
      [1, 1, 1],
    );
    assert.deepEqual(await alertsOf(other), [[foreign, 1]]);
  });

  it("ends as one alert in any order of arrival, at once or one by one", async () => {
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
    const earlier = fc.tuple(...[0, 1, 2, 3].map((most) => fc.nat(most)));
    const property = fc.asyncProperty(
      order,
      earlier,
      fc.boolean(),
      async (arrivals, continues, atOnce) => {
        const fleet = await server.createFleet({ drivers: 1, vehicles: 1 });
        const ids = arrivals.map(() => randomUUID());
        const send = (n) =>
          report(fleet, 9 - n, { id: ids[n], continuesDefectId: ids[continues[n - 1]] });
        if (atOnce) await Promise.all(arrivals.map(send));
        else for (const n of arrivals) await send(n);
        assert.deepEqual(await alertsOf(fleet), [[ids[0], 5]]);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 25 });
  });
});

describe("a defect found on the road", () => {
  const roadDefect = (fleet, { id }, fields) =>
    sampleDefect({ vehicleId: fleet.truck.id, inspectionId: id, foundAt: hoursAgo(1), ...fields });

  it("flags the unit once, and leaves the signed record as it was", async () => {
    const fleet = await server.createFleet();
    const signed = await inspect(fleet, { signedAt: hoursAgo(3) });
    const defect = roadDefect(fleet, signed);
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => fleet.driver.client.post("/defects", defect)),
    );
    assert.deepEqual(statusesOf(replies), [201, ...Array(7).fill(409)]);
    const stored = await fleet.driver.client.read(`/inspections/${signed.id}`);
    assertFields(stored, { defects: [], hasMajor: false, results: signed.results });
    assertFields(stored.laterDefects[0], { id: defect.id, onRoad: true, severity: "major" });
    assert.equal(await openMajorCount(fleet), 1);
    assertReply(await fleet.driver.client.post("/defects", { ...defect, note: "x" }), 422, {
      code: "id_conflict",
    });
  });

  it("must be on a unit of the driver's own report", async () => {
    const fleet = await server.createFleet();
    const signed = await inspect(fleet);
    assertReply(await fleet.drivers[1].client.post("/defects", roadDefect(fleet, signed)), 422, {
      field: "inspectionId",
    });
    const elsewhere = roadDefect(fleet, signed, { vehicleId: fleet.vehicles[1].id });
    assertReply(await fleet.driver.client.post("/defects", elsewhere), 422, { field: "vehicleId" });
  });
});

describe("a customer's trailer that is added to the roster", () => {
  const CUSTOMER = "customer:ON:T55";
  const towed = (fleet, id, defects = [{ vehicleId: id }]) =>
    inspect(fleet, { trailerIds: [id], defects });

  it("brings its reports and its flag, and keeps them under a new plate", async () => {
    const [fleet, other] = [await server.createFleet(), await server.createFleet()];
    const before = await towed(fleet, CUSTOMER);
    await towed(other, CUSTOMER);
    const trailer = await fleet.addVehicle({ type: "trailer", plate: "T55" });
    assert.equal(trailer.openMajorCount, 1);

    const later = [await towed(fleet, CUSTOMER), await towed(fleet, trailer.id)];
    const { client } = fleet.admin;
    const replated = await client.must("PATCH", `/vehicles/${trailer.id}`, { plate: "T56" });
    assert.equal(replated.openMajorCount, 1);
    const [alert, ...rest] = await client.readAll(`/defects?vehicleId=${trailer.id}`);
    assertFields({ ...alert, rest }, { vehicleId: trailer.id, timesReported: 3, rest: [] });
    assert.deepEqual(
      idsOf(await client.readAll(`/inspections?vehicleId=${trailer.id}`)).sort(),
      idsOf([before, ...later]).sort(),
    );
    const signed = await client.read(`/inspections/${before.id}`);
    assert.equal(signed.defects[0].vehicleId, CUSTOMER);
    assert.equal((await other.admin.client.readAll("/defects"))[0].vehicleId, CUSTOMER);
  });
});
