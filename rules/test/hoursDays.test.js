import assert from "node:assert/strict";
import { test } from "node:test";
import {
  checkWithdrawal,
  dailyLogs,
  dayParticulars,
  entryMark,
  formatHours,
  hoursSection,
  logGrid,
  NOT_AN_ELD,
  punchMark,
  punchWords,
  unitsTakenOver,
} from "../src/index.js";
import { correction, entry, FLEET, jan, punch, statement } from "./support/hoursLogs.js";

const PERIOD = { ...FLEET, from: "2027-01-11", to: "2027-01-13", now: jan("15 12:00") };
const user = { name: "Sample Nguyễn", cycle: "c1_70_7", homeTerminal: "Sample yard" };
const days = (records) => dailyLogs({ ...PERIOD, ...records });
const certified = (when) =>
  ["11", "12", "13"].map((day) => ({ date: `2027-01-${day}`, certifiedAt: jan(when) }));

test("punching in at 06:00 and out at 16:30 totals 10.5 h, with no log", () => {
  const [day] = days({ shiftPunches: [punch("11 06:00:40", "11 16:30:05")] });
  assert.deepEqual([day.kind, formatHours(day.punchedMin)], ["punches", "10.5 h"]);
  assert.deepEqual(punchWords(day.punches[0], day), {
    start: "06:00",
    end: "16:30",
    total: "10.5 h",
  });
});

test("a night shift shows on both days, and overlapping punches count once", () => {
  const [first, second] = days({
    shiftPunches: [punch("11 20:00", "12 04:00"), punch("12 03:00", "12 05:00")],
  });
  assert.deepEqual([first.punchedMin, second.punchedMin], [240, 300]);
  assert.equal(punchWords(first.punches[0], first).total, "8 h (4 h on this day)");
});

test("each day is of the kind that it holds", () => {
  const records = {
    from: "2027-01-09",
    to: "2027-01-20",
    priorHours: [statement([8, 0, 0, 0, 0])],
    shiftPunches: [punch("11 06:00", "11 12:00")],
    dutyEvents: [entry("12 06:00", "driving"), entry("12 12:00", "off")],
  };
  const kinds = (logMode) =>
    days({ ...records, logMode })
      .map(({ kind }) => kind)
      .join(" ");
  assert.equal(kinds("logbook"), "nothing declared punches log log log log");
  assert.equal(kinds("exempt160"), "nothing declared punches log declared declared nothing");
});

test("an entry moved to another day stays visible on both", () => {
  const original = entry("11 23:00", "driving");
  const moved = correction(original, "12 01:00", "driving", "12 09:00");
  const [first, second] = days({ dutyEvents: [original, moved, entry("12 05:00", "off")] });
  assert.deepEqual(second.entries[0].originals, [original]);
  assert.equal(entryMark(first.entries[0], first), "Corrected Jan 12, 2027, 09:00, to another day");
  assert.deepEqual([first.totals.driving, second.totals.driving], [0, 240]);
});

test("a change after certifying reopens its day and the days that it spills into", () => {
  const sleep = entry("11 20:00", "sleeper");
  const log = [entry("11 10:00", "driving"), sleep, entry("12 06:00", "off")];
  const states = (change, dayCertifications = certified("14 08:00")) =>
    days({ dutyEvents: [...log, change], dayCertifications })
      .map(({ certification }) => certification.state)
      .join(" ");
  const spilling = correction(sleep, "11 20:00", "off", "14 09:00");
  const late = entry("12 12:00", "sleeper", { late: true, recordedAt: jan("14 09:00") });
  assert.equal(
    states(correction(sleep, "11 19:00", "sleeper", "14 09:00")),
    "changed certified certified",
  );
  assert.equal(states(spilling), "changed changed certified");
  assert.equal(states(late), "certified changed changed");
  assert.equal(
    states(spilling, [...certified("14 10:00"), ...certified("14 08:00")]),
    "certified certified certified",
  );
  assert.equal(states(late, []), "uncertified uncertified uncertified");
});

