import assert from "node:assert/strict";
import { test } from "node:test";
import { arrivalWords, refusedRecordHtml } from "../src/index.js";

test("a refused record's page has its fields in words, and keeps typed text as text", () => {
  const payload = { id: "a", status: "off", at: "2027-01-11T11:00:00.000Z", location: "<b>Ajax" };
  const page = refusedRecordHtml(
    { entity: "dutyEvent", payload: { ...payload, editedFrom: null, late: true } },
    { author: "Sample Driver", reason: "Sample reason.", timezone: "America/Toronto" },
  );
  const words = [
    "Duty status change",
    "Sample Driver",
    "Sample reason.",
    "06:00 EST",
    "&lt;b&gt;Ajax",
  ];
  for (const text of words) assert.ok(page.includes(text), text);
  assert.doesNotMatch(page, /Edited from|null/);
});

test("a record's arrival is put in words only when it was unusual", () => {
  const arrivals = [
    undefined,
    { clockAheadMin: -185, afterDeactivation: false },
    { clockAheadMin: 4, afterDeactivation: true },
    { clockAheadMin: 40 * 24 * 60, afterDeactivation: false },
  ];
  assert.deepEqual(
    arrivals.map((arrival) => arrivalWords({ arrival })),
    [
      "",
      "The device's clock was 3 h 5 min slow when it sent this.",
      "Received after its author was deactivated.",
      "The device's clock was 40 days fast when it sent this.",
    ],
  );
});
