import { MINUTE_MS } from "../time.js";
import { declaredMinutes } from "./declared.js";
import { LAW } from "./law.js";
import { spansOf } from "./spans.js";

/** Days before a day that bear on it. Nothing older is read, so a longer history changes nothing. */
export const JUDGED_DAYS = LAW.dayOffWithinDays + 1;

/** Days after a day that bear on it: a rest or a sleeper split may end in them. */
export const JUDGED_DAYS_AHEAD = 2;

/** The spans and declared days that bear on `day` and the days after it, up to `until` (ms). */
export function historyFor(day, until, { changes, priorHours, calendar }) {
  const firstDay = day - JUDGED_DAYS;
  const start = calendar.startOf(firstDay);
  const spans = spansOf(
    changes
      .filter(({ at }) => at <= until)
      .map(({ at, status }) => ({ at: Math.max(at, start * MINUTE_MS), status })),
    until,
  );
  const declared = [...declaredMinutes(priorHours, until, calendar)];
  return { start, spans, byDay: new Map(declared.filter(([each]) => each >= firstDay)) };
}
