import { LAW } from "./law.js";
import { lengthOf } from "./spans.js";

/** Maps the second period of each sleeper split to its first. */
function sleeperPairs(rests) {
  const pairs = new Map();
  let previous = null;
  for (const rest of rests) {
    const periods = rest.spans.filter(
      (span) => span.status === "sleeper" && lengthOf(span) >= LAW.shortestSleeper,
    );
    if (periods.length === 0 && lengthOf(rest) >= LAW.shiftRest) previous = null;
    for (const period of periods) {
      if (previous && lengthOf(previous) + lengthOf(period) >= LAW.sleeperPair) {
        pairs.set(period, previous);
      }
      previous = period;
    }
  }
  return pairs;
}

/**
 * The shift's counters, fed every span in order. They are running totals less the totals at the
 * shift's origin, so that a sleeper split can move the origin back to the end of its first period.
 */
export function shiftCounter(rests) {
  const pairs = sleeperPairs(rests);
  const paired = new Set([...pairs.keys(), ...pairs.values()]);
  const shiftRestEnds = new Set(
    rests.filter((rest) => lengthOf(rest) >= LAW.shiftRest).map((rest) => rest.end),
  );
  const total = { driving: 0, onDuty: 0, elapsed: 0 };
  const totalsAfter = new Map();
  let origin = { ...total, at: -Infinity };
  let elapsedAtLastWork = 0;

  return {
    work(status, minutes) {
      if (status === "driving") total.driving += minutes;
      total.onDuty += minutes;
      total.elapsed += minutes;
      elapsedAtLastWork = total.elapsed;
    },

    rest(span) {
      if (paired.has(span)) totalsAfter.set(span, { ...total, at: span.end });
      else if (span.start > -Infinity) total.elapsed += lengthOf(span);
      const afterFirstPeriod = totalsAfter.get(pairs.get(span));
      if (afterFirstPeriod && afterFirstPeriod.at > origin.at) origin = afterFirstPeriod;
      if (shiftRestEnds.has(span.end)) origin = { ...total, at: span.end };
    },

    left: () => ({
      shift_driving: LAW.driving - (total.driving - origin.driving),
      shift_on_duty: LAW.onDuty - (total.onDuty - origin.onDuty),
      shift_elapsed: LAW.elapsed - (total.elapsed - origin.elapsed),
    }),

    workedPastElapsed: () => elapsedAtLastWork - origin.elapsed > LAW.elapsed,
  };
}
