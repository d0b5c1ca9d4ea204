import { isDriversFix } from "../defects/actions.js";
import { faultOf } from "../defects/fault.js";
import { openProgressLine } from "../defects/wording.js";
import { expiresAt } from "../inspection/validity.js";
import { NO_OPEN_DEFECTS, signersOf } from "../inspection/wording.js";
import { defectsOn, isSameUnit } from "../defects/units.js";
import { formatDateTime, formatDateTimeWithZone } from "../time.js";
import { isPowerUnit, isTrailer, unitName, unitPlate } from "../units.js";
import { defectSection, historySection, reportSections } from "./content.js";
import { operatingNotices, rigNotices, standingsOf } from "./standing.js";

/** The defects that a report was signed with, and those found after. */
export const defectsOfReport = ({ defects, laterDefects = [] }) => [...defects, ...laterDefects];

// A trailer that was dropped before signing, or hooked since, is named only by its defects.
const unitsNamedBy = (report) => [...report.units, ...defectsOfReport(report).map((it) => it.unit)];

const isOpen = (defect) => defect.state === "open";

/** The latest report of each unit in use. Failing any, the last one that was not a yard trailer's. */
function reportsInUse(standings, inspections) {
  const latest = new Set(standings.flatMap(({ report }) => report ?? []));
  if (latest.size > 0) return [...latest];
  const last = inspections.find(({ units }) => isPowerUnit(units[0]));
  return last ? [last] : [];
}

const nameAmong = (inUse) => (unit) =>
  inUse.some((used) => isSameUnit(used, unit))
    ? unitName(unit)
    : `${unitName(unit)} (${isTrailer(unit) ? "dropped" : "not in use"})`;

function validityOf({ report, minutesLeft }, timezone) {
  if (!report) return { tone: "caution", text: "No report" };
  const until = formatDateTime(expiresAt(report), timezone);
  return minutesLeft > 0
    ? { tone: "primary", text: `Valid until ${until}` }
    : { tone: "caution", text: `Ran out ${until}` };
}

/** An officer who finds a listed defect gone is told why. */
const withFix = (defect, timezone) =>
  isDriversFix(defect.progress)
    ? { ...defect, fix: openProgressLine(defect.progress, timezone) }
    : defect;

const unitContent = (standing, timezone) => ({
  ...standing,
  name: unitName(standing.unit),
  plate: unitPlate(standing.unit),
  validity: validityOf(standing, timezone),
  signers: standing.report && `Inspected by ${signersOf(standing.report)}`,
  defects: standing.defects.map((defect) => withFix(defect, timezone)),
  noDefects: standing.defects.length === 0 && NO_OPEN_DEFECTS,
});

/** The open defects that none of these reports shows as open. */
function openElsewhere(openDefects, reports) {
  const shown = reports.flatMap(defectsOfReport).filter(isOpen);
  const isReportOf = (open) => (defect) =>
    [defect.id, defect.continuesDefectId, defect.alertId].includes(open.id) ||
    faultOf(defect) === faultOf(open);
  return openDefects.filter((open) => !shown.some(isReportOf(open)));
}

/**
 * All that a record screen, Roadside View or a PDF says: `{notices, asOf, units, reports, elsewhere}`.
 *
 * With `unitsInUse`, it tells how each of them stands at `now`, and picks their reports from
 * `inspections`, which are newest first. Without, it gives every one of `inspections` as a record.
 * `openDefects` are the fleet's; without them, only the reports' own count.
 * `editionOf` gives a report's checklist version. The model's `nameOf` names a unit as it does.
 */
export function reportModel({ inspections, unitsInUse, now, timezone, editionOf, ...known }) {
  const openDefects = known.openDefects ?? inspections.flatMap(defectsOfReport).filter(isOpen);
  const standings = standingsOf({ units: unitsInUse ?? [], inspections, openDefects, now });
  const reports = unitsInUse ? reportsInUse(standings, inspections) : inspections;
  const open = defectsOn(openDefects, unitsInUse ?? reports.flatMap(unitsNamedBy));
  const nameOf = unitsInUse ? nameAmong(unitsInUse) : unitName;

  const contentOf = (report) => ({
    report,
    title: `Daily inspection report: ${report.units.map(nameOf).join(", ")}`,
    sections: [
      ...reportSections(report, {
        timezone,
        nameOf,
        edition: editionOf(report),
        hasOpenDefects: defectsOn(open, report.units).length > 0,
      }),
      ...(unitsInUse ? [] : [historySection(report, timezone)]),
    ],
  });

  return {
    nameOf,
    notices: unitsInUse ? rigNotices(standings, timezone) : operatingNotices(open),
    asOf: unitsInUse && formatDateTimeWithZone(now, timezone),
    units: standings.map((standing) => unitContent(standing, timezone)),
    reports: reports.map(contentOf),
    elsewhere: defectSection("Open from other reports", openElsewhere(open, reports), {
      timezone,
      timed: true,
    }),
  };
}
