import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  checkCorrection,
  checkLateEntry,
  checkMissedShift,
  checkOutTime,
  checkPriorHours,
  checkStatusChange,
  dateTimeFields,
  dutyEventSchema,
  isNewDriver,
  parseHours,
  priorHoursRows,
  priorHoursSchema,
  punchedOut,
} from "../src/index.js";
import { entry, FLEET, jan, punch, statement } from "./support/hoursLogs.js";

const context = { ...FLEET, now: jan("15 18:00") };
const form = { status: "driving", date: "2027-01-15", time: "16:30", location: " Barrie " };
const late = (changes, more) => checkLateEntry({ ...form, ...changes }, { ...context, ...more });

test("a late entry is read in the fleet's zone, however its time is typed", () => {
  for (const time of ["16:30", "1630", " 16 h 30", "16.30", "4:30 PM", "4:30p.m."]) {
    assert.equal(late({ time }).record.at, jan("15 16:30"), time);
  }
  assert.equal(late({ date: "2027/1/15", time: "12 am" }).record.at, jan("15 00:00"));
  const stored = dutyEventSchema.parse({ ...late().record, id: randomUUID() });
  assert.deepEqual(
    [stored.late, stored.location, stored.recordedAt],
    [true, "Barrie", context.now],
  );
});

test("a bad entry gets its message at its field", () => {
  assert.deepEqual(late({ time: "18:01" }).errors, { time: "This time is in the future." });
  assert.deepEqual(late({ date: "2027-01-16" }).errors, { date: "This date is in the future." });
  assert.match(late({ date: "2026-01-15" }).errors.date, /last 30 days/);
  for (const date of ["2027-02-30", "15/01/2027", ""])
    assert.match(late({ date }).errors.date, /year-month-day/);
  for (const time of ["24:00", "9:60", "13 pm", ""])
    assert.match(late({ time }).errors.time, /00:00 to 23:59/);
  assert.deepEqual(Object.keys(late({ status: null, note: "x".repeat(501) }).errors), [
    "status",
    "note",
  ]);
});

test("a time that the spring clock change skips is refused; a repeated one is the first", () => {
  const on = (date, time) => late({ date, time }, { now: `${date}T20:00Z` });
  assert.match(on("2027-03-14", "2:30").errors.time, /clocks went forward/);
  assert.equal(on("2027-11-07", "1:30").record.at, "2027-11-07T05:30:00.000Z");
});

test("a correction names its original, keeps an unchanged time, and must change something", () => {
  const original = entry("15 06:00:42", "driving", { location: "Barrie" });
  const unchanged = { ...original, ...dateTimeFields(original.at, FLEET.timezone) };
  const { record } = checkCorrection({ ...unchanged, status: "off" }, { ...context, original });
  assert.deepEqual(
    [record.editedFrom, record.at, record.status],
    [original.id, original.at, "off"],
  );
  assert.match(
    checkCorrection(unchanged, { ...context, original }).errors.status,
    /Nothing is changed/,
  );
});

test("a real out time lies between the in time and now", () => {
  const out = (date, time) =>
    checkOutTime({ date, time }, { ...context, punch: punch("14 06:00") });
  assert.deepEqual(out("2027-01-14", "16:30").record, punch("14 06:00", "14 16:30"));
  assert.match(out("2027-01-14", "5:00").errors.time, /after the in time, Jan 14, 2027, 06:00/);
  assert.match(out("2027-01-15", "19:00").errors.time, /future/);
});

