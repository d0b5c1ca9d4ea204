import * as z from "zod";
import { EXCEPTION_LABELS } from "../exceptions/wording.js";
import { LIMITS } from "../limits.js";
import { UNIT_TYPES } from "../units.js";
import * as field from "./fields.js";

export const declineSchema = z.object({
  reason: field.requiredText(LIMITS.noteChars, "The reason"),
});

export const noteFormSchema = z.object({
  note: field.requiredText(LIMITS.remarksChars, "The note"),
});

/** What was done about an `exception` of GET /exceptions, of which it keeps enough to outlive it. */
export const exceptionNoteSchema = noteFormSchema.extend({
  id: field.uuid,
  at: field.timestamp,
  exception: z.object({
    id: field.requiredText(200, "The exception's id"),
    kind: field.oneOf(Object.keys(EXCEPTION_LABELS), "The kind"),
    date: field.date,
    driverId: field.reference.nullish(),
    vehicleId: field.reference.nullish(),
    unit: z
      .object({
        type: field.oneOf(UNIT_TYPES, "The type"),
        unitNumber: field.text(20, "The unit number"),
        plate: field.plate,
        id: field.reference,
        jurisdiction: field.jurisdiction,
      })
      .nullish(),
  }),
});
