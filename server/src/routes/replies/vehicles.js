import { equipmentSchema } from "@tih/rules";
import * as z from "zod";
import { count, list, text } from "./common.js";

export const unit = z.object({
  id: text,
  type: text,
  unitNumber: text,
  plate: text,
  jurisdiction: text,
  equipment: equipmentSchema.optional(),
});

export const vehicle = unit.extend({
  fleetId: text,
  vin: text,
  formerPlates: list(text),
  active: z.boolean(),
  openMajorCount: count,
});
