import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { HOUR_MS } from "@tih/rules";
import { makeJpeg } from "../server/test/support/index.js";
import {
  AIR_LOSS,
  fillAll,
  markRepaired,
  seeRows,
  sendInspection,
  STUCK_DOOR,
  testAtBothSizes,
} from "./support/admin.js";
import { DESK, eventually } from "./support/app.js";
import {
  addDefect,
  addPhoto,
  beginWalkAround,
  finishWalkAround,
  goToStop,
  signAndSubmit,
} from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();
const ALERTS = /^(Air is lost|An occupant)/;

/** A fleet whose truck has one open major defect. */
async function groundedFleet(fields) {
  const fleet = await stage.createFleet();
  const { defects } = await sendInspection(fleet.driver, fleet.truck, {
    defects: [{ ...AIR_LOSS, ...fields }],
  });
  const { id } = defects[0];
  return { ...fleet, defectId: id, stored: () => fleet.admin.client.read(`/defects/${id}`) };
}

async function openAlert(admin, options) {
  const app = await stage.open(admin, options);
  await app.tap(/^Air is lost/);
  await app.see("Reported by");
  return app;
}

testAtBothSizes(
  "Check 2: a major brake defect grounds the vehicle and heads Defect Alerts",
  async (size) => {
    const { admin, drivers, vehicles } = await stage.createFleet({ drivers: 2 });
    const [truck, other] = vehicles;
    await admin.client.must("PATCH", `/users/${drivers[0].id}`, { assignedVehicleId: truck.id });
    await sendInspection(drivers[1], other, {
      defects: [AIR_LOSS],
      signedAt: Date.now() - HOUR_MS,
    });

    const phone = await stage.open(drivers[0]);
    await phone.see("Truck 101");
    await beginWalkAround(phone);
    await goToStop(phone, "Brakes");
    await addDefect(phone, "Air loss and tractor protection", "Air is lost", {
      note: "Loses 9 psi a minute",
      photo: await makeJpeg(),
    });
    await finishWalkAround(phone);
    await signAndSubmit(phone);
    await phone.see("Vehicle must not be operated");
    await phone.tap("Done");
    await phone.see("0 pending");
    await sendInspection(drivers[1], other, { defects: [STUCK_DOOR] });

    const app = await stage.open(admin, size);
    await app.menu("Defect Alerts");
    await app.see("Repaired");
    await seeRows(app, ALERTS, [
      /Truck 101[^]*Loses 9 psi[^]*Major/,
      /Truck 102[^]*Major/,
      /Truck 102[^]*Minor/,
    ]);
    await app.tap(app.page.getByRole("button", { name: /^Air is lost/ }).first());
    await app.see("Note: Loses 9 psi a minute");
    await app.page.getByRole("img", { name: "Photo 1 of 1" }).waitFor();
    await app.tap("Open the report");
    await app.see("Signed and locked");
    await app.see("412,330 km");
  },
);

testAtBothSizes(
  "Check 8: a repair with a note clears the flag, for the driver too",
  async (size) => {
    const { admin, driver, stored } = await groundedFleet();
    const phone = await stage.open(driver);
    await phone.see("Do not operate");

    const app = await stage.open(admin, size);
    await app.menu("Vehicles");
    await seeRows(app, /^Truck 101/, [/Do not operate/]);
    await app.tap(/^Truck 101/);
    await app.tap(/^Air is lost/);
    await markRepaired(app, "  ");
    await app.see("The repair note is required.");
    await app.fill("Repair note", "Replaced the gladhand seal");
    await app.doubleTap("Save repair");
    await app.see(/Marked repaired .* by Sample Admin: Replaced the gladhand seal/);
    assert.equal(await app.count(/^Mark repaired$/), 0);
    await app.tap("Back");
    await app.see("No open defects");
    await seeRows(app, /^Air is lost/, [/Repaired/]);
    await app.see(/\d:\d\d: Replaced the gladhand seal/);
    await app.see("VIN");
    await app.gone("Do not operate");
    assert.equal((await stored()).state, "repaired");

    await phone.see("The flag is cleared on Truck 101");
    await phone.gone("Do not operate");
  },
);

