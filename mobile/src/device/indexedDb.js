import { promisifyRequest } from "idb-keyval";

const STORES = ["rows", "photos", "secrets"];

let connection = null;

function open() {
  const request = indexedDB.open("tih", 1);
  request.onupgradeneeded = () => STORES.forEach((name) => request.result.createObjectStore(name));
  return promisifyRequest(request).then((opened) => {
    // Safari closes the connection of a page in the background.
    opened.onclose = () => (connection = null);
    return opened;
  });
}

/** A store for idb-keyval whose writes are done only once they are on disk. Browser only. */
export const durableStore = (name) => async (mode, work) => {
  const used = (connection ??= open());
  try {
    const transaction = (await used).transaction(name, mode, { durability: "strict" });
    return await work(transaction.objectStore(name));
  } catch (error) {
    // An open can fail, and a connection can be lost without a word. The next use opens afresh.
    if (connection === used) connection = null;
    throw error;
  }
};
