import { del, get, set } from "idb-keyval";
import { durableStore } from "./indexedDb.js";

// A browser has no keychain. The content security policy keeps other scripts away from this store.
const store = durableStore("secrets");

export const secrets = {
  read: (slot = "tokens") => get(slot, store),
  write: (value, slot = "tokens") => set(slot, value, store),
  clear: (slot = "tokens") => del(slot, store),
};
