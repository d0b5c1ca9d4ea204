import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, describe, it } from "node:test";
import { createClient } from "../support/index.js";
import { assertHolds, startLoad } from "../support/load.js";
import { runTih, serveTih, temporaryFolder } from "../support/process.js";
import { newDatabase, seedFleet, settingsFor } from "../support/suite.js";

const database = newDatabase();
const settings = settingsFor(database);
const server = await serveTih(settings);
after(() => server.stop());
const fleet = await seedFleet(database, server.url);
const file = path.join(temporaryFolder(), "monday.sqlite");

const load = await startLoad(fleet);
const acknowledgedBefore = await load.more(100);
const backup = await runTih(["backup", file], settings);
await load.stop();

async function assertRestored(restoredSettings) {
  const restored = await serveTih(restoredSettings);
  try {
    await assertHolds(await createClient(restored.url).signIn(fleet.admin), acknowledgedBefore);
  } finally {
    await restored.stop();
  }
}

async function assertRefused(args, withSettings, message) {
  const { code, stderr } = await runTih(args, withSettings);
  assert.equal(code, 1);
  assert.match(stderr, message);
}

describe("a backup made under load", () => {
  it("is one file, and fails no upload", () => {
    assert.deepEqual([backup.code, load.failures], [0, []]);
    assert.deepEqual(readdirSync(path.dirname(file)), ["monday.sqlite"]);
  });

  it("restores every record and photo into an empty folder", async () => {
    const empty = { TIH_DATA: path.join(temporaryFolder(), "new") };
    assert.equal((await runTih(["restore", file], empty)).code, 0);
    await assertRestored(empty);
  });

  it("overwrites nothing unasked, and nothing that is in use", async () => {
    await assertRefused(["backup", file], settings, /exists\. --force/);
    await assertRefused(["backup", database, "--force"], settings, /the database itself/);
    await assertRefused(["restore", file], settings, /holds data already\. --force/);
    await assertRefused(["restore", file, "--force"], settings, /in use/);
  });

  it("replaces a damaged database when asked, and keeps that beside it", async () => {
    const TIH_DATA = temporaryFolder();
    writeFileSync(path.join(TIH_DATA, "tih.sqlite"), "What the failing disk left of the database.");
    const { stdout } = await runTih(["restore", file, "--force"], { TIH_DATA });
    assert.match(readFileSync(/kept as (.*)/.exec(stdout)[1], "utf8"), /failing disk/);
    await assertRestored({ TIH_DATA });
  });

  it("is refused if it was cut short", async () => {
    const TIH_DATA = temporaryFolder();
    const half = path.join(temporaryFolder(), "half.sqlite");
    writeFileSync(half, readFileSync(file).subarray(0, 200_000));
    await assertRefused(["restore", half], { TIH_DATA }, /not a whole backup/);
    assert.deepEqual(readdirSync(TIH_DATA), []);
  });
});
