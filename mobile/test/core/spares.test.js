import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tih/rules";
import { makeJpeg } from "../../../server/test/support/index.js";
import { inspect, logHours, walkAround } from "../support/driver.js";
import { scene } from "../support/scene.js";

const photo = await makeJpeg();
const withPhoto = { defects: [{ photos: [photo] }] };

/** What Android's AsyncStorage does after one failed open. */
async function wipeAndRestart(phone) {
  await phone.kill();
  phone.disk.rows.clear();
  await phone.restart();
}

test("unsent records and their photos outlive a wipe of the store, and reach the server", async (t) => {
  const { phone, truck, driver, admin, goOffline } = await scene(t);
  const outage = goOffline();
  const report = await inspect(phone, truck, withPhoto);
  const event = await logHours(phone, "dutyEvent");
  await wipeAndRestart(phone);
  await wipeAndRestart(phone);
  assert.equal(phone.pendingOnDevice(), 2);

  outage.remove();
  await phone.signIn(driver);
  const { defects } = await admin.read(`/inspections/${report.id}`);
  assert.deepEqual(await admin.read(defects[0].photoUris[0]), photo);
  assert.equal((await driver.client.read("/sync/bootstrap")).dutyEvents[0].id, event.id);
  await phone.core.store.save();
  assert.equal(phone.disk.spares.size, 0);
});

test("a record that was stored with no spare gets one at the next start", async (t) => {
  const { phone, truck, goOffline } = await scene(t);
  goOffline();
  await inspect(phone, truck);
  await phone.kill();
  phone.disk.spares.clear();
  await phone.open();
  await phone.core.store.save();
  await wipeAndRestart(phone);
  assert.equal(phone.pendingOnDevice(), 1);
});

test("D3: an unsent record that cannot be read comes back from its spare", async (t) => {
  const { phone, truck, goOffline, storedIds } = await scene(t);
  const outage = goOffline();
  const { id } = await inspect(phone, truck);
  await phone.kill();
  const key = [...phone.disk.rows.keys()].find((each) => each.endsWith(id));
  phone.disk.rows.set(key, "{");
  outage.remove();
  await phone.restart();
  assert.deepEqual(await storedIds(), [id]);
});

test("D3: a spare that cannot be read is reported, and the app opens", async (t) => {
  const { phone } = await scene(t);
  phone.disk.spares.set("torn", "");
  await phone.restart();
  assert.deepEqual([Object.keys(phone.state().damaged).length, phone.isSignedIn()], [1, true]);
});

test("no photo is freed on the evidence of an empty store", async (t) => {
  const { phone, truck, driver } = await scene(t);
  await inspect(phone, truck, withPhoto);
  await wipeAndRestart(phone);
  assert.equal(phone.disk.photos.size, 1);
  await phone.signIn(driver);
  await phone.restart();
  assert.equal(phone.disk.photos.size, 1);
});

test("a photo that nothing names any more is freed without a restart", async (t) => {
  const { phone, truck, jumpServer } = await scene(t, { startsAt: Date.now() - 50 * DAY_MS });
  await inspect(phone, truck, withPhoto);
  phone.clock.jump(DAY_MS);
  await inspect(phone, truck);
  await walkAround(phone.core, truck, withPhoto);
  await phone.core.drafts.discard("inspection");
  assert.equal(phone.disk.photos.size, 2);
  await phone.sendNow();
  assert.equal(phone.disk.photos.size, 1);
  jumpServer(32 * DAY_MS);
  await phone.sendNow();
  assert.equal(phone.disk.photos.size, 0);
});

test("the photo of a form that was never saved is held for a day", async (t) => {
  const { phone } = await scene(t);
  const ids = [];
  await phone.core.photos.addToForm(
    0,
    (id) => ids.push(id),
    async () => [photo],
  );
  await phone.restart();
  assert.deepEqual([...phone.disk.photos.keys()], [ids[0]]);
  phone.clock.jump(DAY_MS + 1);
  await phone.sendNow();
  assert.equal(phone.disk.photos.size, 0);
});
