import assert from "node:assert/strict";
import { test } from "node:test";
import { LATEST_EDITION, SCHEDULES, SEVERITY_LABELS } from "@tih/rules";
import { eventually } from "./support/app.js";
import {
  addDefect,
  beginWalkAround,
  finishWalkAround,
  goToStop,
  holdStill,
  signAndSubmit,
  startInspection,
  STOP_BUTTON,
  tapOnward,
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
  await app.tap(/^Doors Open and close securely/);
  await app.see("Each cab and sleeper door opens and closes securely");
  assert.equal(await app.count("Headlamps"), 0);
  await addDefect(app, "Horn", "No horn");
  assert.equal(await app.control("Horn: OK").isDisabled(), true);
  assert.match(await tapOnward(app), /^Mark 8 OK/);
  await app.see("9 of 37");
  assert.match(await tapOnward(app), /^Mark 3 OK/);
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
  await holdStill(app);
  await app.doubleTap(/^Mark 9 OK/);
  await app.see("Stop 2 of 7");
  await app.tap("Headlamps: OK");
  await app.see("10 of 37");
  assert.equal(await app.page.evaluate(() => window.ticks), 2);
});

test("all 76 Schedule 1 defects are on offer in the sheets, each with its class", async () => {
  const { app } = await stage.driverAtHome();
  await startInspection(app);
  // With nothing said of the equipment, no item is folded away.
  await app.tap("Close");
  const items = LATEST_EDITION.checklist;
  const lines = [];
  let stop = 1;
  await app.page.addStyleTag({ content: "* { animation-duration: 1ms !important }" });
  for (const [index, item] of items.entries()) {
    if (index > 0 && item.section !== items[index - 1].section) {
      stop += 1;
      await app.tap(new RegExp(`^Stop ${stop} `));
    }
    await app.tap(`${item.title}: Defect`);
    await app.page.getByRole("dialog", { name: item.title }).waitFor();
    if (await app.count("Which lamp?")) await app.tap(/^Skip/);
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

/** How many of the stop's rows lie wholly above the footer, and the left edges of their buttons. */
const rowsOnScreen = ({ page }) =>
  page.evaluate(() => {
    const rows = [...document.querySelectorAll("[data-testid=row]")].slice(1);
    const view = rows[0].closest("[tabindex='0']").getBoundingClientRect();
    const boxes = rows.map((row) => row.getBoundingClientRect());
    const edges = (label) =>
      [...document.querySelectorAll(`[aria-label$=": ${label}"]`)].map(
        (button) => button.getBoundingClientRect().left,
      );
    return {
      hidden: boxes.filter((box) => box.bottom > view.bottom + 0.5).length,
      lowest: Math.min(...boxes.map((box) => box.height)),
      columns: new Set([...edges("OK"), ...edges("Defect")]).size,
    };
  });

test("at 390 by 844 each stop of a rig and of a bus fits on one screen, in the same two columns", async () => {
  for (const vehicles of [[{}, { type: "trailer" }], [{ type: "bus" }]]) {
    const { app } = await stage.driverAtHome({}, { vehicles });
    if (vehicles.length > 1) {
      await app.tap("Hook a trailer");
      await app.tap(/^Trailer 102/);
    }
    await beginWalkAround(app);
    for (let stop = 1; stop <= 7; stop += 1) {
      await app.see(`Stop ${stop} of 7`);
      assert.deepEqual(await rowsOnScreen(app), { hidden: 0, lowest: 56, columns: 2 });
      assert.match(await tapOnward(app), /^Mark \d/);
    }
    await app.see("I inspected each vehicle");
  }
});

for (const [setting, viewport, textSize] of [
  ["a small screen", { width: 360, height: 640 }, "100%"],
  ["large type", { width: 360, height: 640 }, "200%"],
]) {
  test(`with ${setting} the button scrolls first, says so, and marks only rows that were on screen`, async () => {
    const { app } = await stage.driverAtHome({ viewport });
    await app.page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    await beginWalkAround(app);
    await goToStop(app, "Left");
    await holdStill(app);
    await app.page.evaluate(() => {
      window.shown = new Set();
      const watcher = new IntersectionObserver(
        (all) => all.forEach((it) => it.isIntersecting && window.shown.add(it.target.ariaLabel)),
        { threshold: 0.9 },
      );
      document.querySelectorAll("[aria-label$=': OK']").forEach((it) => watcher.observe(it));
    });
    const { hidden } = await rowsOnScreen(app);
    assert.match(await tapOnward(app), new RegExp(`Scroll to ${hidden} more item`));
    await app.see("0 of 37");
    while (/Scroll to/.test(await tapOnward(app)));
    await app.see("7 of 37");
    assert.equal(await app.page.evaluate(() => window.shown.size), 7);
  });
}

test("rows that a jump to the end passed over are not taken as seen", async () => {
  const { app } = await stage.driverAtHome({ viewport: { width: 360, height: 640 } });
  await app.page.addStyleTag({ content: "html { font-size: 200% }" });
  await beginWalkAround(app);
  await app.tap("Emergency equipment: OK");
  assert.match(await tapOnward(app), /Scroll to/);
  await app.see("1 of 37");
});

test("a first inspection asks what is fitted, and the button passes no equipment until then", async () => {
  const { app } = await stage.driverAtHome();
  await app.setOffline(true);
  await startInspection(app);
  await app.see("Which is it most like?");
  await app.tap("Close");
  for (const words of [/^Mark 9 OK/, /^Mark 3 OK/, /^Mark 3 OK\sThen: Brake fluid/, /^Say what/]) {
    assert.match(await tapOnward(app), words);
  }
  await app.tap(/^Van or pickup/);
  await app.tap("Save equipment");
  await app.gone("Save equipment");
  await finishWalkAround(app);
  await signAndSubmit(app);
  const html = await app.printed(() => app.tap("Share as PDF"));
  for (const line of [
    "Hydraulic brakes: <b>OK",
    "Air brakes hold and stop: <b>Not fitted",
    "Electric brakes: <b>Not fitted",
    "Dangerous goods: <b>Not carried",
  ]) {
    assert.ok(html.includes(line), line);
  }
  await app.tap("Done");
  await startInspection(app, "412400");
  await app.see("Stop 1 of 7");
  assert.equal(await app.count("Which is it most like?"), 0);
});

test("what is not fitted is one line of its stop, counts toward the 37, and can be overridden", async () => {
  const { app } = await driverAtChecklist();
  await goToStop(app, "Brakes");
  await app.see("Not fitted: Hydraulic brakes, Electric brakes");
  assert.equal(await app.control("Electric brakes: OK").count(), 0);
  await app.see("Mark 3 OK, 2 not fitted");
  await app.tap(/^Not fitted: /);
  await app.tap("Electric brakes: OK");
  await app.tap(/^Not fitted: /);
  assert.equal(await app.control("Electric brakes: OK").isChecked(), true);
  assert.match(await tapOnward(app), /^Mark 3 OK, 1 not fitted/);
  await app.see("5 of 37");
});

test("whoever carried dangerous goods last time answers for them, and the button does not", async () => {
  const { app } = await driverAtChecklist();
  await goToStop(app, "Rear");
  await app.tap("Dangerous goods: OK");
  await finishWalkAround(app);
  await signAndSubmit(app);
  await app.tap("Done");
  await beginWalkAround(app, "412400");
  await goToStop(app, "Rear");
  assert.match(await tapOnward(app), /Then: Dangerous goods/);
  await app.see("Answer if carried");
  assert.equal(await app.control(STOP_BUTTON).isDisabled(), true);
});

test('"Not fitted" is confirmed in words for what the rig has, and refused for its lines or all its brakes', async () => {
  const { app } = await stage.driverAtHome({}, { vehicles: [{}, { type: "trailer" }] });
  await app.tap("Hook a trailer");
  await app.tap(/^Trailer 102/);
  await beginWalkAround(app);
  await goToStop(app, "Left");
  await app.tap(/^Air and electrical lines Connected/);
  await app.see("With a trailer, this cannot be marked not fitted.");
  assert.equal(await app.control("Air and electrical lines: Not fitted").count(), 0);

  await goToStop(app, "Brakes");
  await app.tap(/^Air brakes hold and stop Stroke/);
  await app.tap("Air brakes hold and stop: Not fitted");
  await app.see("This is recorded as fitted on Truck 101 and Trailer 102.");
  await app.tap("It is not fitted");
  while (await tapOnward(app));
  await app.see("Every brake system is marked not fitted");
  assert.equal(await app.control("Sign").isDisabled(), true);
  await goToStop(app, "Brakes");
  await app.tap("Air brakes hold and stop: OK");
  await app.tap("Sign");
  await app.see("4 not fitted or carried");
});

test("on a clean report the pad and Submit are in view, on a small screen too", async () => {
  const { app } = await driverAtChecklist({}, { viewport: { width: 360, height: 640 } });
  await finishWalkAround(app);
  const pad = await app.page.getByRole("img", { name: "Signature pad" }).boundingBox();
  const submit = await app.control("Submit").boundingBox();
  assert.ok(pad.y + pad.height < submit.y - 10 && submit.y + submit.height <= 640);
});

test("marks over an hour old are confirmed again before signing, and defects stay", async () => {
  const { app } = await driverAtChecklist({}, { time: Date.now() });
  await addDefect(app, "Horn", "No horn", { note: "Silent" });
  await finishWalkAround(app);
  await app.page.clock.fastForward("01:02:00");
  await app.see("Some marks are over an hour old");
  await app.tap("Back to the checklist");
  await app.see("0 of 37");
  await app.control("Horn: OK").scrollIntoViewIfNeeded();
  await app.control("Emergency equipment: OK").scrollIntoViewIfNeeded();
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
  await app.see("32 OK");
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

test("a tap redraws only its own button and the progress", async () => {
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
  assert.deepEqual(redrawn, ["Items marked", "Steering: OK", "Sign", "Mark 8 OK\nNext: Front"]);
});