test("an entry that another device still held when the day was certified changes it", () => {
  const log = [entry("11 10:00", "driving"), entry("11 20:00", "off")].map((event) => ({
    ...event,
    receivedAt: event.at,
  }));
  const unsent = [entry("11 12:00", "off"), entry("11 13:00", "driving")].map((event) => ({
    ...event,
    receivedAt: jan("14 09:00"),
  }));
  const certification = (dutyEvents, ...dayCertifications) =>
    days({ dutyEvents, dayCertifications })[0].certification;
  const made = { date: "2027-01-11", certifiedAt: jan("14 08:00") };
  const naming = (events, receivedAt) => ({
    ...made,
    content: certification(events).content,
    receivedAt,
  });
  const all = [...log, ...unsent];

  assert.equal(certification(log, naming(log)).state, "certified");
  assert.equal(
    certification(all, naming(log, jan("14 10:00"))).state,
    "changed",
    "it arrived first",
  );
  assert.equal(certification(all, naming(log), naming(all)).state, "certified");
  assert.equal(certification(all, { ...made, receivedAt: jan("14 08:00") }).state, "changed");
  assert.equal(certification(all, { ...made, receivedAt: jan("14 10:00") }).state, "certified");
});

const withdrawal = (original, recorded) => ({
  ...checkWithdrawal({ note: "By mistake" }, { original, now: jan(recorded) }).record,
  id: `${original.id} withdrawn`,
});

test("a withdrawn entry or punch counts for nothing, and stays in view", () => {
  const [slip, mispunch] = [entry("11 10:00", "driving"), punch("12 06:00")];
  const records = {
    dutyEvents: [slip, withdrawal(slip, "11 11:00")],
    shiftPunches: [mispunch, withdrawal(mispunch, "12 06:01")],
  };
  const [first, second] = days(records);
  assert.deepEqual([first.onDutyMin, second.onDutyMin], [0, 0]);
  assert.equal(entryMark(first.entries[0], first), "Withdrawn Jan 11, 2027, 11:00");
  assert.equal(second.punches[0].state, "withdrawn");
  const page = String(hoursSection({ user, ...records }, PERIOD));
  assert.match(page, /Driving \(withdrawn\).*Reason: By mistake.*Was: 10:00, Driving/s);
  assert.match(page, /Punch at 06:00 \(withdrawn\).*Reason: By mistake.*Was: 06:00 – No out time/s);
});

test("a corrected punch counts in place of its original, which shows on its own day too", () => {
  const original = punch("11 06:00", "14 06:00");
  const mended = {
    ...punch("12 06:00", "12 16:00"),
    editedFrom: original.id,
    recordedAt: jan("14 07:00"),
  };
  const listed = days({ shiftPunches: [original, mended] });
  assert.deepEqual(
    listed.map(({ onDutyMin }) => onDutyMin),
    [0, 600, 0],
  );
  assert.deepEqual(listed[1].punches[0].originals, [original]);
  assert.equal(
    punchMark(listed[0].punches[0], listed[0]),
    "Corrected Jan 14, 2027, 07:00, to another day",
  );
});

test("a day names its operator, terminal and cycle, and its units with their readings", () => {
  const unit = (type, unitNumber) => ({
    id: unitNumber,
    type,
    unitNumber,
    plate: `AB${unitNumber}`,
    jurisdiction: "ON",
  });
  const [truck, trailer] = [unit("truck", "101"), unit("trailer", "201")];
  const unitsUsed = [
    { at: jan("11 17:00"), units: [truck], odometerKm: 412_900 },
    { at: jan("11 06:00"), units: [truck, trailer], odometerKm: 412_330 },
    unitsTakenOver({
      signedAt: jan("12 06:00"),
      unitIds: [trailer.id],
      report: { units: [truck, trailer], odometerKm: 1 },
    }),
  ];
  const records = {
    dutyEvents: [entry("11 05:30", "driving"), entry("11 18:00", "off")],
    unitsUsed,
  };
  const [first, second] = days({ ...records, homeTerminal: "Sample yard" });
  assert.deepEqual(Object.fromEntries(dayParticulars(first, "Sample Haulage")), {
    Operator: "Sample Haulage",
    "Home terminal": "Sample yard",
    Cycle: "Cycle 1 (70 h in 7 days)",
    Units:
      "Truck 101, plate AB101 (Ontario): 412,330 km at 06:00; 412,900 km at 17:00\nTrailer 201, plate AB201 (Ontario)",
  });
  assert.deepEqual(second.units, [{ unit: trailer, readings: [] }]);
  const page = String(
    hoursSection({ user, ...records }, { ...PERIOD, operator: "Sample Haulage" }),
  );
  assert.match(page, /<h3>Mon, Jan 11.*Sample Haulage.*Sample yard.*Cycle 1.*412,330 km.*<h3>Tue/s);
});

