import { isFitted } from "../equipment/fitted.js";
import { isTrailer } from "../units.js";
import { openDefectsOf } from "./draftFaults.js";

// What the walk-around expects of an item before the driver has looked, and what it will not accept.

const CARRIES_NO_LOAD = ["tractor", "dolly"];

/** Loads change with the trip, so no equipment answers them. By title, which both schedules share. */
const LOADS = {
  "Cargo securement": ({ units }) =>
    units.every((unit) => CARRIES_NO_LOAD.includes(unit.equipment?.body)) ? "absent" : "ok",
  "Baggage and cargo": () => "ok",
  // Whoever carried them last time says so each time. Nobody passes them without meaning to.
  "Dangerous goods": ({ carriedDangerousGoods }) => (carriedDangerousGoods ? undefined : "absent"),
};

export const isLoad = (item) => item.title in LOADS;

export function hadDangerousGoods(inspection, items) {
  const { code } = items.find((item) => item.title === "Dangerous goods");
  return inspection?.results.some((it) => it.itemCode === code && !it.notFitted) ?? false;
}

/** A trailer has a coupling and lines, and so has whatever pulls it. */
export const canBeAbsent = (item, units) =>
  Boolean(item.mayBeAbsent) && !(item.changesByTrip && !isLoad(item) && units.some(isTrailer));

/** "ok" or "absent", or undefined until the driver has said what is fitted or carried. */
export function presumedAnswer(item, draft) {
  if (!canBeAbsent(item, draft.units)) return "ok";
  if (isLoad(item)) return LOADS[item.title](draft);
  return { true: "ok", false: "absent" }[isFitted(item, draft.units)];
}

/** Every brake system is marked not fitted, though nobody has said that the units have none. */
export const lacksItsBrakes = ({ units, marks }, items) =>
  units.some((unit) => unit.equipment?.brakes !== "none") &&
  items.every((item) => !item.brakeSystem || marks[item.code]?.answer === "absent");

/** Equipment that the units do not have takes no row of its own, unless it has an open defect. */
export const isFoldedAway = (draft, item) =>
  !isLoad(item) &&
  presumedAnswer(item, draft) === "absent" &&
  !openDefectsOf(draft).some((open) => open.itemCode === item.code);
