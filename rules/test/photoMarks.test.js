import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { inspectionSchema, keptMarks, LIMITS, roomForMarks } from "../src/index.js";
import { photoHtml } from "../src/report/photo.js";
import { sampleInspection } from "../src/samples.js";

const marksOf = (points) => ({
  width: 1000,
  height: 1000,
  strokes: points ? [Array(points).fill([1000, 1000])] : [],
});

const inspectionWith = (defects) => sampleInspection({ vehicleId: randomUUID(), defects });

test("marks are kept only with a stroke and a photo, and a defect with none has no such field", () => {
  const photoMarks = { a: marksOf(2), b: marksOf(0), gone: marksOf(2) };
  assert.deepEqual(keptMarks({ photoIds: ["a", "b"], photoMarks }), {
    photoMarks: { a: photoMarks.a },
  });
  assert.deepEqual(keptMarks({ photoIds: ["b"], photoMarks }), {});
  assert.ok(!("photoMarks" in inspectionSchema.parse(inspectionWith([{}])).defects[0]));
});

test("a report with all the marks that there is room for is accepted, and fits in one upload", () => {
  const defects = [];
  while (defects.length < LIMITS.defectsPerInspection) {
    const id = randomUUID();
    const photoMarks = { [id]: marksOf(roomForMarks(defects, id)) };
    defects.push({ photoIds: [id], photoMarks, note: "é".repeat(LIMITS.noteChars) });
  }
  const record = { ...inspectionWith(defects), signature: marksOf(LIMITS.signaturePoints) };
  inspectionSchema.parse(record);
  assert.ok(Buffer.byteLength(JSON.stringify(record)) < LIMITS.bodyBytes);
});

test("too many points on one photo are refused", () => {
  const id = randomUUID();
  const photoMarks = { [id]: marksOf(LIMITS.markPoints + 1) };
  const { error } = inspectionSchema.safeParse(inspectionWith([{ photoIds: [id], photoMarks }]));
  assert.match(error.issues[0].message, /marks can have at most 500 points/);
});

test("a PDF draws the marks over their own photo only", () => {
  const defect = {
    photoMarks: {
      a: {
        width: 1000,
        height: 750,
        strokes: [
          [
            [1, 2],
            [3, 4],
          ],
        ],
      },
    },
  };
  assert.match(
    `${photoHtml(defect, "a", "data:")}`,
    /<img .*viewBox="0 0 1000 750".*"M1 2L1 2L3 4"/,
  );
  assert.doesNotMatch(`${photoHtml(defect, "b", "data:")}`, /<svg/);
});
