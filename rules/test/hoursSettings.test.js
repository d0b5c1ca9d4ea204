import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  addDays,
  dailyLogs,
  dateOf,
  DAY_MS,
  hoursSection,
  settingsHistoryOf,
  settleCycles,
  summarizeHours,
  toIso,
  toMs,
} from "../src/index.js";
import { entry, FLEET, jan, punch, randomLog, statement } from "./support/hoursLogs.js";

const H = 60;
const [CYCLE_1, CYCLE_2] = ["c1_70_7", "c2_120_14"];
const START = {
  cycle: CYCLE_1,
  logMode: "logbook",
  homeTerminal: "Milton",
  role: "driver",
  active: true,
};

/** The history that these changes, `{setting, value, madeAt}` in order, make of a person. */
function historyOf(changes, start = START) {
  const user = { ...start };
  const made = changes.map((change) => {
    const was = user[change.setting];
    user[change.setting] = change.value;
    return { ...change, was };
  });
  return settingsHistoryOf(user, made);
}

const change = (when, setting, value, more) => ({ madeAt: jan(when), setting, value, ...more });
const driver = (when, records, ...changes) => ({
  ...FLEET,
  ...records,
  settingsHistory: historyOf(changes),
  now: jan(when),
});
const days = (from, to, input) =>
  dailyLogs({ ...input, from: `2027-01-${from}`, to: `2027-01-${to}` });
const column = (listed, field) => listed.map((day) => day[field]);

// 10.5 h of driving on January 11 to 18, which ends at 16:00.
const EIGHT_DAYS = {
  dutyEvents: [11, 12, 13, 14, 15, 16, 17, 18].flatMap((day) => [
    entry(`${day} 05:30`, "driving"),
    entry(`${day} 16:00`, "off"),
  ]),
};
const TO_CYCLE_2 = change("18 17:00", "cycle", CYCLE_2);

test("a change of cycle leaves the violation, and counts after 36 h of rest", () => {
  const at = (when) => summarizeHours(driver(when, EIGHT_DAYS, TO_CYCLE_2));
  const { cycle, awaitedCycle, cycleRemainingMin } = at("18 18:00");
  assert.deepEqual([cycle, awaitedCycle, cycleRemainingMin], [CYCLE_1, CYCLE_2, 0]);
  assert.equal(at("20 03:59").cycle, CYCLE_1);
  const rested = at("20 04:00");
  assert.deepEqual(
    [rested.cycle, rested.awaitedCycle, rested.cycleRemainingMin],
    [CYCLE_2, null, 120 * H],
  );

  const listed = days(18, 20, driver("25 12:00", EIGHT_DAYS, TO_CYCLE_2));
  assert.deepEqual(column(listed, "cycle"), [CYCLE_1, CYCLE_1, CYCLE_2]);
  assert.deepEqual(listed[0].violations, ["cycle"]);
});

test("it counts at once for a driver who has had the rest or never worked; cycle 2 takes 72 h", () => {
  const cycleAt = (...input) => summarizeHours(driver(...input)).cycle;
  assert.equal(cycleAt("18 17:00", {}, TO_CYCLE_2), CYCLE_2);
  assert.equal(cycleAt("21 09:00", EIGHT_DAYS, change("21 09:00", "cycle", CYCLE_2)), CYCLE_2);
  const andBack = [change("10 09:00", "cycle", CYCLE_2), change("18 17:00", "cycle", CYCLE_1)];
  assert.equal(cycleAt("21 15:59", EIGHT_DAYS, ...andBack), CYCLE_2);
  assert.equal(cycleAt("21 16:00", EIGHT_DAYS, ...andBack), CYCLE_1);
});

test("punched and declared work put it off too, and a change that is undone never counts", () => {
  const cycleAt = (...input) => summarizeHours(driver(...input)).cycle;
  const asked = change("15 06:00", "cycle", CYCLE_2);
  assert.equal(
    cycleAt("15 07:00", { shiftPunches: [punch("14 06:00", "14 08:00")] }, asked),
    CYCLE_1,
  );
  assert.equal(cycleAt("15 07:00", { priorHours: [statement([8, 0])] }, asked), CYCLE_1);
  const undone = driver("25 12:00", EIGHT_DAYS, TO_CYCLE_2, change("19 09:00", "cycle", CYCLE_1));
  assert.deepEqual([...new Set(column(days(11, 25, undone), "cycle"))], [CYCLE_1]);
});

test("a backdated cycle judges the days that it reaches, with no reset, and the report says so", () => {
  const mend = {
    backdatedTo: "2027-01-15",
    madeByName: "Sample Admin",
    reason: "Set up <wrongly>",
  };
  const input = driver("18 18:00", EIGHT_DAYS, { ...TO_CYCLE_2, ...mend });
  const listed = days(14, 18, input);
  assert.deepEqual(column(listed, "cycle"), [CYCLE_1, ...Array(4).fill(CYCLE_2)]);
  assert.deepEqual(listed[4].violations, ["cycle2_70h"]);
  assert.equal(summarizeHours(input).cycleRemainingMin, 36 * H);
  const page = (from, to) =>
    String(hoursSection({ user: { name: "Sample" }, ...input }, { ...input, from, to }));
  assert.match(
    page("2027-01-14", "2027-01-15"),
    /Cycle backdated to Cycle 2 .* from Fri, Jan 15, 2027, by Sample Admin on Jan 18, 2027, 17:00. It was Cycle 1 .* Reason: Set up &lt;wrongly&gt;/,
  );
  assert.doesNotMatch(page("2027-01-11", "2027-01-14"), /backdated/);
});

