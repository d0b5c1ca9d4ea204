import { availableParallelism } from "node:os";
import { join } from "node:path";
import { filesUnder, installPackages, ROOT, run } from "./run.js";

const mobile = { cwd: join(ROOT, "mobile") };

function nodeTests(folder, ...flags) {
  const files = filesUnder(join(ROOT, folder)).filter((file) => file.endsWith(".test.js"));
  run("node", ["--test", "--test-reporter=spec", ...flags, ...files]);
}

function buildWeb() {
  run("node", ["scripts/build-web.js"]);
}

/** `npm test` runs them all, quickest first; `npm test -- rules browser` runs those two. */
const STEPS = {
  lint: () => run("npm", ["run", "lint"]),
  rules: () => nodeTests("rules/test"),
  core: () => nodeTests("mobile/test/core"),
  server() {
    buildWeb();
    run("node", ["server/test/run.js"]);
  },
  native: () => run("npx", ["jest"], mobile),
  export: () =>
    run(
      "npx",
      ["expo", "export", "-p", "android", "-p", "ios", "--output-dir", ".expo/export"],
      mobile,
    ),
  browser() {
    buildWeb();
    // Each file has a Chromium of its own, which keeps about two cores busy.
    nodeTests("e2e", `--test-concurrency=${Math.ceil(availableParallelism() / 2)}`);
  },
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(", ")}.`);
  process.exit(2);
}

installPackages();
// Imported now, because it needs those packages.
(await import("./system-packages.js")).installSystemPackages();

for (const name of asked.length > 0 ? asked : Object.keys(STEPS)) {
  console.log(`\n== ${name}`);
  STEPS[name]();
}
