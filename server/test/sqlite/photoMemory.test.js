import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { it } from "node:test";
import { makeJpeg } from "../support/index.js";
import { serveTih, temporaryFolder } from "../support/process.js";
import { inspect, newDatabase, seedFleet, settingsFor, statusesOf } from "../support/suite.js";

const AT_ONCE = 6;
const linuxOnly = { skip: process.platform !== "linux" };

it("24-megapixel uploads at once keep the server under 500 MB", linuxOnly, async (t) => {
  const [database, TMPDIR] = [await newDatabase(), temporaryFolder()];
  const server = await serveTih({ ...settingsFor(database), TMPDIR });
  t.after(() => server.stop());
  const fleet = await seedFleet(database, server.url);
  const { defects } = await inspect(fleet, { defects: Array(AT_ONCE).fill({}) });
  const sideways = await makeJpeg({ width: 6000, height: 4000, orientation: 6 });

  const replies = await Promise.all(
    defects.map(({ id }) => fleet.driver.client.uploadPhoto(id, randomUUID(), sideways)),
  );
  assert.deepEqual(statusesOf(replies), Array(AT_ONCE).fill(201));
  const peak = server.peakMemoryMb();
  assert.ok(peak < 500, `The peak was ${peak} MB`);
  await server.stop();
  assert.deepEqual(readdirSync(TMPDIR), []);
});
