import { VIOLATION_LABELS } from "../hours/wording.js";
import { formatKm } from "../inspection/odometer.js";
import { formatDateTime, formatMinutes, formatTime } from "../time.js";
import { unitName } from "../units.js";
import { MINOR_OVERDUE_DAYS } from "./units.js";

export const EXCEPTION_LABELS = {
  worked_without_inspection: "Worked without an inspection",
  used_with_major: "Used with a major defect",
  minor_overdue: `Minor defect open over ${MINOR_OVERDUE_DAYS} days`,
  hours_violation: "Hours violation",
  uncertified_log: "Log not certified",
  open_punch: "No punch out",
};

const DETAILS = {
  worked_without_inspection: ({ work, at, minutes }, zone) =>
    `${work === "driving" ? "Drove" : "Worked a shift of"} ${formatMinutes(minutes)} from ${formatTime(at, zone)} with no valid report signed.`,
  used_with_major: ({ defect, at, minutes, distanceKm }, zone) =>
    (distanceKm
      ? `The odometer advanced ${formatKm(distanceKm)} by ${formatTime(at, zone)}`
      : `Drove ${formatMinutes(minutes)} from ${formatTime(at, zone)}`) +
    ` with this open since ${formatDateTime(defect.foundAt, zone)}: ${defect.text}`,
  minor_overdue: ({ defect, days }) =>
    `${defect.closedAt ? "Closed after" : "Open for"} ${days} days: ${defect.text}`,
  hours_violation: ({ violations }) =>
    violations.map((kind) => `${VIOLATION_LABELS[kind]}.`).join(" "),
  uncertified_log: ({ certification }) =>
    certification === "changed"
      ? "The log has changed since it was certified."
      : "The driver has not certified this day's log.",
  open_punch: ({ at }, zone) => `Punched in at ${formatTime(at, zone)}, and not out within 16 h.`,
};

export const exceptionDetail = (exception, timezone) =>
  DETAILS[exception.kind](exception, timezone);

/** The driver, the unit, or both. */
export const exceptionSubject = ({ driverName, unit }) =>
  [driverName, unit && unitName(unit)].filter(Boolean).join(" · ");

export const noteLine = ({ at, authorName, note }, timezone) =>
  `${formatDateTime(at, timezone)}, ${authorName}: ${note}`;
