import { toMs } from "../time.js";
import { minuteOf } from "./calendar.js";

// Each `list` function puts one kind of record on the days that show it. `days` is a Map by day.

const dayOf = (time, calendar) => calendar.dayAt(minuteOf(toMs(time)));

export const listedEntry = ({ event, originals }) => ({
  event,
  originals,
  late: [event, ...originals].some((version) => version.late),
  moved: false,
});

/** An entry is listed on its own day, and as `moved` on a day that one of its originals was on. */
export function listEntries(days, { allEntries, calendar }) {
  for (const entry of allEntries) {
    const ownDay = dayOf(entry.at, calendar);
    for (const day of new Set([ownDay, ...entry.originals.map(({ at }) => dayOf(at, calendar))])) {
      days.get(day)?.entries.push({ ...listedEntry(entry), moved: day !== ownDay });
    }
  }
}

function stateOf(punch, to) {
  if (punch.withdrawn) return "withdrawn";
  if (punch.outAt) return "closed";
  return to === Infinity ? "running" : "unclosed";
}

export function listedPunch({ punch, originals, from, to }, now) {
  const minutes = minuteOf(Math.min(to, now)) - minuteOf(from);
  const state = stateOf(punch, to);
  return { punch, originals, state, minutes, minutesInDay: minutes, moved: false };
}

/**
 * A punch is listed on each day that it touches, and as `moved` on another day on which one of its
 * originals began. Overlapping punches count once in `punchedMin`.
 */
export function listPunches(days, { allShifts, calendar, now }) {
  let countedTo = -Infinity;
  for (const shift of allShifts) {
    const listed = listedPunch(shift, now);
    const span = { start: minuteOf(shift.from), end: minuteOf(shift.from) + listed.minutes };
    const minutesByDay = new Map([[calendar.dayAt(span.start), 0]]);
    calendar.eachDay(span, (day, start, end) => {
      minutesByDay.set(day, end - start);
      if (days.has(day)) days.get(day).punchedMin += Math.max(0, end - Math.max(start, countedTo));
    });
    countedTo = Math.max(countedTo, span.end);
    const earlierDays = shift.originals.map(({ inAt }) => dayOf(inAt, calendar));
    for (const day of new Set([...minutesByDay.keys(), ...earlierDays])) {
      const part = { minutesInDay: minutesByDay.get(day) ?? 0, moved: !minutesByDay.has(day) };
      days.get(day)?.punches.push({ ...listed, ...part });
    }
  }
}
