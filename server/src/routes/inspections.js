import { signatureSvg } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { getInspection, searchInspections } from "../services/inspections.js";
import { day, idParams, listQuery, searchWords } from "./inputs.js";
import { file, page } from "./replies/common.js";
import { inspection, inspectionSummary } from "./replies/inspections.js";

const bound = z.union([day, fields.timestamp], "Give a date, or an ISO 8601 time with an offset.");

export async function inspectionRoutes(app, { context }) {
  const config = { access: "user" };

  app.get(
    "/inspections",
    {
      config,
      schema: {
        summary: "Inspections, newest first. A driver gets those that they signed",
        querystring: listQuery({
          vehicleId: fields.reference,
          driverId: fields.reference,
          from: bound,
          to: bound,
          q: searchWords,
        }),
        replies: { 200: page(inspectionSummary) },
      },
    },
    async ({ caller, query }) => searchInspections(context, caller, query),
  );

  app.get(
    "/inspections/:id",
    {
      config,
      schema: { summary: "One inspection", params: idParams, replies: { 200: inspection } },
    },
    ({ caller, params }) => getInspection(context, caller, params.id),
  );

  app.get(
    "/inspections/:id/signature",
    {
      config,
      schema: {
        summary: "Its signature",
        params: idParams,
        replies: { 200: file("image/svg+xml") },
      },
    },
    async ({ caller, params }, reply) => {
      const { signature } = await getInspection(context, caller, params.id);
      reply.type("image/svg+xml");
      return signatureSvg(signature);
    },
  );
}
