import { LIMITS } from "@tih/rules";
import { withFleetLock } from "../data/fleets.js";
import { insertPhoto, listPhotoIds, readPhoto } from "../data/photos.js";
import { errors } from "../errors.js";
import { getDefectRow } from "./defects.js";
import { sha256 } from "./hashes.js";
import { preparePhoto } from "./jpeg.js";

async function checkRoomFor(db, defect, { id, contentHash }) {
  const storedHash = await readPhoto(db, defect.id, id, "contentHash");
  if (storedHash) throw storedHash === contentHash ? errors.alreadyStored(id) : errors.idConflict();
  // The photos that the signed record names keep their places until they arrive.
  const arrived = (await listPhotoIds(db, [defect.id])).get(defect.id);
  const ids = new Set([...JSON.parse(defect.content).photoIds, ...arrived, id]);
  if (ids.size > LIMITS.photosPerDefect) {
    throw errors.invalid("id", `A defect can have at most ${LIMITS.photosPerDefect} photos.`);
  }
}

export async function addPhoto({ db, now }, caller, defectId, { id, bytes }) {
  const defect = await getDefectRow(db, caller, defectId);
  if (defect.driverId !== caller.id) {
    throw errors.forbidden("Only the driver who reported a defect can add its photos.");
  }
  const photo = { defectId, id, contentHash: sha256(bytes), receivedAt: now() };
  // Checked first to spare decoding a retry, and again under the lock against a race.
  await checkRoomFor(db, defect, photo);
  const images = await preparePhoto(bytes);
  await withFleetLock(db, caller.fleetId, async (trx) => {
    await checkRoomFor(trx, defect, photo);
    await insertPhoto(trx, { ...photo, ...images });
  });
  return { id };
}

export async function getPhoto({ db }, caller, defectId, id, size) {
  await getDefectRow(db, caller, defectId);
  const bytes = await readPhoto(db, defectId, id, size === "thumb" ? "thumbnail" : "image");
  if (!bytes) throw errors.notFound("photo");
  return bytes;
}
