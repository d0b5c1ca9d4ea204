import * as z from "zod";
import { LIMITS } from "../limits.js";
import { UNIT_TYPES, vinProblem } from "../units.js";
import { email } from "./account.js";
import * as field from "./fields.js";

const user = {
  name: field.requiredText(LIMITS.nameChars, "The name"),
  email,
  role: field.oneOf(["driver", "admin"], "The role"),
  access: field.oneOf(["full", "shop"], "The access"),
  licenceNumber: field.text(40, "The licence number").nullable(),
  logMode: field.oneOf(["exempt160", "logbook"], "The log mode"),
  cycle: field.oneOf(["c1_70_7", "c2_120_14"], "The cycle"),
  homeTerminal: field.text(LIMITS.locationChars, "The home terminal"),
  assignedVehicleId: field.reference.nullable(),
};

export const newUserSchema = z.object({
  ...user,
  role: user.role.default("driver"),
  access: user.access.default("full"),
  licenceNumber: user.licenceNumber.default(null),
  logMode: user.logMode.default("logbook"),
  cycle: user.cycle.default("c1_70_7"),
  homeTerminal: user.homeTerminal.default(""),
  assignedVehicleId: user.assignedVehicleId.default(null),
});

/** A client that may have to send it again gives a `requestId`, the same each time. */
export const addUserSchema = newUserSchema.extend({ requestId: field.uuid.optional() });

export const userChangeSchema = z.object({ ...user, active: z.boolean() }).partial();

const vehicle = {
  unitNumber: field.requiredText(20, "The unit number"),
  plate: field.plate,
  jurisdiction: field.jurisdiction,
  vin: field.vin,
  type: field.oneOf(UNIT_TYPES, "The type"),
};

export const newVehicleSchema = z
  .object({ ...vehicle, jurisdiction: vehicle.jurisdiction.default("ON") })
  .refine((fields) => !vinProblem(fields), {
    path: ["vin"],
    error: ({ input }) => vinProblem(input),
  });

export const vehicleChangeSchema = z.object({ ...vehicle, active: z.boolean() }).partial();

export const customerTrailerSchema = z.object({
  plate: vehicle.plate,
  jurisdiction: vehicle.jurisdiction,
});

export const fleetChangeSchema = z.object({
  dispatchPhone: field
    .text(40, "The dispatch number")
    .regex(
      /^$|^\+?(?:[\s().\-–]*\d){7,15}(?:[\s,]*(?:x|ext\.?)\s*\d{1,6})?$/i,
      "Enter a phone number, such as 905 555 0100 or 905 555 0100 ext. 2.",
    )
    .nullable(),
});
