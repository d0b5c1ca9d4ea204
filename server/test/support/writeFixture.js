import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { toMs } from "@tih/rules";
import {
  sampleDefect,
  sampleEquipment,
  sampleInspection,
  sampleSignature,
} from "@tih/rules/samples";
import { fixtureFile, readTables, saveDatabase } from "./fixtures.js";
import { makeJpeg, startServer } from "./index.js";
import { createPostgresDatabase, startPostgres } from "./postgres.js";
import { temporaryFolder } from "./process.js";

// Run once for each release, with its version. On each engine it writes a database with every kind
// of record, and what the API said of it. It replaces no fixture.

const [release] = process.argv.slice(2);
assert.match(release ?? "", /^\d+\.\d+\.\d+$/, "Give the release's version, such as 1.2.0.");

const time = "2027-01-05T22:00:00.000Z";
const at = (hour) => `2027-01-05T${hour}:00:00.000Z`;

/** Reports, and all that can happen to a defect. Returns the routes of that defect and its photos. */
async function addDefects({ admin, driver, drivers, truck, vehicles }, upload) {
  const inspect = (fields) =>
    upload(driver, "/inspections", sampleInspection({ vehicleId: truck.id, ...fields }));
  const { equipment } = await upload(driver, "/unit-equipment", sampleEquipment(truck, {}, at(10)));
  const photoIds = [randomUUID(), randomUUID()];
  const tire = {
    itemCode: 20,
    defectId: "21-major-a",
    position: { side: "left", axle: 2, wheel: "outer" },
  };
  const first = await inspect({
    signedAt: at(11),
    trailerIds: [vehicles[1].id, "customer:QC:SAMPLE1"],
    units: [{ id: truck.id, equipment }],
    odometerUnit: "mi",
    airTest: { warningPsi: 60, buildUpSeconds: 45, lossPsi: 2, trailers: 2 },
    defects: [
      {
        ...tire,
        note: `<b>&"`,
        photoIds: [photoIds[0]],
        photoMarks: { [photoIds[0]]: sampleSignature },
      },
    ],
  });
  const [{ id }] = first.defects;
  await inspect({ signedAt: at(12), kind: "post", defects: [{ ...tire, continuesDefectId: id }] });
  await upload(
    driver,
    "/defects",
    sampleDefect({ vehicleId: "customer:QC:SAMPLE1", inspectionId: first.id, foundAt: at(15) }),
  );
  await upload(drivers[1], "/countersignatures", {
    inspectionId: first.id,
    signedAt: at(16),
    signature: sampleSignature,
  });

  const covers = (await admin.client.read(`/defects/${id}`)).reports.map((report) => report.id);
  const act = (author, kind, hour, fields) =>
    upload(author, `/defects/${id}/actions`, {
      kind,
      at: at(hour),
      note: `Sample: ${kind}`,
      covers,
      ...fields,
    });
  await act(admin, "waiting", 13);
  await act(admin, "no_repair_needed", 14);
  await act(admin, "reopened", 15);
  await act(driver, "fixed_by_driver", 16, { photoIds: [photoIds[1]] });
  await act(admin, "repaired", 17, {
    doneBy: "Sample Shop",
    doneAt: at(16),
    odometerKm: 412_331,
    parts: "Tire",
    workOrder: "SAMPLE-1",
  });
  for (const [seed, photoId] of photoIds.entries()) {
    await driver.client.uploadPhoto(id, photoId, await makeJpeg({ seed }));
  }
  return [`/defects/${id}`, ...photoIds.map((photoId) => `/defects/${id}/photos/${photoId}`)];
}

