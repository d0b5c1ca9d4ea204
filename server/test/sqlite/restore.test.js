import assert from "node:assert/strict";
import path from "node:path";
import { it } from "node:test";
import { createClient, startServer } from "../support/index.js";
import { runTih, temporaryFolder } from "../support/process.js";
import { assertReply, newDatabase, settingsFor } from "../support/suite.js";

const NEW_PASSWORD = "a later password";

async function tih(database, ...args) {
  const { code, stdout, stderr } = await runTih(args, settingsFor(database));
  assert.equal(code, 0, stderr);
  return stdout;
}

/** A backup, and what happened after it: a dismissal, a demotion and a change of password. */
async function backupThenChanges() {
  const database = newDatabase();
  const [earlier, later] = ["a", "b"].map((name) => path.join(temporaryFolder(), name));
  const server = await startServer({ database });
  const admins = ["Dismissed", "Demoted"].map((name) => ({
    name: `Sample ${name}`,
    role: "admin",
  }));
  const fleet = await server.createFleet({ drivers: [{}, ...admins] });
  const [driver, dismissed, demoted] = fleet.drivers;
  await tih(database, "backup", earlier);
  await fleet.admin.client.must("PATCH", `/users/${dismissed.id}`, { active: false });
  await fleet.admin.client.must("PATCH", `/users/${demoted.id}`, { access: "shop" });
  const change = { currentPassword: driver.password, newPassword: NEW_PASSWORD };
  await driver.client.must("POST", "/auth/password", change);
  await tih(database, "backup", later);
  await server.close();
  return { database, earlier, later, admin: fleet.admin, driver, dismissed, demoted };
}

async function serve(t, database) {
  const server = await startServer({ database });
  t.after(() => server.close());
  const login = ({ email, password }) => server.anonymous.post("/auth/login", { email, password });
  return { ...server, login };
}

async function assertSignedOut(server, people) {
  for (const { session } of people.map((person) => person.client)) {
    const client = createClient(server.url, session);
    assertReply(await client.get("/fleet"), 401);
    assertReply(await client.post("/auth/refresh", { refreshToken: session.refreshToken }), 401);
    const uploader = createClient(server.url, { accessToken: session.uploadToken });
    assertReply(await uploader.post("/duty-events", {}), 401);
  }
}

it("a restore ends every session, lists the admins, and lets nobody back in", async (t) => {
  const { database, earlier, admin, driver, dismissed, demoted } = await backupThenChanges();
  const said = await tih(database, "restore", earlier, "--force");
  assert.ok(said.includes(admin.email) && !said.includes(dismissed.email), said);

  const server = await serve(t, database);
  await assertSignedOut(server, [admin, driver, dismissed]);
  assertReply(await server.login(dismissed), 403);
  assert.equal((await server.login(demoted)).body.user.access, "shop");
  assertReply(await server.login(driver), 401);
  assertReply(await server.login({ ...driver, password: NEW_PASSWORD }), 200);
});

it("with no database to learn from, it says what is undone and whom to check", async (t) => {
  const { earlier, dismissed } = await backupThenChanges();
  const database = newDatabase();
  const said = await tih(database, "restore", earlier);
  assert.match(said, /are undone/);
  assert.ok(said.includes(dismissed.email));
  await assertSignedOut(await serve(t, database), [dismissed]);
});

it("a newer backup over an older database keeps its own passwords", async (t) => {
  const { earlier, later, driver } = await backupThenChanges();
  const standby = newDatabase();
  await tih(standby, "restore", earlier);
  await tih(standby, "restore", later, "--force");
  const server = await serve(t, standby);
  assertReply(await server.login({ ...driver, password: NEW_PASSWORD }), 200);
});

it("`tih restored` ends the sessions of a database that another tool put back", async (t) => {
  const { database, admin, driver } = await backupThenChanges();
  assert.ok((await tih(database, "restored")).includes(admin.email));
  await assertSignedOut(await serve(t, database), [admin, driver]);
});
