import { can } from "../access.js";
import { MINUTE_MS, toMs } from "../time.js";
import { dayOfDate, minuteOf } from "./calendar.js";

/** The fields of a user whose changes are dated. The first three can also be backdated. */
export const DRIVER_SETTINGS = ["cycle", "logMode", "homeTerminal"];
export const DATED_SETTINGS = [...DRIVER_SETTINGS, "name", "licenceNumber", "role", "active"];

/**
 * A person's settings through time, from their present ones and the `changes` that led there, in
 * the order made: `{setting, was, value, madeAt, backdatedTo}`. `initial` holds for all the time
 * before the first. `cycles` and `settledAt` are explained in cycleChanges.js.
 */
export function settingsHistoryOf(user, changes = []) {
  const initial = { homeTerminal: "", licenceNumber: null, role: "driver", active: true };
  for (const setting of DATED_SETTINGS) {
    const first = changes.find((change) => change.setting === setting);
    initial[setting] = first ? first.was : (user[setting] ?? initial[setting]);
  }
  const cycles = [{ from: null, cycle: initial.cycle, afterRest: false }];
  return { initial, changes, cycles, settledAt: null };
}

/** A setting other than the cycle, as it was on a day. A change counts for all of its own day. */
export function settingOn(day, setting, { initial, changes }, calendar) {
  const firstDay = ({ backdatedTo, madeAt }) =>
    backdatedTo ? dayOfDate(backdatedTo) : calendar.dayAt(minuteOf(toMs(madeAt)));
  return changes
    .filter((change) => change.setting === setting && firstDay(change) <= day)
    .reduce((_, change) => change.value, initial[setting]);
}

/** The backdated changes that reach a day. */
export const backdatingsOn = (day, { changes }, calendar) =>
  changes.filter(
    ({ backdatedTo, madeAt }) =>
      backdatedTo && dayOfDate(backdatedTo) <= day && day <= calendar.dayAt(minuteOf(toMs(madeAt))),
  );

/** The periods, `{start, end}` in ms, in which the person was deactivated or had another role. */
export function absencesOf({ initial, changes }) {
  const state = { ...initial };
  const isAbsent = () => !state.active || !can(state, "drive");
  const absences = isAbsent() ? [{ start: -Infinity, end: Infinity }] : [];
  for (const { setting, value, madeAt } of changes) {
    state[setting] = value;
    const [last, at] = [absences[absences.length - 1], toMs(madeAt)];
    if (isAbsent() === (last?.end === Infinity)) continue;
    if (!isAbsent()) last.end = at;
    else if (last?.end === at) last.end = Infinity;
    else absences.push({ start: at, end: Infinity });
  }
  return absences;
}

/** Whether the person was an active driver at any moment from `start` to `end` (ms). */
export const wasDriverBetween = (absences, start, end) =>
  !absences.some((absence) => absence.start <= start && absence.end >= end);

/** When each absence began that was not undone on the same day. */
export const departuresOf = (absences, calendar) =>
  absences
    .filter(({ start }) => start > -Infinity)
    .filter(
      ({ start, end }) => end >= calendar.startOf(calendar.dayAt(minuteOf(start)) + 1) * MINUTE_MS,
    )
    .map(({ start }) => start);
