import { RECORD_KINDS } from "../services/uploads.js";
import { stored } from "./replies/common.js";

/** A signed record is taken from any user, whatever the state of the subscription. */
export const uploadOptions = (schema) => ({
  config: { access: "user", whileUnpaid: true },
  compress: false,
  schema: { ...schema, replies: { 201: stored } },
});

const UPLOADS = [
  ["/inspections", "inspections", "Store a signed inspection with its defects"],
  ["/defects", "defects", "Store a defect found after signing"],
  ["/duty-events", "dutyEvents", "Store a change of duty status, or a correction of one"],
  ["/shift-punches", "shiftPunches", "Store a punch in, or its punch out"],
  ["/day-certifications", "dayCertifications", "Store the certification of a day's log"],
  ["/prior-hours", "priorHours", "Store a new driver's on-duty time on the previous 14 days"],
];

export async function uploadRoutes(app, { context: { intake, now } }) {
  // The intake may be on another thread, to which text passes faster than objects.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "string" }, (_request, json, done) =>
    done(null, json),
  );

  for (const [url, kind, summary] of UPLOADS) {
    const options = uploadOptions({ summary, upload: RECORD_KINDS[kind].schema });
    app.post(url, options, ({ caller, body: json }, reply) => {
      reply.code(201);
      return intake.receive({ kind, caller, json, receivedAt: now() });
    });
  }
}
