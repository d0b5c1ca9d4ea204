import assert from "node:assert/strict";
import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { toMs } from "@tih/rules";
import { createClient, startServer } from "../support/index.js";
import { assertReply, inspect, newDatabase } from "../support/suite.js";

const FOLDER = path.join(import.meta.dirname, "../fixtures");
const releases = readdirSync(FOLDER).flatMap((file) => /^(.*)\.sqlite$/.exec(file)?.[1] ?? []);
assert.ok(releases.length > 0);

/** `actual` less the fields that `expected` lacks, since a later release may add some. */
function limitedTo(expected, actual) {
  if (!expected || !actual || typeof expected !== "object") return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => limitedTo(expected[index], item));
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, limitedTo(expected[key], actual[key])]),
  );
}

for (const release of releases) {
  it(`reads whole a database of release ${release}, and carries on with it`, async (t) => {
    const written = JSON.parse(readFileSync(path.join(FOLDER, `${release}.json`)));
    const database = newDatabase();
    copyFileSync(path.join(FOLDER, `${release}.sqlite`), database);
    const server = await startServer({ database, clock: () => toMs(written.time) });
    t.after(() => server.close());

    const admin = await server.signIn(written.signIn);
    for (const [route, expected] of Object.entries(written.replies)) {
      const body = await admin.read(route);
      assert.deepEqual(
        Buffer.isBuffer(body) ? body.toString("base64") : limitedTo(expected, body),
        expected,
      );
    }

    const client = createClient(server.url, { refreshToken: written.refreshToken });
    await client.refresh();
    for (const { route, body } of written.uploads) assertReply(await client.post(route, body), 409);
    const [truck] = (await client.read("/sync/bootstrap")).vehicles;
    await inspect({ driver: { client }, truck });
  });
}
