import assert from "node:assert/strict";
import { test } from "node:test";
import {
  HOUR_MS,
  offeredPlaces,
  presetKind,
  presetPlace,
  reportToTakeOver,
  roadDefectFiling,
  unitsTakenWith,
} from "../src/index.js";
import { startDay, TIMEZONE, TRAILERS, TRUCKS } from "./support/day.js";

const [A, B] = TRUCKS;
const [FIRST, SECOND, CUSTOMERS] = TRAILERS;

const inUse = (day) => day.rig().units.map((unit) => unit.id);

test("going back to a truck brings back its valid report, until the next inspection", () => {
  const day = startDay();
  const ofA = day.sign([A]);
  day.sign([B]);
  day.step("pick", A);
  assert.deepEqual([day.model().notices, day.model().reports[0].report.id], [[], ofA.id]);
  day.sign([B]);
  assert.deepEqual(inUse(day), [B.id]);
});

test("a new assignment waits for the report to run out, and a pick outranks it", () => {
  const day = startDay();
  day.sign([A]);
  day.assignedVehicleId = B.id;
  assert.deepEqual([day.rig().power, day.rig().nextPower], [A, B]);
  day.now += 24 * HOUR_MS;
  assert.deepEqual(inUse(day), [B.id]);
  day.step("pick", A);
  assert.deepEqual([day.rig().power, day.rig().nextPower], [A, A]);
});

test("a later report from another phone says which trailers are hooked", () => {
  const day = startDay();
  day.sign([A, FIRST]);
  day.step("drop", FIRST);
  day.sign([A, SECOND]);
  assert.deepEqual(inUse(day), [A.id, SECOND.id]);
});

test("the trailers that 0.1.0 kept stay hooked", () => {
  const day = startDay();
  day.sign([A, FIRST]);
  day.kept = { trailers: [CUSTOMERS], assignedAtSigning: null };
  assert.deepEqual(inUse(day), [A.id, CUSTOMERS.id]);
});

test("a retired trailer leaves the rig with a word why, said until it is read", () => {
  const day = startDay();
  day.sign([A, FIRST, CUSTOMERS]);
  day.vehicles = day.vehicles.filter((unit) => unit !== FIRST);
  assert.deepEqual(inUse(day), [A.id, CUSTOMERS.id]);
  assert.deepEqual(day.rig().left, ["Your fleet retired Trailer 201."]);
  day.step("markSeen");
  assert.deepEqual([inUse(day), day.rig().left], [[A.id, CUSTOMERS.id], []]);
});

test("an assigned truck that becomes a trailer leaves the rig with a word why", () => {
  for (const begin of [(day) => day.sign([A]), (day) => day.step("markSeen")]) {
    const day = Object.assign(startDay(), { assignedVehicleId: A.id });
    begin(day);
    day.vehicles = [{ ...A, type: "trailer" }, FIRST];
    day.assignedVehicleId = null;
    assert.deepEqual(inUse(day), []);
    assert.deepEqual(day.rig().left, ["Your fleet now lists Truck 101 as a trailer."]);
    day.step("markSeen");
    assert.deepEqual(day.rig().left, []);
  }
});

test("with no roster at hand, no unit is taken for retired", () => {
  const day = startDay();
  day.sign([A, FIRST]);
  day.vehicles = undefined;
  assert.deepEqual([inUse(day), day.rig().left], [[A.id, FIRST.id], []]);
});

test("a road defect goes under its unit's report, or else under the truck's", () => {
  const day = startDay();
  const filing = (unit) => roadDefectFiling(day.inspections(), day.rig().units, unit);
  day.step("pick", A);
  assert.equal(filing(A), undefined);
  const ofTruck = day.sign([A]);
  day.step("hook", FIRST);
  assert.deepEqual([filing(FIRST).report.id, filing(FIRST).offReport], [ofTruck.id, true]);
  const ofTrailer = day.sign([FIRST]);
  assert.deepEqual([filing(FIRST).report.id, filing(FIRST).offReport], [ofTrailer.id, false]);
});

test("a report can be taken over while it is valid, and only for the units taken", () => {
  const day = startDay();
  day.sign([A]);
  const report = day.reportBy("Sample Shunter", [B, FIRST]);
  const current = report.units.map(({ id }) => ({ vehicleId: id, report }));
  const offer = (unit) =>
    reportToTakeOver({ ...day, unit, current, inspections: day.inspections() });
  assert.deepEqual([offer(A), offer(FIRST)], [undefined, report]);
  day.takeOver(report, unitsTakenWith(FIRST, report));
  assert.deepEqual([inUse(day), offer(FIRST)], [[A.id, FIRST.id], undefined]);
  day.now += 24 * HOUR_MS;
  assert.equal(offer(B), undefined);
});

test("a truck that is taken over comes with its trailers, though its report is the older", () => {
  const day = startDay();
  const report = day.reportBy("Sample Shunter", [B, FIRST]);
  day.sign([A, SECOND]);
  day.takeOver(report, unitsTakenWith(B, report));
  assert.deepEqual(inUse(day), [B.id, FIRST.id]);
  day.kept = undefined;
  assert.deepEqual(inUse(day), [B.id, FIRST.id]);
});

const presets = (day, unit, odometerKm) => {
  const known = { inspections: day.inspections(), unit, odometerKm, now: day.now };
  return [
    presetKind({ ...known, timezone: TIMEZONE }),
    presetPlace({ ...known, homeTerminal: "Home yard" }),
  ];
};

test("the morning after a post-trip elsewhere is a pre-trip, and the place is only offered", () => {
  const day = startDay();
  assert.deepEqual(presets(day, A), ["pre", "Home yard"]);
  day.now += 13 * HOUR_MS;
  day.sign([A], { kind: "post", location: "Sudbury", odometerKm: 1000 });
  day.now += 11 * HOUR_MS;
  assert.deepEqual(presets(day, A), ["pre", ""]);
  assert.deepEqual(presets(day, A, 1001), ["pre", "Sudbury"]);
  assert.deepEqual(presets(day, A, 1040), ["pre", ""]);
  assert.deepEqual(presets(day, B, 1000), ["pre", ""]);
  assert.deepEqual(offeredPlaces({ inspections: day.inspections(), homeTerminal: "Home yard" }), [
    "Sudbury",
    "Home yard",
  ]);
  day.now += 14 * HOUR_MS;
  assert.deepEqual(presets(day, A, 1000), ["pre", ""]);
});

test("a post-trip is preset only after that unit's pre-trip of the same day", () => {
  const day = startDay();
  day.sign([A], { location: "Barrie" });
  assert.deepEqual([presets(day, A), presets(day, FIRST)], Array(2).fill(["pre", "Barrie"]));
  day.now += 9 * HOUR_MS;
  assert.deepEqual([presets(day, A)[0], presets(day, B)[0]], ["post", "pre"]);
  day.now += 14 * HOUR_MS;
  assert.equal(presets(day, A)[0], "pre");
});
