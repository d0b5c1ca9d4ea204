import assert from "node:assert/strict";
import { Writable } from "node:stream";
import { describe, it } from "node:test";
import { DAY_MS, HOUR_MS, toMs } from "@tih/rules";
import {
  assertFields,
  assertReply,
  serverForSuite,
  serverWithClock,
  statusesOf,
} from "../support/suite.js";

let logged = "";
const log = new Writable({ write: (line, _encoding, done) => done(void (logged += line)) });
const server = await serverWithClock(Date.now(), { log });
const signIn = (email, password) => server.anonymous.post("/auth/login", { email, password });
const refresh = ({ session }) =>
  server.anonymous.post("/auth/refresh", { refreshToken: session.refreshToken });
const NEW_PASSWORD = "a much better password";

describe("signing in", () => {
  it("A7: works with an e-mail typed in capitals between spaces", async () => {
    const fleet = await server.createFleet({ drivers: [{ email: "dana@example.com" }] });
    const { body } = await signIn(" Dana@Example.com ", fleet.driver.password);
    assertFields(body.user, { id: fleet.driver.id, role: "driver", passwordHash: undefined });
    assertFields(body.fleet, {
      id: fleet.id,
      subscriptionStatus: "active",
      timezone: "America/Toronto",
    });
  });

  it("answers a wrong password and an unknown e-mail alike", async () => {
    const { driver } = await server.createFleet();
    const wrong = await signIn(driver.email, "wrong");
    assertReply(wrong, 401, { code: "invalid_credentials" });
    assertReply(await signIn("nobody@example.com", "wrong"), 401, wrong.body);
  });

  it("with a temporary password allows nothing until it is replaced", async () => {
    const { admin } = await server.createFleet();
    const { email, temporaryPassword } = await admin.client.must("POST", "/users", {
      name: "Sample New",
      email: "new@example.com",
    });
    const client = await server.signIn({ email, password: temporaryPassword });
    assert.equal(client.session.user.mustChangePassword, true);
    assertReply(await client.get("/sync/bootstrap"), 403, { code: "password_change_required" });
    const change = { currentPassword: temporaryPassword, newPassword: NEW_PASSWORD };
    assertFields((await client.must("POST", "/auth/password", change)).user, {
      mustChangePassword: false,
    });
    assertReply(await client.get("/sync/bootstrap"), 200);
    assertReply(await signIn(email, temporaryPassword), 401);
    assertReply(await signIn(email, NEW_PASSWORD), 200);
  });
});

describe("a session", () => {
  it("A3: survives five refreshes at once, and every token that they gave works", async () => {
    const { driver } = await server.createFleet();
    await server.expireAccessTokens(driver.id);
    assertReply(await driver.client.get("/fleet"), 401, { code: "unauthorized" });
    for (const { body } of await Promise.all(Array(5).fill(driver.client).map(refresh))) {
      assert.equal(body.refreshToken, driver.client.session.refreshToken);
      assertReply(
        await server.anonymous.get("/fleet", { authorization: `Bearer ${body.accessToken}` }),
        200,
      );
    }
  });

  it("needs a refresh after an hour, and ends after 90 days without one", async () => {
    const { driver } = await server.createFleet();
    const wait = (ms) => server.travelTo(toMs(server.now()) + ms);
    await wait(HOUR_MS);
    assertReply(await driver.client.get("/fleet"), 401);
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      await wait(days * DAY_MS);
      assertReply(await refresh(driver.client), status);
    }
  });

  it("ends at sign-out, on that phone alone", async () => {
    const { driver } = await server.createFleet();
    const tablet = await server.signIn(driver);
    assertReply(await server.anonymous.post("/auth/logout", driver.client.session), 204);
    assert.deepEqual(
      statusesOf([await driver.client.get("/fleet"), await refresh(driver.client)]),
      [401, 401],
    );
    assertReply(await tablet.get("/fleet"), 200);
  });

  it("ends elsewhere when the password is changed, which needs the current one", async () => {
    const { driver } = await server.createFleet();
    const tablet = await server.signIn(driver);
    const change = (currentPassword, newPassword) =>
      driver.client.post("/auth/password", { currentPassword, newPassword });
    assertReply(await change("wrong", NEW_PASSWORD), 422, { field: "currentPassword" });
    assertReply(await change(driver.password, "short"), 422, { field: "newPassword" });
    assertReply(await change(driver.password, NEW_PASSWORD), 200);
    assertReply(await tablet.get("/fleet"), 401);
    assertReply(await refresh(driver.client), 200);
  });

  it("ends at once when the admin resets the password", async () => {
    const { admin, driver } = await server.createFleet();
    const { temporaryPassword } = await admin.client.must(
      "POST",
      `/users/${driver.id}/password-reset`,
    );
    const old = [
      driver.client.get("/fleet"),
      refresh(driver.client),
      signIn(driver.email, driver.password),
    ];
    assert.deepEqual(statusesOf(await Promise.all(old)), [401, 401, 401]);
    assertFields((await signIn(driver.email, temporaryPassword)).body.user, {
      mustChangePassword: true,
    });
  });

  it("ends at once with deactivation, and does not come back with reactivation", async () => {
    const { admin, driver } = await server.createFleet();
    await admin.client.must("PATCH", `/users/${driver.id}`, { active: false });
    for (const reply of [
      driver.client.get("/fleet"),
      refresh(driver.client),
      signIn(driver.email, driver.password),
    ]) {
      assertReply(await reply, 403, { code: "deactivated" });
    }
    assertReply(await signIn(driver.email, "wrong"), 401);
    await admin.client.must("PATCH", `/users/${driver.id}`, { active: true });
    assertReply(await refresh(driver.client), 401);
    assertReply(await signIn(driver.email, driver.password), 200);
  });
});

