import * as Haptics from "expo-haptics";
import { Linking, Platform } from "react-native";

export const tick = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

/** Rejects if the device cannot make calls. A comma makes the dialler pause before an extension. */
export async function call(number) {
  const url = `tel:${number.replace(/,?\s*(x|ext\.?)/i, ",").replace(/[^\d+,]/g, "")}`;
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS asks before it dials, and reports Cancel as a failure.
    const wasCancelled = Platform.OS === "ios" && (await Linking.canOpenURL(url));
    if (!wasCancelled) throw error;
  }
}
