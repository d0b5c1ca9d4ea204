import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, toIso } from "@tih/rules";
import { makeJpeg } from "../../../server/test/support/index.js";
import { inspect, logHours, reportRoadDefect, sign, walkAround } from "../support/driver.js";
import { createPhone } from "../support/phone.js";
import { answerWith, hit, scene } from "../support/scene.js";

const path = "/inspections";
const photo = await makeJpeg();

test("S1: a stored record whose reply is lost counts as sent on the retry, once", async (t) => {
  const { phone, truck, faults, admin, storedIds } = await scene(t);
  faults.dropReply({ path, times: 1 });
  faults.dropReply({ path: /photos$/, times: 1 });
  const { id, status } = await inspect(phone, truck, { defects: [{ photos: [photo] }] });
  assert.equal(status, "signed");
  assert.deepEqual(await storedIds(), [id]);

  await phone.wait(10_000);
  assert.equal(phone.pending(), 0);
  assert.deepEqual(await storedIds(), [id]);
  assert.equal((await admin.read(`/inspections/${id}`)).defects[0].photoUris.length, 1);
});

const IMPOSTORS = {
  "a login page": (_t, { faults }) => faults.loginPage({ method: "POST" }),
  "a redirect": (_t, { faults }) => faults.redirect({ method: "POST" }),
  "JSON that names no record": (t, server) => answerWith(t, server, path, 200, { ok: true }),
  "JSON that names another record": (t, server) => answerWith(t, server, path, 201, { id: "x" }),
  "a 409 for another record": (t, server) =>
    answerWith(t, server, path, 409, { code: "already_stored", id: "x" }),
  "a gateway's own 401": (t, server) => answerWith(t, server, path, 401, { error: "Log in" }),
  "a gateway's own 403": (t, server) => answerWith(t, server, path, 403, { error: "Log in" }),
};

for (const [name, impose] of Object.entries(IMPOSTORS)) {
  test(`S2: ${name} is neither a receipt nor a refusal`, async (t) => {
    const { phone, truck, server, storedIds } = await scene(t);
    const impostor = impose(t, server);
    const { id } = await inspect(phone, truck);
    assert.match(phone.queue()[0].lastError, /Something other than the server/);
    assert.deepEqual(await storedIds(), []);

    impostor.remove();
    await phone.wait(5000);
    assert.deepEqual(await storedIds(), [id]);
  });
}

test("S3: a refused record stays with its reason, holds back only its own, and can be sent again", async (t) => {
  const { phone, truck, faults, posted, admin } = await scene(t);
  faults.fail({ path, times: 1, status: 422, message: "This unit is not in your fleet." });
  const refused = await inspect(phone, truck, { defects: [{ photos: [photo] }] });
  await reportRoadDefect(phone, refused);
  await logHours(phone, "dutyEvent");
  await phone.restart();
  await phone.wait(HOUR_MS);

  assert.deepEqual(posted(), [path, "/duty-events"]);
  assert.equal(phone.pending(), 2);
  const [record, ...waiting] = phone.queue();
  assert.deepEqual([record.refused, record.lastError], [true, "This unit is not in your fleet."]);
  assert.deepEqual(
    waiting.map((item) => item.blocked),
    [true, true],
  );

  await phone.core.queue.sendAgain(record);
  assert.equal(phone.pending(), 0);
  const stored = await admin.read(`/inspections/${refused.id}`);
  assert.deepEqual([stored.laterDefects.length, stored.defects[0].photoUris.length], [1, 1]);
});

test("S3: an id that the server holds with other content is refused, and a download leaves ours be", async (t) => {
  const { phone, driver, goOffline } = await scene(t);
  const outage = goOffline();
  const event = await logHours(phone, "dutyEvent");
  outage.remove();
  await driver.client.must("POST", "/duty-events", { ...event, status: "off" });
  await phone.sendNow();
  assert.match(phone.queue()[0].lastError, /other content/);
  assert.deepEqual(phone.hours().dutyEvents, [event]);
});

test("S3: a photo that has gone from the phone is shown as refused, and the next one goes", async (t) => {
  const { phone, truck, goOffline, admin } = await scene(t);
  const outage = goOffline();
  const { id, defects } = await inspect(phone, truck, { defects: [{ photos: [photo, photo] }] });
  phone.disk.photos.delete(defects[0].photoIds[0]);
  outage.remove();
  await phone.sendNow();
  assert.deepEqual(
    phone.queue().map((item) => item.lastError),
    ["This photo is no longer on this device."],
  );
  assert.equal((await admin.read(`/inspections/${id}`)).defects[0].photoUris.length, 1);
});

test("S4: a 408 is retried like a 5xx", async (t) => {
  const { phone, truck, faults } = await scene(t);
  faults.fail({ path, status: 408, times: 1 });
  await inspect(phone, truck);
  assert.equal(phone.pending(), 1);
  await phone.wait(5000);
  assert.equal(phone.pending(), 0);
});

