import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  addDays,
  dailyLogs,
  dateOf,
  DAY_MS,
  evaluateHours,
  HOURS_LOOKBACK_DAYS,
  MINUTE_MS,
  summarizeHours,
  toIso,
  toMs,
  VIOLATION_KINDS,
} from "../src/index.js";
import { hoursByMinute } from "./support/hoursByMinute.js";
import { randomLog } from "./support/hoursLogs.js";

const seed = Number(process.env.HOURS_SEED ?? 555);
const numRuns = Number(process.env.HOURS_RUNS ?? 300);
const always = (...property) => fc.assert(fc.property(...property), { seed, numRuns });

test("agrees with a minute-by-minute reading of the rules", () => {
  const seen = new Set();
  always(randomLog, (log) => {
    const { splits, ...expected } = hoursByMinute(log);
    const { violations, leftMin, drivingRemainingMin } = evaluateHours(log);
    assert.deepEqual({ violations: violations.toSorted(), leftMin, drivingRemainingMin }, expected);
    for (const kind of violations) seen.add(kind);
    if (splits > 1) seen.add("splits");
  });
  assert.deepEqual([...seen].sort(), [...VIOLATION_KINDS, "splits"].sort());
});

test("splitting an event in two, or reordering the events, changes nothing", () => {
  always(randomLog, fc.nat(), fc.nat(999), (log, pick, share) => {
    const events = log.events.toSorted((a, b) => toMs(a.at) - toMs(b.at));
    const index = pick % events.length;
    const [from, to] = [toMs(events[index].at), toMs(events[index + 1]?.at ?? log.now)];
    const half = { ...events[index], at: toIso(from + Math.floor(((to - from) * share) / 1000)) };
    assert.deepEqual(
      evaluateHours({ ...log, events: [...events, half].reverse() }),
      evaluateHours(log),
    );
  });
});

test("driving exactly the remaining time breaks no driving limit", () => {
  const minutesOver = ({ breaches }) =>
    breaches.reduce((sum, { kind, minutes }) => sum + (kind === "daily_off_duty" ? 0 : minutes), 0);
  always(randomLog, (log) => {
    const before = evaluateHours(log);
    const after = evaluateHours({
      ...log,
      events: [...log.events, { at: log.now, status: "driving" }],
      now: log.now + before.drivingRemainingMin * MINUTE_MS,
    });
    assert.equal(minutesOver(after), minutesOver(before));
  });
});

test("the summary of a plain log has the log's own time remaining", () => {
  always(randomLog, (log) => {
    const { drivingRemainingMin } = summarizeHours({ ...log, dutyEvents: log.events });
    assert.equal(drivingRemainingMin, evaluateHours(log).drivingRemainingMin);
  });
});

test("the lookback window gives the same summary as the whole history", () => {
  always(randomLog, fc.nat(80), fc.boolean(), (log, switchAt, toPunching) => {
    const byPunch = (index) => index >= switchAt === toPunching;
    const dutyEvents = log.events.filter((_, index) => !byPunch(index));
    const shiftPunches = log.events
      .map(({ id, at }, index) => ({ id, inAt: at, outAt: log.events[index + 1]?.at }))
      .filter(({ inAt, outAt }, index) => byPunch(index) && index % 2 === 0 && !(outAt < inAt));
    const start = toIso(log.now - HOURS_LOOKBACK_DAYS * DAY_MS);
    const recent = (records, field) => {
      const sorted = records.toSorted((a, b) => toMs(a[field]) - toMs(b[field]));
      return sorted.slice(
        Math.max(
          0,
          sorted.findLastIndex((record) => record[field] < start),
        ),
      );
    };
    assert.deepEqual(
      summarizeHours({
        ...log,
        dutyEvents: recent(dutyEvents, "at"),
        shiftPunches: recent(shiftPunches, "inAt"),
      }),
      summarizeHours({ ...log, dutyEvents, shiftPunches }),
    );
  });
});

test("every ended day's totals fill the day, and the days hold the log's violations", () => {
  always(randomLog, (log) => {
    const from = addDays(dateOf(log.events[0].at, log.timezone), -1);
    const days = dailyLogs({ ...log, dutyEvents: log.events, from, to: "2028-01-01" });
    for (const { totals, lengthMin } of days.filter(({ ended }) => ended)) {
      assert.equal(totals.off + totals.sleeper + totals.driving + totals.on_not_driving, lengthMin);
    }
    assert.deepEqual(
      days.flatMap(({ breaches }) => breaches),
      evaluateHours(log).breaches,
    );
  });
});

// Each zone gets a process of its own, since day boundaries are cached.
test("the phone's own time zone changes nothing", () => {
  const logs = fc.sample(randomLog, { seed, numRuns: 40 });
  const script = `
    import { readFileSync } from "node:fs";
    import { evaluateHours } from "${new URL("../src/index.js", import.meta.url)}";
    console.log(JSON.stringify(JSON.parse(readFileSync(0)).map(evaluateHours)));`;
  for (const TZ of ["Pacific/Kiritimati", "America/Vancouver"]) {
    const output = execFileSync(process.execPath, ["--input-type=module", "-e", script], {
      env: { ...process.env, TZ },
      input: JSON.stringify(logs),
    });
    assert.deepEqual(JSON.parse(output), logs.map(evaluateHours));
  }
});
