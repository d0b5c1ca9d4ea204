import { latestFor } from "../rig.js";
import { dateOf, HOUR_MS, MINUTE_MS } from "../time.js";
import { inspectedAt, minutesValid } from "./validity.js";

// What Start Inspection fills in. A preset that may be false is left for the driver to choose.
// `inspections` are the driver's, newest first.

// Too short a time to have gone anywhere.
const JUST_NOW_MS = 15 * MINUTE_MS;
// Moving about a yard.
const SAME_PLACE_KM = 2;
// A second report sooner than this does the first over; it does not end a trip.
const SHORTEST_TRIP_MS = HOUR_MS;

/** Post-trip only when this unit's pre-trip was earlier today. */
export function presetKind({ inspections, unit, now, timezone }) {
  const last = unit && latestFor(inspections, unit);
  const endsTrip =
    last?.kind === "pre" &&
    now - inspectedAt(last) >= SHORTEST_TRIP_MS &&
    dateOf(inspectedAt(last), timezone) === dateOf(now, timezone);
  return endsTrip ? "post" : "pre";
}

/** The last place if it is recent and the unit has not moved, or "". `odometerKm` is as typed so far. */
export function presetPlace({ inspections, unit, odometerKm, homeTerminal, now }) {
  const [last] = inspections;
  if (!last) return homeTerminal ?? "";
  const ofUnit = inspections.find(({ vehicleId }) => vehicleId === unit?.id);
  if (ofUnit && Number.isInteger(odometerKm)) {
    const stoodStill = Math.abs(odometerKm - ofUnit.odometerKm) <= SAME_PLACE_KM;
    return stoodStill && minutesValid(ofUnit, now) > 0 ? ofUnit.location : "";
  }
  return now - inspectedAt(last) <= JUST_NOW_MS ? last.location : "";
}

/** Places that are one tap away: that of the last log entry, the last report's, and the home terminal. */
export const offeredPlaces = ({ lastLocation, inspections, homeTerminal }) =>
  [...new Set([lastLocation, inspections[0]?.location, homeTerminal])].filter(Boolean);
