import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { freePort } from "./process.js";

const DEBIAN_HOME = "/usr/lib/postgresql";

export function findBinaries() {
  const onPath = process.env.PATH.split(path.delimiter);
  const has = (program) => (folder) => existsSync(path.join(folder, program));
  const configured = onPath.some(has("pg_config"))
    ? [execFileSync("pg_config", ["--bindir"], { encoding: "utf8" }).trim()]
    : [];
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const debian = versions.map((version) => path.join(DEBIAN_HOME, version, "bin"));
  return [...configured, ...onPath, ...debian].find(has("initdb"));
}

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = (flag) => Number(execFileSync("id", [flag, "postgres"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

/** A PostgreSQL of the tests' own, in a temporary folder: `{url, start, stop, remove}`. */
export async function startPostgres() {
  const binaries = findBinaries();
  if (!binaries)
    throw new Error("PostgreSQL's initdb was not found. Install the postgresql package.");
  const user = owner();
  const folder = mkdtempSync(path.join(tmpdir(), "tih-postgres-"));
  chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(path.join(binaries, program), ["-D", "data", ...args], { ...user, cwd: folder });

  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k '' -c max_connections=200`;
  const start = () => run("pg_ctl", "start", "--wait", "--log", "log", "-o", settings);
  const stop = () => run("pg_ctl", "stop", "--wait", "--mode", "immediate");
  run("initdb", "--auth=trust", "--username=tih", "--encoding=UTF8", "--no-locale", "--no-sync");
  start();
  return {
    url: `postgres://tih@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      if (existsSync(path.join(folder, "data/postmaster.pid"))) stop();
      rmSync(folder, { recursive: true });
    },
  };
}

/** The URL of a new, empty database on the server at `serverUrl`. */
export async function createPostgresDatabase(serverUrl) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, serverUrl).href;
}
