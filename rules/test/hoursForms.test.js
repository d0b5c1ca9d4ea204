import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  checkCorrection,
  checkInTime,
  checkLateEntry,
  checkMissedShift,
  checkOutTime,
  checkPriorHours,
  checkPunchCorrection,
  checkStatusChange,
  checkWithdrawal,
  dateTimeFields,
  dutyEventSchema,
  hoursReadings,
  isNewDriver,
  looksLeftOn,
  priorHoursRows,
  priorHoursSchema,
  punchedOut,
  summarizeHours,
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

test("a time that the spring clock change skips is refused; a repeated one is the first unless chosen", () => {
  const on = (date, time) => late({ date, time }, { now: `${date}T20:00Z` });
  assert.match(on("2027-03-14", "2:30").errors.time, /clocks went forward/);
  assert.equal(on("2027-11-07", "1:30").record.at, "2027-11-07T05:30:00.000Z");
  const second = late(
    { date: "2027-11-07", time: "1:30", pass: "second" },
    { now: "2027-11-07T20:00Z" },
  );
  assert.equal(second.record.at, "2027-11-07T06:30:00.000Z");
});

test("an entry in the repeated hour that is moved 5 minutes later moves 5 minutes", () => {
  const autumn = { ...FLEET, now: "2027-11-07T20:00Z" };
  for (const hour of ["05", "06"]) {
    const original = {
      id: "one",
      status: "off",
      location: "Barrie",
      at: `2027-11-07T${hour}:30:00.000Z`,
    };
    const typed = {
      ...original,
      ...dateTimeFields(original.at, FLEET.timezone),
      time: "01:35",
      note: "Slip",
    };
    const { record } = checkCorrection(typed, { ...autumn, original });
    assert.equal(record.at, `2027-11-07T${hour}:35:00.000Z`);
  }
});

test("a correction names its original, keeps an unchanged time, and must change something", () => {
  const original = entry("15 06:00:42", "driving", { location: "Barrie" });
  const unchanged = { ...original, ...dateTimeFields(original.at, FLEET.timezone) };
  const { record } = checkCorrection(
    { ...unchanged, status: "off", note: "Slip" },
    { ...context, original },
  );
  assert.deepEqual(
    [record.editedFrom, record.at, record.status],
    [original.id, original.at, "off"],
  );
  assert.match(
    checkCorrection(unchanged, { ...context, original }).errors.status,
    /Nothing is changed/,
  );
});

test("a correction or a withdrawal needs its reason", () => {
  const mending = { ...context, original: entry("15 06:00", "driving") };
  for (const check of [checkCorrection, checkWithdrawal]) {
    assert.deepEqual(check({ ...form, note: " " }, mending).errors, { note: "Give the reason." });
  }
});

const when = (day, time) => ({ date: `2027-01-${day}`, time });

test("a real out time lies between the in time and now, and a shift over 16 h is confirmed", () => {
  const out = (day, time, confirmedMin) =>
    checkOutTime({ out: when(day, time), confirmedMin }, { ...context, punch: punch("14 06:00") });
  assert.deepEqual(out(14, "22:00").record, punch("14 06:00", "14 22:00"));
  assert.match(out(14, "5:00").errors["out.time"], /after the in time, Jan 14, 2027, 06:00/);
  assert.match(out(15, "19:00").errors["out.time"], /future/);
  assert.match(out(14, "22:01").errors.confirmedMin, /over 16 h/);
  assert.match(out(15, "16:00", "961").errors.confirmedMin, /over 16 h/, "another length");
  assert.equal(out(14, "22:01", "961").record.outAt, jan("14 22:01"));
});

test("a punch's correction has both times and a reason, and overlaps only its original", () => {
  const original = punch("11 06:00:20", "14 06:00");
  const driver = { ...context, original, shiftPunches: [original, punch("14 08:00", "14 12:00")] };
  const correct = (out, note = "Wrong day") =>
    checkPunchCorrection({ in: when(11, "06:00"), out, note }, driver);
  assert.deepEqual(correct(when(11, "16:00")).record, {
    inAt: original.inAt,
    outAt: jan("11 16:00"),
    note: "Wrong day",
    editedFrom: original.id,
    recordedAt: context.now,
  });
  assert.match(correct(when(11, "16:00"), "").errors.note, /reason/);
  assert.match(correct(when(14, "06:00")).errors["out.time"], /Nothing is changed/);
  assert.match(correct(when(14, "09:00")).errors["out.time"], /overlaps/);
});

test("a running punch's new in time gives a correction that lasts until now", () => {
  const original = punch("15 12:00:20");
  const driver = { ...context, original, shiftPunches: [punch("15 04:00", "15 08:00"), original] };
  const correct = (time) => checkInTime({ in: when(15, time), note: "Forgot" }, driver);
  for (const time of ["09:00", "13:00"]) {
    const { inAt, outAt, editedFrom } = correct(time).record;
    assert.deepEqual([inAt, outAt, editedFrom], [jan(`15 ${time}`), context.now, original.id]);
  }
  assert.match(correct("12:00").errors["in.time"], /Nothing is changed/);
  assert.match(correct("07:00").errors["in.time"], /overlaps/);
  assert.match(correct("19:00").errors["in.time"], /future/);
});

