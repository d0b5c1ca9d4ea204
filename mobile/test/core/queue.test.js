import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, toIso } from "@tih/rules";
import { makeJpeg } from "../../../server/test/support/index.js";
import { inspect, logHours, reportRoadDefect, sign, walkAround } from "../support/driver.js";
import { hit, scene } from "../support/scene.js";

const MINOR = { itemCode: 1, defectId: "2-minor-a" };
const photo = await makeJpeg();

test("the backoff is 5 s, 30 s, 2 min and then every 10 min, with attempts and lastError kept", async (t) => {
  const { phone, truck, faults } = await scene(t);
  const fault = faults.fail({ path: "/inspections", message: "The database is down." });
  faults.fail({ path: "/sync/changes" });
  await inspect(phone, truck);
  const waits = [5000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS];
  for (const [index, ms] of waits.entries()) {
    await phone.wait(ms - 1);
    assert.equal(fault.hits, index + 1);
    await phone.wait(1);
    assert.equal(fault.hits, index + 2);
  }
  await phone.open();
  const [{ attempts, lastError, refused }] = phone.queue();
  assert.deepEqual([attempts, lastError, refused], [6, "The database is down.", false]);
});

test("records go in the order made, whatever the clock does, and photos after them", async (t) => {
  const { phone, truck, faults, goOffline, posted } = await scene(t);
  const outage = goOffline();
  await logHours(phone, "priorHours");
  const event = await logHours(phone, "dutyEvent");
  const report = await inspect(phone, truck, { defects: [{ ...MINOR, photos: [photo] }] });
  await phone.restart();
  phone.clock.jump(-10 * MINUTE_MS);
  await logHours(phone, "shiftPunch");
  await reportRoadDefect(phone, report, MINOR);
  await logHours(phone, "dutyEvent", { editedFrom: event.id });
  await logHours(phone, "dayCertification");
  assert.equal(phone.pending(), 7);

  outage.remove();
  faults.requests.length = 0;
  await phone.sendNow();
  assert.deepEqual(posted(), [
    "/prior-hours",
    "/duty-events",
    "/inspections",
    "/shift-punches",
    "/defects",
    "/duty-events",
    "/day-certifications",
    `/defects/${report.defects[0].id}/photos`,
  ]);
  assert.equal(phone.pending(), 0);
});

test("nothing overtakes a record that is waiting for its retry", async (t) => {
  const { phone, truck, faults, posted } = await scene(t);
  faults.fail({ path: "/inspections" });
  await inspect(phone, truck);
  await logHours(phone, "dutyEvent");
  assert.ok(!posted().includes("/duty-events"));
});

test("a record that the server keeps failing on is passed after three tries, and still tried", async (t) => {
  const { phone, truck, faults, storedIds } = await scene(t);
  const poison = faults.fail({ path: "/duty-events" });
  await logHours(phone, "dutyEvent");
  const { id } = await inspect(phone, truck);
  assert.deepEqual(await storedIds(), []);
  await phone.wait(30_000);
  assert.deepEqual([await storedIds(), phone.pending()], [[id], 1]);
  poison.remove();
  await phone.wait(2 * MINUTE_MS);
  assert.equal(phone.pending(), 0);
});

test("a major defect goes at once past records that get a 500, with the report that it needs", async (t) => {
  const { phone, truck, faults, admin, goOffline } = await scene(t);
  const outage = goOffline();
  await logHours(phone, "dutyEvent");
  const report = await inspect(phone, truck);
  outage.remove();
  faults.fail({ path: "/duty-events" });
  const id = await reportRoadDefect(phone, report);
  assert.equal((await admin.read(`/defects/${id}`)).severity, "major");

  faults.fail({ path: "/defects" });
  await reportRoadDefect(phone, report);
  const next = await inspect(phone, truck, { defects: [{}] });
  assert.deepEqual([next.status, phone.pending()], ["synced", 2]);
});

