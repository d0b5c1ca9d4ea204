import assert from "node:assert/strict";
import { test } from "node:test";
import { LATEST_EDITION, SCHEDULES, sectionsFor } from "../src/index.js";
import walkAround from "./fixtures/walk-around.json" with { type: "json" };

const { checklist, busChecklist } = LATEST_EDITION;
const SECTIONS = ["cab", "front", "engine", "left side", "rear/trailer", "right side", "brakes"];
const offered = (items) => items.flatMap((item) => item.defects);
const scheduled = (schedule) => SCHEDULES[schedule].parts.flatMap((part) => part.defects);
const isAdded = ({ id }) => id === "other" || id.endsWith("-unmet");

test("the truck checklist keeps the walk-around's codes, words and defect ids", () => {
  const plain = checklist.map(({ absentLabel, brakeSystem, neededToTow, ...item }) => ({
    ...item,
    defects: item.defects.filter((defect) => !isAdded(defect)).map(({ id }) => id),
  }));
  assert.deepEqual(plain, walkAround);
});

test("Schedule 1 has 23 Parts and 76 defects, 47 of them major", () => {
  assert.equal(SCHEDULES[1].parts.length, 23);
  assert.equal(scheduled(1).length, 76);
  assert.equal(scheduled(1).filter(({ severity }) => severity === "major").length, 47);
});

for (const [schedule, items] of [
  [1, checklist],
  [2, busChecklist],
]) {
  test(`every Schedule ${schedule} defect is reachable, with its own words and class`, () => {
    const line = ({ id, severity, text }) => `${id} ${severity} ${text}`;
    const reachable = new Set(
      offered(items)
        .filter((defect) => !isAdded(defect))
        .map(line),
    );
    assert.deepEqual(reachable, new Set(scheduled(schedule).map(line)));
  });

  test(`the Schedule ${schedule} checklist has 37 items in the seven sections, in order`, () => {
    const sections = sectionsFor(items, [{ type: "truck" }]);
    assert.deepEqual(
      sections.map(({ name }) => name),
      SECTIONS,
    );
    assert.deepEqual(
      sections.flatMap((section) => section.items.map(({ code }) => code)),
      Array.from({ length: 37 }, (_, index) => index + 1),
    );
  });

  test(`every Schedule ${schedule} item offers "Something else", minor, with a required note`, () => {
    for (const item of items) {
      assert.deepEqual(item.defects.at(-1), {
        id: "other",
        text: "Something else",
        severity: "minor",
        noteRequired: true,
      });
    }
  });
}

test("the three lamp and wiper defects are offered twice, the minor one with a warning", () => {
  const unmet = offered(checklist).filter(({ id }) => id.endsWith("-unmet"));
  assert.deepEqual(
    unmet.map(({ id, severity, warning }) => [id, severity, warning]),
    [
      ["23-major-a-unmet", "minor", "No driving once wipers or washer are required"],
      ["18-major-a-unmet", "minor", "No driving once lamps are required"],
      ["18-major-b-unmet", "minor", "No driving once lamps are required"],
    ],
  );
});

test("a trailer's own inspection has only the items that can apply to it", () => {
  const sections = sectionsFor(checklist, [{ type: "trailer" }]);
  assert.deepEqual(
    sections.flatMap(({ items }) => items.map(({ code }) => code)),
    walkAround.filter((item) => item.onTrailer).map(({ code }) => code),
  );
  assert.ok(!sections.some(({ name }) => ["cab", "engine"].includes(name)));
});
