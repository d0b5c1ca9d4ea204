import swagger from "@fastify/swagger";
import * as z from "zod";
import manifest from "../../package.json" with { type: "json" };
import { errorReply } from "../routes/replies/common.js";

const jsonSchema = (schema, io) =>
  schema instanceof z.ZodType
    ? z.toJSONSchema(schema, { io, target: "openapi-3.0", unrepresentable: "any" })
    : schema;

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

// A route that parses its own body describes it as `upload`. `replies` describe and do not filter.
function describe({ schema: { upload, replies, ...schema } = {}, url, route }) {
  const parts = { ...schema, ...(upload && { body: upload }) };
  return {
    url,
    schema: {
      ...mapValues(parts, (part) => jsonSchema(part, "input")),
      response: mapValues({ ...replies, default: errorReply }, (it) => jsonSchema(it, "output")),
      security: route.config.access === "public" ? [] : [{ bearer: [] }],
    },
  };
}

/** Builds the OpenAPI document from the schemas of the routes that are added after it. */
export const describeRoutes = (app) =>
  app.register(swagger, {
    openapi: {
      info: { title: "Truck Inspection Hours", version: manifest.version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: describe,
  });
