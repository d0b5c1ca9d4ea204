import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";
import { startPostgres } from "./support/postgres.js";

// api/ runs on both databases; the other two folders say which one they need.

const TOGETHER = path.join(import.meta.dirname, "../../scripts/test-together.js");

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(import.meta.dirname, folder))
      .filter((file) => file.endsWith(".test.js"))
      .map((file) => path.join(import.meta.dirname, folder, file)),
  );

async function pass(title, files, postgresUrl = "") {
  const child = spawn(process.execPath, ["--test-reporter=spec", TOGETHER, ...files], {
    env: { ...process.env, TIH_TEST_POSTGRES: postgresUrl },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const [output, [code]] = await Promise.all([text(child.stdout), once(child, "close")]);
  console.log(`\nServer tests on ${title}\n${output}`);
  if (code !== 0) process.exitCode = 1;
}

const postgres = await startPostgres();
process.on("exit", postgres.remove);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(1));

await Promise.all([
  pass("SQLite", testsIn("api", "sqlite")),
  pass("PostgreSQL", testsIn("api", "postgres"), postgres.url),
]);
