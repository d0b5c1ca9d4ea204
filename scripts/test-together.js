import assert from "node:assert/strict";
import { relative } from "node:path";
import { beforeEach, describe, test } from "node:test";
import { pathToFileURL } from "node:url";

// Runs the test files that it is given in one process, each as a suite. `node --test` starts a
// process for each file, and loading the server takes longer than most files' tests do.

const files = process.argv.slice(2);
const notRun = new Set(files);

for (const file of files) {
  describe(relative(".", file), () => {
    beforeEach(() => notRun.delete(file));
    return import(pathToFileURL(file));
  });
}

// Files that share a module with a top-level await lose their tests without a word.
test("every file ran its tests", () => assert.deepEqual([...notRun], []));
