import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@tih/rules";
import { makeJpeg } from "../server/test/support/index.js";
import { eventually } from "./support/app.js";
import { addDefect, beginWalkAround, inspect, signAndGoHome } from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

const { driverAtHome } = stage;

const failUploads = (fault) =>
  stage.server.faults.fail({ method: "POST", path: "/inspections", ...fault });

async function signOut(app) {
  await app.menu("Settings");
  await app.tap("Sign out");
}

async function seeReportAtRoadside(app) {
  await app.tap("Roadside View");
  await app.see("412,330 km");
  await app.tap("Back");
}

test("A7: a wrong password is refused, and an e-mail with capitals and spaces signs in", async () => {
  const { driver } = await stage.createFleet({ vehicles: 1 });
  const app = await stage.open({ ...driver, password: "not the password" });
  await app.page
    .getByRole("alert")
    .getByText(/password/)
    .waitFor();
  await app.signIn({ ...driver, email: ` ${driver.email.toUpperCase()} ` });
  await app.see("Truck 101");
});

test("a temporary password must be replaced at first sign-in", async () => {
  const fleet = await stage.createFleet({ vehicles: 1 });
  const { email, temporaryPassword } = await fleet.admin.client.must(
    "POST",
    `/users/${fleet.driver.id}/password-reset`,
    {},
  );
  const app = await stage.open({ email, password: temporaryPassword });
  await app.fill("Temporary password", temporaryPassword);
  await app.fill("New password", "short");
  await app.tap("Save password");
  await app.see("Use at least 10 characters.");
  await app.fill("New password", "a longer pass phrase");
  await app.tap("Save password");
  await app.see("Truck 101");
});

test("S3: the Sync screen shows a refused record with its tries and reason, and sends it again", async () => {
  const { app, stored } = await driverAtHome();
  const refusal = failUploads({ status: 422, message: "This unit is not in your fleet." });
  await inspect(app);
  await app.tap(/1 pending · 1 refused/);
  for (const text of ["Pre-trip inspection, Truck 101", "1 try", "This unit is not in your fleet."])
    await app.see(text);
  refusal.remove();
  await app.tap("Send again");
  await app.see("Nothing is waiting to be sent.");
  assert.equal((await stored()).length, 1);
});

test("A1 and A2: unsent records survive a sign-out, flag the unit for the next driver, and go as their author's", async () => {
  const { fleet, app, stored } = await driverAtHome();
  const outage = failUploads({ status: 503 });
  await beginWalkAround(app);
  await addDefect(app, "Steering", "Steering wheel is not secure");
  await signAndGoHome(app);
  await signOut(app);
  await app.see("1 record not sent yet");
  await app.tap("Sign out anyway");
  await app.see("1 record waiting on this device");
  assert.equal(await app.control("Roadside View").count(), 0);

  await app.signIn(fleet.drivers[1]);
  await app.see(/^Do not operate/);
  await app.tap("Roadside View");
  await app.see("No signed inspection on this device.");
  await app.tap("Back");
  await app.menu("Sync");
  await app.see("1 record of other drivers waiting");
  assert.equal(await app.count("Truck 101"), 0);
  outage.remove();
  await app.tap("Send now");
  await app.see("Nothing is waiting to be sent.");
  assert.deepEqual(
    (await stored()).map(({ driverId }) => driverId),
    [fleet.driver.id],
  );
});

test("drivers take turns on a yard tablet with no signal", async () => {
  const { fleet, app, stored } = await driverAtHome();
  const [first, second] = fleet.drivers;
  await app.menu("Switch driver");
  await app.tap("Someone else");
  await app.signIn(second);
  await app.see("Start Inspection");
  await app.installed();
  await app.settled();
  await app.setOffline(true);
  await inspect(app);
  await app.menu("Switch driver");
  await app.restart();
  await app.see("1 record waiting on this device");
  await app.assertAccessible();

  await app.tap(first.name);
  await app.fill("Password", "not the password");
  await app.tap("Sign in");
  await app.see("you have 4 more tries");
  await app.fill("Password", first.password);
  await app.tap("Sign in");
  await app.see("Start Inspection");
  await app.setOffline(false);
  await eventually(async () => assert.equal((await stored())[0].driverId, second.id));
});

