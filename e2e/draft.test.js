import assert from "node:assert/strict";
import { test } from "node:test";
import storage1 from "../mobile/test/fixtures/storage-1.json" with { type: "json" };
import { makeJpeg } from "../server/test/support/index.js";
import { eventually } from "./support/app.js";
import {
  addDefect,
  addPhoto,
  beginWalkAround,
  describeUnits,
  drawSignature,
  finishWalkAround,
  goToStop,
  inspect,
  signAndGoHome,
  startInspection,
  tapOnward,
} from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

// D2 (Android kills the app behind the camera) and D5 (iOS moves the folder) are in mobile/test.

const stage = setUpStage();

const { driverAtHome } = stage;

const setStorageFull = (app, full) =>
  app.page.evaluate((isFull) => {
    window.realPut ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = !isFull
      ? window.realPut
      : () => {
          throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
        };
  }, full);

const putRow = (app, key, text) =>
  app.page.evaluate(
    (row) =>
      new Promise((resolve) => {
        indexedDB.open("tih").onsuccess = ({ target }) => {
          const writing = target.result.transaction("rows", "readwrite");
          writing.objectStore("rows").put(row.text, row.key);
          writing.oncomplete = resolve;
        };
      }),
    { key, text },
  );

test("a draft that 0.1.0 stored opens with its marks and defect, and asks again only what the equipment contradicts", async () => {
  const isDraft = ([key]) => key.includes("/drafts/");
  const [, stored010] = Object.entries(storage1.rows).find(isDraft);
  const { app, fleet, stored } = await driverAtHome();
  await startInspection(app);
  await app.tap("Close");
  await app.tap("Back");
  await app.settled();
  const [key] = (await app.storedRows()).find(isDraft);
  const { startedAt, units, defects } = JSON.parse(stored010);
  const asOfNow = stored010
    .replaceAll(startedAt, Date.now())
    .replaceAll(units[0].id, fleet.truck.id)
    .replace(`"${defects[0].photoIds[0]}"`, "");
  await putRow(app, key, asOfNow);
  await app.restart();
  await app.see("37 of 37 items marked, 1 defect");
  await app.tap("Resume Inspection");
  await describeUnits(app);
  await app.see("33 of 37");
  await signAndGoHome(app);
  await eventually(async () =>
    assert.equal((await stored())[0].defects[0].note, "Sample: in the draft"),
  );
});

test("D1: killed after any tap, the app reopens on the same section with every mark, note and photo", async () => {
  const { app } = await driverAtHome();
  await beginWalkAround(app);
  await tapOnward(app);
  await app.tap("Headlamps: OK");
  await app.restart();
  await app.see("Stop 2 of 7");
  await app.see("10 of 37");

  await app.tap("Overall condition: Defect");
  await app.tap(/^Noticeable/);
  await addPhoto(app, await makeJpeg());
  await app.see("Photos (1 of 5)");
  await app.fill("Note", "Leans to the lef");
  await app.restart();
  await app.page.getByRole("img", { name: "Photo 1 of 1" }).waitFor();
  assert.equal(await app.field("Note").inputValue(), "Leans to the lef");
});

test("a draft that the driver left can be resumed or deleted from Home", async () => {
  const { app } = await driverAtHome();
  await beginWalkAround(app);
  await addDefect(app, "Horn", "No horn");
  await app.tap("Back");
  await app.restart();
  await app.see("1 of 37 items marked, 1 defect");
  await app.tap("Resume Inspection");
  await app.see("No horn");
  await app.tap("Back");
  await app.tap("Delete draft");
  await app.tap("Delete");
  await app.see("Start Inspection");
  await app.restart();
  await app.see("Start Inspection");
});

test("D3: a record that cannot be parsed is set aside and reported, and the others open", async () => {
  const { app } = await driverAtHome();
  await app.installed();
  await app.setOffline(true);
  await inspect(app, "412330");
  await inspect(app, "412400");
  const [key, text] = (await app.storedRows()).find(([, row]) =>
    row.includes('"odometerKm":412400'),
  );
  await putRow(app, key, text.slice(0, 300));
  await app.restart();
  await app.tap(/1 stored item could not be read/);
  await app.see("Set aside, not deleted.");
  await app.menu("Home");
  await app.tap("Roadside View");
  await app.see("412,330 km");
});

test("D4: with storage full the screen says so, never says saved, and loses nothing", async () => {
  const { app, stored } = await driverAtHome();
  await beginWalkAround(app);
  await setStorageFull(app, true);
  await app.tap("Doors: OK");
  await app.see("Not saved: this device's storage is full");
  await finishWalkAround(app);
  await drawSignature(app);
  await app.tap("Submit");
  await app.see("Free some space and try again.");
  assert.equal(await app.count("Signed and locked"), 0);
  assert.deepEqual(await stored(), []);

  await setStorageFull(app, false);
  await app.tap("Submit");
  await app.see("Sent to your fleet.");
  await app.gone("Not saved");
  assert.equal((await stored()).length, 1);
});

test("D6: the page holds still under a signing finger, and a dot or an empty pad is no signature", async () => {
  const { app, stored } = await driverAtHome({ viewport: { width: 360, height: 560 } });
  await beginWalkAround(app);
  await finishWalkAround(app);
  await app.tap("Submit");
  await app.see("A dot or an empty box is not a signature.");
  const pad = app.page.getByRole("img", { name: "Signature pad" });
  await pad.tap();
  await app.tap("Submit");
  await app.see("A dot or an empty box is not a signature.");
  await app.tap("Clear signature");

  await pad.hover();
  const before = await pad.boundingBox();
  const touch = await app.context.newCDPSession(app.page);
  const finger = (type, step) =>
    touch.send("Input.dispatchTouchEvent", {
      type,
      touchPoints:
        type === "touchEnd" ? [] : [{ x: before.x + 60 + step, y: before.y + 20 + step * 8 }],
    });
  await finger("touchStart", 0);
  for (let step = 1; step <= 15; step += 1) await finger("touchMove", step);
  assert.deepEqual(await pad.boundingBox(), before);
  await finger("touchEnd");
  await app.tap("Submit");
  await app.see("Sent to your fleet.");
  assert.equal((await stored()).length, 1);
});

test("D7: Submit tapped twice makes one record", async () => {
  const { app, stored } = await driverAtHome();
  await beginWalkAround(app);
  await finishWalkAround(app);
  await drawSignature(app);
  await app.control("Submit").evaluate((button) => [button.click(), button.click()]);
  await app.see("Sent to your fleet.");
  await app.tap("Done");
  await app.menu("Inspections");
  await app.see("No defects found");
  assert.equal(await app.control(/^Truck 101/).count(), 1);
  assert.equal((await stored()).length, 1);
});

test("D8 and D9: the odometer is read as typed, and an odd reading is confirmed, kept, and blocks nothing", async () => {
  const { app, stored } = await driverAtHome();
  await inspect(app, "412,330 km");
  const type = async (odometer) => {
    await app.fill("Odometer (km)", odometer);
    await app.fill("Place", "Milton");
    await app.tap("Begin walk-around");
  };
  await app.tap("Start Inspection");
  await type("412400.5");
  await app.see("Enter whole km");
  await type("41240");
  await app.see("41,240 km is below the last reading, 412,330 km.");
  await app.tap("Change it");
  await type("4124000");
  await app.tap("It is right");
  await goToStop(app, "Front");
  await signAndGoHome(app);
  await inspect(app, "412 450");
  await app.see(/^0 pending$/);
  assert.deepEqual(
    (await stored()).map(({ odometerKm }) => odometerKm),
    [412450, 4124000, 412330],
  );
});
