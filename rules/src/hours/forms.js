import { LIMITS } from "../limits.js";
import { RuleError } from "../RuleError.js";
import { dutyEventSchema } from "../schemas/hours.js";
import { addDays, dateOf, formatDateTime, formatTime, startOfDate, toIso, toMs } from "../time.js";
import { calendarOf, dayOfDate, minuteOf } from "./calendar.js";
import { dailyLogs } from "./dailyLogs.js";
import { LAW } from "./law.js";
import { overlap } from "./spans.js";
import { timelineOf } from "./timeline.js";
import { instantsAt, isEarlierInDay, parseHours } from "./typed.js";

// Each check gives `{record}`, which lacks only its ids, or `{errors}`, a message by field name.

const entryFields = dutyEventSchema.pick({ status: true, location: true, note: true });

const outcome = (errors, record) => (Object.keys(errors).length > 0 ? { errors } : { record });

/** An instant as the `{date, time}` of a form, in the fleet's zone. */
export const dateTimeFields = (at, timezone) => ({
  date: dateOf(at, timezone),
  time: formatTime(at, timezone),
});

/** Runs `choose` on the past instants that the form's date and time can mean. */
function pastInstant(form, { timezone, now }, choose) {
  try {
    const instants = instantsAt(form, timezone);
    const past = instants.filter((at) => at <= toMs(now));
    if (past.length > 0) return { at: toIso(choose(past)), errors: {} };
    const field = dateOf(instants[0], timezone) > dateOf(now, timezone) ? "date" : "time";
    return { errors: { [field]: `This ${field} is in the future.` } };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { errors: { [error.field]: error.message } };
  }
}

function entryAt(at, form, now, errors) {
  const { data, error } = entryFields.safeParse(form);
  for (const { path, message } of error?.issues ?? []) errors[path[0]] = message;
  if (errors.status) errors.status = "Choose a duty status.";
  if (!form.location?.trim()) errors.location = "Enter the town or the highway location.";
  return { errors, entry: { ...data, at, recordedAt: toIso(now) } };
}

/** The first of `instants`, if it lies in the days that the phone keeps. */
function firstIfRecent([instant], { timezone, now }) {
  const earliest = startOfDate(addDays(dateOf(now, timezone), -LIMITS.phoneHistoryDays), timezone);
  if (instant >= earliest) return instant;
  throw new RuleError("date", `Enter a date in the last ${LIMITS.phoneHistoryDays} days.`);
}

function checkEntry(form, context, original) {
  const { at, errors } = pastInstant(form, context, (instants) => {
    // An unchanged time keeps its seconds, and so its place among the entries of that minute.
    const unchanged = original && instants.map(minuteOf).includes(minuteOf(toMs(original.at)));
    return unchanged ? original.at : firstIfRecent(instants, context);
  });
  return entryAt(at, form, context.now, errors);
}

/** A change of status made as it happens. `form` is `{status, location}`. */
export function checkStatusChange(form, { now }) {
  const { errors, entry } = entryAt(toIso(now), form, now, {});
  return outcome(errors, { ...entry, late: false });
}

/** A forgotten status change. `form` is `{status, date, time, location, note}`. */
export function checkLateEntry(form, { timezone, now }) {
  const { errors, entry } = checkEntry(form, { timezone, now });
  return outcome(errors, { ...entry, late: true });
}

/** A replacement for `original`, the version of an entry that counts now. */
export function checkCorrection(form, { original, timezone, now }) {
  const { errors, entry } = checkEntry(form, { timezone, now }, original);
  const same = (field) => entry[field] === (original[field] ?? "");
  if (toMs(entry.at) === toMs(original.at) && ["status", "location", "note"].every(same)) {
    errors.status = "Nothing is changed. Change the status, time, location or note.";
  }
  return outcome(errors, { ...entry, editedFrom: original.id, late: false });
}

