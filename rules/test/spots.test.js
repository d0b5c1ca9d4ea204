import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  asksLampFirst,
  descriptionsAt,
  EQUIPMENT_PICTURES,
  itemOnSide,
  lampsOf,
  LATEST_EDITION,
  positionFor,
  rigDrawing,
  spotKind,
  spotWords,
} from "../src/index.js";
import { defectSpotHtml } from "../src/report/defectSpot.js";
import { sampleInspection } from "../src/samples.js";
import { bus, fitted, receive, trailer, truck } from "./support/units.js";

const { checklist, busChecklist } = LATEST_EDITION;
const itemCalled = (title, items = checklist) => items.find((item) => item.title === title);
const outer = { side: "left", axle: 2, wheel: "outer" };

test("a position is sealed with its defect, and changes nothing of its class", () => {
  const signed = (position) =>
    receive(
      sampleInspection({
        vehicleId: "truck",
        trailerIds: ["trailer"],
        defects: [{ vehicleId: "trailer", itemCode: 20, defectId: "21-minor-a", position }],
      }),
    ).defects[0];
  assert.equal(spotWords(signed(outer)), "Trailer 53, axle 2, left outer");
  assert.equal(signed(outer).severity, "minor");
  for (const none of [undefined, null, {}]) assert.ok(!("position" in signed(none)));
});

test("tires ask for a wheel, what duals share for the axle's end, and lamps for a lamp", () => {
  const kinds = [
    ["Left tires", "21-major-a", "wheel"],
    ["Right tires", "other", "wheel"],
    ["Left wheels, hubs and brakes", "22-major-b", "wheel"],
    ["Left wheels, hubs and brakes", "1-major-a", "hub"],
    ["Front suspension and frame", "20-minor-b", "hub"],
    ["Front suspension and frame", "11-minor-a", undefined],
    ["Left frame, body and side lamps", "18-minor-a", "lamp"],
    ["Air and electrical lines", "18-minor-a", undefined],
    ["Horn", "16-minor-a", undefined],
  ];
  for (const [title, id, kind] of kinds) assert.equal(spotKind(itemCalled(title), id), kind, title);
  const wheels = itemCalled("Left wheels, hubs and brakes");
  assert.deepEqual(positionFor(wheels, "22-minor-b", outer), { side: "left", axle: 2 });
  assert.equal(itemOnSide(checklist, wheels, "right").title, "Right wheels, hubs and brakes");
});

test("a bus asks for the same spots as a truck", () => {
  for (const item of busChecklist) {
    const twin = itemCalled(item.title);
    for (const { id, text } of item.defects) {
      const same = twin?.defects.find((description) => description.text === text);
      if (same) assert.equal(spotKind(item, id), spotKind(twin, same.id), `${item.title}: ${text}`);
    }
  }
});

function classesFor(title, vehicleId, position, others = []) {
  const rig = [truck, trailer];
  const found = descriptionsAt(itemCalled(title), { vehicleId, position }, { rig, others });
  assert.deepEqual(
    found.slice(-2).map(({ id }) => id),
    ["13-major-a", "other"],
  );
  return found.slice(0, -2).map(({ severity }) => severity);
}

test("one headlamp out is minor, and a rearmost turn signal is major", () => {
  const left = (lamp) => ({ side: "left", lamp });
  assert.deepEqual(classesFor("Headlamps", "truck", left("low beam")), ["minor"]);
  assert.deepEqual(classesFor("Headlamps", "truck", { lamp: "both low beams" }), [
    "major",
    "minor",
  ]);
  assert.deepEqual(classesFor("Rear lamps", "trailer", left("rear turn signal")), ["major"]);
  assert.deepEqual(classesFor("Rear lamps", "truck", left("rear turn signal")), ["minor"]);
  assert.deepEqual(classesFor("Rear lamps", "trailer", left("brake lamp")), ["minor"]);
  assert.deepEqual(classesFor("Rear lamps", "trailer", { lamp: "both brake lamps" }), ["major"]);
  assert.deepEqual(classesFor("Rear lamps", "truck", { lamp: "both brake lamps" }), ["minor"]);
});

