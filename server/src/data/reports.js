import { readPage } from "../database/paging.js";
import { inChunks, readWhereIn } from "../database/queries.js";
import { listAlertIdsIn } from "./alerts.js";
import { toDefects } from "./defects.js";
import { matching as matchingInspections, SUMMARY, toInspections } from "./inspections.js";

// A `filter` is that of `matching` in inspections.js.

const ROWS_PER_BATCH = 200;

/** `queryFrom(time)` selects rows from that time on, so that no batch steps over those before it. */
async function* batchesOf(queryFrom) {
  const order = { keys: ["orderedAt", "id"], direction: "asc" };
  for (let after, since; after !== null;) {
    const { rows, next } = await readPage(queryFrom(since), order, {
      after,
      limit: ROWS_PER_BATCH,
    });
    yield rows;
    [after, since] = [next, rows.at(-1)?.orderedAt];
  }
}

export async function* inspectionBatches(db, filter) {
  const queryFrom = (from = filter.from) =>
    matchingInspections(db, { ...filter, from }).select(SUMMARY);
  for await (const rows of batchesOf(queryFrom)) yield toInspections(db, rows);
}

const closingOf = (eb) =>
  eb
    .selectFrom("defectActions")
    .select("content")
    .whereRef("defectActions.id", "=", "closingId")
    .as("closing");

/** The defects that were found or closed in the period, each with its `closing`. */
export async function* defectBatches(db, { fleetId, driverIds, vehicleIds, from, before }) {
  const query = db
    .selectFrom("defects")
    .selectAll()
    .select(closingOf)
    .where("fleetId", "=", fleetId)
    .where("orderedAt", "<", before)
    .where((eb) =>
      eb.or([
        eb("orderedAt", ">=", from),
        eb.and([eb("repairedAt", ">=", from), eb("repairedAt", "<", before)]),
      ]),
    )
    .$if(Boolean(driverIds), (it) => it.where("driverId", "in", driverIds))
    .$if(Boolean(vehicleIds), (it) =>
      it.where((eb) => eb.or([eb("unitId", "in", vehicleIds), eb("vehicleId", "in", vehicleIds)])),
    );
  for await (const rows of batchesOf((since = "") => query.where("orderedAt", ">=", since))) {
    const defects = await toDefects(db, rows);
    yield defects.map((defect, at) => ({ ...defect, closing: JSON.parse(rows[at].closing) }));
  }
}

const countOf = async (query) =>
  (await query.select((eb) => eb.fn.countAll().as("count")).executeTakeFirst()).count;

const photos = (db) =>
  db.selectFrom("defects").innerJoin("photos", "photos.defectId", "defects.id");

export const countInspections = (db, filter) => countOf(matchingInspections(db, filter));

export const countInspectionPhotos = (db, filter) =>
  countOf(
    photos(db)
      .where("actionId", "is", null)
      .where("inspectionId", "in", matchingInspections(db, filter).select("id")),
  );

/** How many `alerts` have a report or an action in the period, and how many `photos` they have. */
export async function countHistories(db, filter) {
  const alertIds = await listAlertIdsIn(db, filter);
  let count = 0;
  for (const ids of inChunks(alertIds))
    count += await countOf(photos(db).where("alertId", "in", ids));
  return { alerts: alertIds.length, photos: count };
}

/** For each report, the ids of the units that it covers. */
export async function listRigs(db, filter) {
  const rows = await matchingInspections(db, filter).select(["id", "vehicleId"]).execute();
  const rigs = new Map(rows.map(({ id, vehicleId }) => [id, [vehicleId]]));
  const trailers = db.selectFrom("inspectionTrailers").selectAll();
  for (const towed of await readWhereIn(trailers, "inspectionId", [...rigs.keys()])) {
    rigs.get(towed.inspectionId).push(towed.trailerId);
  }
  return [...rigs.values()];
}
