import { formatMinutes, formatTime } from "../time.js";
import { CYCLE_RULES } from "./law.js";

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

export const LOG_MODE_LABELS = { logbook: "Logbook", exempt160: "160 km exemption" };

export const SETTING_LABELS = {
  cycle: "Cycle",
  logMode: "Log mode",
  homeTerminal: "Home terminal",
};

/** A value of one of those settings, in words. */
export const settingWords = (setting, value) =>
  ({ cycle: CYCLE_NAMES, logMode: LOG_MODE_LABELS })[setting]?.[value] ?? (value || "Not given");

export const awaitedCycleLine = ({ cycle, awaitedCycle }) =>
  `The change to ${CYCLE_NAMES[awaitedCycle]} counts after ${formatMinutes(CYCLE_RULES[cycle].reset)} of rest in a row.`;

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
