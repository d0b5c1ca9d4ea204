import { repairSchema } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { pageOfAlerts } from "../data/alerts.js";
import { getDefectWithReports, repairDefect } from "../services/defects.js";
import { idParams, listQuery, searchWords } from "./inputs.js";
import { page } from "./replies/common.js";
import { alert, defect } from "./replies/defects.js";

export async function defectRoutes(app, { context }) {
  const config = { access: "manageDefects" };

  app.get(
    "/defects",
    {
      config,
      schema: {
        summary: "Alerts: open ones major first and then newest, repaired ones newest repair first",
        querystring: listQuery({
          state: fields.oneOf(["open", "repaired"], "The state"),
          severity: fields.oneOf(["minor", "major"], "The severity"),
          vehicleId: fields.reference,
          q: searchWords,
        }),
        replies: { 200: page(alert) },
      },
    },
    ({ caller, query }) => pageOfAlerts(context.db, caller.fleetId, { state: "open", ...query }),
  );

  app.get(
    "/defects/:id",
    {
      config,
      schema: {
        summary: "One defect, with every report of its alert",
        params: idParams,
        replies: { 200: defect.extend({ reports: z.array(defect) }) },
      },
    },
    ({ caller, params }) => getDefectWithReports(context, caller, params.id),
  );

  app.patch(
    "/defects/:id",
    {
      config,
      schema: {
        summary: "Mark a defect's alert repaired",
        params: idParams,
        body: repairSchema,
        replies: { 200: defect },
      },
    },
    ({ caller, params, body }) => repairDefect(context, caller, params.id, body),
  );
}
