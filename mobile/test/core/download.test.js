import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, LATEST_EDITION, MINUTE_MS } from "@tih/rules";
import { makeJpeg } from "../../../server/test/support/index.js";
import { editionOf, knownEditions } from "../../src/storage/views.js";
import { inspect, logHours, reportRoadDefect, sign, walkAround } from "../support/driver.js";
import { createPhone } from "../support/phone.js";
import { answerWith, scene } from "../support/scene.js";

const photo = await makeJpeg();
const withPhoto = { defects: [{ photos: [photo] }] };
const idsOf = (records) => records.map(({ id }) => id);
const daysAgo = (days) => ({ startsAt: Date.now() - days * DAY_MS });

test("S10: a download leaves unsent records, their flag and the draft as they are", async (t) => {
  const { phone, truck, faults, addVehicle } = await scene(t);
  faults.fail({ method: "POST" });
  const unsent = await inspect(phone, truck, withPhoto);
  const event = await logHours(phone, "dutyEvent");
  await walkAround(phone.core, truck, withPhoto);
  const draft = phone.core.drafts.get("inspection");
  const added = await addVehicle();
  await phone.restart();

  assert.ok(idsOf(Object.values(phone.state().fleets)[0].vehicles).includes(added.id));
  assert.deepEqual([phone.inspections(), phone.hours().dutyEvents], [[unsent], [event]]);
  assert.deepEqual([phone.core.drafts.get("inspection"), phone.disk.photos.size], [draft, 2]);
  assert.deepEqual(idsOf(phone.openDefects()), idsOf(unsent.defects));
});

test("S10: a download that was read before a record arrived does not clear its flag", async (t) => {
  const { phone, truck, addVehicle } = await scene(t);
  await addVehicle();
  const api = phone.core.account.api();
  const { request } = api;
  t.mock.method(api, "request", async (call) => {
    const reply = await request(call);
    if (call.url === "/sync/changes") {
      await walkAround(phone.core, truck, { defects: [{}] });
      await sign(phone.core);
      await phone.core.queue.flush();
    }
    return reply;
  });
  await phone.core.refresh();
  await phone.open();
  assert.deepEqual([phone.pending(), phone.openDefects().length], [0, 1]);
});

test("a download that is asked for during another sees what changed in between", async (t) => {
  const { phone, addVehicle } = await scene(t);
  const api = phone.core.account.api();
  const { request } = api;
  let added, second;
  t.mock.method(api, "request", async (call) => {
    const reply = await request(call);
    if (call.url === "/sync/changes" && !added) {
      added = await addVehicle();
      second = phone.core.refresh();
    }
    return reply;
  });
  await phone.core.refresh();
  await second;
  assert.ok(idsOf(Object.values(phone.state().fleets)[0].vehicles).includes(added.id));
});

test("a download may take any time while bytes keep coming, and is given up after 20 s of silence", async (t) => {
  const { phone, driver, server, addVehicle } = await scene(t);
  const added = await addVehicle();
  const body = JSON.stringify(await driver.client.read("/sync/bootstrap"));
  const { faults } = server;
  const intercept = faults.intercept.bind(faults);
  let reply;
  t.mock.method(faults, "intercept", (request, response, pass) => {
    if (!request.url.startsWith("/sync/changes")) return intercept(request, response, pass);
    return (reply = response.writeHead(200, { "content-type": "application/json" }));
  });
  async function trickle(pausesMs) {
    reply = undefined;
    const refreshing = phone.core.refresh();
    while (!reply) await sleep(5);
    for (const [at, ms] of pausesMs.entries()) {
      reply.write(body[at]);
      // axios reports progress three times a second.
      await sleep(700);
      await phone.clock.advance(ms);
    }
    reply.end(body.slice(pausesMs.length));
    await refreshing;
    return idsOf(Object.values(phone.state().fleets)[0].vehicles).includes(added.id);
  }
  assert.equal(await trickle([20_000]), false);
  assert.equal(await trickle([19_000, 19_000]), true);
});

test("a phone asks only for changes, and takes a bootstrap when its cursor is gone", async (t) => {
  const { phone, server, faults, fleet } = await scene(t);
  const asked = () => faults.requests.splice(0).map(({ url }) => url.split("?")[0]);
  await phone.wait(10 * MINUTE_MS);
  assert.deepEqual(asked(), ["/sync/changes"]);
  await server.db.deleteFrom("changes").where("fleetId", "=", fleet.id).execute();
  await phone.wait(20 * MINUTE_MS);
  assert.deepEqual(asked(), ["/sync/changes", "/sync/bootstrap", "/sync/changes"]);
});

