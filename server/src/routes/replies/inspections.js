import * as z from "zod";
import { arrival, count, drawing as signature, list, text, time } from "./common.js";
import { defect } from "./defects.js";
import { unit } from "./vehicles.js";

const countersignature = z.object({
  id: text,
  inspectionId: text,
  driverId: text,
  driverName: text,
  unitIds: list(text),
  signedAt: time,
  receivedAt: time,
  signature,
});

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
  arrival,
  remarks: text,
  airTest: z
    .object({ warningPsi: z.number(), buildUpSeconds: count, lossPsi: z.number(), trailers: count })
    .partial()
    .optional(),
  hasMajor: z.boolean(),
  status: z.literal("synced"),
  signatureUri: text,
  defects: list(defect),
  laterDefects: list(defect),
  countersignatures: list(countersignature.omit({ signature: true })),
});

export const inspection = inspectionSummary.extend({
  results: list(z.object({ itemCode: count, ok: z.boolean(), notFitted: z.boolean().optional() })),
  signature,
  countersignatures: list(countersignature),
});

export const takeOver = countersignature
  .pick({ id: true, inspectionId: true, driverId: true, driverName: true, signedAt: true })
  .extend({ inspectorName: text, units: list(unit) });

/** What a download holds for hand-over. */
export const handOverLists = {
  currentReports: list(z.object({ vehicleId: text, report: inspection })).optional(),
  countersignatures: list(countersignature.extend({ report: inspection })),
};
