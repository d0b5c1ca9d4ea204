import { MINUTE_MS, toMs } from "../time.js";
import { recordedMs } from "./corrections.js";
import { timelineOf } from "./timeline.js";

/** What a driver certifies for a day: the status carried into it, and its entries. */
function contentOf({ entries, changes }, { start, end }) {
  const [from, to] = [start * MINUTE_MS, end * MINUTE_MS];
  const carried = changes.filter(({ at }) => at <= from).pop()?.status ?? "off";
  const own = entries.filter(({ at }) => at >= from && at < to);
  return [carried, ...own.map(({ event }) => event.id)].join();
}

/**
 * Gives a function from a day, `{date, start, end, ended}`, to its `{state, certifiedAt}`. A day is
 * "changed" when it reads otherwise without the corrections and late entries made since.
 */
export function certificationReader(
  { dutyEvents, shiftPunches, dayCertifications },
  timeline,
  now,
) {
  const latest = new Map();
  for (const { date, certifiedAt } of dayCertifications) {
    if (!(toMs(latest.get(date)) >= toMs(certifiedAt))) latest.set(date, certifiedAt);
  }
  const amendments = dutyEvents.filter((event) => event.editedFrom || event.late);
  const timelinesWithout = new Map([[0, timeline]]);

  function timelineAt(certifiedAt) {
    const since = new Set(amendments.filter((event) => recordedMs(event) > toMs(certifiedAt)));
    if (!timelinesWithout.has(since.size)) {
      const known = dutyEvents.filter((event) => !since.has(event));
      timelinesWithout.set(since.size, timelineOf({ dutyEvents: known, shiftPunches }, now));
    }
    return timelinesWithout.get(since.size);
  }

  function stateOf(day, certifiedAt) {
    if (!day.ended) return "open";
    if (!certifiedAt) return "uncertified";
    const then = timelineAt(certifiedAt);
    const same = then === timeline || contentOf(then, day) === contentOf(timeline, day);
    return same ? "certified" : "changed";
  }

  return (day) => {
    const certifiedAt = latest.get(day.date) ?? null;
    return { state: stateOf(day, certifiedAt), certifiedAt };
  };
}
