import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { EQUIPMENT_PICTURES, toIso } from "@tih/rules";
import { sampleDefect, sampleInspection } from "@tih/rules/samples";
import * as z from "zod";
import { makeJpeg } from "../support/index.js";
import { inspect, serverForSuite, upload } from "../support/suite.js";

const server = await serverForSuite();
const openapi = await server.anonymous.read("/openapi.json");
const jpeg = await makeJpeg();
const now = toIso(Date.now());
const today = now.slice(0, 10);

const REFUSAL = { kind: "dutyEvent", label: "Duty status change", at: now, reason: "Sample" };

/** Two fleets, and one of every record, all the first driver's. */
async function newWorld() {
  const fleet = await server.createFleet({ drivers: 4 });
  const other = await server.createFleet({ drivers: 1, vehicles: 0 });
  const [driver, colleague, deactivated, newcomer] = fleet.drivers;
  const photoId = randomUUID();
  const inspection = await inspect(fleet, { defects: [{ photoIds: [photoId] }] });
  const [defect] = inspection.defects;
  await driver.client.uploadPhoto(defect.id, photoId, jpeg);
  await upload(driver, "/duty-events", { status: "driving", at: now });
  await upload(driver, "/shift-punches", { inAt: now });
  const deletion = await driver.client.must("POST", "/deletion-requests");
  await driver.client.must("POST", "/refusals", { ...REFUSAL, id: deletion.id });
  await fleet.admin.client.must("PATCH", `/users/${deactivated.id}`, { active: false });
  const reset = await fleet.admin.client.must("POST", `/users/${newcomer.id}/password-reset`);
  newcomer.password = reset.temporaryPassword;
  await newcomer.client.signIn(newcomer);
  const nobody = { email: "nobody@example.com", password: "none", client: server.anonymous };
  const mechanic = await fleet.addDriver({ role: "admin", access: "shop" });
  const people = {
    nobody,
    mechanic,
    driver,
    colleague,
    admin: fleet.admin,
    outsider: other.driver,
  };
  Object.assign(people, { outsideAdmin: other.admin, deactivated, newcomer });
  fleet.cursor = (await driver.client.read("/sync/bootstrap")).cursor;
  return { fleet, driver, people, inspection, defect, photoId, deletion };
}

const own =
  (fields) =>
  ({ driver }) => ({ id: randomUUID(), driverId: driver.id, ...fields });
const token = (_, { client }) => ({ refreshToken: client.session?.refreshToken ?? "none" });

function photoForm() {
  const form = new FormData();
  form.append("id", randomUUID());
  form.append("photo", new Blob([jpeg]), "photo.jpg");
  return form;
}

