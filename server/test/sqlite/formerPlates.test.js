import assert from "node:assert/strict";
import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { toMs } from "@tih/rules";
import Database from "better-sqlite3";
import { startServer } from "../support/index.js";
import { assertReply, idsOf, newDatabase } from "../support/suite.js";

const FIXTURE = path.join(import.meta.dirname, "../fixtures/0.1.0");

it("finds what release 0.1.0 stored: a replaced plate, and a VIN with the letter O", async (t) => {
  const written = JSON.parse(readFileSync(`${FIXTURE}.json`));
  const database = newDatabase();
  copyFileSync(`${FIXTURE}.sqlite`, database);
  const old = new Database(database);
  const { id, plate } = old
    .prepare(`select v.id, plate from vehicles v join inspections on "vehicleId" = v.id`)
    .get();
  old
    .prepare(
      `update vehicles set "unitNumber" = 'T-7', plate = 'NEW77', vin = 'SAMPLEOO000000077',
      search = 'truck t-7 new77 sampleoo000000077' where id = ?`,
    )
    .run(id);
  old.close();

  const server = await startServer({ database, clock: () => toMs(written.time) });
  t.after(() => server.close());
  const admin = await server.signIn(written.signIn);
  for (const typed of [plate, "new-77", "#T7", "SAMPLE00000000077"]) {
    assert.deepEqual(
      idsOf(await admin.readAll(`/vehicles?q=${encodeURIComponent(typed)}`)),
      [id],
      typed,
    );
  }
  const reports = await admin.readAll(`/inspections?vehicleId=${id}`);
  assert.deepEqual(await admin.readAll("/inspections?q=NEW 77"), reports);
  const twin = { unitNumber: "8", plate: "ZZ8", vin: "SAMPLE00000000077", type: "truck" };
  assertReply(await admin.post("/vehicles", twin), 422, { field: "vin" });
});