describe("passwords and tokens", () => {
  it("are in neither the log nor the database", async () => {
    const { driver } = await server.createFleet();
    const { accessToken, refreshToken } = driver.client.session;
    await signIn(driver.email, "a wrong guess");
    await server.anonymous.post("/auth/login", `{"password": "${driver.password}" oops`);
    await driver.client.get(`/users?token=${refreshToken}`);
    await driver.client.get(`/${accessToken}`);
    assert.match(logged, /invalid_credentials[^]*bad_request[^]*forbidden[^]*not_found/);
    const tables = ["users", "sessions", "accessTokens"].map((it) =>
      server.db.selectFrom(it).selectAll().execute(),
    );
    const stored = JSON.stringify(await Promise.all(tables));
    assert.match(stored, /\$argon2id\$/);
    for (const secret of [driver.password, "a wrong guess", accessToken, refreshToken]) {
      assert.ok(!logged.includes(secret) && !stored.includes(secret));
    }
  });
});

const direct = await serverForSuite({ signInLimit: 5, trustProxy: ["192.0.2.254"] });
const proxied = await serverForSuite({ signInLimit: 5 });

describe("guessing passwords", () => {
  const attempt = ({ anonymous }, { email }, password, address = "192.0.2.1") =>
    anonymous.post("/auth/login", { email, password }, { "x-forwarded-for": address });
  const guesses = (count, guess) => Promise.all(Array.from({ length: count }, (_, n) => guess(n)));

  it("is stopped for that account, while the rest of the yard signs in freely", async () => {
    const { drivers } = await direct.createFleet();
    const replies = await guesses(8, (n) => attempt(direct, drivers[0], "guess", `192.0.2.${n}`));
    assert.deepEqual(statusesOf(replies), [...Array(5).fill(401), 429, 429, 429]);
    const blocked = await attempt(direct, drivers[0], drivers[0].password);
    assertReply(blocked, 429, { code: "too_many_attempts" });
    assert.ok(Number(blocked.headers.get("retry-after")) > 0);
    for (let n = 0; n < 60; n += 1)
      assertReply(await attempt(direct, drivers[1], drivers[1].password), 200);
  });

  it("is not suspected of right passwords sent at once", async () => {
    const { driver } = await direct.createFleet();
    const replies = await guesses(20, () => attempt(direct, driver, driver.password));
    assert.deepEqual(statusesOf(replies), Array(20).fill(200));
  });

  it("at many accounts leaves fewer tries at each, and still lets the right password in", async () => {
    const { driver } = await proxied.createFleet();
    const from = (person, password) => attempt(proxied, person, password, "192.0.2.200");
    await guesses(50, (n) => from({ email: `nobody${n}@example.com` }, "guess"));
    assertReply(await from(driver, driver.password), 200);
    assert.deepEqual(statusesOf(await guesses(2, () => from(driver, "guess"))), [401, 429]);
  });

  it("from one address behind a proxy on loopback does not lock the account's owner out", async () => {
    const { driver } = await proxied.createFleet();
    await guesses(80, () => attempt(proxied, driver, "guess", "192.0.2.7"));
    assertReply(await attempt(proxied, driver, driver.password, "192.0.2.8"), 200);
  });

  it("from many addresses is stopped too", async () => {
    const { driver } = await proxied.createFleet();
    const replies = await guesses(51, (n) => attempt(proxied, driver, "guess", `198.51.100.${n}`));
    assert.deepEqual(statusesOf(replies).slice(-2), [401, 429]);
  });

  it("no longer locks an account once an admin has reset its password", async () => {
    const { driver, admin } = await proxied.createFleet();
    await guesses(51, (n) => attempt(proxied, driver, "guess", `203.0.113.${n % 10}`));
    assertReply(await attempt(proxied, driver, driver.password, "203.0.113.1"), 429);
    const reset = await admin.client.must("POST", `/users/${driver.id}/password-reset`);
    assertReply(await attempt(proxied, driver, reset.temporaryPassword, "203.0.113.1"), 200);
  });

  it("on a phone that is signed in is stopped as well", async () => {
    const { driver } = await direct.createFleet();
    const change = { currentPassword: "guess", newPassword: NEW_PASSWORD };
    const replies = await guesses(6, () => driver.client.post("/auth/password", change));
    assert.deepEqual(statusesOf(replies).slice(-2), [422, 429]);
  });
});