test("a missed shift is past, may cross midnight, and overlaps no other", () => {
  const shiftPunches = [punch("13 08:00:30", "13 16:30:05"), punch("15 12:00")];
  const add = (day, time, outTime) =>
    checkMissedShift({ in: when(day, time), out: { time: outTime } }, { ...context, shiftPunches });
  const shift = (inAt, outAt) => ({ inAt: jan(inAt), outAt: jan(outAt), addedAt: context.now });
  assert.deepEqual(add(14, "6 am", "4:30 pm").record, shift("14 06:00", "14 16:30"));
  assert.deepEqual(add(14, "20:00", "530").record, shift("14 20:00", "15 05:30"));
  assert.deepEqual(add(13, "06:00", "08:00").record, shift("13 06:00", "13 08:00"));
  assert.deepEqual(add(13, "16:30", "18:00").record, shift("13 16:30", "13 18:00"));

  assert.match(add(13, "06:00", "08:01").errors["out.time"], /overlaps .* Jan 13, 2027, 08:00/);
  assert.match(add(15, "13:00", "14:00").errors["out.time"], /overlaps .* Jan 15, 2027, 12:00/);
  assert.match(add(14, "06:00", "06:00").errors["out.time"], /after the in time/);
  assert.match(add(14, "06:00", "").errors["out.time"], /Enter a time/);
  assert.match(add(15, "09:00", "08:00").errors["out.time"], /future/);
  assert.match(add(16, "09:00", "10:00").errors["in.date"], /future/);
});

test("hours are read as people type them", () => {
  for (const typed of ["8.5", "8,5", "8:30", "8 h 30", "8h30min", " 8.5 H ", "510 min"]) {
    assert.deepEqual(hoursReadings(typed), [510], typed);
  }
  assert.deepEqual(
    ["8", "8 h", "0", ".5", "8.00", "8.75"].flatMap(hoursReadings),
    [480, 480, 0, 30, 480, 525],
  );
  for (const typed of ["", "-1", "8:75", "8 30", "eight", "1e1"])
    assert.deepEqual(hoursReadings(typed), [], typed);
});

test("8.30 may be a time or a decimal, so the driver is asked", () => {
  for (const typed of ["8.30", "8,30", "8.30 h"]) {
    assert.deepEqual(checkPriorHours({ "2027-01-13": typed }, context).errors, {
      "2027-01-13": "Does this mean 8 h 30 min, or 8 h 18 min?",
    });
  }
});

test("the previous 14 days ask for the hours besides those recorded", () => {
  const rows = priorHoursRows({
    ...context,
    shiftPunches: [punch("14 06:00", "14 10:00")],
    priorHours: [statement([9, 9])],
  });
  assert.deepEqual([rows.length, rows[0].date], [14, "2027-01-01"]);
  assert.deepEqual(rows.slice(-2), [
    { date: "2027-01-13", recordedMin: 0, declaredMin: 540 },
    { date: "2027-01-14", recordedMin: 240, declaredMin: 540 },
  ]);
  const tooMany = checkPriorHours({ "2027-01-14": "21" }, { ...context, rows });
  assert.match(tooMany.errors["2027-01-14"], /at most 20 h/);
  const { record } = checkPriorHours({ "2027-01-13": "8:30", "2027-01-12": "0" }, context);
  assert.deepEqual(priorHoursSchema.parse({ ...record, id: randomUUID() }).days, [
    { date: "2027-01-12", onDutyMin: 0 },
    { date: "2027-01-13", onDutyMin: 510 },
  ]);
  const { errors } = checkPriorHours(
    { "2027-01-12": "", "2027-01-13": "25", "2027-01-15": "1" },
    context,
  );
  assert.match(Object.values(errors).join(), /0 for a day off.*at most 24 h.*has ended/);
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

test("a status looks left on once it has run 8 h and over midnight, and a rest or a punch never does", () => {
  const isAsked = (now, records) => {
    const driver = { ...FLEET, ...records, now: Date.parse(jan(now)) };
    return looksLeftOn(summarizeHours(driver), driver);
  };
  const since = (when, status = "driving") => ({ dutyEvents: [entry(when, status)] });
  assert.equal(isAsked("15 04:00", since("14 20:00")), true);
  assert.equal(isAsked("15 03:59", since("14 20:00")), false);
  assert.equal(isAsked("15 18:00", since("15 06:00")), false);
  assert.equal(isAsked("15 06:00", since("14 20:00", "sleeper")), false);
  assert.equal(isAsked("15 06:00", { shiftPunches: [punch("14 20:00")] }), false);
});
