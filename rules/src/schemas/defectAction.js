import * as z from "zod";
import { ACTION_KINDS, foundTime } from "../defects/actions.js";
import { readTime } from "../hours/formTimes.js";
import { parseOdometer } from "../inspection/odometer.js";
import { LIMITS } from "../limits.js";
import { formatDateTime, formatSortable } from "../time.js";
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

export const actionNoteSchema = z.object({ note: words.note, photoIds: words.photoIds });

/** A slip in the date would count the defect as closed for the time that it stood open. */
function beforeFound(at, { reports, timezone }) {
  const [found] = reports.map(foundTime).sort();
  const isBefore = at && formatSortable(at, "utc") < formatSortable(found, "utc");
  return isBefore && `This is before the defect was found, on ${formatDateTime(found, timezone)}.`;
}

/** The typed time and odometer as `{doneAt, odometerKm, errors}`. A time left as offered means now. */
function readWork({ date, time, odometer }, setting) {
  const { timezone, now, odometerUnit, opened } = setting;
  const isNow = date === opened.date && time === opened.time;
  const { at = null, errors = {} } = isNow
    ? {}
    : readTime({ date, time }, { timezone, now: now() }, { old: true });
  const { km = null, problem } = odometer.trim() ? parseOdometer(odometer, odometerUnit) : {};
  const tooEarly = beforeFound(at, setting);
  return {
    doneAt: at,
    odometerKm: km,
    errors: {
      ...errors,
      ...(tooEarly && { date: tooEarly }),
      ...(problem && { odometer: problem }),
    },
  };
}

/**
 * What an admin types to close a defect, as the fields of an action and `alsoIds`. `setting` is
 * `{timezone, now(), odometerUnit, reports, opened}`: `reports` are those that it closes, and `opened`
 * is the date and time that the form offered.
 */
export const repairFormSchema = (setting) =>
  z
    .looseObject({ ...words, note: field.requiredText(LIMITS.noteChars, "The repair note") })
    .transform((form, context) => {
      const { kind, note, photoIds, alsoIds, doneBy, parts, workOrder } = form;
      const record = { kind, note, photoIds, alsoIds };
      if (kind !== "repaired") return record;
      const { errors, ...work } = readWork(form, setting);
      for (const [name, message] of Object.entries(errors)) {
        context.addIssue({ code: "custom", path: [name], message });
      }
      return { ...record, ...work, doneBy, parts, workOrder };
    });
