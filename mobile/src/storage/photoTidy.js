import { DAY_MS } from "@tih/rules";
import { currentSession, TABLES } from "./tables.js";

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

// Those whose changes can leave a photo unused.
const NAMING_TABLES = ["records", "drafts", "heldPhotos"];

// A form that is not a draft is saved or given up long before this.
const HELD_MS = DAY_MS;

/** Any mention counts, so that no new kind of record, and no damaged row, can lose its photos. */
const idsIn = (state) => new Set(JSON.stringify(TABLES.map((table) => state[table])).match(UUID));

/** Makes the function that frees the photo files which no stored row mentions. It never rejects. */
export function createPhotoTidy({ store, photoFiles, clock }) {
  let tidied = {};

  async function tidy() {
    const lapsed = Object.entries(store.getState().heldPhotos).filter(
      ([, { takenAt }]) => clock.now() - takenAt > HELD_MS,
    );
    await store.stage(lapsed.map(([id]) => ["heldPhotos", id, undefined]));
    if (NAMING_TABLES.every((table) => store.getState()[table] === tidied[table])) return;
    const files = await photoFiles.list();
    const state = store.getState();
    // A store that was wiped names nothing, and one that is not on disk may name more at next start.
    if (!currentSession(state)?.downloaded || state.saveError || files.length === 0) return;
    const used = idsIn(state);
    for (const id of files) if (!used.has(id)) await photoFiles.remove(id);
    tidied = state;
  }

  return () => tidy().catch(console.warn);
}
