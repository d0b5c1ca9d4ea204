import assert from "node:assert/strict";
import { test } from "node:test";
import { makeJpeg } from "../../../server/test/support/index.js";
import { inspect, logHours, sign, walkAround } from "../support/driver.js";
import { answerWith, hit, scene } from "../support/scene.js";

const REFRESH = "/auth/refresh";

/** A scene whose driver has signed a report with a major defect that has not been sent. */
async function withUnsent(t, options) {
  const stage = await scene(t, options);
  const outage = stage.goOffline();
  const defects = [{ photos: [await makeJpeg()] }];
  const report = await inspect(stage.phone, stage.truck, { defects });
  outage.remove();
  return { ...stage, report };
}

test("A1: the next driver neither sees nor sends unsent records, but sees their flag", async (t) => {
  const { phone, truck, drivers, report, admin, storedIds } = await withUnsent(t);
  await walkAround(phone.core, truck);
  await phone.core.account.signOut();
  assert.equal(phone.pendingOnDevice(), 1);

  await phone.signIn(drivers[1]);
  await phone.restart();
  assert.deepEqual([phone.inspections(), phone.queue(), await storedIds()], [[], [], []]);
  assert.equal(phone.core.drafts.get("inspection"), undefined);
  const [flag] = phone.openDefects();
  assert.deepEqual([flag.vehicleId, flag.severity], [truck.id, "major"]);
  for (const field of ["driverId", "driverName", "photoIds", "inspectionId"]) {
    assert.ok(!(field in flag), field);
  }

  await phone.core.account.signOut();
  await phone.signIn(drivers[0]);
  const stored = await admin.read(`/inspections/${report.id}`);
  assert.deepEqual([stored.driverId, stored.defects[0].photoUris.length], [drivers[0].id, 1]);
  assert.ok(phone.core.drafts.get("inspection"));
});

test("A1: another fleet's driver sees nothing of them, not even the flag", async (t) => {
  const { phone, server } = await withUnsent(t);
  await phone.core.account.signOut();
  await phone.signIn((await server.createFleet()).driver);
  assert.deepEqual([phone.inspections(), phone.openDefects(), phone.queue()], [[], [], []]);
});

test("A1: a request of the last driver that fails late does not touch the next one", async (t) => {
  const { phone, truck, drivers, faults, storedIds } = await scene(t);
  const stall = faults.stall({ path: "/inspections" });
  await walkAround(phone.core, truck);
  await sign(phone.core);
  await hit(stall);
  await phone.core.account.signOut();
  await phone.core.signIn({ server: phone.session().server, ...drivers[1] });
  stall.remove();
  await logHours(phone, "dutyEvent");
  assert.deepEqual([phone.isSignedIn(), phone.pending(), phone.pendingOnDevice()], [true, 0, 1]);
  assert.deepEqual(await storedIds(), []);
});

test("A1: a password change that is answered late does not bring back the last driver", async (t) => {
  const { phone, drivers, faults } = await scene(t);
  const stall = faults.stall({ path: "/auth/password" });
  const passwords = { currentPassword: drivers[0].password, newPassword: "a-longer-password" };
  const changing = phone.core.account.changePassword(passwords);
  await hit(stall);
  t.mock.method(console, "warn", () => {});
  faults.dropRequest({ path: "/auth/logout" });
  await phone.core.account.signOut();
  await phone.signIn(drivers[1]);
  stall.remove();
  await changing;
  assert.equal(phone.session().user.id, drivers[1].id);
});

test("A2: signing out deletes the tokens, here and on the server, and no record", async (t) => {
  const { phone, server, driver, report, storedIds } = await withUnsent(t);
  const { refreshToken } = phone.disk.tokens;
  await phone.core.account.signOut();
  await phone.restart();
  assert.deepEqual([phone.isSignedIn(), phone.disk.tokens], [false, null]);
  assert.equal((await server.anonymous.post(REFRESH, { refreshToken })).status, 401);
  assert.deepEqual([phone.pendingOnDevice(), phone.disk.photos.size], [1, 1]);
  await phone.signIn(driver);
  assert.deepEqual(await storedIds(), [report.id]);
});

test("A2: no token is in the ordinary storage", async (t) => {
  const { disk } = (await scene(t)).phone;
  const stored = [...disk.rows.values()].join();
  for (const token of [disk.tokens.accessToken, disk.tokens.refreshToken]) {
    assert.ok(token && !stored.includes(token));
  }
});

