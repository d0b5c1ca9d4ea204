import { keptMarks, LIMITS } from "@tih/rules";
import { STORAGE_FAILED } from "./localStore.js";

const SLOTS = ["inspection", "road"];

/**
 * Takes photos in. A `pick(saved)` resolves to the addresses of the chosen images. It is called at
 * once, since a browser opens its chooser only within the tap; a phone first waits for `saved`.
 */
export function createDraftPhotos({ store, drafts, camera, photoFiles, clock, newId }) {
  const setPending = (slot, pendingPhoto) =>
    drafts.change(slot, (draft) => ({ ...draft, pendingPhoto }));

  /** `change` gives a defect's new `photoIds` or `photoMarks`. Marks go with their photo. */
  function changePhotos(slot, defectId, change) {
    function changed(defect) {
      const whole = { ...defect, ...change(defect) };
      const { photoMarks, ...unmarked } = whole;
      return { ...unmarked, ...keptMarks(whole) };
    }
    return drafts.change(slot, (draft) => ({
      ...draft,
      defects: draft.defects.map((defect) => (defect.id === defectId ? changed(defect) : defect)),
    }));
  }

  const attach = (slot, { defectId, id }) =>
    changePhotos(slot, defectId, ({ photoIds }) => ({
      photoIds: [...new Set([...photoIds, id])].slice(0, LIMITS.photosPerDefect),
    }));

  async function storeAs(id, uri) {
    const compressed = await camera.compress(uri);
    try {
      await photoFiles.save(id, compressed);
    } catch (cause) {
      throw new Error(`${STORAGE_FAILED} The defect is kept without this photo.`, { cause });
    }
    await camera.discard(uri);
  }

  /** Gives `keep` as many of the picked images as fit beside `held()`, then frees the originals. */
  async function takeIn(picking, held, keep) {
    try {
      const uris = await picking;
      const room = LIMITS.photosPerDefect - held();
      for (const uri of uris.slice(0, room)) await keep(uri);
      if (uris.length > room) {
        throw new Error(
          `A defect can have ${LIMITS.photosPerDefect} photos. The rest were left out.`,
        );
      }
    } finally {
      await camera.emptyCache();
    }
  }

  /**
   * Puts photos on a draft's defect. Android may kill the app while the camera is in front, so the
   * draft holds a `pendingPhoto` from before it opens until the file is stored. `ownsCache` says
   * that any original in the picker's cache is this defect's.
   */
  async function add(slot, defectId, pick) {
    const pending = { defectId, ownsCache: true };
    const held = () =>
      drafts.get(slot)?.defects.find(({ id }) => id === defectId)?.photoIds.length ?? 0;
    try {
      await takeIn(pick(setPending(slot, pending)), held, async (uri) => {
        const id = newId();
        await setPending(slot, { ...pending, id });
        await storeAs(id, uri);
        await attach(slot, { defectId, id });
      });
    } finally {
      await setPending(slot, null);
    }
  }

  /** For a form that is not a draft, and has `held` photos. `onStored` gets each new one's id. */
  const addToForm = (held, onStored, pick) =>
    takeIn(
      pick(store.save()),
      () => held,
      async (uri) => {
        const id = newId();
        await store.stage([["heldPhotos", id, { takenAt: clock.now() }]]);
        await storeAs(id, uri);
        onStored(id);
      },
    );

  /** Finishes what a kill cut short: a photo still with the camera, or stored but not yet listed. */
  async function recover() {
    for (const slot of SLOTS) {
      const pending = drafts.get(slot)?.pendingPhoto;
      if (pending?.id && (await photoFiles.uri(pending.id))) await attach(slot, pending);
      if (pending?.ownsCache) await add(slot, pending.defectId, camera.leftovers);
      else if (pending) await setPending(slot, null);
    }
    await camera.emptyCache();
  }

  const remove = (slot, defectId, photoId) =>
    changePhotos(slot, defectId, ({ photoIds }) => ({
      photoIds: photoIds.filter((id) => id !== photoId),
    }));

  const mark = (slot, defectId, photoId, marks) =>
    changePhotos(slot, defectId, ({ photoMarks }) => ({
      photoMarks: { ...photoMarks, [photoId]: marks },
    }));

  return { add, addToForm, remove, mark, recover };
}
