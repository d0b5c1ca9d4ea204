import { kindsWith } from "@tih/rules";
import * as z from "zod";
import { pathId } from "./inputs.js";
import { stored } from "./replies/common.js";

/** A signed record is taken whatever the state of the subscription. */
export const uploadOptions = (schema, access = "user") => ({
  config: { access, whileUnpaid: true },
  compress: false,
  schema: { ...schema, replies: { 201: stored } },
});

function paramsOf(route) {
  const names = route.match(/(?<=:)\w+/g);
  return names && { params: z.object(Object.fromEntries(names.map((name) => [name, pathId]))) };
}

export async function uploadRoutes(app, { context: { intake, now } }) {
  // The intake may be on another thread, to which text passes faster than objects.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "string" }, (_request, json, done) =>
    done(null, json),
  );

  for (const [kind, { route, summary, schema, access }] of kindsWith("schema")) {
    const inPath = paramsOf(route);
    const options = uploadOptions({ summary, upload: schema(), ...inPath }, access);
    app.post(route, options, ({ caller, params, body: json }, reply) => {
      reply.code(201);
      return intake.receive({ kind, caller, json, params: inPath && params, receivedAt: now() });
    });
  }
}