// The status that each caller gets when they ask about the driver's records. "Colleague" is another
// driver, "outsiders" are of another fleet, and "newcomer" still has a temporary password. The
// last column is the rightful caller's status once the subscription has lapsed.
const COLUMNS = [
  "nobody",
  "driver",
  "colleague",
  "admin",
  "outsider",
  "outsideAdmin",
  "deactivated",
  "newcomer",
];
// prettier-ignore
const TABLE = [
  ["GET /health",                           "200 200 200 200 200 200 200 200  200"],
  ["GET /openapi.json",                     "200 200 200 200 200 200 200 200  200"],
  ["POST /auth/login",                      "401 200 200 200 200 200 403 200  200", (_, { email, password }) => ({ email, password })],
  ["POST /auth/refresh",                    "401 200 200 200 200 200 403 200  200", token],
  ["POST /auth/logout",                     "204 204 204 204 204 204 204 204  204", token],
  ["POST /auth/password",                   "401 200 200 200 200 200 403 200  200", (_, { password }) => ({ currentPassword: password, newPassword: "another password" })],
  ["GET /fleet",                            "401 200 200 200 200 200 403 200  200"],
  ["PATCH /fleet",                          "401 403 403 200 403 200 403 403  402", () => ({ dispatchPhone: "905 555 0100" })],
  ["GET /sync/bootstrap",                   "401 200 200 200 200 200 403 403  402"],
  ["POST /refusals",                        "401 201 201 201 201 201 403 403  201", own(REFUSAL)],
  ["GET /refusals",                         "401 403 403 200 403 200 403 403  402"],
  ["POST /refusals/{id}/dismiss",           "401 403 403 204 403 404 403 403  402"],
  ["GET /sync/changes",                     "401 200 200 200 410 410 403 403  402"],
  ["POST /sync/missing",                    "401 200 200 200 200 200 403 403  402", () => ({ items: [] })],
  ["POST /inspections",                     "401 201 422 422 422 422 403 403  201", ({ fleet, driver }) => sampleInspection({ vehicleId: fleet.truck.id, driverId: driver.id })],
  ["GET /inspections",                      "401 200 200 200 200 200 403 403  402"],
  ["GET /inspections/{id}",                 "401 200 404 200 404 404 403 403  402"],
  ["GET /inspections/{id}/signature",       "401 200 404 200 404 404 403 403  402"],
  ["POST /countersignatures",               "401 422 422 422 422 422 403 403  422", ({ inspection }) => ({ id: randomUUID(), inspectionId: inspection.id, signedAt: now, signature: sampleInspection({}).signature })],
  ["POST /defects",                         "401 201 422 422 422 422 403 403  201", ({ fleet, inspection }) => sampleDefect({ vehicleId: fleet.truck.id, inspectionId: inspection.id, foundAt: now })],
  ["GET /defects",                          "401 403 403 200 403 200 403 403  402"],
  ["GET /defects/{id}",                     "401 403 403 200 403 404 403 403  402"],
  ["PATCH /defects/{id}",                   "401 403 403 200 403 404 403 403  402", () => ({ state: "repaired", repairNote: "Done" })],
  ["POST /defects/{id}/actions",            "401 201 201 201 404 404 403 403  201", () => ({ id: randomUUID(), kind: "fixed_by_driver", at: now, note: "New bulb" })],
  ["POST /defects/{id}/photos",             "401 201 404 403 404 404 403 403  201", photoForm],
  ["GET /defects/{id}/photos/{photoId}",    "401 200 404 200 404 404 403 403  402"],
  ["POST /unit-equipment",                  "401 201 201 201 422 422 403 403  201", ({ fleet }) => ({ id: randomUUID(), vehicleId: fleet.truck.id, at: now, equipment: EQUIPMENT_PICTURES.truck[0].equipment })],
  ["POST /duty-events",                     "401 201 422 422 422 422 403 403  201", own({ status: "off", at: now })],
  ["POST /shift-punches",                   "401 201 422 422 422 422 403 403  201", own({ inAt: now })],
  ["POST /day-certifications",              "401 201 422 422 422 422 403 403  201", own({ date: today, certifiedAt: now })],
  ["POST /prior-hours",                     "401 201 422 422 422 422 403 403  201", own({ recordedAt: now, days: [{ date: today, onDutyMin: 0 }] })],
  ["GET /users",                            "401 403 403 200 403 200 403 403  402"],
  ["POST /users",                           "401 403 403 201 403 201 403 403  402", () => ({ name: "Sample", email: `${randomUUID()}@example.com` })],
  ["GET /users/{id}",                       "401 403 403 200 403 404 403 403  402"],
  ["PATCH /users/{id}",                     "401 403 403 200 403 404 403 403  402", () => ({ role: "admin" })],
  ["POST /users/{id}/backdatings",          "401 403 403 200 403 404 403 403  402", () => ({ setting: "cycle", value: "c2_120_14", from: "2026-01-01", reason: "Set up wrongly" })],
  ["GET /users/{id}/logs",                  "401 200 403 200 403 404 403 403  402"],
  ["POST /users/{id}/password-reset",       "401 403 403 200 403 404 403 403  402"],
  ["GET /vehicles",                         "401 200 200 200 200 200 403 403  402"],
  ["POST /vehicles",                        "401 403 403 201 403 201 403 403  402", () => ({ unitNumber: "7", plate: "ZZ7", vin: "7".repeat(17), type: "bus" })],
  ["GET /vehicles/{id}",                    "401 200 200 200 404 404 403 403  402"],
  ["PATCH /vehicles/{id}",                  "401 403 403 200 403 404 403 403  402", () => ({ active: false })],
  ["POST /imports/vehicles",                "401 403 403 200 403 200 403 403  402", () => ({ text: "Unit,Plate,VIN,Type\n9,ZZ9,9,trailer" })],
  ["POST /imports/drivers",                 "401 403 403 200 403 200 403 403  402", () => ({ text: `Name,E-mail\nSample,${randomUUID()}@example.com` })],
  ["GET /dashboard",                        "401 403 403 200 403 200 403 403  402"],
  ["GET /exceptions",                       "401 403 403 200 403 422 403 403  402"],
  ["GET /exceptions/count",                 "401 403 403 200 403 422 403 403  402"],
  ["POST /exception-notes",                 "401 403 403 201 403 422 403 403  201", ({ driver }) => ({ id: randomUUID(), at: now, note: "Spoken to", exception: { id: "x", kind: "open_punch", date: today, driverId: driver.id } })],
  ["GET /exports/inspections.csv",          "401 403 403 200 403 422 403 403  402"],
  ["GET /exports/defects.csv",              "401 403 403 200 403 422 403 403  402"],
  ["GET /exports/hours.csv",                "401 403 403 200 403 422 403 403  402"],
  ["GET /exports/exceptions.csv",           "401 403 403 200 403 422 403 403  402"],
  ["GET /reports/parts",                    "401 403 403 200 403 422 403 403  402"],
  ["GET /reports",                          "401 403 403 200 403 422 403 403  402"],
  ["POST /deletion-requests",               "401 201 201 201 201 201 403 403  201"],
  ["GET /deletion-requests",                "401 200 200 200 200 200 403 403  200"],
  ["POST /deletion-requests/{id}/withdraw", "401 200 404 404 404 404 403 403  200"],
  ["POST /deletion-requests/{id}/decline",  "401 403 403 200 403 404 403 403  200", () => ({ reason: "A claim is open" })],
  ["POST /users/{id}/deletion-request",     "401 403 403 422 403 404 403 403  422"],
  ["POST /deletion-requests/{id}/complete", "401 403 403 200 403 404 403 403  200"],
];

