import { unitsForItem } from "../checklist.js";
import { isTrailer } from "../units.js";
import { equipmentProblem } from "./choices.js";

/** The units, each with the `equipment` that `find(unit)` gives, if a unit of its type can have it. */
export const withEquipment = (units, find) =>
  units.map((unit) => {
    const equipment = find(unit);
    return equipment && !equipmentProblem(equipment, unit.type) ? { ...unit, equipment } : unit;
  });

const brakes = (kind) => (equipment) => equipment.brakes === kind;
const tankOn = (side) => (equipment) => [side, "both"].includes(equipment.fuelTanks);
const tows = (equipment) => equipment.coupling !== "none";

/** What a unit must have for an item to be fitted. By title, which both schedules' lists share. */
export const ITEM_NEEDS = {
  "Accessibility devices": (equipment) => equipment.lift,
  "Brake fluid": brakes("hydraulic"),
  "Left fuel tank": tankOn("left"),
  "Right fuel tank": tankOn("right"),
  "Fuel tank": (equipment) => equipment.fuelTanks !== "none",
  "Air and electrical lines": tows,
  Coupling: tows,
  "Coupling and trailer lines": tows,
  "Air pressure": brakes("air"),
  "Air loss and tractor protection": brakes("air"),
  "Air brakes hold and stop": brakes("air"),
  "Hydraulic brakes": brakes("hydraulic"),
  "Electric brakes": brakes("electric"),
};

/** Whether one unit has the item: true, false, or undefined while nobody has said. */
function unitHas(item, unit) {
  if (!item.mayBeAbsent) return true;
  const need = ITEM_NEEDS[item.title];
  // A trailer has its own half of the coupling and the lines, whatever it can tow.
  if (need === tows && isTrailer(unit)) return true;
  return unit.equipment && need?.(unit.equipment);
}

/**
 * Whether any of these units has the item. It is undefined where their equipment does not say:
 * for a unit that nobody has described, and for cargo, which changes with the trip.
 */
export function isFitted(item, units) {
  const answers = unitsForItem(item, units).map((unit) => unitHas(item, unit));
  if (answers.includes(true)) return true;
  return answers.includes(undefined) ? undefined : false;
}

/** The id of the unit that a defect of this item must be on, or null if there is a choice. */
export function onlyUnitWith(item, units) {
  const possible = unitsForItem(item, units);
  const fitted = possible.filter((unit) => unitHas(item, unit) !== false);
  const [only, other] = fitted.length > 0 ? fitted : possible;
  return other ? null : only.id;
}
