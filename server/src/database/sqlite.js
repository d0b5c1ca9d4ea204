import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import { LruMap } from "toad-cache";

function connect(file) {
  const database = new Database(file, { timeout: 10_000 });
  database.pragma("journal_mode = WAL");
  // WAL's default, NORMAL, can lose the last commits in a power cut. macOS also needs fullfsync.
  database.pragma("synchronous = FULL");
  database.pragma("fullfsync = ON");
  // A checkpoint writes each page once, however many commits touched it, so fewer cost less.
  database.pragma("wal_autocheckpoint = 8000");
  // SQLite's own default. Each commit and each reader after it walks the cache, so a large one slows both.
  database.pragma("cache_size = -2000");
  // Or else a large statement copies each page that it changes to a temporary file.
  database.pragma("temp_store = MEMORY");
  database.pragma("foreign_keys = ON");
  // What is erased must not linger in free pages.
  database.pragma("secure_delete = ON");

  // The function behind PostgreSQL's "~", so that one query searches on both.
  const patterns = new LruMap(100);
  database.function("textregexeq", { deterministic: true }, (text, source) => {
    let pattern = patterns.get(source);
    if (!pattern) patterns.set(source, (pattern = new RegExp(source)));
    return Number(pattern.test(text));
  });

  // Kysely prepares a statement for each query, which costs more than running it.
  const statements = new LruMap(500);
  const prepare = database.prepare.bind(database);
  database.prepare = (sql) => {
    let statement = statements.get(sql);
    if (!statement) statements.set(sql, (statement = prepare(sql)));
    return statement;
  };
  return database;
}

class WriteLockingDriver extends SqliteDriver {
  // A plain "begin" fails at its first write if another connection has written since it read.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file) {
  const config = { database: connect(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockingDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