test("a day that is driven under the last evening's report names that truck, unless it is in doubt", () => {
  const [a, b] = ["101", "102"].map((id) => ({ id, type: "truck", unitNumber: id }));
  const trailer = { id: "201", type: "trailer" };
  const used = (when, ...units) => ({ at: jan(when), units, odometerKm: 1000 });
  const named = (setOff, ...unitsUsed) =>
    days({ dutyEvents: [entry(setOff, "driving"), entry("12 20:00", "off")], unitsUsed })
      .slice(1)
      .map(({ units }) => units.map(({ unit }) => unit.id));
  assert.deepEqual(named("12 06:00", used("11 17:00", a, trailer)), [["101"], []]);
  assert.deepEqual(named("12 17:00", used("11 17:00", a)), [[], []]);
  assert.deepEqual(named("12 06:00", used("11 17:00", a), used("12 05:30", b)), [["102"], []]);
  assert.deepEqual(named("12 06:00", used("11 16:00", a), used("11 17:00", b)), [[], []]);
});

test("today cannot be certified, and its line stops at now", () => {
  const [today] = days({ dutyEvents: [entry("11 06:00", "driving")], now: jan("11 12:00") });
  assert.deepEqual([today.certification.state, today.needsCertifying], ["open", false]);
  const grid = logGrid(today, { width: 240, rowHeight: 20, labelWidth: 0, totalWidth: 0 });
  assert.equal(grid.linePath, "M0 28H60V68H120");
  assert.deepEqual(
    grid.rows.map(({ total }) => total),
    ["6:00", "0:00", "6:00", "0:00"],
  );
});

test("the grid of a clock-change day has 23 or 25 hours", () => {
  const labels = (date) => {
    const [day] = days({ from: date, to: date, now: "2028-01-01T00:00Z" });
    const { hourLabels, rows } = logGrid(day, { width: 700 });
    return [rows[0].total, ...hourLabels.slice(0, 4).map(({ text }) => text)].join(" ");
  };
  assert.equal(labels("2027-03-14"), "23:00 0 1 3 4");
  assert.equal(labels("2027-11-07"), "25:00 0 1 1 2");
});

test("the report shows a log's grid, originals, violations and certification, with text as typed", () => {
  const start = entry("11 06:00", "driving", { location: '<b>&"' });
  const dutyEvents = [
    start,
    correction(start, "11 05:00", "driving", "14 09:00"),
    entry("11 18:30", "off"),
  ];
  const page = String(
    hoursSection({ user, dutyEvents, dayCertifications: certified("14 08:00") }, PERIOD),
  );
  assert.equal(page.match(/<svg/g).length, 3);
  for (const words of [
    "Sample Nguyễn",
    "Was: 06:00, Driving, &lt;b&gt;&amp;&quot;",
    "Violation: Drove past 13 h of driving in a day (30 min, from 18:00)",
    "changed since and not certified again",
    NOT_AN_ELD,
  ]) {
    assert.ok(page.includes(words), words);
  }
});

test("the report gives an exempt driver a 160 km record and no grid", () => {
  const shiftPunches = [punch("11 06:00", "11 16:30")];
  const page = String(
    hoursSection({ user: { ...user, logMode: "exempt160" }, shiftPunches }, PERIOD),
  );
  assert.doesNotMatch(page, /<svg/);
  assert.match(
    page,
    /160 km record: Sample Nguyễn, Cycle 1.*Jan 11, 2027.*06:00 – 16:30.*Sample yard.*10\.5 h/s,
  );
});
