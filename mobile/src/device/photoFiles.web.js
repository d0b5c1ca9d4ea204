import { del, get, keys, set } from "idb-keyval";
import { blobToDataUri } from "./dataUri.js";
import { durableStore } from "./indexedDb.js";

const store = durableStore("photos");

const ifStored = (read) => async (id) => {
  const bytes = await get(id, store);
  return bytes ? read(new File([bytes], `${id}.jpg`, { type: "image/jpeg" })) : null;
};

// A blob: address dies with the page, so the bytes are copied.
async function save(id, temporaryUri) {
  const bytes = await (await fetch(temporaryUri)).arrayBuffer();
  URL.revokeObjectURL(temporaryUri);
  await set(id, bytes, store);
}

export const photoFiles = {
  save,
  saveDataUri: save,
  uri: ifStored(blobToDataUri),
  dataUri: ifStored(blobToDataUri),
  formPart: ifStored((file) => file),
  remove: (id) => del(id, store),
  list: () => keys(store),
};
