import * as z from "zod";
import { ACTION_KINDS } from "../defects/actions.js";
import { LIMITS } from "../limits.js";
import * as field from "./fields.js";

const ids = (what) =>
  z
    .array(field.uuid)
    .max(LIMITS.reportsPerAction, `An action can name at most ${LIMITS.reportsPerAction} ${what}.`)
    .overwrite((list) => [...new Set(list)]);

const words = {
  note: field.requiredText(LIMITS.noteChars, "The note"),
  doneBy: field.text(LIMITS.nameChars, "Who did the work").default(""),
  parts: field.text(LIMITS.noteChars, "The parts").default(""),
  workOrder: field.text(LIMITS.nameChars, "The work order or invoice number").default(""),
  photoIds: z
    .array(field.uuid)
    .max(LIMITS.photosPerDefect, `An action can have at most ${LIMITS.photosPerDefect} photos.`)
    .default([]),
};

/** Something that happened to a defect. */
export const defectActionSchema = z.object({
  id: field.uuid,
  kind: field.oneOf(Object.keys(ACTION_KINDS), "The kind"),
  at: field.timestamp,
  covers: ids("reports").min(1, "Name at least one report.").optional(),
  seenReopenings: ids("reopenings").optional(),
  doneAt: field.timestamp.nullable().default(null),
  odometerKm: z
    .int("The odometer must be in whole km.")
    .min(0)
    .max(LIMITS.odometerKm)
    .nullable()
    .default(null),
  ...words,
});
