import * as z from "zod";
import { LIMITS } from "../limits.js";
import * as field from "./fields.js";

const ownRecord = z.object({ id: field.uuid, driverId: field.reference.optional() });

export const dutyEventSchema = ownRecord.extend({
  status: field.oneOf(["off", "sleeper", "driving", "on_not_driving"], "The status"),
  at: field.timestamp,
  location: field.text(LIMITS.locationChars, "The location").default(""),
  editedFrom: field.uuid.nullish(),
  // When the driver made the entry; it differs from `at` for a correction or a late entry.
  recordedAt: field.timestamp.optional(),
  late: z.boolean().default(false),
  note: field.text(LIMITS.noteChars, "The note").default(""),
});

export const shiftPunchSchema = ownRecord
  .extend({
    inAt: field.timestamp,
    outAt: field.timestamp.nullish(),
    // When the driver typed in a shift that they had not punched.
    addedAt: field.timestamp.nullish(),
  })
  .refine(({ outAt, addedAt }) => outAt || !addedAt, {
    path: ["outAt"],
    error: "A shift that is added late needs its out time.",
  })
  .refine(({ inAt, outAt }) => !outAt || outAt >= inAt, {
    path: ["outAt"],
    error: "The out time is before the in time.",
  });

export const dayCertificationSchema = ownRecord.extend({
  date: field.date,
  certifiedAt: field.timestamp,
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
