import { LIMITS } from "@tih/rules";
import { withFleetLock } from "../data/fleets.js";
import { insertPhoto, listPhotoIds, readPhoto } from "../data/photos.js";
import { errors } from "../errors.js";
import { findActionWithPhoto } from "./defectActions.js";
import { getDefectRow } from "./defects.js";
import { sha256 } from "./hashes.js";
import { preparePhoto, printSized } from "./jpeg.js";
import { isDefectHandedTo } from "./takeOvers.js";

async function checkRoomFor(db, { defectId, id, contentHash }, reservedIds) {
  const storedHash = await readPhoto(db, defectId, id, "contentHash");
  if (storedHash) throw storedHash === contentHash ? errors.alreadyStored(id) : errors.idConflict();
  // The photos that the signed record names keep their places until they arrive.
  if (reservedIds.includes(id)) return;
  const arrived = (await listPhotoIds(db, [defectId])).get(defectId);
  if (new Set([...reservedIds, ...arrived, id]).size > LIMITS.photosPerDefect) {
    throw errors.invalid("id", `A defect can have at most ${LIMITS.photosPerDefect} photos.`);
  }
}

/** The caller's record that a photo belongs to: an action that names it, or else the defect. */
async function holderOf(db, caller, defectId, id) {
  const action = await findActionWithPhoto(db, caller, defectId, id);
  if (action) return { actionId: action.id, photoIds: action.photoIds };
  const defect = await getDefectRow(db, caller, defectId);
  if (defect.driverId !== caller.id) {
    throw errors.forbidden("Only the driver who reported a defect can add its photos.");
  }
  return { actionId: null, photoIds: JSON.parse(defect.content).photoIds };
}

export async function addPhoto({ db, now }, caller, defectId, { id, bytes }) {
  const { actionId, photoIds } = await holderOf(db, caller, defectId, id);
  const photo = { defectId, actionId, id, contentHash: sha256(bytes), receivedAt: now() };
  // Checked first to spare decoding a retry, and again under the lock against a race.
  await checkRoomFor(db, photo, photoIds);
  const images = await preparePhoto(bytes);
  await withFleetLock(db, caller.fleetId, async (trx) => {
    await checkRoomFor(trx, photo, photoIds);
    await insertPhoto(trx, { ...photo, ...images });
  });
  return { id };
}

export async function getPhoto(context, caller, defectId, id, size) {
  const { db } = context;
  const isHandedOver = await isDefectHandedTo(context, caller, defectId);
  if (!isHandedOver && !(await findActionWithPhoto(db, caller, defectId, id))) {
    await getDefectRow(db, caller, defectId);
  }
  const bytes = await readPhoto(db, defectId, id, size === "thumb" ? "thumbnail" : "image");
  if (!bytes) throw errors.notFound("photo");
  return size === "print" ? printSized(bytes) : bytes;
}
