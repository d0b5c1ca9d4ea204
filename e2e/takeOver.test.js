import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@tih/rules";
import { assertIncludes, exportPdf, sendInspection, STUCK_DOOR } from "./support/admin.js";
import { DESK, eventually } from "./support/app.js";
import { drawSignature } from "./support/driver.js";
import { checkLayout, SETTINGS } from "./support/layout.js";
import { reportOnRoad, screenText, sharedText } from "./support/rig.js";
import { setUpStage } from "./support/stage.js";

const time = Date.parse("2027-01-11T11:00:00Z");
const stage = setUpStage({ clock: () => time });

const BOTH = "Sample Shunter, taken over by Sample Driver 1";

/** At 04:00 a shunter inspected truck 101 with trailer 103. It is now 06:00. */
async function yard() {
  const fleet = await stage.createFleet({
    vehicles: [{}, {}, { type: "trailer" }],
    drivers: [{}, { name: "Sample Shunter" }],
  });
  await sendInspection(fleet.drivers[1], fleet.truck, {
    signedAt: time - 2 * HOUR_MS,
    trailerIds: [fleet.vehicles[2].id],
    defects: [{ ...STUCK_DOOR, note: "Needs a shove" }],
  });
  return fleet;
}

async function pickTruck(app) {
  await app.tap("Choose vehicle");
  await app.tap(/^Truck 101/);
}

test("a driver takes over offline in 4 taps, and both names show everywhere", async () => {
  const fleet = await yard();
  const desk = await stage.open(fleet.admin, { ...DESK, time });
  await desk.menu("Settings");
  await desk.tap("Turn on hand-over");
  await desk.tap("Turn on");
  await desk.control("Turn off hand-over").waitFor();

  const app = await stage.open(fleet.driver, { time });
  await app.see("No vehicle yet");
  await app.setOffline(true);
  app.taps = 0;
  await pickTruck(app);
  await app.tap(/^Take over Truck 101 Inspected by Sample Shunter/);
  await app.see("Note: Needs a shove");
  await drawSignature(app);
  await app.tap("Submit");
  await app.see(BOTH);
  assert.ok(app.taps <= 4, `${app.taps} taps`);
  await app.see("Valid until 04:00 tomorrow");
  await app.control("Drop Trailer 103").waitFor();

  const description = "Wiper blade is damaged";
  await reportOnRoad(app, { unit: "Truck 101", item: "Wipers and washer", description });
  await app.tap("Done");
  const signatures = ["Signed by Sample Shunter", "Signed by Sample Driver 1", description];
  await app.tap("Roadside View");
  await app.see("Units in use");
  for (const text of [await screenText(app), (await sharedText(app)).text]) {
    assertIncludes(text, [BOTH, "Valid until Jan 12, 2027, 04:00", ...signatures]);
  }
  await app.tap("Back");
  await app.setOffline(false);
  await app.gone("Offline");
  await app.see(/^0 pending$/);

  const second = await stage.open(fleet.driver, { time });
  await second.see(BOTH);

  await desk.menu("Dashboard");
  await desk.page.reload();
  await desk.see(`Inspected by ${BOTH}`);
  await desk.menu("Reports");
  assertIncludes((await exportPdf(desk)).text, signatures);
});

test("a trailer that was dropped since the report is not taken over with its truck", async () => {
  const fleet = await yard();
  await fleet.admin.client.must("PATCH", "/fleet", { handOver: true });
  const app = await stage.open(fleet.driver, { time });
  await pickTruck(app);
  await app.tap(/^Take over Truck 101 Inspected/);
  await app.tap("Dropped");
  await app.see("Daily inspection report: Truck 101, Trailer 103 (dropped)");
  await drawSignature(app);
  await app.tap("Submit");
  await app.see(BOTH);
  assert.equal(await app.count("Trailer 103"), 0);
  await eventually(async () => {
    const [taken] = (await fleet.driver.client.read("/sync/bootstrap")).countersignatures;
    assert.deepEqual(taken?.unitIds, [fleet.truck.id]);
  });
});

test("with hand-over off, a driver sees nothing of another's report", async () => {
  const fleet = await yard();
  const app = await stage.open(fleet.driver, { time });
  await pickTruck(app);
  await app.see("No report for Truck 101");
  assert.equal(await app.count("Sample Shunter"), 0);
  assert.doesNotMatch(JSON.stringify(await app.storedRows()), /Sample Shunter/);
});

test("an empty pad takes nothing over, and the driver may inspect afresh", async () => {
  const fleet = await yard();
  await fleet.admin.client.must("PATCH", "/fleet", { handOver: true });
  const [, options, textSize] = SETTINGS[1];
  const app = await stage.open(fleet.driver, { ...options, time });
  await app.page.addStyleTag({ content: `html { font-size: ${textSize} }` });
  await app.tap("Start Inspection");
  await app.tap(/^Vehicle:/);
  await app.tap(/^Truck 101/);
  await app.tap(/^Take over Truck 101/);
  await app.tap("Submit");
  await checkLayout(app, "Sign in the box at the end of the report.");
  await app.tap("Inspect afresh");
  await app.control(/^Vehicle: Truck 101/).waitFor();
  await app.control("Begin walk-around").waitFor();
});
