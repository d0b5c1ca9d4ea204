import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { toMs } from "@tih/rules";
import { sampleDefect, sampleInspection } from "@tih/rules/samples";
import { sql } from "kysely";
import manifest from "../../package.json" with { type: "json" };
import { makeJpeg, startServer } from "./index.js";

// Run once for each release: it writes a database with every kind of record, and what the API
// said of it. Fixtures of earlier releases stay as they are.

const base = path.join(import.meta.dirname, `../fixtures/${manifest.version}`);
const time = "2027-01-05T22:00:00.000Z";
const at = (hour) => `2027-01-05T${hour}:00:00.000Z`;

const server = await startServer({ clock: () => toMs(time) });
const fleet = await server.createFleet({
  drivers: [{ name: "Sample Nguyễn", licenceNumber: "SAMPLE-1" }, {}],
  vehicles: [{}, { type: "trailer" }],
  dispatchPhone: "905 555 0100",
});
const { admin, driver, truck } = fleet;

const uploads = [];
async function upload(route, fields) {
  const body = { id: randomUUID(), ...fields };
  await driver.client.must("POST", route, body);
  uploads.push({ route, body });
  return body;
}
const inspect = (fields) =>
  upload("/inspections", sampleInspection({ vehicleId: truck.id, ...fields }));

const photoId = randomUUID();
const first = await inspect({
  signedAt: at(11),
  trailerIds: [fleet.vehicles[1].id, "customer:QC:SAMPLE1"],
  defects: [{ note: `<b>&"`, photoIds: [photoId] }],
});
const [defect] = first.defects;
await driver.client.uploadPhoto(defect.id, photoId, await makeJpeg());
await inspect({ signedAt: at(20), kind: "post", defects: [{ continuesDefectId: defect.id }] });
await admin.client.must("PATCH", `/defects/${defect.id}`, {
  state: "repaired",
  repairNote: "New hose",
});
await upload(
  "/defects",
  sampleDefect({ vehicleId: truck.id, inspectionId: first.id, foundAt: at(15) }),
);
const event = await upload("/duty-events", { status: "driving", at: at(12), location: "Ajax" });
await upload("/duty-events", { status: "driving", at: at(13), editedFrom: event.id });
await upload("/shift-punches", { inAt: at("01"), outAt: at("02") });
await upload("/shift-punches", { inAt: at("03"), outAt: at("04"), addedAt: at(10) });
await upload("/day-certifications", { date: "2027-01-04", certifiedAt: at(12) });
await upload("/prior-hours", {
  recordedAt: at(10),
  days: [{ date: "2027-01-03", onDutyMin: 300 }],
});
const deletion = await fleet.drivers[1].client.must("POST", "/deletion-requests");
await admin.client.must("POST", `/deletion-requests/${deletion.id}/complete`);

const replies = {};
for (const route of [
  "/reports?from=2027-01-01&to=2027-01-05",
  "/users",
  "/vehicles",
  "/defects?state=open",
  "/defects?state=repaired",
  "/deletion-requests",
  `/defects/${defect.id}/photos/${photoId}`,
]) {
  const body = await admin.client.read(route);
  replies[route] = Buffer.isBuffer(body) ? body.toString("base64") : body;
}

await sql`vacuum into ${`${base}.sqlite`}`.execute(server.db);
const signIn = { email: admin.email, password: admin.password };
const { refreshToken } = driver.client.session;
writeFileSync(
  `${base}.json`,
  `${JSON.stringify({ time, signIn, refreshToken, uploads, replies })}\n`,
);
await server.close();
