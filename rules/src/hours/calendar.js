import { RuleError } from "../RuleError.js";
import { dateOf, DAY_MS, isTimezone, MINUTE_MS, startOfDate, toIso, toMs } from "../time.js";

// The hours rules count in whole numbers: minutes since 1970, and calendar days since 1970.

export const minuteOf = (ms) => Math.floor(ms / MINUTE_MS);
export const dayOfDate = (date) => toMs(date) / DAY_MS;
export const dateOfDay = (day) => toIso(day * DAY_MS).slice(0, 10);

export function instantOf(time, field) {
  const ms = toMs(time ?? NaN);
  if (Number.isNaN(ms)) throw new RuleError(field, `"${time}" is not a time.`);
  return ms;
}

function firstMinuteOf(date, timezone) {
  const step = 30 * MINUTE_MS;
  let start = startOfDate(date, timezone);
  // Where the clocks go back to midnight it comes twice, and luxon may give either.
  while (dateOf(start - step, timezone) === date) start -= step;
  return minuteOf(start);
}

function newCalendar(timezone) {
  if (!isTimezone(timezone)) throw new RuleError("timezone", `"${timezone}" is not a time zone.`);
  const starts = new Map();

  function startOf(day) {
    if (!starts.has(day)) starts.set(day, firstMinuteOf(dateOfDay(day), timezone));
    return starts.get(day);
  }

  function dayAt(minute) {
    let day = Math.floor(minute / (24 * 60));
    while (startOf(day) > minute) day -= 1;
    while (startOf(day + 1) <= minute) day += 1;
    return day;
  }

  /** Calls `visit(day, start, end)` for each day's part of the minutes from `start` to `end`. */
  function eachDay({ start, end }, visit) {
    for (let day = dayAt(start), from = start; from < end; day += 1) {
      const to = Math.min(end, startOf(day + 1));
      if (to > from) visit(day, from, to);
      from = to;
    }
  }

  return { startOf, dayAt, eachDay };
}

const calendars = new Map();

/** A zone's day boundaries. Each is converted once, then shared by every driver and call. */
export function calendarOf(timezone) {
  if (!calendars.has(timezone)) calendars.set(timezone, newCalendar(timezone));
  return calendars.get(timezone);
}
