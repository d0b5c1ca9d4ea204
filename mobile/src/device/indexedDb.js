import { promisifyRequest } from "idb-keyval";

const STORES = ["rows", "photos", "secrets"];

let database;

function open() {
  const request = indexedDB.open("tih", 1);
  request.onupgradeneeded = () => STORES.forEach((name) => request.result.createObjectStore(name));
  return promisifyRequest(request).then((opened) => {
    // Safari closes the connection of a page in the background.
    opened.onclose = () => (database = undefined);
    return opened;
  });
}

/** A store for idb-keyval whose writes are done only once they are on disk. Browser only. */
export const durableStore = (name) => async (mode, work) => {
  database ??= open();
  const transaction = (await database).transaction(name, mode, { durability: "strict" });
  return work(transaction.objectStore(name));
};
