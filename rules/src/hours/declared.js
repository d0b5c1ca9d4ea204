import { toMs } from "../time.js";
import { dayOfDate } from "./calendar.js";
import { isOnDuty } from "./law.js";

/**
 * The declared on-duty minutes that count, by day: the latest statement's figure for each ended
 * day on which `spans` hold no work.
 */
export function declaredMinutes(priorHours, spans, calendar) {
  const byDay = new Map();
  if (priorHours.length === 0) return byDay;
  const today = calendar.dayAt(spans[spans.length - 1].end);
  const oldestFirst = [...priorHours].sort((a, b) => toMs(a.recordedAt) - toMs(b.recordedAt));
  for (const { date, onDutyMin } of oldestFirst.flatMap(({ days }) => days)) {
    if (dayOfDate(date) < today) byDay.set(dayOfDate(date), onDutyMin);
  }
  for (const span of spans) {
    if (isOnDuty(span.status)) calendar.eachDay(span, (day) => byDay.delete(day));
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