test("the flag stays until the unit's last major defect is repaired", async () => {
  const { admin, driver, truck } = await groundedFleet();
  await sendInspection(driver, truck, { defects: [{ itemCode: 1, defectId: "2-major-a" }] });
  const app = await openAlert(admin, DESK);
  await markRepaired(app, "New seal");
  await app.see("Marked repaired");
  await app.menu("Vehicles");
  await app.tap(/^Truck 101/);
  await app.see("Do not operate");
  await app.see("1 open major defect");
});

test("a repair made offline, after a cold start, waits and then clears the list", async () => {
  const { admin, stored } = await groundedFleet();
  const app = await stage.open(admin);
  await app.installed();
  await eventually(async () => assert.match(String(await app.storedRows()), /Air is lost/));
  await app.setOffline(true);
  await app.restart();
  await app.menu("Defect Alerts");
  await app.see("This may be out of date");
  await app.tap(/^Air is lost/);
  await markRepaired(app, "Fixed in the yard");
  await app.see("Drivers see the defect until it is sent");
  await app.tap("Back");
  await seeRows(app, ALERTS, [/Repair waiting to send/]);
  assert.equal((await stored()).state, "open");

  await app.setOffline(false);
  await app.see("No open defects");
  assert.equal((await stored()).repairNote, "Fixed in the yard");
});

test("a refused repair says why, and can be sent again", async () => {
  const { admin, defectId } = await groundedFleet();
  const app = await openAlert(admin);
  stage.server.faults.fail({
    path: `/defects/${defectId}/actions`,
    status: 422,
    message: "Not today.",
    times: 1,
  });
  await markRepaired(app, "New seal");
  await app.see("Repair refused: the defect is still open");
  await app.see("Not today.");
  await app.tap("Send again");
  await app.see("Marked repaired");
});

test("of two admins' repair notes both are kept, and the second admin is told", async () => {
  const { admin, defectId, stored, addDriver } = await groundedFleet();
  const other = await addDriver({ name: "Pat Roy", role: "admin" });
  const app = await openAlert(admin);
  await app.tap("Mark repaired");
  await app.fill("Repair note", "Second");
  await other.client.must("PATCH", `/defects/${defectId}`, {
    state: "repaired",
    repairNote: "First",
  });
  await app.see("Pat Roy has just closed this defect");
  await app.tap("Save repair");
  await app.see(/Marked repaired .*: First/);
  await app.see(/Pat Roy had already closed this on .* Both records are kept/);
  assert.equal((await stored()).actions.length, 2);
  await app.tap("Back");
  await app.menu("Defect Alerts");
  await app.see("Closed twice: Truck 101");
  await app.tap("Got it");
  await app.gone("Closed twice");
});

test("a report that arrives while its defect is on screen stays open until the admin has read it", async () => {
  const { admin, drivers, truck, defectId } = await groundedFleet();
  const app = await openAlert(admin);
  await app.settled();
  await sendInspection(drivers[1], truck, {
    defects: [{ ...AIR_LOSS, continuesDefectId: defectId, note: "Worse today" }],
  });
  await app.see(/Reported again by Sample Driver 2, .*: Worse today/);
  await markRepaired(app, "New seal");
  await eventually(async () =>
    assert.equal((await admin.client.readAll("/defects?state=repaired")).length, 1),
  );
  assert.equal((await admin.client.read(`/vehicles/${truck.id}`)).openMajorCount, 1);

  await app.tap("I have read it");
  await app.see("This report is dated before the repair");
  await app.tap("Close with that repair");
  await eventually(async () => assert.deepEqual(await admin.client.readAll("/defects"), []));
});

