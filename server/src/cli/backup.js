import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { isSqliteFile } from "../database/location.js";
import { SetupError } from "../errors.js";

function requireSqlite(database, tool) {
  if (!isSqliteFile(database))
    throw new SetupError(`DATABASE_URL is set: use ${tool} for PostgreSQL.`);
}

function withSqlite(file, options, work) {
  if (!existsSync(file)) throw new SetupError(`There is no database at ${file}.`);
  const database = new Database(file, options);
  try {
    return work(database);
  } finally {
    database.close();
  }
}

function syncToDisk(file, flags) {
  const descriptor = openSync(file, flags);
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** Writes one moment of `source` to `target`, whole or not at all. */
function copy(source, target, beforeRename) {
  const partial = `${target}.${process.pid}.partial`;
  mkdirSync(path.dirname(target), { recursive: true, mode: 0o700 });
  try {
    closeSync(openSync(partial, "w", 0o600));
    // Unlike SQLite's backup API, this does not start again each time that the server writes.
    source.prepare("vacuum into ?").run(partial);
    syncToDisk(partial, "r+");
    beforeRename?.();
    renameSync(partial, target);
    if (process.platform !== "win32") syncToDisk(path.dirname(target), "r");
  } finally {
    rmSync(partial, { force: true });
  }
}

export function backup({ database }, file, { force }) {
  requireSqlite(database, "pg_dump");
  const target = path.resolve(file);
  if (target.startsWith(database) && /^(-wal|-shm)?$/.test(target.slice(database.length))) {
    throw new SetupError("That is the database itself. Name another file.");
  }
  if (existsSync(target) && !force) throw new SetupError(`${target} exists. --force replaces it.`);
  withSqlite(database, {}, (source) => copy(source, target));
  console.log(`Backed up to ${target}`);
}

const isDamage = ({ code }) => /^SQLITE_(NOTADB|CORRUPT)/.test(code);

function isWholeBackup(source) {
  try {
    const hasRecords = source
      .prepare("select 1 from sqlite_schema where name = 'inspections'")
      .get();
    return hasRecords && source.pragma("quick_check", { simple: true }) === "ok";
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

function checkNotInUse(database) {
  try {
    withSqlite(database, { timeout: 0 }, (current) => {
      current.pragma("locking_mode = exclusive");
      current.exec("begin exclusive; commit");
    });
  } catch (error) {
    if (error.code === "SQLITE_BUSY")
      throw new SetupError("The database is in use. Stop the server.");
    // Damage is a reason to restore.
    if (!isDamage(error)) throw error;
  }
}

/** A journal that stayed behind would be played into the restored database. */
function setAside(database) {
  const kept = `${database}.replaced-${Date.now()}`;
  const present = ["", "-wal", "-shm"].filter((suffix) => existsSync(database + suffix));
  for (const suffix of present) renameSync(database + suffix, kept + suffix);
  if (present.includes("")) console.log(`The data that was there is kept as ${kept}`);
}

export function restore({ database }, file, { force }) {
  requireSqlite(database, "pg_restore");
  if (existsSync(database)) {
    if (!force) throw new SetupError(`${database} holds data already. --force replaces it.`);
    checkNotInUse(database);
  }
  withSqlite(path.resolve(file), { readonly: true }, (source) => {
    if (!isWholeBackup(source)) throw new SetupError(`${file} is not a whole backup made by tih.`);
    copy(source, database, () => setAside(database));
  });
  console.log(`Restored to ${database}`);
}
