import { scheduleFor } from "./checklist.js";
import { isSameUnit } from "./defects/units.js";
import { inspectedAt, minutesValid } from "./inspection/validity.js";
import { toMs } from "./time.js";
import { customerTrailerFromId, isPowerUnit, isTrailer, toUnit, unitName } from "./units.js";

export const latestFor = (inspections, unit) =>
  inspections.find(({ units }) => units.some((named) => isSameUnit(named, unit)));

/** The units of a report that the driver signed for: all of their own, or those that they took over. */
const unitsSignedFor = ({ units, takenOver }) =>
  takenOver ? units.filter(({ id }) => takenOver.unitIds.includes(id)) : units;

const signedByDriverAt = (report) =>
  report.takenOver ? toMs(report.takenOver.at) : inspectedAt(report);

/** The last report that the driver signed for a truck or bus. */
const lastPowerReport = (inspections) =>
  inspections
    .filter((report) => unitsSignedFor(report).some(isPowerUnit))
    .sort((a, b) => signedByDriverAt(b) - signedByDriverAt(a))[0];

/** Why the roster no longer lets a unit serve as it did, or undefined. */
function whyLeft(unit, vehicles) {
  if (!vehicles || customerTrailerFromId(unit.id)) return undefined;
  const listed = vehicles.find(({ id }) => id === unit.id);
  if (!listed) return `Your fleet retired ${unitName(unit)}.`;
  if (isTrailer(listed) === isTrailer(unit)) return undefined;
  return `Your fleet now lists ${unitName(unit)} as a ${listed.type}.`;
}

/**
 * The units in use. `power` is the truck or bus, and `nextPower` the one that a new inspection
 * starts from: a new assignment takes over then, or when the present report runs out. `left` says
 * why units have left the rig. `vehicles` is undefined while the roster is not at hand.
 *
 * `rig` is what the driver has chosen on this device, through RIG_STEPS. A later report, from
 * any device, says more about the rig than that does.
 */
export function rigOf({ inspections, vehicles, rig = {}, assignedVehicleId, now }) {
  const lastReport = lastPowerReport(inspections);
  const [reported, ...towed] = lastReport ? unitsSignedFor(lastReport) : [];
  const after = lastReport?.id ?? null;
  const chosen = rig.after === undefined || rig.after === after ? rig : {};

  const powerUnits = (vehicles ?? []).filter(isPowerUnit).map(toUnit);
  const onRoster = (id) => powerUnits.find((unit) => unit.id === id);
  const inHand = vehicles ? (onRoster(chosen.pickedId) ?? onRoster(reported?.id)) : reported;
  const assigned = onRoster(assignedVehicleId);
  const newlyAssigned = rig.assignedAtSigning === assignedVehicleId ? undefined : assigned;
  const onlyOne = powerUnits.length === 1 ? powerUnits[0] : undefined;
  const nextPower = newlyAssigned ?? inHand ?? assigned ?? onlyOne;
  const report = inHand && latestFor(inspections, inHand);
  const power = report && minutesValid(report, now) > 0 ? inHand : nextPower;

  const hooked = chosen.trailers ?? towed;
  const trailers = hooked
    .filter((trailer) => !whyLeft(trailer, vehicles))
    .map((trailer) => toUnit(vehicles?.find((vehicle) => isSameUnit(vehicle, trailer)) ?? trailer));
  const seenPower = chosen.seenPower === undefined ? reported : chosen.seenPower;
  const left = [seenPower ?? [], hooked].flat().flatMap((unit) => whyLeft(unit, vehicles) ?? []);

  const units = power ? [power, ...trailers] : trailers;
  return { power, nextPower, assigned, trailers, units, left, after, pickedId: chosen.pickedId };
}

const without = (rig, trailer) => rig.trailers.filter(({ id }) => id !== trailer.id);

// With `seenPower`, the device can say why that unit has gone.
const keep = ({ power, trailers, after, pickedId }) => ({
  trailers,
  after,
  pickedId,
  seenPower: power ?? null,
});

// A choice of the driver's outranks the assignment that they knew of.
const keepWith = (power, rig) => ({
  ...keep({ ...rig, power, pickedId: power.id }),
  assignedAtSigning: rig.assigned?.id,
});

/** What a driver can do to a `rigOf`. Each step gives the fields for the device to keep. */
export const RIG_STEPS = {
  markSeen: keep,
  hook: (rig, trailer) => keep({ ...rig, trailers: [...without(rig, trailer), trailer] }),
  drop: (rig, trailer) => keep({ ...rig, trailers: without(rig, trailer) }),
  swap: (rig, old, trailer) =>
    keep({ ...rig, trailers: rig.trailers.map((it) => (it.id === old.id ? trailer : it)) }),
  pick: (rig, power) => keepWith(power, rig),
  /** A truck that was inspected alone pulls the trailers that the driver had. */
  takeOver(rig, report, [first, ...towed]) {
    if (isTrailer(first))
      return rig.trailers.some(({ id }) => id === first.id)
        ? keep(rig)
        : RIG_STEPS.hook(rig, first);
    const trailers = towed.length > 0 ? towed.map(toUnit) : rig.trailers;
    return keepWith(toUnit(first), { ...rig, trailers, after: report.id });
  },
};

/**
 * Where a defect found on one of the `units` in use is filed: `{report, units, unit, offReport}`, or
 * undefined if the unit must be inspected first. A trailer with no report goes under the truck's.
 */
export function roadDefectFiling(inspections, units, unit) {
  const own = latestFor(inspections, unit);
  const report = own ?? (isTrailer(unit) ? latestFor(inspections, units[0]) : undefined);
  if (!report) return undefined;
  // A customer's trailer that has joined the roster keeps the id that its report gave it.
  const named = report.units.find((it) => it.id !== unit.id && isSameUnit(it, unit)) ?? unit;
  // The rig as it is now says which lamps are rearmost, but the report's schedule gives the items.
  const rig =
    scheduleFor(units) === report.schedule
      ? units
      : [...report.units.slice(0, 1).filter((it) => !isSameUnit(it, unit)), unit];
  return {
    report,
    units: rig.map((it) => (it === unit ? named : it)),
    unit: named,
    offReport: !own,
  };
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
