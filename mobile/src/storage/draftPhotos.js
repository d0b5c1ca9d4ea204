import { LIMITS } from "@tih/rules";
import { STORAGE_FAILED } from "./localStore.js";

const SLOTS = ["inspection", "road"];

/**
 * Puts photos on a draft's defect. The draft holds a `pendingPhoto` from before the camera opens
 * until the file is stored, because Android may kill the app while the camera is in front.
 */
export function createDraftPhotos({ drafts, camera, photoFiles, newId }) {
  const setPending = (slot, pendingPhoto) =>
    drafts.change(slot, (draft) => ({ ...draft, pendingPhoto }));

  const attach = (slot, { defectId, id }) =>
    drafts.changePhotos(slot, defectId, (ids) =>
      [...new Set([...ids, id])].slice(0, LIMITS.photosPerDefect),
    );

  async function keep(slot, defectId, uri) {
    const id = newId();
    await setPending(slot, { id, defectId });
    const compressed = await camera.compress(uri);
    try {
      await photoFiles.save(id, compressed);
    } catch (cause) {
      throw new Error(`${STORAGE_FAILED} The defect is kept without this photo.`, { cause });
    }
    await attach(slot, { defectId, id });
  }

  /** `pick` resolves to the addresses of the chosen images. */
  async function add(slot, defectId, pick) {
    await setPending(slot, { defectId });
    try {
      const uris = await pick();
      const held = drafts.get(slot)?.defects.find(({ id }) => id === defectId)?.photoIds ?? [];
      const room = LIMITS.photosPerDefect - held.length;
      for (const uri of uris.slice(0, room)) await keep(slot, defectId, uri);
      if (uris.length > room) {
        throw new Error(
          `A defect can have ${LIMITS.photosPerDefect} photos. The rest were left out.`,
        );
      }
    } finally {
      await setPending(slot, null);
    }
  }

  /** Finishes what a kill cut short: a photo still with the camera, or stored but not yet listed. */
  async function recover() {
    for (const slot of SLOTS) {
      const pending = drafts.get(slot)?.pendingPhoto;
      if (pending?.id && (await photoFiles.uri(pending.id))) await attach(slot, pending);
      if (pending) await add(slot, pending.defectId, camera.recoverPending);
    }
  }

  const remove = (slot, defectId, photoId) =>
    drafts.changePhotos(slot, defectId, (ids) => ids.filter((id) => id !== photoId));

  return { add, remove, recover };
}
