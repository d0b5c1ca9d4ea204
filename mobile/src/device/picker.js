import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

// What the camera's two twins share. Each way of getting photos resolves to their addresses: none
// if the user backed out.

const IMAGES = { mediaTypes: ["images"], exif: false };

export const urisOf = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

export const openCamera = async () => urisOf(await launchCameraAsync(IMAGES));

export const openLibrary = async (selectionLimit) =>
  urisOf(
    await launchImageLibraryAsync({
      ...IMAGES,
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    }),
  );

export const cameraDenied = () =>
  Object.assign(new Error("Camera access is off"), { code: "camera_denied" });

export function refuseUnreadable(cause) {
  throw new Error("This file could not be read as a photo. Try a JPEG or PNG.", { cause });
}
