import { RuleError } from "../RuleError.js";
import { CYCLE_RULES, LAW } from "./law.js";

function rulesOf(cycle) {
  if (!CYCLE_RULES[cycle]) throw new RuleError("cycle", `"${cycle}" is not a cycle.`);
  return CYCLE_RULES[cycle];
}

/**
 * The cycle's counters and the 24-hour rest, fed each day's on-duty periods in order. `periods` are
 * those of cyclePeriods. Each cycle is counted throughout, since a backdated one starts with no rest.
 */
export function cycleCounter(periods, calendar) {
  const counts = periods.map(({ cycle }) => ({
    rules: rulesOf(cycle),
    sinceResetByDay: new Map(),
  }));
  let current = 0;
  let sinceDayOff = 0;
  let lastWorkEnd = -Infinity;
  let dayOffDue = Infinity;

  function restUntil(minute) {
    const rested = minute - lastWorkEnd;
    let changedAfterRest = false;
    for (; periods[current + 1]?.from <= minute; current += 1) {
      changedAfterRest ||= periods[current + 1].afterRest;
    }
    for (const { rules, sinceResetByDay } of counts) {
      if (changedAfterRest || rested >= rules.reset) sinceResetByDay.clear();
    }
    if (rested < LAW.dayOff) return;
    sinceDayOff = 0;
    // The rest counts until the day on which its last 24 hours began leaves the 14 days.
    dayOffDue = calendar.startOf(calendar.dayAt(minute - LAW.dayOff) + LAW.dayOffWithinDays + 1);
  }

  return {
    restUntil,

    work(day, minutes, end) {
      for (const { sinceResetByDay } of counts) {
        sinceResetByDay.set(day, (sinceResetByDay.get(day) ?? 0) + minutes);
      }
      sinceDayOff += minutes;
      lastWorkEnd = Math.max(lastWorkEnd, end);
    },

    left(day, minute) {
      const { rules, sinceResetByDay } = counts[current];
      let used = 0;
      for (let back = 0; back < rules.days; back += 1) used += sinceResetByDay.get(day - back) ?? 0;
      const left = { cycle: rules.onDuty - used };
      if (rules.betweenDaysOff) left.cycle2_70h = rules.betweenDaysOff - sinceDayOff;
      left.rest_24h_in_14d = dayOffDue - minute;
      return left;
    },

    workedPastDayOff: () => lastWorkEnd > dayOffDue,
  };
}
