import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@tih/rules";
import { makeJpeg } from "../server/test/support/index.js";
import { assertIncludes, exportPdf } from "./support/admin.js";
import { DESK } from "./support/app.js";
import { addDefect, beginWalkAround, goToStop, signAndGoHome } from "./support/driver.js";
import { equipFleet, hook, isInView, reportOnRoad, screenText, sharedText } from "./support/rig.js";
import { setUpStage } from "./support/stage.js";

let time = Date.parse("2027-01-11T10:00:00Z");
const stage = setUpStage({ clock: () => time });

const AIR_LOSS = "Air is lost";
const WIPER = "Wiper blade is damaged";

async function pass(app, hours) {
  time += hours * HOUR_MS;
  await app.context.clock.setFixedTime(time);
}

/** What Roadside View and its PDF both say. */
async function assertRoadsideSays(app, phrases, never) {
  await app.tap("Roadside View");
  await app.see("Units in use");
  await app.see(/^Daily log:/);
  for (const text of [await screenText(app), (await sharedText(app)).text]) {
    assertIncludes(text, [...phrases, "Truck 101, plate AB101 (Ontario): 412,330 km at 05:00"]);
    assert.doesNotMatch(text, never);
  }
}

test("a whole day offline reads the same on screen, in the shared PDF and in the audit", async () => {
  const fleet = await stage.createFleet({ drivers: 1, vehicles: [{}, { type: "trailer" }] });
  await equipFleet(fleet);
  const app = await stage.open(null, { time });
  await pass(app, 0);
  await app.signIn(fleet.driver);
  await app.see(fleet.truck.plate);
  await app.installed();
  await app.setOffline(true);

  // 05:00, the pre-trip finds a major defect on the trailer.
  await hook(app, "Trailer 102");
  await beginWalkAround(app);
  await goToStop(app, "Brakes");
  const found = { unit: "Trailer 102", note: "Gladhand hisses", photo: await makeJpeg() };
  await addDefect(app, "Air loss and tractor protection", AIR_LOSS, found);
  await goToStop(app, "Cab");
  await signAndGoHome(app);
  await assertRoadsideSays(app, ["major defect on Trailer 102", found.note], /dropped/);
  await app.tap("Back");

  // 06:00, it is swapped for a customer's.
  await pass(app, 1);
  await app.tap("Swap Trailer 102");
  await app.tap("Customer's trailer");
  await app.fill("Plate", "RZ941");
  await app.tap("Use trailer");
  await app.tap("Use Mississauga yard");
  await app.tap("Begin walk-around");
  await signAndGoHome(app);
  await app.see("Valid until 05:00 tomorrow");

  // 10:00, a defect on the road, and then an officer at the window.
  await pass(app, 4);
  await reportOnRoad(app, { unit: "Truck 101", item: "Wipers and washer", description: WIPER });
  await app.restart();
  const morning = [
    "Trailer 102 (dropped)",
    AIR_LOSS,
    found.note,
    WIPER,
    "Found Jan 11, 2027, 10:00",
  ];
  const inUse = ["Valid until Jan 12, 2027, 05:00", "Valid until Jan 12, 2027, 06:00"];
  const untrue = /must not be operated|Inspection required|Trailer 102(?! \(dropped\))/;
  await assertRoadsideSays(app, [...morning, ...inUse], untrue);
  for (const text of ["AB101 (Ontario)", "RZ941 (Ontario)", ...inUse, WIPER, "No open defects"]) {
    assert.ok(await isInView(app, text), text);
  }
  assert.match((await sharedText(app)).html, /data:image\/jpeg/);
  await app.tap("Back");

  // 17:00, the post-trip.
  await pass(app, 7);
  await app.tap("Start Inspection");
  assert.equal(await app.control("Post-trip").getAttribute("aria-checked"), "true");
  await app.fill("Odometer (km)", "412900");
  await app.fill("Place", "Sudbury");
  await app.tap("Begin walk-around");
  await signAndGoHome(app);

  await app.setOffline(false);
  await app.gone("Offline");
  await app.see(/^0 pending$/);
  const evening = ["Post-trip", "Sudbury", "412,900 km", "Jan 11, 2027, 17:00 EST", WIPER];
  // Only the day's log still names the first trailer.
  const gone = /Trailer 102(?! \(dropped\), plate)/;
  await assertRoadsideSays(app, [...evening, "Valid until Jan 12, 2027, 17:00"], gone);
  await app.tap("Back");

  const desk = await stage.open(fleet.admin, { ...DESK, time });
  await desk.menu("Reports");
  const audit = await exportPdf(desk);
  assertIncludes(audit.text, [...evening, "major defect on Trailer 102"]);
  assert.ok(audit.images.length >= 1);

  // Each line of each signed report, as the driver's phone shows it, is in both PDFs.
  await app.menu("Inspections");
  const squeezed = (text) => text.replace(/\s/g, "");
  const audited = squeezed(await textOf(desk, audit.html));
  for (const row of [/^Truck 101 \+ Trailer 102/, /^Customer trailer RZ941/, /Post-trip/]) {
    await app.tap(row);
    await app.see("Sent to your fleet.");
    const shown = await app.page.getByRole("main").filter({ visible: true }).last().innerText();
    const lines = shown.slice(shown.indexOf("Daily inspection report")).split("\n");
    const said = lines
      .slice(0, lines.lastIndexOf("Share as PDF"))
      .filter((line) => /\w/.test(line));
    const shared = squeezed(await textOf(desk, (await sharedText(app)).html));
    assert.ok(said.length > 60);
    for (const line of said) {
      assert.ok(shared.includes(squeezed(line)), `Not in the shared PDF: ${line}`);
      assert.ok(audited.includes(squeezed(line)), `Not in the audit: ${line}`);
    }
    await app.tap("Back");
  }
});

const textOf = ({ page }, html) =>
  page.evaluate((it) => new DOMParser().parseFromString(it, "text/html").body.textContent, html);