test("a refused record is shared as a PDF, and the admin is told of it", async () => {
  const { fleet, app } = await driverAtHome();
  failUploads({ status: 422, message: "This unit is not in your fleet." });
  await inspect(app);
  await app.tap(/1 refused/);
  await app.see("Your admin can see that it is here.");
  assert.match(await app.printed(() => app.tap("Share as PDF")), /412,330 km/);

  const desk = await stage.open(fleet.admin);
  await desk.see("Sample Driver 1's device holds a refused record");
  await desk.tap("Dismiss");
  await desk.tap("Yes, dismiss");
  await desk.gone("holds a refused record");
});

test("A6: a driver is told of a wrong clock before signing, and the admin sees it on the report", async () => {
  const { fleet, app } = await driverAtHome({ time: Date.now() - 3 * HOUR_MS });
  await app.see(/This device's clock is (3 h|2 h 59 min|3 h 1 min) slow/);
  await inspect(app);
  await app.settled();
  const desk = await stage.open(fleet.admin);
  await desk.menu("Inspections");
  await desk.tap(/Truck 101/);
  await desk.see(/The device's clock was .* slow when it sent this/);
});

test("A4: with the saved sign-in lost, Sign-in still offers Roadside View", async () => {
  const { app } = await driverAtHome();
  await inspect(app);
  await app.page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open("tih").onsuccess = ({ target }) =>
          (target.result
            .transaction("secrets", "readwrite")
            .objectStore("secrets")
            .clear().onsuccess = resolve);
      }),
  );
  await app.restart();
  await app.see("Your saved sign-in could not be read.");
  await seeReportAtRoadside(app);
});

test("A5: after 8 days offline use is blocked, Roadside View opens, and everything is sent later", async () => {
  const { app, stored } = await driverAtHome({ time: Date.now() });
  await app.setOffline(true);
  await inspect(app);
  await app.page.clock.fastForward(8 * DAY_MS);
  await app.see("Connect to keep using the app");
  await seeReportAtRoadside(app);
  await app.setOffline(false);
  await app.see(/^0 pending$/);
  assert.equal((await stored()).length, 1);
});

test("a block that begins while Roadside View is open leaves it open, with a way back", async () => {
  const { app } = await driverAtHome({ time: Date.now() });
  await app.setOffline(true);
  await app.tap("Roadside View");
  await app.page.clock.fastForward(8 * DAY_MS);
  await app.see("No signed inspection on this device.");
  await app.tap("Back");
  await app.see("Connect to keep using the app");
});

test("an inactive subscription blocks use, but not Roadside View or the upload of signed records", async () => {
  const { fleet, app, stored } = await driverAtHome();
  await app.setOffline(true);
  await inspect(app);
  await fleet.setSubscription("past_due");
  await app.setOffline(false);
  await app.see("Fleet subscription inactive — contact your admin");
  await seeReportAtRoadside(app);
  await app.gone("pending");

  const other = await stage.open(fleet.drivers[1]);
  await other.see("Fleet subscription inactive — contact your admin");
  await app.settled();
  await fleet.setSubscription("active");
  assert.equal((await stored()).length, 1);
  await app.tap("Check again");
  await app.see("Start Inspection");
});

test("deactivation ends access at once, Roadside View included", async () => {
  const { fleet, app } = await driverAtHome();
  await app.settled();
  await fleet.admin.client.must("PATCH", `/users/${fleet.driver.id}`, { active: false });
  await app.tap("Start Inspection");
  await app.see("This account has been deactivated.");
  assert.equal(await app.control("Roadside View").count(), 0);
});

test("a new phone gets the driver's reports back, with signatures and photos", async () => {
  const { fleet, app } = await driverAtHome();
  await beginWalkAround(app);
  await addDefect(app, "Horn", "No horn", { photo: await makeJpeg() });
  await signAndGoHome(app);
  await app.see(/^0 pending$/);

  const newPhone = await stage.open(fleet.driver);
  await newPhone.see(/No horn|minor defect/);
  await newPhone.menu("Inspections");
  await newPhone.tap(/^Truck 101/);
  await newPhone.page.getByRole("img", { name: "Photo 1 of 1" }).waitFor();
  await newPhone.page.getByRole("img", { name: "Signature of Sample Driver 1" }).waitFor();
});

test("a second tab follows the first", async () => {
  const { app } = await driverAtHome();
  const second = await app.context.newPage();
  await second.goto(stage.server.url);
  await second.getByText("Inspection required").waitFor();
  await app.page.bringToFront();
  await inspect(app);
  await second.getByText("No defects found").waitFor();
  await signOut(app);
  await app.tap(/^(Yes, sign out|Sign out anyway)$/);
  await second.getByLabel("E-mail").waitFor();
});
