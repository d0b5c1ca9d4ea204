import { DAY_MS, formatMinutes, MINUTE_MS } from "../time.js";
import { plural } from "../words.js";

// How a record reached the server, where that bears on how far it can be trusted.

const CLOCK_TOLERANCE_MIN = 5;
const DAY_MIN = DAY_MS / MINUTE_MS;

/** `aheadMin` is a device's clock less the server's. */
export const isClockWrong = (aheadMin) => Math.abs(aheadMin) > CLOCK_TOLERANCE_MIN;

/** "3 h 5 min", or "40 days". */
export const formatGap = (minutes) =>
  minutes < 2 * DAY_MIN ? formatMinutes(minutes) : plural(Math.round(minutes / DAY_MIN), "day");

export const clockErrorWords = (aheadMin) =>
  `${formatGap(Math.abs(aheadMin))} ${aheadMin > 0 ? "fast" : "slow"}`;

/** What an admin is told of a record's `arrival`, or "" if it came as records usually do. */
export function arrivalWords({ arrival }) {
  const { clockAheadMin = 0, afterDeactivation } = arrival ?? {};
  return [
    afterDeactivation && "Received after its author was deactivated.",
    isClockWrong(clockAheadMin) &&
      `The device's clock was ${clockErrorWords(clockAheadMin)} when it sent this.`,
  ]
    .filter(Boolean)
    .join(" ");
}
