import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { eventually } from "./app.js";
import { setUpStage } from "./stage.js";

/** "12 06:30" is that day of January 2027 in Toronto. A full ISO time stays as it is. */
export const at = (when) =>
  new Date(when.includes("T") ? when : `2027-01-${when.replace(" ", "T")}-05:00`).toISOString();

/** A stage on which the server and the phones share a clock that only the test moves. */
export function setUpHours() {
  let time = Date.now();
  const stage = setUpStage({ clock: () => time });

  async function openPhone(driver, options) {
    const app = await stage.open(null, { time, ...options });
    await app.context.clock.setFixedTime(time);
    await app.signIn(driver);
    await app.see("Truck 101");
    return Object.assign(app, {
      setTime(when) {
        time = Date.parse(at(when));
        return app.context.clock.setFixedTime(time);
      },
    });
  }

  /** `log` is `[when, status]` pairs and `punches` is `[in, out]` pairs that the server already has. */
  async function begin(when, { log = [], punches = [], phone, ...fields } = {}) {
    time = Date.parse(at(when));
    const fleet = await stage.createFleet({ drivers: [fields], vehicles: 1 });
    const { driver, admin } = fleet;
    const post = (path, record) =>
      driver.client.must("POST", path, { id: randomUUID(), ...record });
    for (const [changed, status] of log) {
      const times = { at: at(changed), recordedAt: at(changed) };
      await post("/duty-events", { status, location: "Barrie", ...times });
    }
    for (const [inAt, outAt] of punches) {
      await post("/shift-punches", { inAt: at(inAt), outAt: outAt && at(outAt) });
    }
    const app = await openPhone(driver, phone);
    return {
      fleet,
      app,
      /** The driver's records on the server, once the phone has sent `list` up to this length. */
      async stored(list, length) {
        const client = await stage.server.signIn(driver);
        return eventually(async () => {
          const records = (await client.read("/sync/bootstrap"))[list];
          assert.equal(records.length, length);
          return records;
        });
      },
      async switchTo(logMode) {
        await (await stage.server.signIn(admin)).must("PATCH", `/users/${driver.id}`, { logMode });
        await app.restart();
      },
    };
  }

  return { stage, begin, openPhone };
}

/** Waits for something that a screen reader would call this: a figure, or the grid with its totals. */
export const seeLabel = (app, label) => app.field(label).waitFor();

export async function saveSheet(app, fields = {}) {
  for (const [label, value] of Object.entries(fields)) await app.fill(label, value);
  await app.tap("Save");
  await app.page.getByRole("dialog").waitFor({ state: "hidden" });
}

export async function changeStatus(app, status, fields) {
  await app.tap(status);
  await saveSheet(app, fields);
}
