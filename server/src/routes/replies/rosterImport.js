import * as z from "zod";
import { count, list, text } from "./common.js";

const row = z.object({
  line: count,
  fields: z.looseObject({}),
  fate: z.enum(["new", "existing", "refused"]),
  remarks: list(text),
  id: text.optional(),
  temporaryPassword: text.optional(),
  awaitsSignIn: z.boolean().optional(),
});

export const rosterImport = z.object({
  saved: z.boolean(),
  counts: z.object({ new: count, existing: count, refused: count }),
  headingLine: count,
  headings: list(text),
  columns: z.record(text, count.nullable()),
  problems: list(z.object({ field: text, message: text })),
  questions: list(z.object({ field: text, typed: text })),
  rows: list(row),
});
