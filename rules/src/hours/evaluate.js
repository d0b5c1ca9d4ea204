import { RuleError } from "../RuleError.js";
import { calendarOf, instantOf } from "./calendar.js";
import { judge } from "./judge.js";
import { DUTY_STATUSES, VIOLATION_KINDS } from "./law.js";
import { spansOf } from "./spans.js";

const CAUTION = { sleeper: 0, off: 1, on_not_driving: 2, driving: 3 };

/** Of two statuses at the very same instant, the one that leaves fewer hours comes last and holds. */
export const byCaution = (a, b) => CAUTION[a.status] - CAUTION[b.status];

export const kindsOf = (breaches) =>
  VIOLATION_KINDS.filter((kind) => breaches.some((breach) => breach.kind === kind));

/** The figures that screens show, from the minutes left under each limit. */
export function remainingTime(left) {
  const kinds = Object.keys(left);
  const firstLimit = kinds.reduce((first, kind) => (left[kind] < left[first] ? kind : first));
  const leftMin = Object.fromEntries(kinds.map((kind) => [kind, Math.max(0, left[kind])]));
  return {
    drivingRemainingMin: leftMin[firstLimit],
    onDutyRemainingMin: Math.min(leftMin.daily_on_duty, leftMin.shift_on_duty),
    cycleRemainingMin: leftMin.cycle,
    firstLimit,
    leftMin,
  };
}

function changeOf({ at, status }, index) {
  if (!DUTY_STATUSES.includes(status)) {
    throw new RuleError(`events.${index}.status`, `"${status}" is not a duty status.`);
  }
  return { at: instantOf(at, `events.${index}.at`), status };
}

/** Judges a plain log: `events` are `{at, status}` in any order. */
export function evaluateHours({ timezone, cycle, events, now }) {
  const nowMs = instantOf(now, "now");
  const changes = events
    .map(changeOf)
    .filter(({ at }) => at <= nowMs)
    .sort((a, b) => a.at - b.at || byCaution(a, b));
  const { breaches, left, exceeded } = judge({
    spans: spansOf(changes, nowMs),
    cycles: [{ from: -Infinity, cycle }],
    calendar: calendarOf(timezone),
  });
  return { violations: kindsOf(breaches), breaches, exceeded, ...remainingTime(left) };
}
