import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { filesUnder, installPackages, ROOT, run, spawnOptions } from "./run.js";

// Two steps run side by side, so each gets half of the cores.
const SHARE = Math.ceil(availableParallelism() / 2);

const mobile = { cwd: join(ROOT, "mobile") };

const nodeTests = (folder, atOnce = SHARE) => [
  "node",
  [
    "--test",
    "--test-reporter=spec",
    `--test-concurrency=${atOnce}`,
    ...filesUnder(join(ROOT, folder)).filter((file) => file.endsWith(".test.js")),
  ],
];

/** `npm test` runs them all; `npm test -- rules browser` runs those two. The longest is first. */
const STEPS = {
  // It takes as long as all the others together, and spends some of that waiting.
  browser: nodeTests("e2e", availableParallelism()),
  lint: ["npm", ["run", "lint"]],
  rules: nodeTests("rules/test"),
  core: nodeTests("mobile/test/core"),
  server: ["node", ["server/test/run.js"]],
  native: ["npx", ["jest", `--maxWorkers=${SHARE}`], mobile],
  export: [
    "npx",
    ["expo", "export", "-p", "android", "-p", "ios", "--output-dir", ".expo/export"],
    mobile,
  ],
};

/** Runs a step and says whether it passed. Its output is printed whole, so that two never mix. */
async function runStep(name) {
  const [command, args, options] = STEPS[name];
  const startedAt = Date.now();
  console.log(`== ${name} has started`);
  const child = spawn(command, args, {
    ...spawnOptions(options),
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (it) => output.push(it));
  const [code] = await once(child, "close");
  const outcome = `${code === 0 ? "passed" : "FAILED"} in ${Math.round((Date.now() - startedAt) / 1000)} s`;
  console.log(`\n${Buffer.concat(output)}\n== ${name} ${outcome}`);
  return code === 0;
}

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(", ")}.`);
  process.exit(2);
}

installPackages();
// Imported now, because it needs those packages.
(await import("./system-packages.js")).installSystemPackages();

const waiting = Object.keys(STEPS).filter((name) => asked.length === 0 || asked.includes(name));
if (waiting.includes("browser") || waiting.includes("server"))
  run("node", ["scripts/build-web.js"]);

const failed = [];
async function takeSteps() {
  for (let name = waiting.shift(); name; name = waiting.shift()) {
    if (!(await runStep(name))) failed.push(name);
  }
}
await Promise.all([takeSteps(), takeSteps()]);
console.log(failed.length > 0 ? `\nFailed: ${failed.join(", ")}` : "\nEvery step passed.");
process.exitCode = failed.length > 0 ? 1 : 0;
