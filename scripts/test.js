import { spawn } from "node:child_process";
import { once } from "node:events";
import { statSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { filesUnder, installPackages, ROOT, run, spawnOptions } from "./run.js";

// Most jobs spend part of their time waiting, so more of them run at once than there are cores.
const BROWSERS = availableParallelism();
const AT_ONCE = BROWSERS + 3;

const inMobile = (...args) => [{ command: "npx", args, cwd: join(ROOT, "mobile") }];

/** A folder's test files, dealt out to `count` jobs so that each has about as much to do. */
function nodeTests(folder, count = 1) {
  const files = filesUnder(join(ROOT, folder)).filter((file) => file.endsWith(".test.js"));
  const sizeOf = (...paths) => paths.reduce((sum, path) => sum + statSync(path).size, 0);
  const shares = Array.from({ length: count }, () => []);
  for (const file of files.sort((a, b) => sizeOf(b) - sizeOf(a))) {
    shares.sort((a, b) => sizeOf(...a) - sizeOf(...b))[0].push(file);
  }
  return shares.map((share) => ({
    command: "node",
    args: ["--test-reporter=spec", "scripts/test-together.js", ...share],
  }));
}

/** Each step's jobs, longest step first. `npm test -- rules browser` runs only those two steps. */
const STEPS = {
  browser: nodeTests("e2e", BROWSERS),
  server: [{ command: "node", args: ["server/test/run.js"] }],
  native: inMobile("jest", "--runInBand"),
  export: inMobile("expo", "export", "-p", "android", "-p", "ios", "--output-dir", ".expo/export"),
  core: nodeTests("mobile/test/core", 2),
  lint: [{ command: "npm", args: ["run", "lint"] }],
  rules: nodeTests("rules/test"),
};

/** Runs a job and says whether it passed. Its output is printed whole, so that two never mix. */
async function runJob({ name, command, args, cwd }) {
  const startedAt = Date.now();
  console.log(`== ${name} has started`);
  const child = spawn(command, args, {
    ...spawnOptions({ cwd }),
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (it) => output.push(it));
  const [code] = await once(child, "close");
  const outcome = `${code === 0 ? "passed" : "FAILED"} in ${Math.round((Date.now() - startedAt) / 1000)} s`;
  console.log(`\n${Buffer.concat(output)}\n== ${name} ${outcome}`);
  return code === 0;
}

const jobsOf = (step) =>
  STEPS[step].map((job, index, { length }) => ({
    ...job,
    name: length > 1 ? `${step} (${index + 1} of ${length})` : step,
  }));

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(", ")}.`);
  process.exit(2);
}

installPackages();
// Imported now, because it needs those packages.
(await import("./system-packages.js")).installSystemPackages();

const steps = Object.keys(STEPS).filter((name) => asked.length === 0 || asked.includes(name));
if (steps.includes("browser") || steps.includes("server")) run("node", ["scripts/build-web.js"]);

const waiting = steps.flatMap(jobsOf);
const failed = [];
async function takeJobs() {
  for (let job = waiting.shift(); job; job = waiting.shift()) {
    if (!(await runJob(job))) failed.push(job.name);
  }
}
await Promise.all(Array.from({ length: AT_ONCE }, takeJobs));
console.log(failed.length > 0 ? `\nFailed: ${failed.join(", ")}` : "\nEvery step passed.");
process.exitCode = failed.length > 0 ? 1 : 0;
