import { LIMITS } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { addRefusal, dismiss, listStandingRefusals } from "../services/refusals.js";
import { idParams } from "./inputs.js";
import { list, nothing, text, time } from "./replies/common.js";
import { recordKind } from "./sync.js";
import { uploadOptions } from "./uploads.js";

const refusal = z.object({
  id: fields.reference,
  kind: recordKind,
  label: fields.requiredText(LIMITS.noteChars, "The label"),
  at: fields.timestamp,
  code: fields.text(LIMITS.nameChars, "The code").default(""),
  reason: fields.requiredText(LIMITS.noteChars, "The reason"),
});

const listed = z.object({
  ...{ id: text, kind: text, label: text, at: time, code: text, reason: text },
  ...{ userId: text, userName: text, receivedAt: time },
});

export async function refusalRoutes(app, { context }) {
  const config = { access: "manageUsers" };

  app.post(
    "/refusals",
    uploadOptions({ summary: "Say that a device holds a record that was refused", body: refusal }),
    ({ caller, body }, reply) => {
      reply.code(201);
      return addRefusal(context, caller, body);
    },
  );

  app.get(
    "/refusals",
    {
      config,
      schema: {
        summary: "The refused records that the fleet's devices still hold, newest first",
        replies: { 200: z.object({ items: list(listed) }) },
      },
    },
    async ({ caller }) => ({ items: await listStandingRefusals(context, caller) }),
  );

  app.post(
    "/refusals/:id/dismiss",
    {
      config,
      schema: {
        summary: "Take a refused record off that list",
        params: idParams,
        replies: { 204: nothing },
      },
    },
    async ({ caller, params }, reply) => {
      await dismiss(context, caller, params.id);
      return reply.code(204).send();
    },
  );
}
