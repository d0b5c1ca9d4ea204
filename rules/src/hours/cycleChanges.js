import { MINUTE_MS, toIso, toMs } from "../time.js";
import { dayOfDate, minuteOf } from "./calendar.js";
import { declaredMinutes, declaredWork } from "./declared.js";
import { CYCLE_RULES, isOnDuty } from "./law.js";
import { spansOf } from "./spans.js";

// A change of cycle counts once the driver has had the rest that resets the cycle they leave, so its
// date comes from their records. The wait can outlast the records that a reader holds. The server
// therefore works out a history's `cycles` up to `settledAt`, and the reader goes on from there.

const minuteAt = (time) => (time ? minuteOf(toMs(time)) : -Infinity);
const lastOf = (list) => list[list.length - 1];

export const cycleChangesOf = ({ changes }) => changes.filter(({ setting }) => setting === "cycle");

/** The time on duty, in order. A declared day proves no rest, so all of it is taken. */
function workOf({ changes, priorHours, calendar, now }) {
  const declared = declaredMinutes(priorHours, now, calendar);
  return [
    ...spansOf(changes, now).filter(({ status }) => isOnDuty(status)),
    ...declaredWork(declared, calendar, { worstCase: true }),
  ].sort((a, b) => a.start - b.start);
}

/** The first minute, not before `earliest`, at which the driver has been resting for `minutes`. */
function restedAt(work, earliest, minutes) {
  let rested = earliest;
  for (const { start, end } of work) {
    if (start >= rested) break;
    rested = Math.max(rested, end + minutes);
  }
  return rested;
}

/**
 * The cycles that a driver has been on, `{from, cycle, afterRest}` in order, with `from` in minutes.
 * `log` has their status `changes`, `priorHours`, the `calendar` and `now` (ms).
 */
export function cyclePeriods(history, log) {
  const changes = cycleChangesOf(history);
  const settledAt = minuteAt(history.settledAt);
  let periods = history.cycles.map((period) => ({ ...period, from: minuteAt(period.from) }));
  let work;
  changes.forEach(({ value: cycle, madeAt, backdatedTo }, index) => {
    const replacedAt = changes[index + 1] ? minuteAt(changes[index + 1].madeAt) : Infinity;
    if (replacedAt < settledAt) return;
    if (backdatedTo) {
      const from = log.calendar.startOf(dayOfDate(backdatedTo));
      periods = periods.filter((period) => period.from < from);
      periods.push({ from, cycle, afterRest: false });
    } else if (cycle !== lastOf(periods).cycle) {
      work ??= workOf(log);
      const { reset } = CYCLE_RULES[lastOf(periods).cycle];
      const from = restedAt(work, Math.max(minuteAt(madeAt), settledAt), reset);
      if (from <= Math.min(replacedAt, minuteOf(log.now))) {
        periods.push({ from, cycle, afterRest: true });
      }
    }
  });
  return periods;
}

export const cycleAt = (periods, minute) =>
  lastOf(periods.filter(({ from }) => from <= minute)).cycle;

/** The cycle that the driver is still to change to, or null. */
export function awaitedCycle(history, periods) {
  const chosen = lastOf(cycleChangesOf(history))?.value;
  return chosen && chosen !== lastOf(periods).cycle ? chosen : null;
}

const madeBefore = (history, time) => ({
  ...history,
  changes: history.changes.filter(({ madeAt }) => minuteAt(madeAt) < minuteAt(time)),
});

/** From when (ms) records are needed to settle a history further; Infinity if nothing waits. */
export function unsettledSince(history) {
  const settled = madeBefore(history, history.settledAt);
  if (awaitedCycle(settled, history.cycles)) return toMs(history.settledAt);
  const next = cycleChangesOf(history)[cycleChangesOf(settled).length];
  return next ? toMs(next.madeAt) : Infinity;
}

/** The history with its cycles worked out up to the `now` of `log`. */
export function settledBy(history, log) {
  const cycles = cyclePeriods(madeBefore(history, log.now), log).map((period) => ({
    ...period,
    from: period.from === -Infinity ? null : toIso(period.from * MINUTE_MS),
  }));
  return { ...history, cycles, settledAt: toIso(log.now) };
}
