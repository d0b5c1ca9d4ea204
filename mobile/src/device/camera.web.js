import { compressPhoto } from "./compressPhoto.web.js";
import { cameraDenied, openCamera, openLibrary, refuseUnreadable } from "./picker.js";

let permission = null;
const originals = [];

function remember(uris) {
  originals.push(...uris);
  return uris;
}

/** WebKit opens its chooser only within the tap, so nothing here is awaited before it. */
export const camera = {
  /**
   * The picker's own answer is always "granted". The browser's stays up to date once it is asked
   * for, and a browser that has no such permission has not denied it.
   */
  async prepare() {
    permission ??= await navigator.permissions?.query({ name: "camera" }).catch(() => null);
  },

  take: () =>
    permission?.state === "denied" ? Promise.reject(cameraDenied()) : openCamera().then(remember),

  choose: (room) => openLibrary(room).then(remember),

  // What a page had picked ends with the page.
  leftovers: async () => [],

  compress: (uri) => compressPhoto(uri).catch(refuseUnreadable),

  discard: async (uri) => URL.revokeObjectURL(uri),

  emptyCache: async () => originals.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),

  // No page may open a browser's settings.
  openSettings: async () =>
    "Tap the icon beside the address, open the site's settings and allow the camera.",
};
