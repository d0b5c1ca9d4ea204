import { announce, installPackages, run } from "./run.js";

installPackages();
run("node", ["scripts/build-web.js"]);

announce("Starting the server with a sample fleet");
// In this process, so that Ctrl-C and SIGTERM reach the server itself.
process.argv.splice(2, 0, "serve", "--demo");
await import("../server/src/cli/tih.js");
