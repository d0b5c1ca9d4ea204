import { sql } from "kysely";

// A backup and a restore of an in-memory SQLite database, in place, so that no server is restarted.

const run = async (db, statement) => (await sql.raw(statement).execute(db)).rows;

async function tablesOf(db) {
  const tables = await run(
    db,
    `select t.name, group_concat('"' || c.name || '"') as columns
     from main.sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table' group by t.name`,
  );
  return tables.map(({ name, columns }) => ({
    table: `"${name}"`,
    copy: `"kept ${name}"`,
    columns,
  }));
}

export const backUp = (db) =>
  db.transaction().execute(async (trx) => {
    for (const { table, copy, columns } of await tablesOf(trx)) {
      await run(trx, `drop table if exists temp.${copy}`);
      await run(trx, `create temp table ${copy} as select ${columns} from ${table}`);
    }
  });

export const restore = (db) =>
  db.transaction().execute(async (trx) => {
    const triggers = await run(trx, "select name, sql from sqlite_schema where type = 'trigger'");
    const tables = await tablesOf(trx);
    await run(trx, "pragma defer_foreign_keys = on");
    for (const { name } of triggers) await run(trx, `drop trigger "${name}"`);
    for (const { table } of tables) await run(trx, `delete from ${table}`);
    for (const { table, copy, columns } of tables) {
      await run(trx, `insert into ${table} (${columns}) select * from ${copy}`);
    }
    for (const trigger of triggers) await run(trx, trigger.sql);
  });
