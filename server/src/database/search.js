import { searchable } from "@tih/rules";
import { sql } from "kysely";

/** What a row keeps in its `search` column. */
export const searchText = (...parts) => searchable(parts.filter(Boolean).join(" "));

/** Orders text as people do: "unit 9" before "Unit 10". */
export const sortKey = (text) =>
  searchable(text).replace(/\d+/g, (digits) => digits.padStart(10, "0"));

// Plates are stored without the dash that people type in them.
const spellings = (word) => [...new Set([word, word.replace(/(?<=\w)-(?=\w)/g, "")])];

const contains = (text) => sql`search like ${`%${text.replace(/[!%_]/g, "!$&")}%`} escape '!'`;

/** Keeps the rows whose `search` column holds every word that was typed. */
export const whereWords = (query, typed = "") =>
  searchable(typed)
    .split(/\s+/)
    .filter(Boolean)
    .reduce(
      (narrowed, word) => narrowed.where((eb) => eb.or(spellings(word).map(contains))),
      query,
    );
