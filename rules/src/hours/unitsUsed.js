import { orderingTime } from "../inspection/validity.js";
import { DAY_MS, MINUTE_MS, toMs } from "../time.js";
import { isPowerUnit } from "../units.js";
import { minuteOf } from "./calendar.js";

// A daily log's `unitsUsed` are `{at, units, odometerKm, odometerUnit}`, one for each report signed.

export const unitsInspected = ({ signedAt, receivedAt, units, odometerKm, odometerUnit }) => ({
  at: orderingTime(signedAt, receivedAt),
  units,
  odometerKm,
  odometerUnit,
});

/** From a countersignature with its `report`, whose odometer reading is another driver's. */
export const unitsTakenOver = ({ signedAt, receivedAt, unitIds, report }) => ({
  at: orderingTime(signedAt, receivedAt),
  units: report.units.filter(({ id }) => unitIds.includes(id)),
  odometerKm: null,
});

/** The truck of a day that was driven under an earlier day's report, if only one can be meant. */
function carriedInto({ startsAt, segments, units }, unitsUsed) {
  const driving = segments.find(({ status }) => status === "driving");
  if (!driving || units.some(({ unit }) => isPowerUnit(unit))) return undefined;
  const setOffAt = toMs(startsAt) + driving.startMin * MINUTE_MS;
  const trucks = unitsUsed
    .filter(({ at }) => toMs(at) <= setOffAt && setOffAt < toMs(at) + DAY_MS)
    .flatMap((used) => used.units.filter(isPowerUnit));
  return trucks.every(({ id }) => id === trucks[0].id) ? trucks[0] : undefined;
}

/** Lists each unit on its day as `{unit, readings}`. Only the unit that leads has an odometer. */
export function listUnits(days, unitsUsed, calendar) {
  for (const { units, ...reading } of [...unitsUsed].sort((a, b) => toMs(a.at) - toMs(b.at))) {
    const listed = days.get(calendar.dayAt(minuteOf(toMs(reading.at))))?.units;
    if (!listed) continue;
    for (const unit of units) {
      if (!listed.some((it) => it.unit.id === unit.id)) listed.push({ unit, readings: [] });
    }
    if (!Number.isInteger(reading.odometerKm)) continue;
    listed.find((it) => it.unit.id === units[0].id).readings.push(reading);
  }
  for (const day of days.values()) {
    const unit = carriedInto(day, unitsUsed);
    if (unit) day.units.unshift({ unit, readings: [] });
  }
}
