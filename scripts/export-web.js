import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";
import { filesUnder, run } from "./run.js";

/** Builds an Expo project for the browser, with a service worker that starts it offline. */
export async function exportWeb(project, folder, workerOptions) {
  run("npx", ["expo", "export", "--platform", "web", "--output-dir", folder], { cwd: project });
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*.{html,js,json,css,ttf,png}"],
    // The default leaves out node_modules, where the icon font's path leads.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    swDest: join(folder, "sw.js"),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    clientsClaim: true,
    skipWaiting: true,
    ...workerOptions,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));

  for (const file of filesUnder(folder).filter((name) => /\.(js|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
}
