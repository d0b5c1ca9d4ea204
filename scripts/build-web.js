import { join, resolve } from "node:path";
import { exportWeb } from "./export-web.js";
import { announce, ROOT, unlessFresh } from "./run.js";

// Builds the browser app if its sources have changed, into mobile/dist or else TIH_WEB_ROOT.

const folder = resolve(process.env.TIH_WEB_ROOT ?? join(ROOT, "mobile/dist"));
const SOURCES = [
  "mobile/app.json",
  "mobile/assets",
  "mobile/index.js",
  "mobile/metro.config.cjs",
  "mobile/public",
  "mobile/src",
  "package-lock.json",
  "rules/data",
  "rules/src",
  "scripts/export-web.js",
];

await unlessFresh(join(folder, ".built"), SOURCES, () => {
  announce("Building the browser app");
  // The cache of 0.1.0 has the default name, by which reloadOldTabs.js knows it.
  const worker = { cacheId: "tih", importScripts: ["/reloadOldTabs.js"] };
  return exportWeb(join(ROOT, "mobile"), folder, worker);
});
