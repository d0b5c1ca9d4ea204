import * as z from "zod";
import { count, date, list, text, time } from "./common.js";
import { takeOver } from "./inspections.js";

const drivers = (shape) => list(z.object({ id: text, name: text, ...shape }));

export const dashboard = z.object({
  date,
  counts: z.object({ noInspection: count, openMajor: count, openMinor: count, overHours: count }),
  noInspection: drivers({ workedToday: z.boolean(), lastInspectionAt: time.nullable() }),
  overHours: drivers({
    violationsToday: list(text),
    exceeded: list(text),
    drivingRemainingMin: count,
  }),
  takeOvers: list(takeOver),
  pendingDeletionRequests: count,
});
