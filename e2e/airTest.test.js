import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "./support/app.js";
import { beginWalkAround, finishWalkAround, goToStop, signAndSubmit } from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

/** Offline at the test's first step. `device()` counts the wake locks held and the long vibrations. */
async function atAirTest(trailers) {
  const vehicles = [{}, ...trailers.map(() => ({ type: "trailer" }))];
  const { app, stored } = await stage.driverAtHome({ time: Date.now() }, { vehicles });
  for (const trailer of trailers) {
    await app.tap("Hook a trailer");
    await app.tap(trailer);
  }
  await app.setOffline(true);
  await app.page.evaluate(() => {
    window.device = { locks: 0, buzzes: 0 };
    navigator.vibrate = (pattern) => (window.device.buzzes += pattern >= 1000 ? 1 : 0);
    navigator.wakeLock.request = async () => {
      window.device.locks += 1;
      return { release: () => (window.device.locks -= 1) };
    };
  });
  await beginWalkAround(app);
  await goToStop(app, "Brakes");
  await app.tap(/^Air-brake test/);
  const device = (expected) =>
    eventually(async () =>
      assert.deepEqual(await app.page.evaluate(() => window.device), expected),
    );
  return { app, stored, device };
}

test("the air-brake test times each step awake, and a reading past this rig's limit opens its defect", async () => {
  const { app, stored, device } = await atAirTest([/^Trailer 102/]);
  await app.fill("Warning came on at (psi)", "414");
  await app.tap("Next step");
  await app.see("Enter the gauge reading in psi");
  await app.fill("Warning came on at (psi)", "60 psi");
  await app.tap("Next step");

  await app.tap("Start timer");
  await app.page.clock.fastForward("00:45");
  await app.see(/^0:4\d$/);
  await app.tap("At 100 psi");
  await app.tap("Next step");

  await app.see("At most 4 psi in 1 minute, with one trailer");
  await app.fill("At the start (psi)", "100");
  await app.tap("Start timer");
  await device({ locks: 1, buzzes: 0 });
  await app.page.clock.fastForward("01:00");
  await app.see("0:00");
  await device({ locks: 1, buzzes: 1 });
  await app.fill("After 1 minute (psi)", "94");
  await app.tap("Record the defect");
  await app.see("Air is lost faster than the prescribed limit");
  assert.match(await app.field("Note").inputValue(), /^Air-brake test: Lost 6 psi, past the limit/);
  await app.tap("Save defect");
  await device({ locks: 0, buzzes: 1 });

  await finishWalkAround(app);
  await app.see("Vehicle must not be operated");
  await signAndSubmit(app);
  await app.see("Came on at 60 psi, within the limit");
  assert.match(await app.printed(() => app.tap("Share as PDF")), /Came on at 60 psi/);
  await app.setOffline(false);
  await eventually(async () => {
    const [{ airTest, defects }] = await stored();
    const { buildUpSeconds, ...typed } = airTest;
    assert.deepEqual(typed, { warningPsi: 60, lossPsi: 6, trailers: 1 });
    assert.ok(buildUpSeconds >= 45 && buildUpSeconds < 120);
    assert.deepEqual([defects[0].itemCode, defects[0].defectId], [34, "1-major-b"]);
  });
});

test("a slow build-up vibrates at 2 minutes and is a minor defect, and every reading can be left out", async () => {
  const { app, device } = await atAirTest([]);
  await app.tap("Next step");
  await app.tap("Start timer");
  await app.page.clock.fastForward("02:05");
  await device({ locks: 1, buzzes: 1 });
  await app.tap("Record the defect");
  await app.see("Air pressure builds up slowly");
  await app.tap("Save defect");
  await app.see("At most 3 psi in 1 minute, with no trailer");
  await app.tap("Finish test");
  await app.see(/^Pressure build-up: took 2:\d\d$/);
});
