import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { brotliCompressSync } from "node:zlib";
import { temporaryFolder } from "../support/process.js";
import { assertReply, serverForSuite } from "../support/suite.js";

const folder = temporaryFolder();
const webRoot = path.join(folder, "dist");
mkdirSync(path.join(webRoot, "_expo"), { recursive: true });
for (const [file, content] of Object.entries({
  "secret.txt": "outside",
  "dist/index.html": "<!doctype html><title>App</title>",
  "dist/sw.js": "// worker",
  "dist/_expo/app-1a2b.js": "// bundle",
  "dist/_expo/app-1a2b.js.br": brotliCompressSync("// bundle"),
})) {
  writeFileSync(path.join(folder, file), content);
}
const { anonymous } = await serverForSuite({ webRoot });
const unbuilt = await serverForSuite({ webRoot: path.join(folder, "missing") });

describe("the browser app", () => {
  it("is served with a policy that allows only its own scripts, and works without TLS", async () => {
    const { body, headers } = await anonymous.get("/");
    assert.match(String(body), /<title>App/);
    const policy = headers.get("content-security-policy").split(";");
    assert.ok(policy.includes("script-src 'self'") && policy.includes("frame-ancestors 'none'"));
    assert.ok(!policy.includes("upgrade-insecure-requests"));
  });

  it("is cached for good only where its file names are hashed", async () => {
    const caching = async (file) => (await anonymous.get(file)).headers.get("cache-control");
    assert.match(await caching("/_expo/app-1a2b.js"), /immutable/);
    for (const file of ["/", "/sw.js", "/_expo/gone.js"])
      assert.doesNotMatch((await caching(file)) ?? "", /max-age/);
    assert.deepEqual([await caching("/sw.js"), await caching("/health")], ["no-cache", "no-store"]);
  });

  it("is sent precompressed to a browser that takes it", async () => {
    const { body, headers } = await anonymous.get("/_expo/app-1a2b.js", {
      "accept-encoding": "br",
    });
    assert.deepEqual([headers.get("content-encoding"), String(body)], ["br", "// bundle"]);
    assert.match(headers.get("vary"), /accept-encoding/i);
  });

  it("gives nothing from outside its folder, and a JSON error for what is not there", async () => {
    for (const file of ["/..%2fsecret.txt", "/%zz", "/a%00b"]) {
      const { status, body } = await anonymous.get(file);
      assert.ok(status >= 400 && status < 500 && body.code, file);
    }
    assertReply(await anonymous.get("/nowhere"), 404, { code: "not_found" });
  });

  it("says how to build it when it is not built, while the API works", async () => {
    assert.match((await unbuilt.anonymous.get("/")).body.message, /npm run build/);
    assertReply(await unbuilt.anonymous.get("/health"), 200);
  });
});
