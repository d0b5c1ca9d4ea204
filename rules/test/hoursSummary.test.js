import assert from "node:assert/strict";
import { test } from "node:test";
import { evaluateHours, recordsAhead, summarizeHours } from "../src/index.js";
import { correction, entry, FLEET, jan, punch, statement } from "./support/hoursLogs.js";

const at = (when, records) => summarizeHours({ ...FLEET, now: jan(when), ...records });
const levels = ({ notices }) => notices.map(({ level }) => level);
const H = 60;

test("a warning shows at 12 h 30 of driving, and a violation only after 13 h", () => {
  const records = { dutyEvents: [entry("11 06:00", "driving")] };
  assert.deepEqual(levels(at("11 18:29", records)), []);
  assert.equal(at("11 18:30", records).notices[0].title, "30 min of driving left");
  assert.deepEqual(levels(at("11 19:00", records)), ["warning"]);
  assert.equal(at("11 19:00", records).overLimit, false);
  const over = at("11 19:01", records);
  assert.deepEqual(levels(over), ["over", "violation"]);
  assert.deepEqual(over.violationsToday, ["daily_driving", "shift_driving"]);
});

test("other work past a limit is over the limit but no violation", () => {
  const summary = at("11 20:01", { dutyEvents: [entry("11 06:00", "on_not_driving")] });
  assert.deepEqual(summary.exceeded, ["daily_on_duty", "shift_on_duty"]);
  assert.deepEqual(summary.violationsToday, []);
  assert.equal(summary.notices[0].title, "Over the limit: do not drive");
});

test("the 16 h clock running out at home leaves no time but exceeds nothing", () => {
  const dutyEvents = [entry("11 06:00", "driving"), entry("11 17:00", "off")];
  const { drivingRemainingMin, firstLimit, overLimit } = at("11 23:00", { dutyEvents });
  assert.deepEqual([drivingRemainingMin, firstLimit, overLimit], [0, "shift_elapsed", false]);
});

test("the time remaining stops at the midnight when a 24 h rest falls due", () => {
  const dutyEvents = Array.from({ length: 14 }, (_, index) => index + 11).flatMap((day) => [
    entry(`${day} 20:00`, "driving"),
    entry(`${day} 22:00`, "off"),
  ]);
  const { drivingRemainingMin, firstLimit } = at("24 21:00", { dutyEvents });
  assert.deepEqual([drivingRemainingMin, firstLimit], [3 * H, "rest_24h_in_14d"]);
});

test("now may be a string, a number or a Date; equal times do not depend on their order", () => {
  const events = [entry("11 06:00", "driving"), entry("11 06:00", "off")];
  const now = jan("11 08:00");
  for (const each of [now, Date.parse(now), new Date(now)]) {
    events.reverse();
    assert.equal(evaluateHours({ ...FLEET, events, now: each }).drivingRemainingMin, 11 * H);
  }
});

test("a bad zone, cycle, status or time is named, not guessed", () => {
  const good = { ...FLEET, events: [], now: 0 };
  for (const [bad, field] of [
    [{ timezone: "Ontario" }, "timezone"],
    [{ cycle: "c3" }, "cycle"],
    [{ now: undefined }, "now"],
    [{ events: [{ at: 0, status: "lunch" }] }, "events.0.status"],
    [{ events: [{ at: "noon", status: "off" }] }, "events.0.at"],
  ]) {
    assert.throws(() => evaluateHours({ ...good, ...bad }), { name: "RuleError", field });
  }
});

test("of a chain or a fork of corrections, the latest recorded counts", () => {
  const original = entry("11 06:00", "driving");
  const first = correction(original, "11 07:00", "driving", "11 10:00");
  const fork = correction(original, "11 08:00", "driving", "11 10:30");
  const chained = correction(first, "11 09:00", "driving", "11 11:00");
  const driven = (...dutyEvents) => at("11 12:00", { dutyEvents }).drivingTodayMin / H;
  assert.equal(driven(first, original), 5);
  assert.equal(driven(fork, first, original), 4);
  assert.equal(driven(chained, fork, first, original), 3);
  assert.equal(driven(fork, first), 4, "the original is older than the history held");
  assert.equal(driven(original, { ...first, recordedAt: jan("10 00:00") }), 5, "clock set back");
});

test("punched time leaves the hours of a driver who drove it all, but flags only on-duty limits", () => {
  const records = { shiftPunches: [punch("11 06:00")] };
  const late = at("11 19:30", records);
  assert.deepEqual([late.drivingRemainingMin, late.onDutyRemainingMin], [0, 30]);
  assert.deepEqual([late.status, late.overLimit], ["on_not_driving", false]);
  assert.match(late.notices[0].detail, /Punched time counts as driving/);
  const over = at("11 20:01", records);
  assert.deepEqual([over.overLimit, over.violationsToday], [true, []]);
});

test("overlapping punches count once, and each day has its part of a night shift", () => {
  const shiftPunches = [punch("11 20:00", "12 04:00"), punch("12 02:00", "12 05:00")];
  const { onDutyTodayMin, onDutyRemainingMin, status } = at("12 06:00", { shiftPunches });
  assert.deepEqual([onDutyTodayMin, onDutyRemainingMin, status], [5 * H, 5 * H, "off"]);
});

