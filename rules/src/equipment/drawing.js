import { lampEnd } from "../inspection/spots.js";
import { drawnEquipment } from "./choices.js";

// A rig from above, nose to the left, so its left side is the lower edge. The screens and the PDFs
// paint these same shapes. Wheels are drawn over the body, as on a tire chart.

const HEIGHT = 56;
const MIDDLE = HEIGHT / 2;
const MARGIN = 8;
const TIRE = { length: 13, width: 5.5, pitch: 16 };
// How far each is from the centre line.
const OFFSETS = { outer: 18.5, inner: 12, body: 18, lamp: 14 };

const centred = (paint, x, width, height, rx = 2) => ({
  paint,
  x,
  y: MIDDLE - height / 2,
  width,
  height,
  rx,
});
const cab = (x, length) => [centred("panel", x, length, 34, 5), centred("glass", x + 4, 4, 26)];
const box = (x, end, rx = 2) => centred("panel", x, end - x, OFFSETS.body * 2, rx);
const beam = (x, end, height = 12) => centred("frame", x, end - x, height, 1);

/**
 * Each body. `steer` is where its front axle is, if it steers. The other axles begin at `rear`, and
 * `tail` is what follows the last. `pin` is the point that rides on the unit ahead.
 */
const BODIES = {
  tractor: {
    steer: 14,
    tank: 44,
    rear: 72,
    tail: 10,
    shapes: (end) => [beam(40, end), centred("panel", 0, 28, 24, 7), ...cab(23, 28)],
  },
  straight: {
    steer: 14,
    tank: 42,
    rear: 104,
    tail: 30,
    shapes: (end) => [centred("panel", 0, 26, 24, 7), ...cab(21, 22), box(45, end)],
  },
  van: {
    steer: 16,
    tank: 50,
    rear: 76,
    tail: 22,
    shapes: (end) => [box(0, end, 9), centred("glass", 25, 5, 28)],
  },
  bus: {
    steer: 30,
    tank: 62,
    rear: 122,
    tail: 36,
    shapes: (end) => [box(0, end, 8), centred("glass", 4, 4, 28)],
  },
  semi: {
    pin: 14,
    tank: 62,
    rear: 122,
    tail: 20,
    shapes: (end) => [box(0, end), centred("tank", 11, 6, 6, 3)],
  },
  tag: { pin: 2, tank: 36, rear: 68, tail: 34, shapes: (end) => [beam(0, 26, 4), box(24, end)] },
  dolly: {
    pin: 2,
    tank: 18,
    rear: 40,
    tail: 10,
    shapes: (end) => [beam(0, 28, 4), beam(26, end)],
  },
};

/** A defect keeps its wheel, even if the unit is since said to have fewer. */
function axlesWith(axles, positions) {
  const count = Math.max(axles.length, ...positions.map(({ axle = 0 }) => axle));
  return Array.from({ length: count }, (_, index) =>
    positions.some(({ axle, wheel }) => axle === index + 1 && wheel === "inner")
      ? "dual"
      : (axles[index] ?? "dual"),
  );
}

const across = (side, offset) => MIDDLE + { left: offset, right: -offset }[side];

const onSide = (paint, x, side, offset, width, height) => ({
  ...centred(paint, x - width / 2, width, height),
  y: across(side, offset) - height / 2,
});

const SIDES = ["left", "right"];

function layOut(equipment, positions) {
  const body = BODIES[equipment.body];
  const axles = axlesWith(equipment.axles, positions).map((wheels, index) => {
    const behind = body.steer ? index - 1 : index;
    return { wheels, x: behind < 0 ? body.steer : body.rear + behind * TIRE.pitch };
  });
  const lastAxle = axles[axles.length - 1].x;
  const length = lastAxle + body.tail;
  const hasFifthWheel = equipment.coupling === "fifth_wheel";
  const towAt = hasFifthWheel ? (body.rear + lastAxle) / 2 : length + 3;
  const tanks = SIDES.filter((side) => [side, "both"].includes(equipment.fuelTanks));
  const tires = axles.flatMap(({ wheels, x }) =>
    SIDES.flatMap((side) =>
      (wheels === "dual" ? ["outer", "inner"] : ["outer"]).map((wheel) =>
        onSide("tire", x, side, OFFSETS[wheel], TIRE.length, TIRE.width),
      ),
    ),
  );
  const shapes = [
    ...tanks.map((side) => onSide("tank", body.tank, side, OFFSETS.outer, 20, 7)),
    ...(equipment.coupling === "hitch" ? [beam(length - 2, length + 6, 5)] : []),
    ...body.shapes(length),
    ...(hasFifthWheel ? [centred("tank", towAt - 7, 14, 14, 7)] : []),
  ];
  return { axles, length, pin: body.pin ?? 0, towAt, shapes, tires };
}

function marksOf({ side, axle, wheel, lamp }, { axles, length }) {
  const { wheels, x: axleX } = axles[axle - 1] ?? {};
  const x = axleX ?? { front: 3, rear: length - 1 }[lampEnd(lamp)] ?? length / 2;
  const wheelEnd = wheels === "dual" ? (OFFSETS.outer + OFFSETS.inner) / 2 : OFFSETS.outer;
  const isAtEnd = !axle && ["front", "rear"].includes(lampEnd(lamp));
  const offset = OFFSETS[wheel] ?? (isAtEnd ? OFFSETS.lamp : wheelEnd);
  if (side) return [{ x, y: across(side, offset) }];
  if (lamp?.startsWith("both")) return SIDES.map((each) => ({ x, y: across(each, offset) }));
  return [{ x, y: MIDDLE }];
}

/**
 * The units as `{width, height, shapes, marks}`. A shape is a rounded rectangle with a `paint`:
 * panel, frame, tank, glass or tire. A mark is `{x, y, severity}`, for a defect with a position.
 */
export function rigDrawing(units, defects = []) {
  const [shapes, tires, marks] = [[], [], []];
  let [towAt, end] = [null, 0];
  for (const unit of units) {
    const placed = defects.filter(({ vehicleId, position }) => vehicleId === unit.id && position);
    const plan = layOut(
      drawnEquipment(unit),
      placed.map((defect) => defect.position),
    );
    const start = towAt === null ? MARGIN : towAt - plan.pin;
    const moved = (part) => ({ ...part, x: part.x + start });
    shapes.push(...plan.shapes.map(moved));
    tires.push(...plan.tires.map(moved));
    for (const { position, severity } of placed) {
      marks.push(...marksOf(position, plan).map((mark) => ({ ...moved(mark), severity })));
    }
    towAt = start + plan.towAt;
    end = start + plan.length;
  }
  // A spot has one mark, and a major defect there comes last so that no minor one hides it.
  marks.sort((a, b) => (a.severity === "major") - (b.severity === "major"));
  const bySpot = new Map(marks.map((mark) => [`${mark.x} ${mark.y}`, mark]));
  const all = [...shapes, ...tires];
  return { width: end + MARGIN, height: HEIGHT, shapes: all, marks: [...bySpot.values()] };
}

/** A mark is a dot on the spot, in a ring that shows from afar. */
export const MARK_RADIUS = { dot: 3.5, ring: 7 };
