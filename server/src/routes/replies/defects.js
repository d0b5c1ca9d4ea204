import { ACTION_KINDS } from "@tih/rules";
import * as z from "zod";
import { arrival, count, drawing, list, text, time } from "./common.js";
import { unit } from "./vehicles.js";

const kind = z.enum(Object.keys(ACTION_KINDS));

const progress = z.object({ kind, at: time, note: text }).nullable();

const place = z.object({
  id: text,
  vehicleId: text,
  unit,
  itemCode: count,
  itemTitle: text,
  defectId: text,
  position: z.object({ side: text, axle: count, wheel: text, lamp: text }).partial().optional(),
  text,
  severity: z.enum(["minor", "major"]),
});

const found = place.extend({
  warning: text.nullable(),
  note: text,
  foundAt: time,
  state: z.enum(["open", "repaired"]),
});

export const openDefect = found.extend({ fault: text, progress });

export const newRepair = place.extend({ progress });

const report = z.object({
  arrival,
  id: text,
  alertId: text,
  inspectionId: text,
  continuesDefectId: text.nullable(),
  onRoad: z.boolean(),
  foundAt: time,
  receivedAt: time,
  driverName: text,
  note: text,
});

export const defect = found.extend(report.shape).extend({
  photoIds: list(text),
  photoMarks: z.record(text, drawing).optional(),
  photoUris: list(text),
  offReport: z.boolean().optional(),
  driverId: text,
  closedAs: kind.nullable(),
  repairedAt: time.nullable(),
  repairNote: text.nullable(),
  repairedBy: text.nullable(),
  repairedByName: text.nullable(),
});

export const alert = defect.extend({ timesReported: count, progress });

export const defectAction = z.object({
  arrival,
  id: text,
  defectId: text,
  unit,
  kind,
  at: time,
  note: text,
  covers: list(text),
  seenReopenings: list(text),
  doneBy: text,
  doneAt: time.nullable(),
  odometerKm: count.nullable(),
  parts: text,
  workOrder: text,
  photoIds: list(text),
  authorId: text,
  authorName: text,
  receivedAt: time,
  closedBefore: z.object({ authorName: text, at: time }).nullable(),
});

const reportInHistory = defect.extend({ fault: text, closingId: text.optional() });

export const defectHistory = reportInHistory.extend({
  reports: list(reportInHistory),
  actions: list(defectAction.extend({ photoUris: list(text) })),
});

export const openHistory = z.object({
  id: text,
  reports: list(report),
  actions: list(defectAction),
});
