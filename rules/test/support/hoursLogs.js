import * as fc from "fast-check";

const H = 60;
const near = (...hours) =>
  fc
    .tuple(fc.constantFrom(...hours), fc.constantFrom(0, 0, 0, -1, 1))
    .map(([count, off]) => count * H + off);
const period = (weight, status, minutes) => ({
  weight,
  arbitrary: fc.record({ status: fc.constantFrom(...status), minutes }),
});

const WORK = ["driving", "driving", "on_not_driving"];
const REST = ["off", "sleeper"];

const mixed = fc.oneof(
  period(6, WORK, near(0.5, 1, 2, 3, 4, 5, 6, 7, 13, 14)),
  period(5, ["sleeper"], near(2, 3, 4, 5, 6, 7, 8, 10)),
  period(3, REST, near(0.25, 0.5, 1, 2, 4, 8, 10)),
  period(2, [...WORK, ...REST], fc.integer({ min: 0, max: 9 * H })),
  period(1, ["off"], near(24, 36, 72)),
);

// Days on end with few long rests, which reach the cycles and the 14 days.
const grind = fc
  .array(
    fc.tuple(
      fc.record({ status: fc.constantFrom(...WORK), minutes: near(2, 5, 7, 10, 13) }),
      fc.oneof(period(14, REST, near(8, 10, 14, 17, 19)), period(1, REST, near(24, 36))),
    ),
    { minLength: 8, maxLength: 40, size: "max" },
  )
  .map((days) => days.flat());

// Each of the last five has a clock change in the weeks that follow; Havana's is at midnight.
const PLACES = [
  ["America/Toronto", "2027-01-04T05:00Z"],
  ["Asia/Kathmandu", "2027-06-01T18:15Z"],
  ["America/Toronto", "2027-03-08T05:00Z"],
  ["America/St_Johns", "2027-11-01T02:30Z"],
  ["America/Havana", "2027-03-10T05:00Z"],
  ["America/Havana", "2027-11-03T04:00Z"],
  ["Australia/Lord_Howe", "2027-03-30T13:00Z"],
];

/** Arguments for evaluateHours, rich in sleeper splits and in lengths at or next to a limit. */
export const randomLog = fc
  .record({
    place: fc.constantFrom(...PLACES),
    cycle: fc.constantFrom("c1_70_7", "c2_120_14"),
    startHour: fc.nat(96),
    periods: fc.oneof(fc.array(mixed, { minLength: 1, maxLength: 40, size: "max" }), grind),
    seconds: fc.constantFrom(0, 7),
  })
  .map(({ place: [timezone, midnight], cycle, startHour, periods, seconds }) => {
    let clock = Date.parse(midnight) + startHour * 3_600_000;
    const events = periods.map(({ status, minutes }, index) => {
      const at = clock + ((index * seconds) % 60) * 1000 + index;
      clock += minutes * 60_000;
      return { id: `event-${index}`, at: new Date(at).toISOString(), status };
    });
    return { timezone, cycle, events, now: clock + 59_999 };
  });

export const FLEET = { timezone: "America/Toronto", cycle: "c1_70_7" };

/** "11 06:00" is that time on January 11, 2027 in Toronto. */
export const jan = (dayAndTime) =>
  new Date(`2027-01-${dayAndTime.replace(" ", "T")}-05:00`).toISOString();

export const entry = (when, status, more) => ({
  id: `${when} ${status}`,
  status,
  at: jan(when),
  recordedAt: jan(when),
  location: "",
  ...more,
});

export const correction = (original, when, status, recorded) =>
  entry(when, status, { editedFrom: original.id, recordedAt: jan(recorded) });

export const punch = (from, to) => ({ id: from, inAt: jan(from), outAt: to ? jan(to) : null });

/** A statement of hours for the days that end with January 14. */
export const statement = (hours, recorded = "15 05:00") => ({
  recordedAt: jan(recorded),
  days: hours.map((count, index) => ({
    date: `2027-01-${String(15 - hours.length + index).padStart(2, "0")}`,
    onDutyMin: count * H,
  })),
});
