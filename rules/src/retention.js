import { DateTime } from "luxon";
import { toMs } from "./time.js";

/** How long the law has an operator keep each kind of record. */
export const RETENTION_MONTHS = { inspections: 6, hours: 6, repairs: 24 };

/** The moment from which a record of this kind, dated `time`, may be erased. */
export const keptUntil = (kind, time) =>
  DateTime.fromMillis(toMs(time), { zone: "utc" }).plus({ months: RETENTION_MONTHS[kind] }).toISO();
