import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { DEFAULT_WEB_ROOT } from "../server/src/http/web.js";
import { makeJpeg } from "../server/test/support/index.js";
import { temporaryFolder } from "../server/test/support/process.js";
import { eventually } from "./support/app.js";
import { addDefect, beginWalkAround, signAndGoHome } from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const webRoot = temporaryFolder();
const filter = (file) => !/\.(br|gz)$/.test(file);
cpSync(process.env.TIH_WEB_ROOT ?? DEFAULT_WEB_ROOT, webRoot, { recursive: true, filter });

const stage = setUpStage({ webRoot });
const NOTE = "Sample: written under the old build";

function rewrite(name, change) {
  const before = readFileSync(join(webRoot, name), "utf8");
  const after = change(before);
  assert.notEqual(after, before);
  writeFileSync(join(webRoot, name), after);
  return [before, after];
}

/** Puts up a build that differs in its title, which it returns. */
function publishBuild() {
  const title = randomUUID();
  const pages = rewrite("index.html", (html) => html.replace(/(?<=<title>)[^<]*/, title));
  const revisions = pages.map((html) => createHash("md5").update(html).digest("hex"));
  rewrite("sw.js", (worker) => worker.replace(...revisions));
  return title;
}

const runs = ({ page }, title) => eventually(async () => assert.equal(await page.title(), title));

/** The tab is brought to the front, and its service worker is replaced. */
const comeBack = ({ page }) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.serviceWorker.oncontrollerchange = () => resolve();
        document.dispatchEvent(new Event("visibilitychange"));
      }),
  );

async function inWalkAround() {
  const { app, stored } = await stage.driverAtHome();
  await app.installed();
  await beginWalkAround(app);
  await addDefect(app, "Horn", "No horn", { note: NOTE, photo: await makeJpeg() });

  async function assertDraftIsWhole() {
    await signAndGoHome(app);
    await eventually(async () => {
      const [{ note, photoUris }] = (await stored())[0].defects;
      assert.deepEqual([note, photoUris.length], [NOTE, 1]);
    });
  }
  return { app, assertDraftIsWhole };
}

test("an open tab waits until the driver is back at Home, then moves with its draft", async () => {
  const { app, assertDraftIsWhole } = await inWalkAround();
  const title = publishBuild();
  await comeBack(app);
  await app.page.waitForTimeout(4500);
  assert.notEqual(await app.page.title(), title);

  await app.tap("Back");
  await runs(app, title);
  await app.tap(/^Resume/);
  await assertDraftIsWhole();
});

test("one reload is enough, and returns to the walk-around", async () => {
  const { app, assertDraftIsWhole } = await inWalkAround();
  const title = publishBuild();
  await app.restart();
  await runs(app, title);
  await assertDraftIsWhole();
});

test("a tab that holds the cache of 0.1.0 is moved by the new service worker", async () => {
  const { app, assertDraftIsWhole } = await inWalkAround();
  await app.page.evaluate(() => caches.open(`workbox-precache-v2-${location.origin}/`));
  const title = publishBuild();
  await app.page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
  await runs(app, title);
  await assertDraftIsWhole();
});
