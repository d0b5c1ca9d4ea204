import { LIMITS } from "@tih/rules";
import * as z from "zod";
import { importRoster } from "../services/rosterImport.js";
import { rosterImport } from "./replies/rosterImport.js";

const body = z
  .object({
    text: z.string().optional(),
    file: z.base64("Give the file's bytes as base64.").optional(),
    columns: z.record(z.string(), z.int().min(0).nullable()).optional(),
    answers: z
      .array(z.object({ field: z.string(), typed: z.string(), choice: z.string() }))
      .max(200)
      .optional(),
    dryRun: z.boolean().default(false),
  })
  .refine(({ text, file }) => (text === undefined) !== (file === undefined), {
    path: ["file"],
    error: "Give either `file` or `text`.",
  });

export async function rosterImportRoutes(app, { context }) {
  for (const [kind, access] of [
    ["vehicles", "manageVehicles"],
    ["drivers", "manageUsers"],
  ]) {
    app.post(
      `/imports/${kind}`,
      {
        config: { access },
        // Room for a file of the largest size, as base64.
        bodyLimit: 2 * LIMITS.importBytes,
        schema: {
          summary: `Add the ${kind} of a spreadsheet, all or none, or preview that`,
          body,
          replies: { 200: rosterImport },
        },
      },
      ({ caller, body: { file, ...source } }) =>
        importRoster(context, caller.fleetId, kind, {
          ...source,
          bytes: file === undefined ? undefined : Buffer.from(file, "base64"),
        }),
    );
  }
}
