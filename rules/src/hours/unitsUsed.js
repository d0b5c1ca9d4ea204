import { orderingTime } from "../inspection/validity.js";
import { toMs } from "../time.js";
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
}
