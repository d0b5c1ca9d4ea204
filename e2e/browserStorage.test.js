import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { eventually } from "./support/app.js";
import { inspect } from "./support/driver.js";
import { setUpStage } from "./support/stage.js";

const stage = setUpStage();
const ADVICE = "Add this app to your home screen";

test("after a lost connection to IndexedDB and a failed open, later writes are stored", async () => {
  const { app, stored } = await stage.driverAtHome();
  await app.settled();
  await app.page.evaluate(() => {
    const failOnce = (prototype, name, error) => {
      const real = prototype[name];
      prototype[name] = () => {
        prototype[name] = real;
        throw new DOMException("Connection to Indexed Database server lost.", error);
      };
    };
    failOnce(window.IDBDatabase.prototype, "transaction", "InvalidStateError");
    const { open } = window.IDBFactory.prototype;
    window.IDBFactory.prototype.open = function (name) {
      window.IDBFactory.prototype.open = open;
      const request = open.call(this, `${name}-failing`);
      request.addEventListener("upgradeneeded", (event) => {
        event.stopImmediatePropagation();
        request.transaction.abort();
      });
      return request;
    };
  });
  await inspect(app);
  await eventually(async () => assert.equal((await stored()).length, 1));
});

for (const persists of [false, true]) {
  test(`a browser that answers ${persists} to persistent storage ${persists ? "gets no" : "gets the"} advice while records wait`, async () => {
    const { app } = await stage.driverAtHome();
    await app.installed();
    await app.page.addInitScript(
      (answer) => (navigator.storage.persist = async () => answer),
      persists,
    );
    await app.setOffline(true);
    await app.restart();
    await app.see("Start Inspection");
    assert.equal(await app.count(ADVICE), 0);
    await inspect(app);
    await app.see(/1 pending/);
    assert.equal(await app.count(ADVICE), persists ? 0 : 1);
    await app.setOffline(false);
    await app.gone(ADVICE);
  });
}

test("Share as PDF prints from the page itself, which then holds the report alone until the next tap", async () => {
  const { app } = await stage.driverAtHome({ colorScheme: "dark" });
  await inspect(app);
  await app.tap("Roadside View");
  await app.printed(() => app.tap("Share as PDF"));
  assert.match(await app.page.title(), /^Inspection /);
  const input = await app.page.pdf({ preferCSSPageSize: true, format: "A4" });
  const read = (command, ...flags) => execFileSync(command, flags, { input, encoding: "utf8" });
  const text = read("pdftotext", "-", "-");
  assert.match(text, /Items inspected[^]*37\. /);
  assert.doesNotMatch(text, /Share as PDF/);
  assert.match(read("pdfinfo", "-"), /\(letter\)/);

  await app.tap("Back");
  assert.equal(await app.page.locator("#report-to-print").count(), 0);
  assert.equal(await app.page.title(), "Truck Inspection Hours");
});
