import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import path from "node:path";
import { openContext } from "../context.js";
import { isSqliteFile } from "../database/location.js";
import { SetupError } from "../errors.js";

// SQLite gives its journal files the mode of the database.
function createPrivateFile(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) closeSync(openSync(file, "a", 0o600));
}

function causeOf({ message, code }) {
  if (/^corrupted migrations/.test(message)) return "a newer release of tih has upgraded it";
  if (/^Could not locate the bindings file/.test(message)) {
    return "SQLite was not built. Install tih again, and allow the install script of better-sqlite3 as docs/server.md shows";
  }
  return message || code;
}

/** Opens the database of the settings. Without `create`, a SQLite file must be there already. */
export async function openFromSettings({ database }, { create = false } = {}) {
  const isFile = isSqliteFile(database);
  if (isFile && !create && !existsSync(database)) {
    throw new SetupError(`There is no database at ${database}. Check TIH_DATA.`);
  }
  try {
    if (isFile) createPrivateFile(database);
    const onLostConnection = (error) => console.error(`tih: lost a connection: ${error.message}`);
    return await openContext({ database, onLostConnection });
  } catch (error) {
    const which = isFile ? `${database} (TIH_DATA)` : "the database at DATABASE_URL";
    throw new SetupError(`Cannot open ${which}: ${causeOf(error)}`);
  }
}

export async function withContext(settings, options, work) {
  const context = await openFromSettings(settings, options);
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}
