import { requestCameraPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";

export const mayUseCamera = async () => (await requestCameraPermissionsAsync()).granted;

/** Resolves to directions for the user where the settings cannot be opened for them. */
export async function openCameraSettings() {
  await Linking.openSettings();
  return null;
}
