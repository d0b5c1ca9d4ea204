import assert from "node:assert/strict";
import { test } from "node:test";
import { customerTrailer, hasAnyOf } from "../src/index.js";

test("a unit has a defect by its own id, or by the one that it had as a customer's trailer", () => {
  const customer = customerTrailer({ plate: "RZ9", jurisdiction: "QC" });
  const adopted = { ...customer, id: "adopted", unitNumber: "7" };
  const samePlate = { ...adopted, id: "successor" };
  const truck = { ...adopted, id: "truck", type: "truck" };
  const flaggedBy = (unit) =>
    [customer, adopted, samePlate, truck].filter(hasAnyOf([{ vehicleId: unit.id, unit }]));
  assert.deepEqual(flaggedBy(customer), [customer, adopted, samePlate]);
  assert.deepEqual(flaggedBy(adopted), [customer, adopted]);
  assert.deepEqual(flaggedBy(truck), [truck]);
});
