import { orderingTime } from "../inspection/validity.js";
import { toMs } from "../time.js";
import { dayOfDate, minuteOf } from "./calendar.js";

/**
 * The declared on-duty minutes by day: the latest statement's figure for each day that has ended by
 * `now` (ms). A statement made on a clock that ran ahead counts as of its receipt.
 */
export function declaredMinutes(priorHours, now, calendar) {
  const byDay = new Map();
  const madeAt = ({ recordedAt, receivedAt }) => toMs(orderingTime(recordedAt, receivedAt));
  for (const { days, receivedAt } of [...priorHours].sort((a, b) => madeAt(a) - madeAt(b))) {
    const today = calendar.dayAt(minuteOf(Math.min(now, toMs(receivedAt ?? now))));
    for (const { date, onDutyMin } of days) {
      if (dayOfDate(date) < today) byDay.set(dayOfDate(date), onDutyMin);
    }
  }
  return byDay;
}

/**
 * Declared days as work for the cycle. A total does not say when the work was done: at worst it
 * touched both midnights, and at best it left the rest of the day to the rest on either side.
 */
export function declaredWork(byDay, calendar, { worstCase }) {
  return [...byDay]
    .filter(([, minutes]) => minutes > 0)
    .sort(([a], [b]) => a - b)
    .map(([day, minutes]) => {
      const start = calendar.startOf(day);
      const end = calendar.startOf(day + 1);
      const free = worstCase ? 0 : Math.max(0, end - start - minutes);
      return { day, minutes, start: start + free, end: end - free };
    });
}
