import * as z from "zod";
import { EQUIPMENT_CHOICES, MOST_AXLES } from "../equipment/choices.js";
import { UNIT_TYPES } from "../units.js";
import * as field from "./fields.js";

const choice = (part, label) => field.oneOf(Object.keys(EQUIPMENT_CHOICES[part]), label);

export const odometerUnit = choice("odometerUnit", "The odometer's unit");

export const equipmentSchema = z.object({
  body: choice("body", "The body"),
  brakes: choice("brakes", "The brakes"),
  fuelTanks: choice("fuelTanks", "The fuel tanks"),
  coupling: choice("coupling", "The coupling"),
  axles: z
    .array(field.oneOf(["single", "dual"], "An axle's wheels"))
    .min(1, "A unit has at least 1 axle.")
    .max(MOST_AXLES, `A unit can have at most ${MOST_AXLES} axles.`),
  odometerUnit: odometerUnit.default("km"),
  lift: z.boolean().default(false),
});

/** Someone's answer to what a unit is fitted with. */
export const unitEquipmentSchema = z.object({
  id: field.uuid,
  driverId: field.reference.optional(),
  vehicleId: field.reference,
  // The unit's type when the answer was given, in case the roster has changed since.
  type: field.oneOf(UNIT_TYPES, "The type").optional(),
  at: field.timestamp,
  equipment: equipmentSchema,
});
