import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleEquipment } from "@tih/rules/samples";
import { makeJpeg } from "../server/test/support/index.js";
import { eventually } from "./support/app.js";
import {
  addDefect,
  beginWalkAround,
  finishWalkAround,
  goToStop,
  inspect,
  signAndSubmit,
} from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

/** At Home with Trailer 102 hooked and Trailer 103 in the yard. The fleet knows what each unit has. */
async function hookedUp() {
  const fleet = await stage.createFleet({
    vehicles: [{}, { type: "trailer" }, { type: "trailer" }],
  });
  for (const vehicle of fleet.vehicles) {
    await fleet.admin.client.must("POST", "/unit-equipment", sampleEquipment(vehicle));
  }
  const app = await stage.open(fleet.driver);
  await hook(app, /^Trailer 102/);
  await app.setOffline(true);
  return { app, admin: fleet.admin.client, vehicles: fleet.vehicles };
}

async function hook(app, trailer) {
  await app.tap("Hook a trailer");
  await app.tap(trailer);
}

test("a draft takes a trailer swap, keeps the truck's marks, and still reports the dropped trailer's defect", async () => {
  const { app, admin, vehicles } = await hookedUp();
  await beginWalkAround(app);
  await app.see("Truck 101 + Trailer 102");
  await goToStop(app, "Brakes");
  const found = { unit: "Trailer 102", note: "Hisses", photo: await makeJpeg() };
  await addDefect(app, "Air loss and tractor protection", "Air is lost faster", found);
  await finishWalkAround(app);
  await app.tap("Back");
  await app.tap("Back");

  await app.tap("Drop Trailer 102");
  await hook(app, /^Trailer 102/);
  await app.see("37 of 37 items marked");
  await app.tap("Drop Trailer 102");
  await hook(app, /^Trailer 103/);
  await app.see("1 defect on Trailer 102, now dropped");
  await app.tap("Resume Inspection");
  for (const text of ["Truck 101 + Trailer 103", "15 of 37", "Stop 2 of 7"]) await app.see(text);
  await finishWalkAround(app);
  assert.equal(await app.count("must not be operated"), 0);
  await signAndSubmit(app);

  await app.setOffline(false);
  await eventually(async () => {
    const [report] = await admin.readAll("/inspections");
    assert.deepEqual([report.trailerIds, report.defects], [[vehicles[2].id], []]);
    const [alert, ...others] = await admin.readAll("/defects?state=open");
    assert.deepEqual([alert.vehicleId, alert.note, others], [vehicles[1].id, "Hisses", []]);
    assert.equal((await admin.get(alert.photoUris[0])).status, 200);
  });
});

test("a swap with its inspection takes at most 10 taps, and a second swap takes the trailer's draft along", async (t) => {
  const { app } = await hookedUp();
  await inspect(app);
  app.taps = 0;
  await app.tap("Swap Trailer 102");
  await app.tap(/^Trailer 103/);
  await app.fill("Place", "");
  await app.tap("Use Mississauga yard");
  await app.tap("Begin walk-around");
  await finishWalkAround(app);
  const taps = app.taps + 1;
  t.diagnostic(`${taps} taps with Submit`);
  assert.ok(taps <= 10, `${taps} taps`);

  await app.tap("Back");
  await app.tap("Back");
  await app.tap("Swap Trailer 103");
  await app.tap(/^Trailer 102/);
  await app.tap("Resume Inspection");
  await app.see("0 of 22");
  await finishWalkAround(app);
  await signAndSubmit(app);
  await app.see("Daily inspection report: Trailer 102");
});