test("a new phone gets the last 30 days back, signatures included, and sends none of it", async (t) => {
  const { phone, truck, driver, server, faults, posted } = await scene(t, daysAgo(35));
  await inspect(phone, truck);
  phone.clock.jump(6 * DAY_MS);
  const report = await inspect(phone, truck, withPhoto);
  const laterId = await reportRoadDefect(phone, report);
  const entities = ["dutyEvent", "shiftPunch", "dayCertification", "priorHours"];
  const hours = [];
  for (const entity of entities) hours.push([(await logHours(phone, entity)).id]);

  const fresh = createPhone(server, { platform: "ios" });
  faults.requests.length = 0;
  await fresh.open();
  await fresh.signIn(driver);
  faults.dropRequest();
  await fresh.restart();
  const [back, ...older] = fresh.inspections();
  for (const field of ["id", "signature", "results", "units", "signedAt", "status"]) {
    assert.deepEqual(back[field], report[field], field);
  }
  assert.deepEqual([older, idsOf(back.laterDefects)], [[], [laterId]]);
  assert.deepEqual(Object.values(fresh.hours()).map(idsOf), hours);
  assert.deepEqual(posted(), ["/auth/login"]);
});

test("pruning takes only what is sent and old, with its photos, and never the latest report", async (t) => {
  const { phone, truck, faults, jumpServer } = await scene(t, daysAgo(50));
  const next = (options) => {
    phone.clock.jump(DAY_MS);
    return inspect(phone, truck, options);
  };
  await next(withPhoto);
  faults.fail({ path: "/inspections", status: 422, times: 1 });
  const refused = await next(withPhoto);
  faults.fail({ path: /photos$/, status: 422, times: 1 });
  const photoUnsent = await next(withPhoto);
  const latest = await next();
  await logHours(phone, "dutyEvent");
  phone.clock.jump(DAY_MS);
  const inForce = await logHours(phone, "dutyEvent", { status: "off" });

  faults.fail({ path: /photos$|^\/inspections/, status: 422 });
  await phone.sendNow();
  jumpServer(7 * DAY_MS);
  await phone.sendNow();
  assert.equal(phone.inspections().length, 4, "the server has had them for only a week");
  jumpServer(25 * DAY_MS);
  await phone.sendNow();
  await phone.restart();
  assert.deepEqual(idsOf(phone.inspections()), idsOf([latest, photoUnsent, refused]));
  assert.deepEqual(idsOf(phone.hours().dutyEvents), [inForce.id]);
  const keptPhotos = [refused, photoUnsent].flatMap(({ defects }) => defects[0].photoIds);
  assert.deepEqual([...phone.disk.photos.keys()], keptPhotos);
});

test("pruning keeps another driver's latest report and whatever they have not sent", async (t) => {
  const { phone, truck, drivers, faults, jumpServer } = await scene(t, daysAgo(50));
  await inspect(phone, truck);
  phone.clock.jump(DAY_MS);
  const latest = await inspect(phone, truck);
  faults.dropRequest({ path: "/duty-events" });
  const unsent = await logHours(phone, "dutyEvent");
  await phone.sendNow();
  await phone.core.account.signOut();
  jumpServer(32 * DAY_MS);
  await phone.signIn(drivers[1]);
  const held = Object.values(phone.state().records).map((row) => row.payload);
  assert.deepEqual(idsOf(held), [latest.id, unsent.id]);
});

test("S11: a draft stays on its checklist when a newer one arrives, and the next draft takes the newer", async (t) => {
  const { phone, truck, driver, server, admin } = await scene(t);
  await walkAround(phone.core, truck);
  const older = LATEST_EDITION.checklistVersion;
  const bootstrap = await driver.client.read("/sync/bootstrap");
  const checklist = [...bootstrap.checklist, { ...bootstrap.checklist[0], code: 38 }];
  const revised = { ...bootstrap, checklistVersion: older + 1, checklist };
  server.faults.fail({ path: "/sync/changes", status: 410, times: 1 });
  answerWith(t, server, "/sync/bootstrap", 200, revised);
  await phone.sendNow();
  await phone.open();

  const id = await sign(phone.core);
  await phone.settle();
  const stored = await admin.read(`/inspections/${id}`);
  assert.deepEqual([stored.checklistVersion, stored.results.length], [older, 37]);

  const newer = await inspect(phone, truck);
  assert.deepEqual([newer.checklistVersion, newer.results.length], [older + 1, 38]);
  const known = knownEditions(phone.state().editions, phone.session());
  assert.deepEqual(editionOf(newer, known).checklist, checklist);
});
