import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { auditHtml, HOUR_MS, LATEST_EDITION, toIso } from "@tih/rules";
import { listDefectHistories } from "../../src/services/defectHistories.js";
import { sweep } from "../../src/services/retention.js";
import { makeJpeg } from "../support/index.js";
import {
  assertFields,
  assertReply,
  idsOf,
  inspect,
  repair,
  serverForSuite,
} from "../support/suite.js";

const server = await serverForSuite();
const hoursAgo = (hours) => toIso(Date.now() - hours * HOUR_MS);
const HORN = { itemCode: 8, defectId: "16-minor-a" };

const report = async (fleet, defect = {}, fields = {}) =>
  (await inspect(fleet, { signedAt: hoursAgo(5), defects: [defect], ...fields })).defects[0].id;

const action = (kind, fields) => ({
  id: randomUUID(),
  kind,
  at: hoursAgo(0),
  note: "Replaced the hose",
  ...fields,
});

const act = (person, defectId, kind, fields) =>
  person.client.must("POST", `/defects/${defectId}/actions`, action(kind, fields));

const read = (fleet, id) => fleet.admin.client.read(`/defects/${id}`);
const statesOf = (fleet, ids) => Promise.all(ids.map(async (id) => (await read(fleet, id)).state));
const download = (fleet) => fleet.drivers[1].client.read("/sync/bootstrap");
const addMechanic = (fleet) => fleet.addDriver({ name: "Pat Roy", role: "admin", access: "shop" });

describe("a closing", () => {
  it("keeps the whole repair record, with its photo, and is stored once", async () => {
    const fleet = await server.createFleet();
    const { client } = await addMechanic(fleet);
    const id = await report(fleet);
    const record = {
      doneBy: "Sample Truck Repair",
      doneAt: hoursAgo(2),
      odometerKm: 412_400,
      parts: "Hose, 2 fittings",
      workOrder: "WO-0072",
      photoIds: [randomUUID()],
    };
    const sent = action("repaired", { covers: [id], ...record });
    const path = `/defects/${id}/actions`;
    assertReply(await client.post(path, sent), 201, { id: sent.id, closedBefore: null });
    assertReply(await client.post(path, sent), 409, { id: sent.id });
    assertReply(await client.post(path, { ...sent, note: "x" }), 422, { code: "id_conflict" });
    assertReply(await client.uploadPhoto(id, record.photoIds[0], await makeJpeg()), 201);

    const defect = await read(fleet, id);
    assertFields(defect, {
      state: "repaired",
      repairedAt: record.doneAt,
      repairedByName: "Pat Roy",
      photoUris: [],
    });
    assert.equal(defect.actions.length, 1);
    const photoUris = [`/defects/${id}/photos/${record.photoIds[0]}`];
    assertFields(defect.actions[0], { ...record, photoUris });
    assert.equal((await fleet.admin.client.get(photoUris[0])).status, 200);
  });

  it("leaves open a report that it does not cover, whatever its clock says", async () => {
    const fleet = await server.createFleet();
    const seen = await report(fleet);
    const unseen = await report(fleet, { continuesDefectId: seen }, { signedAt: hoursAgo(9) });
    await act(fleet.admin, seen, "repaired", { covers: [seen] });
    assert.deepEqual(await statesOf(fleet, [seen, unseen]), ["repaired", "open"]);
    assert.deepEqual(idsOf((await download(fleet)).openDefects), [unseen]);

    await act(fleet.admin, unseen, "repaired", { covers: [seen, unseen] });
    const closed = await fleet.admin.client.readAll("/defects?state=repaired");
    assert.deepEqual(
      closed.map((it) => it.timesReported),
      [2],
    );
  });

  it("covers several defects of one unit, and none of another unit or fleet", async () => {
    const [fleet, other] = [await server.createFleet(), await server.createFleet()];
    const ids = [await report(fleet), await report(fleet, HORN)];
    const elsewhere = await report(fleet, {}, { vehicleId: fleet.vehicles[1].id });
    const path = `/defects/${ids[0]}/actions`;
    const mixed = action("repaired", { covers: [ids[0], elsewhere] });
    assertReply(await fleet.admin.client.post(path, mixed), 422, { field: "covers" });

    const foreign = [await report(other), randomUUID()];
    await act(fleet.admin, ids[0], "no_repair_needed", { covers: [...ids, ...foreign] });
    await report(other, { id: foreign[1] });
    assertFields(await read(fleet, ids[1]), { state: "repaired", closedAs: "no_repair_needed" });
    assert.deepEqual(await statesOf(other, foreign), ["open", "open"]);
  });

  it("by a second admin is kept too, and names the first", async () => {
    const fleet = await server.createFleet();
    const id = await report(fleet);
    await act(await addMechanic(fleet), id, "repaired", { note: "First" });
    const { closedBefore } = await act(fleet.admin, id, "repaired", { note: "Second" });
    const defect = await read(fleet, id);
    assert.deepEqual(closedBefore, { authorName: "Pat Roy", at: defect.repairedAt });
    assert.deepEqual(
      [defect.repairNote, defect.actions.map((it) => it.note)],
      ["First", ["First", "Second"]],
    );
  });

  it("is news for drivers until the unit's next report", async () => {
    const fleet = await server.createFleet();
    await act(fleet.admin, await report(fleet), "repaired", { at: hoursAgo(2) });
    await inspect(fleet, { signedAt: hoursAgo(3) });
    const { repairs } = await download(fleet);
    assert.deepEqual(
      repairs.map((it) => [it.vehicleId, it.itemCode, it.progress.note]),
      [[fleet.truck.id, 34, "Replaced the hose"]],
    );
    await inspect(fleet, { signedAt: hoursAgo(1) });
    assert.deepEqual((await download(fleet)).repairs, []);
  });
});

