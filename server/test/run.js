import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import path from "node:path";
import { startPostgres } from "./support/postgres.js";

// api/ runs on both databases; the other two folders say which one they need.

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(import.meta.dirname, folder))
      .filter((file) => file.endsWith(".test.js"))
      .map((file) => path.join(import.meta.dirname, folder, file)),
  );

async function pass(title, files, postgresUrl = "") {
  console.log(`\nServer tests on ${title}`);
  const child = spawn(
    process.execPath,
    ["--test", "--test-reporter=spec", ...process.argv.slice(2), ...files],
    {
      env: { ...process.env, TIH_TEST_POSTGRES: postgresUrl },
      stdio: "inherit",
    },
  );
  const [code] = await once(child, "exit");
  if (code !== 0) process.exitCode = 1;
}

const postgres = await startPostgres();
process.on("exit", postgres.remove);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(1));

await pass("SQLite", testsIn("api", "sqlite"));
await pass("PostgreSQL", testsIn("api", "postgres"), postgres.url);
