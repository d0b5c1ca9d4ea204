import * as Haptics from "expo-haptics";
import { Linking } from "react-native";

export const tick = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

/** A comma makes the dialler pause before an extension. */
export const call = (number) =>
  Linking.openURL(`tel:${number.replace(/,?\s*(x|ext\.?)/i, ",").replace(/[^\d+,]/g, "")}`);