describe("a reopening", () => {
  it("raises the flag until an admin who has seen it closes the alert", async () => {
    const fleet = await server.createFleet();
    const ids = [await report(fleet), await report(fleet)];
    await repair(fleet, ids[0], { repairedAt: hoursAgo(-1) });
    await act(fleet.admin, ids[1], "reopened", { at: hoursAgo(4), note: "Still leaks" });
    assertFields(await read(fleet, ids[0]), { state: "open", repairNote: null });

    await act(fleet.admin, ids[0], "repaired", { covers: ids, seenReopenings: [] });
    assert.deepEqual(await statesOf(fleet, ids), ["open", "open"]);
    const { openDefects, repairs } = await download(fleet);
    assert.deepEqual([openDefects.map((it) => it.progress.note), repairs], [["Still leaks"], []]);

    await act(fleet.admin, ids[0], "repaired", { covers: ids, note: "New valve" });
    assertFields(await read(fleet, ids[1]), { state: "repaired", repairNote: "New valve" });
  });

  it("is not undone when an old phone sends its repair again", async () => {
    const fleet = await server.createFleet();
    const id = await report(fleet);
    const sent = { repairedAt: hoursAgo(1) };
    await repair(fleet, id, sent);
    await act(fleet.admin, id, "reopened");
    assertFields(await repair(fleet, id, sent), { state: "open" });
    assert.equal((await read(fleet, id)).actions.length, 2);
    assertFields(await repair(fleet, id), { state: "repaired" });
  });
});

describe("a driver", () => {
  it("can say that they fixed any of the fleet's defects, which clears no flag", async () => {
    const fleet = await server.createFleet();
    const id = await report(fleet);
    const [, fixer] = fleet.drivers;
    const photoId = randomUUID();
    await act(fixer, id, "fixed_by_driver", { note: "New bulb", photoIds: [photoId] });
    assertReply(await fixer.client.uploadPhoto(id, photoId, await makeJpeg()), 201);
    assertReply(await fixer.client.uploadPhoto(id, randomUUID(), await makeJpeg()), 404);
    const [{ progress }] = (await download(fleet)).openDefects;
    assertFields(progress, { kind: "fixed_by_driver", note: "New bulb" });

    await report(fleet, { continuesDefectId: id });
    assert.equal((await download(fleet)).openDefects[0].progress, null);
  });

  it("can do nothing else to a defect, and every action needs a note", async () => {
    const fleet = await server.createFleet();
    const path = `/defects/${await report(fleet)}/actions`;
    for (const kind of ["waiting", "repaired", "no_repair_needed", "reopened"]) {
      assertReply(await fleet.driver.client.post(path, action(kind)), 403);
      const blank = action(kind, { note: " " });
      assertReply(await fleet.admin.client.post(path, blank), 422, { field: "note" });
    }
  });
});

