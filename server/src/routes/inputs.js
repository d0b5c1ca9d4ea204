import * as fields from "@tih/rules/fields";
import * as z from "zod";

/** An id in a path. Ids are stored in lower case, and iOS writes UUIDs in upper case. */
export const pathId = fields.reference.toLowerCase();

export const idParams = z.object({ id: pathId });

export const flag = z.stringbool("Give true or false.");

export const day = fields.date.refine(
  (date) => date >= "1970" && date < "9000",
  "This date is out of range.",
);

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

/** A query string, in which a parameter that is left blank counts as absent. */
export const queryOf = (schema) => z.preprocess(withoutBlanks, schema);

export const pageSize = z.coerce.number().int().min(1).max(200).default(50);

/** The query of a paged list, with its optional `filters`. */
export const listQuery = (filters = {}) =>
  queryOf(
    z
      .object({ ...filters, after: z.string().max(4000) })
      .partial()
      .extend({ limit: pageSize }),
  );

export const searchWords = fields.text(100, "The search");
