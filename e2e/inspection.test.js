import assert from "node:assert/strict";
import { test } from "node:test";
import { LATEST_EDITION } from "@tih/rules";
import { makeJpeg } from "../server/test/support/index.js";
import { eventually } from "./support/app.js";
import {
  addDefect,
  beginWalkAround,
  finishWalkAround,
  goToStop,
  inspect,
  signAndGoHome,
  signAndSubmit,
  startInspection,
  tapOnward,
} from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();
const AIR_LOSS = ["Air loss and tractor protection", "Air is lost faster"];

const { driverAtHome } = stage;

test("Check 1: Sign is disabled at 36 of 37 items and enabled at the 37th", async () => {
  const { app } = await driverAtHome();
  await startInspection(app);
  await app.tap("Close");
  const items = LATEST_EDITION.checklist;
  for (const [index, item] of items.slice(0, 36).entries()) {
    if (index > 0 && item.section !== items[index - 1].section) await app.tap(/^Next: /);
    await app.tap(`${item.title}: OK`);
  }
  await app.see("36 of 37");
  assert.equal(await app.control("Sign").isDisabled(), true);
  await app.tap("Electric brakes: OK");
  await app.see("37 of 37");
  assert.equal(await app.control("Sign").isEnabled(), true);
});

/** Goes offline, and stops at Sign with a major brake defect that has a note and a photo. */
async function offlineAtSign() {
  const { fleet, app } = await driverAtHome();
  await app.installed();
  await app.setOffline(true);
  await app.see("Offline");
  await beginWalkAround(app);
  await goToStop(app, "Brakes");
  await addDefect(app, ...AIR_LOSS, { note: "Loses 9 psi", photo: await makeJpeg() });
  await finishWalkAround(app);
  return { admin: fleet.admin.client, app };
}

test("Check 2, the driver's half: a major brake defect brings the do-not-operate notice", async () => {
  const { app } = await offlineAtSign();
  for (const text of ["Vehicle must not be operated", "31 OK", "1 major defect", AIR_LOSS[1]])
    await app.see(text);
  await signAndSubmit(app);
  await app.see("Vehicle must not be operated");
});

test("Check 4: an inspection signed offline is 1 pending, then reaches the server once, with its photo and signature", async () => {
  const { admin, app } = await offlineAtSign();
  await signAndSubmit(app);
  await app.restart();
  await app.tap("Roadside View");
  await app.see("412,330 km");
  await app.tap("Back");
  await app.see("Offline · 1 pending");
  assert.deepEqual(await admin.readAll("/inspections"), []);

  await app.setOffline(false);
  await app.see(/^0 pending$/);
  const [{ id }, ...others] = await admin.readAll("/inspections");
  assert.deepEqual(others, []);
  const record = await admin.read(`/inspections/${id}`);
  assert.equal(record.hasMajor, true);
  assert.equal(record.results.length, 37);
  assert.equal(record.signature.strokes[0].length, 9);
  const photo = await admin.get(record.defects[0].photoUris[0]);
  assert.equal(photo.headers.get("content-type"), "image/jpeg");
});

test("Check 5: after a cold start offline, one tap shows the last signed inspection", async () => {
  const { app } = await offlineAtSign();
  await signAndSubmit(app);
  await app.restart();
  await app.tap("Roadside View");
  for (const text of ["AB101 (Ontario)", "412,330 km", AIR_LOSS[1], "Loses 9 psi"])
    await app.see(text);
  await app.page.getByRole("img", { name: "Signature of Sample Driver 1" }).waitFor();
  await app.page.getByRole("img", { name: "Photo 1 of 1" }).waitFor();
});

test("Check 3: a signed inspection opens with nothing to edit", async () => {
  const { app } = await driverAtHome();
  await beginWalkAround(app);
  await addDefect(app, "Horn", "No horn", { note: "Silent", photo: await makeJpeg() });
  await signAndGoHome(app);
  await app.menu("Inspections");
  await app.tap(/^Truck 101/);
  await app.see("Note: Silent");
  await app.see("8. Horn");

  const { page } = app;
  for (const role of ["textbox", "checkbox", "radio"])
    assert.equal(await page.getByRole(role).count(), 0);
  assert.equal(await page.getByRole("img", { name: "Signature pad" }).count(), 0);
  const names = await page
    .getByRole("button")
    .evaluateAll((buttons) =>
      buttons.map((button) => button.ariaLabel ?? button.innerText.replace(/[^\w ]/g, "")),
    );
  assert.deepEqual(names, ["Back", "Photo 1 of 1", "Share as PDF"]);
  await app.tap("Photo 1 of 1");
  await app.see("Zoom");
  assert.equal(await app.control("Delete").count(), 0);
});

