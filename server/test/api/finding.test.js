import assert from "node:assert/strict";
import { it } from "node:test";
import { matchesWords, unitKeywords } from "@tih/rules";
import { assertReply, idsOf, inspect, serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

const search = ({ admin }, path, typed) =>
  admin.client.readAll(`${path}?q=${encodeURIComponent(typed)}`);

it("D11: finds units as they are typed, and a phone finds the same", async () => {
  const fleet = await server.createFleet({
    vehicles: [
      { unitNumber: "7", plate: "AB1234", vin: "1FUJGLDR0CLBP0001" },
      { unitNumber: "101", plate: "CD7777", vin: "1XKAD49X7EJ400002" },
      { unitNumber: "T-5301", plate: "R3003K", type: "trailer", vin: "48211" },
      { unitNumber: "0072", plate: "OLD555", vin: "2".repeat(17) },
    ],
  });
  await fleet.admin.client.must("PATCH", `/vehicles/${fleet.vehicles[3].id}`, { plate: "NEW888" });
  const { vehicles: onPhone } = await fleet.driver.client.read("/sync/bootstrap");
  for (const [typings, expected] of [
    [["AB-1234", "ab 1234", "AB12 34", "plate ab·1234", "1fujgldroclbpoooi", "bp0001"], ["7"]],
    [["#101", "# 101", "Unit 101", "Truck #101", "unit no. 101", "Truck101", "Truck 1"], ["101"]],
    [["T5301", "t 5301", "Trailer T–5301", "5301"], ["T-5301"]],
    [["72", "OLD-555", "new 888"], ["0072"]],
    [["Truck 7"], ["7", "0072"]],
    [["Trailer 101", "%", "_", "a.*[", "\\", "^$|", "a{2}+?"], []],
  ]) {
    for (const typed of typings) {
      const numbers = (vehicles) => vehicles.map((vehicle) => vehicle.unitNumber);
      assert.deepEqual(numbers(await search(fleet, "/vehicles", typed)), expected, typed);
      const found = onPhone.filter((vehicle) => matchesWords(unitKeywords(vehicle), typed));
      assert.deepEqual(numbers(found), expected, typed);
    }
  }
});

it("D11: finds people surname first, and with any apostrophe or none", async () => {
  const names = ["Sample Côté", "Sample O'Neil", "Sample D’Souza-Roy", "Пример Нова"];
  const fleet = await server.createFleet({ drivers: names.map((name) => ({ name })) });
  for (const [typings, expected] of [
    [["Sample, Côté", "Cote,Sample", "CÔTÉ S."], names[0]],
    [["O’Neil", "oneil", "O Neil"], names[1]],
    [["D'Souza", "dsouza roy"], names[2]],
    [["нова"], names[3]],
  ]) {
    for (const typed of typings) {
      const found = await search(fleet, "/users", typed);
      assert.deepEqual(
        found.map((user) => user.name),
        [expected],
        typed,
      );
    }
  }
});

it("D11: finds all of a unit's reports and defects by its former or its present plate", async () => {
  const fleet = await server.createFleet({
    vehicles: [{ plate: "OLD111" }, { plate: "OLD222", type: "trailer" }, {}],
  });
  const [truck, trailer, other] = fleet.vehicles;
  const rig = { trailerIds: [trailer.id] };
  const before = await inspect(fleet, { ...rig, defects: [{}] });
  await fleet.admin.client.must("PATCH", `/vehicles/${truck.id}`, { plate: "NEW111" });
  await fleet.admin.client.must("PATCH", `/vehicles/${trailer.id}`, { plate: "NEW222" });
  const after = await inspect(fleet, rig);
  await inspect(fleet, { vehicleId: other.id });
  for (const typed of ["old-111", "NEW 111", "old222", "new-222"]) {
    const found = idsOf(await search(fleet, "/inspections", typed));
    assert.deepEqual(found.sort(), [before.id, after.id].sort(), typed);
  }
  assert.deepEqual(idsOf(await search(fleet, "/defects", "new-111")), idsOf(before.defects));
});

it('takes "Truck 101" for the number 101, and a short serial only from a trailer', async () => {
  const { admin } = await server.createFleet();
  const fields = { unitNumber: "Truck #101", plate: "ZZ1", type: "trailer", vin: "48211" };
  assertReply(
    await admin.client.post("/vehicles", { ...fields, type: "truck", vin: "1".repeat(17) }),
    422,
    { field: "unitNumber" },
  );
  const { id } = await admin.client.must("POST", "/vehicles", { ...fields, unitNumber: "T1" });
  assertReply(await admin.client.patch(`/vehicles/${id}`, { type: "truck" }), 422, {
    field: "vin",
  });
});
