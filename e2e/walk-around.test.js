import assert from "node:assert/strict";
import { test } from "node:test";
import { LATEST_EDITION, SCHEDULES, SEVERITY_LABELS } from "@tih/rules";
import { eventually } from "./support/app.js";
import {
  addDefect,
  beginWalkAround,
  finishWalkAround,
  goToStop,
  signAndSubmit,
} from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

async function driverAtChecklist(vehicle, options) {
  const { fleet, app } = await stage.driverAtHome(options, { vehicles: [{ ...vehicle }] });
  await beginWalkAround(app);
  return { fleet, app };
}

test("one section shows at a time, and the drawing says where the driver is and what is done", async () => {
  const { app } = await driverAtChecklist();
  await app.see("Each cab and sleeper door opens and closes securely");
  assert.equal(await app.count("Headlamps"), 0);
  await addDefect(app, "Horn", "No horn");
  assert.equal(await app.control("Horn: OK").isDisabled(), true);
  await app.tap(/^Mark 8 OK/);
  await app.see("9 of 37");
  await app.tap(/^Mark 3 OK/);
  await goToStop(app, "Brakes");
  await app.see("Air pressure");
  for (const name of [
    "Stop 1 Cab: done, has defects",
    "Stop 2 Front: done",
    "Stop 3 Engine: not done",
    "Stop 7 Brakes: not done, you are here",
  ]) {
    await app.control(name).waitFor();
  }
  await app.see("Next: Engine");
});

test("a double tap passes one section, and a mark ticks", async () => {
  const { app } = await driverAtChecklist();
  await app.page.evaluate(() => {
    window.ticks = 0;
    navigator.vibrate = () => (window.ticks += 1);
  });
  await app.doubleTap(/^Mark 9 OK/);
  await app.see("Stop 2 of 7");
  await app.tap("Headlamps: OK");
  await app.see("10 of 37");
  assert.equal(await app.page.evaluate(() => window.ticks), 2);
});

test("all 76 Schedule 1 defects are on offer in the sheets, each with its class", async () => {
  const { app } = await driverAtChecklist();
  const items = LATEST_EDITION.checklist;
  const lines = [];
  await app.page.addStyleTag({ content: "* { animation-duration: 1ms !important }" });
  for (const [index, item] of items.entries()) {
    if (index > 0 && item.section !== items[index - 1].section) await app.tap(/^Mark \d/);
    await app.tap(`${item.title}: Defect`);
    await app.page.getByRole("dialog", { name: item.title }).waitFor();
    lines.push(...(await app.page.getByRole("dialog").getByRole("button").allInnerTexts()));
    await app.tap("Close");
  }
  for (const { text, severity } of SCHEDULES[1].parts.flatMap((part) => part.defects)) {
    const offers = lines.filter((line) => line.startsWith(`${text}\n`));
    assert.ok(offers.length > 0, text);
    assert.ok(
      offers.every((line) => line.endsWith(SEVERITY_LABELS[severity])),
      text,
    );
  }
});

test('"Not fitted" is printed, remembered for fixed equipment and shown before it applies', async () => {
  const { app } = await driverAtChecklist();
  assert.equal(await app.control("Doors: Not fitted").count(), 0);
  await goToStop(app, "Rear");
  await app.tap("Dangerous goods: Not carried");
  await goToStop(app, "Brakes");
  await app.tap("Electric brakes: Not fitted");
  await finishWalkAround(app);
  await signAndSubmit(app);
  const html = await app.printed(() => app.tap("Share as PDF"));
  assert.match(html, /Dangerous goods: <b>Not carried/);
  assert.match(html, /Electric brakes: <b>Not fitted/);
  await app.tap("Done");

  await beginWalkAround(app, "412400");
  await goToStop(app, "Rear");
  await app.see("Mark 4 OK");
  await goToStop(app, "Brakes");
  await app.see("Not fitted, as last time");
  await app.see("0 of 37");
  await app.tap(/^Mark 4 OK, 1 not fitted/);
  await goToStop(app, "Brakes");
  assert.equal(await app.control("Electric brakes: Not fitted").isChecked(), true);
});

test("a truck cannot be signed with every brake system not fitted", async () => {
  const { app } = await driverAtChecklist();
  for (let stop = 1; stop < 7; stop += 1) await app.tap(/^Mark \d/);
  for (const { title } of LATEST_EDITION.checklist.slice(32)) await app.tap(`${title}: Not fitted`);
  await app.see("Every brake system is marked not fitted");
  assert.equal(await app.control("Sign").isDisabled(), true);
  await app.tap("Hydraulic brakes: OK");
  await app.tap("Sign");
  await app.see("4 not fitted or carried");
});

test("marks over an hour old are confirmed again before signing, and defects stay", async () => {
  const { app } = await driverAtChecklist({}, { time: Date.now() });
  await addDefect(app, "Horn", "No horn", { note: "Silent" });
  await finishWalkAround(app);
  await app.page.clock.fastForward("01:02:00");
  await app.see("Some marks are over an hour old");
  await app.tap("Back to the checklist");
  await app.see("0 of 37");
  await app.see("Mark 8 OK, 1 with a defect");
  await finishWalkAround(app);
  await signAndSubmit(app);
  await app.see("Note: Silent");
});

test("the odometer can be put right on Sign without losing a mark", async () => {
  const { app } = await driverAtChecklist();
  await finishWalkAround(app);
  await app.tap("Change odometer, place or kind");
  await app.fill("Odometer (km)", "412 331");
  await app.tap("Save");
  await app.see("37 OK");
  await signAndSubmit(app);
  await app.see("412,331 km");
});

test("a bus has its own checklist in the same sections, and its report names Schedule 2", async () => {
  const { fleet, app } = await driverAtChecklist({ type: "bus" });
  await addDefect(app, "Passenger compartment", "Steps or floor");
  await finishWalkAround(app);
  await signAndSubmit(app);
  await app.see("Schedule 2 (buses)");
  await app.tap("Done");
  await app.tap("Roadside View");
  await app.tap("Schedule 2");
  await app.see("Part 1. Accessibility devices");
  await eventually(async () => {
    const [record] = await fleet.admin.client.readAll("/inspections");
    assert.deepEqual([record.schedule, record.defects[0].defectId], [2, "bus-20-minor-b"]);
  });
});

test("a tap redraws only its own row and the progress", async () => {
  const { app } = await driverAtChecklist();
  await app.control(/^Mark 9 OK/).click({ trial: true });
  // React gives an element a new props object each time that it redraws it.
  const propsBefore = await app.page.evaluateHandle(() => {
    window.propsOf = (element) =>
      element[Object.keys(element).find((key) => key.startsWith("__reactProps"))];
    return new Map(
      [...document.querySelectorAll("[role]")].map((element) => [element, window.propsOf(element)]),
    );
  });
  await app.tap("Steering: OK");
  await app.see("Mark 8 OK");
  const redrawn = await propsBefore.evaluate((before) =>
    [...before]
      .filter(([element, props]) => window.propsOf(element) !== props && element.checkVisibility())
      .map(([element]) => element.ariaLabel ?? element.innerText),
  );
  assert.deepEqual(redrawn, [
    "Items marked",
    "Steering: OK",
    "Steering: Defect",
    "Sign",
    "Mark 8 OK\nNext: Front",
  ]);
});
