import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import sharp from "sharp";
import { makeJpeg } from "../server/test/support/index.js";
import { DESK, eventually } from "./support/app.js";
import { addPhoto, beginWalkAround, signAndGoHome } from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

async function defectWithPhoto(photo) {
  const { fleet, app } = await stage.driverAtHome();
  await app.installed();
  await app.setOffline(true);
  await beginWalkAround(app);
  await app.tap("Horn: Defect");
  await app.tap(/^No horn/);
  await addPhoto(app, photo, "Library");
  await app.see("Photos (1 of 5)");
  return { fleet, app };
}

/** Circles the middle of the photo's top left quarter. */
async function circle({ page }) {
  const surface = page.getByRole("img", { name: "Drawing surface" });
  const { x, y, width, height } = await surface.boundingBox();
  const at = (turn) => [x + width / 4 + 40 * Math.cos(turn), y + height / 4 + 40 * Math.sin(turn)];
  await page.mouse.move(...at(0));
  await page.mouse.down();
  for (let turn = 0; turn < 6.6; turn += 0.4) await page.mouse.move(...at(turn));
  await page.mouse.up();
}

const seeMarked = ({ page }) =>
  page.getByRole("img", { name: "Photo 1 of 1, marked up" }).first().waitFor();

test("a photo is marked up offline, and the marks reach Roadside View, the admin and both PDFs, beside the untouched photo", async () => {
  const { fleet, app } = await defectWithPhoto(await makeJpeg({ width: 800, height: 600 }));
  await app.tap("Photo 1 of 1");
  await app.tap("Mark up");
  await circle(app);
  await circle(app);
  await app.tap("Undo");
  await app.assertAccessible();
  await app.restart();
  await seeMarked(app);
  await app.tap("Save defect");
  await signAndGoHome(app);
  await app.tap("Roadside View");
  await seeMarked(app);
  assert.match(await app.printed(() => app.tap("Share as PDF")), /viewBox="0 0 1000 750"/);

  await app.setOffline(false);
  const { client } = fleet.admin;
  const defect = await eventually(async () => {
    const [alert] = await client.readAll("/defects");
    assert.equal(alert.photoUris.length, 1);
    return alert;
  });
  const { strokes, ...frame } = defect.photoMarks[defect.photoIds[0]];
  const middle = (axis) => {
    const values = strokes[0].map((point) => point[axis]);
    return Math.round((Math.min(...values) + Math.max(...values)) / 50) * 25;
  };
  assert.deepEqual(
    [frame, strokes.length, middle(0), Math.abs(middle(1) - 187) < 15],
    [{ width: 1000, height: 750 }, 1, 250, true],
  );
  const { channels } = await sharp(await client.read(defect.photoUris[0])).stats();
  assert.ok(channels.every(({ min, max }) => max - min < 4));

  const admin = await stage.open(fleet.admin, DESK);
  await admin.menu("Defect Alerts");
  await admin.tap(admin.page.getByText(/^No horn/).last());
  await seeMarked(admin);
  await admin.page.getByRole("img", { name: /^Large photo.*marked up$/ }).waitFor();

  await admin.menu("Reports");
  const audit = await admin.printed(() => admin.tap("Export PDF"));
  const count = (text) => audit.split(text).length - 1;
  assert.ok(count('<img class="photo"') > 0);
  assert.equal(count('viewBox="0 0 1000 750"'), count('<img class="photo"'));
  const input = await admin.page.pdf({ preferCSSPageSize: true });
  assert.match(`${execFileSync("pdftotext", ["-", "-"], { input })}`, /Page 2 of \d/);
});

test("Delete asks first, and a double tap on it deletes nothing", async () => {
  const { app } = await defectWithPhoto(await makeJpeg());
  await app.tap("Photo 1 of 1");
  await app.doubleTap("Delete");
  await app.see("Delete this photo?");
  await app.tap("Keep");
  await app.tap("Delete");
  assert.equal(await app.count("Photos (1 of 5)"), 1);
  await app.tap("Delete photo");
  await app.see("Photos (0 of 5)");
});

test("a transparent PNG gets white behind it", async () => {
  const create = { width: 64, height: 48, channels: 4, background: "#0000" };
  const { app } = await defectWithPhoto(await sharp({ create }).png().toBuffer());
  const source = await app.page.getByRole("img", { name: "Photo 1 of 1" }).getAttribute("src");
  const { channels } = await sharp(Buffer.from(source.split(",")[1], "base64")).stats();
  assert.ok(channels.every(({ min }) => min > 250));
});

test("the chooser opens within the tap, which WebKit requires", async () => {
  const { app } = await defectWithPhoto(await makeJpeg());
  for (const button of ["Take photo", "Library"]) {
    await app.page.evaluate(() => {
      let tap;
      const note = (event) => {
        if (event.isTrusted) tap = event;
        else window.openedWithinTap = tap.eventPhase !== Event.NONE;
      };
      window.openedWithinTap = null;
      window.addEventListener("click", note, true);
    });
    await addPhoto(app, [], button);
    assert.equal(await app.page.evaluate(() => window.openedWithinTap), true);
    await app.page.locator("input[type=file]").evaluateAll((inputs) => {
      for (const input of inputs) input.dispatchEvent(new Event("cancel"));
    });
  }
});
