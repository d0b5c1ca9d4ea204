import { MINUTE_MS, orderingTime, toMs, unitName } from "@tih/rules";
import { readPage } from "../database/paging.js";
import { precompiled, readWhereIn, whereGiven } from "../database/queries.js";
import { replatedVehicles, searchText, whereWords } from "../database/search.js";
import { withArrivals } from "./arrivalNotes.js";
import { listCountersignaturesOf } from "./countersignatures.js";
import { listDefectsOf, toDefectRow } from "./defects.js";
import { formerIdsOf } from "./formerUnitIds.js";

const KEPT_APART = { results: undefined, signature: undefined, defects: undefined };

/** The rows that hold a sealed inspection: `{inspection, trailers, defects}`. */
export function toInspectionRows(record, contentHash) {
  const { id, units, receivedAt, results, signature, defects } = record;
  const orderedAt = orderingTime(record.signedAt, receivedAt);
  return {
    inspection: {
      id,
      fleetId: record.fleetId,
      driverId: record.driverId,
      vehicleId: record.vehicleId,
      odometerKm: record.odometerKm,
      orderedAt,
      receivedAt,
      contentHash,
      search: searchText(record.driverName, ...units.map((it) => `${unitName(it)} ${it.plate}`)),
      content: JSON.stringify({ ...record, ...KEPT_APART }),
      results: JSON.stringify(results),
      signature: JSON.stringify(signature),
    },
    trailers: record.trailerIds.map((trailerId) => ({ inspectionId: id, trailerId, orderedAt })),
    defects: defects.map((defect, position) => toDefectRow(defect, record, { position })),
  };
}

/** Adds the inspections whose ids are free, and returns those ids. */
export async function insertNewInspections(db, rows) {
  const inserted = await db
    .insertInto("inspections")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .execute();
  return new Set(inserted.map((row) => row.id));
}

export async function insertTrailers(db, rows) {
  if (rows.length > 0) await db.insertInto("inspectionTrailers").values(rows).execute();
}

const withoutSignature = ({ signature, ...countersignature }) => countersignature;

export async function toInspections(db, rows) {
  const ids = rows.map((row) => row.id);
  const defectsOf = await listDefectsOf(db, ids);
  const countersignaturesOf = await listCountersignaturesOf(db, ids);
  return (await withArrivals(db, rows)).map(({ id, content, results, signature, arrival }) => {
    const record = JSON.parse(content);
    const aheadMs = Math.max(0, toMs(record.signedAt) - toMs(record.receivedAt));
    return Object.assign(record, {
      ...(results && { results: JSON.parse(results), signature: JSON.parse(signature) }),
      ...(arrival && { arrival }),
      status: "synced",
      signatureUri: `/inspections/${id}/signature`,
      clockAheadMin: Math.round(aheadMs / MINUTE_MS),
      defects: defectsOf.get(id).filter((defect) => !defect.onRoad),
      laterDefects: defectsOf.get(id).filter((defect) => defect.onRoad),
      countersignatures: countersignaturesOf
        .get(id)
        .map((it) => (signature ? it : withoutSignature(it))),
    });
  });
}

export const SUMMARY = ["id", "orderedAt", "content"];
const WHOLE = [...SUMMARY, "results", "signature"];

function between(query, { from, before }) {
  const since = from ? query.where("orderedAt", ">=", from) : query;
  return before ? since.where("orderedAt", "<", before) : since;
}

function idsWithUnit(db, vehicleIds, period) {
  const leading = db.selectFrom("inspections").select("id");
  const towed = db.selectFrom("inspectionTrailers").select("inspectionId as id");
  return [vehicleIds, formerIdsOf(db, vehicleIds)]
    .flatMap((ids) => [leading.where("vehicleId", "in", ids), towed.where("trailerId", "in", ids)])
    .map((query) => between(query, period))
    .reduce((all, query) => all.unionAll(query));
}

function idsSignedBy(db, driverIds, period) {
  const own = db.selectFrom("inspections").select("id").where("driverId", "in", driverIds);
  const takenOver = db
    .selectFrom("countersignatures")
    .select("inspectionId as id")
    .where("driverId", "in", driverIds);
  return between(own, period).unionAll(takenOver);
}

