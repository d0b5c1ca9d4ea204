import assert from "node:assert/strict";
import { test } from "node:test";
import { makeJpeg } from "../../../server/test/support/index.js";
import { inspect, logHours, recordDefect, sign, walkAround } from "../support/driver.js";
import { scene } from "../support/scene.js";

const photo = await makeJpeg();
const NOT_SAVED = /Not saved: this device's storage is full/;
const draftOf = (phone) => phone.core.drafts.get("inspection");
const keyWith = (disk, text) => [...disk.rows.keys()].find((key) => key.includes(text));

test("D2: a photo taken while the app was killed lands on its defect", async (t) => {
  const { phone, truck } = await scene(t);
  await walkAround(phone.core, truck, { defects: [{ note: "First" }, { note: "Second" }] });
  const { id } = draftOf(phone).defects[1];
  await phone.whileAlive(
    phone.core.photos.add("inspection", id, async (saved) => {
      await saved;
      phone.disk.pickerCache.add(photo);
      phone.app.kill();
      return new Promise(() => {});
    }),
  );
  await phone.restart();
  const { defects, pendingPhoto } = draftOf(phone);
  const photos = defects.map(({ photoIds }) => photoIds.map((it) => phone.disk.photos.get(it)));
  assert.deepEqual([photos, pendingPhoto], [[[], [photo]], null]);
  assert.equal(phone.disk.pickerCache.size, 0);
});

test("D2: originals that 0.1.0 left in the cache are freed, and put on no defect", async (t) => {
  const { phone, truck } = await scene(t);
  await walkAround(phone.core, truck, { defects: [{}] });
  await phone.core.drafts.change("inspection", (draft) => ({
    ...draft,
    pendingPhoto: { defectId: draft.defects[0].id },
  }));
  phone.disk.pickerCache.add(photo);
  await phone.restart();
  assert.deepEqual([draftOf(phone).defects[0].photoIds, phone.disk.pickerCache.size], [[], 0]);
});

test("D2: a photo whose file was stored is on its defect, wherever the kill falls", async (t) => {
  const { phone, truck } = await scene(t);
  for (let writes = 0; writes < 6; writes += 1) {
    await walkAround(phone.core, truck);
    await phone.restart();
    const id = await recordDefect(phone.core, "inspection");
    phone.disk.killAfter(writes);
    await phone.whileAlive(phone.core.photos.add("inspection", id, async () => [photo]));
    phone.disk.heal();
    const stored = [...phone.disk.photos.keys()];
    await phone.restart();
    assert.deepEqual(draftOf(phone).defects[0].photoIds, stored);
  }
  assert.equal(phone.disk.photos.size, 1);
});

const DAMAGE = {
  "is cut short": (text) => text.slice(0, -20),
  "has lost a field": (text) => text.replace('"photoIds"', '"photoIdz"'),
  "has lost its place in the queue": (text) => text.replace('"seq"', '"sep"'),
};

for (const [name, damage] of Object.entries(DAMAGE)) {
  test(`D3: a record with no spare that ${name} is set aside with its photo, and the others go on`, async (t) => {
    const { phone, truck, goOffline, storedIds } = await scene(t);
    const outage = goOffline();
    const bad = await inspect(phone, truck, { defects: [{ photos: [photo] }] });
    const good = await inspect(phone, truck);
    const key = keyWith(phone.disk, bad.id);
    const text = damage(phone.disk.rows.get(key));
    phone.disk.rows.set(key, text);
    phone.disk.spares.clear();
    outage.remove();
    await phone.restart();
    await phone.restart();
    assert.deepEqual(
      Object.values(phone.state().damaged).map((row) => row.text),
      [text],
    );
    assert.deepEqual([await storedIds(), phone.disk.photos.size], [[good.id], 1]);
  });
}

test("D3: a damaged record that had been sent comes back, even on a full phone", async (t) => {
  const { phone, truck } = await scene(t);
  const { id } = await inspect(phone, truck);
  phone.disk.rows.set(keyWith(phone.disk, id), "");
  phone.disk.fill();
  await phone.restart();
  assert.equal(phone.inspections()[0].id, id);
  assert.equal(Object.keys(phone.state().damaged).length, 1);
});

