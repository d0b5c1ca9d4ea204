import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { addDays, DAY_MS, toIso } from "@tih/rules";
import * as commands from "../../../server/src/cli/backup.js";
import { makeJpeg, startServer } from "../../../server/test/support/index.js";
import { temporaryFolder } from "../../../server/test/support/process.js";
import { inspect, logHours, reportRoadDefect } from "../support/driver.js";
import { createPhone } from "../support/phone.js";
import { scene } from "../support/scene.js";

const photo = await makeJpeg();
const withPhoto = { defects: [{ photos: [photo] }] };
const today = toIso(Date.now()).slice(0, 10);

/** A fleet on a server that can be backed up, and restored at the same address. */
async function restorable(t) {
  const folder = temporaryFolder();
  const database = path.join(folder, "tih.sqlite");
  const file = path.join(folder, "backup.sqlite");
  t.mock.method(console, "log", () => {});
  let server = await startServer({ database });
  const fleet = await server.createFleet();
  const phones = [];
  t.after(async () => {
    for (const phone of phones) await phone.kill();
    await server.close();
  });
  return {
    ...fleet,
    faults: () => server.faults,
    backUp: () => commands.backup({ database }, file, {}),
    /** A restore ends every session, so the admin signs in again, and phones must too. */
    async restore() {
      await server.close();
      await commands.restore({ database }, file, { force: true });
      server = await startServer({ database, port: Number(new URL(server.url).port) });
      await fleet.admin.client.signIn(fleet.admin);
    },
    async phoneOf(person) {
      const phone = createPhone(server);
      phones.push(phone);
      await phone.restart();
      await phone.signIn(person);
      return phone;
    },
    /** The audit report, less the times of receipt. */
    async audit() {
      const range = `from=${addDays(today, -2)}&to=${addDays(today, 2)}`;
      const { inspections, drivers } = await fleet.admin.client.read(`/reports?${range}`);
      const text = JSON.stringify({ inspections, drivers }, (key, value) =>
        key === "receivedAt" ? undefined : value,
      );
      return JSON.parse(text);
    },
  };
}

test("a restored server gets back every record, photo and repair that it had acknowledged", async (t) => {
  const { driver, admin, truck, backUp, restore, phoneOf, audit } = await restorable(t);
  const [phone, desk] = [await phoneOf(driver), await phoneOf(admin)];
  const punch = await logHours(phone, "shiftPunch");
  await backUp();

  const report = await inspect(phone, truck, withPhoto);
  await reportRoadDefect(phone, report, { itemCode: 1, defectId: "2-minor-a", photos: [photo] });
  await logHours(phone, "shiftPunch", { ...punch, outAt: punch.inAt });
  const event = await logHours(phone, "dutyEvent");
  await logHours(phone, "dutyEvent", { editedFrom: event.id, status: "sleeper" });
  await logHours(phone, "dayCertification");
  await logHours(phone, "priorHours");
  const [{ id: defectId, unit }] = report.defects;
  const repair = { id: desk.core.newId(), defectId, unit, kind: "repaired", note: "New valve" };
  const rest = { at: report.signedAt, covers: [defectId], seenReopenings: [], photoIds: [] };
  await desk.core.records.add("defectAction", { ...repair, ...rest });
  await desk.settle();
  // The phone now holds the server's copies in place of what it sent.
  await phone.sendNow();
  const whole = await audit();
  assert.equal(whole.inspections[0].defects[0].repairNote, "New valve");

  await restore();
  assert.deepEqual((await audit()).inspections, []);
  await phone.sendNow();
  assert.equal(phone.session().ended, "expired");
  // The repair comes first, and must wait for its defect.
  await desk.signIn(admin);
  await phone.signIn(driver);
  await desk.sendNow();
  assert.deepEqual(await audit(), whole);
  assert.deepEqual(await admin.client.read(whole.inspections[0].defects[0].photoUris[0]), photo);
  assert.deepEqual([phone.pending(), desk.pending()], [0, 0]);
});

test("a photo is sent again though its record was in the backup, but only by the phone that has it", async (t) => {
  const { driver, truck, faults, backUp, restore, phoneOf, audit } = await restorable(t);
  const [phone, other] = [await phoneOf(driver), await phoneOf(driver)];
  const outage = faults().fail({ path: /photos$/ });
  await inspect(phone, truck, withPhoto);
  await backUp();
  outage.remove();
  await phone.sendNow();
  await other.sendNow();

  await restore();
  await other.signIn(driver);
  assert.deepEqual(other.queue(), []);
  await phone.signIn(driver);
  assert.equal((await audit()).inspections[0].defects[0].photoUris.length, 1);
});

