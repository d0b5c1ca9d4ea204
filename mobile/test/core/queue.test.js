import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, toIso } from "@tih/rules";
import axios from "axios";
import { makeJpeg } from "../../../server/test/support/index.js";
import { inspect, logHours, reportRoadDefect } from "../support/driver.js";
import { scene } from "../support/scene.js";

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
  const report = await inspect(phone, truck, { defects: [{ photos: [await makeJpeg()] }] });
  await phone.restart();
  phone.clock.jump(-10 * MINUTE_MS);
  await logHours(phone, "shiftPunch");
  await reportRoadDefect(phone, report);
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

test("a request that gets no answer times out and is retried", async (t) => {
  const { phone, truck, faults, storedIds } = await scene(t);
  const limits = [];
  const hurry = axios.interceptors.request.use((config) => {
    limits.push(config.timeout);
    return { ...config, timeout: 50 };
  });
  faults.stall({ path: "/inspections", times: 1 });
  const { id } = await inspect(phone, truck);
  axios.interceptors.request.eject(hurry);
  assert.deepEqual(limits, [20_000]);
  assert.equal(phone.queue()[0].lastError, "No connection to the server.");

  await phone.wait(5000);
  assert.deepEqual(await storedIds(), [id]);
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
