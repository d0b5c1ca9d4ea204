import assert from "node:assert/strict";
import { test } from "node:test";
import jsQR from "jsqr";
import sharp from "sharp";
import { fillAll, seeRows } from "./support/admin.js";
import { DESK } from "./support/app.js";
import { checkLayout } from "./support/layout.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

const rows = (count, row) => Array.from({ length: count }, (_, at) => row(at + 1)).join("\r\n");

async function chooseFile(app, name, text) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.tap("Choose file");
  await (
    await chooser
  ).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text, "latin1") });
}

async function readSlip(app, html, name) {
  const sheet = await app.context.newPage();
  await sheet.setContent(html);
  const slip = sheet.locator(".slip", { hasText: name });
  const [address, email, password] = await slip.locator("b").allInnerTexts();
  const picture = sharp(await slip.locator("svg").screenshot()).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const count = await sheet.locator(".slip").count();
  await sheet.close();
  return { count, address, email, password, scanned: jsQR(data, info.width, info.height).data };
}

test("100 units and 50 drivers are imported, and a driver signs in from a slip", async () => {
  const { admin } = await stage.createFleet({ drivers: 0, vehicles: 0 });
  const app = await stage.open(admin, DESK);
  await app.tap("Go to Vehicles");
  await app.tap("Import");
  const unit = (n) =>
    `${String(n).padStart(4, "0")}\tab-${n}\tSAMPLE${String(n).padStart(11, "0")}\t${n > 60 ? "Van" : "Tractor"}`;
  await app.fill("Paste rows", `Unit #\tLicense Plate\tVIN\tAsset Type\n${rows(100, unit)}`);
  await app.tap("Preview");
  await checkLayout(app, "60 new, 0 already there, 40 refused");
  assert.equal(await app.control("Add 60 vehicles").isDisabled(), true);
  await app.tap("Trailer");
  await app.tap("Add 100 vehicles");
  await app.see("100 vehicles added");
  await app.tap("Done");
  await app.fill(/^Search/, "ab-72");
  await seeRows(app, /^T\w+ \d/, [/Trailer 0072/]);

  await app.menu("Drivers");
  await app.tap("Import");
  const drivers = `Drivers 2027\r\nSurname;First name;Email\r\n${rows(50, (n) => `Côté <b>${n}.;Sample;${n}.${admin.email}`)}`;
  await chooseFile(app, "drivers.csv", drivers);
  await app.see("drivers.csv: 50 new");
  await app.tap("Add 50 drivers");
  await app.see("50 drivers added");
  await app.tap("Done");
  await app.see("Leave without the slips?");
  await app.tap("Stay");
  await app.menu("Vehicles");
  await app.tap("Stay");
  const html = await app.printed(() => app.tap("Print sign-in slips"));
  const slip = await readSlip(app, html, "Sample Côté <b>37.");
  assert.deepEqual(
    [slip.count, slip.address, slip.scanned],
    [50, stage.server.url, stage.server.url],
  );

  const phone = await stage.open(slip);
  await fillAll(phone, { "Temporary password": slip.password, "New password": "one of my own" });
  await phone.tap("Save password");
  await phone.see("Start Inspection");

  await app.tap("Done");
  await app.tap("Import");
  await chooseFile(app, "drivers.csv", drivers);
  await app.see("0 new, 50 already there");
  await app.tap("New slips for 49 who never signed in");
  await app.tap("Yes, make them");
  await app.see(/^49 slips/);
  const again = await app.printed(() => app.tap("Print sign-in slips"));
  await stage.server.signIn(await readSlip(app, again, "<b>38."));
});

test("on a phone, a column is chosen by hand and a refused row says why", async () => {
  const { admin } = await stage.createFleet({ vehicles: 1 });
  const app = await stage.open(admin, {
    colorScheme: "dark",
    viewport: { width: 320, height: 568 },
  });
  await app.menu("Vehicles");
  await app.tap("Import");
  await checkLayout(app, "Paste rows");
  await app.fill("Paste rows", "Unit,Plate,Chassis,Type\n7,AB101,77,Reefer");
  await app.tap("Preview");
  await checkLayout(app, "No column is headed “VIN”.");
  await app.tap(/^VIN:/);
  await app.tap("Chassis");
  await checkLayout(app, "Truck 101 already has this plate.");
  await app.tap("Start over");
  assert.match(await app.field("Paste rows").inputValue(), /^Unit,Plate/);
});
