import { dateOf, formatDateTime, formatMinutes, formatTime, MINUTE_MS, toMs } from "../time.js";
import { capitalize, plural } from "../words.js";
import { spotWords } from "./position.js";

// The words of inspections, written once for the screens and the PDFs.

export const KIND_LABELS = { pre: "Pre-trip", post: "Post-trip" };
export const SEVERITY_LABELS = { minor: "Minor", major: "Major" };
export const MUST_NOT_OPERATE = "Vehicle must not be operated";
export const DO_NOT_OPERATE = "Do not operate";
export const INSPECTION_REQUIRED = "Inspection required";
export const NO_DEFECTS = "No defects found";
export const NO_OPEN_DEFECTS = "No open defects";
export const SIGNED_STATEMENT =
  "I inspected each vehicle on this report in accordance with Ontario Regulation 199/07.";
export const TAKE_OVER_STATEMENT = "I have read this report and its defects, and I rely on it.";

/** "Dana Roy", or "Dana Roy, taken over by Sam Lee". */
export function signersOf({ driverName, countersignatures = [] }) {
  const others = [...new Set(countersignatures.map((it) => it.driverName))].join(" and ");
  return others ? `${driverName}, taken over by ${others}` : driverName;
}

/** A time within the next 24 hours: "05:14 today" or "05:14 tomorrow". */
export const formatSoon = (time, now, timezone) =>
  `${formatTime(time, timezone)} ${dateOf(time, timezone) === dateOf(now, timezone) ? "today" : "tomorrow"}`;

export function walkAroundTime({ startedAt, signedAt }) {
  const minutes = (toMs(signedAt) - toMs(startedAt)) / MINUTE_MS;
  return minutes < 1 ? "Under 1 min" : formatMinutes(Math.round(minutes));
}

/** "No defects found", or "1 major defect, 2 minor defects". */
export function defectSummary(defects) {
  const counts = ["major", "minor"]
    .map((severity) => [defects.filter((defect) => defect.severity === severity).length, severity])
    .filter(([count]) => count > 0);
  if (counts.length === 0) return NO_DEFECTS;
  return counts.map(([count, severity]) => plural(count, `${severity} defect`)).join(", ");
}

/** "Trailer 5301, axle 2, left outer · Left tires". */
export const defectPlace = (defect, nameOf) =>
  [spotWords(defect, nameOf), defect.itemTitle].filter(Boolean).join(" · ");

/** The same, under a heading that names the unit: "Axle 2, left outer · Left tires". */
export const placeOnUnit = (defect) => capitalize(defectPlace({ ...defect, unit: null }));

export function repairLine(defect, timezone) {
  const by = defect.repairedByName ? ` by ${defect.repairedByName}` : "";
  const closed = defect.closedAs === "no_repair_needed" ? "no repair needed" : "repaired";
  return `Marked ${closed} ${formatDateTime(defect.repairedAt, timezone)}${by}: ${defect.repairNote}`;
}
