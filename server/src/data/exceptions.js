import { customerIdOf } from "@tih/rules";

const firstReportedAt = (eb) =>
  eb
    .selectFrom("defects as report")
    .select(eb.fn.min("report.orderedAt").as("at"))
    .whereRef("report.alertId", "=", "defects.id")
    .as("foundAt");

const wasReopened = (eb) =>
  eb
    .exists(
      eb
        .selectFrom("defectActionReports as link")
        .innerJoin("defectActions as action", "action.id", "link.actionId")
        .select("action.id")
        .whereRef("link.defectId", "=", "defects.id")
        .where("action.kind", "=", "reopened"),
    )
    .as("wasReopened");

/** The alerts of these `severities` that were open at some time from `from` and up to `before`. */
export async function listAlertsOpenIn(db, fleetId, severities, { from, before }) {
  const rows = await db
    .selectFrom("defects")
    .leftJoin("defectActions as closing", "closing.id", "defects.closingId")
    .select(["defects.id", "unitId", "vehicleId", "severity", "closedAt", firstReportedAt])
    .select(["defects.content", "closing.content as closing", wasReopened])
    .where("defects.fleetId", "=", fleetId)
    .whereRef("defects.id", "=", "alertId")
    .where("severity", "in", severities)
    .where((eb) => eb.or([eb("closedAt", "is", null), eb("closedAt", ">=", from)]))
    .execute();
  return rows
    .filter(({ foundAt }) => foundAt < before)
    .map(({ unitId, vehicleId, content, closing, ...alert }) => {
      const { unit, text, onRoad } = JSON.parse(content);
      const unitIds = [unitId, vehicleId, customerIdOf(unit)].filter(Boolean);
      const repairKm = closing && JSON.parse(closing).odometerKm;
      return { ...alert, unit, unitIds, text, onRoad, repairKm };
    });
}

/** A unit's odometer readings between two times, both included, oldest first. */
export const listReadings = (db, vehicleId, from, until) =>
  db
    .selectFrom("inspections")
    .select(["id as inspectionId", "orderedAt as at", "odometerKm as km"])
    .where("vehicleId", "=", vehicleId)
    .where("orderedAt", ">=", from)
    .where("orderedAt", "<=", until)
    .where("odometerKm", "is not", null)
    .orderBy("orderedAt")
    .execute();

/** The signatures that `driverExceptions` takes. */
export async function listSignatures(db, driverId, { from, before }) {
  const within = (table) => (query) =>
    query
      .leftJoin("inspectionTrailers as towed", "towed.inspectionId", "inspections.id")
      .select([`${table}.id`, `${table}.orderedAt as at`, "inspections.orderedAt as inspectedAt"])
      .select(["vehicleId", "odometerKm", "trailerId"])
      .where(`${table}.driverId`, "=", driverId)
      .where(`${table}.orderedAt`, ">=", from)
      .where(`${table}.orderedAt`, "<", before);
  const own = await db.selectFrom("inspections").$call(within("inspections")).execute();
  const takenOver = await db
    .selectFrom("countersignatures")
    .innerJoin("inspections", "inspections.id", "countersignatures.inspectionId")
    .select("countersignatures.content")
    .$call(within("countersignatures"))
    .execute();

  const signatures = new Map();
  for (const { id, at, inspectedAt, vehicleId, odometerKm, trailerId, content } of [
    ...own,
    ...takenOver,
  ]) {
    const isSignedFor = (unitId) =>
      unitId && (!content || JSON.parse(content).unitIds.includes(unitId));
    // Only a power unit has an odometer. A report of trailers alone is led by one of them.
    const [powerId, leadingTrailerId] = odometerKm === null ? [null, vehicleId] : [vehicleId, null];
    const trailerIds = [...(signatures.get(id)?.trailerIds ?? [leadingTrailerId]), trailerId];
    signatures.set(id, {
      at,
      inspectedAt,
      powerId: isSignedFor(powerId) ? powerId : null,
      trailerIds: trailerIds.filter(isSignedFor),
    });
  }
  return [...signatures.values()].sort((a, b) => a.at.localeCompare(b.at));
}