describe("shop access", () => {
  it("never leaves a fleet without an admin who has full access", async () => {
    const fleet = await server.createFleet();
    const mechanic = await addMechanic(fleet);
    const change = ({ id }, body) => fleet.admin.client.patch(`/users/${id}`, body);
    for (const body of [{ access: "shop" }, { active: false }, { role: "driver" }]) {
      const [field] = Object.keys(body);
      assertReply(await change(fleet.admin, body), 422, { code: "last_admin", field });
    }
    assertReply(await change(mechanic, { access: "full" }), 200);
    assertReply(await change(fleet.admin, { access: "shop" }), 200, { access: "shop" });
    assertReply(await fleet.admin.client.get("/users"), 403);
  });
});

describe("a period's histories", () => {
  it("put in a month's audit a defect found and repaired on its 1st, under a report of the 31st", async () => {
    const fleet = await server.createFleet();
    const signed = await inspect(fleet, { signedAt: "2025-01-31T20:00:00-05:00" });
    const found = { inspectionId: signed.id, foundAt: "2025-02-01T06:00:00-05:00", note: "Mute" };
    const defect = { id: randomUUID(), ...HORN, vehicleId: fleet.truck.id, ...found };
    await fleet.driver.client.must("POST", "/defects", defect);
    const repaired = { at: "2025-02-01T09:00:00-05:00", note: "New relay", workOrder: "0072" };
    await act(fleet.admin, defect.id, "repaired", repaired);

    for (const scope of ["", `&vehicleIds=${fleet.truck.id}`, `&driverIds=${fleet.driver.id}`]) {
      const month = await fleet.admin.client.read(`/reports?from=2025-02-01&to=2025-02-28${scope}`);
      const page = auditHtml(month, { editionOf: () => LATEST_EDITION, photos: {} });
      for (const words of ["Found on the road", "Mute", "New relay", "invoice: 0072"]) {
        assert.ok(page.includes(words), `${words}${scope}`);
      }
    }
  });

  it("hold what was found or acted on in it, whenever its report was signed", async () => {
    const fleet = await server.createFleet();
    const old = { signedAt: hoursAgo(50) };
    const repaired = await report(fleet, {}, old);
    await act(fleet.admin, repaired, "repaired");
    await report(fleet, { ...HORN, position: { side: "left" } }, old);
    const signed = await inspect(fleet, old);
    const onRoad = { id: randomUUID(), ...HORN, vehicleId: fleet.truck.id, foundAt: hoursAgo(1) };
    await fleet.driver.client.must("POST", "/defects", { ...onRoad, inspectionId: signed.id });

    const period = { fleetId: fleet.id, from: hoursAgo(24), before: hoursAgo(-1) };
    const list = async (filter) =>
      idsOf(await listDefectHistories(server.db, { ...period, ...filter }));
    assert.deepEqual(await list({ vehicleIds: [fleet.truck.id] }), [repaired, onRoad.id]);
    assert.deepEqual(await list({ driverIds: [fleet.drivers[1].id] }), []);
  });
});

describe("erasing a closed account", () => {
  it("takes its old fixes, and a closing only with the last report that it covers", async () => {
    const fleet = await server.createFleet();
    const [signedAt, at] = [hoursAgo(800 * 24), hoursAgo(799 * 24)];
    const ids = [];
    for (const driver of fleet.drivers) ids.push(await report(fleet, {}, { signedAt, driver }));
    const photoId = randomUUID();
    await act(fleet.driver, ids[1], "fixed_by_driver", { at, photoIds: [photoId] });
    await fleet.driver.client.uploadPhoto(ids[1], photoId, await makeJpeg());
    await act(fleet.admin, ids[0], "repaired", { at, covers: ids });
    async function erase({ client }) {
      const { id } = await client.must("POST", "/deletion-requests");
      await fleet.admin.client.must("POST", `/deletion-requests/${id}/complete`);
      await sweep({ db: server.db, now: () => hoursAgo(0) });
    }

    await erase(fleet.driver);
    const left = await read(fleet, ids[1]);
    assert.deepEqual(
      [left.state, idsOf(left.reports), left.actions.map((it) => it.kind)],
      ["repaired", [ids[1]], ["repaired"]],
    );
    assertReply(await fleet.admin.client.get(`/defects/${ids[1]}/photos/${photoId}`), 404);
    await erase(fleet.drivers[1]);
    const actions = server.db.selectFrom("defectActions").where("fleetId", "=", fleet.id);
    assert.deepEqual(await actions.select("id").execute(), []);
  });
});
