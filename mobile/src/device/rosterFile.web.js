import { getDocumentAsync } from "expo-document-picker";
import { blobToDataUri } from "./dataUri.js";

export async function pickRosterFile() {
  const { assets } = await getDocumentAsync({ type: [".csv", ".tsv", ".txt"], base64: false });
  if (!assets) return null;
  const [{ name, size, file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return { name, size, base64: async () => (await blobToDataUri(file)).split(",")[1] ?? "" };
}
