// A database's location is a PostgreSQL URL, the path of a SQLite file, or ":memory:".

export const isPostgresUrl = (location) => /^postgres(ql)?:\/\//.test(location);

export const isSqliteFile = (location) => location !== ":memory:" && !isPostgresUrl(location);
