import assert from "node:assert/strict";
import { test } from "node:test";
import { makeJpeg } from "../server/test/support/index.js";
import { addDefect, beginWalkAround, goToStop, inspect, signAndGoHome } from "./support/driver.js";
import { hook } from "./support/rig.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();

const driverAtHome = (options) =>
  stage.driverAtHome(options, { vehicles: [{}, ...Array(4).fill({ type: "trailer" })] });

test("one report covers a truck and three trailers, and each defect names its unit", async () => {
  const { fleet, app } = await driverAtHome();
  for (const number of [102, 103, 104]) await hook(app, `Trailer ${number}`);
  assert.equal(await app.control("Hook a trailer").count(), 0);
  await beginWalkAround(app);
  await goToStop(app, "Left");
  assert.equal(await app.control("Coupling: Not fitted").count(), 0);
  await app.tap("Left tires: Defect");
  await app.tap(/^Tire is flat/);
  await app.tap("Save defect");
  await app.see("Choose the unit");
  await app.tap("Trailer 103");
  await app.tap("Save defect");
  await signAndGoHome(app);
  await app.see("major defect on Trailer 103");
  await app.tap("Drop Trailer 103");
  await app.gone("Do not operate");

  await app.see(/^0 pending$/);
  const [record] = await fleet.admin.client.readAll("/inspections");
  assert.deepEqual(
    record.units.map((unit) => unit.unitNumber),
    ["101", "102", "103", "104"],
  );
  assert.equal(record.defects[0].unit.unitNumber, "103");
});

test("a customer's trailer is hooked offline, gets its own short inspection, and joins no roster", async () => {
  const { fleet, app } = await driverAtHome();
  await inspect(app);
  await app.setOffline(true);
  await app.tap("Hook a trailer");
  await app.tap("Customer's trailer");
  await app.fill("Plate", "rz 9-41");
  await app.tap(/^Plate's province or state/);
  await app.fill("Search", "qc");
  await app.tap("Quebec");
  await app.tap("Use trailer");
  await app.see("Inspection required");
  await app.tap("Roadside View");
  await app.see("No report for Customer trailer RZ941");
  await app.tap("Back");

  await app.tap(/^Inspect this trailer/);
  await app.see("only the items that apply");
  assert.equal(await app.count("Odometer"), 0);
  await app.tap("Begin walk-around");
  await app.see("0 of 22");
  await signAndGoHome(app);
  await app.gone("Inspection required");

  await app.tap("Roadside View");
  await app.see("RZ941 (Quebec)");
  assert.equal(await app.count(/^Valid until/), 2);
  const html = await app.printed(() => app.tap("Share as PDF"));
  assert.deepEqual(html.match(/(?<=Daily inspection report: )[^<]+/g), [
    "Truck 101",
    "Customer trailer RZ941",
  ]);
  await app.tap("Back");

  await app.setOffline(false);
  await app.see(/^0 pending$/);
  const [{ id }] = await fleet.admin.client.readAll("/inspections");
  const record = await fleet.admin.client.read(`/inspections/${id}`);
  assert.deepEqual([record.odometerKm, record.results.length], [null, 37]);
  assert.equal((await fleet.admin.client.readAll("/vehicles")).length, 5);

  await app.tap("Drop Customer trailer RZ941");
  await app.tap("Roadside View");
  await app.see("AB101 (Ontario)");
  assert.equal(await app.count(/^(Daily inspection report: )?Customer trailer RZ941$/), 0);
});

test('Home counts down the 24 hours, then shows "Inspection required"', async () => {
  const { app } = await driverAtHome({ time: Date.now() });
  await inspect(app);
  await app.see(/^Report: (24 h|23 h 5\d min) left$/);
  await app.page.clock.fastForward("23:00:00");
  await app.see(/^Report: (1 h|5\d min) left$/);
  await app.page.clock.fastForward("01:01:00");
  await app.see("Inspection required");
  await app.tap("Roadside View");
  await app.see(/^Ran out/);
  await app.see("412,330 km");
});

test("Roadside View has every legal field, the schedule and the PDF with no request, and leads nowhere", async () => {
  const { app } = await driverAtHome({ time: "2027-01-11T10:12:00Z" });
  await beginWalkAround(app);
  await addDefect(app, "Horn", "No horn", { note: `<b>&"`, photo: await makeJpeg() });
  await signAndGoHome(app);
  await app.see(/^0 pending$/);

  const requests = [];
  app.page.on(
    "request",
    (request) => request.url().startsWith("http") && requests.push(request.url()),
  );
  await app.tap("Roadside View");
  const fields = [
    "AB101 (Ontario)",
    "Sample Haulage",
    /Jan 11, 2027, 05:1\d EST/,
    "Mississauga yard",
    "Sample Driver 1",
    "412,330 km",
    "No horn on the vehicle works",
    "in accordance with Ontario Regulation 199/07",
  ];
  for (const text of [...fields, `<b>&"`]) await app.see(text);
  assert.equal(await app.control("Menu").count(), 0);
  const size = await app.page
    .getByText("412,330 km", { exact: true })
    .evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  assert.ok(size >= 22, `${size} px`);

  const html = await app.printed(() => app.tap("Share as PDF"));
  for (const text of [...fields, "data:image/jpeg;base64,"])
    assert.ok(text.test?.(html) ?? html.includes(text), text);
  await app.tap("Schedule 1");
  await app.see("summary, not the official wording");
  assert.equal(await app.count(/^Part \d+\. /), 23);
  assert.deepEqual(requests, []);
});
