import assert from "node:assert/strict";
import { test } from "node:test";
import { defectHistoriesHtml } from "../src/report/defects.js";
import { sampleDefect, sampleSignature } from "../src/samples.js";
import { repairFormSchema } from "../src/schemas/defectAction.js";

test("the repair record draws a photo's marks over it", () => {
  const report = sampleDefect({
    unit: { type: "truck", unitNumber: "101", plate: "AB101", jurisdiction: "ON" },
    severity: "major",
    foundAt: "2027-01-12T17:00:00.000Z",
    photoIds: ["marked", "plain"],
    photoMarks: { marked: sampleSignature },
  });
  const photos = { marked: "data:marked", plain: "data:plain" };
  const history = { ...report, reports: [report], actions: [] };
  const printed = String(defectHistoriesHtml([history], { timezone: "UTC", photos }));
  assert.deepEqual(printed.match(/data:\w+|<svg/g), ["data:marked", "<svg", "data:plain"]);
});

test("a repair cannot be dated before its defect was found", () => {
  const schema = repairFormSchema({
    timezone: "America/Toronto",
    now: () => Date.parse("2027-01-13T17:00:00Z"),
    odometerUnit: "km",
    opened: { date: "2027-01-13", time: "12:00" },
    reports: [{ foundAt: "2027-01-13T11:00:00.000Z" }, { foundAt: "2027-01-12T17:00:30.000Z" }],
  });
  const problem = (date, time) =>
    schema.safeParse({ kind: "repaired", note: "Valve", odometer: "", date, time }).error?.issues[0]
      .message;
  const TOO_EARLY = "This is before the defect was found, on Jan 12, 2027, 12:00.";
  assert.equal(problem("2026-01-13", "12:00"), TOO_EARLY);
  assert.equal(problem("2027-01-12", "11:59"), TOO_EARLY);
  assert.equal(problem("2027-01-12", "12:00"), undefined);
});
