import assert from "node:assert/strict";
import { test } from "node:test";
import { addAddress } from "../support/addresses.js";
import { inspect, walkAround } from "../support/driver.js";
import { createPhone } from "../support/phone.js";
import { scene } from "../support/scene.js";

/** A phone with an unsent major defect and a draft, whose server has left the address it knows. */
async function afterMove(t) {
  const stage = await scene(t);
  const old = await addAddress(stage.server);
  t.after(old.close);
  t.mock.method(console, "warn", () => {});
  const phone = createPhone(old);
  t.after(phone.kill);
  await phone.restart();
  await phone.signIn(stage.driver);
  old.isLive = false;
  const report = await inspect(phone, stage.truck, { defects: [{}] });
  await walkAround(phone.core, stage.truck);
  await phone.core.account.signOut();
  return { ...stage, phone, report };
}

test("records and the draft follow their driver to the server's new address", async (t) => {
  const { phone, server, driver, report, storedIds } = await afterMove(t);
  await phone.signIn(driver, server);
  await phone.restart();
  assert.deepEqual([await storedIds(), phone.pendingOnDevice()], [[report.id], 0]);
  assert.deepEqual([phone.inspections().length, phone.openDefects().length], [1, 1]);
  assert.ok(phone.core.drafts.get("inspection"));
});

test("another driver at the new address sees the flag, and sends nothing there for the first", async (t) => {
  const { phone, server, drivers, storedIds } = await afterMove(t);
  await phone.signIn(drivers[1], server);
  assert.deepEqual([await storedIds(), phone.openDefects().length], [[], 1]);
});

test("another server gets nothing, though it has the same e-mail and plate", async (t) => {
  const { phone, driver } = await afterMove(t);
  const other = await scene(t);
  const namesake = await other.addDriver({ email: driver.email });
  await phone.signIn(namesake, other.server);
  await phone.sendNow();
  assert.deepEqual(
    [other.posted(), phone.inspections(), phone.openDefects()],
    [["/auth/login"], [], []],
  );
  assert.equal(phone.pendingOnDevice(), 1);
});
