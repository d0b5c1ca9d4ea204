import * as z from "zod";
import { count, list, text, time } from "./common.js";
import { unit } from "./vehicles.js";

export const openDefect = z.object({
  id: text,
  vehicleId: text,
  unit,
  itemCode: count,
  itemTitle: text,
  defectId: text,
  text,
  severity: z.enum(["minor", "major"]),
  warning: text.nullable(),
  note: text,
  foundAt: time,
  state: z.enum(["open", "repaired"]),
});

export const defect = openDefect.extend({
  inspectionId: text,
  alertId: text,
  continuesDefectId: text.nullable(),
  onRoad: z.boolean(),
  photoIds: list(text),
  photoUris: list(text),
  driverId: text,
  driverName: text,
  receivedAt: time,
  repairedAt: time.nullable(),
  repairNote: text.nullable(),
  repairedBy: text.nullable(),
  repairedByName: text.nullable(),
});

export const alert = defect.extend({ timesReported: count });
