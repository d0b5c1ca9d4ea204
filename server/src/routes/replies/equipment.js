import { equipmentSchema } from "@tih/rules";
import * as z from "zod";
import { list, text, time } from "./common.js";
import { unit } from "./vehicles.js";

const answer = z.object({
  id: text,
  vehicleId: text,
  type: text,
  equipment: equipmentSchema,
  at: time,
  byAdmin: z.boolean(),
});

/** A download's lists: the answer that holds for each unit, and the caller's own recent answers. */
export const equipmentLists = {
  equipment: list(answer),
  unitEquipment: list(answer.extend({ unit, driverId: text, receivedAt: time })),
};
