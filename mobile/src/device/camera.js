import { Directory, File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { Linking, Platform } from "react-native";
import { compressPhoto } from "./compressPhoto.js";
import { cameraDenied, openCamera, openLibrary, refuseUnreadable, urisOf } from "./picker.js";

const ANDROID_10 = 29;
const WRITE_ONLY = true;

/** Before Android 10 the picker opens the camera only with leave to write to storage as well. */
async function mayUseCamera() {
  if (!(await requestCameraPermissionsAsync()).granted) return false;
  const needsStorage = Platform.OS === "android" && Platform.Version < ANDROID_10;
  return !needsStorage || (await requestMediaLibraryPermissionsAsync(WRITE_ONLY)).granted;
}

function cachedBy(library) {
  const folder = new Directory(Paths.cache, library);
  return folder.exists ? folder.list() : [];
}

/** The system may kill the app behind the picker, so it opens only once the draft is `saved`. */
export const camera = {
  async prepare() {},

  async take(saved) {
    if (!(await mayUseCamera())) throw cameraDenied();
    await saved;
    return openCamera();
  },

  async choose(room, saved) {
    await saved;
    return openLibrary(room);
  },

  /**
   * What was picked before a kill. The picker holds a result only in memory, which outlives the
   * app's screen but not its process. The camera has by then written the photo to a file that the
   * picker made for it, and which stays empty if the driver backed out.
   */
  async leftovers() {
    const inMemory = urisOf(await getPendingResultAsync());
    if (inMemory.length > 0) return inMemory;
    return cachedBy("ImagePicker")
      .filter((file) => file.size > 0)
      .map((file) => file.uri);
  },

  compress: (uri) => compressPhoto(uri).catch(refuseUnreadable),

  discard: async (uri) => new File(uri).delete(),

  async emptyCache() {
    for (const file of ["ImagePicker", "ImageManipulator"].flatMap(cachedBy)) file.delete();
  },

  /** Resolves to directions for the user where the settings cannot be opened for them. */
  async openSettings() {
    await Linking.openSettings();
    return null;
  },
};
