import {
  dayCertificationSchema,
  dutyEventSchema,
  priorHoursSchema,
  shiftPunchSchema,
} from "@tih/rules";
import {
  addDayCertification,
  addDutyEvent,
  addPriorHours,
  addShiftPunch,
} from "../services/hours.js";
import { checkOwnRecord } from "../services/records.js";
import { uploadOptions, uploadRoute } from "./uploads.js";

export async function hoursRoutes(app, { context }) {
  uploadRoute(app, context, {
    url: "/duty-events",
    summary: "Store a change of duty status, or a correction of one",
    schema: dutyEventSchema,
    table: "dutyEvents",
    add: addDutyEvent,
  });

  uploadRoute(app, context, {
    url: "/day-certifications",
    summary: "Store the certification of a day's log",
    schema: dayCertificationSchema,
    table: "dayCertifications",
    add: addDayCertification,
  });

  uploadRoute(app, context, {
    url: "/prior-hours",
    summary: "Store a new driver's on-duty time on the previous 14 days",
    schema: priorHoursSchema,
    table: "priorHours",
    add: addPriorHours,
  });

  app.post(
    "/shift-punches",
    uploadOptions({ summary: "Store a punch in, or its punch out", body: shiftPunchSchema }),
    ({ caller, body }, reply) => {
      checkOwnRecord(caller, body);
      reply.code(201);
      return addShiftPunch(context, caller, body);
    },
  );
}
