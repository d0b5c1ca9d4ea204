import { Linking, Platform } from "react-native";

/** Opens the phone's own messages with a text ready to send. Rejects if the device has none. */
export function composeText(number, body) {
  const digits = number.replace(/(,|x|ext).*/i, "").replace(/[^\d+]/g, "");
  const separator = Platform.OS === "ios" ? "&" : "?";
  return Linking.openURL(`sms:${digits}${separator}body=${encodeURIComponent(body)}`);
}
