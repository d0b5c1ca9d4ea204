import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** Lets the user pick a file: `{name, size, base64()}`, or null if they cancel. */
export async function pickRosterFile() {
  // Android's file providers disagree on the type of a CSV file, so every file is offered.
  const { assets } = await getDocumentAsync({ type: "*/*" });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, base64: () => file.base64() };
}
