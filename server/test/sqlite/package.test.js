import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readdirSync, symlinkSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { sampleInspection } from "@tih/rules/samples";
import product from "../../../package.json" with { type: "json" };
import workspace from "../../package.json" with { type: "json" };
import { createClient } from "../support/index.js";
import { serveTih, temporaryFolder } from "../support/process.js";

const ROOT = path.join(import.meta.dirname, "../../..");

/** Unpacks `npm pack`'s tarball. To spare a download, its dependencies are links to ours. */
function installPacked(folder) {
  execFileSync("npm", ["pack", "--pack-destination", folder], { cwd: ROOT, stdio: "pipe" });
  execFileSync("tar", ["-xzf", readdirSync(folder)[0]], { cwd: folder });
  for (const name of Object.keys(product.dependencies)) {
    const link = path.join(folder, "package/node_modules", name);
    if (product.bundleDependencies.includes(name) || existsSync(link)) continue;
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.join(ROOT, "node_modules", name), link);
  }
  return path.join(folder, "package", product.bin.tih);
}

describe("the packed product", () => {
  it("depends on all that the server does", () => {
    assert.deepEqual(product.dependencies, workspace.dependencies);
  });

  it("serves the API and the app from outside the checkout", async (t) => {
    const cwd = temporaryFolder();
    const server = await serveTih({}, { args: ["--demo"], command: [installPacked(cwd)], cwd });
    t.after(() => server.stop());
    const [, email, password] = / (driver@\S+) +(\S+)/.exec(server.output.stdout);
    const client = await createClient(server.url).signIn({ email, password });

    const [, script] = /<script src="([^"]+)"/.exec(await client.read("/"));
    for (const file of [script, "/sw.js"]) assert.equal((await client.get(file)).status, 200);
    const record = sampleInspection({ vehicleId: client.session.user.assignedVehicleId });
    assert.equal((await client.post("/inspections", record)).status, 201);
  });
});