// An admin with shop access is answered as the admin is on these routes, and elsewhere as the colleague.
const SHOP_ROUTES = /^\S+ \/(defects|vehicles|inspections|imports\/vehicles)/;

function pathIn({ fleet, driver, inspection, defect, photoId, deletion }, template) {
  const byNoun = { inspections: inspection, defects: defect, users: driver, vehicles: fleet.truck };
  const { id } = byNoun[template.split("/")[1]] ?? deletion;
  const path = template.replace("{id}", id).replace("{photoId}", photoId);
  if (path.endsWith("/logs"))
    return `${path}?from=${toIso(Date.now() - 2e8).slice(0, 10)}&to=${today}`;
  if (path === "/sync/changes") return `${path}?since=${fleet.cursor}`;
  const isAudit = /^\/(reports|exceptions|exports)/.test(path);
  return isAudit ? `${path}?from=${today}&to=${today}&driverIds=${driver.id}` : path;
}

function assertDocumented(method, template, { status, body }) {
  const { responses } = openapi.paths[template][method.toLowerCase()];
  const { content } = responses[status < 300 ? status : "default"];
  if (Buffer.isBuffer(body)) return;
  const schema = z.fromJSONSchema(content["application/json"].schema, {
    defaultTarget: "openapi-3.0",
  });
  assert.ifError(schema.safeParse(body).error);
}

async function newUnpaidWorld() {
  const world = await newWorld();
  await world.fleet.setSubscription("past_due");
  return world;
}

// A GET or a refusal changes nothing, so those tests share their worlds.
const read = new Map();

function worldFor(method, statuses, make = newWorld) {
  if (method !== "GET" && statuses.some((status) => status < 400)) return make();
  if (!read.has(make)) read.set(make, make());
  return read.get(make);
}

describe("access", () => {
  it("has a row for every route", () => {
    const routes = Object.entries(openapi.paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    assert.deepEqual(TABLE.map(([route]) => route).sort(), routes.sort());
  });

  for (const [route, row, bodyOf] of TABLE) {
    const [method, template] = route.split(" ");
    const statuses = row.split(/ +/).map(Number);
    const call = (world, person) =>
      person.client.request(method, pathIn(world, template), bodyOf?.(world, person));

    it(`to ${route} is as the table says, and its replies are as documented`, async () => {
      const world = await worldFor(method, statuses);
      // The admin goes last, since what they are allowed to do changes things for the others.
      for (const name of [...COLUMNS.filter((it) => it !== "admin"), "admin"]) {
        const reply = await call(world, world.people[name]);
        assert.equal(reply.status, statuses[COLUMNS.indexOf(name)], name);
        assertDocumented(method, template, reply);
        if (["driver", "admin"].includes(name)) continue;
        const secrets = [world.driver.id, world.driver.email, world.inspection.id];
        if (name.startsWith("outside"))
          secrets.push(world.fleet.id, world.fleet.truck.id, world.defect.id);
        assert.ok(
          !secrets.some((secret) => JSON.stringify(reply.body).includes(secret)),
          `${name} saw too much`,
        );
      }
    });

    it(`to ${route} is limited for an admin with shop access`, async () => {
      const like = SHOP_ROUTES.test(route) ? "admin" : "colleague";
      const status = statuses[COLUMNS.indexOf(like)];
      const world = await worldFor(method, [status]);
      const reply = await call(world, world.people.mechanic);
      assert.equal(reply.status, status);
      const secrets = [world.driver.email, ...(like === "admin" ? [] : [world.driver.id])];
      assert.ok(!secrets.some((secret) => JSON.stringify(reply.body).includes(secret)));
    });

    it(`to ${route} answers ${statuses.at(-1)} when the subscription is inactive`, async () => {
      const world = await worldFor(method, statuses.slice(-1), newUnpaidWorld);
      const rightful = statuses[COLUMNS.indexOf("driver")] < 300 ? "driver" : "admin";
      assert.equal((await call(world, world.people[rightful])).status, statuses.at(-1));
    });
  }

  it("by HEAD is guarded as by GET", async () => {
    assert.equal((await fetch(`${server.url}/users`, { method: "HEAD" })).status, 401);
  });

  it("to another driver's inspections is not opened by asking for them", async () => {
    const { people, driver } = await newWorld();
    for (const { client } of [people.colleague, people.outsideAdmin]) {
      assert.deepEqual(await client.readAll(`/inspections?driverId=${driver.id}`), []);
    }
  });
});
