import { searchable, searchTerms } from "@tih/rules";
import { sql } from "kysely";

/** What a row keeps in its `search` column. */
export const searchText = (...parts) => searchable(parts.filter(Boolean).join(" "));

export { sortKey } from "@tih/rules";

/** Whether a text matches a pattern of `searchTerms`. SQLite is given this function as it opens. */
const matches = (text, pattern) => sql`textregexeq(${text}, ${pattern})`;

/**
 * Keeps the rows whose `search` column holds every word that was typed. `otherwise(pattern)(eb)` is
 * a condition under which a row counts as holding a word anyway.
 */
export const whereWords = (query, typed = "", otherwise) =>
  searchTerms(typed).reduce((narrowed, { pattern, characters }) => {
    // LIKE is many times faster, and spares the pattern most rows.
    const outline = `%${characters.map((it) => it.replace(/[!%_]/, "!$&")).join("%")}%`;
    const holds = sql`(search like ${outline} escape '!' and ${matches(sql.ref("search"), pattern)})`;
    return narrowed.where((eb) => (otherwise ? eb.or([holds, otherwise(pattern)(eb)]) : holds));
  }, query);

/** A query for the ids of the vehicles that have changed plates, one of which matches `pattern`. */
export const replatedVehicles = (db, fleetId, pattern) =>
  db
    .selectFrom("vehicles")
    .select("id")
    .where("fleetId", "=", fleetId)
    .where("formerPlates", "!=", "")
    .where(matches(sql`lower(plate || ' ' || "formerPlates")`, pattern));
