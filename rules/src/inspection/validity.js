import { DAY_MS, MINUTE_MS, toMs } from "../time.js";

/** A time from a phone whose clock ran ahead counts as the moment that the server received it. */
export const orderingTime = (time, receivedAt) =>
  receivedAt && receivedAt < time ? receivedAt : time;

export const inspectedAt = (inspection) =>
  toMs(orderingTime(inspection.signedAt, inspection.receivedAt));

export const newestFirst = (a, b) => inspectedAt(b) - inspectedAt(a);

export const expiresAt = (inspection) => inspectedAt(inspection) + DAY_MS;

/** Whole minutes left of the 24 hours; 0 once another inspection is required. */
export const minutesValid = (inspection, now) =>
  Math.floor(Math.min(DAY_MS, Math.max(0, expiresAt(inspection) - now)) / MINUTE_MS);

export const majorFirst = (a, b) =>
  (b.severity === "major") - (a.severity === "major") || toMs(b.foundAt) - toMs(a.foundAt);
