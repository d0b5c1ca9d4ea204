import { del, get, set } from "idb-keyval";
import { durableStore } from "./indexedDb.js";

// A browser has no keychain. The content security policy keeps other scripts away from this store.
const store = durableStore("secrets");

export const secrets = {
  read: () => get("tokens", store),
  write: (tokens) => set("tokens", tokens, store),
  clear: () => del("tokens", store),
};
