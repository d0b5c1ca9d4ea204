import { File, Paths } from "expo-file-system";

/**
 * Deletes the PDFs and spreadsheets that were shared earlier. One cannot go as its share sheet
 * closes, because Android's other app reads it only afterwards.
 */
export async function forgetSharedFiles() {
  for (const file of Paths.cache.list()) if (/\.(pdf|csv)$/.test(file.name)) file.delete();
}

/** Where to put a file that is about to be shared. The receiver sees its name. */
export async function fileToShare(title, extension) {
  await forgetSharedFiles();
  return new File(Paths.cache, `${title.replace(/[^\w-]+/g, " ").trim()}.${extension}`);
}
