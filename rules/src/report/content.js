import { appliesTo, checklistFor, findItem, SCHEDULES } from "../checklist.js";
import { airTestLines } from "../inspection/airTest.js";
import { formatOdometer } from "../inspection/odometer.js";
import { expiresAt, majorFirst } from "../inspection/validity.js";
import {
  defectPlace,
  KIND_LABELS,
  NO_DEFECTS,
  repairLine,
  SIGNED_STATEMENT,
  TAKE_OVER_STATEMENT,
  walkAroundTime,
} from "../inspection/wording.js";
import { formatDateTime, formatDateTimeWithZone, toMs } from "../time.js";
import { unitName, unitPlate } from "../units.js";

// What one report says, in the order that it says it. Screens and PDFs only lay this out, so a
// field, note or section that is added here shows on all of them.

const present = (list) => list.filter(Boolean);

/**
 * A defect as it reads anywhere. `timed` adds when it was found, `nameOf` names its unit, and
 * `report` is the one that it was filed under.
 */
export function defectContent(defect, { timezone, timed, nameOf = unitName, report }) {
  const repaired = defect.state === "repaired";
  const afterExpiry = report && defect.onRoad && toMs(defect.foundAt) > expiresAt(report);
  return {
    defect,
    place: defectPlace(defect, nameOf),
    badges: present([
      repaired && {
        label: defect.closedAs === "no_repair_needed" ? "No repair needed" : "Repaired",
        tone: "good",
        icon: "build",
      },
      defect.continuesDefectId && { label: "Still there", quiet: true },
    ]),
    notes: present([
      timed && { text: `Found ${formatDateTime(defect.foundAt, timezone)}`, quiet: true },
      afterExpiry && { text: "This report had run out by then.", tone: "caution" },
      defect.offReport && { text: "This trailer is not on the signed report.", quiet: true },
      defect.warning && !repaired && { text: defect.warning, tone: "caution" },
      defect.note && { text: `Note: ${defect.note}` },
      repaired && { text: repairLine(defect, timezone), tone: "good" },
    ]),
  };
}

/** A section of defects, major first, or nothing if there are none. */
export const defectSection = (title, defects, options) =>
  defects.length > 0 && {
    kind: "defects",
    title,
    defects: [...defects].sort(majorFirst).map((defect) => defectContent(defect, options)),
  };

/** The fields that the Regulation asks for. */
const legalFields = (report, { timezone, nameOf }) =>
  present([
    ...report.units.map((unit) => [nameOf(unit), `Plate ${unitPlate(unit)}`]),
    ["Date and time", formatDateTimeWithZone(report.signedAt, timezone)],
    ["Place", report.location],
    report.odometerKm !== null && ["Odometer", formatOdometer(report)],
    ["Inspected by", report.driverName],
    ...(report.countersignatures ?? []).map(({ driverName }) => ["Taken over by", driverName]),
    ["Operator", report.operatorName],
    ["Kind", `${KIND_LABELS[report.kind]}, ${SCHEDULES[report.schedule].title}`],
    report.remarks && ["Remarks", report.remarks],
  ]);

const signatureSection = (title, statement, { signature, driverName, signedAt }, timezone) => ({
  kind: "signature",
  title,
  statement,
  signature,
  name: driverName,
  caption: `Signed by ${driverName}, ${formatDateTime(signedAt, timezone)}`,
});

/** Each item that applied, with its answer: "OK", "Defect", "Not fitted" or "Not carried". */
const itemAnswers = ({ results, units }, items) =>
  [...results]
    .sort((a, b) => a.itemCode - b.itemCode)
    .flatMap(({ itemCode, ok, notFitted }) => {
      const item = findItem(items, itemCode);
      if (!appliesTo(item, units)) return [];
      const answer = notFitted ? item.absentLabel : ok ? "OK" : "Defect";
      return [{ code: itemCode, title: item.title, ok, answer }];
    });

/** With defects open on its units since, a clean report is a fact about the past, not good news. */
const cleanFinding = (report, timezone, isOvertaken) => ({
  kind: "finding",
  tone: isOvertaken ? "neutral" : "good",
  text: NO_DEFECTS,
  detail: `At signing, ${formatDateTime(report.signedAt, timezone)}`,
});

/**
 * A report's sections. Each has a `kind`: "defects", "fields" (`[label, value]` pairs), "finding",
 * "signature" or "items".
 */
export function reportSections(report, { timezone, edition, nameOf, hasOpenDefects }) {
  const { defects, laterDefects = [], countersignatures = [], units } = report;
  const options = { timezone, nameOf, report };
  return present([
    defectSection("Found after signing", laterDefects, { ...options, timed: true }),
    { kind: "fields", title: "Inspection", fields: legalFields(report, options) },
    defectSection("Defects", defects, options) ||
      cleanFinding(report, timezone, hasOpenDefects || laterDefects.length > 0),
    report.airTest && { kind: "fields", title: "Air-brake test", fields: airTestLines(report) },
    signatureSection("Signed statement", SIGNED_STATEMENT, report, timezone),
    ...countersignatures.map((it) =>
      signatureSection("Taken over", TAKE_OVER_STATEMENT, it, timezone),
    ),
    {
      kind: "items",
      title: "Items inspected",
      items: itemAnswers(report, checklistFor(edition, units)),
    },
  ]);
}

/** How the record came to be: for the fleet and its auditor, and no part of the legal report. */
export const historySection = (report, timezone) => ({
  kind: "fields",
  title: "This record",
  aside: true,
  fields: present([
    ["Walk-around time", walkAroundTime(report)],
    report.receivedAt && ["Received", formatDateTimeWithZone(report.receivedAt, timezone)],
  ]),
});
