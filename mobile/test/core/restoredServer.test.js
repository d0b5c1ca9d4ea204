import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { addDays, DAY_MS, toIso } from "@tih/rules";
import { makeJpeg, startServer } from "../../../server/test/support/index.js";
import { runTih, temporaryFolder } from "../../../server/test/support/process.js";
import { inspect, logHours, reportRoadDefect } from "../support/driver.js";
import { createPhone } from "../support/phone.js";
import { scene } from "../support/scene.js";

const photo = await makeJpeg();
const withPhoto = { defects: [{ photos: [photo] }] };
const today = toIso(Date.now()).slice(0, 10);

/** A fleet on a server that can be backed up, and restored at the same address. */
async function restorable(t) {
  const TIH_DATA = temporaryFolder();
  const database = path.join(TIH_DATA, "tih.sqlite");
  const file = path.join(TIH_DATA, "backup.sqlite");
  const tih = async (...args) => assert.equal((await runTih(args, { TIH_DATA })).code, 0);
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
    backUp: () => tih("backup", file),
    async restore() {
      await server.close();
      await tih("restore", file, "--force");
      server = await startServer({ database, port: Number(new URL(server.url).port) });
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

test("a restored server gets back every record and photo that it had acknowledged", async (t) => {
  const { driver, admin, truck, backUp, restore, phoneOf, audit } = await restorable(t);
  const phone = await phoneOf(driver);
  const punch = await logHours(phone, "shiftPunch");
  await backUp();

  const report = await inspect(phone, truck, withPhoto);
  await reportRoadDefect(phone, report, { itemCode: 1, defectId: "2-minor-a", photos: [photo] });
  await logHours(phone, "shiftPunch", { ...punch, outAt: punch.inAt });
  const event = await logHours(phone, "dutyEvent");
  await logHours(phone, "dutyEvent", { editedFrom: event.id, status: "sleeper" });
  await logHours(phone, "dayCertification");
  await logHours(phone, "priorHours");
  // The phone now holds the server's copies in place of what it sent.
  await phone.sendNow();
  const whole = await audit();

  await restore();
  assert.deepEqual((await audit()).inspections, []);
  await phone.sendNow();
  assert.deepEqual(await audit(), whole);
  assert.deepEqual(await admin.client.read(whole.inspections[0].defects[0].photoUris[0]), photo);
  assert.equal(phone.pending(), 0);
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
  await other.sendNow();
  assert.deepEqual(other.queue(), []);
  await phone.sendNow();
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
  await other.sendNow();
  assert.equal(other.pending(), 1);
  await phone.sendNow();
  await other.sendNow();
  assert.deepEqual([(await audit()).inspections.length, other.pending()], [1, 0]);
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
