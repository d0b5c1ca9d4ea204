import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { kindsWith } from "@tih/rules";
import { simulate } from "../simulation/simulate.js";

const numRuns = Number(process.env.TIH_SCHEDULES ?? 100);
const seed = Number(process.env.TIH_SEED ?? 1);

// The core warns of each sign-out that the server missed, and of each token that it could not keep.
mock.method(console, "warn", () => {});

test(`in ${numRuns} random schedules, each signed record and photo arrives once, unchanged and as its author's`, async (t) => {
  const totals = await simulate({ numRuns, seed });
  t.diagnostic(`seed ${seed}: ${JSON.stringify(totals)}`);
  const kinds = kindsWith("table").map(([kind]) => kind);
  for (const name of [...kinds, ...Object.keys(totals)]) assert.ok(totals[name] > 0, `no ${name}`);
});
