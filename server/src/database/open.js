import { Kysely, Migrator } from "kysely";
import { migrations } from "../migrations/index.js";
import { isPostgresUrl } from "./location.js";
import { postgresDialect } from "./postgres.js";
import { sqliteDialect } from "./sqlite.js";

export const connect = (location, onLostConnection = console.error) =>
  new Kysely({
    dialect: isPostgresUrl(location)
      ? postgresDialect(location, onLostConnection)
      : sqliteDialect(location),
  });

/** Connects, and brings the schema up to date. */
export async function openDatabase(location, onLostConnection) {
  const db = connect(location, onLostConnection);
  const engine = isPostgresUrl(location) ? "postgres" : "sqlite";
  const provider = { getMigrations: async () => migrations(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
