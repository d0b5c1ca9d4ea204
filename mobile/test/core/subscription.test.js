import assert from "node:assert/strict";
import { test } from "node:test";
import { clockNote, dateOf, DAY_MS, MINUTE_MS } from "@tih/rules";
import { localGate, serverGate } from "../../src/api/subscriptionGate.js";
import { inspect, logHours } from "../support/driver.js";
import { answerWith, scene } from "../support/scene.js";

test("the real SubscriptionGate reads the fleet's status from the server", async (t) => {
  const { phone, setSubscription } = await scene(t);
  const gate = serverGate({ api: phone.core.account.api, clock: phone.clock });
  await setSubscription("past_due");
  assert.deepEqual(await gate.check(), { status: "past_due", checkedAt: phone.clock.now() });
});

test("the local SubscriptionGate gives its set status without asking the server", async (t) => {
  const { phone, faults } = await scene(t, { makeGate: localGate("canceled") });
  await phone.sendNow();
  assert.equal(phone.block(), "inactive");
  assert.ok(!faults.requests.some(({ url }) => url === "/fleet"));
});

test("an inactive subscription blocks at sign-in", async (t) => {
  const { phone, driver, server, setSubscription } = await scene(t);
  await phone.core.account.signOut();
  await setSubscription("canceled");
  await phone.core.signIn({ server: server.url, ...driver });
  assert.equal(phone.block(), "inactive");
});

test("an open app notices a lapse and a renewal by itself, and uploads in between", async (t) => {
  const { phone, truck, goOffline, setSubscription, storedIds } = await scene(t);
  await setSubscription("past_due");
  const outage = goOffline();
  const { id } = await inspect(phone, truck);
  outage.remove();
  await phone.wait(10 * MINUTE_MS);
  assert.deepEqual([phone.block(), phone.pending()], ["inactive", 0]);

  await setSubscription("active");
  await phone.wait(MINUTE_MS);
  assert.equal(phone.block(), null);
  assert.deepEqual(await storedIds(), [id]);
});

test("the daily check renews the 7 days", async (t) => {
  const { phone } = await scene(t);
  for (let day = 0; day < 9; day += 1) {
    phone.clock.jump(DAY_MS);
    await phone.wait(10 * MINUTE_MS);
    assert.deepEqual([phone.block(), phone.session().access.ageMs], [null, 0]);
  }
});

test("a gateway's JSON neither blocks the app nor renews its 7 days", async (t) => {
  const { phone, server } = await scene(t);
  answerWith(t, server, "/fleet", 200, { captive: true });
  phone.clock.jump(DAY_MS);
  await phone.sendNow();
  assert.deepEqual([phone.block(), phone.session().access.ageMs], [null, DAY_MS]);
});

test("A5: offline, use is blocked after 7 days, the report is kept, and it is sent later", async (t) => {
  const { phone, truck, goOffline, storedIds } = await scene(t);
  const outage = goOffline();
  const { id } = await inspect(phone, truck);
  phone.clock.jump(7 * DAY_MS);
  await phone.restart();
  assert.equal(phone.block(), null);
  await phone.wait(MINUTE_MS);
  assert.equal(phone.block(), "unchecked");

  phone.clock.jump(DAY_MS);
  await phone.open();
  assert.deepEqual([phone.block(), phone.inspections()[0].id], ["unchecked", id]);
  outage.remove();
  await phone.sendNow();
  assert.equal(phone.block(), null);
  assert.deepEqual(await storedIds(), [id]);
});

test("A6: setting the clock back does not stretch the 7 days", async (t) => {
  const { phone, goOffline } = await scene(t);
  goOffline();
  for (const days of [6, -1, 1]) {
    phone.clock.jump(days * DAY_MS);
    await phone.restart();
  }
  assert.equal(phone.block(), "unchecked");
  phone.clock.jump(-6 * DAY_MS);
  await phone.restart();
  assert.equal(phone.block(), "unchecked");
});

for (const years of [3, -50]) {
  test(`A6: work goes on when a clock that leapt ${years} years comes back, within the same 7 days`, async (t) => {
    const { phone, goOffline } = await scene(t);
    goOffline();
    phone.clock.jump(6 * DAY_MS);
    await phone.wait(MINUTE_MS);
    for (const leapMs of [years * 365 * DAY_MS, -years * 365 * DAY_MS]) {
      phone.clock.jump(leapMs);
      await phone.wait(MINUTE_MS);
      await phone.restart();
    }
    assert.deepEqual(
      [phone.block(), phone.session().access.ageMs],
      [null, 6 * DAY_MS + 3 * MINUTE_MS],
    );
    phone.clock.jump(DAY_MS);
    await phone.restart();
    assert.equal(phone.block(), "unchecked");
  });
}

test("A6: a leap gives back neither the days before it nor the days spent away", async (t) => {
  const YEAR_MS = 365 * DAY_MS;
  for (const steps of [
    [6 * DAY_MS, YEAR_MS, -YEAR_MS - 6 * DAY_MS],
    [YEAR_MS, 8 * DAY_MS, -YEAR_MS - 8 * DAY_MS],
    [30 * DAY_MS, -30 * DAY_MS],
  ]) {
    const { phone, goOffline } = await scene(t);
    goOffline();
    for (const ms of steps) {
      phone.clock.jump(ms);
      await phone.restart();
    }
    assert.equal(phone.block(), "unchecked");
  }
});

test("A6: a phone that is online knows how far its clock is off, and so does the admin", async (t) => {
  const { phone, truck, driver, admin, faults } = await scene(t);
  assert.equal(Math.abs(phone.state().clockAheadMin), 0);
  phone.clock.jump(-180 * MINUTE_MS);
  await phone.sendNow();
  assert.equal(phone.state().clockAheadMin, -180);

  const { id } = await inspect(phone, truck);
  assert.match(clockNote(await admin.read(`/inspections/${id}`)), /clock was 3 h slow/);
  const { at } = await logHours(phone, "dutyEvent");
  const date = dateOf(at, phone.session().fleet.timezone);
  const logs = await admin.read(`/users/${driver.id}/logs?from=${date}&to=${date}`);
  assert.match(JSON.stringify(logs), /"clockAheadMin":-180/);

  // A retry says nothing of the clock under which the record first came.
  phone.clock.jump(180 * MINUTE_MS);
  faults.dropReply({ path: "/inspections", times: 1 });
  const onTime = await inspect(phone, truck);
  phone.clock.jump(DAY_MS);
  await phone.sendNow();
  assert.equal((await admin.read(`/inspections/${onTime.id}`)).arrival, undefined);
});

test("A6: a clock that is far ahead loses nothing, and the server shows the difference", async (t) => {
  const { phone, truck, admin } = await scene(t, { startsAt: Date.now() - DAY_MS });
  const earlier = await inspect(phone, truck);
  phone.clock.jump(91 * DAY_MS);
  const ahead = await inspect(phone, truck);
  await phone.sendNow();
  const { clockAheadMin } = await admin.read(`/inspections/${ahead.id}`);
  assert.equal(Math.round((clockAheadMin * MINUTE_MS) / DAY_MS), 90);

  phone.clock.jump(-90 * DAY_MS + 10 * MINUTE_MS);
  const corrected = await inspect(phone, truck);
  await phone.sendNow();
  assert.deepEqual(
    phone.inspections().map(({ id }) => id),
    [corrected.id, ahead.id, earlier.id],
  );
});
