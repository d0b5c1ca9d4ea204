import assert from "node:assert/strict";
import { test } from "node:test";
import { NOT_AN_ELD } from "@tih/rules";
import {
  assertIncludes,
  exportPdf,
  fillAll,
  seeRows,
  sendInspection,
  testAtBothSizes,
} from "./support/admin.js";
import { DESK, eventually } from "./support/app.js";
import { isInView } from "./support/rig.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();
const UNITS = /^(Truck|Trailer) \S/;
const PASSWORD_SHAPE = /^\w{4}-\w{4}-\w{4}$/;

async function openAt(admin, entry, options) {
  const app = await stage.open(admin, options);
  await app.menu(entry);
  return app;
}

const shownPassword = (app) => app.page.getByText(PASSWORD_SHAPE).innerText();

testAtBothSizes("Check 9: a deactivated driver is refused, and stays in reports", async (size) => {
  const { admin, driver, truck } = await stage.createFleet();
  const inspection = await sendInspection(driver, truck);
  const app = await openAt(admin, "Drivers", size);
  await app.tap(/^Sample Driver 1/);
  await app.tap("Deactivate");
  await app.tap("Yes, deactivate");
  await app.see("They cannot sign in");
  await app.tap("Back");
  await seeRows(app, /^Sample Driver/, [/Driver 2/]);

  const phone = await stage.open(driver);
  await phone.see(/This account (is|has been) deactivated/);
  assert.equal(await phone.count("Start Inspection"), 0);

  await app.menu("Reports");
  await app.page.getByRole("radio", { name: "Drivers" }).click();
  await app.tap(/^Drivers:/);
  await app.tap(/^Sample Driver 1.*Deactivated/);
  await app.tap("Done");
  const { text } = await exportPdf(app);
  assertIncludes(text, ["Sample Driver 1 (deactivated)", `Record ${inspection.id}`]);
  assert.doesNotMatch(text, /Sample Driver 2/);

  await app.menu("Drivers");
  await app.tap("Deactivated");
  await app.tap(/^Sample Driver 1/);
  await app.tap("Reactivate");
  await app.tap("Yes, reactivate");
  await app.see("Reset password");
  await phone.signIn(driver);
  await phone.see("Start Inspection");
});

testAtBothSizes("a driver is added, edited and given a new password", async (size) => {
  const { admin, driver, vehicles } = await stage.createFleet({ drivers: 1 });
  const email = `new.${driver.email}`;
  const app = await openAt(admin, "Drivers", size);
  await app.tap("Add driver");
  await app.see(NOT_AN_ELD);
  await fillAll(app, {
    Name: "Sample Nguyễn",
    "E-mail": driver.email,
    "Licence number": "S1234-56789",
    "Home terminal": "Barrie",
  });
  await app.tap("160 km exemption");
  await app.tap(/^Cycle 2/);
  await app.tap(/^Assigned vehicle/);
  await app.tap(/^Truck 102/);
  await app.tap("Save");
  await app.see("Someone already has this e-mail address.");
  await app.fill("E-mail", ` ${email.toUpperCase()} `);
  await app.tap("Save");

  const first = await shownPassword(app);
  const { user } = (await stage.server.signIn({ email, password: first })).session;
  assert.deepEqual(
    [user.licenceNumber, user.homeTerminal, user.logMode, user.cycle, user.assignedVehicleId],
    ["S1234-56789", "Barrie", "exempt160", "c2_120_14", vehicles[1].id],
  );
  await app.tap("Back");
  await app.tap(/^Sample Nguyễn/);
  await app.see("Truck 102");
  assert.equal(await app.count(PASSWORD_SHAPE), 0);

  await app.tap("Edit");
  await app.tap("Logbook");
  await app.tap(/^Assigned vehicle/);
  await app.tap(/^None/);
  await app.tap("Save");
  await app.gone("Edit driver");
  await app.see(/^Log modeLogbook$/);
  await app.see(/^Assigned vehicleNone$/);

  await app.tap("Reset password");
  await app.tap("Yes, reset");
  await stage.server.signIn({ email, password: await shownPassword(app) });
  await assert.rejects(stage.server.signIn({ email, password: first }), /401/);
});

test("the last admin cannot be deactivated, and a second can be added", async () => {
  const { admin } = await stage.createFleet();
  const app = await openAt(admin, "Drivers", DESK);
  await app.tap("Admins");
  await app.tap(/^Sample Admin/);
  await app.tap("Deactivate");
  await app.see("You are signed out at once");
  await app.tap("Yes, deactivate myself");
  await app.see("last active admin");
  await app.tap("Cancel");
  await app.tap("Back");

  const email = `second.${admin.email}`;
  await app.tap("Add admin");
  await fillAll(app, { Name: "Sample Second Admin", "E-mail": email });
  await app.tap("Save");
  const { session } = await stage.server.signIn({ email, password: await shownPassword(app) });
  assert.equal(session.user.role, "admin");
});

