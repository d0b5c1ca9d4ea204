import { kindsWith } from "@tih/rules";
import { listHeldIds, listHeldPhotos } from "../data/records.js";

/**
 * Those of these records and photos, each `{kind, id, photoOf?}`, that the caller's fleet lacks.
 * A shared device asks for all its drivers, and learns no more than that an id is stored.
 */
export async function findMissing({ db }, { fleetId }, items) {
  const missing = [];
  for (const [name, kind] of kindsWith("table")) {
    const ofKind = items.filter((item) => item.kind === name);
    const records = ofKind.filter((item) => !item.photoOf);
    const photos = ofKind.filter((item) => item.photoOf);
    const held = new Set([
      ...(await listHeldIds(db, fleetId, kind, records)),
      ...(kind.photos ? await listHeldPhotos(db, kind.photos, photos) : []),
    ]);
    missing.push(...ofKind.filter((item) => !held.has(item.id)));
  }
  return missing;
}
