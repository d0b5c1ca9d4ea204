import { randomUUID } from "node:crypto";
import { asyncStorageRows } from "../../src/device/asyncStorageRows.js";
import { fakeAsyncStorage } from "./asyncStorage.js";

/** What `createCore` takes, for one run of the app. An image's "address" is its bytes here. */
export function fakeDevice(platform, disk, app) {
  const { photos } = disk;
  const ifStored = (read) => (id) => app.read(() => (photos.has(id) ? read(id) : null));
  return {
    newId: randomUUID,
    keyValue: asyncStorageRows(fakeAsyncStorage(platform, disk, app), platform),
    secrets: {
      read: () => app.read(() => disk.tokens),
      write: (tokens) => app.write(() => (disk.tokens = tokens)),
      clear: () => app.write(() => (disk.tokens = null)),
    },
    photoFiles: {
      save: (id, bytes) => app.write(() => photos.set(id, bytes)),
      remove: (id) => app.write(() => photos.delete(id), { needsRoom: false }),
      list: () => app.read(() => [...photos.keys()]),
      uri: ifStored((id) => `file:///photos/${id}.jpg`),
      formPart: ifStored((id) => new File([photos.get(id)], `${id}.jpg`, { type: "image/jpeg" })),
    },
    camera: {
      compress: (bytes) => app.read(() => bytes),
      recoverPending: () => app.read(() => disk.leftWithCamera?.splice(0) ?? []),
    },
  };
}