/** The real out time of an open punch. `form` is `{date, time}`; the record is the closed punch. */
export function checkOutTime(form, { punch, timezone, now }) {
  const { at, errors } = pastInstant(form, { timezone, now }, (instants) => {
    // Of a repeated hour the later is taken, so that no time on duty goes uncounted.
    const out = instants[instants.length - 1];
    if (out > toMs(punch.inAt)) return out;
    const inTime = formatDateTime(punch.inAt, timezone);
    throw new RuleError("time", `The out time must be after the in time, ${inTime}.`);
  });
  return outcome(errors, { ...punch, outAt: at });
}

/**
 * A shift that was not punched. `form` is `{date, time, outTime}`, and an out time before the in
 * time is on the next day. `context` has the driver's records.
 */
export function checkMissedShift({ outTime, ...start }, context) {
  const { timezone, now } = context;
  const begun = pastInstant(start, context, (instants) => firstIfRecent(instants, context));
  if (!begun.at) return { errors: begun.errors };

  const punch = { inAt: begun.at, addedAt: toIso(now) };
  const daysLater = isEarlierInDay(outTime, start.time) ? 1 : 0;
  const date = addDays(dateOf(begun.at, timezone), daysLater);
  const { record, errors } = checkOutTime({ date, time: outTime }, { punch, timezone, now });
  if (errors) return { errors: { outTime: errors.time ?? "This time is in the future." } };

  const inMinutes = (from, to) => ({ start: minuteOf(toMs(from)), end: minuteOf(toMs(to)) });
  const added = inMinutes(record.inAt, record.outAt);
  const clash = timelineOf(context, toMs(now)).shifts.find(
    ({ from, to }) => overlap(added, inMinutes(from, Math.min(to, toMs(now)))) > 0,
  );
  if (!clash) return { record };
  const began = formatDateTime(clash.from, timezone);
  return { errors: { outTime: `This overlaps the shift that began ${began}.` } };
}

/** Punch Out closes the punch now, and never before it began, whatever the clock did since. */
export const punchedOut = (punch, now) => ({
  ...punch,
  outAt: toIso(Math.max(toMs(now), toMs(punch.inAt))),
});

/** True until the driver's own records reach back over the previous 14 days. */
export function isNewDriver({ dutyEvents, shiftPunches, timezone, now }) {
  const secondDay = startOfDate(addDays(dateOf(now, timezone), 1 - LAW.dayOffWithinDays), timezone);
  const times = [...dutyEvents.map(({ at }) => at), ...shiftPunches.map(({ inAt }) => inAt)];
  return times.every((at) => toMs(at) >= secondDay);
}

/** The rows of the previous-14-days form, oldest first. A day with recorded work is not asked for. */
export function priorHoursRows(driver) {
  const today = dateOf(driver.now, driver.timezone);
  const range = { from: addDays(today, -LAW.dayOffWithinDays), to: addDays(today, -1) };
  return dailyLogs({ ...driver, ...range }).map(({ date, onDutyMin, declaredMin }) => ({
    date,
    recordedMin: onDutyMin > 0 ? onDutyMin : null,
    declaredMin,
  }));
}

/** `typed` maps each date asked for to its hours as typed; errors come back by date. */
export function checkPriorHours(typed, { timezone, now }) {
  const calendar = calendarOf(timezone);
  const today = calendar.dayAt(minuteOf(toMs(now)));
  const errors = {};
  const days = Object.keys(typed)
    .sort()
    .map((date) => {
      const day = dayOfDate(date);
      const onDutyMin = parseHours(typed[date]);
      if (!(day < today)) errors[date] = "Only a day that has ended can be entered.";
      else if (onDutyMin === null)
        errors[date] = "Enter hours, such as 8.5 or 8:30, or 0 for a day off.";
      else {
        const most = Math.min(24 * 60, calendar.startOf(day + 1) - calendar.startOf(day));
        if (onDutyMin > most) errors[date] = `Enter at most ${most / 60} hours for this day.`;
      }
      return { date, onDutyMin };
    });
  if (days.length === 0 || days.length > LAW.dayOffWithinDays) {
    errors.days = `Enter from 1 to ${LAW.dayOffWithinDays} days.`;
  }
  return outcome(errors, { recordedAt: toIso(now), days });
}
