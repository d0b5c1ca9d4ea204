import { dateOf, HOUR_MS, MINUTE_MS, toIso, toMs } from "../time.js";
import { dateOfDay } from "./calendar.js";
import { awaitedCycle } from "./cycleChanges.js";
import { declaredWork } from "./declared.js";
import { driverLogOf } from "./driverLog.js";
import { kindsOf, remainingTime } from "./evaluate.js";
import { historyFor, JUDGED_DAYS } from "./history.js";
import { judge } from "./judge.js";
import { isOnDuty, LAW } from "./law.js";
import { PUNCHED } from "./timeline.js";
import { assumptionFor, noticesFor } from "./wording.js";

export const HOURS_WARNING_MIN = 30;
export const OPEN_PUNCH_PROMPT_HOURS = 16;

/** Records that summarizeHours needs: the judged days, today, and a day for what was left running. */
export const HOURS_LOOKBACK_DAYS = JUDGED_DAYS + 3;

const punchedAsDriving = (spans) =>
  spans.map((span) => (span.status === PUNCHED ? { ...span, status: "driving" } : span));

/**
 * Punches and declared totals leave things unsaid, so the log is judged twice: flags come from
 * what the records prove, and the time remaining from the worst that they allow.
 */
function judgeBothWays({ spans, byDay, cycles, calendar }) {
  const judged = (log, worstCase) =>
    judge({ spans: log, declared: declaredWork(byDay, calendar, { worstCase }), cycles, calendar });
  const proven = judged(spans, false);
  const certain = byDay.size === 0 && spans.every(({ status }) => status !== PUNCHED);
  return { proven, worst: certain ? proven : judged(punchedAsDriving(spans), true) };
}

/** The punch that is running, and the oldest one whose real out time the driver is asked for. */
function openPunches(shifts, now) {
  const open = shifts.filter(({ punch }) => !punch.outAt);
  const forgotten = open.find(
    ({ from, to }) => to < Infinity || now - from >= OPEN_PUNCH_PROMPT_HOURS * HOUR_MS,
  );
  return {
    openPunch: open.find(({ to }) => to === Infinity)?.punch ?? null,
    forgottenPunch: forgotten?.punch ?? null,
  };
}

/** Whether a summary's on-duty status has run over midnight, for as long as a night's rest. */
export const looksLeftOn = ({ status, since, date, openPunch }, { now, timezone }) =>
  isOnDuty(status) &&
  !openPunch &&
  since !== null &&
  now - toMs(since) >= LAW.shiftRest * MINUTE_MS &&
  dateOf(since, timezone) < date;

/** A driver's hours as they stand at `now`, from their stored records. */
export function summarizeHours(driver) {
  const log = driverLogOf(driver);
  const { entries, shifts, cycles, calendar, today, now } = log;
  const { start, spans, byDay } = historyFor(today, now, log);
  const { proven, worst } = judgeBothWays({ spans, byDay, cycles, calendar });

  const date = dateOfDay(today);
  const current = spans[spans.length - 1];
  const remaining = remainingTime(worst.left);
  const violationsToday = kindsOf(proven.breaches.filter((breach) => breach.date === date));
  const assumed = remaining.drivingRemainingMin < remainingTime(proven.left).drivingRemainingMin;
  const summary = {
    date,
    status: current.status === PUNCHED ? "on_not_driving" : current.status,
    // Null for a status older than the judged days.
    since: current.start > start ? toIso(current.start * MINUTE_MS) : null,
    lastLocation: entries.reduce((last, { event }) => event.location || last, ""),
    cycle: cycles[cycles.length - 1].cycle,
    awaitedCycle: awaitedCycle(log.settings, cycles),
    ...openPunches(shifts, now),
    // One that two devices closed at different times.
    disputedPunch: shifts.find(({ punch }) => punch.otherOutAt)?.punch ?? null,
    workedToday: proven.today.onDuty > 0 || isOnDuty(current.status),
    drivingTodayMin: proven.today.driving,
    onDutyTodayMin: proven.today.onDuty,
    ...remaining,
    assumption: assumed ? assumptionFor(remaining.firstLimit) : null,
    warning: remaining.drivingRemainingMin <= HOURS_WARNING_MIN,
    exceeded: proven.exceeded,
    violationsToday,
    overLimit: proven.exceeded.length > 0 || violationsToday.length > 0,
  };
  return { ...summary, notices: noticesFor(summary) };
}
