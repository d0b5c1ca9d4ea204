import {
  addDays,
  dailyLogs,
  dateOf,
  looksLeftOn,
  MINUTE_MS,
  recordsAhead,
  summarizeHours,
} from "@tih/rules";
import { useMemo } from "react";
import { shallow } from "zustand/shallow";
import { useCore, useLocal } from "../context/CoreContext.js";
import { ownHours, ownUnitsUsed } from "../storage/hoursRecords.js";
import { useNow } from "./useNow.js";
import { useSession } from "./useSession.js";

export const isExempt = ({ logMode }) => logMode === "exempt160";

/** The way to the driver's hours, on Home and in the menu. */
export const hoursEntry = (user) =>
  isExempt(user) ? { label: "Shift", icon: "stopwatch" } : { label: "Log", icon: "time" };

/** Like useMemo, but shared by all components: Log opens with what Home has worked out. */
function shared(compute) {
  let last;
  return (...args) => {
    if (!last?.args.every((arg, index) => shallow(arg, args[index]))) {
      last = { args, result: compute(...args) };
    }
    return last.result;
  };
}

const inputOf = shared((records, session, now) => {
  const { name, licenceNumber, cycle, logMode, homeTerminal, settingsHistory } = session.user;
  return {
    ...ownHours(records, session),
    unitsUsed: ownUnitsUsed(records, session),
    name,
    licenceNumber,
    cycle,
    logMode,
    homeTerminal,
    settingsHistory,
    timezone: session.fleet.timezone,
    now,
  };
});

// The rules drop seconds and ignore records after `now`, so the minute's end takes in the latest.
const endOfMinute = (now) => (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS - 1;

/** All that the hours rules take: the driver's records on this device, their settings and the time. */
export function useHoursInput() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  return inputOf(records, session, endOfMinute(useNow()));
}

const summaryOf = shared((input) => {
  const summary = summarizeHours(input);
  const ahead = recordsAhead(input);
  const { lastLocation, openPunch, forgottenPunch } = summary;
  return {
    ...summary,
    ahead,
    notices: [...ahead.notices, ...summary.notices],
    location: lastLocation || (input.homeTerminal ?? ""),
    isStatusLeftOn: !isExempt(input) && looksLeftOn(summary, input),
    runningPunch: openPunch === forgottenPunch ? null : openPunch,
  };
});

/**
 * The rules' summary, with the records dated `ahead` of now, the `location` that a new entry starts
 * from, whether a logbook's status `isStatusLeftOn`, and the `runningPunch`: the open one, unless its
 * real out time is being asked for.
 */
export const useHoursSummary = () => summaryOf(useHoursInput());

function daysUpToToday(input, previous) {
  const to = dateOf(input.now, input.timezone);
  return dailyLogs({ ...input, from: addDays(to, -previous), to, everyDay: true });
}

/** Today and the `previous` days before it, newest first. */
export function useRecentDays(previous) {
  const input = useHoursInput();
  return useMemo(() => daysUpToToday(input, previous).reverse(), [input, previous]);
}

/** A function that gives the same days, oldest first. Nothing is worked out until it is called. */
export function useDaysReader() {
  const { store, clock } = useCore();
  const session = useSession();
  return (previous) =>
    daysUpToToday(inputOf(store.getState().records, session, endOfMinute(clock.now())), previous);
}

/** Undefined for a day that has not begun. */
export function useDay(date) {
  const input = useHoursInput();
  return useMemo(
    () => dailyLogs({ ...input, from: date, to: date, everyDay: true })[0],
    [input, date],
  );
}
