import { dateOf, formatDateTime, formatMinutes, formatTime, toMs } from "../time.js";
import { minuteOf } from "./calendar.js";

export const NOT_AN_ELD = "This app is not a certified electronic logging device (ELD).";

export const OVER_THE_LIMIT = "Over the limit: do not drive";

export const DUTY_STATUS_LABELS = {
  off: "Off-Duty",
  sleeper: "Sleeper",
  driving: "Driving",
  on_not_driving: "On-Duty Not Driving",
};

export const CYCLE_NAMES = {
  c1_70_7: "Cycle 1 (70 h in 7 days)",
  c2_120_14: "Cycle 2 (120 h in 14 days)",
};

export const HOURS_LIMIT_LABELS = {
  daily_driving: "13 h of driving in a day",
  daily_on_duty: "14 h on duty in a day",
  shift_driving: "13 h of driving in a shift",
  shift_on_duty: "14 h on duty in a shift",
  shift_elapsed: "16 h since the shift began",
  cycle: "the cycle's on-duty hours",
  cycle2_70h: "70 h on duty without 24 h off",
  rest_24h_in_14d: "14 days without 24 h off",
};

export const VIOLATION_LABELS = {
  ...Object.fromEntries(
    Object.entries(HOURS_LIMIT_LABELS).map(([kind, limit]) => [kind, `Drove past ${limit}`]),
  ),
  daily_off_duty: "Under 10 h off in the day, or under 2 h outside the 8 consecutive hours",
};

export const CERTIFICATION_LABELS = {
  open: "Day not over",
  uncertified: "Not certified",
  certified: "Certified",
  changed: "Changed since certifying: certify again",
};

export const CERTIFY_STATEMENT = "I certify that this day's log is true and correct.";

/** Decimal hours, as on a time sheet: "10.5 h". */
export const formatHours = (minutes) => `${Number((minutes / 60).toFixed(2))} h`;

export function violationLine({ kind, at, minutes }, timezone) {
  const extent =
    kind === "daily_off_duty"
      ? `${formatMinutes(minutes)} short`
      : `${formatMinutes(minutes)}, from ${formatTime(at, timezone)}`;
  return `${VIOLATION_LABELS[kind]} (${extent})`;
}

/** A time as shown on a day of dailyLogs: with its date if it falls on another day. */
export const timeOnDay = (at, { date, timezone }) =>
  dateOf(at, timezone) === date ? formatTime(at, timezone) : formatDateTime(at, timezone);

/** One of a day's `punches` in words: `{start, end, total}`. */
export function punchWords({ punch, state, minutes, minutesInDay }, day) {
  const noOut = state === "running" ? "Still punched in" : "No out time";
  const part = minutesInDay < minutes ? ` (${formatHours(minutesInDay)} on this day)` : "";
  const late = punch.addedAt ? `, added late ${formatDateTime(punch.addedAt, day.timezone)}` : "";
  return {
    start: timeOnDay(punch.inAt, day),
    end: punch.outAt ? timeOnDay(punch.outAt, day) : noOut,
    total: `${formatHours(minutes)}${state === "unclosed" ? " assumed" : ""}${part}${late}`,
  };
}

/** How one of a day's `entries` came to be, or null for one made at the time. */
export function entryMark({ event, late, corrected, moved }, { timezone }) {
  if (!late && !corrected) return null;
  const recordedAt = event.recordedAt ?? event.receivedAt;
  const when = recordedAt ? ` ${formatDateTime(recordedAt, timezone)}` : "";
  if (!corrected) return `Added late${when}`;
  return `${late ? "Added late, corrected" : "Corrected"}${when}${moved ? ", to another day" : ""}`;
}

/** A version of an entry that a correction replaced. */
export const originalWords = ({ at, status, location, note }, day) =>
  `Was: ${[timeOnDay(at, day), DUTY_STATUS_LABELS[status], location, note].filter(Boolean).join(", ")}`;

export const clockChangeNote = ({ lengthMin }) =>
  lengthMin === 24 * 60 ? null : `The clocks changed: this day has ${lengthMin / 60} hours.`;

export const forgottenPunchPrompt = ({ inAt }, timezone) =>
  `You punched in ${formatDateTime(inAt, timezone)} and have not punched out. When did that shift end?`;

export const shiftLengthLine = ({ inAt, outAt }) =>
  `That makes a shift of ${formatMinutes(minuteOf(toMs(outAt)) - minuteOf(toMs(inAt)))}.`;

const listOf = (kinds) => kinds.map((kind) => HOURS_LIMIT_LABELS[kind]).join("; ");

/** Why a figure may be lower than the driver's own count. */
export function assumptionFor(kind) {
  return kind.endsWith("_driving")
    ? "Punched time counts as driving, since a punch does not say how much of it was."
    : "Declared hours prove a rest only by whole days with no time on duty.";
}

/** What a driver must be told now, most serious first: `{level, title, detail}`. */
export function noticesFor(summary) {
  const { exceeded, violationsToday, warning, drivingRemainingMin, firstLimit } = summary;
  const notices = [];
  if (exceeded.length > 0) {
    notices.push({ level: "over", title: OVER_THE_LIMIT, detail: `Past ${listOf(exceeded)}.` });
  }
  if (violationsToday.length > 0) {
    const detail = `Drove past ${listOf(violationsToday)}.`;
    notices.push({ level: "violation", title: "Hours violation today", detail });
  }
  if (warning && exceeded.length === 0) {
    const title =
      drivingRemainingMin === 0
        ? "No driving time left"
        : `${formatMinutes(drivingRemainingMin)} of driving left`;
    const detail = [`Limit: ${listOf([firstLimit])}.`, summary.assumption].filter(Boolean);
    notices.push({ level: "warning", title, detail: detail.join(" ") });
  }
  return notices;
}