test("two phones that both give a record back store it once, and neither is refused", async (t) => {
  const { driver, truck, faults, backUp, restore, phoneOf, audit } = await restorable(t);
  const [phone, other] = [await phoneOf(driver), await phoneOf(driver)];
  await backUp();
  await inspect(phone, truck);
  await other.sendNow();

  await restore();
  faults().fail({ path: "/inspections", times: 1 });
  await other.signIn(driver);
  assert.equal(other.pending(), 1);
  await phone.signIn(driver);
  await other.sendNow();
  assert.deepEqual([(await audit()).inspections.length, other.pending()], [1, 0]);
});

test("records of a truck and a driver that the backup lacked are stored once both are added again", async (t) => {
  const { admin, backUp, restore, phoneOf } = await restorable(t);
  const { client } = admin;
  const addTruck = () =>
    client.must("POST", "/vehicles", {
      unitNumber: "7",
      plate: "ZZ7",
      vin: "7".repeat(17),
      type: "truck",
    });
  const password = "my-own-password";
  async function hire(phone) {
    const user = await client.must("POST", "/users", {
      name: "Sample Hire",
      email: "hire@example.com",
    });
    const person = { ...user, password: user.temporaryPassword };
    phone ??= await phoneOf(person);
    await phone.signIn(person);
    await phone.core.account.changePassword({
      currentPassword: person.password,
      newPassword: password,
    });
    await phone.sendNow();
    return { phone, id: user.id };
  }
  await backUp();
  const lostTruck = await addTruck();
  const { phone } = await hire();
  const report = await inspect(phone, lostTruck, withPhoto);
  await reportRoadDefect(phone, report, { itemCode: 1, defectId: "2-minor-a" });
  const event = await logHours(phone, "dutyEvent");

  await restore();
  const { id: driverId } = await hire(phone);
  assert.equal((await client.read("/refusals")).items[0].reason, "This unit is not in your fleet.");
  const truck = await addTruck();
  await phone.sendNow();
  const stored = await client.read(`/inspections/${report.id}`);
  assert.deepEqual(
    [
      stored.driverId,
      stored.vehicleId,
      stored.laterDefects.length,
      stored.defects[0].photoUris.length,
    ],
    [driverId, truck.id, 1, 1],
  );
  assert.equal((await client.read(`/vehicles/${truck.id}`)).openMajorCount, 1);
  await phone.sendNow();
  assert.deepEqual(
    phone.hours().dutyEvents.map((it) => [it.id, it.driverId]),
    [[event.id, driverId]],
  );
  assert.deepEqual([phone.pendingOnDevice(), (await client.read("/refusals")).items], [0, []]);
});

test("someone who is given another driver's old e-mail does not get their records", async (t) => {
  const { phone, truck, drivers, admin, faults } = await scene(t);
  faults.dropRequest({ method: "POST", path: "/inspections" });
  await inspect(phone, truck);
  await phone.core.account.signOut();
  await admin.must("PATCH", `/users/${drivers[0].id}`, { email: "moved@example.com" });
  await admin.must("PATCH", `/users/${drivers[1].id}`, { email: drivers[0].email });
  await phone.signIn(drivers[0]);
  assert.deepEqual([phone.session().user.id, phone.inspections()], [drivers[1].id, []]);
});

test("what is only too old for a download is not sent again", async (t) => {
  const { phone, truck, faults, posted } = await scene(t, { startsAt: Date.now() - 30.9 * DAY_MS });
  const old = await inspect(phone, truck);
  await logHours(phone, "dutyEvent");
  phone.clock.jump(10 * DAY_MS);
  await reportRoadDefect(phone, old, { photos: [photo] });
  await inspect(phone, truck);
  await logHours(phone, "dutyEvent");
  const date = addDays(today, -34);
  await logHours(phone, "dayCertification", { date });
  await logHours(phone, "priorHours", { days: [{ date, onDutyMin: 480 }] });
  const punch = await logHours(phone, "shiftPunch");
  await logHours(phone, "shiftPunch", { ...punch, outAt: punch.inAt });

  faults.requests.length = 0;
  await phone.sendNow();
  await phone.sendNow();
  assert.deepEqual(posted(), []);
});
