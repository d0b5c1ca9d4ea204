import { entries, promisifyRequest } from "idb-keyval";
import { durableStore } from "./indexedDb.js";

// localStorage is full at 5 MB, so the browser uses IndexedDB.
const rows = durableStore("rows");
const otherTabs = new BroadcastChannel("tih");

export const keyValue = {
  read: async (prefix) => (await entries(rows)).filter(([key]) => key.startsWith(prefix)),

  async write(pairs) {
    await rows("readwrite", (store) => {
      for (const [key, value] of pairs) {
        if (value === undefined) store.delete(key);
        else store.put(value, key);
      }
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
    otherTabs.postMessage(pairs);
  },

  onOutsideWrite(listener) {
    otherTabs.onmessage = (event) => listener(event.data);
  },
};
