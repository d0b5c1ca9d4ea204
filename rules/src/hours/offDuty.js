import { LAW } from "./law.js";
import { lengthOf, overlap } from "./spans.js";

/**
 * Of `days` (in order), those short of 10 hours off, or of 2 hours outside the 8 consecutive
 * ones, each with the `minutes` that it lacks.
 */
export function daysShortOfRest(days, rests, calendar) {
  const short = [];
  let first = 0;
  for (const day of days) {
    const bounds = { start: calendar.startOf(day), end: calendar.startOf(day + 1) };
    while (first < rests.length && rests[first].end <= bounds.start) first += 1;
    let off = 0;
    let outside = 0;
    for (let index = first; index < rests.length && rests[index].start < bounds.end; index += 1) {
      const rest = rests[index];
      const length = rest.running ? Infinity : lengthOf(rest);
      if (length < LAW.shortestRest) continue;
      const inDay = overlap(rest, bounds);
      off += inDay;
      outside += length < LAW.shiftRest ? inDay : Math.min(inDay, length - LAW.shiftRest);
    }
    const minutes = Math.max(LAW.dailyOff - off, LAW.dailyOffOutsideShiftRest - outside);
    if (minutes > 0) short.push({ day, minutes });
  }
  return short;
}
