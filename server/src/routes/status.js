import * as z from "zod";
import { ping } from "../database/queries.js";
import { errors } from "../errors.js";

export async function statusRoutes(app, { context }) {
  const config = { access: "public" };

  app.get(
    "/health",
    {
      config,
      schema: {
        summary: "Whether the server can reach its database",
        replies: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async (request) => {
      await ping(context.db).catch((error) => {
        request.log.error({ err: error }, "the database did not answer");
        throw errors.unavailable();
      });
      return { status: "ok" };
    },
  );

  app.get(
    "/openapi.json",
    { config, schema: { summary: "This document", replies: { 200: z.looseObject({}) } } },
    async () => app.swagger(),
  );
}
