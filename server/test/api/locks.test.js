import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { DAY_MS, toIso } from "@tih/rules";
import { sql } from "kysely";
import { makeJpeg } from "../support/index.js";
import { inspect, repair, serverForSuite, upload } from "../support/suite.js";

const server = await serverForSuite();
const { db } = server;
const fleet = await server.createFleet();
const now = toIso(Date.now());
const daysAgo = (days) => toIso(Date.now() - days * DAY_MS);
const LOCKED = /signed record cannot be changed/;

const [defect] = (await inspect(fleet, { defects: [{}], trailerIds: ["customer:ON:LOCK1"] }))
  .defects;
await fleet.driver.client.uploadPhoto(defect.id, randomUUID(), await makeJpeg());
await repair(fleet, defect.id);
await upload(fleet.driver, "/duty-events", { status: "off", at: now });
await upload(fleet.driver, "/shift-punches", { inAt: now, outAt: now });
await upload(fleet.driver, "/day-certifications", { date: "2026-01-01", certifiedAt: now });
await upload(fleet.driver, "/prior-hours", {
  recordedAt: now,
  days: [{ date: "2026-01-01", onDutyMin: 1 }],
});

const change = (table, id, values) =>
  db.updateTable(table).set(values).where("id", "=", id).execute();
const erase = (table, id) => db.deleteFrom(table).where("id", "=", id).executeTakeFirst();

// prettier-ignore
const TABLES = [
  "inspections", "inspectionTrailers", "defects", "photos", "dutyEvents", "shiftPunches",
  "dayCertifications", "priorHours", "defectActions", "defectActionReports",
];

describe("the database itself", () => {
  for (const table of TABLES) {
    it(`refuses to change any column of ${table}, or to delete a young row`, async () => {
      const row = await db.selectFrom(table).selectAll().executeTakeFirstOrThrow();
      // The first is computed, and the others only group and order defects for lists.
      const { urgency, alertId, unitId, fault, progress, closedAt, isNews, ...signed } = row;
      for (const [column, value] of Object.entries(signed)) {
        const other =
          typeof value === "number" ? value + 1 : Buffer.isBuffer(value) ? Buffer.from("1") : "1";
        await assert.rejects(db.updateTable(table).set(column, other).execute(), LOCKED, column);
      }
      await assert.rejects(db.deleteFrom(table).execute(), LOCKED);
      if (process.env.TIH_TEST_POSTGRES) {
        await assert.rejects(sql`truncate ${sql.table(table)} cascade`.execute(db), LOCKED);
      }
    });
  }

  it("lets no defect be closed without an action that names it", async () => {
    const [{ id }] = (await inspect(fleet, { defects: [{}] })).defects;
    await assert.rejects(change("defects", id, { severity: "minor" }), LOCKED);
    await assert.rejects(change("defects", id, { state: "repaired", repairedAt: now }), LOCKED);
    await repair(fleet, id);
    await assert.rejects(change("defects", id, { state: "open", repairedAt: null }), LOCKED);
  });

  it("lets a report be erased after its retention, whole and not in part", async () => {
    const report = async (days, defects) => inspect(fleet, { signedAt: daysAgo(days), defects });
    const repaired = async (days) => {
      const record = await report(900, [{}]);
      await repair(fleet, record.defects[0].id, { repairedAt: daysAgo(days) });
      return record;
    };
    for (const young of [await report(180), await report(900, [{}]), await repaired(729)]) {
      await assert.rejects(erase("inspections", young.id), LOCKED);
    }
    const old = await repaired(732);
    await assert.rejects(erase("defects", old.defects[0].id), LOCKED);
    for (const { id } of [old, await report(185)])
      assert.equal((await erase("inspections", id)).numDeletedRows, 1n);
    assert.equal((await fleet.admin.client.get(`/defects/${old.defects[0].id}`)).status, 404);
  });
});
