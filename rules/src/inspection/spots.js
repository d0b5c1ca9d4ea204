import { unitsForItem } from "../checklist.js";
import { capitalize } from "../words.js";
import { positionKey } from "./position.js";

// Which defects have a spot to tap, and which descriptions fit a lamp. Items are known by their
// titles without the side, and descriptions by their ids in Schedule 1.

const BUS_PARTS = { 2: 1, 9: 8, 18: 17, 19: 18, 22: 20, 23: 21, 24: 22 };

const schedule1Id = (descriptionId) =>
  descriptionId.replace(/^bus-(\d+)/, (whole, part) => BUS_PARTS[part] ?? whole);

const SIDE = /^(Left|Right) /;

const subjectOf = (item) => item.title.replace(SIDE, "");

/** "left" or "right" for an item on one side of the rig. */
export const sideOf = (item) => SIDE.exec(item.title)?.[1].toLowerCase();

/** The item that covers the same parts on that side: "Right tires" for "Left tires". */
export const itemOnSide = (items, item, side) =>
  items.find((other) => subjectOf(other) === subjectOf(item) && sideOf(other) === side) ?? item;

const ANY = /./;

/** For each item, the descriptions that ask for each kind of spot. The first match decides. */
const ITEM_SPOTS = {
  tires: { wheel: ANY },
  "wheels, hubs and brakes": { wheel: /^22-major-[ab]$/, hub: ANY },
  suspension: { hub: ANY },
  "Front suspension and frame": { hub: /^20-/ },
  "Air brakes hold and stop": { hub: ANY },
  "Hydraulic brakes": { hub: /^17-major-b$/ },
  "Electric brakes": { hub: /^8-(minor-a|major-b)$/ },
  Headlamps: { lamp: ANY },
  "Front lamps and reflectors": { lamp: ANY },
  "frame, body and side lamps": { lamp: /^18-/ },
  "Rear lamps": { lamp: ANY },
};

/**
 * What the driver can tap for this defect, if anything: a "wheel", a "lamp", or a "hub", which is
 * one end of an axle. Both of a pair of duals share one hub, brake and spring.
 */
export const spotKind = (item, descriptionId) =>
  Object.entries(ITEM_SPOTS[subjectOf(item)] ?? {}).find(([, ids]) =>
    ids.test(schedule1Id(descriptionId)),
  )?.[0];

/** An item of nothing but lamps asks which lamp before it asks what is wrong. */
export const asksLampFirst = (item) => ITEM_SPOTS[subjectOf(item)]?.lamp === ANY;

/**
 * Whether the draft has room for this description: it is not yet on every unit, or it can be on
 * another wheel or lamp. `except` is a defect being changed.
 */
export function canAdd(draft, item, { id, noteRequired }, except) {
  if (noteRequired || spotKind(item, id)) return true;
  const used = draft.defects.filter(
    (defect) => defect !== except && defect.itemCode === item.code && defect.defectId === id,
  );
  return used.length < unitsForItem(item, draft.units).length;
}

/** As much of a position as still means something under another description. */
export function positionFor(item, descriptionId, position) {
  const kind = spotKind(item, descriptionId);
  if (!kind) return undefined;
  return kind === "hub" && position ? { side: position.side, axle: position.axle } : position;
}

/**
 * Each of a unit's `axles` as its spots from left to right. A spot is `{position, tires}`:
 * a "wheel" is one tire, and a "hub" is all those on one end of the axle.
 */
export const wheelsOf = (axles, kind) =>
  axles.map((wheels, index) => {
    const at = (side, wheel) => ({ side, axle: index + 1, ...(wheel && { wheel }) });
    const tires = wheels === "dual" ? 2 : 1;
    if (tires === 1 || kind === "hub") {
      return ["left", "right"].map((side) => ({ position: at(side), tires }));
    }
    const four = [
      at("left", "outer"),
      at("left", "inner"),
      at("right", "inner"),
      at("right", "outer"),
    ];
    return four.map((position) => ({ position, tires: 1 }));
  });

/** Those of `defects` that are at this very spot. */
export const defectsAt = (defects, { vehicleId, position }) =>
  defects.filter(
    (defect) =>
      defect.vehicleId === vehicleId && positionKey(defect.position) === positionKey(position),
  );

