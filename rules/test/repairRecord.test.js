import assert from "node:assert/strict";
import { test } from "node:test";
import { defectHistoriesHtml } from "../src/report/defects.js";
import { sampleDefect, sampleSignature } from "../src/samples.js";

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
