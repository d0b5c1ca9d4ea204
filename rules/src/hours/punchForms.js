import { addDays, dateOf, formatDateTime, formatMinutes, toIso, toMs } from "../time.js";
import { minuteOf } from "./calendar.js";
import { shiftMinutes } from "./dayWording.js";
import { driverLogOf } from "./driverLog.js";
import { outcome, readReason, readTime } from "./formTimes.js";
import { LAW } from "./law.js";
import { overlap } from "./spans.js";
import { isEarlierInDay } from "./typed.js";

// A punch form has its in time as `in` and its out time as `out`, each `{date, time, pass}`. Its
// `context` has the driver's records. Besides its outcome, a check gives the `shift` that the times
// make, and says if it is `long`: the form's `confirmedMin` must then be its length in minutes.

const under = (name, errors) =>
  Object.fromEntries(Object.entries(errors).map(([field, text]) => [`${name}.${field}`, text]));

function readOut(typed, inAt, context, original) {
  // Unless told, the later of a repeated hour is taken, so that no time on duty goes uncounted.
  const { at, errors } = readTime({ pass: "second", ...typed }, context, { original, old: true });
  if (!at || toMs(at) > toMs(inAt)) return { outAt: at, errors };
  const inTime = formatDateTime(inAt, context.timezone);
  return { errors: { time: `The out time must be after the in time, ${inTime}.` } };
}

/** An error for a shift that overlaps another than the punch with the id `except`. */
function clashOf({ inAt, outAt }, context, except, field = "out.time") {
  const { shifts, now } = driverLogOf(context);
  const inMinutes = (from, to) => ({ start: minuteOf(toMs(from)), end: minuteOf(toMs(to)) });
  const clash = shifts.find(
    ({ punch, from, to }) =>
      punch.id !== except &&
      overlap(inMinutes(inAt, outAt), inMinutes(from, Math.min(to, now))) > 0,
  );
  if (!clash) return {};
  return {
    [field]: `This overlaps the shift that began ${formatDateTime(clash.from, context.timezone)}.`,
  };
}

function shiftOutcome(shift, { confirmedMin }, errors = {}) {
  const minutes = shiftMinutes(shift);
  const long = minutes > LAW.elapsed;
  const doubt = long &&
    Number(confirmedMin) !== minutes && {
      confirmedMin: `This shift is over ${formatMinutes(LAW.elapsed)}. Check the times, or confirm it.`,
    };
  return { shift, long, ...outcome({ ...errors, ...doubt }, shift) };
}

/** The real out time of an open punch. The record is the closed punch. */
export function checkOutTime(form, { punch, ...context }) {
  const { outAt, errors } = readOut(form.out, punch.inAt, context);
  return outAt ? shiftOutcome({ ...punch, outAt }, form) : { errors: under("out", errors) };
}

/** A shift that was not punched. Its `out` has no date: a time before the in time is on the next day. */
export function checkMissedShift(form, context) {
  const { at: inAt, errors } = readTime(form.in, context);
  if (!inAt) return { errors: under("in", errors) };
  const daysLater = isEarlierInDay(form.out.time, form.in.time) ? 1 : 0;
  const date = addDays(dateOf(inAt, context.timezone), daysLater);
  const { outAt, errors: outErrors } = readOut({ ...form.out, date }, inAt, context);
  if (!outAt) return { errors: { "out.time": outErrors.time ?? "This time is in the future." } };
  const shift = { inAt, outAt, addedAt: toIso(context.now) };
  return shiftOutcome(shift, form, clashOf(shift, context));
}

const replacing = (original, now) => ({ editedFrom: original.id, recordedAt: toIso(now) });

/** A replacement for `original`, the version of a punch that stands now. Its `note` is the reason. */
export function checkPunchCorrection(form, { original, ...context }) {
  const { at: inAt, errors: inErrors } = readTime(form.in, context, { original: original.inAt });
  if (!inAt) return { errors: under("in", inErrors) };
  const { outAt, errors: outErrors } = readOut(form.out, inAt, context, original.outAt);
  if (!outAt) return { errors: under("out", outErrors) };
  const unchanged = inAt === original.inAt && outAt === original.outAt;
  if (unchanged && !original.withdrawn && !original.otherOutAt) {
    return { errors: { "out.time": "Nothing is changed. Change the in time or the out time." } };
  }
  const { note, errors } = readReason(form);
  const shift = { inAt, outAt, note, ...replacing(original, context.now) };
  return shiftOutcome(shift, form, { ...errors, ...clashOf(shift, context, original.id) });
}

/**
 * Another in time for `original`, the punch that is running. A correction needs both times, so the
 * record ends now, and a new punch must carry the shift on from its `outAt`.
 */
export function checkInTime(form, { original, ...context }) {
  const { at: inAt, errors: inErrors } = readTime(form.in, context, { original: original.inAt });
  if (!inAt) return { errors: under("in", inErrors) };
  if (inAt === original.inAt) {
    return { errors: { "in.time": "Nothing is changed. Change the in time." } };
  }
  const { note, errors } = readReason(form);
  const shift = { inAt, outAt: toIso(context.now), note, ...replacing(original, context.now) };
  return shiftOutcome(shift, form, {
    ...errors,
    ...clashOf(shift, context, original.id, "in.time"),
  });
}

/** The correction that settles a punch which two devices closed at different times. */
export const pickedOutTime = (punch, outAt, now) => ({
  inAt: punch.inAt,
  outAt,
  note: "Picked from the out times of two devices",
  ...replacing(punch, now),
});

/** Punch Out closes the punch now, and never before it began, whatever the clock did since. */
export const punchedOut = (punch, now) => ({
  ...punch,
  outAt: toIso(Math.max(toMs(now), toMs(punch.inAt))),
});
