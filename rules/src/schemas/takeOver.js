import * as z from "zod";
import { LIMITS } from "../limits.js";
import * as field from "./fields.js";
import { inspectionSchema } from "./inspection.js";

/** A driver's signature on another person's report, for those of its units that they take over. */
export const countersignatureSchema = inspectionSchema
  .pick({ id: true, driverId: true, driverName: true, signedAt: true, signature: true })
  .extend({
    inspectionId: field.uuid,
    unitIds: z
      .array(field.reference)
      .min(1, "Name at least one unit.")
      .max(LIMITS.trailers + 1)
      .optional(),
  });
