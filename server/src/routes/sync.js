import { IDS_PER_QUESTION, kindsWith } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { readBootstrap } from "../services/bootstrap.js";
import { readChanges } from "../services/changes.js";
import { findMissing } from "../services/missing.js";
import { bootstrap, changes } from "./replies/sync.js";

export const recordKind = fields.oneOf(
  kindsWith("table").map(([name]) => name),
  "The kind",
);

const sends = z.object({
  items: z
    .array(
      z.object({ kind: recordKind, id: fields.reference, photoOf: fields.reference.optional() }),
    )
    .max(IDS_PER_QUESTION, `Ask about at most ${IDS_PER_QUESTION} ids at a time.`),
});

export async function syncRoutes(app, { context }) {
  const config = { access: "user" };

  app.get(
    "/sync/bootstrap",
    {
      config,
      schema: { summary: "All that a phone needs to work offline", replies: { 200: bootstrap } },
    },
    ({ caller }) => readBootstrap(context, caller),
  );

  app.get(
    "/sync/changes",
    {
      config,
      // Most replies that hold anything are a vehicle or two, which is under the usual threshold.
      compress: { threshold: 256 },
      schema: {
        summary: "What has changed for the caller since a cursor",
        querystring: z.object({ since: z.string("Give the cursor of the last download.") }),
        replies: { 200: changes },
      },
    },
    ({ caller, query }) => readChanges(context, caller, query.since),
  );

  app.post(
    "/sync/missing",
    {
      config,
      schema: {
        summary: "Which of these records and photos the server lacks",
        body: sends,
        replies: { 200: sends },
      },
    },
    async ({ caller, body }) => ({ items: await findMissing(context, caller, body.items) }),
  );
}
