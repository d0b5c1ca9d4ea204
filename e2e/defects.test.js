import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@tih/rules";
import { sampleInspection } from "@tih/rules/samples";
import sharp from "sharp";
import { makeJpeg } from "../server/test/support/index.js";
import {
  addDefect,
  addPhoto,
  beginWalkAround,
  finishWalkAround,
  goToStop,
  inspect,
  signAndGoHome,
  signAndSubmit,
} from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

/** With `openDefect`, another driver reported a major brake defect on the truck this morning. */
async function driverAtHome({ openDefect, ...fleetOptions } = {}) {
  const fleet = await stage.createFleet({ vehicles: 1, ...fleetOptions });
  const earlier = sampleInspection({
    vehicleId: fleet.truck.id,
    signedAt: Date.now() - HOUR_MS,
    defects: [{ note: "Hisses" }],
  });
  if (openDefect) await fleet.drivers[1].client.must("POST", "/inspections", earlier);
  const app = await stage.open(fleet.driver);
  await app.see("Truck 101");
  const admin = fleet.admin.client;
  return {
    fleet,
    app,
    alerts: () => admin.readAll("/defects?state=open"),
    repair: () =>
      admin.must("PATCH", `/defects/${earlier.defects[0].id}`, {
        state: "repaired",
        repairNote: "New valve",
      }),
  };
}

async function signAndSend(app) {
  await signAndGoHome(app);
  await app.see(/^0 pending$/);
}

test("an item takes several defects, and each can be changed or removed until signing", async () => {
  const { app, alerts } = await driverAtHome();
  await beginWalkAround(app);
  await addDefect(app, "Steering", "More steering wheel free play");
  await app.tap("Steering: Defect");
  assert.equal(await app.page.getByRole("dialog").getByText("More steering wheel").count(), 0);
  await app.tap(/^Steering wheel is not secure/);
  await app.tap("Change description");
  await app.tap(/^Steering wheel free play \(lash\) is over/);
  await app.tap("Save defect");
  await addDefect(app, "Horn", "No horn");
  await app.tap(/^No horn/);
  await app.tap("Remove");
  await app.tap("Yes, remove");
  await app.see("1 of 37");
  await signAndSend(app);
  assert.deepEqual(
    (await alerts()).map(({ defectId }) => defectId),
    ["19-major-b", "19-minor-a"],
  );
});

test('"Something else" is minor and needs a note, which stops at 500 characters', async () => {
  const { app, alerts } = await driverAtHome();
  await beginWalkAround(app);
  await app.tap("Doors: Defect");
  await app.tap(/^Something else/);
  await app.tap("Save defect");
  await app.see("Say in the note what is wrong.");
  await app.tap("Close");
  await app.see("Not finished.");
  await app.see("0 of 37");
  await app.tap(/^Something else/);
  await app.fill("Note (required)", "x".repeat(600));
  await app.see("500 of 500 characters");
  await app.tap("Save defect");
  await signAndSend(app);
  const [{ severity, note }] = await alerts();
  assert.deepEqual([severity, note.length], ["minor", 500]);
});

test("the search takes a driver from the fault to its item", async () => {
  const { app } = await driverAtHome();
  await beginWalkAround(app);
  await app.tap("Find a defect");
  await app.fill("Search all defects", "parking brake");
  await app.see("Hydraulic brakes (not fitted)");
  await app.fill("Search all defects", "flat tyre");
  await app.tap(/^Tire is flat/);
  await app.tap(/^Right tires Right side/);
  await app.tap("Save defect");
  await app.see("Stop 6 of 7");
  assert.equal(await app.control("Right tires: Defect").isChecked(), true);
});

test("photos are upright, at most 1600 px, never enlarged, free of location data and at most five", async () => {
  const { fleet, app, alerts } = await driverAtHome();
  await beginWalkAround(app);
  await app.tap("Horn: Defect");
  await app.tap(/^No horn/);
  await addPhoto(
    app,
    await makeJpeg({ width: 4000, height: 3000, orientation: 6, withLocation: true }),
  );
  await app.see("Photos (1 of 5)");
  await addPhoto(app, Buffer.from("not a photo"), "Library");
  await app.see("could not be read as a photo");
  await addPhoto(
    app,
    await Promise.all([1, 2, 3, 4, 5].map((seed) => makeJpeg({ seed }))),
    "Library",
  );
  await app.see("The rest were left out.");
  assert.equal(await app.control("Take photo").count(), 0);

  await app.tap("Photo 5 of 5");
  const shown = app.page.getByRole("dialog", { name: "Photo 5 of 5" }).getByRole("img");
  await app.tap("Zoom");
  await shown.evaluate(
    (image) =>
      new Promise(function poll(resolve) {
        if (image.getBoundingClientRect().width > 2 * window.innerWidth) resolve();
        else requestAnimationFrame(() => poll(resolve));
      }),
  );
  await app.tap("Delete");
  await app.tap("Delete photo");
  await app.see("Photos (4 of 5)");
  await app.tap("Save defect");

  const uploads = [];
  await app.page.exposeFunction("noteUpload", (bytes) => uploads.push(Buffer.from(bytes)));
  await app.page.evaluate(() => {
    const { append } = FormData.prototype;
    FormData.prototype.append = function (name, value) {
      if (name === "photo")
        value.arrayBuffer().then((bytes) => window.noteUpload([...new Uint8Array(bytes)]));
      append.call(this, name, value);
    };
  });
  await signAndSend(app);
  const [{ photoUris }] = await alerts();
  assert.equal(photoUris.length, 4);
  assert.equal((await fleet.admin.client.get(photoUris[0])).status, 200);
  const sent = await Promise.all(uploads.map((bytes) => sharp(bytes).metadata()));
  assert.deepEqual(
    sent.map(({ format, width, height, exif }) => [format, width, height, exif]),
    [["jpeg", 1200, 1600, undefined], ...Array(3).fill(["jpeg", 64, 48, undefined])],
  );
});

