import assert from "node:assert/strict";
import { test } from "node:test";
import {
  airTestLines,
  airTestOf,
  airTestSteps,
  airTestSummary,
  changeDefect,
  checklistFor,
  countAirTrailers,
  expireMarks,
  followRig,
  HOUR_MS,
  LATEST_EDITION,
  markRemaining,
  parseAirLoss,
  parsePsi,
  recordAirReading,
  removeDefect,
} from "../src/index.js";
import { airTestSchema } from "../src/schemas/airTest.js";
import { bus, described, items, NOW, sign, start, trailer, truck } from "./support/drafts.js";

const read = (draft, name, value, trailers = 0) =>
  recordAirReading(
    draft,
    checklistFor(LATEST_EDITION, draft.units),
    { name, value, trailers },
    crypto.randomUUID(),
    NOW,
  );

test("a reading at its limit passes, and one past it opens the right defect", () => {
  for (const [name, trailers, limit, past, truckFault, busFault] of [
    ["warningPsi", 0, 55, 54.5, "1-major-d", "bus-2-major-d"],
    ["buildUpSeconds", 0, 120, 121, "1-minor-b", "bus-2-minor-b"],
    ["lossPsi", 0, 3, 3.5, "1-major-b", "bus-2-major-b"],
    ["lossPsi", 1, 4, 4.5, "1-major-b", "bus-2-major-b"],
    ["lossPsi", 3, 6, 7, "1-major-b", "bus-2-major-b"],
  ]) {
    assert.deepEqual(read(start(), name, limit, trailers).defects, []);
    const opened = [truck, bus].map((unit) => {
      const { defects, editing } = read(start([unit]), name, past, trailers);
      return defects.find(({ id }) => id === editing.id).defectId;
    });
    assert.deepEqual(opened, [truckFault, busFault]);
  }
});

test("the readings go on the signed report, in words and with this rig's limit", () => {
  const draft = read(read(start([truck, trailer]), "warningPsi", 62), "lossPsi", 6, 1);
  const signed = sign(markRemaining(draft, items, NOW));
  const lost = "Lost 6 psi, past the limit (at most 4 psi in 1 minute, with one trailer)";
  assert.equal(airTestSummary(draft), "Low-air warning: came on at 62 psi · Air loss: lost 6 psi");
  assert.deepEqual(signed.airTest, { warningPsi: 62, lossPsi: 6, trailers: 1 });
  assert.deepEqual(airTestLines(signed), [
    ["Low-air warning", "Came on at 62 psi, within the limit (on by 55 psi, 380 kPa)"],
    ["Air loss", lost],
  ]);
  assert.equal(signed.defects[0].itemTitle, "Air loss and tractor protection");
  assert.deepEqual([signed.hasMajor, signed.defects[0].note], [true, `Air-brake test: ${lost}.`]);
  assert.deepEqual(airTestLines(sign(markRemaining(start(), items, NOW))), []);
});

test("a failed reading and its defect go together, unless the driver has added to the defect", () => {
  const failed = read(start(), "lossPsi", 9);
  const [{ id }] = failed.defects;
  assert.equal(airTestOf(removeDefect(failed, id)), undefined);
  assert.deepEqual(read(failed, "lossPsi", 2).defects, []);
  assert.equal(read(failed, "lossPsi", 8).defects.length, 1);
  const noted = changeDefect(failed, id, { note: "Hiss at the gladhand" });
  assert.deepEqual(read(noted, "lossPsi", 2).defects, noted.defects);
});

test("a reading lapses after an hour, and the air loss with a change of trailer", () => {
  const draft = read(read(start(), "warningPsi", 60), "lossPsi", 2);
  assert.equal(airTestOf(expireMarks(draft, NOW + HOUR_MS + 1)), undefined);
  const hooked = followRig(draft, items, { units: [truck, trailer], openDefects: [] });
  assert.deepEqual(airTestOf(hooked), { warningPsi: 60 });
});

test("the steps and the limit are this rig's", () => {
  assert.deepEqual(airTestSteps(items, [truck]), ["warningPsi", "buildUpSeconds", "lossPsi"]);
  assert.deepEqual(airTestSteps(items, [trailer]), ["lossPsi"]);
  assert.deepEqual(airTestSteps(items, [described(truck, { brakes: "hydraulic" })]), []);
  assert.equal(countAirTrailers([truck, trailer, described(trailer, { brakes: "electric" })]), 1);
});

test("a gauge is read as it is typed, or the cause is named", () => {
  for (const typed of ["92.5", "92,5", " 92.5 PSI", "９２.５"]) {
    assert.deepEqual(parsePsi(typed), { value: 92.5 });
  }
  for (const typed of ["380", "-3", "ninety"]) assert.match(parsePsi(typed).problem, /in psi/);
  assert.deepEqual(parseAirLoss({ start: "100.1", end: "97" }), { value: 3.1 });
  assert.deepEqual(parseAirLoss({ start: "", end: " " }), {});
  assert.match(parseAirLoss({ start: "100", end: "" }).problem, /both readings/);
  assert.match(parseAirLoss({ start: "90", end: "95" }).problem, /above the first/);
});

test("an upload's readings are refused if there are none, or if no gauge could show them", () => {
  const refusal = (airTest) => airTestSchema.safeParse(airTest).error.issues[0].message;
  assert.match(refusal({ trailers: 1 }), /at least one reading/);
  for (const lossPsi of [-1, 690, "3"]) assert.match(refusal({ lossPsi }), /0 to 200 psi/);
});
