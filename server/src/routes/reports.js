import { Readable } from "node:stream";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { EXPORTS, exportTable } from "../services/csvExports.js";
import { splitReport } from "../services/reportParts.js";
import { readReport } from "../services/reports.js";
import { csvOf } from "../spreadsheets/write.js";
import { auditQuery } from "./auditQuery.js";
import { list, text } from "./replies/common.js";
import { report } from "./replies/reports.js";

const csvFile = {
  description: "The table",
  content: { "text/csv": { schema: { type: "string" } } },
};

export async function reportRoutes(app, { context }) {
  const config = { access: "audit" };

  app.get(
    "/reports",
    {
      config,
      schema: {
        summary: "The records of an audit report",
        querystring: auditQuery({ part: fields.oneOf(["own", "rest"], "The part").optional() }),
        replies: { 200: report },
      },
    },
    ({ caller, query }) => readReport(context, caller, query),
  );

  app.get(
    "/reports/parts",
    {
      config,
      schema: {
        summary: "A report of any size, as queries that GET /reports accepts",
        querystring: auditQuery(),
        replies: { 200: z.object({ items: list(z.record(text, text)) }) },
      },
    },
    async ({ caller, query }) => ({ items: await splitReport(context, caller, query) }),
  );

  for (const [name, { summary }] of Object.entries(EXPORTS)) {
    app.get(
      `/exports/${name}.csv`,
      { config, schema: { summary, querystring: auditQuery(), replies: { 200: csvFile } } },
      async ({ caller, query }, reply) => {
        const table = await exportTable(context, caller, name, query);
        reply.type("text/csv; charset=utf-8");
        reply.header(
          "content-disposition",
          `attachment; filename="${name} ${query.from} to ${query.to}.csv"`,
        );
        return Readable.from(csvOf(table), { objectMode: false });
      },
    );
  }
}