/**
 * `filter` is `{fleetId, driverIds?, vehicleIds?, from?, before?}`. `withTakenOver` adds the reports
 * that those drivers took over to the ones that they made, and `exceptDriverIds` leaves out the
 * reports that these made.
 */
export function matching(db, filter) {
  const { fleetId, driverIds, withTakenOver, exceptDriverIds, vehicleIds, ...period } = filter;
  let query = between(db.selectFrom("inspections"), period);
  if (exceptDriverIds) query = query.where("driverId", "not in", exceptDriverIds);
  if (driverIds) {
    query = withTakenOver
      ? query.where("id", "in", idsSignedBy(db, driverIds, period))
      : query.where("driverId", "in", driverIds);
  }
  if (vehicleIds) query = query.where("id", "in", idsWithUnit(db, vehicleIds, period));
  // Hidden in an expression, the fleet cannot draw the engine to an index of all its reports.
  const narrowed = driverIds || vehicleIds;
  return query.where(narrowed ? (eb) => eb("fleetId", "||", "") : "fleetId", "=", fleetId);
}

/** The time since which the filter's unit or driver has more than `count` reports, if it has. */
async function startOfLatest(db, { vehicleIds, driverIds, ...period }, count) {
  const indexes = [
    ["inspections", "vehicleId", vehicleIds],
    ["inspectionTrailers", "trailerId", vehicleIds],
    ["inspections", "driverId", driverIds],
  ];
  for (const [table, column, ids] of indexes.filter(([, , given]) => given)) {
    const times = between(
      db.selectFrom(table).select("orderedAt").where(column, "in", ids),
      period,
    );
    const row = await times.orderBy("orderedAt", "desc").limit(1).offset(count).executeTakeFirst();
    if (row) return row.orderedAt;
  }
  return undefined;
}

export async function pageOfInspections(db, filter, { q, ...page }) {
  const byOtherPlate = (pattern) => (eb) =>
    eb("id", "in", idsWithUnit(db, replatedVehicles(db, filter.fleetId, pattern), {}));
  const order = { keys: ["orderedAt", "id"], direction: "desc" };
  const read = (within) =>
    readPage(whereWords(matching(db, within), q, byOtherPlate).select(SUMMARY), order, page);
  // A unit's or a driver's reports are all read to be sorted, so a first page tries the latest alone.
  const from = page.after ? undefined : await startOfLatest(db, filter, page.limit);
  const latest = from && (await read({ ...filter, from }));
  const { rows, next } = latest?.next ? latest : await read(filter);
  return { items: await toInspections(db, rows), next };
}

/** Whole inspections, oldest first. */
export async function listInspections(db, filter) {
  const query = matching(db, filter).select(WHOLE).orderBy("orderedAt").orderBy("id");
  return toInspections(db, await query.execute());
}

/** `scope` is `{fleetId, driverId?}`. */
export async function findInspection(db, scope, id) {
  const query = whereGiven(db.selectFrom("inspections").select(WHOLE), { id, ...scope });
  const [inspection] = await toInspections(db, await query.execute());
  return inspection;
}

export async function findInspections(db, fleetId, ids) {
  const rows = await readWhereIn(db.selectFrom("inspections").select(WHOLE), "id", ids);
  return (await toInspections(db, rows)).filter((inspection) => inspection.fleetId === fleetId);
}

function latestTimeIn(table) {
  const latestRows = precompiled((db, { driverId }) =>
    db
      .selectFrom(table)
      .select("orderedAt")
      .where("driverId", "=", driverId)
      .orderBy("orderedAt", "desc")
      .limit(1),
  );
  return async (db, driverId) => (await latestRows(db, { driverId }))[0]?.orderedAt;
}

export const lastInspectedAt = latestTimeIn("inspections");

const lastTookOverAt = latestTimeIn("countersignatures");

/** When a driver last signed a report: their own, or one that they took over. */
export async function lastSignedAt(db, driverId) {
  const times = [await lastInspectedAt(db, driverId), await lastTookOverAt(db, driverId)];
  return times.filter(Boolean).sort().at(-1) ?? null;
}
