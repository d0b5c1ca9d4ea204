import assert from "node:assert/strict";
import { test } from "node:test";
import { AIR_LOSS, fillAll, seeRows, sendInspection } from "./support/admin.js";
import { DESK } from "./support/app.js";
import { checkLayout } from "./support/layout.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

const addressOf = ({ page }) => new URL(page.url()).hash;

test("at a desk, lists are tables and Enter saves a centred dialog", async () => {
  const { admin, driver, truck } = await stage.createFleet();
  await sendInspection(driver, truck, { defects: [AIR_LOSS] });
  const app = await stage.open(admin, DESK);
  for (const [entry, heading] of [
    ["Inspections", "Walk-around"],
    ["Drivers", "Home terminal"],
    ["Vehicles", "VIN"],
  ]) {
    await app.menu(entry);
    await app.page.getByRole("columnheader", { name: heading }).waitFor();
    await checkLayout(app, heading);
  }
  await app.tap("Add vehicle");
  await checkLayout(app, "New vehicle");
  const { y } = await app.control("Close").boundingBox();
  const save = await app.control("Save").boundingBox();
  assert.ok(Math.abs(y - (DESK.viewport.height - save.y - save.height)) < 20);
  await fillAll(app, { "Unit number": "Truck 21", Plate: "CD21", VIN: "SAMPLE00000000021" });
  await app.field("Plate").press("Enter");
  await app.page.getByRole("heading", { name: "Truck 21", exact: true }).waitFor();
  await app.tap("Back");
  await app.tap(app.page.getByRole("cell", { name: truck.vin }));
  await app.see(/^Unit number101$/);
});

test("a screen's address survives a reload and a sign-in, and can be typed", async () => {
  const { admin, driver, truck } = await stage.createFleet();
  await admin.client.must("PATCH", `/users/${driver.id}`, { active: false });
  const app = await stage.open(null, DESK);
  await app.page.goto(`${stage.server.url}/#/vehicles/${truck.id}`);
  await app.signIn(admin);
  await app.see(truck.vin);
  await app.page.reload();
  await app.see(/^Unit number101$/);
  await app.tap("Back");
  await seeRows(app, /^Truck/, [/101/, /102/]);
  assert.equal(addressOf(app), "#/vehicles");

  await app.menu("Drivers");
  await app.tap("Deactivated");
  await seeRows(app, /^Sample/, [/Driver 1/]);
  await app.page.reload();
  await seeRows(app, /^Sample/, [/Driver 1/]);
  await app.tap("Sample Driver 1");
  await app.see("They cannot sign in");
  await app.page.goBack();
  await app.gone("They cannot sign in");
  assert.equal(addressOf(app), "#/drivers?tab=deactivated");

  for (const [typed, shown] of [
    ["/inspections?tab=nonsense&from=x", "No inspections yet"],
    ["/vehicles/no-such-id", "There is no such vehicle."],
    ["/dashboard/nonsense", "There is no such vehicle."],
    ["/vehicles/%E0", /vehicle/i],
    ["/settings", "Your data"],
  ]) {
    await app.page.goto(`${stage.server.url}/#${typed}`);
    await app.see(shown);
  }
  await app.tap("Sign out");
  await app.tap("Yes, sign out");
  await app.control("Sign in").waitFor();
  assert.equal(addressOf(app), "");
});
