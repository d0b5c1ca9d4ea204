import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { readReport } from "../services/reports.js";
import { day, queryOf } from "./inputs.js";
import { report } from "./replies/reports.js";

const idList = z
  .string("Give the ids in one parameter, with commas between them.")
  .transform((ids) => [...new Set(ids.split(",").map((id) => id.trim()))].filter(Boolean))
  .pipe(z.array(fields.reference).min(1))
  .optional();

const reportQuery = z
  .object({ from: day, to: day, driverIds: idList, vehicleIds: idList })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "The range ends before it starts." })
  .refine(({ driverIds, vehicleIds }) => !driverIds || !vehicleIds, {
    path: ["vehicleIds"],
    error: "Choose drivers or vehicles, not both.",
  });

export async function reportRoutes(app, { context }) {
  app.get(
    "/reports",
    {
      config: { access: "audit" },
      schema: {
        summary: "The records of an audit report",
        querystring: queryOf(reportQuery),
        replies: { 200: report },
      },
    },
    ({ caller, query }) => readReport(context, caller, query),
  );
}
