import assert from "node:assert/strict";
import { test } from "node:test";
import { sendInspection, STUCK_DOOR, testAtBothSizes } from "./support/admin.js";
import { eventually } from "./support/app.js";
import { at } from "./support/hours.js";
import { setUpStage } from "./support/stage.js";

const time = Date.parse(at("12 09:00"));
const stage = setUpStage({ clock: () => time });

async function requestDeletion(app) {
  await app.tap("Request data deletion");
  await app.see("inspection reports for 6 months");
  await app.tap("Send request");
  await app.see("Deletion requested Jan 12, 2027, 09:00");
  await app.see("Your account works until");
}

async function carryOut(app) {
  await app.tap(/^Deletion requests/);
  await app.tap("Carry out");
  await app.tap("Close the account");
}

testAtBothSizes(
  "a driver asks for deletion, is told what goes when, and the admin carries it out",
  async (size) => {
    const { admin, driver, truck } = await stage.createFleet();
    await sendInspection(driver, truck, { signedAt: at("10 06:00") });
    await sendInspection(driver, truck, { signedAt: at("11 06:00"), defects: [STUCK_DOOR] });
    const phone = await stage.open(driver, { time });
    await phone.menu("Settings");
    await requestDeletion(phone);
    await phone.see(/^Records held2$/);
    await phone.see(/^Inspection reports1, erased by Sun, Jul 11, 2027$/);
    await phone.see(/^Reports with an open defect1, kept until repaired/);

    const app = await stage.open(admin, { ...size, time });
    await app.see("1 waiting");
    await carryOut(app);
    await app.see("Account closed");
    await app.tap("Close");
    await app.gone("1 waiting");
    await app.menu("Drivers");
    await app.tap("Deactivated");
    await app.tap(/^Sample Driver 1/);
    await app.tap("See inspections");
    await app.see("Jan 10, 2027");
    assert.equal((await admin.client.read(`/users/${driver.id}`)).email, null);
    await assert.rejects(stage.server.signIn(driver), /401/);
  },
);

test("deletion can be asked for and carried out while the subscription is inactive", async () => {
  const fleet = await stage.createFleet();
  await fleet.setSubscription("canceled");
  await requestDeletion(await stage.open(fleet.driver, { time }));
  const app = await stage.open(fleet.admin, { time });
  await carryOut(app);
  await app.see("Account closed");
});

test("the last admin's account cannot be closed", async () => {
  const app = await stage.open((await stage.createFleet()).admin, { time });
  await app.menu("Settings");
  await requestDeletion(app);
  await carryOut(app);
  await app.see("last active admin");
});

test("a request made offline is queued, and can be declined, made again and withdrawn", async () => {
  const { admin, driver } = await stage.createFleet();
  const phone = await stage.open(driver, { time });
  await phone.menu("Settings");
  await phone.installed();
  await phone.setOffline(true);
  await phone.tap("Request data deletion");
  await phone.tap("Send request");
  await phone.see("Saved on this device");
  await phone.restart();
  await phone.menu("Settings");
  await phone.see("Saved on this device");
  await phone.setOffline(false);
  await phone.see(/^Records heldNone$/);

  const app = await stage.open(admin, { time });
  await app.tap(/^Deletion requests/);
  await app.tap("Decline");
  await app.fill("Reason", "A claim is open");
  await app.tap("Decline it");
  await app.see(/^DeclinedJan 12/);
  await phone.restart();
  await phone.menu("Settings");
  await phone.see("A claim is open");
  await phone.tap("Request data deletion");
  await phone.tap("Send request");
  await phone.tap("Withdraw the request");
  await phone.tap("Yes, withdraw it");
  await eventually(async () => {
    const [request] = await admin.client.readAll("/deletion-requests?all=true");
    assert.ok(request.withdrawnAt);
  });
  await phone.see("Request withdrawn");
});

test("an admin starts a request for a driver who has left", async () => {
  const { admin, driver } = await stage.createFleet();
  await admin.client.must("PATCH", `/users/${driver.id}`, { active: false });
  const app = await stage.open(admin, { time });
  await app.menu("Drivers");
  await app.tap("Deactivated");
  await app.tap(/^Sample Driver 1/);
  await app.tap("Start a deletion request");
  await app.tap("Yes, start it");
  await app.tap("Carry out");
  await app.tap("Close the account");
  await app.see(/^Account closed Jan 12/);
});
