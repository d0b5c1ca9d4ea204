import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { startServer } from "../../../server/test/support/index.js";
import { TABLES } from "../../src/storage/tables.js";
import { sign } from "../support/driver.js";
import { createPhone } from "../support/phone.js";

// Sample data, stored as format 1 stores it. Phones hold this format, so the file never changes: a
// new format gets a file of its own.
const STORED = readFileSync(new URL("../fixtures/storage-1.json", import.meta.url), "utf8");

/** Puts the fixture on a phone, with its server, fleet, driver and truck renamed to these. */
function install(phone, server, fleet) {
  const { rows } = JSON.parse(STORED);
  const rowIn = (table) => JSON.parse(Object.entries(rows).find(([key]) => key.includes(table))[1]);
  const session = rowIn("/session/");
  const renamed = JSON.parse(
    STORED.replaceAll(session.server, server.url)
      .replaceAll(session.fleet.id, fleet.id)
      .replaceAll(session.user.id, fleet.driver.id)
      .replaceAll(rowIn("/fleets/").vehicles[0].id, fleet.truck.id),
  );
  phone.disk.rows = new Map(Object.entries(renamed.rows));
  for (const [id, base64] of Object.entries(renamed.photos)) {
    phone.disk.photos.set(id, Buffer.from(base64, "base64"));
  }
  const { accessToken, refreshToken } = fleet.driver.client.session;
  phone.disk.tokens = { owner: `${server.url}|${fleet.driver.id}`, accessToken, refreshToken };
  return renamed.photos;
}

test("a phone's storage in format 1 opens whole, and what it holds is sent", async (t) => {
  const startsAt = Date.parse("2027-01-04T13:00:00Z");
  const server = await startServer({ clock: () => startsAt });
  t.after(server.close);
  const fleet = await server.createFleet();
  const phone = createPhone(server, { startsAt });
  const photos = install(phone, server, fleet);

  await phone.open();
  const rowCounts = TABLES.map((table) => [table, Object.keys(phone.state()[table]).length]);
  assert.deepEqual(Object.fromEntries(rowCounts), {
    session: 1,
    accounts: 0,
    records: 9,
    drafts: 1,
    heldPhotos: 0,
    rigs: 1,
    fleets: 1,
    editions: 1,
    damaged: 1,
  });
  assert.deepEqual([phone.isSignedIn(), phone.block(), phone.pending()], [true, null, 8]);
  assert.deepEqual(
    phone.inspections().map(({ status }) => status),
    ["signed", "synced"],
  );
  assert.equal(phone.openDefects().length, 1);

  await phone.core.start();
  await sign(phone.core);
  await phone.settle();
  assert.equal(phone.pending(), 0);

  const { client } = fleet.driver;
  const stored = await client.read("/sync/bootstrap");
  const defects = stored.inspections.flatMap((it) => [...it.defects, ...it.laterDefects]);
  assert.deepEqual(defects.map(({ note }) => note).sort(), [
    "Sample: in the draft",
    "Sample: on the road",
    // This server never had it, so the phone sends it again.
    "Sample: sent before",
    "Sample: unsent",
  ]);
  const arrived = {};
  for (const { photoIds, photoUris } of defects) {
    for (const [index, id] of photoIds.entries()) {
      arrived[id] = (await client.read(photoUris[index])).toString("base64");
    }
  }
  assert.deepEqual(arrived, photos);
  const hours = [
    stored.dutyEvents,
    stored.shiftPunches,
    stored.dayCertifications,
    stored.priorHours,
  ];
  assert.deepEqual(
    hours.map((list) => list.length),
    [2, 1, 1, 1],
  );
  assert.ok(stored.shiftPunches[0].outAt);
});
