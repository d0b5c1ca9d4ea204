import { addDays, startOfDate, toIso, toMs } from "@tih/rules";

const isDate = (text) => !text.includes("T");

/** `{from, before}` for two inclusive bounds, each a timestamp or one of the fleet's days. */
export function periodOf({ from, to }, timezone) {
  const midnight = (date) => toIso(startOfDate(date, timezone));
  return {
    from: from && (isDate(from) ? midnight(from) : from),
    before: to && (isDate(to) ? midnight(addDays(to, 1)) : toIso(toMs(to) + 1)),
  };
}

/** The fleet's days from `firstDate` to `lastDate`. With no end it takes in wrong clocks too. */
export function hoursWindow(timezone, firstDate, lastDate = "9000-01-01") {
  return {
    timezone,
    firstDate,
    lastDate,
    ...periodOf({ from: firstDate, to: lastDate }, timezone),
  };
}
