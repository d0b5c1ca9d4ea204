import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";
import { DOUBLE_TAP_MS } from "../../mobile/src/components/ui/doubleTap.js";
import { START_DELAY_MS } from "../../mobile/src/core.js";

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESK = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };

const TIMEOUT_MS = 20_000;
const AXE = createRequire(import.meta.url).resolve("axe-core/axe.min.js");

/** Polls until `check` stops throwing. */
export async function eventually(check) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/**
 * The built app in a browser profile of its own, driven as a user would: by what is on screen.
 * `time` starts a clock that `page.clock` controls. Other options are Playwright's for a context.
 */
export async function openApp(browser, url, { time, ...options } = {}) {
  // Far from Ontario, to show up any use of the device's zone.
  const context = await browser.newContext({ timezoneId: "Asia/Tokyo", ...PHONE, ...options });
  if (time) await context.clock.install({ time });
  return openAppIn(context, url);
}

/** Runs in the page. Installing the app is a quarter of a test's work, so it waits to be asked for. */
function holdInstall() {
  if (!navigator.serviceWorker) return;
  const asked = new Promise((resolve) => (window.install = resolve));
  const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
  navigator.serviceWorker.register = (script) => asked.then(() => register(script));
}

/**
 * Runs in the page. A test is quicker than any thumb, so the app would take its clicks for double
 * taps. Each is therefore dated `gapMs` further ahead, unless `doubleTap` says that it is a bounce.
 */
function spaceClicks(gapMs) {
  let aheadMs = 0;
  const redate = (event) => {
    if (!window.isBouncing) aheadMs += gapMs;
    Object.defineProperty(event, "timeStamp", { value: event.timeStamp + aheadMs });
  };
  window.addEventListener("click", redate, true);
}

export async function openAppIn(context, url) {
  context.setDefaultTimeout(TIMEOUT_MS);
  const page = await context.newPage();
  const errors = [];
  page.on("pageerror", (error) => errors.push(error));
  const requests = { begun: 0, ended: 0 };
  page.on("request", () => (requests.begun += 1));
  page.on("requestfinished", () => (requests.ended += 1));
  page.on("requestfailed", () => (requests.ended += 1));
  await page.addInitScript(spaceClicks, DOUBLE_TAP_MS);
  await page.addInitScript(holdInstall);
  await page.goto(url);

  const visible = (locator) => locator.filter({ visible: true });
  // A string must be the whole name; the last match is the one in the topmost sheet.
  const control = (name) =>
    ["button", "checkbox", "radio"]
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((all, next) => all.or(next))
      .last();

  const app = {
    page,
    context,
    errors,
    taps: 0,
    control,
    field: (label) => visible(page.getByLabel(label, { exact: true })).last(),
    see: (text) => visible(page.getByText(text)).first().waitFor(),
    gone: (text) => visible(page.getByText(text)).first().waitFor({ state: "hidden" }),
    count: (text) => visible(page.getByText(text)).count(),
    fill: (label, value) => app.field(label).fill(value),
    setOffline: (offline) => context.setOffline(offline),

    /** One tap on a control's name or on a locator. */
    async tap(target) {
      app.taps += 1;
      await (target.click ? target : control(target)).click();
    },

    /** A finger that lands twice on the same spot, whatever is there the second time. */
    async doubleTap(target, apartMs = 150) {
      const locator = target.click ? target : control(target);
      await sleep(DOUBLE_TAP_MS);
      await locator.click({ trial: true });
      const { x, y, width, height } = await locator.boundingBox();
      const spot = { x: x + width / 2, y: y + height / 2, button: "left", clickCount: 1 };
      const input = await context.newCDPSession(page);
      await page.evaluate(() => (window.isBouncing = true));
      // Each touch carries its own time, as a real one does, however busy the machine is.
      const start = Date.now();
      for (const after of [0, apartMs]) {
        await sleep(start + after - Date.now());
        for (const type of ["mousePressed", "mouseReleased"]) {
          const timestamp = (start + after) / 1000;
          await input.send("Input.dispatchMouseEvent", { ...spot, type, timestamp });
        }
      }
      await input.detach();
      await page.evaluate(() => (window.isBouncing = false));
    },

    async signIn({ email, password }) {
      await app.fill("E-mail", email);
      await app.fill("Password", password);
      await app.tap("Sign in");
    },

    /** Opens an entry of the drawer, or of the sidebar at a desk. */
    async menu(entry) {
      if (page.viewportSize().width < 900) await app.tap("Menu");
      await app.tap(page.getByRole("navigation").getByRole("button", { name: entry, exact: true }));
    },

    /** Waits until the app can start with no network. */
    async installed() {
      await page.evaluate(() => window.install());
      await page.waitForFunction(() => navigator.serviceWorker.controller);
    },

    /**
     * Waits out the app's own syncing. Call it before changing the server behind the app's back, or
     * the app may find the change itself and take away the control that the test taps next.
     */
    async settled() {
      for (let before; before !== requests.begun || requests.ended < requests.begun;) {
        before = requests.begun;
        await page.evaluate(
          (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
          START_DELAY_MS,
        );
        await app.storedRows();
      }
    },

    /** Starts the app afresh, as after a kill. A read of IndexedDB waits for the writes before it. */
    async restart() {
      await app.storedRows();
      await app.storedRows();
      await page.goto(url);
    },

    /** Everything in the app's key-value storage, as `[key, text]` pairs. */
    storedRows: () =>
      page.evaluate(async () => {
        const done = (request) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const store = (await done(indexedDB.open("tih"))).transaction("rows").objectStore("rows");
        const [keys, texts] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
        return keys.map((key, index) => [key, texts[index]]);
      }),

    /** The HTML that `action` sends to the print dialog. */
    async printed(action) {
      await page.evaluate(() => {
        window.printedHtml = null;
        const { prototype } = window.DOMParser;
        const parse = prototype.parseFromString;
        prototype.parseFromString = function (html, type) {
          window.print = () => (window.printedHtml = html);
          return parse.call(this, html, type);
        };
      });
      await action();
      return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
    },

    /** Fails on any finding of axe on what is now shown. */
    async assertAccessible() {
      await page.evaluate(() =>
        Promise.all(
          document
            .getAnimations()
            .filter((animation) => animation.effect.getTiming().iterations === 1)
            .map((animation) => animation.finished),
        ),
      );
      if (await page.evaluate(() => !window.axe)) await page.evaluate(await readFile(AXE, "utf8"));
      const violations = await page.evaluate(
        async () => (await window.axe.run({ resultTypes: ["violations"] })).violations,
      );
      assert.deepEqual(
        violations.map(
          ({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join("\n")}`,
        ),
        [],
      );
    },
  };
  return app;
}
