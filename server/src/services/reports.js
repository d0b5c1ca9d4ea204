import { LIMITS } from "@tih/rules";
import { findFleet } from "../data/fleets.js";
import { listInspections } from "../data/inspections.js";
import { countHistories, countInspectionPhotos, countInspections } from "../data/reports.js";
import { errors } from "../errors.js";
import { auditedDrivers, chosenUsers, chosenVehicles, daysIn } from "./auditSubjects.js";
import { listDefectHistories } from "./defectHistories.js";
import { readDriverRecords } from "./driverDays.js";
import { listAuditExceptions } from "./exceptions.js";
import { periodOf } from "./periods.js";

// A report on drivers that is too large for one document is split with `part`. An "own" part has
// those drivers' logs, exceptions and the reports that they made. The "rest" is what belongs to no
// one of them: defects and repairs, the units' exceptions, and others' reports that they took over.

export function filterOf({ fleetId, timezone }, { driverIds, vehicleIds, part, ...range }) {
  const whose = { driverIds, vehicleIds, withTakenOver: part !== "own" };
  return {
    fleetId,
    ...whose,
    ...(part === "rest" && { exceptDriverIds: driverIds }),
    ...periodOf(range, timezone),
  };
}

const hasInspections = ({ part, driverIds }) => part !== "rest" || Boolean(driverIds);

export const driversOf = (context, caller, query) =>
  query.vehicleIds || query.part === "rest" ? [] : auditedDrivers(context, caller, query);

/** How much of each limit a report uses. */
export async function sizeOf({ db }, caller, query, drivers) {
  const filter = filterOf(caller, query);
  const histories =
    query.part === "own" ? { alerts: 0, photos: 0 } : await countHistories(db, filter);
  return {
    driverDays: drivers.reduce((sum, { days }) => sum + days, 0),
    inspections: hasInspections(query) ? await countInspections(db, filter) : 0,
    photos: hasInspections(query) ? await countInspectionPhotos(db, filter) : 0,
    alerts: histories.alerts,
    alertPhotos: histories.photos,
  };
}

const SIZE_LIMITS = {
  driverDays: [LIMITS.reportDriverDays, "driver-days"],
  inspections: [LIMITS.reportInspections, "inspections"],
  photos: [LIMITS.reportPhotos, "photos"],
  // These are mostly the same photos again, so room is left for those of the repairs.
  alertPhotos: [LIMITS.reportPhotos * 1.5, "photos of defects and repairs"],
};

/** The first limit that a size is over, in words. */
export const limitPassed = (size) =>
  Object.entries(SIZE_LIMITS)
    .find(([measure, [most]]) => size[measure] > most)?.[1]
    .join(" ");

const tooLarge = (limit) =>
  errors.reportTooLarge(
    `A report covers at most ${limit}. Choose less, or export it in the parts of GET /reports/parts.`,
  );

/** One day of one driver, or of units that were inspected together, cannot be split any further. */
const isIndivisible = (query) =>
  daysIn(query) === 1 &&
  Boolean(query.vehicleIds || query.part === "rest" || query.driverIds?.length === 1);

export async function readReport(context, caller, query) {
  const { db, now } = context;
  const { fleetId, timezone } = caller;
  const { from, to, driverIds, vehicleIds, part } = query;
  if (daysIn(query) > LIMITS.reportDays) throw tooLarge(`${LIMITS.reportDays} days`);
  if (driverIds) await chosenUsers(db, fleetId, driverIds);
  const vehicles = vehicleIds ? await chosenVehicles(db, fleetId, vehicleIds) : [];
  const audited = await driversOf(context, caller, query);
  const limit = limitPassed(await sizeOf(context, caller, query, audited));
  if (limit && !isIndivisible(query)) throw tooLarge(limit);

  const drivers = [];
  for (const { user } of audited)
    drivers.push(await readDriverRecords(db, user, { timezone, from, to }));
  const filter = filterOf(caller, query);
  return {
    fleet: await findFleet(db, fleetId),
    from,
    to,
    part,
    generatedAt: now(),
    vehicles,
    inspections: hasInspections(query) ? await listInspections(db, filter) : [],
    defects: part === "own" ? [] : await listDefectHistories(db, filter),
    exceptions: await listAuditExceptions(context, caller, query),
    drivers,
  };
}
