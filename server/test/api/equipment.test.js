import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { customerTrailerFromId, DAY_MS, HOUR_MS } from "@tih/rules";
import { sampleDefect, sampleEquipment, sampleInspection } from "@tih/rules/samples";
import { assertReply, inspect, serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

const send = ({ client }, answer) => client.request("POST", "/unit-equipment", answer);
const answer = (person, ...sample) =>
  person.client.must("POST", "/unit-equipment", sampleEquipment(...sample));
const listFor = async ({ client }) => (await client.read("/sync/bootstrap")).equipment;
const brakesFor = async (person) => (await listFor(person)).map((it) => it.equipment.brakes);

describe("a unit's equipment", () => {
  it("reaches every driver of the fleet without its author, and no other fleet", async () => {
    const [fleet, other] = [await server.createFleet(), await server.createFleet()];
    const trailer = customerTrailerFromId("customer:QC:RZ9");
    const sent = sampleEquipment(trailer, { axles: ["dual", "dual", "single"] });
    assertReply(await send(fleet.driver, sent), 201, { id: sent.id });
    assertReply(await send(fleet.driver, sent), 409, { id: sent.id });
    assert.deepEqual(await listFor(fleet.drivers[1]), [
      { ...sent, type: "trailer", byAdmin: false },
    ]);
    assert.deepEqual(await listFor(other.driver), []);
  });

  it("is the latest answer given, in whatever order they arrive", async () => {
    const { truck, drivers } = await server.createFleet();
    await answer(drivers[0], truck, { brakes: "hydraulic" });
    await answer(drivers[1], truck, { brakes: "air" }, Date.now() - HOUR_MS);
    assert.deepEqual(await brakesFor(drivers[1]), ["hydraulic"]);
  });

  it("can be mended after an answer from a phone whose clock ran ahead", async () => {
    const { truck, drivers } = await server.createFleet();
    await answer(drivers[0], truck, { brakes: "hydraulic" }, Date.now() + 400 * DAY_MS);
    await listFor(drivers[1]);
    await answer(drivers[1], truck, { brakes: "air" });
    assert.deepEqual(await brakesFor(drivers[0]), ["air"]);
  });

  it("is an admin's answer over any driver's, whatever the driver's phone claims", async () => {
    const { truck, driver, admin } = await server.createFleet();
    await answer(admin, truck, { brakes: "hydraulic" }, Date.now() - HOUR_MS);
    assertReply(await send(driver, { ...sampleEquipment(truck), byAdmin: true }), 201);
    assert.deepEqual(await brakesFor(driver), ["hydraulic"]);
  });

  it("is refused, by its field, where the unit cannot have it", async () => {
    const { truck, driver } = await server.createFleet();
    for (const [changes, field] of [
      [{ brakes: "none" }, "equipment.brakes"],
      [{ body: "dolly" }, "equipment.body"],
      [{ axles: ["single"] }, "equipment.axles"],
      [{ axles: Array(10).fill("dual") }, "equipment.axles"],
      [{ fuelTanks: "three" }, "equipment.fuelTanks"],
    ]) {
      assertReply(await send(driver, sampleEquipment(truck, changes)), 422, { field });
    }
    const stranger = sampleEquipment({ id: "no such unit", type: "truck" });
    assertReply(await send(driver, stranger), 422, { field: "vehicleId" });
  });

  it("cannot be changed or erased in the database", async () => {
    const { truck, driver } = await server.createFleet();
    await answer(driver, truck);
    const { db } = server.context;
    const locked = /cannot be changed/;
    await assert.rejects(db.updateTable("unitEquipment").set({ content: "{}" }).execute(), locked);
    await assert.rejects(db.deleteFrom("unitEquipment").execute(), locked);
  });
});

describe("a report", () => {
  it("keeps its units' equipment and its miles as they were at signing", async () => {
    const fleet = await server.createFleet();
    const { truck, admin } = fleet;
    const { equipment } = sampleEquipment(truck, { odometerUnit: "mi" });
    const { id } = await inspect(fleet, {
      units: [{ id: truck.id, equipment }],
      odometerUnit: "mi",
    });
    await answer(admin, truck, { axles: ["single", "single"] });
    const stored = await admin.client.read(`/inspections/${id}`);
    assert.deepEqual([stored.units[0].equipment, stored.odometerUnit], [equipment, "mi"]);
  });

  it("gives back each defect's position, signed or found on the road", async () => {
    const fleet = await server.createFleet();
    const wheel = { side: "left", axle: 2, wheel: "outer" };
    const lamp = { side: "right", lamp: "brake lamp" };
    const { id, vehicleId, signedAt } = await inspect(fleet, {
      defects: [{ itemCode: 20, defectId: "21-major-a", position: wheel }],
    });
    const later = { itemCode: 27, defectId: "18-minor-a", position: lamp };
    const found = sampleDefect({ ...later, vehicleId, inspectionId: id, foundAt: signedAt });
    await fleet.driver.client.must("POST", "/defects", found);
    const alerts = await fleet.admin.client.readAll("/defects");
    assert.deepEqual(
      alerts.map((alert) => alert.position),
      [wheel, lamp],
    );
  });

  it("is refused, by its field, for a position that cannot be", async () => {
    const { truck, driver } = await server.createFleet();
    for (const position of [{ axle: 0 }, { axle: 10 }, { side: "top" }, { wheel: "spare" }]) {
      const record = sampleInspection({ vehicleId: truck.id, defects: [{ position }] });
      assertReply(await driver.client.request("POST", "/inspections", record), 422, {
        field: `defects.0.position.${Object.keys(position)[0]}`,
      });
    }
  });
});
