import { DAY_MS, kindsWith, toMs } from "@tih/rules";
import * as z from "zod";
import { pathId } from "./inputs.js";
import { stored } from "./replies/common.js";

const MOST_CLOCK_ERROR_MS = 1000 * 365 * DAY_MS;

/** A signed record is taken whatever the state of the subscription. */
export const uploadOptions = (schema, access = "user") => ({
  config: { access, whileUnpaid: true, withUploadToken: true },
  compress: false,
  schema: { ...schema, replies: { 201: stored } },
});

function paramsOf(route) {
  const names = route.match(/(?<=:)\w+/g);
  return names && { params: z.object(Object.fromEntries(names.map((name) => [name, pathId]))) };
}

/** How far the sender's clock is ahead of ours, if it says what it reads. */
function clockAheadMs(headers, receivedAt) {
  const aheadMs = toMs(headers["x-device-time"]) - toMs(receivedAt);
  return Math.abs(aheadMs) < MOST_CLOCK_ERROR_MS ? aheadMs : 0;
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
    app.post(route, options, ({ caller, params, headers, body: json }, reply) => {
      const receivedAt = now();
      caller.clockAheadMs = clockAheadMs(headers, receivedAt);
      reply.code(201);
      return intake.receive({ kind, caller, json, params: inPath && params, receivedAt });
    });
  }
}