const LAMP_OUT = ["18-minor-a"];
const REFLECTOR_GONE = ["18-minor-b"];

/**
 * The lamps of each item. `one` are the descriptions for one of them, and `both` for the pair.
 * `rearmost` replaces `one` on the last unit. `centre`: there is only one. `powerOnly`: no trailer has it.
 */
const LAMPS = {
  Headlamps: [
    { name: "low beam", end: "front", both: ["18-major-a", "18-major-a-unmet"] },
    { name: "high beam", end: "front", both: LAMP_OUT },
  ],
  "Front lamps and reflectors": [
    { name: "front turn signal", end: "front", powerOnly: true },
    { name: "front clearance lamp", end: "front" },
    { name: "front identification lamp", end: "front", centre: true, powerOnly: true },
    { name: "front reflector", end: "front", one: REFLECTOR_GONE },
  ],
  "frame, body and side lamps": [
    { name: "side marker lamp" },
    { name: "side turn signal" },
    { name: "side reflector", one: REFLECTOR_GONE },
  ],
  "Rear lamps": [
    { name: "rear turn signal", end: "rear", rearmost: ["18-major-a-always"] },
    { name: "brake lamp", end: "rear", both: ["18-major-b-always"] },
    { name: "tail lamp", end: "rear", both: ["18-major-b", "18-major-b-unmet"] },
    { name: "rear clearance lamp", end: "rear" },
    { name: "rear reflector", end: "rear", one: REFLECTOR_GONE },
    { name: "rear identification lamp", end: "rear", centre: true },
    { name: "licence plate lamp", end: "rear", centre: true },
  ],
};

const pairName = (lamp) => `both ${lamp.name}s`;

const findLamp = (name) =>
  Object.values(LAMPS)
    .flat()
    .find((lamp) => [lamp.name, pairName(lamp)].includes(name));

/** The units in the order that their lamps are likeliest meant: from the end where the driver stands. */
export const unitsForLamps = (item, units) =>
  LAMPS[subjectOf(item)][0].end === "rear" ? [...units].reverse() : units;

/** "front" or "rear" for a lamp at one end of its unit. */
export const lampEnd = (name) => findLamp(name)?.end;

/** The item's lamps on this unit as `{title, spots}`, each spot a `{label, position}`. */
export const lampsOf = (item, unit) =>
  LAMPS[subjectOf(item)]
    .filter((lamp) => !(lamp.powerOnly && unit.type === "trailer"))
    .map((lamp) => {
      const { name } = lamp;
      const spots = lamp.centre
        ? [{ label: "Centre", position: { lamp: name } }]
        : [
            { label: "Left", position: { side: "left", lamp: name } },
            ...(lamp.both ? [{ label: "Both", position: { lamp: pairName(lamp) } }] : []),
            { label: "Right", position: { side: "right", lamp: name } },
          ];
      return { title: capitalize(name.replace(/^(front|side|rear) /, "")), spots };
    });

function lampDescriptionIds(lamp, { vehicleId, position }, { rig, others }) {
  const isRearmost = rig[rig.length - 1].id === vehicleId;
  const one = (isRearmost && lamp.rearmost) || lamp.one || LAMP_OUT;
  const both = lamp.end === "rear" && !isRearmost ? LAMP_OUT : lamp.both;
  if (position.lamp === pairName(lamp)) return both;
  const isTwinOut = others.some(
    (other) =>
      other.vehicleId === vehicleId &&
      other.position?.lamp === lamp.name &&
      other.position.side !== position.side,
  );
  return isTwinOut && lamp.both ? [...both, ...one] : one;
}

/**
 * The item's descriptions that fit a `{vehicleId, position}`, likeliest first: all of them unless it
 * names a lamp. `rig` is every unit in its order, and `others` are the defects known on them, so
 * that the second of a pair to go out is not passed as one lamp.
 */
export function descriptionsAt(item, spot, { rig, others }) {
  const lamp = findLamp(spot.position?.lamp);
  if (!lamp) return item.defects;
  const idOf = (description) => schedule1Id(description.id);
  const fitting = [...new Set(lampDescriptionIds(lamp, spot, { rig, others }))];
  return [
    ...fitting.flatMap((id) => item.defects.filter((description) => idOf(description) === id)),
    ...item.defects.filter((description) => !idOf(description).startsWith("18-")),
  ];
}
