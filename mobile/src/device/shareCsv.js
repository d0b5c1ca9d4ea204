import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { withByteOrderMark } from "./byteOrderMark.js";

export async function shareCsv(text, name) {
  const file = new File(Paths.cache, `${name}.csv`);
  file.write(withByteOrderMark(text));
  await shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    dialogTitle: name,
  });
}
