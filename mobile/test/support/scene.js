import { startServer } from "../../../server/test/support/index.js";
import { createPhone } from "./phone.js";

// What a phone posts about its records.
const ASIDES = ["/sync/missing", "/refusals"];

/** A server of its own for one test, a fleet, and a phone on which its first driver is signed in. */
export async function scene(t, phoneOptions) {
  let serverAheadMs = 0;
  const server = await startServer({ clock: () => Date.now() + serverAheadMs });
  const fleet = await server.createFleet();
  const phone = createPhone(server, phoneOptions);
  t.after(async () => {
    await phone.kill();
    await server.close();
  });
  await phone.restart();
  await phone.signIn(fleet.driver);
  const { faults } = server;
  const admin = fleet.admin.client;
  faults.requests.length = 0;
  return {
    ...fleet,
    fleet,
    server,
    faults,
    phone,
    admin,
    /** Moves the server's clock, which ends the access tokens of the fleet's clients. */
    jumpServer: (ms) => (serverAheadMs += ms),
    goOffline: () => faults.dropRequest(),
    /** The paths of the writes that reached the server's door, in order. */
    posted: () =>
      faults.requests
        .filter(({ method, url }) => method !== "GET" && !ASIDES.includes(url))
        .map(({ url }) => url),
    storedIds: async () => (await admin.readAll("/inspections")).map(({ id }) => id),
    repair: (id) =>
      admin.must("PATCH", `/defects/${id}`, { state: "repaired", repairNote: "Replaced" }),
  };
}

/** Resolves once a fault has met this many requests. */
export async function hit(fault, times = 1) {
  while (fault.hits < times) await new Promise((resolve) => setTimeout(resolve, 2));
}

/** Answers a path, or those that match a pattern, with this JSON in the server's place. */
export function answerWith(t, { faults }, path, status, body) {
  const intercept = faults.intercept.bind(faults);
  const { mock } = t.mock.method(faults, "intercept", (request, response, pass) => {
    const isMeant = typeof path === "string" ? request.url === path : path.test(request.url);
    if (!isMeant) return intercept(request, response, pass);
    const headers = { "content-type": "application/json" };
    request.resume().on("end", () => response.writeHead(status, headers).end(JSON.stringify(body)));
  });
  return { remove: () => mock.restore() };
}
