import { dismissRefusal, insertRefusal, listRefusals } from "../data/refusals.js";
import { inChunks } from "../database/queries.js";
import { errors } from "../errors.js";
import { findMissing } from "./missing.js";

// A device tells the server of each record that it holds and cannot get stored.

export async function addRefusal({ db, now }, { id: userId, fleetId }, refusal) {
  await insertRefusal(db, { ...refusal, userId, fleetId, receivedAt: now() });
  return { id: refusal.id };
}

/** The refusals that still stand. One lapses when its record is stored after all. */
export async function listStandingRefusals(context, admin) {
  const standing = [];
  for (const refusals of inChunks(await listRefusals(context.db, admin.fleetId))) {
    const missing = new Set(await findMissing(context, admin, refusals));
    // After a conflict, what is stored under the id is not what the device holds.
    standing.push(...refusals.filter((it) => missing.has(it) || it.code === "id_conflict"));
  }
  return standing;
}

export async function dismiss({ db, now }, admin, id) {
  if (!(await dismissRefusal(db, admin.fleetId, id, now()))) throw errors.notFound("refusal");
}
