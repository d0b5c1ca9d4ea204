import * as z from "zod";
import { count, list, text, time } from "./common.js";
import { defect } from "./defects.js";
import { unit } from "./vehicles.js";

export const inspectionSummary = z.object({
  id: text,
  fleetId: text,
  driverId: text,
  driverName: text,
  operatorName: text,
  checklistVersion: count,
  schedule: count,
  vehicleId: text,
  trailerIds: list(text),
  units: list(unit),
  kind: text,
  odometerKm: count.nullable(),
  location: text,
  startedAt: time,
  signedAt: time,
  receivedAt: time,
  clockAheadMin: count,
  remarks: text,
  hasMajor: z.boolean(),
  status: z.literal("synced"),
  signatureUri: text,
  defects: list(defect),
  laterDefects: list(defect),
});

export const inspection = inspectionSummary.extend({
  results: list(z.object({ itemCode: count, ok: z.boolean(), notFitted: z.boolean().optional() })),
  signature: z.object({
    width: z.number(),
    height: z.number(),
    strokes: list(list(list(z.number()))),
  }),
});
