import { LIMITS } from "../limits.js";
import { RuleError } from "../RuleError.js";
import { addDays, dateOf, formatTime, startOfDate, toIso, toMs } from "../time.js";
import { minuteOf } from "./calendar.js";
import { instantsAt, passOf } from "./typed.js";

// What the hours forms share. Each check gives `{record}`, which lacks only its ids, or `{errors}`,
// a message by field name. A time is typed as `{date, time, pass}`, where `pass` says which is
// meant, "first" or "second", when the clocks going back made it come twice.

export const outcome = (errors, record) =>
  Object.keys(errors).length > 0 ? { errors } : { record };

/** An instant as the time of a form, in the fleet's zone. */
export const dateTimeFields = (at, timezone) => ({
  date: dateOf(at, timezone),
  time: formatTime(at, timezone),
  pass: passOf(at, timezone),
});

function pastInstants(typed, { timezone, now }) {
  const instants = instantsAt(typed, timezone);
  const past = instants.filter((at) => at <= toMs(now));
  if (past.length > 0) return past;
  const field = dateOf(instants[0], timezone) > dateOf(now, timezone) ? "date" : "time";
  throw new RuleError(field, `This ${field} is in the future.`);
}

function checkRecent(instant, { timezone, now }) {
  const earliest = startOfDate(addDays(dateOf(now, timezone), -LIMITS.phoneHistoryDays), timezone);
  if (instant >= earliest) return;
  throw new RuleError("date", `Enter a date in the last ${LIMITS.phoneHistoryDays} days.`);
}

/**
 * Reads a time that is past: `{at, twice, errors}`. It must lie in the days that the phone keeps,
 * unless it may be `old` or is the `original` unchanged.
 */
export function readTime(typed, context, { original, old } = {}) {
  try {
    const past = pastInstants(typed, context);
    const pass = typed.pass ?? (original && passOf(original, context.timezone));
    const instant = past[pass === "second" ? past.length - 1 : 0];
    // An unchanged time keeps its seconds, and so its place among the records of that minute.
    const unchanged = original && minuteOf(instant) === minuteOf(toMs(original));
    if (!unchanged && !old) checkRecent(instant, context);
    return { at: toIso(unchanged ? original : instant), twice: past.length > 1, errors: {} };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { errors: { [error.field]: error.message } };
  }
}

/** The reason that a correction or a withdrawal must give, as `{note, errors}`. */
export function readReason({ note = "" }) {
  const reason = note.trim();
  if (!reason) return { errors: { note: "Give the reason." } };
  if (reason.length <= LIMITS.noteChars) return { note: reason, errors: {} };
  return { errors: { note: `The reason can have at most ${LIMITS.noteChars} characters.` } };
}

/** Takes back `original`, an entry or a punch. `form` is `{note}`. */
export function checkWithdrawal(form, { original, now }) {
  const { note, errors } = readReason(form);
  const { status, at, location, inAt } = original;
  const repeated = inAt ? { inAt, outAt: inAt } : { status, at, location };
  const withdrawal = { editedFrom: original.id, withdrawn: true, recordedAt: toIso(now), note };
  return outcome(errors, { ...repeated, ...withdrawal });
}
