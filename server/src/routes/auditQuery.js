import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { day, queryOf } from "./inputs.js";

const idList = z
  .string("Give the ids in one parameter, with commas between them.")
  .transform((ids) => [...new Set(ids.split(",").map((id) => id.trim()))].filter(Boolean))
  .pipe(z.array(fields.reference).min(1))
  .optional();

/** A range of the fleet's days, for the whole fleet or some drivers or vehicles, and `more`. */
export const auditQuery = (more = {}) =>
  queryOf(
    z
      .object({ from: day, to: day, driverIds: idList, vehicleIds: idList, ...more })
      .refine(({ from, to }) => from <= to, {
        path: ["to"],
        error: "The range ends before it starts.",
      })
      .refine(({ driverIds, vehicleIds }) => !driverIds || !vehicleIds, {
        path: ["vehicleIds"],
        error: "Choose drivers or vehicles, not both.",
      }),
  );