test("a log mode and a home terminal count from the day of their change", () => {
  const changes = [
    change("21 09:00", "logMode", "exempt160"),
    change("21 09:00", "homeTerminal", "Barrie"),
  ];
  const listed = days(20, 21, driver("25 12:00", EIGHT_DAYS, ...changes));
  assert.deepEqual(column(listed, "kind"), ["log", "nothing"]);
  assert.deepEqual(column(listed, "homeTerminal"), ["Milton", "Barrie"]);
});

test("there is no log while a person is deactivated or no driver, and what they left on ends", () => {
  for (const [setting, away, back] of [
    ["active", false, true],
    ["role", "admin", "driver"],
  ]) {
    const absence = [change("12 10:00", setting, away), change("15 09:00", setting, back)];
    for (const records of [
      { dutyEvents: [entry("12 06:00", "driving")] },
      { shiftPunches: [punch("12 06:00")] },
    ]) {
      const listed = days(12, 16, driver("25 12:00", records, ...absence));
      assert.deepEqual(
        listed.map(({ date, onDutyMin }) => [date.slice(-2), onDutyMin]),
        [
          ["12", 4 * H],
          ["15", 0],
          ["16", 0],
        ],
      );
    }
  }
});

test("a deactivation that is undone on the same day takes no hours off a shift", () => {
  const slip = [change("12 10:00", "active", false), change("12 10:05", "active", true)];
  const summary = summarizeHours(
    driver("12 12:00", { dutyEvents: [entry("12 06:00", "driving")] }, ...slip),
  );
  assert.equal(summary.drivingTodayMin, 6 * H);
});

const seed = Number(process.env.HOURS_SEED ?? 555);
const numRuns = Number(process.env.HOURS_RUNS ?? 200);
const always = (...property) => fc.assert(fc.property(...property), { seed, numRuns });

const VALUES = {
  cycle: [CYCLE_1, CYCLE_2],
  logMode: ["logbook", "exempt160"],
  homeTerminal: ["Milton", "Barrie"],
  role: ["driver", "admin"],
  active: [true, false],
};

const randomEdit = fc.record({
  setting: fc.constantFrom("cycle", "cycle", ...Object.keys(VALUES)),
  pick: fc.nat(1),
  share: fc.nat(1000),
  daysBack: fc.option(fc.nat(9), { freq: 2 }),
});

/** A log, partly punched, with edits to its driver spread over its time. Some are backdated. */
const editedDriver = fc
  .tuple(randomLog, fc.nat(80), fc.array(randomEdit, { minLength: 1, maxLength: 8 }))
  .map(([{ events, cycle, timezone, now }, punchedFrom, edits]) => {
    const start = toMs(events[0].at);
    const changes = edits
      .toSorted((a, b) => a.share - b.share)
      .map(({ setting, pick, share, daysBack }) => {
        const madeAt = toIso(start + Math.floor(((now - start) * share) / 1000));
        const backdated = daysBack > 4 && !["role", "active"].includes(setting);
        const backdatedTo = backdated ? addDays(dateOf(madeAt, timezone), -daysBack) : null;
        return { setting, value: VALUES[setting][pick], madeAt, backdatedTo };
      });
    const shiftPunches = events
      .map(({ id, at }, index) => ({ id, inAt: at, outAt: events[index + 1]?.at }))
      .filter(({ inAt, outAt }, index) => index >= punchedFrom && index % 2 === 0 && outAt > inAt);
    const input = { timezone, now, dutyEvents: events.slice(0, punchedFrom), shiftPunches };
    const from = addDays(dateOf(start, timezone), -1);
    return { input: { ...input, from }, changes, first: { ...START, cycle } };
  });

test("no later edit to a person changes an earlier day, and a backdating none before its date", () => {
  let laterDaysChanged = 0;
  always(editedDriver, ({ input, changes, first }) => {
    const read = (count, to) =>
      dailyLogs({ ...input, to, settingsHistory: historyOf(changes.slice(0, count), first) });
    changes.forEach(({ madeAt, backdatedTo }, index) => {
      const dayBefore = addDays(backdatedTo ?? dateOf(madeAt, input.timezone), -1);
      assert.deepEqual(read(index + 1, dayBefore), read(index, dayBefore));
    });
    const [without, withAll] = [0, changes.length].map((count) =>
      JSON.stringify(read(count, "2028-01-01")),
    );
    if (without !== withAll) laterDaysChanged += 1;
  });
  assert.ok(laterDaysChanged > numRuns / 2, "the edits do change the days from their own on");
});

test("a settled history gives the same cycles without the records before it", () => {
  always(editedDriver, fc.nat(100), ({ input, changes, first }, share) => {
    const whole = { ...input, to: "2028-01-01", settingsHistory: historyOf(changes, first) };
    const settledAt = toMs(input.from) + Math.floor(((input.now - toMs(input.from)) * share) / 100);
    const cut = toIso(settledAt - 4 * DAY_MS);
    const inForce = input.dutyEvents.findLastIndex(({ at }) => at < cut);
    const recent = {
      ...whole,
      settingsHistory: settleCycles({ ...whole, now: settledAt }),
      dutyEvents: input.dutyEvents.slice(Math.max(0, inForce)),
      shiftPunches: input.shiftPunches.filter(({ outAt }, index) => outAt >= cut || index === 0),
    };
    const cycles = (records) => column(dailyLogs({ ...records, everyDay: true }), "cycle");
    assert.deepEqual(cycles(recent), cycles(whole));
  });
});