test("S4: after a 429 nothing is sent until Retry-After has passed", async (t) => {
  const { phone, truck, faults, posted } = await scene(t);
  faults.fail({ path, status: 429, retryAfter: 90, times: 1 });
  await inspect(phone, truck);
  await logHours(phone, "dutyEvent");
  await phone.core.sync();
  await phone.wait(89_999);
  assert.deepEqual(posted(), [path]);
  await phone.wait(1);
  assert.equal(phone.pending(), 0);
});

test("S5: a record is sent once after a kill during its upload", async (t) => {
  const { phone, truck, faults, storedIds } = await scene(t);
  const stall = faults.stall({ path });
  await walkAround(phone.core, truck);
  const id = await sign(phone.core);
  await hit(stall);
  await phone.kill();
  stall.remove();
  await phone.restart();
  assert.equal(phone.pending(), 0);
  assert.deepEqual(await storedIds(), [id]);
});

for (const platform of ["android", "ios"]) {
  test(`S5: a kill at any write of a signing on ${platform} leaves the draft or the record, never both or neither`, async (t) => {
    const { phone, truck, storedIds } = await scene(t, { platform });
    const outcomes = new Set();
    for (let writes = 0; writes < 12; writes += 1) {
      await walkAround(phone.core, truck);
      const { id } = phone.core.drafts.get("inspection");
      phone.disk.killAfter(writes);
      await phone.whileAlive(sign(phone.core));
      await phone.settle();
      phone.disk.heal();
      await phone.restart();
      const arrived = (await storedIds()).includes(id);
      assert.equal(phone.core.drafts.get("inspection")?.id, arrived ? undefined : id);
      assert.deepEqual([phone.pending(), phone.state().damaged], [0, {}]);
      outcomes.add(arrived);
    }
    assert.equal(outcomes.size, 2);
  });
}

const TRIGGERS = {
  "the timer": (phone) => phone.wait(5000),
  "coming to the foreground": (phone) => phone.core.sync(),
  "Send now": (phone) => phone.sendNow(),
};

for (const [name, trigger] of Object.entries(TRIGGERS)) {
  test(`S6: ${name} flushes when the network returns with no event`, async (t) => {
    const { phone, truck, goOffline } = await scene(t);
    const outage = goOffline();
    await inspect(phone, truck);
    assert.deepEqual([phone.pending(), phone.state().online], [1, false]);
    outage.remove();
    await trigger(phone);
    assert.deepEqual([phone.pending(), phone.state().online], [0, true]);
  });
}

test("S6: Send now is not lost on a request that is about to fail", async (t) => {
  const { phone, truck, faults } = await scene(t);
  faults.dropRequest({ path, times: 1 });
  await walkAround(phone.core, truck);
  await sign(phone.core);
  assert.equal(phone.state().sending, true);
  await phone.sendNow();
  assert.equal(phone.pending(), 0);
});

for (const inWasSent of [true, false]) {
  test(`S7: Punch Out is stored when Punch In ${inWasSent ? "was sent" : "lost its reply"}`, async (t) => {
    const { phone, driver, faults } = await scene(t);
    if (!inWasSent) faults.dropReply({ path: "/shift-punches", times: 1 });
    const { id, inAt } = await logHours(phone, "shiftPunch", { inAt: toIso(Date.now() - HOUR_MS) });
    const { outAt } = await logHours(phone, "shiftPunch", { id, inAt, outAt: toIso(Date.now()) });
    await phone.sendNow();
    const { shiftPunches } = await driver.client.read("/sync/bootstrap");
    assert.deepEqual(
      shiftPunches.map((punch) => [punch.id, punch.outAt]),
      [[id, outAt]],
    );
    assert.deepEqual(phone.hours().shiftPunches, shiftPunches);
    assert.equal(phone.pending(), 0);
  });
}

test("S8: the latest report goes by signing time when Monday's arrives after Tuesday's", async (t) => {
  const startsAt = Date.now() - 2 * DAY_MS;
  const { phone, truck, faults, server, driver, storedIds } = await scene(t, { startsAt });
  faults.fail({ path, status: 422, times: 1 });
  const monday = await inspect(phone, truck);
  phone.clock.jump(DAY_MS);
  const tuesday = await inspect(phone, truck);
  await phone.core.queue.sendAgain(phone.queue()[0]);
  await phone.sendNow();

  const other = createPhone(server);
  await other.open();
  await other.signIn(driver);
  assert.deepEqual(await storedIds(), [tuesday.id, monday.id]);
  for (const each of [phone, other]) {
    assert.deepEqual(
      each.inspections().map(({ id }) => id),
      [tuesday.id, monday.id],
    );
  }
});

test("S11: a report on a vehicle that was retired and renamed meanwhile is stored as signed", async (t) => {
  const { phone, truck, goOffline, admin } = await scene(t);
  const outage = goOffline();
  const signed = await inspect(phone, truck);
  outage.remove();
  await admin.must("PATCH", `/vehicles/${truck.id}`, { active: false, plate: "NEW999" });
  await phone.sendNow();
  const stored = await admin.read(`/inspections/${signed.id}`);
  assert.deepEqual([stored.units, stored.results], [signed.units, signed.results]);
});
