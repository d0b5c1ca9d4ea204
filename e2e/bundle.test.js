import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { filesUnder } from "../scripts/run.js";
import { DEFAULT_WEB_ROOT } from "../server/src/http/web.js";

// One such character makes a browser hold the whole script at two bytes each, which slows its start.
test("the bundle has no character outside Latin-1", () => {
  const folder = join(process.env.TIH_WEB_ROOT ?? DEFAULT_WEB_ROOT, "_expo");
  const scripts = filesUnder(folder).filter((file) => file.endsWith(".js"));
  assert.ok(scripts.length > 0);
  for (const script of scripts) {
    const text = readFileSync(script, "utf8");
    const at = text.search(/[\u0100-\uffff]/);
    assert.equal(at, -1, `Write it as an escape: ${text.slice(at - 40, at + 40)}`);
  }
});
