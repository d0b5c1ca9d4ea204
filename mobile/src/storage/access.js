import { DAY_MS, LIMITS } from "@tih/rules";

// The subscription as last checked, and how long ago that was.

export const checkedAccess = ({ status, checkedAt }) => ({
  status,
  checkedAt,
  seenAt: checkedAt,
  ageMs: 0,
});

/** A step of the clock uses up cached access whichever way it goes, so setting it back gains nothing. */
export const agedAccess = (access, now) => ({
  ...access,
  seenAt: now,
  ageMs: access.ageMs + Math.abs(now - access.seenAt),
});

/** Why the app is blocked: "inactive", "unchecked" or null. */
export function blockOf({ status, ageMs }) {
  if (status !== "active") return "inactive";
  return ageMs > LIMITS.offlineAccessDays * DAY_MS ? "unchecked" : null;
}
