import assert from "node:assert/strict";
import { DAY_MS } from "@tih/rules";
import * as fc from "fast-check";
import { makeJpeg, startServer } from "../../../server/test/support/index.js";
import { createPhone } from "../support/phone.js";
import { createLedger } from "./ledger.js";
import { schedules } from "./schedules.js";
import { createSteps } from "./steps.js";

const SIGNING_STEPS = ["inspect", "roadDefect", "dutyEvent", "punch", "certify"];

/** Plays one schedule, then gives each driver a good network, and checks what the server holds. */
async function play({ platform, daysAgo, steps: schedule }, { server, nextPhoto, plant }) {
  const fleet = await server.createFleet({ vehicles: 1 });
  const startsAt = Date.now() - daysAgo * DAY_MS;
  const phone = createPhone(server, { platform, startsAt, ...plant });
  const ledger = createLedger();
  const steps = createSteps({ server, fleet, phone, ledger, nextPhoto });
  let driver = 0;

  async function revive() {
    while (phone.app.isDead) {
      await phone.open();
      if (!phone.app.isDead) phone.core.start();
    }
  }

  try {
    await phone.restart();
    await phone.signIn(fleet.driver);
    for (const step of schedule) {
      driver = step.driver ?? driver;
      phone.clock.jump(1000);
      await revive();
      const needsDriver = SIGNING_STEPS.includes(step.name);
      if (needsDriver && !phone.isSignedIn()) await phone.whileAlive(steps.changeUser({ driver }));
      if (phone.app.isDead || (needsDriver && !phone.isSignedIn())) continue;
      await phone.whileAlive(steps[step.name](step));
      if (!step.hurry) await phone.settle();
    }

    // Only what is on disk may count, so the app dies once more before it gets its chance to send.
    await phone.kill();
    server.faults.clear();
    phone.disk.heal();
    await phone.restart();
    for (const each of fleet.drivers) {
      if (phone.isSignedIn()) await phone.core.account.signOut();
      await phone.signIn(each);
    }
    const arrived = await ledger.checkAgainst(fleet);
    assert.equal(phone.pendingOnDevice(), 0, "a record is stuck on the phone");
    assert.deepEqual(phone.state().damaged, {}, "a stored row was damaged");
    const notSaved = ledger.entries.filter((entry) => entry.told === "not saved").length;
    return { schedules: 1, steps: schedule.length, ...arrived, ...phone.disk.counts, notSaved };
  } finally {
    await phone.kill();
    server.faults.clear();
  }
}

/**
 * Runs seeded schedules and resolves to their totals, or rejects with the one that failed. `plant`
 * holds a phone's `alterDevice` or `alterCore`; the other options are fast-check's.
 */
export async function simulate({ plant, ...options }) {
  const server = await startServer();
  const photos = await Promise.all(Array.from({ length: 64 }, (_, seed) => makeJpeg({ seed })));
  let taken = 0;
  const nextPhoto = () => photos[taken++ % photos.length];
  const totals = {};
  const property = fc.asyncProperty(schedules, async (schedule) => {
    const counts = await play(schedule, { server, nextPhoto, plant });
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  });
  try {
    await fc.assert(property, { includeErrorInReport: true, ...options });
  } finally {
    await server.close();
  }
  return totals;
}
