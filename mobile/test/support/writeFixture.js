import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import * as rules from "@tih/rules";
import { sampleEquipment, sampleInspection, sampleSignature } from "@tih/rules/samples";
import { saveDatabase } from "../../../server/test/support/fixtures.js";
import { makeJpeg, startServer } from "../../../server/test/support/index.js";
import { temporaryFolder } from "../../../server/test/support/process.js";
import { addAction } from "../../src/storage/alerts.js";
import { saveEquipment } from "../../src/storage/equipment.js";
import { fleetData } from "../../src/storage/views.js";
import { inspect, logHours, recordDefect, reportRoadDefect } from "./driver.js";
import { describeDisk, fixtureFile } from "./fixtures.js";
import { createPhone } from "./phone.js";

// Run once for each release, with its version. It writes a driver's phone and an admin's that hold
// every kind of record unsent, and their server's database. It replaces no fixture.

const [release] = process.argv.slice(2);
assert.match(release ?? "", /^\d+\.\d+\.\d+$/, "Give the release's version, such as 1.2.0.");

const time = "2027-01-05T11:00:00.000Z";
const now = rules.toMs(time);
const folder = temporaryFolder();
const database = path.join(folder, "tih.sqlite");
const server = await startServer({ database, clock: () => now });
const fleet = await server.createFleet({ vehicles: [{}, {}] });
const [truck, otherTruck] = fleet.vehicles;
const [driver, admin] = [0, 1].map(() => createPhone(server, { startsAt: now }));

let seed = 0;
const photos = async () => [await makeJpeg({ width: 16, height: 12, seed: (seed += 1) })];
const add = ({ core }, entity, fields) => core.records.add(entity, { id: core.newId(), ...fields });

async function act(phone, defect, kind, note) {
  const photoIds = [];
  await phone.core.photos.addToForm(0, (id) => photoIds.push(id), photos);
  await addAction(phone.core, defect, { kind, note, photoIds });
}

// With a signal. Another driver has used the phone before.
await fleet.admin.client.must("PATCH", "/fleet", { handOver: true });
await fleet.drivers[1].client.must(
  "POST",
  "/inspections",
  sampleInspection({ vehicleId: otherTruck.id, signedAt: now }),
);
for (const phone of [driver, admin]) await phone.restart();
await driver.signIn(fleet.drivers[1]);
await driver.core.account.switchDriver();
await driver.signIn(fleet.driver);
const sent = await inspect(driver, truck, {
  defects: [
    { note: "Sample: sent", photos: await photos() },
    { itemCode: 8, defectId: "16-minor-a" },
  ],
});
await driver.sendNow();
await admin.signIn(fleet.admin);

// With none.
server.faults.dropRequest();
await act(admin, sent.defects[0], "repaired", "Sample: unsent repair");
await add(admin, "exceptionNote", {
  at: time,
  note: "Sample: spoke with the driver",
  exception: {
    id: "sample",
    kind: "uncertified_log",
    date: "2027-01-04",
    driverId: fleet.driver.id,
  },
});
const request = { id: admin.core.newId(), at: time };
for (const entity of ["deletionRequest", "deletionWithdrawal"]) await add(admin, entity, request);

await act(driver, sent.defects[1], "fixed_by_driver", "Sample: new fuse");
await saveEquipment(driver.core, truck, sampleEquipment(truck).equipment);
const position = { side: "left", axle: 2, wheel: "outer" };
const unsent = await inspect(driver, truck, {
  defects: [{ itemCode: 20, defectId: "21-minor-a", position, photos: await photos() }],
});
await reportRoadDefect(driver, unsent, { itemCode: 4, defectId: "19-major-a" });
const { currentReports } = fleetData(driver.state().fleets, driver.session());
const { report } = currentReports.find(({ vehicleId }) => vehicleId === otherTruck.id);
await add(driver, "countersignature", {
  inspectionId: report.id,
  unitIds: [otherTruck.id],
  signedAt: time,
  signature: sampleSignature,
  report,
});

await logHours(driver, "priorHours");
const event = await logHours(driver, "dutyEvent");
await logHours(driver, "dutyEvent", { editedFrom: event.id, withdrawn: true, note: "Sample" });
const punch = await logHours(driver, "shiftPunch", { inAt: "2027-01-05T09:00:00.000Z" });
await logHours(driver, "shiftPunch", { ...punch, outAt: time });
await logHours(driver, "shiftPunch", {
  inAt: "2027-01-05T08:00:00.000Z",
  outAt: time,
  editedFrom: punch.id,
});
await logHours(driver, "dayCertification", {
  date: "2027-01-04",
  content: { carried: "off", covers: [] },
});

const { drafts } = driver.core;
await drafts.startRoadDefect(unsent, unsent.units[0]);
await recordDefect(driver.core, "road", {
  itemCode: 26,
  defectId: "11-minor-a",
  photos: await photos(),
});
await drafts.startInspection({
  units: [rules.toUnit(truck)],
  kind: "post",
  odometerKm: 412_400,
  location: "Milton yard",
});
await drafts.change("inspection", (draft) => rules.markItem(draft, 1, "ok", now));
await drafts.change("inspection", (draft) =>
  rules.recordAirReading(draft, [], { name: "warningPsi", value: 60 }, driver.core.newId(), now),
);
const marked = await recordDefect(driver.core, "inspection", {
  itemCode: 29,
  defectId: "21-minor-a",
  position: { ...position, side: "right" },
  note: "Sample: in the draft",
  photos: await photos(),
});
await driver.core.photos.mark(
  "inspection",
  marked,
  drafts.get("inspection").defects[0].photoIds[0],
  sampleSignature,
);

const phones = {};
const kinds = new Set();
for (const [name, phone] of Object.entries({ driver, admin })) {
  await phone.settle();
  await phone.core.store.save();
  const openDefectIds = phone
    .openDefects()
    .map(({ id }) => id)
    .sort();
  phones[name] = { pending: phone.pending(), openDefectIds, disk: describeDisk(phone.disk) };
  for (const { entity } of phone.queue()) kinds.add(entity);
  await phone.kill();
}
await server.close();
// Only 0.1.0 queued a "repair".
assert.deepEqual(
  Object.keys(rules.RECORD_KINDS).filter((kind) => !kinds.has(kind)),
  ["repair"],
);

const copy = path.join(folder, "copy.sqlite");
await saveDatabase(database, copy);
writeFileSync(fixtureFile(`${release}.sqlite.gz`), gzipSync(readFileSync(copy)), { flag: "wx" });
const { email, password } = fleet.admin;
const written = { time, url: server.url, signIn: { email, password }, phones };
writeFileSync(fixtureFile(`${release}.json`), `${JSON.stringify(written)}\n`);
