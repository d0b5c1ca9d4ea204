import assert from "node:assert/strict";
import { RECORD_KINDS } from "@tih/rules";
import * as fc from "fast-check";
import { makeJpeg, startServer } from "../../../server/test/support/index.js";
import { addAddress } from "../support/addresses.js";
import { createPhone } from "../support/phone.js";
import { checkUpToDate } from "./freshness.js";
import { createLedger } from "./ledger.js";
import { schedulesOf, STEP_NAMES } from "./schedules.js";
import { createSigningSteps } from "./signing.js";
import { createSteps } from "./steps.js";
import { createWorld } from "./world.js";

// A backup copies the whole database, so it is kept small.
const SCHEDULES_PER_SERVER = 25;

const ROUNDS = 3;

// After one of these, a record may have to wait for its author to sign in.
const LOSE_A_TOKEN = ["restore", "move", "monthPasses", "killAtWrite", "fillStorage"];

async function openStage() {
  const stage = { now: Date.now(), played: 0 };
  // No two moments on the server are the same, as on a real one.
  stage.server = await startServer({ clock: () => (stage.now += 1) });
  stage.addresses = [await addAddress(stage.server), await addAddress(stage.server)];
  stage.close = () => {
    for (const address of stage.addresses) address.close();
    return stage.server.close();
  };
  return stage;
}

/** With nobody signing in, whatever the server does not refuse goes by itself. */
function checkNothingIsStranded(phone) {
  const waiting = Object.values(phone.state().records).filter((row) => row.outbox.length > 0);
  const isRefused = (row) => row.outbox.some((send) => send.refused);
  const held = new Set(waiting.filter(isRefused).map((row) => row.owner));
  const stranded = waiting.filter((row) => !held.has(row.owner) && RECORD_KINDS[row.entity].schema);
  assert.deepEqual(stranded, [], "a record is stranded");
}

const sendsLeft = (phone) => Object.values(phone.state().records).flatMap((row) => row.outbox);

async function signEveryoneIn(phone, world, afterEach) {
  for (const person of world.people) {
    if (phone.isSignedIn()) await phone.core.account.switchDriver();
    await phone.signIn(person, world.address);
    await afterEach?.();
  }
}

/** Plays one schedule, then mends the world, and checks what the server and the phone hold. */
async function play({ platform, firstPerson, steps: schedule }, stage, { nextPhoto, plant }) {
  const { server, addresses } = stage;
  const names = schedule.map((step) => step.name);
  const world = await createWorld(server, addresses);
  if (names.includes("restore")) await world.backUp();
  await world.fillRoster();
  const phone = createPhone(world.address, { platform, startsAt: stage.now, ...plant });
  const time = { pass: (ms) => (stage.now += ms) && phone.clock.jump(ms) };
  const ledger = createLedger();
  const signing = createSigningSteps({ world, phone, ledger, nextPhoto });
  const steps = { ...signing, ...createSteps({ server, world, phone, time }) };
  let person = firstPerson;

  async function revive() {
    while (phone.app.isDead) {
      await phone.open();
      if (!phone.app.isDead) phone.core.start();
    }
  }

  try {
    await phone.restart();
    // The next in line has used the device before, and can get in with no signal.
    await phone.signIn(world.people[(person + 1) % world.people.length]);
    await phone.core.account.switchDriver();
    await phone.signIn(world.people[person]);
    for (const step of schedule) {
      person = step.person ?? person;
      time.pass(1000);
      await revive();
      const needsUser = step.name in signing;
      if (needsUser && !phone.isSignedIn()) await phone.whileAlive(steps.changeUser({ person }));
      if (phone.app.isDead || (needsUser && !phone.isSignedIn())) continue;
      const playing = steps[step.name](step);
      // What the user does ends when the app dies. What the office does goes on.
      await (needsUser || step.name === "changeUser" ? phone.whileAlive(playing) : playing);
      if (!step.hurry) await phone.settle();
    }

    // Only what is on disk may count, so the app dies once more before it gets its chance to send.
    await phone.kill();
    server.faults.clear();
    phone.disk.heal();
    await phone.restart();
    if (!names.some((name) => LOSE_A_TOKEN.includes(name))) checkNothingIsStranded(phone);

    await world.fillRoster();
    if (names.includes("deactivate")) {
      for (const each of world.people) await world.setActive(each, true);
    }
    // A sign-in can find records that a restore lost, and one person's can wait for another's.
    if (names.includes("restore")) await signEveryoneIn(phone, world);
    for (let round = 0; round < ROUNDS && sendsLeft(phone).length > 0; round += 1) {
      await signEveryoneIn(phone, world);
    }
    assert.deepEqual(sendsLeft(phone), [], "a record is stuck on the phone");
    const arrived = await ledger.checkAgainst(server.db, world);
    await signEveryoneIn(phone, world, () => checkUpToDate(phone, server.context));
    assert.deepEqual(sendsLeft(phone), [], "a record is sent again and again");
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
 * holds a phone's `alterDevice` or `alterCore`, and `only` names the steps to draw from. The other
 * options are fast-check's.
 */
export async function simulate({ plant, only = STEP_NAMES, ...options }) {
  const photos = await Promise.all(Array.from({ length: 64 }, (_, seed) => makeJpeg({ seed })));
  let taken = 0;
  const nextPhoto = () => photos[taken++ % photos.length];
  const totals = {};
  let stage = await openStage();
  const property = fc.asyncProperty(schedulesOf(only), async (schedule) => {
    if ((stage.played += 1) > SCHEDULES_PER_SERVER) {
      await stage.close();
      stage = await openStage();
    }
    const counts = await play(schedule, stage, { nextPhoto, plant });
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  });
  try {
    await fc.assert(property, { includeErrorInReport: true, ...options });
  } finally {
    await stage.close();
  }
  return totals;
}
