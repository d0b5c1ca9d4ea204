import { once } from "node:events";
import http from "node:http";
import { buildApp } from "../../src/app.js";
import { openContext } from "../../src/context.js";
import { sweep } from "../../src/services/retention.js";
import { createClient } from "./client.js";
import { createFaults } from "./faults.js";
import { createTestFleet } from "./fleet.js";

export const CHEAP_ARGON2 = { memoryCost: 8, timeCost: 1 };

/**
 * The real server on a free port, behind the switch of `faults.js`.
 * - `database`: ":memory:" (the default), a SQLite file or a PostgreSQL URL.
 * - `webRoot`: the built browser app, mobile/dist by default.
 * - `clock`: a function that gives the server's time in epoch milliseconds.
 * - `port`, and `buildApp`'s `signInLimit`, `trustProxy` and `log`.
 */
export async function startServer(options = {}) {
  const { database = ":memory:", clock, port = 0, onLostConnection, ...appOptions } = options;
  const context = await openContext({ database, clock, argon2: CHEAP_ARGON2, onLostConnection });
  const app = buildApp(context, { signInLimit: 1_000_000, ...appOptions });
  await app.ready();

  const faults = createFaults();
  const server = http.createServer({ keepAliveTimeout: 72_000 }, (request, response) =>
    faults.intercept(request, response, () => app.routing(request, response)),
  );
  await once(server.listen(port, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    faults,
    app,
    context,
    db: context.db,
    /** A client with no token. */
    anonymous: createClient(url),
    createFleet: (fleetOptions) => createTestFleet(context, url, fleetOptions),
    signIn: (credentials) => createClient(url).signIn(credentials),
    sweep: () => sweep(context),

    /** Makes access tokens answer 401: everyone's, or one user's. `client.refresh()` recovers. */
    async expireAccessTokens(userId) {
      const sessions = context.db
        .selectFrom("sessions")
        .select("id")
        .where("userId", "=", userId ?? "");
      await context.db
        .deleteFrom("accessTokens")
        .$if(Boolean(userId), (query) => query.where("sessionId", "in", sessions))
        .execute();
    },

    async close() {
      server.close();
      server.closeAllConnections();
      await app.close();
      await context.close();
    },
  };
}
