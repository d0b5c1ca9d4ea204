import { EXCEPTION_LABELS } from "@tih/rules";
import * as z from "zod";
import { count, date, list, text, time } from "./common.js";
import { unit } from "./vehicles.js";

const particulars = z.object({
  driverId: text.nullable(),
  driverName: text.nullable(),
  vehicleId: text.nullable(),
  unit: unit.loose().nullable(),
  defect: z.object({ id: text, text, foundAt: time, closedAt: time.nullable() }),
  inspectionId: text,
  work: z.enum(["driving", "shift"]),
  at: time,
  minutes: count,
  distanceKm: count,
  days: count,
  violations: list(text),
  certification: text,
  cleared: z.boolean(),
});

export const exception = particulars.partial().extend({
  id: text,
  kind: z.enum(Object.keys(EXCEPTION_LABELS)),
  date,
  notes: list(z.object({ id: text, at: time, authorName: text, note: text })),
});
