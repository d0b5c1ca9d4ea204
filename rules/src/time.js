import { DateTime, IANAZone } from "luxon";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Times are ISO strings, epoch milliseconds or Dates; days are "YYYY-MM-DD". */
export const toMs = (time) => new Date(time).getTime();
export const toIso = (time) => new Date(time).toISOString();

const inZone = (time, zone) => DateTime.fromMillis(toMs(time), { zone, locale: "en-US" });
const calendarDay = (date) => DateTime.fromISO(date, { zone: "utc", locale: "en-US" });

export const isTimezone = (zone) => IANAZone.isValidZone(zone);
export const dateOf = (time, zone) => inZone(time, zone).toISODate();
export const startOfDate = (date, zone) =>
  DateTime.fromISO(date, { zone, locale: "en-US" }).toMillis();
export const addDays = (date, days) => calendarDay(date).plus({ days }).toISODate();

export const formatDate = (date) => calendarDay(date).toFormat("ccc, LLL d, yyyy");
export const formatTime = (time, zone) => inZone(time, zone).toFormat("HH:mm");
export const formatDateTime = (time, zone) => inZone(time, zone).toFormat("LLL d, yyyy, HH:mm");
export const formatSortable = (time, zone) => inZone(time, zone).toFormat("yyyy-MM-dd HH:mm");
export const formatDateTimeWithZone = (time, zone) =>
  inZone(time, zone).toFormat("LLL d, yyyy, HH:mm ZZZZ");

/** "12 h 35 min", "8 h" or "40 min". */
export function formatMinutes(total) {
  const hours = Math.floor(total / 60);
  const minutes = Math.floor(total % 60);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
