import { DATED_SETTINGS } from "@tih/rules";
import * as z from "zod";
import { arrival, count, date, list, text, time } from "./common.js";
import { user } from "./users.js";

const hoursRecord = (shape) => z.object({ id: text, driverId: text, ...shape, receivedAt: time });

const correctable = { editedFrom: text.nullable(), withdrawn: z.boolean(), note: text, arrival };

const dutyEvent = hoursRecord({
  status: text,
  at: time,
  location: text,
  ...correctable,
  recordedAt: time,
  late: z.boolean(),
});

const shiftPunch = hoursRecord({
  inAt: time,
  outAt: time.nullable(),
  otherOutAt: time.nullable(),
  addedAt: time.nullable(),
  ...correctable,
  recordedAt: time.nullable(),
});

const certified = z.object({ carried: text, covers: list(text) });

export const hours = {
  dutyEvents: list(dutyEvent),
  shiftPunches: list(shiftPunch),
  dayCertifications: list(hoursRecord({ date, certifiedAt: time, content: certified.nullable() })),
  priorHours: list(
    hoursRecord({ recordedAt: time, days: list(z.object({ date, onDutyMin: count })) }),
  ),
};

const settingValue = z.union([text, z.boolean()]).nullable();

const settingChange = z.object({
  setting: text,
  was: settingValue,
  value: settingValue,
  madeAt: time,
  madeByName: text.nullable(),
  backdatedTo: date.nullable(),
  reason: text.nullable(),
});

export const settingsHistory = z.object({
  initial: user.pick(Object.fromEntries(DATED_SETTINGS.map((setting) => [setting, true]))),
  changes: list(settingChange),
  cycles: list(z.object({ from: time.nullable(), cycle: text, afterRest: z.boolean() })),
  settledAt: time.nullable(),
});

const unit = z.looseObject({ id: text, type: text, unitNumber: text, plate: text });

export const driverRecords = z.object({
  user,
  settingsHistory,
  ...hours,
  unitsUsed: list(
    z.looseObject({
      at: time,
      units: list(unit),
      odometerKm: count.nullable(),
    }),
  ),
});

const loggedDay = z.object({
  date,
  timezone: text,
  startsAt: time,
  lengthMin: count,
  ended: z.boolean(),
  wasDriver: z.boolean(),
  cycle: text,
  logMode: text,
  homeTerminal: text,
  driverName: text,
  licenceNumber: text.nullable(),
  backdatings: list(settingChange),
  kind: text,
  onDutyMin: count,
  recordedMin: count,
  punchedMin: count,
  declaredMin: count.nullable(),
  totals: z.object({ off: count, sleeper: count, driving: count, on_not_driving: count }),
  segments: list(z.object({ status: text, punched: z.boolean(), startMin: count, endMin: count })),
  entries: list(
    z.object({
      event: dutyEvent,
      originals: list(dutyEvent),
      late: z.boolean(),
      moved: z.boolean(),
    }),
  ),
  punches: list(
    z.object({
      punch: shiftPunch,
      originals: list(shiftPunch),
      state: text,
      minutes: count,
      minutesInDay: count,
      moved: z.boolean(),
    }),
  ),
  units: list(z.object({ unit, readings: list(z.looseObject({ at: time, odometerKm: count })) })),
  violations: list(text),
  breaches: list(z.object({ kind: text, date, at: time, minutes: count })),
  certification: z.object({
    state: text,
    certifiedAt: time.nullable(),
    content: certified.optional(),
  }),
  needsCertifying: z.boolean(),
});

export const logs = z.object({ items: list(loggedDay) });
