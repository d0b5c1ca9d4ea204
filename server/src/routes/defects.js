import { repairSchema } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import { pageOfAlerts } from "../data/alerts.js";
import { repairDefect } from "../services/defectActions.js";
import { getDefectHistory } from "../services/defectHistories.js";
import { idParams, listQuery, searchWords } from "./inputs.js";
import { page } from "./replies/common.js";
import { alert, defect, defectHistory } from "./replies/defects.js";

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
        summary: "One defect, with the reports and actions of its alert",
        params: idParams,
        replies: { 200: defectHistory },
      },
    },
    ({ caller, params }) => getDefectHistory(context, caller, params.id),
  );

  app.patch(
    "/defects/:id",
    {
      config,
      schema: {
        summary: "Mark repaired the reports of a defect's alert that the server holds",
        params: idParams,
        body: repairSchema,
        replies: { 200: defect },
      },
    },
    ({ caller, params, body }) => repairDefect(context, caller, params.id, body),
  );
}
