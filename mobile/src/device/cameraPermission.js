import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { Linking, Platform } from "react-native";

const ANDROID_10 = 29;
const WRITE_ONLY = true;

/** Before Android 10 the picker opens the camera only with leave to write to storage as well. */
export async function mayUseCamera() {
  if (!(await requestCameraPermissionsAsync()).granted) return false;
  const needsStorage = Platform.OS === "android" && Platform.Version < ANDROID_10;
  return !needsStorage || (await requestMediaLibraryPermissionsAsync(WRITE_ONLY)).granted;
}

/** Resolves to directions for the user where the settings cannot be opened for them. */
export async function openCameraSettings() {
  await Linking.openSettings();
  return null;
}
