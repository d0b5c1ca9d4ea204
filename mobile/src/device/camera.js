import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { mayUseCamera, openCameraSettings } from "./cameraPermission";
import { compressPhoto } from "./compressPhoto";

const IMAGES = { mediaTypes: ["images"], exif: false };

function urisOf(result) {
  if (result?.code) throw new Error(`The photo could not be recovered: ${result.message}`);
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

/** Each way of getting photos resolves to their addresses: none if the user backed out. */
export const camera = {
  isAllowed: mayUseCamera,
  openSettings: openCameraSettings,
  take: async () => urisOf(await launchCameraAsync(IMAGES)),
  choose: async (selectionLimit) =>
    urisOf(
      await launchImageLibraryAsync({
        ...IMAGES,
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    ),
  recoverPending: async () => urisOf(await getPendingResultAsync()),
  async compress(uri) {
    try {
      return await compressPhoto(uri);
    } catch (cause) {
      throw new Error("This file could not be read as a photo. Try a JPEG or PNG.", { cause });
    }
  },
};
