import { latestFor } from "../rig.js";
import { isTrailer } from "../units.js";
import { minutesValid, newestFirst } from "./validity.js";

// A driver may rely on another person's report by signing it. The report itself does not change.

/**
 * The report that a driver could take over for a unit: its newest, if that is valid and the driver
 * has no valid one. `current` are the fleet's `{vehicleId, report}`, and `inspections` the driver's.
 */
export function reportToTakeOver({ unit, current, inspections, now }) {
  const own = latestFor(inspections, unit);
  if (own && minutesValid(own, now) > 0) return undefined;
  const { report } = current.find(({ vehicleId }) => vehicleId === unit.id) ?? {};
  return report && minutesValid(report, now) > 0 ? report : undefined;
}

/** The units that come with `unit`: a truck brings the trailers that it was inspected with. */
export const unitsTakenWith = (unit, report) =>
  isTrailer(unit) ? [unit] : [unit, ...report.units.slice(1)];

const byId = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

/**
 * The reports that a driver signed, newest first, from their own records. Each has the defects
 * found after it. One that they took over has `takenOver: {at, unitIds}`.
 */
export function signedReports({ inspections, countersignatures, roadDefects }) {
  const takenOver = countersignatures.map(({ report, status, ...own }) => ({
    ...report,
    status,
    takenOver: { at: own.signedAt, unitIds: own.unitIds },
    countersignatures: byId([...(report.countersignatures ?? []), own]),
  }));
  return byId([...takenOver, ...inspections])
    .map((report) => ({
      ...report,
      // The server's copy, inside a report that was taken over, knows of repairs.
      laterDefects: byId([
        ...roadDefects.filter((defect) => defect.inspectionId === report.id),
        ...(report.laterDefects ?? []),
      ]).sort((a, b) => a.foundAt.localeCompare(b.foundAt)),
    }))
    .sort(newestFirst);
}
