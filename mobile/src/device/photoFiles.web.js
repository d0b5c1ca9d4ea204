import { del, get, keys, set } from "idb-keyval";
import { blobToDataUri } from "./dataUri.js";
import { durableStore } from "./indexedDb.js";

const store = durableStore("photos");

const ifStored = (read) => async (id) => {
  const bytes = await get(id, store);
  return bytes ? read(new File([bytes], `${id}.jpg`, { type: "image/jpeg" })) : null;
};

export const photoFiles = {
  // A blob: address dies with the page, so the bytes are copied.
  save: async (id, temporaryUri) => set(id, await (await fetch(temporaryUri)).arrayBuffer(), store),
  uri: ifStored(blobToDataUri),
  dataUri: ifStored(blobToDataUri),
  formPart: ifStored((file) => file),
  remove: (id) => del(id, store),
  list: () => keys(store),
};
