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

const day = z.string().min(1, "Choose a date.").pipe(field.date);
const chosen = z.array(z.object({ id: field.reference }));

/** What the admin picks. `table` names a CSV export, and is null for the PDF. */
export const auditFormSchema = z
  .object({
    from: day,
    to: day,
    scope: z.enum(["fleet", "drivers", "vehicles"]),
    table: z.string().nullish(),
    drivers: chosen,
    vehicles: chosen,
  })
  .refine(({ from, to }) => !to || from <= to, {
    path: ["to"],
    error: "The range ends before it starts.",
  })
  .superRefine((form, context) => {
    if (form[form.scope]?.length !== 0) return;
    context.addIssue({ code: "custom", path: [form.scope], message: "Choose at least one." });
  });