for (const platform of ["android", "ios"]) {
  test(`D4 on ${platform}: signing on a full phone says so, keeps the draft, and works later`, async (t) => {
    const { phone, truck, storedIds } = await scene(t, { platform });
    await walkAround(phone.core, truck);
    phone.disk.fill();
    await assert.rejects(sign(phone.core), NOT_SAVED);
    await phone.sendNow();
    assert.deepEqual([phone.inspections(), await storedIds()], [[], []]);
    phone.disk.heal();
    const id = await sign(phone.core);
    await phone.restart();
    assert.deepEqual(await storedIds(), [id]);
  });

  test(`D4 on ${platform}: whichever write fails, a record arrives if and only if it was called saved`, async (t) => {
    const { phone, driver, goOffline } = await scene(t, { platform });
    const saved = [];
    const outage = goOffline();
    for (let after = 0; after < 4; after += 1) {
      phone.disk.fill({ after, lasting: 1 });
      await logHours(phone, "dutyEvent").then(
        ({ id }) => saved.push(id),
        (error) => assert.match(error.message, NOT_SAVED),
      );
      phone.disk.heal();
      saved.push((await logHours(phone, "dutyEvent")).id);
    }
    outage.remove();
    await phone.restart();
    const { dutyEvents } = await driver.client.read("/sync/bootstrap");
    assert.deepEqual(dutyEvents.map(({ id }) => id).sort(), saved.sort());
    assert.ok(saved.length < 8);
  });

  test(`D4 on ${platform}: a draft that is not on disk is flagged until it is`, async (t) => {
    const { phone, truck } = await scene(t, { platform });
    phone.disk.fill({ after: platform === "ios" ? 1 : 0 });
    await walkAround(phone.core, truck);
    const draft = draftOf(phone);
    assert.ok(phone.state().saveError);
    phone.disk.heal();
    await phone.core.store.save();
    assert.equal(phone.state().saveError, null);
    await phone.open();
    assert.deepEqual(draftOf(phone), draft);
  });
}

test("D4: a photo that does not fit is not listed, and the defect is kept", async (t) => {
  const { phone, truck } = await scene(t);
  await walkAround(phone.core, truck, { defects: [{}] });
  phone.disk.fill();
  const adding = phone.core.photos.add("inspection", draftOf(phone).defects[0].id, () => [photo]);
  await assert.rejects(adding, /The defect is kept without this photo/);
  assert.deepEqual(draftOf(phone).defects[0].photoIds, []);
});

test("D4: a full phone can still sign in and send what it holds", async (t) => {
  const { phone, truck, driver, goOffline, storedIds } = await scene(t);
  t.mock.method(console, "warn", () => {});
  const outage = goOffline();
  const { id } = await inspect(phone, truck);
  await phone.core.account.signOut();
  outage.remove();
  phone.disk.fill();
  await phone.signIn(driver);
  assert.deepEqual(await storedIds(), [id]);
});

test("D7: Submit tapped twice makes one record, with the first signature", async (t) => {
  const { phone, truck, admin, posted } = await scene(t);
  await walkAround(phone.core, truck);
  const signatures = [200, 300].map((width) => ({
    width,
    height: 99,
    strokes: [
      [
        [1, 1],
        [60, 60],
      ],
    ],
  }));
  const [first, second] = await Promise.all(signatures.map((each) => sign(phone.core, each)));
  await phone.settle();
  assert.deepEqual([second, posted(), draftOf(phone)], [first, ["/inspections"], undefined]);
  assert.deepEqual((await admin.read(`/inspections/${first}`)).signature, signatures[0]);
});

test("D7: a road defect submitted twice is one defect", async (t) => {
  const { phone, truck, posted } = await scene(t);
  const report = await inspect(phone, truck);
  const { drafts } = phone.core;
  await drafts.startRoadDefect(report, report.units[0]);
  await recordDefect(phone.core, "road");
  await Promise.all([drafts.submitRoadDefect(), drafts.submitRoadDefect()]);
  await phone.settle();
  assert.deepEqual(posted(), ["/inspections", "/defects"]);
});
