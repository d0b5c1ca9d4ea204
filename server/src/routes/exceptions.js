import { EXCEPTION_LABELS } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { countExceptions, pageOfExceptions } from "../services/exceptions.js";
import { auditQuery } from "./auditQuery.js";
import { flag, pageSize, searchWords } from "./inputs.js";
import { count, page } from "./replies/common.js";
import { exception } from "./replies/exceptions.js";

export async function exceptionRoutes(app, { context }) {
  const config = { access: "audit" };

  app.get(
    "/exceptions",
    {
      config,
      schema: {
        summary: "What an auditor would find: the units' and then each driver's, newest first",
        querystring: auditQuery({
          kind: fields.oneOf(Object.keys(EXCEPTION_LABELS), "The kind").optional(),
          noted: flag.optional(),
          q: searchWords.optional(),
          after: z
            .string()
            .regex(/^[\w-]+\.\d{1,9}$/, "Give the `next` value of the page before.")
            .optional(),
          limit: pageSize,
        }),
        replies: { 200: page(exception) },
      },
    },
    ({ caller, query }) => pageOfExceptions(context, caller, query),
  );

  app.get(
    "/exceptions/count",
    {
      config,
      schema: {
        summary: "How many exceptions there are, and how many of them have no note",
        querystring: auditQuery(),
        replies: { 200: z.object({ total: count, withoutNote: count }) },
      },
    },
    ({ caller, query }) => countExceptions(context, caller, query),
  );
}
