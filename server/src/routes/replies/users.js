import * as z from "zod";
import { text, time } from "./common.js";

export const user = z.object({
  id: text,
  fleetId: text,
  role: text,
  access: text,
  name: text,
  email: text.nullable(),
  licenceNumber: text.nullable(),
  logMode: text,
  cycle: text,
  homeTerminal: text,
  assignedVehicleId: text.nullable(),
  active: z.boolean(),
  mustChangePassword: z.boolean(),
  createdAt: time,
  closedAt: time.nullable(),
});

export const userWithPassword = user.extend({
  temporaryPassword: text,
  alreadyAdded: z.boolean().optional(),
});
