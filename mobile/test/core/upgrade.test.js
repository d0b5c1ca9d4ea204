import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { photosOf, RECORD_KINDS, toMs } from "@tih/rules";
import { limitedTo } from "../../../server/test/support/fixtures.js";
import { startServer } from "../../../server/test/support/index.js";
import { temporaryFolder } from "../../../server/test/support/process.js";
import { markTheRest, sign } from "../support/driver.js";
import { createPhone } from "../support/phone.js";
import { fillDisk, fixtureFile } from "../support/fixtures.js";

// For each release: a driver's phone and an admin's that had lost their signal, and their server.
// All three are upgraded, and then the signal returns.

const releases = readdirSync(fixtureFile("")).flatMap(
  (file) => /^(.*)\.sqlite\.gz$/.exec(file)?.[1] ?? [],
);
assert.ok(releases.length > 0);

async function upgrade(t, release) {
  const stored = readFileSync(fixtureFile(`${release}.json`), "utf8");
  const { time, url, signIn } = JSON.parse(stored);
  const database = `${temporaryFolder()}/tih.sqlite`;
  writeFileSync(database, gunzipSync(readFileSync(fixtureFile(`${release}.sqlite.gz`))));
  const server = await startServer({ database, clock: () => toMs(time) });
  t.after(server.close);

  const phones = {};
  const written = JSON.parse(stored.replaceAll(url, server.url)).phones;
  for (const [name, { disk }] of Object.entries(written)) {
    phones[name] = createPhone(server, { startsAt: toMs(time) });
    fillDisk(phones[name].disk, disk);
    await phones[name].open();
    t.after(phones[name].kill);
  }
  return { phones, written, office: await server.signIn(signIn) };
}

async function sendAll(phone) {
  await phone.core.start();
  await phone.sendNow();
  assert.deepEqual([phone.pendingOnDevice(), phone.state().refreshError], [0, null]);
}

for (const release of releases) {
  test(`phones of ${release} open whole, with no signal`, async (t) => {
    const { phones, written } = await upgrade(t, release);
    for (const [name, { disk, pending, openDefectIds }] of Object.entries(written)) {
      const phone = phones[name];
      assert.deepEqual([phone.isSignedIn(), phone.block(), phone.pending()], [true, null, pending]);
      assert.deepEqual(phone.state().damaged, {});
      const flagged = phone.openDefects().map(({ id }) => id);
      assert.deepEqual(flagged.sort(), openDefectIds);
      for (const [key, text] of Object.entries(disk.rows)) {
        const [, table, id] = /^tih\/1\/(\w+)\/(.*)$/.exec(key);
        // Opening the app counts the time that has passed.
        const { access, ...row } = JSON.parse(text);
        assert.deepEqual(limitedTo(row, phone.state()[table][id]), row);
      }
    }
  });

  test(`phones of ${release} send their records, their photos and their drafts`, async (t) => {
    const { phones, written, office } = await upgrade(t, release);
    const { driver, admin } = phones;
    const draft = driver.core.drafts.get("inspection");
    await driver.core.drafts.submitRoadDefect();
    await markTheRest(driver.core);
    await sign(driver.core);
    const signed = Object.values(phones).flatMap((phone) => Object.values(phone.state().records));
    for (const phone of [driver, admin]) await sendAll(phone);

    const items = signed
      .filter(({ entity }) => RECORD_KINDS[entity].table)
      .map(({ entity, payload }) => ({ kind: entity, id: payload.id }));
    assert.deepEqual(await office.must("POST", "/sync/missing", { items }), { items: [] });

    const arrived = {};
    for (const { id, photoOf } of signed.flatMap(photosOf)) {
      arrived[id] = (await office.read(`/defects/${photoOf}/photos/${id}`)).toString("base64");
    }
    assert.deepEqual(arrived, { ...written.driver.disk.photos, ...written.admin.disk.photos });

    const report = await office.read(`/inspections/${draft.id}`);
    assert.deepEqual(limitedTo(draft.defects, report.defects), draft.defects);
    for (const [code, { answer }] of Object.entries(draft.marks)) {
      const { ok, notFitted } = report.results.find(({ itemCode }) => itemCode === Number(code));
      assert.equal(notFitted ? "absent" : ok ? "ok" : "defect", answer);
    }

    const [repaired] = await office.readAll("/defects?state=repaired");
    assert.equal(repaired.repairNote, "Sample: unsent repair");
    await driver.sendNow();
    assert.deepEqual(
      new Set(driver.openDefects().map(({ id }) => id)),
      new Set((await office.readAll("/defects")).map(({ id }) => id)),
    );
  });
}
