import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  checklistFor,
  EDITIONS,
  EQUIPMENT_PICTURES,
  equipmentProblem,
  equipmentSchema,
  formatOdometer,
  isFitted,
  ITEM_NEEDS,
  LATEST_EDITION,
  odometerDoubt,
  onlyUnitWith,
  parseOdometer,
} from "../src/index.js";
import { bus, fitted, trailer, truck } from "./support/units.js";

const titlesWhere = (units, answer) =>
  checklistFor(LATEST_EDITION, units)
    .filter((item) => item.mayBeAbsent && isFitted(item, units) === answer)
    .map((item) => item.title);

test("each picture is something that a unit of its type can have", () => {
  for (const [type, pictures] of Object.entries(EQUIPMENT_PICTURES)) {
    for (const { equipment } of pictures) {
      assert.equal(equipmentProblem(equipmentSchema.parse(equipment), type), null);
    }
  }
});

test("a unit's equipment answers every item that may be absent, except what it carries", () => {
  const optional = EDITIONS.flatMap((edition) => [...edition.checklist, ...edition.busChecklist])
    .filter((item) => item.mayBeAbsent && item.absentLabel === "Not fitted")
    .map((item) => item.title);
  assert.deepEqual(Object.keys(ITEM_NEEDS).sort(), [...new Set(optional)].sort());
  assert.deepEqual(titlesWhere([fitted(truck, "Tractor")], undefined), [
    "Cargo securement",
    "Dangerous goods",
  ]);
});

test("what is not fitted on the usual units", () => {
  assert.deepEqual(
    titlesWhere([fitted(truck, "Tractor"), fitted(trailer, "Tandem trailer")], false),
    ["Brake fluid", "Hydraulic brakes", "Electric brakes"],
  );
  assert.deepEqual(titlesWhere([fitted(truck, "Van or pickup")], true), [
    "Brake fluid",
    "Left fuel tank",
    "Hydraulic brakes",
  ]);
  assert.deepEqual(titlesWhere([fitted(bus, "Coach", { lift: true })], false), [
    "Brake fluid",
    "Coupling and trailer lines",
    "Hydraulic brakes",
    "Electric brakes",
  ]);
});

test("a rig has whatever any of its units has, and a trailer always brings a coupling", () => {
  const rig = [fitted(truck, "Van or pickup"), fitted(trailer, "Tag trailer")];
  assert.deepEqual(titlesWhere(rig, true), [
    "Brake fluid",
    "Left fuel tank",
    "Air and electrical lines",
    "Coupling",
    "Hydraulic brakes",
    "Electric brakes",
  ]);
  const electric = LATEST_EDITION.checklist.find((item) => item.title === "Electric brakes");
  assert.equal(onlyUnitWith(electric, rig), "trailer");
  assert.equal(onlyUnitWith(electric, [truck, trailer]), null);
  assert.equal(onlyUnitWith(electric, [rig[0]]), "truck");
});

test("nothing is taken as fitted or not fitted for a unit that nobody has described", () => {
  assert.deepEqual([...titlesWhere([truck], true), ...titlesWhere([truck], false)], []);
  assert.deepEqual(titlesWhere([fitted(truck, "Tractor"), trailer], false), ["Brake fluid"]);
});

test("miles are held as km, and come back exactly as they were typed", () => {
  const { km } = parseOdometer("256,210 miles", "mi");
  assert.equal(formatOdometer({ odometerKm: km, odometerUnit: "mi" }), "412,330 km (256,210 mi)");
  assert.equal(formatOdometer({ odometerKm: km }), "412,330 km");
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 6_000_000 }), (miles) => {
      const odometerKm = parseOdometer(String(miles), "mi").km;
      const shown = formatOdometer({ odometerKm, odometerUnit: "mi" });
      assert.ok(shown.replaceAll(",", "").endsWith(`(${miles} mi)`), shown);
    }),
    { seed: 1 },
  );
});

test("a driver who reads miles is answered in miles", () => {
  assert.match(parseOdometer("256210.4", "mi").problem, /whole miles/);
  assert.match(parseOdometer("412330 km", "mi").problem, /in miles/);
  assert.match(parseOdometer("9999999", "mi").problem, /at most 6,213,711 mi/);
  const last = [{ km: 412_330, at: "2027-01-04T10:00:00Z" }];
  assert.equal(
    odometerDoubt(parseOdometer("256000", "mi").km, last, Date.parse("2027-01-05"), "mi"),
    "256,000 mi is below the last reading, 256,210 mi.",
  );
});
