import { addDays, dateOf, formatMinutes, startOfDate, toIso, toMs } from "../time.js";
import { calendarOf, dayOfDate, minuteOf } from "./calendar.js";
import { dailyLogs } from "./dailyLogs.js";
import { outcome } from "./formTimes.js";
import { LAW } from "./law.js";
import { hoursReadings } from "./typed.js";

/** True while the driver's own records do not cover the previous 14 days, or declared hours count in them. */
export function isNewDriver({ dutyEvents, shiftPunches, priorHours = [], timezone, now }) {
  const firstDate = addDays(dateOf(now, timezone), -LAW.dayOffWithinDays);
  if (priorHours.some(({ days }) => days.some(({ date }) => date >= firstDate))) return true;
  const secondDay = startOfDate(addDays(firstDate, 1), timezone);
  const isRecent = ({ at, inAt }) => toMs(at ?? inAt) >= secondDay;
  return dutyEvents.every(isRecent) && shiftPunches.every(isRecent);
}

/** The rows of the previous-14-days form, oldest first: `{date, recordedMin, declaredMin}`. */
export function priorHoursRows(driver) {
  const today = dateOf(driver.now, driver.timezone);
  const range = { from: addDays(today, -LAW.dayOffWithinDays), to: addDays(today, -1) };
  return dailyLogs({ ...driver, ...range, everyDay: true }).map(
    ({ date, recordedMin, declaredMin }) => ({
      date,
      recordedMin,
      declaredMin,
    }),
  );
}

function problemWith(readings, mostMin) {
  if (readings.length === 0) return "Enter hours, such as 8.5 or 8:30, or 0 for a day off.";
  if (readings.length > 1) return `Does this mean ${readings.map(formatMinutes).join(", or ")}?`;
  return readings[0] > mostMin ? `Enter at most ${formatMinutes(mostMin)} for this day.` : null;
}

/**
 * `typed` maps each date to the hours worked on it besides those that `rows` say are recorded.
 * Errors come back by date.
 */
export function checkPriorHours(typed, { timezone, now, rows = [] }) {
  const calendar = calendarOf(timezone);
  const today = calendar.dayAt(minuteOf(toMs(now)));
  const errors = {};
  const days = Object.keys(typed)
    .sort()
    .map((date) => {
      const day = dayOfDate(date);
      const readings = hoursReadings(typed[date]);
      const lengthMin = Math.min(24 * 60, calendar.startOf(day + 1) - calendar.startOf(day));
      const recordedMin = rows.find((row) => row.date === date)?.recordedMin ?? 0;
      const problem =
        day < today
          ? problemWith(readings, Math.max(0, lengthMin - recordedMin))
          : "Only a day that has ended can be entered.";
      if (problem) errors[date] = problem;
      return { date, onDutyMin: readings[0] };
    });
  if (days.length === 0 || days.length > LAW.dayOffWithinDays) {
    errors.days = `Enter from 1 to ${LAW.dayOffWithinDays} days.`;
  }
  return outcome(errors, { recordedAt: toIso(now), days });
}
