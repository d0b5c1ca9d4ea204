import assert from "node:assert/strict";
import { test } from "node:test";
import { customerTrailerFromId, DAY_MS, EQUIPMENT_PICTURES } from "@tih/rules";
import { sampleEquipment } from "@tih/rules/samples";
import { equipped, saveEquipment } from "../../src/storage/equipment.js";
import { createPhone } from "../support/phone.js";
import { scene } from "../support/scene.js";

const [tractor, straight] = EQUIPMENT_PICTURES.truck.map((picture) => picture.equipment);
const [tandem, tridem] = EQUIPMENT_PICTURES.trailer.map((picture) => picture.equipment);

const known = (phone, unit) => equipped(phone.state(), phone.session(), [unit])[0].equipment;

async function phoneOf(t, server, person, options) {
  const phone = createPhone(server, options);
  t.after(() => phone.kill());
  await phone.restart();
  await phone.signIn(person);
  return phone;
}

test("an answer given offline holds through a restart, and then reaches another phone", async (t) => {
  const { phone, server, drivers, goOffline } = await scene(t);
  const other = await phoneOf(t, server, drivers[1]);
  const trailer = customerTrailerFromId("customer:QC:RZ9");
  const outage = goOffline();
  await saveEquipment(phone.core, trailer, tridem);
  await phone.restart();
  assert.deepEqual([known(phone, trailer), known(other, trailer)], [tridem, undefined]);

  outage.remove();
  await phone.sendNow();
  await other.sendNow();
  assert.deepEqual([known(phone, trailer), known(other, trailer)], [tridem, tridem]);
  assert.equal(phone.pending(), 0);
});

test("a phone whose clock is slow can still mend an answer", async (t) => {
  const { phone, server, drivers, truck } = await scene(t);
  await saveEquipment(phone.core, truck, tractor);
  await phone.sendNow();
  const slow = await phoneOf(t, server, drivers[1], { startsAt: Date.now() - DAY_MS });
  await saveEquipment(slow.core, truck, straight);
  await slow.sendNow();
  await phone.sendNow();
  assert.deepEqual([known(slow, truck), known(phone, truck)], [straight, straight]);
});

test("a unit that the roster gives another type is asked about again", async (t) => {
  const { phone, admin, truck } = await scene(t);
  await admin.must("POST", "/unit-equipment", sampleEquipment(truck));
  const trailer = await admin.must("PATCH", `/vehicles/${truck.id}`, { type: "trailer" });
  await phone.sendNow();
  assert.equal(known(phone, trailer), undefined);
  await saveEquipment(phone.core, trailer, tandem);
  await phone.sendNow();
  assert.deepEqual(known(phone, trailer), tandem);
});

test("a customer's trailer keeps its equipment when it joins the roster", async (t) => {
  const { phone, fleet } = await scene(t);
  await saveEquipment(phone.core, customerTrailerFromId("customer:ON:RZ9"), tridem);
  const adopted = await fleet.addVehicle({ type: "trailer", plate: "RZ9" });
  await phone.sendNow();
  assert.deepEqual(known(phone, adopted), tridem);
});
