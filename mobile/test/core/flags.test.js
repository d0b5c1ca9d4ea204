import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tih/rules";
import { inspect, reportRoadDefect } from "../support/driver.js";
import { createPhone } from "../support/phone.js";
import { scene } from "../support/scene.js";

const openIds = (phone) => phone.openDefects().map(({ id }) => id);
const stillThere = (continuesDefectId) => ({ defects: [{ continuesDefectId }] });

test("a major defect flags its unit from signing, through sending and downloads, until its repair", async (t) => {
  const { phone, truck, goOffline, repair, server, drivers } = await scene(t);
  const outage = goOffline();
  const id = await reportRoadDefect(phone, await inspect(phone, truck));
  const seen = new Set();
  const stop = phone.core.store.subscribe(() => seen.add(openIds(phone).join()));
  outage.remove();
  await phone.sendNow();
  await phone.sendNow();
  stop();
  assert.deepEqual([...seen], [id]);

  const other = createPhone(server);
  await other.open();
  await other.signIn(drivers[1]);
  assert.deepEqual(openIds(other), [id]);

  await repair(id);
  for (const each of [phone, other]) {
    await each.sendNow();
    assert.deepEqual(openIds(each), []);
  }
});

test("Still there is one alert with the first report, before and after sync", async (t) => {
  const { phone, truck, goOffline, admin } = await scene(t);
  const outage = goOffline();
  const [{ id }] = (await inspect(phone, truck, { defects: [{}] })).defects;
  await inspect(phone, truck, stillThere(id));
  assert.deepEqual(openIds(phone), [id]);
  outage.remove();
  for (let round = 0; round < 2; round += 1) {
    await phone.sendNow();
    assert.deepEqual(openIds(phone), [id]);
  }
  const alerts = await admin.readAll("/defects");
  assert.deepEqual(
    alerts.map((alert) => [alert.id, alert.timesReported]),
    [[id, 2]],
  );
});

test("Still there is one alert when the first report waits in another driver's queue", async (t) => {
  const { phone, truck, faults, drivers, admin } = await scene(t);
  faults.fail({ path: "/inspections", times: 1 });
  const [{ id }] = (await inspect(phone, truck, { defects: [{}] })).defects;
  await phone.core.account.signOut();
  await phone.signIn(drivers[1]);
  await inspect(phone, truck, stillThere(id));
  await phone.sendNow();
  assert.equal(openIds(phone).length, 1);

  await phone.core.account.signOut();
  await phone.signIn(drivers[0]);
  await phone.sendNow();
  assert.equal(openIds(phone).length, 1);
  assert.equal((await admin.readAll("/defects")).length, 1);
});

test("Still there signed after a repair keeps the flag up, once, as it does on the server", async (t) => {
  const { phone, truck, faults, repair, admin } = await scene(t, { startsAt: Date.now() - DAY_MS });
  const [{ id }] = (await inspect(phone, truck, { defects: [{}] })).defects;
  await repair(id);
  phone.clock.jump(2 * DAY_MS);
  const outage = faults.fail({ method: "POST" });
  const [again] = (await inspect(phone, truck, stillThere(id))).defects;
  await inspect(phone, truck, stillThere(id));
  await phone.sendNow();
  assert.deepEqual(openIds(phone), [again.id]);

  outage.remove();
  await phone.sendNow();
  await phone.sendNow();
  assert.deepEqual(
    openIds(phone),
    (await admin.readAll("/defects")).map((alert) => alert.id),
  );
  assert.equal(openIds(phone).length, 1);
});

test("a defect sent from one browser tab keeps its flag after another tab's downloads", async (t) => {
  const listeners = [];
  const alterDevice = ({ keyValue, ...device }) => {
    const tab = { hear: null };
    listeners.push(tab);
    async function write(pairs) {
      await keyValue.write(pairs);
      for (const other of listeners) if (other !== tab) other.hear(pairs);
    }
    const onOutsideWrite = (hear) => (tab.hear = hear);
    return { ...device, keyValue: { ...keyValue, write, onOutsideWrite } };
  };
  const { phone, truck, server, drivers } = await scene(t, { alterDevice });
  const tab = createPhone(server, { alterDevice, disk: phone.disk });
  await tab.open();
  for (let round = 0; round < 4; round += 1) await tab.sendNow();
  const [{ id }] = (await inspect(phone, truck, { defects: [{}] })).defects;
  assert.deepEqual([openIds(phone), openIds(tab), tab.pending()], [[id], [id], 0]);

  await tab.core.account.signOut();
  assert.equal(phone.core.account.isConnected(), false);
  await tab.signIn(drivers[1]);
  assert.deepEqual([phone.core.account.isConnected(), phone.inspections()], [true, []]);
});
