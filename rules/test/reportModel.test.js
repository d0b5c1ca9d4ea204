import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  dailyLogs,
  DAY_MS,
  dayAtRoadside,
  HOUR_MS,
  INSPECTION_REQUIRED,
  MINUTE_MS,
  MUST_NOT_OPERATE,
  roadsideHoursSection,
  sharedHtml,
  unitName,
  unitsInspected,
  unitsTakenWith,
} from "../src/index.js";
import { MAJOR, MINOR, startDay, TRAILERS, TRUCKS } from "./support/day.js";
import { entry, FLEET, jan } from "./support/hoursLogs.js";

const [TRUCK] = TRUCKS;
const [FIRST, , CUSTOMERS] = TRAILERS;

const printed = (day, hours) =>
  sharedHtml(day.model(), {}, hours)
    .replace(/<style>[^]*<\/style>|<[^>]+>/g, " ")
    .replace(/\s+/g, " ");

const outline = ({ sections }) =>
  sections.map(({ title, text, tone }) => title ?? `${text}: ${tone}`);

test("a dropped trailer's major defect grounds nothing, and the trailer is marked where it is named", () => {
  const day = startDay();
  day.sign([TRUCK, FIRST], { defects: [{ ...MAJOR, vehicleId: FIRST.id }] });
  assert.match(printed(day), /must not be operated\. Do not operate: major defect on Trailer 201/);
  day.step("swap", FIRST, CUSTOMERS);
  day.sign([CUSTOMERS]);
  const text = printed(day);
  assert.doesNotMatch(text, /must not be operated|Trailer 201(?! \(dropped\))/);
  assert.match(text, /Units in use .* Truck 101 AB101 \(Ontario\) Valid until Jan 12, 2027, 05:01/);
  assert.match(text, /Customer trailer RZ9 RZ9 \(Quebec\) Valid until Jan 12, 2027, 05:02/);
  assert.match(text, /Trailer 201 \(dropped\) Plate AB201/);
});

test("Roadside View's hours mark a dropped trailer, and are the record without the app's flags", () => {
  const day = startDay();
  day.sign([TRUCK, FIRST]);
  day.step("drop", FIRST);
  const days = dailyLogs({
    ...FLEET,
    name: "Sample Driver",
    dutyEvents: [entry("10 04:00", "driving"), entry("10 19:00", "off")],
    unitsUsed: day.own.map(unitsInspected),
    from: "2027-01-10",
    to: "2027-01-11",
    now: jan("11 09:00"),
  });
  assert.ok(days[0].violations.includes("daily_driving"));
  const shown = days.map((it) => dayAtRoadside(it, day.model().nameOf));
  const people = { user: { name: "Sample Driver" }, operator: "Sample Haulage" };
  const text = printed(day, roadsideHoursSection(shown, people));
  assert.match(
    text,
    /Jan 10, 2027: Sample Driver .* On duty 15 h.* Trailer 201 \(dropped\), plate/,
  );
  assert.doesNotMatch(text, /violation/i);
});

test("a unit in use shows a driver's fix as unconfirmed, and stays flagged", () => {
  const day = startDay();
  day.sign([TRUCK], { defects: [MAJOR] });
  day.defects[0].progress = { kind: "fixed_by_driver", at: jan("11 05:30"), note: "New seal" };
  assert.match(
    printed(day),
    /must not be operated.* Fixed by the driver, Jan 11, 2027, 05:30: New seal An admin has yet/,
  );
});

test("the PDF has someone else's open defect, and a hooked trailer that has no report", () => {
  const day = startDay();
  day.reportBy("Sample Colleague", [TRUCK], { defects: [{ ...MAJOR, note: "Hisses" }] });
  day.sign([TRUCK]);
  day.step("hook", FIRST);
  const text = printed(day);
  assert.match(text, /major defect on Truck 101\. Inspection required\. No report for Trailer 201/);
  assert.match(text, /Open from other reports Major Air is lost .* Note: Hisses/);
  assert.match(text, /No defects found At signing, Jan 11, 2027, 05:02/);
});

test("a defect found on the road leads its clean report, and says if that had run out", () => {
  const day = startDay();
  const report = day.sign([TRUCK]);
  assert.deepEqual(outline(day.model().reports[0]).slice(0, 2), [
    "Inspection",
    "No defects found: good",
  ]);
  day.now += 25 * HOUR_MS;
  day.findOnRoad(report, TRUCK, MAJOR);
  assert.deepEqual(outline(day.model().reports[0]).slice(0, 3), [
    "Found after signing",
    "Inspection",
    "No defects found: neutral",
  ]);
  assert.match(printed(day), /Inspection required\. .* This report had run out by then/);
  assert.equal(day.model().elsewhere, false);
});

test("a trailer that was inspected in the yard is not shown at roadside", () => {
  const day = startDay();
  day.step("pick", TRUCK);
  day.sign([FIRST]);
  assert.doesNotMatch(printed(day), /Trailer/);
});

test("a report that was taken over has both names, and runs out when it would have", () => {
  const day = startDay();
  const report = day.reportBy("Sample Shunter", [TRUCK]);
  day.now += 3 * HOUR_MS;
  day.takeOver(report, [TRUCK]);
  const text = printed(day);
  assert.match(
    text,
    /Valid until Jan 12, 2027, 05:01 Inspected by Sample Shunter, taken over by Sample Driver/,
  );
  assert.match(text, /Signed by Sample Shunter, .*05:01 .* Signed by Sample Driver, .*08:02/);
});