for (const [what, path] of [
  ["a photo", /photos$/],
  ["another record", "/duty-events"],
]) {
  test(`a major defect does not wait for ${what} that is crawling up`, async (t) => {
    const { phone, truck, faults, storedIds, goOffline } = await scene(t);
    const outage = goOffline();
    await inspect(phone, truck, { defects: [{ ...MINOR, photos: [photo] }] });
    await logHours(phone, "dutyEvent");
    outage.remove();
    const crawl = faults.stall({ path });
    phone.core.queue.flush();
    await hit(crawl);

    await walkAround(phone.core, truck, { defects: [{}] });
    const id = await sign(phone.core);
    while (phone.queue().some((item) => item.id === id)) await storedIds();
    assert.deepEqual([(await storedIds()).includes(id), crawl.hits], [true, 1]);
    crawl.remove();
    await phone.settle();
    assert.equal(phone.pending(), 0);
  });
}

test("a download that succeeds ends the 10-minute backoff", async (t) => {
  const { phone, truck, faults } = await scene(t);
  const fault = faults.fail({ path: "/inspections", status: 503 });
  await inspect(phone, truck);
  await phone.wait(3 * MINUTE_MS);
  fault.remove();
  await phone.core.refresh();
  await phone.settle();
  assert.equal(phone.pending(), 0);
});

test("a request that gets no answer for 20 s is given up and retried", async (t) => {
  const { phone, truck, faults, storedIds } = await scene(t);
  const stall = faults.stall({ path: "/inspections", times: 1 });
  await walkAround(phone.core, truck);
  const id = await sign(phone.core);
  await hit(stall);
  await phone.clock.advance(19_999);
  assert.equal(phone.queue()[0].lastError, null);
  await phone.wait(1);
  assert.equal(phone.queue()[0].lastError, "No connection to the server.");

  await phone.wait(5000);
  assert.deepEqual(await storedIds(), [id]);
});

test("a fault in the app's own code is shown and reported, and not retried like the network", async (t) => {
  const { phone, truck, admin } = await scene(t);
  const logged = t.mock.method(console, "error", () => {});
  t.mock.method(phone.core.account.api(), "request", () => null.oops, { times: 1 });
  await inspect(phone, truck);
  await phone.wait(MINUTE_MS);
  const [{ refused, attempts, lastError }] = phone.queue();
  assert.deepEqual([refused, attempts, logged.mock.callCount()], [true, 1, 1]);
  assert.match(lastError, /The app failed while sending this: .*oops/);
  assert.equal((await admin.read("/refusals")).items[0].code, "app_fault");
});

test("the admin learns of a refused record, until it is stored or dismissed", async (t) => {
  const { phone, truck, driver, faults, admin } = await scene(t);
  faults.fail({ path: /inspections|duty/, status: 422, message: "Sample reason.", times: 2 });
  faults.dropReply({ path: "/refusals", times: 1 });
  const report = await inspect(phone, truck);
  const event = await logHours(phone, "dutyEvent");
  const listed = async () => (await admin.read("/refusals")).items;
  const { userName, label, reason, at } = (await listed()).find(({ id }) => id === report.id);
  assert.deepEqual(
    [userName, label, reason, at],
    [driver.name, "Pre-trip inspection, Truck 101", "Sample reason.", report.signedAt],
  );

  await phone.core.queue.sendAgain(phone.queue()[0]);
  assert.deepEqual(
    (await listed()).map(({ id }) => id),
    [event.id],
  );
  await admin.must("POST", `/refusals/${event.id}/dismiss`);
  assert.deepEqual([await listed(), phone.pending()], [[], 1]);
});

test("an admin's repair waits in the queue, and survives a lost reply", async (t) => {
  const { phone, truck, faults, fleet, admin } = await scene(t);
  const [{ id, unit }] = (await inspect(phone, truck, { defects: [{}] })).defects;
  await phone.core.account.signOut();
  await phone.signIn(fleet.admin);
  faults.dropReply({ method: "PATCH", times: 1 });
  const repair = {
    id,
    unit,
    state: "repaired",
    repairNote: "New hose",
    repairedAt: toIso(Date.now()),
  };
  await phone.core.records.add("repair", repair);
  await phone.settle();
  assert.equal(phone.pending(), 1);
  await phone.wait(5000);
  assert.equal(phone.pending(), 0);
  assert.equal((await admin.read(`/defects/${id}`)).repairNote, "New hose");
});
