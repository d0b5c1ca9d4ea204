import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { ESLint } from "eslint";

const eslint = new ESLint({ cwd: join(import.meta.dirname, "../../..") });

const SOURCE = `export const uses = (list, map, z) => [
  list.toSorted(),
  Object.groupBy(list, String),
  map.values().filter(Boolean),
  new Set().union(map),
  Object.values(map).filter(Boolean),
  z.union(list),
];`;

for (const [folder, lines] of [
  ["rules/src", [2, 3, 4, 5]],
  ["mobile/src", [2, 3, 4, 5]],
  ["server/src", []],
]) {
  test(`in ${folder}, ESLint refuses ${lines.length} uses of what Hermes lacks`, async () => {
    const [{ messages }] = await eslint.lintText(SOURCE, { filePath: `${folder}/sample.js` });
    assert.deepEqual(
      messages.map(({ line }) => line),
      lines,
    );
  });
}
