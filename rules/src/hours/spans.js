import { minuteOf } from "./calendar.js";
import { isOnDuty } from "./law.js";

export const lengthOf = ({ start, end }) => end - start;

export const overlap = (a, b) => Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));

/**
 * Turns `{at, status}` changes, in order and none after `now`, into unbroken spans of whole
 * minutes. The first is off duty since for ever. The last holds the status in force and ends at
 * `now`; it alone may be empty.
 */
export function spansOf(changes, now) {
  const spans = [{ status: "off", start: -Infinity, end: Infinity }];
  for (const { at, status } of changes) {
    const start = minuteOf(at);
    if (spans[spans.length - 1].start === start) spans.pop();
    const last = spans[spans.length - 1];
    if (last.status === status) continue;
    last.end = start;
    spans.push({ status, start, end: Infinity });
  }
  spans[spans.length - 1].end = minuteOf(now);
  return spans;
}

/** Each unbroken run of off duty and sleeper, with the spans that make it up. */
export function restsOf(spans) {
  const rests = [];
  let rest = null;
  for (const span of spans) {
    if (isOnDuty(span.status)) {
      rest = null;
      continue;
    }
    if (!rest) {
      rest = { start: span.start, end: span.end, spans: [], running: false };
      rests.push(rest);
    }
    rest.end = span.end;
    rest.spans.push(span);
  }
  if (rest) rest.running = true;
  return rests;
}
