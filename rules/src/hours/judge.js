import { MINUTE_MS, toIso } from "../time.js";
import { dateOfDay } from "./calendar.js";
import { cycleCounter } from "./cycle.js";
import { isOnDuty, LAW } from "./law.js";
import { daysShortOfRest } from "./offDuty.js";
import { shiftCounter } from "./shift.js";
import { restsOf } from "./spans.js";

const NO_WORK = { driving: 0, onDuty: 0 };

/** Collects one breach per day and kind: when it began, and its minutes in all. */
function breachList() {
  const found = new Map();
  return {
    add(kind, day, minute, minutes) {
      const key = `${day} ${kind}`;
      if (found.has(key)) found.get(key).minutes += minutes;
      else found.set(key, { kind, day, minute, minutes });
    },
    inOrder: () =>
      [...found.values()]
        .sort((a, b) => a.day - b.day || a.minute - b.minute)
        .map(({ kind, day, minute, minutes }) => ({
          kind,
          date: dateOfDay(day),
          at: toIso(minute * MINUTE_MS),
          minutes,
        })),
  };
}

/**
 * Walks a log's spans once, under the periods of `cycles`. `declared` is work known only by its day's
 * total, `{day, minutes, start, end}` in order, which counts toward the cycle alone. Gives the
 * breaches, the minutes `left` under each limit (negative when past it) and the limits that work
 * has `exceeded`.
 */
export function judge({ spans, declared = [], cycles, calendar }) {
  const now = spans[spans.length - 1].end;
  const today = calendar.dayAt(now);
  const rests = restsOf(spans);
  const shift = shiftCounter(rests);
  const cycleTime = cycleCounter(cycles, calendar);
  const workByDay = new Map();
  const breaches = breachList();
  let nextDeclared = 0;

  // Declared work comes before the same day's recorded work only if it began at midnight.
  const isBefore = (block, day) =>
    block && (block.day < day || block.start <= calendar.startOf(day));

  function advanceTo(day, minute) {
    for (; isBefore(declared[nextDeclared], day); nextDeclared += 1) {
      const block = declared[nextDeclared];
      cycleTime.restUntil(block.start);
      cycleTime.work(block.day, block.minutes, block.end);
    }
    cycleTime.restUntil(minute);
  }

  function leftAt(day, minute) {
    const { driving, onDuty } = workByDay.get(day) ?? NO_WORK;
    return {
      daily_driving: LAW.driving - driving,
      daily_on_duty: LAW.onDuty - onDuty,
      ...shift.left(),
      ...cycleTime.left(day, minute),
    };
  }

  function work(status, day, start, end) {
    const minutes = end - start;
    advanceTo(day, start);
    if (!workByDay.has(day)) workByDay.set(day, { ...NO_WORK });
    if (status === "driving") {
      // Driving uses up every limit minute for minute, so each one's first bad minute is known.
      const left = leftAt(day, start);
      for (const kind in left) {
        const legal = Math.max(0, left[kind]);
        if (legal < minutes) breaches.add(kind, day, start + legal, minutes - legal);
      }
      workByDay.get(day).driving += minutes;
    }
    workByDay.get(day).onDuty += minutes;
    shift.work(status, minutes);
    cycleTime.work(day, minutes, end);
  }

  for (const span of spans) {
    if (!isOnDuty(span.status)) shift.rest(span);
    else calendar.eachDay(span, (day, start, end) => work(span.status, day, start, end));
  }
  advanceTo(today, now);

  const endedDays = [...workByDay.keys()].filter((day) => day < today);
  for (const { day, minutes } of daysShortOfRest(endedDays, rests, calendar)) {
    breaches.add("daily_off_duty", day, calendar.startOf(day + 1), minutes);
  }

  const left = leftAt(today, now);
  // These two also run out while a driver rests at home, which exceeds nothing.
  const workedPast = {
    shift_elapsed: shift.workedPastElapsed(),
    rest_24h_in_14d: cycleTime.workedPastDayOff(),
  };
  return {
    breaches: breaches.inOrder(),
    left,
    exceeded: Object.keys(left).filter((kind) => workedPast[kind] ?? left[kind] < 0),
    today: workByDay.get(today) ?? NO_WORK,
  };
}
