import { DateTime } from "luxon";
import { RuleError } from "../RuleError.js";
import { toMs } from "../time.js";

const TIME = /^(\d{1,2})(?:[:.,h]?(\d{2})|h)?(?:([ap])\.?m?\.?)?$/;
const DATE = /^(\d{4})[-/. ]?(\d{1,2})[-/. ](\d{1,2})$|^(\d{4})(\d{2})(\d{2})$/;
const DECIMAL_HOURS = /^(\d+[.,]?\d*|[.,]\d+) ?(?:h|hrs?|hours?)?$/;
const HOURS_AND_MINUTES =
  /^(?:(\d+) ?(?::|h|hrs?|hours?) ?([0-5]?\d) ?(?:m|mins?)?|(\d+) ?(?:m|mins?))$/;

const tidy = (typed) =>
  String(typed ?? "")
    .trim()
    .toLowerCase()
    .replace(/\s+/g, " ");

/** Minutes on the clock since 00:00, or NaN for what is not a time. */
function minuteOnClock(typed) {
  const [, hours, minutes = 0, half] = TIME.exec(tidy(typed).replaceAll(" ", "")) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (!(minute < 60 && (half ? hour >= 1 && hour <= 12 : hour < 24))) return NaN;
  return (half ? (hour % 12) + (half === "p" ? 12 : 0) : hour) * 60 + minute;
}

export const isEarlierInDay = (typed, other) => minuteOnClock(typed) < minuteOnClock(other);

function clockTime(typed) {
  const minutes = minuteOnClock(typed);
  if (Number.isNaN(minutes)) {
    throw new RuleError("time", "Enter a time from 00:00 to 23:59, such as 16:30.");
  }
  return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

function calendarDate(typed) {
  const [year, month, day] = (DATE.exec(tidy(typed)) ?? []).slice(1).filter(Boolean).map(Number);
  if (!year || !DateTime.utc(year, month, day).isValid) {
    throw new RuleError("date", "Enter a date as year-month-day, such as 2027-01-11.");
  }
  return { year, month, day };
}

/** The instants (ms, in order) at which the zone's clocks read this: two in the repeated hour. */
export function instantsAt({ date, time }, timezone) {
  const wanted = { ...calendarDate(date), ...clockTime(time) };
  const local = DateTime.fromObject(wanted, { zone: timezone });
  if (local.hour !== wanted.hour || local.minute !== wanted.minute) {
    throw new RuleError(
      "time",
      "The clocks went forward past this time, so it did not occur that day. Enter a time before or after the change.",
    );
  }
  return local
    .getPossibleOffsets()
    .map((each) => each.toMillis())
    .sort((a, b) => a - b);
}

const inZone = (at, zone) => DateTime.fromMillis(toMs(at), { zone, locale: "en-US" });

/** The pass of the repeated hour that is on the same clock as this instant: summer time has the first. */
export const passOf = (at, timezone) => (inZone(at, timezone).isInDST ? "first" : "second");

/** The zone's name, such as "EST", for an instant in the repeated hour. */
export function repeatedHourZone(at, timezone) {
  const local = inZone(at, timezone);
  return local.getPossibleOffsets().length > 1 ? local.offsetNameShort : null;
}

/**
 * The minutes that typed hours can mean: one figure for "8", "8.5", "8,5", "8:30", "8 h 30" or
 * "45 min", two for "8.30" (as a time, then as a decimal), and none for anything else.
 */
export function hoursReadings(typed) {
  const text = tidy(typed);
  const decimal = DECIMAL_HOURS.exec(text)?.[1].replace(",", ".");
  if (decimal) {
    const [, hours, minutes] = /^(\d*)\.([0-5]\d)$/.exec(decimal) ?? [];
    const asTime = minutes ? [Number(hours) * 60 + Number(minutes)] : [];
    return [...new Set([...asTime, Math.round(Number(decimal) * 60)])];
  }
  const [matched, hours = 0, minutes, onlyMinutes] = HOURS_AND_MINUTES.exec(text) ?? [];
  return matched ? [Number(hours) * 60 + Number(minutes ?? onlyMinutes)] : [];
}
