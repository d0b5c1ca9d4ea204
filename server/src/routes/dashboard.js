import { readDashboard } from "../services/dashboard.js";
import { dashboard } from "./replies/dashboard.js";

export async function dashboardRoutes(app, { context }) {
  app.get(
    "/dashboard",
    {
      config: { access: "readHours" },
      schema: { summary: "The fleet's compliance today", replies: { 200: dashboard } },
    },
    ({ caller }) => readDashboard(context, caller),
  );
}
