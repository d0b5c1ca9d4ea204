import { fleetChangeSchema } from "@tih/rules";
import * as z from "zod";
import { findFleet } from "../data/fleets.js";
import { changeFleet } from "../services/fleets.js";
import { fleet } from "./replies/fleets.js";

const settings = fleetChangeSchema
  .extend({ handOver: z.boolean("Hand-over is true or false.") })
  .partial()
  .refine((given) => Object.keys(given).length > 0, "Give dispatchPhone or handOver.");

export async function fleetRoutes(app, { context }) {
  app.get(
    "/fleet",
    {
      config: { access: "user", whileUnpaid: true, withTemporaryPassword: true },
      schema: { summary: "The caller's fleet and its subscription", replies: { 200: fleet } },
    },
    ({ caller }) => findFleet(context.db, caller.fleetId),
  );

  app.patch(
    "/fleet",
    {
      config: { access: "changeSettings" },
      schema: {
        summary: "Set the dispatch number, or turn hand-over on or off",
        body: settings,
        replies: { 200: fleet },
      },
    },
    ({ caller, body }) => changeFleet(context, caller.fleetId, body),
  );
}
