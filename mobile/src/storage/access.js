import { DAY_MS, LIMITS } from "@tih/rules";

// The subscription as last checked, and how long ago that was.

// A step this long is a wrong date rather than time that passed, provided that the clock returns.
const LEAP_MS = 45 * DAY_MS;

export const checkedAccess = ({ status, checkedAt }) => ({
  status,
  checkedAt,
  seenAt: checkedAt,
  ageMs: 0,
});

/**
 * A step of the clock uses up cached access whichever way it goes, so setting it back gains nothing.
 * Only a leap is given back, when the clock returns, less the time that it was seen to be away.
 */
export function agedAccess({ leap, ...access }, now) {
  const stepMs = Math.abs(now - access.seenAt);
  const aged = { ...access, seenAt: now, ageMs: access.ageMs + stepMs };
  if (stepMs <= LEAP_MS)
    return leap ? { ...aged, leap: { ...leap, awayMs: leap.awayMs + stepMs } } : aged;
  if (!leap) return { ...aged, leap: { from: access.seenAt, ageMs: access.ageMs, awayMs: 0 } };
  const sinceMs = Math.abs(now - leap.from);
  if (sinceMs > LEAP_MS) return { ...aged, leap };
  return { ...aged, ageMs: leap.ageMs + Math.max(sinceMs, leap.awayMs) };
}

export const isOutOfDate = ({ ageMs }) => ageMs > LIMITS.offlineAccessDays * DAY_MS;

/** Why the app is blocked: "inactive", "unchecked" or null. */
export function blockOf(access) {
  if (access.status !== "active") return "inactive";
  return isOutOfDate(access) ? "unchecked" : null;
}