test("a punch open for 16 hours asks for its out time", () => {
  const open = punch("11 06:00");
  assert.equal(at("11 21:59", { shiftPunches: [open] }).forgottenPunch, null);
  assert.equal(at("11 22:00", { shiftPunches: [open] }).forgottenPunch, open);
});

test("a switch to the logbook keeps punched hours and ends a punch left open", () => {
  const summary = at("13 09:00", {
    shiftPunches: [punch("11 06:00", "11 16:00"), punch("12 06:00")],
    dutyEvents: [entry("12 10:00", "driving"), entry("12 14:00", "off")],
  });
  assert.deepEqual([summary.cycleRemainingMin, summary.status], [52 * H, "off"]);
  assert.deepEqual([summary.openPunch, summary.forgottenPunch.id], [null, "12 06:00"]);
});

test("a switch to punching keeps logged hours and ends a status left on", () => {
  const dutyEvents = [entry("11 06:00", "driving")];
  const soon = at("12 09:00", { dutyEvents, shiftPunches: [punch("11 10:00", "11 15:00")] });
  assert.deepEqual([soon.cycleRemainingMin, soon.status], [61 * H, "off"]);
  const weekLater = at("18 08:00", { dutyEvents, shiftPunches: [punch("18 06:00")] });
  assert.equal(weekLater.cycleRemainingMin, 68 * H);
});

test("a punch from a second phone does not cut a logged drive short", () => {
  const summary = at("11 20:00", {
    dutyEvents: [entry("11 06:00", "driving"), entry("11 16:00", "off")],
    shiftPunches: [punch("11 08:00", "11 09:00")],
  });
  assert.equal(summary.drivingTodayMin, 10 * H);
});

const declared = (hours, more) => at("15 06:00", { priorHours: [statement(hours)], ...more });

test("declared hours count toward the cycle and leave the day and the shift whole", () => {
  const { cycleRemainingMin, drivingRemainingMin } = declared([10, 10, 10, 15]);
  assert.deepEqual([cycleRemainingMin, drivingRemainingMin], [25 * H, 13 * H]);
});

test("only whole declared days off prove a reset", () => {
  assert.equal(declared([12, 12, 0, 10]).cycleRemainingMin, 36 * H);
  assert.equal(declared([12, 12, 0, 0, 10]).cycleRemainingMin, 60 * H);
  assert.equal(declared([12, 0, 0, 10], { cycle: "c2_120_14" }).cycleRemainingMin, 98 * H);
  assert.equal(declared([12, 0, 0, 0, 10], { cycle: "c2_120_14" }).cycleRemainingMin, 110 * H);
});

test("a rest that the totals neither prove nor rule out gives no hours and no violation", () => {
  const dutyEvents = [entry("15 05:00", "driving")];
  for (const hours of [Array(14).fill(4), [14, 14, 14, 0, 14, 14]]) {
    const { drivingRemainingMin, overLimit, assumption } = declared(hours, { dutyEvents });
    assert.deepEqual([drivingRemainingMin, overLimit], [0, false]);
    assert.match(assumption, /Declared hours/);
  }
  assert.deepEqual(declared([14, 14, 14, 14, 14], { dutyEvents }).violationsToday, ["cycle"]);
});

test("declared hours add to recorded work on their day, and yield to a later statement", () => {
  const shiftPunches = [punch("14 08:00", "14 16:00")];
  assert.equal(declared([10, 12], { shiftPunches }).cycleRemainingMin, 40 * H);
  const priorHours = [statement([5, 5], "15 05:30"), statement([10, 10])];
  assert.equal(at("15 06:00", { priorHours }).cycleRemainingMin, 60 * H);
});

test("work logged on a declared day does not turn the days before it into a reset", () => {
  const shiftPunches = [punch("14 20:00", "14 22:00")];
  assert.equal(declared([12, 0, 5]).cycleRemainingMin, 53 * H);
  assert.equal(declared([12, 0, 5], { shiftPunches }).cycleRemainingMin, 51 * H);
});

test("a record made on a clock days ahead is listed until it is corrected or withdrawn", () => {
  const [early, open] = [entry("20 06:00", "driving"), punch("21 06:00")];
  const ahead = (dutyEvents, shiftPunches) => {
    const { entries, punches } = recordsAhead({
      ...FLEET,
      now: jan("11 12:00"),
      dutyEvents,
      shiftPunches,
    });
    return [...entries.map(({ event }) => event), ...punches.map((listed) => listed.punch)];
  };
  assert.deepEqual(ahead([early], [open]), [early, open]);
  const mended = correction(early, "11 06:00", "driving", "11 12:00");
  const withdrawn = { ...open, id: "withdrawn", editedFrom: open.id, withdrawn: true };
  assert.deepEqual(ahead([early, mended], [open, withdrawn]), []);
  assert.equal(at("11 12:00", { dutyEvents: [early, mended] }).drivingTodayMin, 6 * H);
});

test("a statement made on a clock days ahead yields to the next, and declares no day to come", () => {
  const ahead = { ...statement([10, 10, 10, 10], "20 05:00"), receivedAt: jan("13 05:00") };
  assert.equal(
    at("15 06:00", { priorHours: [ahead] }).cycleRemainingMin,
    70 * H,
    "48 h of rest since",
  );
  const priorHours = [ahead, statement([1, 1, 1, 1])];
  assert.equal(at("15 06:00", { priorHours }).cycleRemainingMin, 66 * H);
});
