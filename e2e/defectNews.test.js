import assert from "node:assert/strict";
import { test } from "node:test";
import { makeJpeg } from "../server/test/support/index.js";
import { AIR_LOSS, seeRows, sendInspection, STUCK_DOOR } from "./support/admin.js";
import { DESK, eventually } from "./support/app.js";
import { addPhoto, beginWalkAround, goToStop, signAndGoHome } from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

/** Stands in for the browser's notifications and its messages app, and keeps what each was given. */
const listenToBrowser = ({ page }) =>
  page.evaluate(() => {
    window.raised = [];
    window.open = (url) => window.raised.push(url);
    window.Notification = class {
      static permission = "granted";
      constructor(title) {
        window.raised.push(title);
      }
    };
  });

const raisedIn = ({ page }) => page.evaluate(() => window.raised);

test("a major defect reaches the admin, and its repair the driver, with no tap to fetch either", async () => {
  const fleet = await stage.createFleet({ vehicles: 1, dispatchPhone: "905 555 0100 ext. 2" });
  await sendInspection(fleet.driver, fleet.truck);
  const office = await stage.open(fleet.admin, DESK);
  await office.see("Open major defects");
  const phone = await stage.open(fleet.driver);
  await phone.see("Valid until");
  await Promise.all([office, phone].map(listenToBrowser));

  await phone.tap("Report a defect");
  await phone.tap(/^Wipers and washer/);
  await phone.tap(/^When use of wipers/);
  await phone.fill("Note", "Motor & arm");
  await phone.tap("Record defect");
  await phone.tap("Text dispatch");
  await eventually(async () => {
    const { pathname, searchParams } = new URL((await raisedIn(phone))[0]);
    assert.equal(pathname, "9055550100");
    assert.match(searchParams.get("body"), /^Major defect on Truck 101\. Wipers.*\(Motor & arm\)/);
  });

  await office.page.getByRole("status", { name: "1 open major defect" }).waitFor();
  await office.see(/^When use of wipers/);
  assert.equal(await office.page.title(), "(1) Truck Inspection Hours");
  assert.deepEqual(await raisedIn(office), ["Do not operate: Truck 101"]);

  await phone.tap("Done");
  await phone.tap(/^I fixed it/);
  await phone.fill("What was done", "Replaced the fuse");
  await addPhoto(phone, await makeJpeg());
  await phone.see("Photos (1 of 5)");
  await phone.tap("Send to admin");
  await phone.see("An admin has yet to confirm it");
  await phone.see("Do not operate");

  // A newer major defect does not push the fix from the top.
  const other = await fleet.addVehicle();
  await sendInspection(fleet.drivers[1], other, { defects: [AIR_LOSS] });
  await office.menu("Defect Alerts");
  await seeRows(office, /^(When use|Air is lost)/, [/Replaced the fuse/, /Truck 102/]);
  await office.doubleTap(/^Confirm the fix/);
  await phone.see("The flag is cleared on Truck 101");
  await phone.gone("Do not operate");
  const [closed] = await fleet.admin.client.readAll("/defects?state=repaired");
  const { actions } = await fleet.admin.client.read(`/defects/${closed.id}`);
  assert.deepEqual(
    actions.map(({ kind, doneBy, photoUris }) => [kind, doneBy, photoUris.length]),
    [
      ["fixed_by_driver", "", 1],
      ["repaired", "Sample Driver 1", 0],
    ],
  );
});

test("the next driver sees a repair on its item until they sign, and can report a fix from the walk-around", async () => {
  const fleet = await stage.createFleet({ vehicles: 1 });
  const { defects } = await sendInspection(fleet.drivers[1], fleet.truck, {
    defects: [AIR_LOSS, STUCK_DOOR],
  });
  const repair = { state: "repaired", repairNote: "New gladhand seal" };
  await fleet.admin.client.must("PATCH", `/defects/${defects[0].id}`, repair);
  const app = await stage.open(fleet.driver);
  await app.see("An occupant compartment door");
  await app.setOffline(true);
  await beginWalkAround(app);
  await app.tap(/^Not there now/);
  await app.tap(/^I fixed it/);
  await app.fill("What was done", "Thawed the latch");
  await app.tap("Send to admin");
  await app.see(/^Fixed by the driver, .*: Thawed the latch/);
  await goToStop(app, "Brakes");
  await app.see(/^Repaired, .*: New gladhand seal/);
  await goToStop(app, "Cab");
  await signAndGoHome(app);

  await beginWalkAround(app);
  await goToStop(app, "Brakes");
  await app.see("Air loss and tractor protection");
  assert.equal(await app.count("New gladhand seal"), 0);
  await app.setOffline(false);
  await eventually(async () => {
    const [{ progress }] = await fleet.admin.client.readAll("/defects");
    assert.equal(progress?.note, "Thawed the latch");
  });
});