test('an open major defect shows "Do not operate" on Home, in the picker and on Sign, with every mark OK', async () => {
  const { app } = await driverAtHome({ openDefect: true });
  await app.see("Do not operate: major defect on Truck 101.");
  await app.tap("Start Inspection");
  await app.see("Note: Hisses");
  await app.tap(/^Vehicle: Truck 101 .* Do not operate/);
  await app.tap(/^Truck 101 .* Do not operate/);
  await app.fill("Odometer (km)", "412400");
  await app.tap("Begin walk-around");
  await finishWalkAround(app);
  await app.see("32 OK");
  await app.see("Do not operate");
  await app.see("Open, and not on this report");
  await signAndSubmit(app);
  await app.tap("Done");
  await app.tap("Roadside View");
  await app.see("Open from other reports");
  assert.equal(await app.count("Sample Driver 2"), 0);
});

async function markStillThere(app) {
  await beginWalkAround(app, "412400");
  await goToStop(app, "Brakes");
  await app.tap(/^Still there: Air is lost/);
  await app.see("1 of 37");
}

test('"Still there" raises no second alert, and one repair closes both', async () => {
  const { app, alerts, repair } = await driverAtHome({ openDefect: true });
  await markStillThere(app);
  await signAndSend(app);
  assert.deepEqual(
    (await alerts()).map(({ timesReported }) => timesReported),
    [2],
  );
  await repair();
  await app.restart();
  await app.see("Defects repaired");
  await app.gone("Do not operate");
  await app.tap("Roadside View");
  await app.see(/Marked repaired .* New valve/);
});

test('"Still there" opens anew if the defect was repaired meanwhile', async () => {
  const { app, alerts, repair } = await driverAtHome({ openDefect: true });
  await markStillThere(app);
  await repair();
  await signAndSend(app);
  assert.deepEqual(
    (await alerts()).map(({ driverName }) => driverName),
    ["Sample Driver 1"],
  );
  await app.see("Do not operate");
});

test("a lamp defect found by day is minor, and its warning stays on Home", async () => {
  const { app } = await driverAtHome();
  await beginWalkAround(app);
  await goToStop(app, "Front");
  await addDefect(app, "Headlamps", "Lamps not required now", {
    lamp: "Truck 101, both low beams",
  });
  await finishWalkAround(app);
  await signAndSubmit(app);
  await app.see("Report the defect to your operator now");
  assert.equal(await app.control(/^Call dispatch/).count(), 0);
  await app.restart();
  await app.see("No driving once lamps are required");
  assert.equal(await app.count("Do not operate"), 0);
});

test("a defect found on the road is timed, and shown under the signed report without changing it", async () => {
  const { fleet, app } = await driverAtHome({ dispatchPhone: "(905) 555-0100" });
  await inspect(app);
  await app.see(/^0 pending$/);
  const [before] = await fleet.admin.client.readAll("/inspections");

  await app.tap("Report a defect");
  await app.tap(/^Wipers and washer/);
  await app.tap(/^When use of wipers/);
  await app.fill("Note", "Motor died");
  await addPhoto(app, await makeJpeg());
  await app.see("Photos (1 of 5)");
  await app.restart();
  await app.tap("Record defect");
  await app.see("Vehicle must not be operated");
  await app.control(/^Call dispatch \(905\) 555-0100/).waitFor();
  await app.tap("Done");
  await app.see(/^0 pending$/);
  await app.tap("Roadside View");
  for (const text of [
    "No defects found",
    "Found after signing",
    /^Found \w+ \d+, \d{4}, \d\d:\d\d$/,
    "Motor died",
  ])
    await app.see(text);

  const [{ laterDefects, ...after }] = await fleet.admin.client.readAll("/inspections");
  assert.deepEqual({ ...after, laterDefects: [] }, before);
  assert.deepEqual(
    laterDefects.map((defect) => [defect.severity, defect.photoUris.length]),
    [["major", 1]],
  );
});
