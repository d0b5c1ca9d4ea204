import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

/** The path of a program with one of these names. */
export const findProgram = (...names) =>
  process.env.PATH.split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));

/** The headless shell has no window or toolbar to build, and opens a profile in half the time. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  findProgram("chromium-headless-shell") ??
  findProgram("chromium", "chromium-browser", "google-chrome");

export const findFirefox = () => findProgram("firefox-esr", "firefox");

function launchOptions() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
  return { executablePath, args: ["--disable-quic"] };
}

export const launchBrowser = () => chromium.launch(launchOptions());

/** A browser whose profile stays in `folder`. */
export const launchProfile = (folder, options) =>
  chromium.launchPersistentContext(folder, { ...launchOptions(), ...options });
