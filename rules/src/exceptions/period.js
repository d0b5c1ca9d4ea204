import { DateTime } from "luxon";

/** The 6 months up to `today` that an audit covers. */
export const auditPeriod = (today) => ({
  from: DateTime.fromISO(today, { zone: "utc" }).minus({ months: 6 }).toISODate(),
  to: today,
});
