import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { DOUBLE_TAP_MS } from "../../mobile/src/components/ui/doubleTap.js";
import { makeJpeg, startServer } from "../../server/test/support/index.js";
import { temporaryFolder } from "../../server/test/support/process.js";
import { eventually } from "../support/app.js";
import { STOP_BUTTON } from "../support/driver.js";
import { ENGINES, openBrowser } from "./engines.js";

/** Runs in the page: the last thing so named that a finger can reach, with its middle. */
function locate(pattern) {
  const nameOf = (element) =>
    element.getAttribute("aria-label") ?? element.alt ?? element.innerText;
  const named = [
    ...document.querySelectorAll("button, input, img, [role=img], [role=checkbox], [role=radio]"),
  ]
    .filter((element) => new RegExp(pattern, "u").test(nameOf(element).replace(/^\W+|\s+$/g, "")))
    .filter((element) => !element.disabled && element.getClientRects().length > 0);
  for (const element of named.reverse()) {
    element.scrollIntoView({ block: "nearest" });
    const { x, y, width, height } = element.getBoundingClientRect();
    const middle = [x + width / 2, y + height / 2].map(Math.round);
    if (element.contains(document.elementFromPoint(...middle))) {
      return { name: nameOf(element), middle, imageWidth: element.naturalWidth };
    }
  }
  return null;
}

function handsOn(browser) {
  const text = () => browser.run(() => document.body.innerText);
  // Found twice in one place, since a sheet slides in.
  const find = ({ source }) =>
    eventually(async () => {
      const found = await browser.run(locate, source);
      await sleep(DOUBLE_TAP_MS);
      assert.ok(found, `/${source}/ is not on screen:\n${await text()}`);
      assert.deepEqual(await browser.run(locate, source), found);
      return found;
    });
  async function tap(pattern) {
    const { name, middle } = await find(pattern);
    await browser.drag([middle]);
    return name;
  }
  return {
    find,
    tap,
    see: (pattern) => eventually(async () => assert.match(await text(), pattern)),
    async fill(label, value) {
      await tap(label);
      await browser.run(() => document.activeElement.select());
      await browser.type(value);
    },
    async draw(pattern) {
      const [x, y] = (await find(pattern)).middle;
      await browser.drag([-60, -20, 20, 60].map((step, turn) => [x + step, y + (turn % 2) * 40]));
    },
  };
}

const photo = join(temporaryFolder(), "photo.jpg");
writeFileSync(photo, await makeJpeg({ width: 2000, height: 1500, orientation: 6 }));

for (const [name, engine] of Object.entries(ENGINES)) {
  test(`${name}: an inspection with a photo is signed offline, shown after a reload, and sent`, async (t) => {
    const server = await startServer({ webRoot: process.env.TIH_WEB_ROOT });
    t.after(server.close);
    const browser = await openBrowser(t, engine);
    const { driver, admin, truck } = await server.createFleet({ vehicles: 1 });
    const { find, tap, see, fill, draw } = handsOn(browser);

    await browser.goto(server.url);
    await fill(/^E-mail$/, driver.email);
    await fill(/^Password$/, driver.password);
    await tap(/^Sign in$/);
    await see(new RegExp(truck.plate));
    await eventually(async () =>
      assert.ok(await browser.run(() => Boolean(navigator.serviceWorker.controller))),
    );
    const outage = server.faults.dropRequest();

    await tap(/^Start Inspection/);
    await fill(/^Odometer/, "412330");
    await fill(/^Place$/, "Milton yard");
    await tap(/^Begin walk-around/);
    await tap(/^Tractor/);
    await tap(/^Save equipment/);
    await tap(/^Horn: Defect/);
    await tap(/^No horn/);
    await browser.choose(photo, () => tap(/^Take photo/));
    await tap(/^Photo 1 of 1$/);
    await tap(/^Mark up/);
    await draw(/^Drawing surface/);
    await tap(/^Done/);
    await tap(/^Close/);
    await tap(/^Save defect/);
    for (let button = ""; !/Then review/.test(button);) {
      button = await tap(STOP_BUTTON);
      if (/^Answer if carried/.test(button)) await tap(/^Dangerous goods: Not carried/);
    }
    await draw(/^Signature pad/);
    await tap(/^Submit/);
    await see(/Signed and locked/);

    await browser.goto(server.url);
    await tap(/^Roadside View/);
    await see(/No horn[^]*412,330 km|412,330 km[^]*No horn/);
    assert.equal((await find(/^Photo 1 of 1, marked up/)).imageWidth, 1200);
    await find(/^Signature of/);

    outage.remove();
    await browser.goto(server.url);
    await eventually(async () => {
      const [defect] = await admin.client.readAll("/defects");
      assert.equal(defect.photoUris.length, 1);
    });
  });
}
