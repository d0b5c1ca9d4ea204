import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { fileToShare } from "./sharedFiles.js";

// Letter paper in points. iOS takes its margins from here, Android from the page's own CSS.
const LETTER = { width: 612, height: 792, margins: { top: 43, right: 43, bottom: 43, left: 43 } };

export async function sharePdf(html, title) {
  const { uri } = await printToFileAsync({ html, ...LETTER });
  const named = await fileToShare(title, "pdf");
  await new File(uri).move(named);
  await shareAsync(named.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: title,
  });
}
