import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { evaluateHours, summarizeHours } from "../src/index.js";

const cases = JSON.parse(readFileSync(new URL("fixtures/hours-cases.json", import.meta.url)));

for (const { id, why, expect, ...log } of cases) {
  test(`model-labelled case ${id}`, () => {
    const { violations, drivingRemainingMin } = evaluateHours(log);
    assert.deepEqual(violations.toSorted(), expect.violations.toSorted(), why);
    assert.equal(drivingRemainingMin, expect.drivingRemainingMin, why);
    const summary = summarizeHours({ ...log, dutyEvents: log.events });
    assert.equal(summary.drivingRemainingMin, expect.drivingRemainingMin, why);
  });
}
