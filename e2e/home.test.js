import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { HOUR_MS, LATEST_EDITION } from "@tih/rules";
import { makeJpeg } from "../server/test/support/index.js";
import { AIR_LOSS, sendInspection, STUCK_DOOR } from "./support/admin.js";
import { eventually } from "./support/app.js";
import {
  addDefect,
  beginWalkAround,
  drawSignature,
  finishWalkAround,
  goToStop,
  signAndGoHome,
  signAndSubmit,
} from "./support/driver.js";
import { checkLayout, SETTINGS } from "./support/layout.js";
import { equipFleet, hook, isInView, reportOnRoad, sharedText } from "./support/rig.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

const WIPER = { item: "Wipers and washer", description: "Wiper blade is damaged" };

/** Trucks 101 and 102, and trailers 103 and 104. `sign(truck, hoursAgo, fields)` sends a report. */
async function yard() {
  const trailer = { type: "trailer" };
  const fleet = await stage.createFleet({ vehicles: [{}, {}, trailer, trailer] });
  await equipFleet(fleet);
  const sign = (truck, hoursAgo, fields) =>
    sendInspection(fleet.driver, truck, { signedAt: Date.now() - hoursAgo * HOUR_MS, ...fields });
  const open = async (options) => {
    const app = await stage.open(fleet.driver, options);
    await app.control("Change vehicle").waitFor();
    return app;
  };
  const [a, b, ...trailers] = fleet.vehicles;
  return { fleet, a, b, trailers, trailerIds: trailers.map(({ id }) => id), sign, open };
}

test("picking a truck that was inspected earlier brings back its report", async () => {
  const { a, b, sign, open } = await yard();
  await sign(a, 3);
  await sign(b, 1);
  const app = await open();
  await app.see(/^Report: (23 h|22 h 5\d min) left$/);
  await app.tap("Change vehicle");
  await app.tap(/^Truck 101/);
  await app.restart();
  await app.see(/^Report: (21 h|20 h 5\d min) left$/);
  await app.tap("Roadside View");
  await app.see("Daily inspection report: Truck 101");
  assert.equal(await app.count("Daily inspection report"), 1);
});

test("the morning after a post-trip elsewhere, the place follows the odometer", async () => {
  const { a, sign, open } = await yard();
  await sign(a, 10, { kind: "post", location: "Sudbury" });
  const app = await open();
  await app.tap("Start Inspection");
  const placeIs = (place) =>
    eventually(async () => assert.equal(await app.field("Place").inputValue(), place));
  await placeIs("");
  assert.equal(await app.control("Pre-trip").getAttribute("aria-checked"), "true");
  await app.fill("Odometer (km)", "412330");
  await placeIs("Sudbury");
  await app.fill("Odometer (km)", "412500");
  await placeIs("");
  await app.tap("Use Mississauga yard");
  await app.fill("Odometer (km)", "412330");
  await placeIs("Mississauga yard");
});

test("a trailer inspected in the yard is hooked only if the driver says so", async () => {
  const { a, sign, open } = await yard();
  await sign(a, 0);
  const app = await open();
  for (const [name, answer] of [
    ["Trailer 103", "No, it stays here"],
    ["Trailer 104", "Yes, I am pulling it"],
  ]) {
    await app.tap("Start Inspection");
    await app.tap(/^Vehicle:/);
    await app.tap(new RegExp(`^${name}`));
    await app.tap("Begin walk-around");
    await app.see(`Are you hooking ${name}?`);
    await app.tap(answer);
    await signAndGoHome(app);
  }
  await app.tap("Roadside View");
  await app.see("Daily inspection report: Trailer 104");
  // The day's log, further down, names every unit that was inspected.
  const shown = await app.page.getByRole("main").last().innerText();
  const [inUse] = shown.split("Daily inspection report");
  assert.deepEqual(inUse.match(/Trailer \d+/g), ["Trailer 104"]);
  assert.equal(await app.count(/^Daily inspection report.*Trailer 103/), 0);
});

test("a trailer swap with its inspection takes at most 10 taps", async () => {
  const { a, trailerIds, sign, open } = await yard();
  // After a load of dangerous goods, the walk-around asks about the next one.
  const results = LATEST_EDITION.checklist.map(({ code, title }) => ({
    itemCode: code,
    ok: true,
    notFitted: title === "Dangerous goods",
  }));
  await sign(a, 5, { trailerIds: trailerIds.slice(0, 1), results });
  const app = await open();
  app.taps = 0;
  await app.tap("Swap Trailer 103");
  await app.tap(/^Trailer 104/);
  await app.tap("Use Mississauga yard");
  await app.tap("Begin walk-around");
  await finishWalkAround(app);
  await signAndSubmit(app);
  assert.ok(app.taps <= 10, `${app.taps} taps`);
});

test("a defect on the road asks which unit, and is taken for a trailer with no report", async () => {
  const { fleet, a, sign, open } = await yard();
  await sign(a, 1);
  const app = await open();
  await hook(app, "Trailer 103");
  await reportOnRoad(app, { unit: "Trailer 103", item: "Air loss", description: "Air is lost" });
  await app.see("major defect on Trailer 103");
  await app.see("No report for Trailer 103");
  await app.tap("Done");
  await app.see(/^0 pending$/);
  const [alert] = await fleet.admin.client.readAll("/defects");
  assert.equal(alert.unit.unitNumber, "103");
});

test('a defect under a report that has run out is recorded, with "Inspection required"', async () => {
  const { a, sign, open } = await yard();
  await sign(a, 30);
  const app = await open();
  await reportOnRoad(app, WIPER);
  assert.ok(await isInView(app, "Inspection required"));
  await app.see("This report had run out by then.");
});

