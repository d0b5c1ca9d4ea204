import { DAY_MS, toMs } from "../time.js";
import { standingEntries } from "./corrections.js";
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

/** Each punch as `{punch, from, to}`; `to` is Infinity for the one that is still running. */
function shiftsOf(shiftPunches, entries, now) {
  const nextEntry = firstFrom(entries.map(({ at }) => at));
  return shiftPunches
    .map((punch) => ({ punch, from: toMs(punch.inAt) }))
    .filter(({ from }) => from <= now)
    .sort((a, b) => a.from - b.from || Boolean(a.punch.outAt) - Boolean(b.punch.outAt))
    .map(({ punch, from }, index, all) => {
      if (punch.outAt) return { punch, from, to: toMs(punch.outAt) };
      const next = Math.min(nextEntry(from), all[index + 1]?.from ?? Infinity);
      return { punch, from, to: next === Infinity ? next : cutOff(from, next) };
    });
}

/** The logbook's changes, with an end put to a status left on when punching took over. */
function loggedChanges(entries, shifts) {
  const nextPunch = firstFrom(shifts.map(({ from }) => from));
  return entries.flatMap(({ at, event }, index) => {
    const change = { at, status: event.status };
    const nextEntry = entries[index + 1]?.at ?? Infinity;
    const punchIn = nextPunch(at + 1);
    const leftOn = punchIn < nextEntry && nextEntry - at > DAY_MS;
    return leftOn ? [change, { at: cutOff(at, punchIn), status: "off" }] : [change];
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

/** One sequence of status `changes` up to `now` (ms), from a driver's stored records of both kinds. */
export function timelineOf({ dutyEvents = [], shiftPunches = [] }, now) {
  const entries = standingEntries(dutyEvents).filter(({ at }) => at <= now);
  const shifts = shiftsOf(shiftPunches, entries, now);
  return { entries, shifts, changes: overlayPunches(loggedChanges(entries, shifts), shifts, now) };
}
