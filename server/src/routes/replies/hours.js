import * as z from "zod";
import { count, date, list, text, time } from "./common.js";

const hoursRecords = (shape) =>
  list(z.object({ id: text, driverId: text, ...shape, receivedAt: time }));

export const hours = {
  dutyEvents: hoursRecords({
    status: text,
    at: time,
    location: text,
    editedFrom: text.nullable(),
    recordedAt: time,
    late: z.boolean(),
    note: text,
  }),
  shiftPunches: hoursRecords({ inAt: time, outAt: time.nullable(), addedAt: time.nullable() }),
  dayCertifications: hoursRecords({ date, certifiedAt: time }),
  priorHours: hoursRecords({ recordedAt: time, days: list(z.object({ date, onDutyMin: count })) }),
};
