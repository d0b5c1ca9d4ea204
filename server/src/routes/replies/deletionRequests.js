import * as z from "zod";
import { count, date, text, time } from "./common.js";

export const deletionRequest = z.object({
  id: text,
  userId: text,
  userName: text,
  requestedAt: time,
  completedAt: time.nullable(),
  withdrawnAt: time.nullable(),
  declinedAt: time.nullable(),
  declineReason: text.nullable(),
  startedByAdmin: z.boolean(),
  held: z.object({ inspections: count, hours: count, repairs: count, withOpenDefect: count }),
  inspectionsErasedBy: date.nullable(),
  hoursErasedBy: date.nullable(),
  repairsErasedBy: date.nullable(),
  openDefects: count,
});
