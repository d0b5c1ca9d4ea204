import { appliesTo, findItem, SCHEDULES } from "../checklist.js";
import { formatDateTime, formatDateTimeWithZone, formatMinutes, MINUTE_MS, toMs } from "../time.js";
import { unitName, unitPlate } from "../units.js";
import { plural } from "../words.js";
import { formatKm } from "./odometer.js";

// What a report says, written once for the screens and the PDF.

export const KIND_LABELS = { pre: "Pre-trip", post: "Post-trip" };
export const SEVERITY_LABELS = { minor: "Minor", major: "Major" };
export const MUST_NOT_OPERATE = "Vehicle must not be operated";
export const DO_NOT_OPERATE = "Do not operate";
export const NO_DEFECTS = "No defects found";
export const SIGNED_STATEMENT =
  "I inspected each vehicle on this report in accordance with Ontario Regulation 199/07.";

/** The fields that the Regulation asks for, as `[label, value]` pairs. */
export const reportFields = (inspection, timezone) => [
  ...inspection.units.map((unit) => [unitName(unit), `Plate ${unitPlate(unit)}`]),
  ["Date and time", formatDateTimeWithZone(inspection.signedAt, timezone)],
  ["Place", inspection.location],
  ...(inspection.odometerKm === null ? [] : [["Odometer", formatKm(inspection.odometerKm)]]),
  ["Inspected by", inspection.driverName],
  ["Operator", inspection.operatorName],
  ["Inspection", `${KIND_LABELS[inspection.kind]}, ${SCHEDULES[inspection.schedule].title}`],
];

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

export const defectPlace = (defect) =>
  [defect.unit && unitName(defect.unit), defect.itemTitle].filter(Boolean).join(" · ");

export function repairLine(defect, timezone) {
  const by = defect.repairedByName ? ` by ${defect.repairedByName}` : "";
  return `Marked repaired ${formatDateTime(defect.repairedAt, timezone)}${by}: ${defect.repairNote}`;
}

/** Each item that applied, with its answer: "OK", "Defect", "Not fitted" or "Not carried". */
export const resultLines = ({ results, units }, items) =>
  [...results]
    .sort((a, b) => a.itemCode - b.itemCode)
    .flatMap(({ itemCode, ok, notFitted }) => {
      const item = findItem(items, itemCode);
      if (!appliesTo(item, units)) return [];
      const answer = notFitted ? item.absentLabel : ok ? "OK" : "Defect";
      return [{ code: itemCode, title: item.title, ok, answer }];
    });
