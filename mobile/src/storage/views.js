import {
  EDITIONS,
  findEdition,
  isPowerUnit,
  majorFirst,
  minutesValid,
  newestFirst,
  toUnit,
} from "@tih/rules";
import { defectsOf } from "../sync/entities.js";
import { isUnsent, rowsOf } from "./records.js";
import { fleetOf, ownerOf } from "./tables.js";

// What the screens show, worked out from the stored tables. Pure, so that it is all there offline.

const NO_DOWNLOAD = { vehicles: [], openDefects: [], seq: 0 };

export const fleetData = (fleets, session) => fleets[fleetOf(session)] ?? NO_DOWNLOAD;

/** Every checklist version at hand, oldest first. */
export const knownEditions = (editions, session) =>
  [...EDITIONS, ...Object.values(editions).filter(({ server }) => server === session.server)].sort(
    (a, b) => a.checklistVersion - b.checklistVersion,
  );

/** A new phone may hold a record of a version that it never saw; the newest then gives the titles. */
export const editionOf = (record, known) =>
  findEdition(record.checklistVersion, known) ?? known[known.length - 1];

/** The user's signed inspections, newest first, each with the defects found after it. */
export function ownInspections(records, session) {
  const rows = rowsOf(records, session);
  const later = rows.filter((row) => row.entity === "defect").map((row) => row.payload);
  return rows
    .filter((row) => row.entity === "inspection")
    .map((row) => ({
      ...row.payload,
      status: isUnsent(row) ? "signed" : "synced",
      laterDefects: later
        .filter((defect) => defect.inspectionId === row.payload.id)
        .sort((a, b) => a.foundAt.localeCompare(b.foundAt)),
    }))
    .sort(newestFirst);
}

/**
 * One defect per open alert in the fleet: the server's list, plus what anyone signed on this phone
 * that the list cannot include yet. Of another driver's defect, only what every driver may see.
 */
export function openDefects(records, fleets, session) {
  const downloaded = fleetData(fleets, session);
  const fleet = fleetOf(session);
  const rows = Object.values(records).filter((row) => row.fleet === fleet);
  const local = rows
    .filter((row) => isUnsent(row) || row.sentSeq > downloaded.seq)
    .sort((a, b) => a.seq - b.seq)
    .flatMap(defectsOf)
    .map(({ photoIds, inspectionId, driverId, driverName, ...shared }) => shared);
  const continued = new Map(rows.flatMap(defectsOf).map((it) => [it.id, it.continuesDefectId]));
  const alerts = new Map();
  for (const defect of [...downloaded.openDefects, ...local]) {
    const original = originalOf(defect.id, continued);
    if (!alerts.has(original)) alerts.set(original, defect);
  }
  return [...alerts.values()].sort(majorFirst);
}

/** Follows "Still there" back to the first report, as far as this phone knows the way. */
function originalOf(id, continued) {
  const chain = new Set([id]);
  for (const link of chain) chain.add(continued.get(link) ?? link);
  return [...chain].pop();
}

export const defectsOn = (defects, units) =>
  defects.filter((defect) => units.some((unit) => unit.id === defect.vehicleId));

export const latestFor = (inspections, unitId) =>
  inspections.find((inspection) => inspection.units.some((unit) => unit.id === unitId));

/**
 * `power` is the truck or bus in use, and `nextPower` the one that a new inspection starts from.
 * A new assignment takes over at the next inspection, or when the present report runs out.
 */
export function rigOf({ inspections, vehicles, rigs, session, now }) {
  const rig = rigs[ownerOf(session)];
  const { assignedVehicleId } = session.user;
  const lastReport = inspections.find((inspection) => isPowerUnit(inspection.units[0]));
  const powerUnits = vehicles.filter(isPowerUnit).map(toUnit);
  const onRoster = (id) => powerUnits.find((unit) => unit.id === id);

  const assigned = onRoster(assignedVehicleId);
  const newlyAssigned = rig?.assignedAtSigning === assignedVehicleId ? undefined : assigned;
  const onlyOne = powerUnits.length === 1 ? powerUnits[0] : undefined;
  const nextPower = newlyAssigned ?? onRoster(lastReport?.vehicleId) ?? assigned ?? onlyOne;
  const stillCovered = lastReport && minutesValid(lastReport, now) > 0;
  const power = stillCovered ? lastReport.units[0] : nextPower;

  const trailers = (rig?.trailers ?? lastReport?.units.slice(1) ?? []).map((trailer) =>
    toUnit(vehicles.find((vehicle) => vehicle.id === trailer.id) ?? trailer),
  );
  return { power, nextPower, assigned, trailers, units: power ? [power, ...trailers] : trailers };
}

/** The latest report for each unit in use; failing any, the latest that the driver signed. */
export function roadsideReports(inspections, units) {
  const reports = new Set(units.map((unit) => latestFor(inspections, unit.id)).filter(Boolean));
  return reports.size > 0 ? [...reports] : inspections.slice(0, 1);
}

/** A unit's odometer readings as `{km, at}`, newest first. */
export function odometerReadings(inspections, vehicle) {
  const own = inspections
    .filter(({ vehicleId, odometerKm }) => vehicleId === vehicle.id && odometerKm !== null)
    .map(({ odometerKm, signedAt }) => ({ km: odometerKm, at: signedAt }));
  const { lastOdometer } = vehicle;
  const isNews = lastOdometer && (own.length === 0 || lastOdometer.at > own[0].at);
  return isNews ? [lastOdometer, ...own] : own;
}

/** The user's hours records in the lists that the hours rules take. */
export function ownHours(records, session) {
  const rows = rowsOf(records, session).sort((a, b) => a.seq - b.seq);
  const payloads = (entity) =>
    rows.filter((row) => row.entity === entity).map((row) => row.payload);
  const punches = new Map();
  for (const punch of payloads("shiftPunch")) {
    if (!punches.get(punch.id)?.outAt) punches.set(punch.id, punch);
  }
  return {
    dutyEvents: payloads("dutyEvent"),
    shiftPunches: [...punches.values()],
    dayCertifications: payloads("dayCertification"),
    priorHours: payloads("priorHours"),
  };
}
