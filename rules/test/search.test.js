import assert from "node:assert/strict";
import { test } from "node:test";
import words from "../data/defect-words.json" with { type: "json" };
import { LATEST_EDITION, searchDefects } from "../src/index.js";
import said from "./fixtures/driver-phrases.json" with { type: "json" };

const { checklist, busChecklist } = LATEST_EDITION;
const offered = (items) => items.flatMap((item) => item.defects);
const idsFor = (query, items = checklist) =>
  searchDefects(items, query).map(({ description }) => description.id);

function first(query) {
  const [{ item, description }] = searchDefects(checklist, query);
  return `${item.title}: ${description.id}`;
}

test("the search understands a driver's words, and picks the item that they point to", () => {
  assert.equal(first("Flat TYRE"), "Left tires: 21-major-a");
  assert.equal(first("blown tire on the right"), "Right tires: 21-major-a");
  assert.equal(first("loose lug nuts"), "Left wheels, hubs and brakes: 22-major-a");
  assert.equal(first("the fuel is dripping"), "Fuel lines: 12-major-b");
  assert.match(first("fifth wheel"), /^Coupling: /);
  assert.deepEqual(searchDefects(checklist, "constructor (*"), []);
});

test("one lamp out is the minor defect, and both are the major one", () => {
  assert.equal(first("headlight out"), "Headlamps: 18-minor-a");
  assert.equal(first(" headlights out "), "Headlamps: 18-major-a");
  assert.equal(first("brake light out"), "Rear lamps: 18-minor-a");
  assert.equal(first("no brake lights"), "Rear lamps: 18-major-b-always");
  assert.equal(first("no tail lights on the trailer"), "Rear lamps: 18-major-b");
  assert.equal(idsFor("marker lights out")[0], "18-minor-a");
});

test("a misspelt or unfinished word finds what the whole word does", () => {
  for (const [typed, meant] of [
    ["winsheild craked", "windshield cracked"],
    ["hron dead", "horn dead"],
    ["exaust leek", "exhaust leak"],
    ["fire extingu", "fire extinguisher"],
  ]) {
    assert.equal(idsFor(typed)[0], idsFor(meant)[0], typed);
  }
});

test("of drivers' phrases, 97% find their defect in the first three and 90% first", () => {
  const shareWithin = (count) =>
    said.phrases.filter(({ say, want }) =>
      idsFor(say)
        .slice(0, count)
        .some((id) => want.includes(id)),
    ).length / said.phrases.length;
  assert.ok(shareWithin(3) >= 0.97, `${shareWithin(3)} in the first three`);
  assert.ok(shareWithin(1) >= 0.9, `${shareWithin(1)} first`);
});

test("every description is found by its own words, at every item that offers it", () => {
  for (const items of [checklist, busChecklist]) {
    for (const item of items) {
      for (const { id, text } of item.defects) {
        const found = searchDefects(items, text);
        assert.ok(
          found.some((pair) => pair.item === item && pair.description.id === id),
          `${item.title}: ${text}`,
        );
      }
    }
  }
  assert.equal(idsFor("wheelchair ramp won't retract", busChecklist)[0], "bus-1-major-b");
});

test("the word list covers each description once, in names that it defines", () => {
  const ids = new Set(offered([...checklist, ...busChecklist]).map(({ id }) => id));
  ids.delete("other");
  const listed = words.descriptions.flatMap((entry) => entry.ids.split(" "));
  assert.deepEqual(listed.sort(), [...ids].sort());
  for (const entry of words.descriptions) {
    for (const kind of ["parts", "faults"]) {
      for (const name of entry[kind].split(" ")) assert.ok(name in words[kind], name);
    }
  }
});
