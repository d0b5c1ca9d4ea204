import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { signaturePath, SIGNED_STATEMENT } from "@tih/rules";
import { sampleSignature } from "@tih/rules/samples";
import { makeJpeg } from "../server/test/support/index.js";
import {
  AIR_LOSS,
  assertIncludes,
  exportPdf,
  fillAll,
  sendInspection,
  STUCK_DOOR,
  testAtBothSizes,
} from "./support/admin.js";
import { at } from "./support/hours.js";
import { setUpStage } from "./support/stage.js";

const time = Date.parse(at("12 21:00"));
const stage = setUpStage({ clock: () => time });

async function openReports(admin, size) {
  const app = await stage.open(admin, { ...size, time });
  await app.menu("Reports");
  return app;
}

async function sendWithPhotos(driver, truck, signedAt, defect, count) {
  const photoIds = Array.from({ length: count }, () => randomUUID());
  const sent = await sendInspection(driver, truck, {
    signedAt,
    defects: [{ ...defect, photoIds }],
  });
  for (const [seed, id] of photoIds.entries()) {
    await driver.client.uploadPhoto(sent.defects[0].id, id, await makeJpeg({ seed }));
  }
  return sent;
}

testAtBothSizes(
  "Check 10: the PDF of one vehicle over 7 days lists every inspection",
  async (size) => {
    const { admin, driver, vehicles } = await stage.createFleet({
      drivers: [{ name: "Sample Nguyễn" }],
    });
    const [truck, other] = vehicles;
    await sendInspection(driver, truck, { signedAt: at("05 23:59") });
    await sendInspection(driver, other, { signedAt: at("09 06:00") });
    const listed = [
      await sendInspection(driver, truck, { signedAt: at("06 00:01") }),
      await sendWithPhotos(driver, truck, at("09 06:30"), { ...AIR_LOSS, note: '<b>&" hisses' }, 2),
      await sendInspection(driver, truck, { signedAt: at("12 20:30"), defects: [STUCK_DOOR] }),
    ];
    const repair = { state: "repaired", repairNote: "New gladhand seal" };
    await admin.client.must("PATCH", `/defects/${listed[1].defects[0].id}`, repair);

    const app = await openReports(admin, size);
    await app.page.getByRole("radio", { name: "Vehicles" }).click();
    await app.tap("Export PDF");
    await app.see("Choose at least one.");
    await app.tap(/^Vehicles:/);
    await app.tap(/^Truck 101/);
    await app.tap("Done");
    const { html, pages, text, info, images } = await exportPdf(app);

    assert.match(info, /\(letter\)/);
    const [cover, ...reports] = pages;
    assertIncludes(cover, [
      "Wed, Jan 6, 2027 to Tue, Jan 12, 2027",
      truck.vin,
      "Inspections 3",
      "Page 1 of 4",
    ]);
    listed.forEach(({ id }, index) =>
      assertIncludes(reports[index], [
        "Plate AB101 (Ontario)",
        "Operator Sample Haulage",
        "Place Mississauga yard",
        "Odometer 412,330 km",
        SIGNED_STATEMENT,
        "Signed by Sample Nguyễn",
        `Record ${id}`,
      ]),
    );
    assertIncludes(reports[0], ["Jan 6, 2027, 00:01 EST", "No defects found"]);
    assertIncludes(reports[1], [
      "Major Air is lost",
      'Note: <b>&" hisses',
      "by Sample Admin: New gladhand seal",
    ]);
    assertIncludes(reports[2], ["Jan 12, 2027, 20:30 EST", "Minor An occupant compartment door"]);
    assert.equal(html.split(signaturePath(sampleSignature.strokes)).length - 1, listed.length);
    assert.equal(images, 2);
    assert.doesNotMatch(text, /Truck 102|Jan 5|Hours of service/);
  },
);

test("a report on drivers has logs, corrections, certifications, violations and punches", async () => {
  const { admin, drivers } = await stage.createFleet({ drivers: [{}, { logMode: "exempt160" }] });
  const post = (driver, path, record) =>
    driver.client.must("POST", path, { id: randomUUID(), ...record });
  const log = (status, when, fields) =>
    post(drivers[0], "/duty-events", {
      status,
      at: at(when),
      recordedAt: at(when),
      location: "Barrie",
      ...fields,
    });
  await log("driving", "10 05:00");
  const { id } = await log("off", "10 17:00");
  await log("off", "10 18:30", { editedFrom: id, note: "Tapped too early" });
  await post(drivers[0], "/day-certifications", {
    date: "2027-01-10",
    certifiedAt: at("11 07:00"),
  });
  await post(drivers[1], "/shift-punches", { inAt: at("11 06:00"), outAt: at("11 16:30") });

  const { html, text } = await exportPdf(await openReports(admin));
  assertIncludes(text, [
    "No inspection was received for this period.",
    "Hours of service: Sample Driver 1",
    "Was: 17:00, Off-Duty",
    "Tapped too early",
    "Certified Jan 11, 2027, 07:00",
    "Violation: Drove past 13 h of driving in a day",
    "160 km record: Sample Driver 2",
    "Punched 06:00 – 16:30: 10.5 h",
  ]);
  assert.equal(html.match(/Duty status grid/g).length, 3);
});

test("a report states its limit, and refuses to go past it", async () => {
  const app = await openReports((await stage.createFleet()).admin);
  await app.see("One report holds at most 186 days, 500 inspections, 500 photos");
  for (const [dates, message] of [
    [{ From: "2026-01-01" }, "A report covers at most 186 days. Choose fewer days."],
    [{ From: "2027-01-13" }, "The range ends before it starts."],
    [{ From: "" }, "Choose a date."],
  ]) {
    await fillAll(app, dates);
    await app.tap("Export PDF");
    await app.see(message);
  }
});

test("a report shows its progress, can be cancelled, and is never short of a photo", async () => {
  const { admin, driver, truck } = await stage.createFleet();
  await sendWithPhotos(driver, truck, at("12 06:00"), STUCK_DOOR, 5);
  await sendWithPhotos(driver, truck, at("12 18:00"), STUCK_DOOR, 3);
  const { faults } = stage.server;
  const app = await openReports(admin);

  const records = faults.stall({ path: "/reports" });
  const photos = faults.stall({ path: /photos/ });
  await app.tap("Export PDF");
  await app.see("Fetching the records…");
  records.remove();
  await app.see("Fetching photos: 0 of 8");
  await app.tap("Cancel");
  photos.remove();

  const failing = faults.fail({ path: /photos/ });
  await app.tap("Export PDF");
  await app.see("The server answered 500.");
  assert.equal(await app.page.locator("iframe").count(), 0, "nothing went to the print dialog");
  failing.remove();
  const { html } = await exportPdf(app);
  assert.equal(html.match(/<img /g).length, 8);
});