test("a mechanic lands on the units that are down, and writes one record for two defects", async () => {
  const { drivers, truck, vehicles, stored, addDriver, admin } = await groundedFleet();
  await sendInspection(drivers[1], truck, { defects: [STUCK_DOOR] });
  await sendInspection(drivers[1], vehicles[1], { defects: [STUCK_DOOR] });
  const mechanic = await addDriver({ name: "Pat Roy", role: "admin", access: "shop" });
  const app = await stage.open(mechanic, DESK);
  await seeRows(app, ALERTS, [/Truck 101[^]*Major/, /Truck 101[^]*Minor/, /Truck 102/]);
  assert.deepEqual(
    await app.page
      .getByRole("navigation")
      .getByRole("button")
      .allInnerTexts()
      .then((entries) => entries.map((entry) => entry.replace(/[^\w ]/g, ""))),
    ["Defect Alerts", "Inspections", "Vehicles", "Sync", "Settings"],
  );
  await app.assertAccessible();

  await app.tap(/^Air is lost/);
  await app.tap("Waiting");
  await app.fill("What it waits for", "Valve on order");
  await app.tap("Save note");
  await app.tap("Mark repaired");
  await fillAll(app, {
    "Repair note": "Replaced the valve",
    "Work done by": "Sample Truck Repair",
    "Odometer (km)": "412,400.5",
    Parts: "Relay valve",
    "Work order or invoice number": "0072",
  });
  await app.tap(app.page.getByRole("checkbox"));
  await addPhoto(app, await makeJpeg());
  await app.see("Photos (1 of 5)");
  await app.tap("Save repair");
  await app.see("Enter whole km");
  await app.fill("Odometer (km)", "41 240");
  await app.tap("Save repair");
  await app.see("41,240 km is below the last reading, 412,330 km.");
  await app.tap("Change it");
  await app.fill("Odometer (km)", "412 400");
  await app.tap("Save repair");
  await app.see("412,400 km");
  await app.page.getByRole("img", { name: /^Large photo: Repaired/ }).waitFor();
  await app.assertAccessible();
  await eventually(async () => assert.equal((await stored()).actions[1]?.photoUris.length, 1));
  assert.equal((await admin.client.readAll(`/defects?vehicleId=${truck.id}`)).length, 0);

  await app.tap("Reopen");
  await app.fill("Why it is reopened", "Still leaks");
  await app.tap("Reopen defect");
  await eventually(async () => assert.equal((await stored()).state, "open"));
  await markRepaired(app, "New fitting");
  await eventually(async () => assert.equal((await stored()).repairNote, "New fitting"));
  await app.tap("Back");
  await seeRows(app, ALERTS, [/Truck 102/]);
});

test("a repair from a device with a slow clock still closes every report of the defect", async () => {
  const { admin, drivers, truck, defectId } = await groundedFleet();
  await sendInspection(drivers[1], truck, {
    defects: [{ ...AIR_LOSS, continuesDefectId: defectId }],
  });
  const app = await openAlert(admin, { time: Date.now() - HOUR_MS });
  await app.see("Still there");
  await markRepaired(app, "New seal");
  await app.see("Marked repaired");
  assert.deepEqual(await admin.client.readAll("/defects?state=open"), []);
});

test("S9: the admin sees how many photos are still to come", async () => {
  const photoIds = [randomUUID(), randomUUID(), randomUUID()];
  const { admin, driver, defectId } = await groundedFleet({ photoIds });
  const upload = async (seed) =>
    driver.client.uploadPhoto(defectId, photoIds[seed], await makeJpeg({ seed }));
  await upload(0);
  await upload(1);
  const app = await openAlert(admin);
  await app.see("1 of 3 photos still to come");
  await app.tap("Open the report");
  await app.see("Signed and locked");
  await app.see("1 of 3 photos still to come");

  await upload(2);
  await app.tap("Back");
  await app.page.getByRole("img", { name: "Photo 3 of 3" }).waitFor();
  assert.equal(await app.count("still to come"), 0);
});