async function addHours({ admin, driver }, upload) {
  const own = (route, fields) => upload(driver, route, fields);
  await own("/prior-hours", { recordedAt: at(10), days: [{ date: "2027-01-03", onDutyMin: 300 }] });
  const event = await own("/duty-events", { status: "driving", at: at("08"), location: "Ajax" });
  await own("/duty-events", { status: "driving", at: at("09"), editedFrom: event.id });
  const slip = await own("/duty-events", { status: "sleeper", at: at(10) });
  await own("/duty-events", { editedFrom: slip.id, withdrawn: true, note: "Sample: a slip" });
  await own("/duty-events", { status: "off", at: at(11) });
  const punch = await own("/shift-punches", { inAt: at("01"), outAt: at("02") });
  await own("/shift-punches", { ...punch, outAt: at("03"), keepBoth: true });
  const added = await own("/shift-punches", { inAt: at("04"), outAt: at("05"), addedAt: at(10) });
  await own("/shift-punches", { inAt: at("04"), outAt: at("06"), editedFrom: added.id });
  await own("/day-certifications", {
    date: "2027-01-04",
    certifiedAt: at(12),
    content: { carried: "off", covers: [] },
  });
  await admin.client.must("POST", `/users/${driver.id}/backdatings`, {
    setting: "homeTerminal",
    value: "Ajax yard",
    from: "2027-01-04",
    reason: "Sample: entered wrongly",
  });
}

async function addOfficeWork(fleet, upload) {
  const { admin, drivers, truck } = fleet;
  const change = admin.client.must;
  await fleet.addDriver({ name: "Sample Mechanic", role: "admin", access: "shop" });
  await fleet.addVehicle({ type: "trailer", plate: "SAMPLE1", jurisdiction: "QC" });
  await change("PATCH", `/vehicles/${truck.id}`, { plate: "SAMPLE2" });
  const [exception] = await admin.client.readAll("/exceptions?from=2027-01-01&to=2027-01-05");
  await upload(admin, "/exception-notes", {
    at: at(21),
    note: "Sample: spoke with the driver",
    exception,
  });
  const refusal = { kind: "dutyEvent", label: "Duty status change", at: at(20), reason: "Sample" };
  await upload(drivers[1], "/refusals", refusal);
  const fromWrongClock = { id: randomUUID(), status: "off", at: at(23) };
  await drivers[1].client.post("/duty-events", fromWrongClock, { "x-device-time": at(23) });

  const request = (person) => person.client.must("POST", "/deletion-requests");
  await change("POST", `/deletion-requests/${(await request(drivers[1])).id}/decline`, {
    reason: "Sample",
  });
  await change("POST", `/deletion-requests/${(await request(drivers[2])).id}/complete`);
}

async function writeFixture(database, name, extension) {
  const server = await startServer({ database, clock: () => toMs(time) });
  const fleet = await server.createFleet({
    drivers: [{ name: "Sample Nguyễn", licenceNumber: "SAMPLE-1" }, {}, {}],
    vehicles: [{}, { type: "trailer" }],
    dispatchPhone: "905 555 0100",
  });
  const { admin, driver } = fleet;
  await admin.client.must("PATCH", "/fleet", { handOver: true });

  const uploads = [];
  async function upload(author, route, fields) {
    const body = { id: randomUUID(), ...fields };
    await author.client.must("POST", route, body);
    if (author === driver) uploads.push({ route, body });
    return body;
  }
  const defectRoutes = await addDefects(fleet, upload);
  await addHours(fleet, upload);
  await addOfficeWork(fleet, upload);

  const replies = {};
  for (const route of [
    "/reports?from=2027-01-01&to=2027-01-05",
    `/users/${driver.id}/logs?from=2027-01-03&to=2027-01-05`,
    "/users",
    "/vehicles",
    "/defects?state=open",
    "/defects?state=repaired",
    "/deletion-requests?all=true",
    "/refusals",
    ...defectRoutes,
  ]) {
    const body = await admin.client.read(route);
    replies[route] = Buffer.isBuffer(body) ? body.toString("base64") : body;
  }
  const empty = Object.entries(await readTables(server.db)).filter(([, rows]) => !rows.length);
  await server.close();
  assert.deepEqual(empty, [], "Each table needs a row.");

  await saveDatabase(database, fixtureFile(name + extension));
  const signIn = { email: admin.email, password: admin.password };
  const { refreshToken } = driver.client.session;
  const written = { time, signIn, refreshToken, uploads, replies };
  writeFileSync(fixtureFile(`${name}.json`), `${JSON.stringify(written)}\n`);
}

await writeFixture(path.join(temporaryFolder(), "tih.sqlite"), release, ".sqlite");
const postgres = await startPostgres();
process.on("exit", postgres.remove);
await writeFixture(await createPostgresDatabase(postgres.url), `${release}-postgres`, ".sql");
