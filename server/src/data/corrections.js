// A record and its corrections are a chain. `originalId` names the first record of the chain, and is
// null on that record itself.

/** Whether the row that the query calls `alias` is the first of a chain. */
export const isCorrected = (eb, table, alias = table) =>
  eb.exists(
    eb
      .selectFrom(`${table} as correction`)
      .select("correction.originalId")
      .whereRef("correction.originalId", "=", `${alias}.id`),
  );

/** `rows`, each with its `corrected` flag, and the rest of their chains, in order of `time`. */
export async function withWholeChains(db, rows, { table, columns, time }) {
  const isChained = (row) => row.corrected || row.originalId;
  const ids = rows.filter(isChained).map((row) => row.originalId ?? row.id);
  if (ids.length === 0) return rows;
  const chains = await db
    .selectFrom(table)
    .select(columns)
    .where((eb) => eb.or([eb("id", "in", ids), eb("originalId", "in", ids)]))
    .orderBy("receivedAt")
    .execute();
  return [...rows.filter((row) => !isChained(row)), ...chains].sort(
    (a, b) => (a[time] > b[time]) - (a[time] < b[time]),
  );
}