const UNITS = [...TRUCKS, ...TRAILERS];
const truck = fc.constantFrom(...TRUCKS);
const trailer = fc.constantFrom(...TRAILERS);
const fault = fc.constantFrom(MAJOR, MINOR);
const event = (name, ...args) => fc.tuple(fc.constant(name), ...args);

/** Each does something to the day, and notes in `truth` what a person in the yard would know. */
const EVENTS = {
  hook({ day, truth }, unit) {
    day.step("hook", unit);
    truth.trailers.add(unit);
  },
  drop({ day, truth }, unit) {
    day.step("drop", unit);
    truth.trailers.delete(unit);
  },
  pick({ day, truth }, unit) {
    day.step("pick", unit);
    truth.truck = unit;
  },
  inspectRig({ day, truth }, unit, found, place) {
    const units = [unit, ...truth.trailers];
    const defects = found ? [{ ...found, vehicleId: units[place % units.length].id }] : [];
    truth.note(day.sign(units, { defects }));
    truth.truck = unit;
  },
  inspectTrailer({ day, truth }, unit, found) {
    truth.note(day.sign([unit], { defects: found ? [found] : [] }));
  },
  takeOver({ day, truth }, unit, towed) {
    const report = day.reportBy("Sample Shunter", towed ? [unit, towed] : [unit]);
    day.takeOver(report, unitsTakenWith(unit, report));
    truth.note(report);
    truth.truck = unit;
    if (towed) truth.trailers = new Set([towed]);
  },
  findOnRoad({ day, truth }, unit, found) {
    if (truth.reports.has(unit.id)) day.findOnRoad(truth.reports.get(unit.id), unit, found);
  },
  colleagueFinds({ day }, unit, found) {
    day.reportBy("Sample Colleague", [unit], { defects: [found] });
  },
  repair({ day }, place) {
    if (day.defects.length > 0) day.repair(day.defects[place % day.defects.length]);
  },
  wait({ day }, hours) {
    day.now += hours * HOUR_MS;
  },
};

const anyEvent = fc.oneof(
  event("hook", trailer),
  event("drop", trailer),
  event("pick", truck),
  event("inspectRig", truck, fc.option(fault), fc.nat(3)),
  event("inspectTrailer", trailer, fc.option(fault)),
  event("takeOver", truck, fc.option(trailer, { freq: 2 })),
  event("findOnRoad", fc.constantFrom(...UNITS), fault),
  event("colleagueFinds", fc.constantFrom(...UNITS), fault),
  event("repair", fc.nat(9)),
  event("wait", fc.integer({ min: 1, max: 20 })),
);

const sorted = (records) => records.map(({ id }) => id).sort();

function assertTrue({ day, truth }, seen) {
  const model = day.model();
  const inUse = [truth.truck ?? [], ...truth.trailers].flat();
  const openOn = (unit) =>
    day.defects.filter(({ vehicleId, state }) => vehicleId === unit.id && state === "open");
  const minutesLeftOf = (unit) => {
    const signedAt = truth.reports.get(unit.id)?.signedAt;
    return signedAt ? Math.max(0, (Date.parse(signedAt) + DAY_MS - day.now) / MINUTE_MS) : 0;
  };

  assert.deepEqual(sorted(model.units.map(({ unit }) => unit)), sorted(inUse));
  for (const { unit, report, minutesLeft, defects } of model.units) {
    assert.equal(report?.id, truth.reports.get(unit.id)?.id);
    assert.equal(minutesLeft, minutesLeftOf(unit));
    assert.deepEqual(sorted(defects), sorted(openOn(unit)));
    if (report) assert.equal(model.reports.filter((it) => it.report.id === report.id).length, 1);
  }

  const blamedBy = (title) => {
    const { text = "" } = model.notices.find((notice) => notice.title === title) ?? {};
    if (text) seen.add(title);
    return sorted(UNITS.filter((unit) => text.includes(unitName(unit))));
  };
  const hasMajor = (unit) => openOn(unit).some(({ severity }) => severity === "major");
  assert.deepEqual(blamedBy(MUST_NOT_OPERATE), sorted(inUse.filter(hasMajor)));
  assert.deepEqual(blamedBy(INSPECTION_REQUIRED), sorted(inUse.filter((it) => !minutesLeftOf(it))));
  if (model.notices.length === 0 && inUse.length > 1) seen.add("a clear rig");
  if (model.reports.some(({ title }) => title.includes("(dropped)"))) seen.add("a dropped trailer");
}

test("after any hooks, drops, reports and repairs, each unit in use appears once with its true standing", () => {
  const seen = new Set();
  const property = fc.property(fc.array(anyEvent, { minLength: 4, maxLength: 16 }), (events) => {
    const truth = {
      truck: undefined,
      trailers: new Set(),
      reports: new Map(),
      note: (report) => report.units.forEach(({ id }) => truth.reports.set(id, report)),
    };
    const scene = { day: startDay(), truth };
    for (const [name, ...args] of events) {
      EVENTS[name](scene, ...args);
      assertTrue(scene, seen);
    }
  });
  fc.assert(property, { seed: 199, numRuns: 150 });
  assert.equal(seen.size, 4);
});
