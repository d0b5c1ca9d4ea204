import assert from "node:assert/strict";
import { test } from "node:test";
import {
  auditFormSchema,
  auditHtml,
  auditPhotos,
  clockNote,
  LATEST_EDITION,
  MINUTE_MS,
  toIso,
  toMs,
} from "../src/index.js";
import { sampleInspection } from "../src/samples.js";

const NOW = "2027-01-12T17:00:00.000Z";
const TYPED = `<script>&"Nguyễn"`;
const TRUCK = { id: "t", type: "truck", unitNumber: "101", plate: "AB101", jurisdiction: "ON" };

const defect = (id, photoIds, arrived) => ({
  id,
  unit: TRUCK,
  text: "Air leak",
  severity: "minor",
  state: "open",
  foundAt: NOW,
  photoIds,
  photoUris: arrived.map((photoId) => `/defects/${id}/photos/${photoId}`),
});

const inspection = (fields) => ({
  ...sampleInspection({ vehicleId: TRUCK.id, signedAt: NOW }),
  units: [TRUCK],
  schedule: 1,
  driverName: "Sample Driver",
  operatorName: "Sample Haulage",
  receivedAt: NOW,
  laterDefects: [],
  ...fields,
});

const report = (fields) => ({
  fleet: { name: "Sample Haulage", timezone: "America/Winnipeg" },
  from: "2027-01-06",
  to: "2027-01-12",
  generatedAt: NOW,
  vehicles: [],
  drivers: [],
  inspections: [],
  defects: [],
  exceptions: [],
  ...fields,
});

const print = (fields, photos = {}) =>
  auditHtml(report(fields), { editionOf: () => LATEST_EDITION, photos });

test("what people typed stays text on the cover, in the index and in exceptions", () => {
  const unit = { ...TRUCK, unitNumber: TYPED };
  const user = { name: TYPED, cycle: "c1_70_7", logMode: "logbook", active: true };
  for (const covered of [{ vehicles: [{ ...unit, vin: "V" }] }, { drivers: [{ user }] }]) {
    const html = print({
      ...covered,
      fleet: { name: TYPED, timezone: "America/Toronto" },
      inspections: [inspection({ driverName: TYPED, units: [unit] })],
      exceptions: [
        {
          kind: "open_punch",
          date: "2027-01-11",
          at: NOW,
          driverName: TYPED,
          notes: [{ at: NOW, authorName: TYPED, note: TYPED }],
        },
      ],
    });
    assert.doesNotMatch(html, /<script/);
    assert.match(html, /&lt;script&gt;&amp;&quot;Nguyễn&quot;/);
  }
});

test("times are in the fleet's zone", () => {
  assert.match(print({ inspections: [inspection()] }), /Received: Jan 12, 2027, 11:00 CST/);
});

test("a defect found after signing counts in the index", () => {
  const html = print({ inspections: [inspection({ laterDefects: [defect("d", [], [])] })] });
  assert.match(html, /<td>1 minor defect<\/td>/);
});

test("only photos that have arrived are fetched, and the report owns up to the rest", () => {
  const inspections = [
    inspection({
      defects: [defect("d", ["a", "b"], ["b"])],
      laterDefects: [defect("e", ["c"], ["c"])],
    }),
  ];
  assert.deepEqual(auditPhotos(report({ inspections })), [
    { defectId: "d", photoId: "b" },
    { defectId: "e", photoId: "c" },
  ]);
  assert.match(print({ inspections }, { b: "data:b", c: "data:c" }), /1 photo not in this copy/);
});

test("a clock difference is noted only when it is large", () => {
  const noteAt = (minutesAhead) =>
    clockNote({ signedAt: toIso(toMs(NOW) + minutesAhead * MINUTE_MS), receivedAt: NOW });
  for (const minutes of [0, 9, -1439]) assert.equal(noteAt(minutes), null);
  assert.match(noteAt(10), /ahead.* 10 min after/);
  assert.match(noteAt(365 * 1440), /ahead.* 365 days after/);
  assert.match(noteAt(-1440), /^Received 24 h after/);
  const ahead = inspection({ receivedAt: "2027-01-12T15:00:00.000Z" });
  assert.match(print({ inspections: [ahead] }), /clock was ahead: this report is dated 2 h after/);
});

test("a report on drivers or on vehicles needs at least one of them", () => {
  const form = { from: "2027-01-06", to: "2027-01-12", drivers: [], vehicles: [{ id: "t" }] };
  const wrongField = (scope) =>
    auditFormSchema.safeParse({ ...form, scope }).error?.issues[0].path[0];
  assert.deepEqual(["fleet", "drivers", "vehicles"].map(wrongField), [
    undefined,
    "drivers",
    undefined,
  ]);
});
