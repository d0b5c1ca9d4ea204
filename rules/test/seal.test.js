import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, minutesValid, newestFirst, toMs } from "../src/index.js";
import { sampleDefect, sampleInspection } from "../src/samples.js";
import { receive } from "./support/units.js";

const inspection = (fields) => sampleInspection({ vehicleId: "truck", ...fields });
const clean = inspection();
const withResults = (change, codes) => ({
  results: clean.results.map((result) =>
    codes.includes(result.itemCode) ? { ...result, ...change } : result,
  ),
});

test("the class comes from the checklist, whatever the phone says", () => {
  const sealed = receive(
    inspection({ hasMajor: false, defects: [{ severity: "minor", text: "Fine" }] }),
  );
  assert.equal(sealed.hasMajor, true);
  assert.equal(sealed.defects[0].severity, "major");
  assert.equal(sealed.defects[0].text, "Air is lost faster than the prescribed limit");
});

test("a record keeps the plates as they were at signing, and a customer's trailer needs no roster", () => {
  const { units } = receive(
    inspection({ units: [{ id: "truck", plate: "old 1" }], trailerIds: ["customer:QC:RZ9"] }),
  );
  assert.deepEqual(
    units.map(({ plate, jurisdiction }) => `${jurisdiction} ${plate}`),
    ["ON OLD1", "QC RZ9"],
  );
});

const repeated = sampleDefect({ vehicleId: "truck" });

const REFUSED = [
  ["36 items", { results: clean.results.slice(1) }, "results"],
  [
    "an item marked twice",
    { results: [...clean.results, clean.results[0]] },
    "results.37.itemCode",
  ],
  ["a failed item with no defect", withResults({ ok: false }, [5]), "defects"],
  [
    "a defect on an item marked OK",
    { defects: [{}], results: clean.results },
    "defects.0.itemCode",
  ],
  ["another item's defect", { defects: [{ itemCode: 8 }] }, "defects.0.defectId"],
  [
    "a defect on a unit that is not on the report",
    { defects: [{ vehicleId: "trailer" }] },
    "defects.0.vehicleId",
  ],
  [
    "a horn defect on a trailer",
    {
      trailerIds: ["trailer"],
      defects: [{ vehicleId: "trailer", itemCode: 8, defectId: "16-minor-a" }],
    },
    "defects.0.vehicleId",
  ],
  [
    '"Something else" with no note',
    { defects: [{ defectId: "other", note: "  " }] },
    "defects.0.note",
  ],
  ["one defect listed twice", { defects: [repeated, repeated] }, "defects.1.id"],
  ["steering not fitted", withResults({ notFitted: true }, [4]), "results.3.notFitted"],
  [
    "a truck with no brake system",
    withResults({ notFitted: true }, [33, 34, 35, 36, 37]),
    "results",
  ],
  ["a truck with no odometer", { odometerKm: null }, "odometerKm"],
  ["a trailer with an odometer", { vehicleId: "trailer" }, "odometerKm"],
  ["a bus as a trailer", { trailerIds: ["bus"] }, "trailerIds.0"],
  ["a trailer listed twice", { trailerIds: ["trailer", "trailer"] }, "trailerIds.1"],
  ["a unit of no fleet", { vehicleId: "customer:ZZ:1" }, "vehicleId"],
  ["signing before starting", { startedAt: "2999-01-01T00:00:00Z" }, "signedAt"],
];

for (const [what, fields, field] of REFUSED) {
  test(`${what} is refused at ${field}`, () => {
    assert.throws(() => receive(inspection(fields)), { name: "RuleError", field });
  });
}

test("a report covers 24 hours from signing, and never more when the clock is set back", () => {
  const signed = toMs(clean.signedAt);
  const left = (hours) => minutesValid(clean, signed + hours * HOUR_MS);
  assert.deepEqual([-5, 0, 23.5, 24, 30].map(left), [1440, 1440, 30, 0, 0]);
});

test("a report dated in the future is ordered by its time of receipt", () => {
  const early = { signedAt: "2030-01-01T00:00:00.000Z", receivedAt: "2027-01-04T10:00:00.000Z" };
  const honest = { signedAt: "2027-01-05T10:00:00.000Z" };
  assert.deepEqual([early, honest].sort(newestFirst), [honest, early]);
});
