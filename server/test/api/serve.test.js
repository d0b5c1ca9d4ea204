import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { describe, it } from "node:test";
import { setTimeout } from "node:timers/promises";
import { addDays, DAY_MS } from "@tih/rules";
import { sampleInspection } from "@tih/rules/samples";
import { createClient } from "../support/index.js";
import { assertHolds, startLoad } from "../support/load.js";
import { freePort, runTih, serveTih } from "../support/process.js";
import {
  assertFields,
  assertReply,
  inspect,
  newDatabase,
  seedFleet,
  settingsFor,
} from "../support/suite.js";

/** `tih serve` as its own process, which `start` starts again on the same port and data. */
async function install(t, args) {
  const database = await newDatabase();
  const settings = { ...settingsFor(database), PORT: String(await freePort()) };
  async function start() {
    const server = await serveTih(settings, { args });
    t.after(() => server.stop());
    return server;
  }
  return { database, settings, start, server: await start() };
}

async function until(condition) {
  while (!(await condition())) await setTimeout(20);
}

describe("tih serve", { timeout: 600_000 }, () => {
  it("killed with SIGKILL under load has every record that it acknowledged, whole", async (t) => {
    const { database, server, start } = await install(t);
    const fleet = await seedFleet(database, server.url);
    const load = await startLoad(fleet);
    await load.more(150);
    await server.stop("SIGKILL");
    const acknowledged = await load.stop();
    await start();
    await assertHolds(fleet.admin.client, acknowledged);
  });

  it("finishes a request that is under way at SIGTERM, and then ends", async (t) => {
    const { database, server, start } = await install(t);
    const { driver, truck } = await seedFleet(database, server.url);
    const record = sampleInspection({ vehicleId: truck.id });
    const authorization = `Bearer ${driver.client.session.accessToken}`;
    const request = http.request(`${server.url}/inspections`, {
      method: "POST",
      headers: { authorization, "content-type": "application/json", expect: "100-continue" },
    });
    await once(request, "continue");
    const ended = server.stop("SIGTERM");
    await until(() =>
      driver.client.get("/health").then(
        () => false,
        () => true,
      ),
    );
    const [response] = await once(request.end(JSON.stringify(record)), "response");
    assert.equal(response.resume().statusCode, 201);
    assert.equal((await ended).code, 0);
    await start();
    assertReply(await driver.client.get(`/inspections/${record.id}`), 200);
  });

  it("erases at its start what a closed account need no longer keep", async (t) => {
    const { database, server, start } = await install(t);
    const fleet = await seedFleet(database, server.url);
    await inspect(fleet, { signedAt: Date.now() - 200 * DAY_MS });
    const recent = await inspect(fleet);
    const { id } = await fleet.driver.client.must("POST", "/deletion-requests");
    await fleet.admin.client.must("POST", `/deletion-requests/${id}/complete`);
    await server.stop();
    await start();
    await until(async () => (await fleet.admin.client.readAll("/inspections")).length < 2);
    assertReply(await fleet.admin.client.get(`/inspections/${recent.id}`), 200);
  });

  it("obeys fleet create, fleet subscription and password reset while it runs", async (t) => {
    const { settings, server } = await install(t);
    const options = [
      "--name",
      "Sample Co",
      "--timezone",
      "america/winnipeg",
      "--admin-name",
      "Sample Admin",
    ];
    const created = await runTih(
      ["fleet", "create", ...options, "--admin-email", "Boss@Example.com", "--json"],
      settings,
    );
    const { fleetId, email, temporaryPassword } = JSON.parse(created.stdout);
    const client = await createClient(server.url).signIn({ email, password: temporaryPassword });
    assertFields(client.session.user, {
      email: "boss@example.com",
      role: "admin",
      mustChangePassword: true,
    });

    await runTih(["fleet", "subscription", fleetId, "canceled"], settings);
    assertReply(await client.get("/fleet"), 200, {
      subscriptionStatus: "canceled",
      timezone: "America/Winnipeg",
    });
    assert.equal(
      (await runTih(["fleet", "list"], settings)).stdout,
      `${fleetId}  canceled  Sample Co\n`,
    );

    const { stdout } = await runTih(["password", "reset", " BOSS@example.com"], settings);
    assertReply(await client.get("/fleet"), 401);
    await client.signIn({ email, password: stdout.trim().split(" ").at(-1) });
  });

  it("with --demo makes a sample fleet once, and new passwords each time", async (t) => {
    const { settings, server, start } = await install(t, ["--demo"]);
    const signIn = ({ output }, email) =>
      createClient(server.url).signIn({
        email,
        password: new RegExp(` ${email} +(\\S+)`).exec(output.stdout)[1],
      });
    const admin = await signIn(server, "admin@example.com");
    const { date, counts } = await admin.read("/dashboard");
    assert.deepEqual(counts, { noInspection: 4, openMajor: 1, openMinor: 3, overHours: 0 });
    const range = new URLSearchParams({ from: addDays(date, -30), to: date });
    const report = await admin.read(`/reports?${range}`);
    assert.deepEqual(report.exceptions.map(({ kind, notes }) => [kind, notes.length]).sort(), [
      ["minor_overdue", 0],
      ["uncertified_log", 0],
      ["uncertified_log", 0],
      ["worked_without_inspection", 1],
    ]);

    const shop = await signIn(server, "shop@example.com");
    assertReply(await shop.get("/users"), 403);
    const alerts = await shop.readAll("/defects");
    assert.ok(alerts.some(({ progress }) => progress?.kind === "fixed_by_driver"));
    const { position, photoIds, photoMarks, photoUris } = alerts.find((it) => it.position);
    assert.deepEqual([position.axle, Object.keys(photoMarks), photoUris.length], [3, photoIds, 1]);
    const [repaired] = await shop.readAll("/defects?state=repaired");
    assert.match((await shop.read(`/defects/${repaired.id}`)).actions[0].parts, /lamp/);

    const { user, openDefects, inspections } = await (
      await signIn(server, "driver@example.com")
    ).read("/sync/bootstrap");
    assert.equal(inspections[0].vehicleId, user.assignedVehicleId);
    assert.ok(openDefects.every((defect) => defect.vehicleId !== user.assignedVehicleId));

    assert.match(
      (await runTih(["serve", "--demo"], settings)).stderr,
      /^tih: Port \d+ is in use\..*\n$/,
    );
    await signIn(server, "local.driver@example.com");
    await server.stop();
    const restarted = await start();
    await assert.rejects(signIn(server, "admin@example.com"), /401/);
    const again = await signIn(restarted, "admin@example.com");
    assert.equal((await again.readAll("/inspections")).length, report.inspections.length);
  });
});
