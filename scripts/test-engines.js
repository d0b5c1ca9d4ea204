import { installPackages, run } from "./run.js";

// The core job in Firefox and WebKit. It is outside `npm test` for the size of the downloads.

installPackages();
// Imported now, because it needs those packages.
const { FOR_ENGINES, installSystemPackages } = await import("./system-packages.js");
installSystemPackages(FOR_ENGINES);
run("node", ["scripts/build-web.js"]);
run("node", ["--test", "--test-reporter=spec", "e2e/engines/coreJob.js"]);