test("Check 11: with the camera denied a notice links to settings, and the defect saves without photos", async () => {
  const { fleet, app } = await driverAtHome();
  // Granting an empty list denies every permission.
  await app.context.grantPermissions([]);
  await beginWalkAround(app);
  await app.tap("Horn: Defect");
  await app.tap(/^No horn/);
  await app.tap("Take photo");
  await app.see("Camera access is off");
  await app.tap("Open settings");
  await app.see("allow the camera");
  await app.tap("Save defect");
  await finishWalkAround(app);
  await signAndSubmit(app);
  await eventually(async () => {
    const [alert] = await fleet.admin.client.readAll("/defects?state=open");
    assert.deepEqual([alert.defectId, alert.photoIds], ["16-minor-a", []]);
  });
});

test("a repeat inspection takes at most 11 taps, and a defect with a photo at most 5 more", async (t) => {
  const fleet = await stage.createFleet({ vehicles: [{}, {}, { type: "trailer" }] });
  const app = await stage.open(fleet.driver);
  await app.see("No vehicle yet");
  await app.tap("Start Inspection");
  await app.tap(/^Vehicle:/);
  await app.tap(/^Truck 102/);
  await app.tap("Hook a trailer");
  await app.tap(/^Trailer 103/);
  await app.tap("Post-trip");
  await app.fill("Place", "Barrie");
  await app.fill("Odometer (km)", "412330");
  await app.tap("Begin walk-around");
  await signAndGoHome(app);

  async function tapsToSigned(odometer, extra) {
    app.taps = 0;
    await app.tap("Start Inspection");
    await app.fill("Odometer (km)", odometer);
    await app.tap("Use Barrie");
    await app.tap("Begin walk-around");
    await app.see("Stop 1 of 7");
    for (let stop = 1; stop <= 4; stop += 1) await tapOnward(app);
    await extra?.();
    await finishWalkAround(app);
    await signAndSubmit(app);
    const { taps } = app;
    await app.tap("Done");
    return taps;
  }
  const clean = await tapsToSigned("412400");
  const photo = await makeJpeg();
  const withDefect = await tapsToSigned("412500", () =>
    addDefect(app, "Rear lamps", "A required lamp", { lamp: "Trailer 103, left tail lamp", photo }),
  );
  t.diagnostic(`${clean} taps, and ${withDefect - clean} more for a defect`);
  assert.ok(clean <= 11, `${clean} taps`);
  assert.ok(withDefect - clean <= 5, `${withDefect - clean} more taps`);

  await app.see(/^0 pending$/);
  const [latest] = await fleet.admin.client.readAll("/inspections");
  assert.deepEqual(
    [latest.vehicleId, latest.trailerIds, latest.kind, latest.location],
    [fleet.vehicles[1].id, [fleet.vehicles[2].id], "pre", "Barrie"],
  );
  await app.tap("Start Inspection");
  await app.see("Last reading: 412,500 km");
  assert.equal(await app.field("Odometer (km)").inputValue(), "");
});

test("the empty states say what is missing", async () => {
  const fleet = await stage.createFleet({ vehicles: 0 });
  const app = await stage.open(fleet.driver);
  await app.tap("Roadside View");
  await app.see("No signed inspection on this device.");
  await app.tap("Back");
  await app.tap("Start Inspection");
  await app.see("Ask your admin to add a vehicle.");
  await app.settled();
  await fleet.addVehicle();
  await app.tap("Check again");
  await app.see("Odometer (km)");
});

test("the browser's Back button goes back one screen, and never into a signed draft", async () => {
  const { app } = await driverAtHome();
  await inspect(app);
  await app.menu("Inspections");
  await app.tap(/^Truck 101/);
  await app.see("Signed and locked");
  await app.page.evaluate(() => history.back());
  await app.gone("Signed and locked");
  await app.page.evaluate(() => history.back());
  await app.see("Start Inspection");
});
