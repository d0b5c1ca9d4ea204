import { RuleError } from "../RuleError.js";
import { CYCLE_RULES, LAW } from "./law.js";

/** The cycle's counters and the 24-hour rest, fed each day's on-duty periods in order. */
export function cycleCounter(cycle, calendar) {
  const rules = CYCLE_RULES[cycle];
  if (!rules) throw new RuleError("cycle", `"${cycle}" is not a cycle.`);
  const sinceResetByDay = new Map();
  let sinceDayOff = 0;
  let lastWorkEnd = -Infinity;
  let dayOffDue = Infinity;

  function restUntil(minute) {
    const rested = minute - lastWorkEnd;
    if (rested >= rules.reset) sinceResetByDay.clear();
    if (rested < LAW.dayOff) return;
    sinceDayOff = 0;
    // The rest counts until the day on which its last 24 hours began leaves the 14 days.
    dayOffDue = calendar.startOf(calendar.dayAt(minute - LAW.dayOff) + LAW.dayOffWithinDays + 1);
  }

  return {
    restUntil,

    work(day, minutes, end) {
      sinceResetByDay.set(day, (sinceResetByDay.get(day) ?? 0) + minutes);
      sinceDayOff += minutes;
      lastWorkEnd = end;
    },

    left(day, minute) {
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
