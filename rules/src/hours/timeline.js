import { DAY_MS, toMs } from "../time.js";
import { standingEntries, standingPunches } from "./corrections.js";
import { isOnDuty } from "./law.js";

/** On duty by a punch, which does not say how much of the time was driving. */
export const PUNCHED = "punched";

/** Something left running ends with the next record, and after a day at the latest. */
const cutOff = (start, nextRecord) => Math.min(nextRecord, start + DAY_MS);

/** Gives the first of `times` (in order) that is not before the time asked for, which never falls. */
function firstFrom(times) {
  let index = 0;
  return (time) => {
    while (times[index] < time) index += 1;
    return times[index] ?? Infinity;
  };
}

/** Each punch with its end, `to`, which is Infinity for the one that is still running. */
function shiftsOf(punches, entries, departures) {
  const nextEntry = firstFrom(entries.map(({ at }) => at));
  const nextDeparture = firstFrom(departures);
  return punches.map((shift, index) => {
    const { punch, from } = shift;
    if (punch.outAt) return { ...shift, to: toMs(punch.outAt) };
    const next = Math.min(nextEntry(from), punches[index + 1]?.from ?? Infinity);
    const to = next === Infinity ? next : cutOff(from, next);
    return { ...shift, to: Math.min(to, nextDeparture(from)) };
  });
}

/** The logbook's changes, with an end put to a status left on when punching began or the driver left. */
function loggedChanges(entries, shifts, departures) {
  const nextPunch = firstFrom(shifts.map(({ from }) => from));
  const nextDeparture = firstFrom(departures);
  return entries.flatMap(({ at, event: { status } }, index) => {
    const nextEntry = entries[index + 1]?.at ?? Infinity;
    const punchIn = nextPunch(at + 1);
    const end = Math.min(
      punchIn < nextEntry ? cutOff(at, punchIn) : Infinity,
      isOnDuty(status) ? nextDeparture(at) : Infinity,
    );
    const leftOn = end < nextEntry && nextEntry - at > DAY_MS;
    return leftOn
      ? [
          { at, status },
          { at: end, status: "off" },
        ]
      : [{ at, status }];
  });
}

function overlayPunches(logged, shifts, now) {
  const marks = [
    ...logged,
    ...shifts.flatMap(({ from, to }) => [
      { at: from, open: 1 },
      { at: to, open: -1 },
    ]),
  ];
  let status = "off";
  let open = 0;
  return marks
    .filter(({ at }) => at <= now)
    .sort((a, b) => a.at - b.at)
    .map((mark) => {
      status = mark.status ?? status;
      open += mark.open ?? 0;
      return { at: mark.at, status: open > 0 && !isOnDuty(status) ? PUNCHED : status };
    });
}

/**
 * One sequence of status `changes` up to `now` (ms), from the `entries` and `shifts` that count.
 * `allEntries` and `allShifts` also hold the withdrawn ones. At each of `departures` (ms, in order)
 * the person stopped being a driver.
 */
export function timelineOf({ dutyEvents = [], shiftPunches = [], departures = [] }, now) {
  const allEntries = standingEntries(dutyEvents).filter(({ at }) => at <= now);
  const entries = allEntries.filter(({ event }) => !event.withdrawn);
  const punches = standingPunches(shiftPunches).filter(({ from }) => from <= now);
  const counting = punches.filter(({ punch }) => !punch.withdrawn);
  const shifts = shiftsOf(counting, entries, departures);
  const withdrawn = punches
    .filter(({ punch }) => punch.withdrawn)
    .map((it) => ({ ...it, to: it.from }));
  return {
    entries,
    shifts,
    allEntries,
    allShifts: [...shifts, ...withdrawn].sort((a, b) => a.from - b.from),
    changes: overlayPunches(loggedChanges(entries, shifts, departures), shifts, now),
  };
}
