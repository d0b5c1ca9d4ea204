import * as z from "zod";
import { date, list, time } from "./common.js";
import { defectHistory } from "./defects.js";
import { exception } from "./exceptions.js";
import { fleet } from "./fleets.js";
import { driverRecords } from "./hours.js";
import { inspection } from "./inspections.js";

import { vehicle } from "./vehicles.js";

export const report = z.object({
  fleet,
  from: date,
  to: date,
  part: z.enum(["own", "rest"]).optional(),
  generatedAt: time,
  vehicles: list(vehicle),
  inspections: list(inspection),
  defects: list(defectHistory),
  exceptions: list(exception),
  drivers: list(driverRecords),
});
