import { defectSummary, KIND_LABELS, signersOf } from "../inspection/wording.js";
import { formatDate, formatDateTime, formatDateTimeWithZone, toMs } from "../time.js";
import { unitName, unitPlate } from "../units.js";
import { plural } from "../words.js";
import { clockNote } from "./clockNote.js";
import { defectHistoriesHtml, historyPhotos } from "./defects.js";
import { exceptionsHtml } from "./exceptions.js";
import { hoursSection } from "./hours.js";
import { html, trusted } from "./html.js";
import { inspectionSection } from "./inspection.js";
import { fieldTable, reportPage } from "./page.js";
import { arrivedPhotoIds } from "./photo.js";

// The audit report. `report` is the reply of GET /reports.

const PAGING = trusted(`<style>
  @page { @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; } }
  .new-page h2 { margin-top: 0; }
  section > p:last-child { break-before: avoid; }
  img.photo { max-width: 3.1in; max-height: 3.1in; }
</style>`);

const allDefects = ({ defects, laterDefects }) => [...defects, ...laterDefects];

/** The report's defect histories, less the photos that its inspections show already. */
function historiesOf({ inspections, defects }) {
  const shown = new Set(inspections.flatMap(allDefects).map(({ id }) => id));
  const once = (report) =>
    shown.has(report.id) ? { ...report, photoIds: [], photoUris: [] } : report;
  return defects.map((history) => ({ ...history, reports: history.reports.map(once) }));
}

/** `{defectId, photoId}` of each photo to fetch for a report. */
export const auditPhotos = (report) => [
  ...report.inspections
    .flatMap(allDefects)
    .flatMap((defect) =>
      arrivedPhotoIds(defect).map((photoId) => ({ defectId: defect.id, photoId })),
    ),
  ...historyPhotos(historiesOf(report)),
];

/** `numbering` is `{number, count}` for one of several parts. */
export const auditTitle = ({ from, to }, numbering) =>
  `Audit report ${from} to ${to}${numbering ? `, part ${numbering.number} of ${numbering.count}` : ""}`;

const REST = "Defects and repairs, and the units' exceptions";

/** What one of GET /reports/parts holds, in words. */
export function partContents({ from, to, driverIds, vehicleIds, part }) {
  const some = (ids, noun) => ids && plural(ids.split(",").length, noun);
  const whose =
    part === "rest"
      ? REST
      : (some(driverIds, "driver") ?? some(vehicleIds, "unit") ?? "The whole fleet");
  return `${whose}, ${formatDate(from)} to ${formatDate(to)}`;
}

const vehicleLine = (vehicle) =>
  `${unitName(vehicle)}, plate ${unitPlate(vehicle)}, VIN ${vehicle.vin}${vehicle.active ? "" : " (retired)"}`;

const driverLine = ({ user }) => `${user.name}${user.active ? "" : " (deactivated)"}`;

function coverageOf({ part, vehicles, drivers }) {
  if (part === "rest") return ["Contents", REST];
  return vehicles.length > 0
    ? ["Vehicles", vehicles.map((vehicle) => html`<div>${vehicleLine(vehicle)}</div>`)]
    : ["Drivers", drivers.map(driverLine).join("; ") || "None"];
}

function cover(report, numbering) {
  const { fleet, from, to, part, generatedAt, inspections, defects, exceptions } = report;
  return html`<h1>Audit report${numbering && `, part ${numbering.number} of ${numbering.count}`}</h1>
    ${fieldTable([
      ["Operator", fleet.name],
      ["Period", `${formatDate(from)} to ${formatDate(to)}`],
      ["Time zone", fleet.timezone],
      coverageOf(report),
      ["Inspections", inspections.length],
      ["Defects and repairs", part === "own" ? "In a part of their own" : defects.length],
      ["Exceptions", exceptions.filter(({ cleared }) => !cleared).length],
      ["Prepared", formatDateTimeWithZone(generatedAt, fleet.timezone)],
    ])}`;
}

const indexRow = (inspection, number, timezone) =>
  html`<tr>
    <td>${number}</td>
    <td>${formatDateTime(inspection.signedAt, timezone)}<br />${KIND_LABELS[inspection.kind]}</td>
    <td>${inspection.units.map(unitName).join(", ")}</td>
    <td>${signersOf(inspection)}</td>
    <td>${defectSummary(allDefects(inspection))}</td>
  </tr>`;

function index({ inspections, fleet }) {
  if (inspections.length === 0) return html`<p>No inspection was received for this period.</p>`;
  return html`<table>
    <thead>
      <tr>
        <th width="6%">No.</th><th width="22%">Signed</th><th>Units</th><th>Driver</th><th>Defects</th>
      </tr>
    </thead>
    ${inspections.map((inspection, at) => indexRow(inspection, at + 1, fleet.timezone))}
  </table>`;
}

function inspectionPage(inspection, heading, context) {
  const clock = clockNote(inspection);
  return html`<div class="new-page">
    <p class="muted">${heading}</p>
    ${clock && html`<p class="alarm">${clock}</p>`} ${inspectionSection(inspection, context)}
  </div>`;
}

/** `editionOf` gives an inspection's checklist version; `photos` maps photo ids to data URIs. */
export function auditHtml(report, { editionOf, photos, numbering }) {
  const { fleet, from, to, part, generatedAt, inspections, defects, exceptions, drivers } = report;
  const newPage = (content) => html`<div class="new-page">${content}</div>`;
  const { timezone } = fleet;
  return reportPage(auditTitle(report, numbering), [
    PAGING,
    cover(report, numbering),
    (part !== "rest" || inspections.length > 0) && [html`<h2>Inspections</h2>`, index(report)],
    inspections.map((inspection, at) =>
      inspectionPage(inspection, `Inspection ${at + 1} of ${inspections.length}`, {
        timezone,
        photos,
        edition: editionOf(inspection),
      }),
    ),
    defects.length > 0 && newPage(defectHistoriesHtml(historiesOf(report), { timezone, photos })),
    exceptions.length > 0 && newPage(exceptionsHtml(exceptions, timezone)),
    drivers.map((driver) =>
      newPage(
        hoursSection(driver, { timezone, from, to, now: toMs(generatedAt), operator: fleet.name }),
      ),
    ),
  ]);
}
