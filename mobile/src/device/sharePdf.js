import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// Letter paper in points. iOS takes its margins from here, Android from the page's own CSS.
const LETTER = { width: 612, height: 792, margins: { top: 43, right: 43, bottom: 43, left: 43 } };

export async function sharePdf(html, title) {
  const { uri } = await printToFileAsync({ html, ...LETTER });
  const named = new File(Paths.cache, `${title.replace(/[^\w-]+/g, " ").trim()}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: title,
  });
}
