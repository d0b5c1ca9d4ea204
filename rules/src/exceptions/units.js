import { dateOf, DAY_MS, toIso, toMs } from "../time.js";

export const MINOR_OVERDUE_DAYS = 14;

// Two readings of a unit that has not moved can differ by their rounding.
const ROUNDING_KM = 1;

/** From when an alert was first reported until it was closed, in ms. */
export const spanOfAlert = ({ foundAt, closedAt }) => ({
  start: toMs(foundAt),
  end: closedAt ? toMs(closedAt) : Infinity,
});

/** Tells an alert's exceptions from those of its other spells. */
export const spellIdOf = ({ id, spellId = id }) => spellId;

/** What an exception says of the alert that it is about. */
export const exceptionOf = ({ id, unitIds, unit, text, foundAt, closedAt }) => ({
  vehicleId: unitIds[0],
  unit,
  defect: { id, text, foundAt, closedAt },
});

function overdue(alert, { from, to, timezone, now }) {
  const { start, end } = spanOfAlert(alert);
  const [due, last] = [start + MINOR_OVERDUE_DAYS * DAY_MS, Math.min(end, toMs(now))];
  if (last <= due) return [];
  const dueDate = dateOf(due, timezone);
  if (dueDate > to || dateOf(last, timezone) < from) return [];
  // It stands on every day until the repair, and is listed on the first that the range has.
  const date = dueDate < from ? from : dueDate;
  const days = Math.floor((last - start) / DAY_MS);
  return [
    {
      id: `minor_overdue:${spellIdOf(alert)}`,
      kind: "minor_overdue",
      date,
      ...exceptionOf(alert),
      days,
    },
  ];
}

function odometerAdvances(alert, { from, to, timezone }) {
  const { start, end } = spanOfAlert(alert);
  const readings = alert.readings.filter(({ at }) => toMs(at) >= start && toMs(at) <= end);
  return readings.slice(1).flatMap(({ at, km, inspectionId }, before) => {
    const distanceKm = km - readings[before].km;
    const date = dateOf(at, timezone);
    if (distanceKm <= ROUNDING_KM || date < from || date > to) return [];
    const id = `used_with_major:${spellIdOf(alert)}:${inspectionId ?? "repair"}`;
    return [
      {
        id,
        kind: "used_with_major",
        date,
        ...exceptionOf(alert),
        at: toIso(at),
        distanceKm,
        inspectionId,
      },
    ];
  });
}

/**
 * What an auditor would find in the fleet's `alerts` in a `range` of `{from, to, timezone, now}`,
 * newest first. An alert is `{id, severity, text, unit, unitIds, onRoad, foundAt, closedAt}`, where
 * `unitIds` are all that its unit goes by. A major one has its unit's odometer `readings`, oldest
 * first: `{at, km, inspectionId?}`.
 */
export const unitExceptions = (alerts, range) =>
  alerts
    .flatMap((alert) => (alert.severity === "major" ? odometerAdvances : overdue)(alert, range))
    .sort((a, b) => b.date.localeCompare(a.date) || a.id.localeCompare(b.id));