test("A3: five requests that meet 401 at once share one refresh", async (t) => {
  const { phone, server, posted } = await scene(t);
  await server.expireAccessTokens();
  await Promise.all(Array.from({ length: 5 }, () => phone.core.account.api().get("/fleet")));
  await phone.restart();
  assert.deepEqual(posted(), [REFRESH]);
  assert.equal(phone.isSignedIn(), true);
});

const BAD_REFRESHES = {
  "is lost": (_t, { faults }) => faults.dropReply({ path: REFRESH }),
  "is a 404": (_t, { faults }) => faults.fail({ path: REFRESH, status: 404 }),
  "is a gateway's JSON": (t, server) => answerWith(t, server, REFRESH, 200, { captive: true }),
};

for (const [name, spoil] of Object.entries(BAD_REFRESHES)) {
  test(`A3: the driver stays signed in when the reply to a refresh ${name}`, async (t) => {
    const { phone, server, truck } = await scene(t);
    await server.expireAccessTokens();
    const fault = spoil(t, server);
    await inspect(phone, truck);
    assert.deepEqual([phone.isSignedIn(), phone.queue()[0].refused], [true, false]);
    fault.remove();
    await phone.wait(5000);
    assert.deepEqual([phone.isSignedIn(), phone.pending()], [true, 0]);
  });
}

test("A4: with a broken secure store the records stay, and signing in still sends them", async (t) => {
  const { phone, driver, report, storedIds } = await withUnsent(t);
  t.mock.method(console, "warn", () => {});
  const broken = () => assert.fail("The keystore is unavailable");
  Object.defineProperty(phone.disk, "tokens", { get: broken, set: broken });
  await phone.restart();
  assert.deepEqual([phone.isSignedIn(), phone.session().ended], [false, null]);
  assert.equal(phone.inspections()[0].id, report.id);

  await phone.signIn(driver);
  assert.equal(phone.isSignedIn(), true);
  assert.deepEqual(await storedIds(), [report.id]);
  await phone.core.account.signOut();
  assert.equal(phone.session().ended, "signedOut");
});

test("A7: an e-mail with spaces and capitals signs in", async (t) => {
  const { phone, addDriver } = await scene(t);
  const { id, password } = await addDriver({ email: "dana@example.com" });
  await phone.core.account.signOut();
  await phone.signIn({ email: " Dana@Example.com ", password });
  assert.equal(phone.session().user.id, id);
});

test("a wrong password leaves the phone as it was", async (t) => {
  const { phone, drivers } = await scene(t);
  await phone.core.account.signOut();
  const before = phone.session();
  await assert.rejects(phone.signIn({ ...drivers[1], password: "wrong" }), /password is wrong/);
  assert.equal(phone.session(), before);
});

test("a deactivated driver is signed out, and their records go once they are reactivated", async (t) => {
  const { phone, driver, admin, report, storedIds } = await withUnsent(t);
  await admin.must("PATCH", `/users/${driver.id}`, { active: false });
  await phone.sendNow();
  assert.deepEqual([phone.session().ended, phone.disk.tokens], ["deactivated", null]);
  assert.deepEqual([phone.queue()[0].refused, phone.queue()[0].attempts], [false, 1]);
  await assert.rejects(phone.signIn(driver), { code: "deactivated" });

  await admin.must("PATCH", `/users/${driver.id}`, { active: true });
  await phone.signIn(driver);
  assert.deepEqual(await storedIds(), [report.id]);
});

test("a password reset ends access, and records wait until the temporary password is replaced", async (t) => {
  const { phone, driver, admin, report, storedIds } = await withUnsent(t);
  const { temporaryPassword } = await admin.must("POST", `/users/${driver.id}/password-reset`, {});
  await phone.sendNow();
  assert.equal(phone.session().ended, "expired");

  await phone.signIn({ ...driver, password: temporaryPassword });
  await phone.restart();
  assert.equal(phone.session().user.mustChangePassword, true);
  assert.deepEqual([await storedIds(), phone.queue()[0].refused], [[], false]);

  const change = (currentPassword) =>
    phone.core.account.changePassword({ currentPassword, newPassword: "my-own-password" });
  await assert.rejects(change("wrong"), { field: "currentPassword" });
  await change(temporaryPassword);
  await phone.sendNow();
  assert.equal(phone.session().user.mustChangePassword, false);
  assert.deepEqual(await storedIds(), [report.id]);
});
