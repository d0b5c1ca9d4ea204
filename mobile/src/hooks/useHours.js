import {
  addDays,
  clockNotices,
  dailyLogs,
  dateOf,
  LIMITS,
  MINUTE_MS,
  PREVIOUS_DAYS,
  summarizeHours,
} from "@tih/rules";
import { useMemo } from "react";
import { useLocal } from "../context/CoreContext.js";
import { ownHours } from "../storage/hoursRecords.js";
import { useNow } from "./useNow.js";
import { useSession } from "./useSession.js";

export const isExempt = ({ logMode }) => logMode === "exempt160";

/** The way to the driver's hours, on Home and in the menu. */
export const hoursEntry = (user) =>
  isExempt(user) ? { label: "Shift", icon: "stopwatch" } : { label: "Log", icon: "time" };

/** All that the hours rules take: the driver's records on this device, their settings and the time. */
export function useHoursInput() {
  const session = useSession();
  const records = useLocal((state) => state.records);
  const own = useMemo(() => ownHours(records, session), [records, session]);
  // The rules drop seconds and ignore records after `now`, so the minute's end takes in the latest.
  const now = useNow() + MINUTE_MS - 1;
  const { cycle, logMode } = session.user;
  const { timezone } = session.fleet;
  return useMemo(
    () => ({ ...own, cycle, logMode, timezone, now }),
    [own, cycle, logMode, timezone, now],
  );
}

/**
 * The rules' summary, with the `location` that a new entry starts from, and the `runningPunch`:
 * the open one, unless its real out time is being asked for.
 */
export function useHoursSummary() {
  const input = useHoursInput();
  const { homeTerminal } = useSession().user;
  const summary = useMemo(() => summarizeHours(input), [input]);
  const { lastLocation, openPunch, forgottenPunch } = summary;
  return {
    ...summary,
    notices: [...clockNotices(input), ...summary.notices],
    location: lastLocation || (homeTerminal ?? ""),
    runningPunch: openPunch === forgottenPunch ? null : openPunch,
  };
}

/** Today and the `previous` days before it, newest first. */
export function useRecentDays(previous) {
  const input = useHoursInput();
  return useMemo(() => {
    const to = dateOf(input.now, input.timezone);
    return dailyLogs({ ...input, from: addDays(to, -previous), to }).reverse();
  }, [input, previous]);
}

/** Undefined for a day that has not begun. */
export function useDay(date) {
  const input = useHoursInput();
  return useMemo(() => dailyLogs({ ...input, from: date, to: date })[0], [input, date]);
}

/** Today, the previous 14 days, and any older day on this device that is still to be certified. */
export const useListedDays = () =>
  useRecentDays(LIMITS.phoneHistoryDays).filter(
    (day, age) => age <= PREVIOUS_DAYS || day.needsCertifying,
  );
