import { formatKm } from "../inspection/odometer.js";
import { arrivalWords } from "../records/arrival.js";
import { formatDateTime } from "../time.js";
import { ACTION_KINDS, doneTime, foundTime, later } from "./actions.js";

// What happened to a defect, written once for the screen and the PDF.

function photosOf(defectId, { photoIds = [], photoUris, photoMarks }) {
  return { defectId, photoIds, photoUris, photoMarks };
}

function reportTitle(report, index) {
  if (report.continuesDefectId) return "Still there";
  if (index > 0) return "Reported again";
  return report.onRoad ? "Found on the road" : "Found at inspection";
}

const reportEntry = (report, index) => ({
  id: report.id,
  kind: "report",
  at: foundTime(report),
  title: reportTitle(report, index),
  by: report.driverName,
  note: report.note,
  fields: report.arrival ? [["Arrival", arrivalWords(report)]] : [],
  inspectionId: report.inspectionId,
  ...photosOf(report.id, report),
});

/** "Pat Roy had already closed this on …", for the later of two closings. */
export const secondClosingNote = ({ closedBefore }, timezone) =>
  `${closedBefore.authorName} had already closed this on ${formatDateTime(closedBefore.at, timezone)}. Both records are kept.`;

function remarkOn(action, timezone) {
  if (action.covers.length === 0) return "This closed nothing. An active admin must close it.";
  return action.closedBefore && secondClosingNote(action, timezone);
}

const actionEntry = (action, timezone) => ({
  id: action.id,
  kind: action.kind,
  at: doneTime(action),
  title: ACTION_KINDS[action.kind].label,
  by: action.authorName,
  note: action.note,
  fields: [
    ["Work done by", action.doneBy],
    ["Odometer", Number.isInteger(action.odometerKm) && formatKm(action.odometerKm)],
    ["Parts", action.parts],
    ["Work order or invoice", action.workOrder],
    ["Recorded", action.doneAt && formatDateTime(action.at, timezone)],
    ["Arrival", arrivalWords(action)],
  ].filter(([, value]) => value),
  remark: remarkOn(action, timezone),
  ...photosOf(action.defectId, action),
});

/**
 * A history's reports and actions, oldest first. Each is `{id, kind, at, title, by, note, fields}`,
 * with its photos as `{defectId, photoIds, photoUris, photoMarks}`. Whatever its clock says, an action comes after
 * the reports that it covers and the actions before it.
 */
export function timelineOf({ reports, actions }, timezone) {
  const found = new Map(reports.map((report) => [report.id, foundTime(report)]));
  const isPartlyClosed = reports.some(({ state }) => state === "repaired");
  const placed = reports.map((report, index) => {
    const remark = isPartlyClosed && report.state === "open" && "This report is still open.";
    return [foundTime(report), { ...reportEntry(report, index), remark }];
  });
  let place = "";
  for (const action of actions) {
    const covered = action.covers.map((id) => found.get(id) ?? "");
    place = covered.reduce(later, later(place, doneTime(action)));
    placed.push([place, actionEntry(action, timezone)]);
  }
  return placed
    .map(([time, entry], index) => ({ time, entry, index }))
    .sort((a, b) => a.time.localeCompare(b.time) || a.index - b.index)
    .map(({ entry }) => entry);
}
