import { sql } from "kysely";
import { errors } from "../errors.js";

const SEPARATOR = "\0";

const encode = (values) => Buffer.from(values.join(SEPARATOR)).toString("base64url");

function decode(cursor, length) {
  const values = Buffer.from(cursor, "base64url").toString().split(SEPARATOR);
  if (values.length !== length) {
    throw errors.invalid("after", "Give the `next` value of the page before.");
  }
  return values;
}

/** One page of a query, as `{rows, next}`. `keys` are selected text columns that order it fully. */
export async function readPage(query, { keys, direction }, { after, limit }) {
  let paged = keys.reduce((ordered, key) => ordered.orderBy(key, direction), query);
  if (after) {
    const columns = sql.join(keys.map((key) => sql.ref(key)));
    const values = sql.join(decode(after, keys.length));
    paged = paged.where(sql`(${columns})`, direction === "asc" ? ">" : "<", sql`(${values})`);
  }
  const found = await paged.limit(limit + 1).execute();
  const rows = found.slice(0, limit);
  const next = found.length > limit ? encode(keys.map((key) => rows.at(-1)[key])) : null;
  return { rows, next };
}