test("the second brake lamp to go out is offered as both", () => {
  const at = (side) => ({ side, lamp: "brake lamp" });
  const withOpen = (vehicleId, side) =>
    classesFor("Rear lamps", "trailer", at("left"), [{ vehicleId, position: at(side) }]);
  assert.deepEqual(withOpen("trailer", "right"), ["major", "minor"]);
  assert.deepEqual(withOpen("trailer", "left"), ["minor"]);
  assert.deepEqual(withOpen("truck", "right"), ["minor"]);
});

test("every description of a lamp item is offered for some lamp, on both schedules", () => {
  for (const [items, unit] of [
    [checklist, truck],
    [busChecklist, bus],
  ]) {
    for (const item of items.filter(asksLampFirst)) {
      const offered = lampsOf(item, unit)
        .flatMap((lamp) => lamp.spots)
        .flatMap(({ position }) =>
          descriptionsAt(item, { vehicleId: unit.id, position }, { rig: [unit], others: [] }),
        );
      assert.deepEqual(new Set(offered), new Set(item.defects), item.title);
    }
  }
});

const tiresOf = ({ shapes }) => shapes.filter((shape) => shape.paint === "tire");
const covers = ({ x, y, width, height }, mark) =>
  mark.x >= x && mark.x <= x + width && mark.y >= y && mark.y <= y + height;

test("the drawing has the rig's own tires, and the left side is its lower edge", () => {
  const rig = [fitted(truck, "Tractor"), fitted(trailer, "Tridem trailer")];
  const drawing = rigDrawing(rig, [{ vehicleId: "trailer", position: outer }]);
  assert.equal(tiresOf(drawing).length, 22);
  const [mark] = drawing.marks;
  const lowest = Math.max(...tiresOf(drawing).map((tire) => tire.y));
  const outerLeft = tiresOf(drawing).filter((tire) => tire.y === lowest);
  assert.equal(
    outerLeft.findIndex((tire) => covers(tire, mark)),
    4,
  );
});

test("a wheel's mark is on one tire, and inside the drawing, whatever the unit is said to have", () => {
  const units = Object.entries(EQUIPMENT_PICTURES).flatMap(([type, pictures]) => [
    { id: "unit", type },
    ...pictures.map(({ equipment }) => ({ id: "unit", type, equipment })),
  ]);
  const wheels = fc.record({
    side: fc.constantFrom("left", "right"),
    axle: fc.integer({ min: 1, max: 9 }),
    wheel: fc.constantFrom("inner", "outer"),
  });
  fc.assert(
    fc.property(fc.constantFrom(...units), wheels, (unit, position) => {
      const drawing = rigDrawing([unit], [{ vehicleId: "unit", position }]);
      const [mark] = drawing.marks;
      assert.equal(tiresOf(drawing).filter((tire) => covers(tire, mark)).length, 1);
      assert.ok(covers({ x: 0, y: 0, ...drawing }, mark));
    }),
    { seed: 1 },
  );
});

test("a PDF draws a defect's spot, keeps its words as text, and draws nothing without one", () => {
  const defect = { vehicleId: "truck", unit: truck, severity: "major" };
  assert.equal(defectSpotHtml(defect), "");
  const drawn = String(defectSpotHtml({ ...defect, position: { lamp: 'both "><b>' } }));
  assert.equal(drawn.match(/fill="#D32F2F"/g).length, 2);
  assert.doesNotMatch(drawn, /<b>/);
});

test("a spot with two defects has one mark, of the worse", () => {
  const at = (severity) => ({ vehicleId: "truck", position: outer, severity });
  const { marks } = rigDrawing([truck], [at("major"), at("minor")]);
  assert.deepEqual(
    marks.map((mark) => mark.severity),
    ["major"],
  );
});
