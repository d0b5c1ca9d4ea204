import * as z from "zod";
import { date, list, time } from "./common.js";
import { fleet } from "./fleets.js";
import { driverRecords } from "./hours.js";
import { inspection } from "./inspections.js";

import { vehicle } from "./vehicles.js";

export const report = z.object({
  fleet,
  from: date,
  to: date,
  generatedAt: time,
  vehicles: list(vehicle),
  inspections: list(inspection),
  drivers: list(driverRecords),
});
