import { shareAsync } from "expo-sharing";
import { withByteOrderMark } from "./byteOrderMark.js";
import { fileToShare } from "./sharedFiles.js";

export async function shareCsv(text, name) {
  const file = await fileToShare(name, "csv");
  file.write(withByteOrderMark(text));
  await shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    dialogTitle: name,
  });
}