test("a missed shift is past, may cross midnight, and overlaps no other", () => {
  const shiftPunches = [punch("13 08:00:30", "13 16:30:05"), punch("15 12:00")];
  const add = (day, time, outTime) =>
    checkMissedShift({ date: `2027-01-${day}`, time, outTime }, { ...context, shiftPunches });
  const shift = (inAt, outAt) => ({ inAt: jan(inAt), outAt: jan(outAt), addedAt: context.now });
  assert.deepEqual(add(14, "6 am", "4:30 pm").record, shift("14 06:00", "14 16:30"));
  assert.deepEqual(add(14, "20:00", "530").record, shift("14 20:00", "15 05:30"));
  assert.deepEqual(add(13, "06:00", "08:00").record, shift("13 06:00", "13 08:00"));
  assert.deepEqual(add(13, "16:30", "18:00").record, shift("13 16:30", "13 18:00"));

  assert.match(add(13, "06:00", "08:01").errors.outTime, /overlaps .* Jan 13, 2027, 08:00/);
  assert.match(add(15, "13:00", "14:00").errors.outTime, /overlaps .* Jan 15, 2027, 12:00/);
  assert.match(add(14, "06:00", "06:00").errors.outTime, /after the in time/);
  assert.match(add(14, "06:00", "").errors.outTime, /Enter a time/);
  assert.match(add(15, "09:00", "08:00").errors.outTime, /future/);
  assert.match(add(16, "09:00", "10:00").errors.date, /future/);
});

test("hours are read as people type them", () => {
  for (const typed of ["8.5", "8,5", "8:30", "8 h 30", "8h30min", " 8.5 H ", "510 min"]) {
    assert.equal(parseHours(typed), 510, typed);
  }
  assert.deepEqual(["8", "8 h", "0", ".5"].map(parseHours), [480, 480, 0, 30]);
  for (const typed of ["", "-1", "8:75", "8 30", "eight", "1e1"])
    assert.equal(parseHours(typed), null, typed);
});

test("the previous 14 days ask for each day without recorded work", () => {
  const rows = priorHoursRows({
    ...context,
    shiftPunches: [punch("14 06:00", "14 10:00")],
    priorHours: [statement([9, 9])],
  });
  assert.deepEqual([rows.length, rows[0].date], [14, "2027-01-01"]);
  assert.deepEqual(rows.slice(-2), [
    { date: "2027-01-13", recordedMin: null, declaredMin: 540 },
    { date: "2027-01-14", recordedMin: 240, declaredMin: null },
  ]);
  const { record } = checkPriorHours({ "2027-01-13": "8:30", "2027-01-12": "0" }, context);
  assert.deepEqual(priorHoursSchema.parse({ ...record, id: randomUUID() }).days, [
    { date: "2027-01-12", onDutyMin: 0 },
    { date: "2027-01-13", onDutyMin: 510 },
  ]);
  const { errors } = checkPriorHours(
    { "2027-01-12": "", "2027-01-13": "25", "2027-01-15": "1" },
    context,
  );
  assert.match(Object.values(errors).join(), /0 for a day off.*at most 24 hours.*has ended/);
});

test("a change of status is timed now, and like any entry it needs a location", () => {
  const { record } = checkStatusChange({ status: "sleeper", location: " Barrie " }, context);
  assert.deepEqual([record.at, record.location, record.late], [context.now, "Barrie", false]);
  const blank = { status: "sleeper", location: "  " };
  for (const { errors } of [checkStatusChange(blank, context), late(blank)]) {
    assert.deepEqual(errors, { location: "Enter the town or the highway location." });
  }
});

test("a punch out is never before its punch in, even if the clock went back", () => {
  const open = { inAt: jan("15 06:00:40") };
  assert.equal(punchedOut(open, jan("15 16:30")).outAt, jan("15 16:30"));
  assert.equal(punchedOut(open, jan("15 06:00:10")).outAt, open.inAt);
});

test("a driver is new until a record reaches the first of the previous 14 days", () => {
  const isNew = (records) =>
    isNewDriver({ ...context, dutyEvents: [], shiftPunches: [], ...records });
  assert.equal(isNew({}), true);
  assert.equal(isNew({ dutyEvents: [entry("02 00:00", "driving")] }), true);
  assert.equal(isNew({ dutyEvents: [entry("01 23:59", "driving")] }), false);
  assert.equal(isNew({ shiftPunches: [{ inAt: jan("01 06:00") }] }), false);
});
