import assert from "node:assert/strict";
import { test } from "node:test";
import { DESK } from "./support/app.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

test("a driver reads their profile, changes their password and signs out", async () => {
  const { driver } = await stage.createFleet({ drivers: [{ licenceNumber: "S1234-56789" }] });
  const app = await stage.open(driver);
  await app.menu("Settings");
  for (const text of [driver.email, "S1234-56789", "Logbook", "Cycle 1", "Mississauga yard"]) {
    await app.see(text);
  }
  assert.equal(await app.count("Set dispatch number"), 0);
  await app.assertAccessible();

  await app.tap("Change password");
  await app.fill("Current password", "not my password");
  await app.fill("New password", "a longer new password");
  await app.tap("Save");
  await app.page
    .getByRole("alert")
    .getByText(/password/)
    .waitFor();
  await app.assertAccessible();
  await app.fill("Current password", driver.password);
  await app.tap("Save");
  await app.see("Password changed");

  await app.tap("Sign out");
  await app.tap("Yes, sign out");
  await app.signIn({ ...driver, password: "a longer new password" });
  await app.see("Start Inspection");
});

test("the dispatch number that the admin sets reaches a driver", async () => {
  const { admin, driver } = await stage.createFleet();
  const desk = await stage.open(admin, DESK);
  await desk.menu("Settings");
  await desk.tap("Set dispatch number");
  await desk.fill("Dispatch number", "ask Sam");
  await desk.tap("Save");
  await desk.see("Enter a phone number");
  await desk.fill("Dispatch number", "(905) 555-0100");
  await desk.tap("Save");
  await desk.see("(905) 555-0100");

  const phone = await stage.open(driver);
  await phone.menu("Settings");
  await phone.see("(905) 555-0100");
});
