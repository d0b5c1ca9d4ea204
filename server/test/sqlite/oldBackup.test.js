import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { it } from "node:test";
import { fixtureFile, limitedTo, loadDatabase } from "../support/fixtures.js";
import { startServer } from "../support/index.js";
import { runTih } from "../support/process.js";
import { newDatabase, settingsFor } from "../support/suite.js";

it("restores a backup of 0.1.0 over a database of 0.1.0 that was never opened since", async (t) => {
  const { signIn, replies } = JSON.parse(readFileSync(fixtureFile("0.1.0.json")));
  const [backup, database] = [newDatabase(), newDatabase()];
  for (const file of [backup, database]) await loadDatabase(file, fixtureFile("0.1.0.sqlite"));
  const { code, stderr } = await runTih(["restore", backup, "--force"], settingsFor(database));
  assert.equal(code, 0, stderr);

  const server = await startServer({ database });
  t.after(() => server.close());
  const route = "/defects?state=repaired";
  const repaired = await (await server.signIn(signIn)).read(route);
  assert.deepEqual(limitedTo(replies[route], repaired), replies[route]);
});
