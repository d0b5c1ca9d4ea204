import { readBootstrap } from "../services/bootstrap.js";
import { bootstrap } from "./replies/sync.js";

export async function bootstrapRoutes(app, { context }) {
  app.get(
    "/sync/bootstrap",
    {
      config: { access: "user" },
      schema: { summary: "All that a phone needs to work offline", replies: { 200: bootstrap } },
    },
    ({ caller }) => readBootstrap(context, caller),
  );
}
