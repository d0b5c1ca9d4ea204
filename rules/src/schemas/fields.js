import * as z from "zod";
import { JURISDICTIONS } from "../jurisdictions.js";
import { toIso } from "../time.js";
import { readVin } from "../units.js";

/** Free text. PostgreSQL cannot store NUL, and no one means to type it. */
export const text = (maxChars, label) =>
  z
    .string(`${label} must be text.`)
    .overwrite((value) => value.replaceAll("\0", "").trim())
    .max(maxChars, `${label} can have at most ${maxChars} characters.`);

export const requiredText = (maxChars, label) =>
  text(maxChars, label).min(1, `${label} is required.`);

export const uuid = z.guid("This must be a UUID.").toLowerCase();

export const reference = requiredText(64, "The id");

// Four-digit years keep stored times in order when they are compared as text.
export const timestamp = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: "Give the time as ISO 8601 with an offset, such as 2027-01-11T06:00:00-05:00.",
  })
  .overwrite(toIso)
  .refine((time) => /^(19[7-9]\d|[2-8]\d{3})-/.test(time), "This time is out of range.");

export const date = z.iso.date("Give the date as YYYY-MM-DD.");

export const oneOf = (values, label) =>
  z.enum(values, `${label} must be one of: ${values.join(", ")}.`);

const compact = (label) =>
  z
    .string(`${label} is required.`)
    .overwrite((value) => value.replace(/[\s.·\-‐–—]/g, "").toUpperCase());

export const plate = compact("The plate").regex(
  /^[A-Z0-9]{1,12}$/,
  "Enter the plate as 1 to 12 letters and digits.",
);

export const vin = compact("The VIN")
  .min(1, "The VIN is required.")
  .regex(/^[A-Z0-9]*$/, "A VIN has only letters and digits.")
  .overwrite(readVin);

const jurisdictionCode = (typed) => {
  const upper = typed.trim().toUpperCase().replace("É", "E");
  const codes = Object.keys(JURISDICTIONS);
  return codes.find((code) => JURISDICTIONS[code].toUpperCase() === upper) ?? upper;
};

export const jurisdiction = z
  .string("The jurisdiction is required.")
  .overwrite(jurisdictionCode)
  .refine((code) => code in JURISDICTIONS, "Give a province or state, such as ON or Ontario.");
