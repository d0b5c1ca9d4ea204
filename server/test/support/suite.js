import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import path from "node:path";
import { after } from "node:test";
import { toIso, toMs } from "@tih/rules";
import { sampleInspection } from "@tih/rules/samples";
import { openContext } from "../../src/context.js";
import { createTestFleet } from "./fleet.js";
import { createPostgresDatabase } from "./postgres.js";
import { temporaryFolder } from "./process.js";
import { CHEAP_ARGON2, startServer } from "./server.js";

// What the server's own tests share. They run on PostgreSQL when run.js gives them one.

export const newDatabase = () =>
  process.env.TIH_TEST_POSTGRES
    ? createPostgresDatabase(process.env.TIH_TEST_POSTGRES)
    : path.join(temporaryFolder(), "tih.sqlite");

/** The settings that point `tih` at a database. */
export const settingsFor = (database) =>
  database.startsWith("postgres:")
    ? { DATABASE_URL: database }
    : { TIH_DATA: path.dirname(database) };

/** A server for the length of a test file. */
export async function serverForSuite(options) {
  const server = await startServer({ database: await newDatabase(), ...options });
  after(() => server.close());
  return server;
}

/** Puts a fleet in the database of a server that runs as another process. */
export async function seedFleet(database, url, options) {
  const context = await openContext({ database, argon2: CHEAP_ARGON2 });
  try {
    return await createTestFleet(context, url, options);
  } finally {
    await context.close();
  }
}

/** A server whose clock stands still until `travelTo` moves it and signs the people in again. */
export async function serverWithClock(start, options) {
  let time = toMs(start);
  const server = await serverForSuite({ clock: () => time, ...options });
  async function travelTo(moment, ...people) {
    time = toMs(moment);
    for (const person of people) await person.client.signIn(person);
  }
  return Object.assign(server, { travelTo, now: () => toIso(time) });
}

/** Uploads a valid inspection, of the fleet's first truck unless told, and returns what was sent. */
export async function inspect(fleet, { driver = fleet.driver, ...fields } = {}) {
  const record = sampleInspection({ vehicleId: fleet.truck.id, ...fields });
  await driver.client.must("POST", "/inspections", record);
  return record;
}

export const repair = (fleet, defectId, fields) =>
  fleet.admin.client.must("PATCH", `/defects/${defectId}`, {
    state: "repaired",
    repairNote: "Replaced the hose",
    ...fields,
  });

/** Uploads an hours record under a new id, and returns what was sent. */
export async function upload(person, route, fields) {
  const record = { id: randomUUID(), ...fields };
  await person.client.must("POST", route, record);
  return record;
}

export const idsOf = (items) => items.map((item) => item.id);

export const statusesOf = (replies) => replies.map((reply) => reply.status).sort();

/** Asserts a reply's status, and those of its body's fields that are given. */
export function assertReply({ status, body }, expectedStatus, fields = {}) {
  assert.equal(status, expectedStatus, `answered ${status}: ${JSON.stringify(body).slice(0, 300)}`);
  assertFields(body, fields);
}

export function assertFields(actual, fields) {
  const picked = Object.fromEntries(Object.keys(fields).map((key) => [key, actual[key]]));
  assert.deepEqual(picked, fields);
}
