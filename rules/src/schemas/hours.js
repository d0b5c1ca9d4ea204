import * as z from "zod";
import { DUTY_STATUSES } from "../hours/law.js";
import { DRIVER_SETTINGS } from "../hours/settings.js";
import { LIMITS } from "../limits.js";
import * as field from "./fields.js";
import { userChangeSchema } from "./roster.js";

const ownRecord = z.object({ id: field.uuid, driverId: field.reference.optional() });

const status = field.oneOf(DUTY_STATUSES, "The status");
const note = field.text(LIMITS.noteChars, "The note").default("");

export const entryFields = z.object({
  status,
  location: field.text(LIMITS.locationChars, "The location").default(""),
  note,
});

// A record with `editedFrom` replaces that one, and its `note` is the reason.
const correctable = ownRecord.extend({
  editedFrom: field.uuid.nullish(),
  withdrawn: z.boolean().default(false),
  // When the driver made a correction or a late entry.
  recordedAt: field.timestamp.nullish(),
  note,
});

const unlessWithdrawn = (name, error) => [
  (record) => record.withdrawn || Boolean(record[name]),
  { path: [name], error },
];

const NAMES_ITS_ORIGINAL = [
  ({ withdrawn, editedFrom }) => !withdrawn || Boolean(editedFrom),
  { path: ["editedFrom"], error: "A withdrawal must name the record that it withdraws." },
];

export const dutyEventSchema = correctable
  .extend({
    ...entryFields.shape,
    status: status.optional(),
    at: field.timestamp.optional(),
    late: z.boolean().default(false),
  })
  .refine(...NAMES_ITS_ORIGINAL)
  .refine(...unlessWithdrawn("status", "The status is required."))
  .refine(...unlessWithdrawn("at", "The time is required."));

export const shiftPunchSchema = correctable
  .extend({
    inAt: field.timestamp.optional(),
    outAt: field.timestamp.nullish(),
    // When the driver typed in a shift that they had not punched.
    addedAt: field.timestamp.nullish(),
    // The earlier of two out times. A phone sends it only to a server that has lost the record.
    otherOutAt: field.timestamp.nullish(),
    // For a Punch Out: if the punch has another out time by now, keep this one beside it.
    keepBoth: z.boolean().optional(),
  })
  .refine(...NAMES_ITS_ORIGINAL)
  .refine(...unlessWithdrawn("inAt", "The in time is required."))
  .refine(({ outAt, addedAt }) => outAt || !addedAt, {
    path: ["outAt"],
    error: "A shift that is added late needs its out time.",
  })
  .refine(({ outAt, editedFrom, withdrawn }) => outAt || !editedFrom || withdrawn, {
    path: ["outAt"],
    error: "A correction needs both the in time and the out time.",
  })
  .refine(({ inAt, outAt }) => !(outAt && outAt < inAt), {
    path: ["outAt"],
    error: "The out time is before the in time.",
  });

export const dayCertificationSchema = ownRecord.extend({
  date: field.date,
  certifiedAt: field.timestamp,
  // What the driver saw: the status carried into the day, and the ids of the records in it.
  content: z
    .object({
      carried: field.oneOf([...DUTY_STATUSES, "punched"], "The status"),
      covers: z.array(field.uuid),
    })
    .nullish(),
});

/** A new driver's statement of their on-duty time on each of the previous 14 days. */
export const priorHoursSchema = ownRecord.extend({
  recordedAt: field.timestamp,
  days: z
    .array(z.object({ date: field.date, onDutyMin: z.int().min(0).max(1440) }))
    .min(1)
    .max(14)
    .refine((days) => new Set(days.map((day) => day.date)).size === days.length, {
      error: "A day is listed twice.",
    }),
});

/** An admin's mending of a setting that was entered wrongly: `value` holds from the day `from` on. */
export const backdatingSchema = z.discriminatedUnion(
  "setting",
  DRIVER_SETTINGS.map((setting) =>
    z.object({
      setting: z.literal(setting),
      value: userChangeSchema.shape[setting].unwrap(),
      from: field.date.refine((date) => date >= "1970", "This date is out of range."),
      reason: field.requiredText(LIMITS.noteChars, "The reason"),
    }),
  ),
  `The setting must be one of: ${DRIVER_SETTINGS.join(", ")}.`,
);
