import { relative } from "node:path";
import { describe } from "node:test";
import { pathToFileURL } from "node:url";

// Runs the test files that it is given in one process, each as a suite. `node --test` starts a
// process for each file, and loading the server takes longer than most files' tests do.

for (const file of process.argv.slice(2)) {
  describe(relative(".", file), () => import(pathToFileURL(file)));
}
