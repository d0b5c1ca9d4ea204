import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { isSqliteFile } from "../database/location.js";
import { SetupError } from "../errors.js";
import { secureRestored } from "../services/restore.js";
import { withContext } from "./database.js";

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

/** Writes one moment of `source` to `target`, whole or not at all. `finish` may change the copy first. */
async function copy(source, target, finish) {
  const partial = `${target}.${process.pid}.partial`;
  mkdirSync(path.dirname(target), { recursive: true, mode: 0o700 });
  try {
    closeSync(openSync(partial, "w", 0o600));
    // Unlike SQLite's backup API, this does not start again each time that the server writes.
    withSqlite(source.file, source.options, (opened) =>
      opened.prepare("vacuum into ?").run(partial),
    );
    const result = await finish?.(partial);
    syncToDisk(partial, "r+");
    renameSync(partial, target);
    if (process.platform !== "win32") syncToDisk(path.dirname(target), "r");
    return result;
  } finally {
    rmSync(partial, { force: true });
  }
}

export async function backup({ database }, file, { force }) {
  requireSqlite(database, "pg_dump");
  const target = path.resolve(file);
  if (target.startsWith(database) && /^(-wal|-shm)?$/.test(target.slice(database.length))) {
    throw new SetupError("That is the database itself. Name another file.");
  }
  if (existsSync(target) && !force) throw new SetupError(`${target} exists. --force replaces it.`);
  await copy({ file: database }, target);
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

/** The users of the database that is about to be replaced, or null if it is too damaged to say. */
function readUsers(database) {
  try {
    return withSqlite(database, {}, (current) => current.prepare("select * from users").all());
  } catch (error) {
    if (isDamage(error) || /no such table/.test(error.message)) return null;
    throw error;
  }
}

const secure = (settings, laterUsers) =>
  withContext(settings, {}, (context) => secureRestored(context, laterUsers ?? []));

function printAdmins(fleets, laterUsers) {
  console.log(
    laterUsers
      ? "Deactivations, demotions and password changes made since the backup are kept."
      : "Deactivations, demotions and password changes made since the backup are undone: make them again.",
  );
  console.log("Everyone must sign in again. These admins can:");
  for (const { name, admins } of fleets) {
    for (const admin of admins) console.log(`  ${name}: ${admin.name} <${admin.email}>`);
  }
}

export async function restore({ database }, file, { force }) {
  requireSqlite(database, "pg_restore, then `tih restored`,");
  const replaces = existsSync(database);
  if (replaces) {
    if (!force) throw new SetupError(`${database} holds data already. --force replaces it.`);
    checkNotInUse(database);
  }
  const source = { file: path.resolve(file), options: { readonly: true } };
  if (!withSqlite(source.file, source.options, isWholeBackup)) {
    throw new SetupError(`${file} is not a whole backup made by tih.`);
  }
  const laterUsers = replaces ? readUsers(database) : null;
  // The copy is made safe before it takes the database's place, so no crash leaves old tokens good.
  const fleets = await copy(source, database, async (partial) => {
    const secured = await secure({ database: partial }, laterUsers);
    setAside(database);
    return secured;
  });
  console.log(`Restored to ${database}`);
  printAdmins(fleets, laterUsers);
}

/** For a database that another tool has restored. */
export const restored = async (settings) => printAdmins(await secure(settings, null), null);
