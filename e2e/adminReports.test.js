import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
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
    await driver.client.uploadPhoto(
      sent.defects[0].id,
      id,
      await makeJpeg({ seed, width: 1600, height: 1200 }),
    );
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
    const [cover] = pages;
    const reports = pages
      .slice(1)
      .join(" ")
      .split(/Inspection \d of 3/)
      .slice(1);
    assertIncludes(cover, [
      "Wed, Jan 6, 2027 to Tue, Jan 12, 2027",
      truck.vin,
      "Inspections 3",
      `Page 1 of ${pages.length}`,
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
    assert.equal(images.length, 2);
    for (const { width, ppi } of images)
      assert.ok(width / ppi > 3 && ppi > 150, `${width} px at ${ppi} ppi`);
    assertIncludes(text.split("Defects and repairs").pop(), ["Repaired", "New gladhand seal"]);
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

test("a wrong range is named, and the error goes when either date mends it", async () => {
  const app = await openReports((await stage.createFleet()).admin);
  for (const [wrong, message, right] of [
    [{ From: "2027-01-13" }, "The range ends before it starts.", { From: "2027-01-12" }],
    [{ To: "" }, "Choose a date.", { To: "2027-01-12" }],
  ]) {
    await fillAll(app, wrong);
    await app.tap("Export PDF");
    await app.see(message);
    await fillAll(app, right);
    await app.gone(message);
  }
});

test("six months of a fleet come in numbered parts, and as tables", async () => {
  const { admin, drivers, truck } = await stage.createFleet({
    drivers: Array(6).fill({ logMode: "exempt160" }),
  });
  for (const driver of drivers)
    await sendInspection(driver, truck, { signedAt: "2026-07-13T12:00:00Z", remarks: "=Côté" });
  const app = await openReports(admin);
  await app.tap("Use the last 6 months");
  await app.tap("Export PDF");
  await app.see("This report comes as 2 numbered PDFs");
  const first = await exportPdf(app, "Export part 1 of 2");
  assertIncludes(first.pages[0], ["Audit report, part 1 of 2", "Inspections 5"]);
  assertIncludes((await exportPdf(app, "Export part 2 of 2")).pages[0], [
    "Drivers Sample Driver 6",
    "Inspections 1",
  ]);
  await app.see("All 2 parts are exported.");

  const downloading = app.page.waitForEvent("download");
  await app.tap("Inspections CSV");
  const download = await downloading;
  assert.equal(download.suggestedFilename(), "inspections 2026-07-12 to 2027-01-12.csv");
  const text = await readFile(await download.path(), "utf8");
  assert.match(text, /^\ufeff"Signed",/);
  assert.equal(text.match(/"'=Côté"/g).length, 6);
  await app.fill("From", "2027-01-01");
  await app.gone("All 2 parts");
});

test("a report shows its progress, can be cancelled, and is never short of a photo", async () => {
  const { admin, driver, truck } = await stage.createFleet();
  await sendWithPhotos(driver, truck, at("12 06:00"), STUCK_DOOR, 5);
  await sendWithPhotos(driver, truck, at("12 18:00"), STUCK_DOOR, 3);
  const { faults } = stage.server;
  const app = await openReports(admin);

  const records = faults.stall({ path: /^\/reports(\?|$)/ });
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
