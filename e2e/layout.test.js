import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleInspection } from "@tih/rules/samples";
import { makeJpeg } from "../server/test/support/index.js";
import { eventually } from "./support/app.js";
import {
  addPhoto,
  describeUnits,
  drawSignature,
  finishWalkAround,
  goToStop,
} from "./support/driver.js";
import { checkLayout, SETTINGS } from "./support/layout.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

for (const [setting, options, textSize] of SETTINGS) {
  test(`the driver's screens have large targets, cut nothing off and pass axe: ${setting}`, async () => {
    const fleet = await stage.createFleet({
      name: "Sample Haulage and Refrigerated Distribution of Northern Ontario",
      dispatchPhone: "905 555 0100",
      drivers: [{ name: "Sample Driver With-A-Rather-Long-Family-Name" }, {}],
      vehicles: [{}, { type: "trailer", unitNumber: "REEFER-5300-0123456" }],
    });
    const open = { itemCode: 1, defectId: "2-minor-a", note: "Sticks" };
    await fleet.drivers[1].client.must(
      "POST",
      "/inspections",
      sampleInspection({ vehicleId: fleet.truck.id, defects: [open] }),
    );
    const app = await stage.open(null, options);
    await app.page.addStyleTag({ content: `html { font-size: ${textSize} }` });

    const check = (text) => checkLayout(app, text);

    await check("E-mail");
    await app.signIn(fleet.driver);
    await app.tap("Hook a trailer");
    await check("Trailer REEFER");
    await app.tap(/^Trailer REEFER/);
    await check("Inspection required");
    await app.setOffline(true);
    await app.tap("Start Inspection");
    await app.tap("Begin walk-around");
    await check("Enter the odometer reading.");
    await app.fill("Odometer (km)", "412400");
    await app.tap("Begin walk-around");
    await check("Which is it most like?");
    await describeUnits(app);
    await check("Open from an earlier report");
    await app.tap(/^Not there now: /);
    await check("It stays open until your admin closes it.");
    await app.tap("Find a defect");
    await check("Seat and seat belt");
    await app.tap("Close");
    await goToStop(app, "Rear");
    await check("Dangerous goods");
    await goToStop(app, "Brakes");
    await app.tap(/^Air-brake test/);
    for (const step of ["Low-air warning", "Pressure build-up"]) {
      await check(step);
      await app.tap("Next step");
    }
    await app.tap("Start timer");
    await check("After 1 minute");
    await app.tap("Finish test");
    await app.tap(/^Not fitted: /);
    await app.tap(/^Air pressure Low-air/);
    await check("What Truck 101 has");
    await app.tap("Air brakes hold and stop: Defect");
    await check("What is wrong?");
    await app.tap(/^Service, parking/);
    await app.tap(/^Trailer REEFER/);
    await addPhoto(app, await makeJpeg());
    await check("Photos (1 of 5)");
    await app.tap("Photo 1 of 1");
    await check("Zoom");
    await app.tap("Close");
    await app.tap("Save defect");
    await check("Stop 7 of 7");
    await finishWalkAround(app);
    await check("Vehicle must not be operated");
    await drawSignature(app);
    await app.tap("Submit");
    await check("Signed and locked");
    await app.tap("Done");
    await check("1 pending");
    await app.tap("Roadside View");
    await check("Units in use");
    await app.tap("Schedule 1");
    await check("Part 23.");
    await app.tap("Close");
    await app.tap("Back");
    await app.tap("Report a defect");
    await app.tap(/^Truck 101/);
    await app.tap(/^Doors/);
    await app.tap(/^Something else/);
    await check("Record defect");
    await app.tap("Remove");
    await app.tap("Yes, remove");
    await app.menu("Inspections");
    await check("Waiting to send");
    await app.menu("Sync");
    await check("No connection");
  });
}

test("the app replaces its launch screen, and turns dark with the system while it is open", async () => {
  const { app } = await stage.driverAtHome({ colorScheme: "light" });
  assert.equal(await app.count("Opening…"), 0);
  const ink = () =>
    app.page
      .getByRole("heading", { name: "Truck 101" })
      .evaluate((it) => getComputedStyle(it).color);
  assert.equal(await ink(), "rgb(44, 62, 80)");
  await app.page.emulateMedia({ colorScheme: "dark" });
  await eventually(async () => assert.equal(await ink(), "rgb(236, 237, 238)"));
});
