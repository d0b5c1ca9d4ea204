import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleInspection } from "@tih/rules/samples";
import { eventually } from "./support/app.js";
import {
  beginWalkAround,
  finishWalkAround,
  goToStop,
  signAndSubmit,
  STOP_BUTTON,
  tapOnward,
} from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();
const LEAK = { item: "Air loss and tractor protection", text: /^Air is lost faster/ };

/** A driver, offline with a trailer hooked, at the stop where the truck has an open defect. */
async function atOpenDefect(defect, stop) {
  const fleet = await stage.createFleet({ drivers: [{}, {}], vehicles: [{}, { type: "trailer" }] });
  const earlier = sampleInspection({ vehicleId: fleet.truck.id, defects: [defect] });
  await fleet.drivers[1].client.must("POST", "/inspections", earlier);
  const app = await stage.open(fleet.driver);
  await app.tap("Hook a trailer");
  await app.tap(/^Trailer 102/);
  await app.setOffline(true);
  await beginWalkAround(app);
  await goToStop(app, stop);
  return { fleet, app, openId: earlier.defects[0].id };
}

test('the button never answers an item with an open defect, and "Not there now" leaves the unit flagged', async () => {
  const flat = { itemCode: 20, defectId: "21-major-a", position: { side: "left", axle: 1 } };
  const { app } = await atOpenDefect(flat, "Left");
  await app.page.getByTestId("major mark").filter({ visible: true }).first().waitFor();
  assert.equal(await app.control("Left tires: OK").isDisabled(), true);
  while (/Scroll to/.test(await tapOnward(app)));
  await app.see("Answer the open defect");
  assert.equal(await app.control(STOP_BUTTON).isDisabled(), true);
  await app.see("6 of 37");

  await app.tap("Not there now: Tire is flat");
  await app.see('Truck 101 stays flagged "Do not operate". Only your admin can close a defect');
  await finishWalkAround(app);
  await app.see("Vehicle must not be operated");
  await signAndSubmit(app);
  await app.see("Vehicle must not be operated");
});

test('one fault is one "Still there", picked from the list, moved to the other unit and back, or added twice', async () => {
  const { fleet, app, openId } = await atOpenDefect({}, "Brakes");
  await app.tap(`${LEAK.item}: Defect`);
  await app.tap(LEAK.text);
  for (const unit of ["Truck 101", "Trailer 102", "Truck 101"]) await app.tap(unit);
  await app.tap("Save defect");
  await app.gone("Open from an earlier report");

  await app.tap(`${LEAK.item}: Defect`);
  await app.tap(LEAK.text);
  await app.tap("Truck 101");
  await app.fill(/^Note/, "Worse today");
  await app.tap("Save defect");
  await app.see("Truck 101 · Still there · Worse today");
  assert.equal(await app.count(LEAK.text), 1);

  await finishWalkAround(app);
  await signAndSubmit(app);
  await app.setOffline(false);
  await eventually(async () => {
    const [{ defects }] = await fleet.admin.client.readAll("/inspections");
    assert.deepEqual(
      defects.map((defect) => defect.continuesDefectId),
      [openId],
    );
  });
  assert.equal((await fleet.admin.client.readAll("/defects?state=open")).length, 1);
});
