import { plural } from "../words.js";
import { EQUIPMENT_CHOICES } from "./choices.js";

export const EQUIPMENT_LABELS = {
  body: "Body",
  axles: "Axles",
  brakes: "Brakes",
  fuelTanks: "Fuel tanks",
  coupling: "Tows with",
  lift: "Lift, ramp or kneeling",
  odometerUnit: "Odometer",
};

/** What there is to say of each type of unit, in the order that it is asked. */
export const EQUIPMENT_PARTS = {
  truck: ["axles", "brakes", "fuelTanks", "coupling", "odometerUnit"],
  bus: ["axles", "brakes", "fuelTanks", "coupling", "lift", "odometerUnit"],
  trailer: ["axles", "brakes", "fuelTanks", "coupling"],
};

function partWords(equipment, part) {
  if (part === "axles") return `${equipment.axles.length}: ${equipment.axles.join(", ")}`;
  if (part === "lift") return equipment.lift ? "Fitted" : "None";
  return EQUIPMENT_CHOICES[part][equipment[part]];
}

/** A unit's equipment as `[label, value]` pairs. */
export const equipmentFields = ({ type, equipment }) =>
  ["body", ...EQUIPMENT_PARTS[type]].map((part) => [
    EQUIPMENT_LABELS[part],
    partWords(equipment, part),
  ]);

/** "3 axles, air brakes". */
export const equipmentSummary = ({ axles, brakes }) =>
  `${plural(axles.length, "axle")}, ${brakes === "none" ? "no" : brakes} brakes`;
