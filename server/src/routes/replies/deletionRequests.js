import * as z from "zod";
import { count, date, text, time } from "./common.js";

export const deletionRequest = z.object({
  id: text,
  userId: text,
  userName: text,
  requestedAt: time,
  completedAt: time.nullable(),
  inspectionsErasedBy: date.nullable(),
  hoursErasedBy: date.nullable(),
  repairsErasedBy: date.nullable(),
  openDefects: count,
});