test("Home is not green while a major defect is started and not recorded", async () => {
  const { a, trailerIds, sign, open } = await yard();
  await sign(a, 1, { trailerIds: trailerIds.slice(0, 1) });
  const app = await open();
  await app.tap("Report a defect");
  await app.tap(/^Trailer 103/);
  await app.tap(/^Left tires/);
  await app.tap(/^Tire is flat/);
  await app.tap("Back");
  await app.see("Major defect not recorded yet");
  assert.equal(await app.count("Valid until"), 0);
  await app.tap("Drop Trailer 103");
  await app.see("Valid until");
});

test("a double tap drops one trailer, and one on Submit leaves the call to phone in", async () => {
  const { a, trailerIds, sign, open } = await yard();
  await sign(a, 0, { trailerIds });
  const app = await open();
  await app.doubleTap("Drop Trailer 103", 300);
  await app.gone("Trailer 103");
  await app.tap("Drop Trailer 104");
  await beginWalkAround(app);
  await goToStop(app, "Cab");
  await addDefect(app, "Horn", "No horn");
  await finishWalkAround(app);
  await drawSignature(app);
  await app.doubleTap("Submit", 300);
  await app.see("Phone it in");
  await app.settled();
  await app.see("Phone it in");
});

test("with large text on a small phone, Home's four buttons take two rows", async () => {
  const { a, sign, open } = await yard();
  await sign(a, 1);
  const app = await open({ viewport: { width: 360, height: 640 } });
  await hook(app, "Trailer 103");
  await app.page.addStyleTag({ content: "html { font-size: 150% }" });
  await checkLayout(app, "Inspection required");
  const names = ["Report a defect", "Roadside View", "Start Inspection", "Inspect Trailer 103"];
  const boxes = await Promise.all(names.map((name) => app.control(name).boundingBox()));
  assert.equal(new Set(boxes.map(({ y }) => y)).size, 2);
});

test("a driver says which of two defects they fixed, and Home calls only a repair a repair", async () => {
  const { fleet, a, sign, open } = await yard();
  const { defects } = await sign(a, 1, { defects: [AIR_LOSS, STUCK_DOOR] });
  const app = await open();
  await app.tap(/^I fixed it/);
  await app.tap(/^Air is lost/);
  await app.fill("What was done", "New seal");
  await app.tap("Send to admin");
  await app.tap("Roadside View");
  await app.see(/: New seal\s+An admin has yet to confirm it/);
  const covers = defects.map(({ id }) => id);
  const closing = {
    id: randomUUID(),
    kind: "no_repair_needed",
    at: new Date(),
    note: "Ice",
    covers,
  };
  await fleet.admin.client.must("POST", `/defects/${covers[0]}/actions`, closing);
  await app.restart();
  await app.see("No open defects");
});

test("a retired trailer leaves the rig with a word why", async () => {
  const { fleet, a, trailerIds, sign, open } = await yard();
  await sign(a, 1, { trailerIds });
  const app = await open();
  await app.settled();
  await fleet.admin.client.must("PATCH", `/vehicles/${trailerIds[0]}`, { active: false });
  await app.restart();
  await app.see("Your fleet retired Trailer 103.");
  assert.equal(await app.control(/^Drop /).getAttribute("aria-label"), "Drop Trailer 104");
  await app.tap("Got it");
  await app.gone("Trailer 103");
});

test("a second phone fetches the photos of the reports in use, and shows them offline", async () => {
  const { fleet, a, sign, open } = await yard();
  const photoId = randomUUID();
  const { defects } = await sign(a, 1, { defects: [{ ...AIR_LOSS, photoIds: [photoId] }] });
  await fleet.driver.client.uploadPhoto(defects[0].id, photoId, await makeJpeg());
  const app = await open();
  await app.installed();
  await app.settled();
  await app.setOffline(true);
  await app.restart();
  await app.tap("Roadside View");
  await app.control("Photo 1 of 1").locator("img").waitFor();
  assert.match((await sharedText(app)).html, /data:image\/jpeg/);
});

test("going to Driving warns of a major defect and a missing report, and is still recorded", async () => {
  const { fleet, a, sign, open } = await yard();
  const { signedAt: at } = await sign(a, 30, { defects: [AIR_LOSS] });
  await fleet.driver.client.must("POST", "/duty-events", { id: randomUUID(), status: "off", at });
  const app = await open();
  await app.tap("Log");
  await app.tap("Driving");
  const sheet = app.page.getByRole("dialog");
  await sheet.getByText("major defect on Truck 101").waitFor();
  await sheet.getByText("Inspection required").waitFor();
  await app.tap("Save");
  await eventually(async () => {
    const { dutyEvents } = await fleet.driver.client.read("/sync/bootstrap");
    assert.ok(dutyEvents.some(({ status }) => status === "driving"));
  });
});

for (const [name, options, textSize] of SETTINGS) {
  test(`Home says each warning once, and it and Roadside View fit: ${name}`, async () => {
    const { a, trailerIds, sign, open } = await yard();
    await sign(a, 1, { trailerIds: trailerIds.slice(0, 1), defects: [AIR_LOSS] });
    const app = await open(options);
    await app.page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    await hook(app, "Trailer 104");
    await checkLayout(app, "No report for Trailer 104");
    for (const warning of ["must not be operated", "Do not operate", "Inspection required"]) {
      assert.equal(await app.count(warning), 1, warning);
    }
    await app.tap("Roadside View");
    await checkLayout(app, "Units in use");
  });
}
