import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@tih/rules";
import { inspect } from "../support/driver.js";
import { scene } from "../support/scene.js";

/** A yard tablet on which both drivers have signed in, the first of them last. */
async function tablet(t) {
  const stage = await scene(t);
  const { phone, drivers } = stage;
  async function switchTo(person) {
    if (phone.isSignedIn()) await phone.core.account.switchDriver();
    await phone.signIn(person);
  }
  await switchTo(drivers[1]);
  await switchTo(drivers[0]);
  return { ...stage, switchTo };
}

const NO_SIGNAL = { kind: "unreachable" };

test("drivers take turns with no signal, and each one's report arrives as theirs", async (t) => {
  const { phone, truck, drivers, admin, goOffline, switchTo } = await tablet(t);
  const outage = goOffline();
  const first = await inspect(phone, truck, { defects: [{}] });
  await phone.core.account.switchDriver();
  await phone.restart();
  await switchTo({ ...drivers[1], email: ` ${drivers[1].email.toUpperCase()}` });
  assert.deepEqual([phone.inspections(), phone.openDefects().length], [[], 1]);
  const second = await inspect(phone, truck);
  await phone.restart();

  outage.remove();
  await phone.sendNow();
  for (const [at, { id }] of [first, second].entries()) {
    assert.equal((await admin.read(`/inspections/${id}`)).driverId, drivers[at].id);
  }
  assert.deepEqual([phone.isSignedIn(), phone.state().refreshError], [true, null]);
});

test("five wrong guesses, across restarts, leave only the way through the server", async (t) => {
  const { phone, drivers, goOffline, switchTo } = await tablet(t);
  const outage = goOffline();
  const guess = () => switchTo({ ...drivers[1], password: "a-wrong-guess" });
  await assert.rejects(guess(), /4 more tries/);
  await switchTo(drivers[1]);
  for (const left of [/4 more/, /3 more/, /2 more/, /1 more try/, /now need a connection/]) {
    await assert.rejects(guess(), left);
    await phone.restart();
  }
  await assert.rejects(switchTo(drivers[1]), NO_SIGNAL);
  await switchTo(drivers[0]);
  outage.remove();
  await switchTo(drivers[1]);
});

test("the stored check is salted, and follows a change of password", async (t) => {
  const { phone, drivers, goOffline, switchTo } = await tablet(t);
  const [first, second] = drivers.map(({ id }) => phone.disk.secrets.get(id).password.hash);
  assert.notEqual(first, second);
  const newPassword = "my-own-password";
  await phone.core.account.changePassword({ currentPassword: drivers[0].password, newPassword });
  goOffline();
  await assert.rejects(switchTo(drivers[0]), /password is wrong/);
  await switchTo({ ...drivers[0], password: newPassword });
});

test("signing out forgets a driver, and so do 7 days, whatever is done to the clock", async (t) => {
  t.mock.method(console, "warn", () => {});
  const { phone, drivers, goOffline, switchTo } = await tablet(t);
  goOffline();
  await phone.core.account.signOut();
  await assert.rejects(switchTo(drivers[0]), NO_SIGNAL);
  for (const days of [8, -8]) {
    phone.clock.jump(days * DAY_MS);
    await assert.rejects(switchTo(drivers[1]), NO_SIGNAL);
  }
});

const DISMISSALS = {
  deactivated: (admin, { id }) => admin.must("PATCH", `/users/${id}`, { active: false }),
  "given a new password": (admin, { id }) => admin.must("POST", `/users/${id}/password-reset`),
};

for (const [what, dismiss] of Object.entries(DISMISSALS)) {
  test(`a driver who is ${what} while away is forgotten within the hour`, async (t) => {
    const { phone, drivers, admin, goOffline, switchTo } = await tablet(t);
    await dismiss(admin, drivers[1]);
    await phone.wait(HOUR_MS);
    while (phone.disk.secrets.get(drivers[1].id)) await admin.read("/fleet");
    goOffline();
    await assert.rejects(switchTo(drivers[1]), NO_SIGNAL);
  });
}

test("one driver's unreachable server holds back nobody else's records", async (t) => {
  const [old, other] = [await scene(t), await scene(t)];
  t.mock.method(console, "warn", () => {});
  old.goOffline();
  await inspect(old.phone, old.truck);
  await old.phone.core.account.signOut();
  await old.phone.signIn(other.driver, other.server);
  const { id } = await inspect(old.phone, other.truck);
  assert.deepEqual([await other.storedIds(), old.phone.pendingOnDevice()], [[id], 1]);
});
