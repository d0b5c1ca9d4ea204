import { ACTION_KINDS } from "../defects/actions.js";
import { EXCEPTION_LABELS, exceptionDetail, noteLine } from "../exceptions/wording.js";
import {
  CERTIFICATION_LABELS,
  CYCLE_NAMES,
  LOG_MODE_LABELS,
  VIOLATION_LABELS,
} from "../hours/wording.js";
import { positionWords } from "../inspection/position.js";
import { KIND_LABELS, SEVERITY_LABELS } from "../inspection/wording.js";
import { formatSortable, MINUTE_MS, toMs } from "../time.js";
import { unitName } from "../units.js";

// The columns of the exported tables: each heading, and how a row gives its cell.

const joined = (texts) => texts.join("; ");
const hours = (minutes) => Number((minutes / 60).toFixed(2));
const timeIn = (timezone) => (time) => time && formatSortable(time, timezone);

export function inspectionTable(timezone) {
  const time = timeIn(timezone);
  const defectsOf = (severity) => (report) =>
    [...report.defects, ...report.laterDefects].filter((it) => it.severity === severity).length;
  return {
    Signed: (report) => time(report.signedAt),
    Driver: (report) => report.driverName,
    "Taken over by": (report) => joined(report.countersignatures.map((it) => it.driverName)),
    Trip: (report) => KIND_LABELS[report.kind],
    Units: (report) => joined(report.units.map(unitName)),
    Plates: (report) =>
      joined(report.units.map(({ plate, jurisdiction }) => `${plate} ${jurisdiction}`)),
    "Odometer (km)": (report) => report.odometerKm,
    Place: (report) => report.location,
    "Walk-around (min)": (report) =>
      Math.max(0, Math.floor((toMs(report.signedAt) - toMs(report.startedAt)) / MINUTE_MS)),
    "Major defects": defectsOf("major"),
    "Minor defects": defectsOf("minor"),
    Remarks: (report) => report.remarks,
    Received: (report) => time(report.receivedAt),
    "Report id": (report) => report.id,
  };
}

/** A row is one report of a defect, with the action that is its `closing`, if it has one. */
export function defectTable(timezone) {
  const time = timeIn(timezone);
  return {
    Found: (defect) => time(defect.foundAt),
    Unit: (defect) => unitName(defect.unit),
    Plate: ({ unit }) => `${unit.plate} ${unit.jurisdiction}`,
    Class: (defect) => SEVERITY_LABELS[defect.severity],
    Item: (defect) => defect.itemTitle,
    Defect: (defect) => defect.text,
    Position: (defect) => positionWords(defect.position),
    Note: (defect) => defect.note,
    "Reported by": (defect) => defect.driverName,
    State: ({ closing }) => (closing ? ACTION_KINDS[closing.kind].label : "Open"),
    Closed: (defect) => time(defect.repairedAt),
    Work: ({ closing }) => closing?.note,
    Parts: ({ closing }) => closing?.parts,
    "Done by": ({ closing }) => closing?.doneBy,
    "Odometer at repair (km)": ({ closing }) => closing?.odometerKm,
    "Work order": ({ closing }) => closing?.workOrder,
    "Closed by": ({ closing }) => closing?.authorName,
    "Defect id": (defect) => defect.id,
    "Alert id": (defect) => defect.alertId,
    "Report id": (defect) => defect.inspectionId,
  };
}

/** A row is a day of `dailyLogs`. */
export const hoursTable = () => ({
  Date: (day) => day.date,
  Driver: (day) => day.driverName,
  "Log mode": (day) => LOG_MODE_LABELS[day.logMode],
  Cycle: (day) => CYCLE_NAMES[day.cycle],
  "Home terminal": (day) => day.homeTerminal,
  "On duty (h)": (day) => hours(day.onDutyMin),
  // A punch does not say how much of its shift was driving.
  "Driving (h)": (day) => (day.kind === "log" ? hours(day.totals.driving) : null),
  "Off duty (h)": (day) => (day.kind === "log" ? hours(day.totals.off + day.totals.sleeper) : null),
  Violations: (day) => joined(day.violations.map((kind) => VIOLATION_LABELS[kind])),
  Certification: (day) =>
    day.kind === "log" ? CERTIFICATION_LABELS[day.certification.state] : null,
});

export const exceptionTable = (timezone) => ({
  Date: (exception) => exception.date,
  Exception: (exception) => EXCEPTION_LABELS[exception.kind],
  Driver: (exception) => exception.driverName,
  Unit: ({ unit }) => unit && unitName(unit),
  Found: (exception) => exceptionDetail(exception, timezone),
  "What was done": ({ notes }) => notes.map((note) => noteLine(note, timezone)).join("\n"),
});
