import { randomUUID } from "node:crypto";
import { asyncStorageRows } from "../../src/device/asyncStorageRows.js";
import { fakeAsyncStorage } from "./asyncStorage.js";

/** What `createCore` takes, for one run of the app. An image's "address" is its bytes here. */
export function fakeDevice(platform, disk, app) {
  const { photos, spares, pickerCache } = disk;
  const ifStored = (read) => (id) => app.read(() => (photos.has(id) ? read(id) : null));
  const free = (change) => app.write(change, { needsRoom: false });
  const writeSecret = (value, slot) =>
    app.write(() => (slot ? disk.secrets.set(slot, value) : (disk.tokens = value)));
  return {
    newId: randomUUID,
    keyValue: {
      ...asyncStorageRows(fakeAsyncStorage(platform, disk, app), platform),
      spareFiles: {
        list: () => app.read(() => [...spares.keys()]),
        read: (name) => app.read(() => spares.get(name)),
        write: (name, text) => app.write(() => spares.set(name, text)),
        remove: (name) => free(() => spares.delete(name)),
      },
    },
    secrets: {
      read: (slot) => app.read(() => (slot ? (disk.secrets.get(slot) ?? null) : disk.tokens)),
      write: writeSecret,
      clear: (slot) => writeSecret(null, slot),
    },
    photoFiles: {
      save: (id, bytes) => app.write(() => photos.set(id, bytes)),
      saveDataUri: (id, uri) =>
        app.write(() => photos.set(id, Buffer.from(uri.split(",")[1], "base64"))),
      remove: (id) => free(() => photos.delete(id)),
      list: () => app.read(() => [...photos.keys()]),
      uri: ifStored((id) => `file:///photos/${id}.jpg`),
      formPart: ifStored((id) => new File([photos.get(id)], `${id}.jpg`, { type: "image/jpeg" })),
    },
    camera: {
      compress: (bytes) => app.read(() => bytes),
      leftovers: () => app.read(() => [...pickerCache]),
      discard: (bytes) => app.read(() => pickerCache.delete(bytes)),
      emptyCache: () => app.read(() => pickerCache.clear()),
    },
  };
}
