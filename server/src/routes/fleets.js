import { fleetChangeSchema } from "@tih/rules";
import { findFleet, updateFleet } from "../data/fleets.js";
import { fleet } from "./replies/fleets.js";

export async function fleetRoutes(app, { context: { db } }) {
  app.get(
    "/fleet",
    {
      config: { access: "user", whileUnpaid: true, withTemporaryPassword: true },
      schema: { summary: "The caller's fleet and its subscription", replies: { 200: fleet } },
    },
    ({ caller }) => findFleet(db, caller.fleetId),
  );

  app.patch(
    "/fleet",
    {
      config: { access: "changeSettings" },
      schema: {
        summary: "Set the dispatch number",
        body: fleetChangeSchema,
        replies: { 200: fleet },
      },
    },
    ({ caller, body }) =>
      updateFleet(db, caller.fleetId, { dispatchPhone: body.dispatchPhone || null }),
  );
}
