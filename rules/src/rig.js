import { minutesValid } from "./inspection/validity.js";
import { isPowerUnit, toUnit } from "./units.js";

export const latestFor = (inspections, unitId) =>
  inspections.find((inspection) => inspection.units.some((unit) => unit.id === unitId));

/**
 * `power` is the truck or bus in use, and `nextPower` the one that a new inspection starts from.
 * A new assignment takes over at the next inspection, or when the present report runs out.
 */
export function rigOf({ inspections, vehicles, rig, assignedVehicleId, now }) {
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

/** A unit's odometer readings as `{km, at}`, newest first. */
export function odometerReadings(inspections, vehicle) {
  const own = inspections
    .filter(({ vehicleId, odometerKm }) => vehicleId === vehicle.id && odometerKm !== null)
    .map(({ odometerKm, signedAt }) => ({ km: odometerKm, at: signedAt }));
  const { lastOdometer } = vehicle;
  const isNews = lastOdometer && (own.length === 0 || lastOdometer.at > own[0].at);
  return isNews ? [lastOdometer, ...own] : own;
}
