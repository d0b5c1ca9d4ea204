import assert from "node:assert/strict";
import { test } from "node:test";
import { clockNote, MINUTE_MS } from "@tih/rules";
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

test("A1: the next driver sees the flag and the count of unsent records, which go as their author's", async (t) => {
  const { phone, truck, drivers, report, admin, faults, storedIds } = await withUnsent(t);
  await walkAround(phone.core, truck);
  const outage = faults.dropRequest({ method: "POST", path: "/inspections" });
  await phone.core.account.signOut();

  await phone.signIn(drivers[1]);
  await phone.restart();
  assert.deepEqual([phone.inspections(), phone.queue(), await storedIds()], [[], [], []]);
  assert.deepEqual([phone.core.drafts.get("inspection"), phone.pendingOnDevice()], [undefined, 1]);
  const [flag] = phone.openDefects();
  assert.deepEqual([flag.vehicleId, flag.severity], [truck.id, "major"]);
  for (const field of ["driverId", "driverName", "photoIds", "inspectionId"]) {
    assert.ok(!(field in flag), field);
  }

  outage.remove();
  await phone.wait(10 * MINUTE_MS);
  const stored = await admin.read(`/inspections/${report.id}`);
  assert.deepEqual([stored.driverId, stored.defects[0].photoUris.length], [drivers[0].id, 1]);
  assert.deepEqual([phone.inspections(), phone.disk.secrets.get(drivers[0].id)], [[], null]);

  await phone.core.account.signOut();
  await phone.signIn(drivers[0]);
  assert.ok(phone.core.drafts.get("inspection"));
});

test("A1: another fleet's driver sees nothing of them, not even the flag", async (t) => {
  const { phone, server } = await withUnsent(t);
  await phone.core.account.signOut();
  await phone.signIn((await server.createFleet()).driver);
  assert.deepEqual([phone.inspections(), phone.openDefects(), phone.queue()], [[], [], []]);
});

test("A1: a request of the last driver that fails late does not touch the next one", async (t) => {
  const { phone, truck, drivers, faults, admin } = await scene(t);
  const stall = faults.stall({ path: "/inspections" });
  await walkAround(phone.core, truck);
  await sign(phone.core);
  await hit(stall);
  await phone.core.account.signOut();
  await phone.core.signIn({ server: phone.session().server, ...drivers[1] });
  stall.remove();
  await logHours(phone, "dutyEvent");
  assert.deepEqual([phone.isSignedIn(), phone.pending(), phone.pendingOnDevice()], [true, 0, 0]);
  const stored = await admin.readAll("/inspections");
  assert.deepEqual(
    stored.map(({ driverId }) => driverId),
    [drivers[0].id],
  );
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
  const { phone, server, driver, report, faults, storedIds } = await withUnsent(t);
  const { refreshToken } = phone.disk.tokens;
  const outage = faults.dropRequest({ method: "POST", path: "/inspections" });
  await phone.core.account.signOut();
  await phone.restart();
  assert.deepEqual([phone.isSignedIn(), phone.disk.tokens], [false, null]);
  assert.equal((await server.anonymous.post(REFRESH, { refreshToken })).status, 401);
  assert.deepEqual([phone.pendingOnDevice(), phone.disk.photos.size], [1, 1]);
  assert.deepEqual(Object.keys(phone.disk.secrets.get(driver.id)), ["uploadToken"]);
  outage.remove();
  await phone.restart();
  assert.deepEqual([await storedIds(), phone.disk.secrets.get(driver.id)], [[report.id], null]);
});

test("A2: no token is in the ordinary storage", async (t) => {
  const {
    phone: { disk },
    driver,
  } = await scene(t);
  const { uploadToken, password } = disk.secrets.get(driver.id);
  const stored = [...disk.rows.values()].join();
  for (const token of [
    disk.tokens.accessToken,
    disk.tokens.refreshToken,
    uploadToken,
    password.hash,
  ]) {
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

test("a deactivated driver is signed out and reads nothing, but their defect arrives, marked", async (t) => {
  const { phone, driver, admin, report } = await withUnsent(t);
  await admin.must("PATCH", `/users/${driver.id}`, { active: false });
  await phone.sendNow();
  assert.deepEqual([phone.session().ended, phone.disk.tokens], ["deactivated", null]);
  await assert.rejects(phone.signIn(driver), { code: "deactivated" });
  const stored = await admin.read(`/inspections/${report.id}`);
  assert.deepEqual([stored.defects[0].photoUris.length, phone.pending()], [1, 0]);
  const { arrival } = await admin.read(`/defects/${report.defects[0].id}`);
  assert.deepEqual([stored.arrival.afterDeactivation, arrival], [true, stored.arrival]);
  assert.equal(clockNote(stored), "Received after its author was deactivated.");
});

test("what is signed after a deactivation is refused and reported, and goes after a reactivation", async (t) => {
  const { phone, truck, driver, admin, storedIds, goOffline, jumpServer } = await scene(t);
  await admin.must("PATCH", `/users/${driver.id}`, { active: false });
  const outage = goOffline();
  jumpServer(MINUTE_MS);
  phone.clock.jump(MINUTE_MS);
  const { id } = await inspect(phone, truck);
  outage.remove();
  await phone.sendNow();
  assert.match((await admin.read("/refusals")).items[0].reason, /after its author was deactivated/);

  await admin.must("PATCH", `/users/${driver.id}`, { active: true });
  await phone.signIn(driver);
  assert.deepEqual(await storedIds(), [id]);
});

test("a closed account's phone says so, sends what is left, and erases the rest", async (t) => {
  const { phone, truck, driver, admin, goOffline, storedIds } = await scene(t);
  await admin.must("PATCH", `/users/${driver.id}`, { licenceNumber: "S1234-56789" });
  await inspect(phone, truck, { defects: [{ photos: [await makeJpeg()] }] });
  await phone.sendNow();
  const outage = goOffline();
  await inspect(phone, truck);
  await walkAround(phone.core, truck);
  outage.remove();
  const request = await driver.client.must("POST", "/deletion-requests");
  await admin.must("POST", `/deletion-requests/${request.id}/complete`);

  await phone.sendNow();
  await phone.restart();
  assert.deepEqual([phone.session().ended, (await storedIds()).length], ["closed", 2]);
  const { rows, rowFiles, spares, photos, secrets, tokens } = phone.disk;
  const kept = JSON.stringify([...rows, ...rowFiles, ...spares]);
  for (const personal of [driver.email, driver.name, "S1234", "Milton yard"]) {
    assert.ok(!kept.includes(personal), personal);
  }
  assert.deepEqual([photos.size, secrets.get(driver.id), tokens], [0, null, null]);
});

test("a password change whose reply was lost works when it is tried again", async (t) => {
  const { phone, driver, faults, server } = await scene(t);
  const change = (newPassword) =>
    phone.core.account.changePassword({ currentPassword: driver.password, newPassword });
  faults.dropReply({ path: "/auth/password", times: 1 });
  await assert.rejects(change("my-own-password"), { kind: "unreachable" });
  await assert.rejects(change("another-password"), /was changed on this device/);
  await change("my-own-password");
  await server.signIn({ ...driver, password: "my-own-password" });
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