testAtBothSizes("a vehicle is added as people type it, edited and retired", async (size) => {
  const { admin } = await stage.createFleet({ vehicles: 1 });
  const app = await openAt(admin, "Vehicles", size);
  await app.tap("Add vehicle");
  await fillAll(app, { "Unit number": "T-53", Plate: "ab 101", VIN: "1sample 0000" });
  await app.tap("Save");
  await app.see("A VIN has 17 characters; this has 11.");
  await app.tap("Trailer");
  await app.gone("A VIN has 17 characters");
  await app.fill("VIN", "1sample oooo 000053");
  await app.tap("Save");
  await app.see("Truck 101 already has this plate.");
  assert.equal(await app.field("Plate").getAttribute("aria-invalid"), "true");
  await app.fill("Plate", "tr 5300");
  await app.tap("Save");
  await app.see("TR5300 (Ontario)");
  await app.see("1SAMPLE0000000053");

  await app.tap("Edit");
  await app.tap(/^Plate's province/);
  await app.fill("Search", "manitoba");
  await app.tap("Manitoba");
  await app.tap("Save");
  await app.see("TR5300 (Manitoba)");
  await app.tap("Retire");
  await app.tap("Yes, retire");
  await app.see("Return to service");
  await app.tap("Back");
  await seeRows(app, UNITS, [/Truck 101/]);
  await app.tap("Retired");
  await seeRows(app, UNITS, [/Trailer T-53/]);
});

test("a roster edit says that it needs the network, and keeps what was typed", async () => {
  const { admin } = await stage.createFleet();
  const app = await openAt(admin, "Vehicles");
  await app.tap("Add vehicle");
  await fillAll(app, { "Unit number": "7", Plate: "CD7", VIN: "SAMPLE00000000007" });
  await app.setOffline(true);
  await app.tap("Save");
  await app.see("This change needs a connection");
  await app.tap("Cancel");
  await app.tap("Keep editing");
  await app.page.goBack();
  await app.see("Discard what you typed?");
  await app.tap("Keep editing");
  await app.setOffline(false);
  await app.tap("Save");
  await app.see("CD7 (Ontario)");
});

test("in a fleet of 500, lists page and search, and pickers reach the last unit", async () => {
  const { admin } = await stage.createFleet({ vehicles: 500 });
  const app = await openAt(admin, "Vehicles", DESK);
  await app.control(/^Truck 101/).hover();
  assert.ok((await app.count(/^Truck \d+$/)) < 50);
  let tries = 0;
  await app.page.route(/\/vehicles.*after=/, (route) => {
    tries += 1;
    return route.abort();
  });
  await app.page.mouse.wheel(0, 4000);
  await app.control(/^Show more ./).waitFor();
  await app.settled();
  assert.equal(tries, 1, "a page that failed is not asked for over and over");
  await app.page.unrouteAll();
  await app.tap(/^Show more/);
  await app.page.mouse.move(700, 400);
  await eventually(async () => {
    await app.page.mouse.wheel(0, 4000);
    assert.equal(await app.count(/^Truck 600$/), 1);
  });
  // The tap lands while the list is still moving.
  await app.control("Truck 600").scrollIntoViewIfNeeded();
  await app.control("Truck 600").evaluate((row) => {
    window.addEventListener("scroll", () => setTimeout(() => row.click()), {
      capture: true,
      once: true,
    });
  });
  await app.page.mouse.wheel(0, -3);
  await app.see("Latest reports");
  assert.ok((await app.page.locator("[role=row]").count()) < 50, "the covered list draws no more");
  await app.tap("Back");
  assert.ok(await isInView(app, /^Truck 600$/), "the list keeps its place");
  await app.fill(/^Search/, "ab-444");
  await seeRows(app, UNITS, [/Truck 444/]);

  await app.menu("Drivers");
  await app.tap(/^Sample Driver 1/);
  await app.tap("Edit");
  await app.tap(/^Assigned vehicle/);
  await app.fill("Search", "600");
  await app.tap(/^Truck 600/);
  await app.tap("Save");
  await app.see(/^Assigned vehicleTruck 600$/);

  await app.menu("Reports");
  await app.page.getByRole("radio", { name: "Vehicles" }).click();
  await app.tap(/^Vehicles:/);
  await app.tap(/^Truck 102/);
  await app.fill("Search", "ab600");
  await app.tap(/^Truck 600/);
  await app.tap("Done");
  await app.see("Truck 102, Truck 600");
});

test("two admins who edit different fields of one driver keep both changes", async () => {
  const { admin, driver } = await stage.createFleet();
  const app = await openAt(admin, "Drivers", DESK);
  await app.tap(/^Sample Driver 1/);
  await app.tap("Edit");
  await app.fill("Home terminal", "Barrie");
  await admin.client.must("PATCH", `/users/${driver.id}`, {
    licenceNumber: "S1",
    name: "Sample Other",
  });
  await app.field("Home terminal").press("Enter");
  await app.gone("Edit driver");
  const { name, licenceNumber, homeTerminal } = await admin.client.read(`/users/${driver.id}`);
  assert.deepEqual([name, licenceNumber, homeTerminal], ["Sample Other", "S1", "Barrie"]);
});

test("when the reply to Add driver is lost, trying again works and says so", async () => {
  const { admin } = await stage.createFleet({ drivers: 0 });
  const email = `new.${admin.email}`;
  const app = await openAt(admin, "Drivers");
  await app.tap("Add driver");
  await fillAll(app, { Name: "Sample Hire", "E-mail": email });
  const losing = stage.server.faults.dropReply({ method: "POST", path: "/users" });
  await app.tap("Save");
  await app.see("This change needs a connection");
  losing.remove();
  await app.tap("Save");
  await app.see("Your first try did add them");
  await stage.server.signIn({ email, password: await shownPassword(app) });
  assert.equal((await admin.client.readAll("/users?role=driver")).length, 1);
  assert.doesNotMatch(app.page.url(), new RegExp(await shownPassword(app)));
});
