import * as z from "zod";

// The shapes of the replies, for the OpenAPI document. The tests hold real replies against them.

const text = z.string();
const time = z.string().meta({ format: "date-time" });
const date = z.string().meta({ format: "date" });
const count = z.int().min(0);
const list = z.array;

export const page = (item) => z.object({ items: list(item), next: text.nullable() });

export const nothing = { type: "null", description: "Done" };

export const file = (type) => ({
  description: "The image",
  content: { [type]: { schema: { type: "string", format: "binary" } } },
});

export const errorReply = z.object({
  code: text,
  message: text,
  field: text.optional(),
  id: text.optional(),
  retryAfterSeconds: count.optional(),
});

export const stored = z.looseObject({ id: text });

export const fleet = z.object({
  id: text,
  name: text,
  subscriptionStatus: text,
  timezone: text,
  dispatchPhone: text.nullable(),
});

export const user = z.object({
  id: text,
  fleetId: text,
  role: text,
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

export const userWithPassword = user.extend({ temporaryPassword: text });

export const session = z.object({ accessToken: text, refreshToken: text, user, fleet });

const unit = z.object({ id: text, type: text, unitNumber: text, plate: text, jurisdiction: text });

export const vehicle = unit.extend({
  fleetId: text,
  vin: text,
  active: z.boolean(),
  openMajorCount: count,
});

const openDefect = z.object({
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

const hoursRecords = (shape) =>
  list(z.object({ id: text, driverId: text, ...shape, receivedAt: time }));

const hours = {
  dutyEvents: hoursRecords({
    status: text,
    at: time,
    location: text,
    editedFrom: text.nullable(),
    recordedAt: time,
    late: z.boolean(),
    note: text,
  }),
  shiftPunches: hoursRecords({ inAt: time, outAt: time.nullable(), addedAt: time.nullable() }),
  dayCertifications: hoursRecords({ date, certifiedAt: time }),
  priorHours: hoursRecords({ recordedAt: time, days: list(z.object({ date, onDutyMin: count })) }),
};

const checklist = list(z.looseObject({ code: count, section: text, title: text }));

export const bootstrap = z.object({
  checklistVersion: count,
  checklist,
  busChecklist: checklist,
  user,
  fleet,
  vehicles: list(vehicle.extend({ lastOdometer: z.object({ km: count, at: time }).nullable() })),
  openDefects: list(openDefect),
  inspections: list(inspection),
  ...hours,
  serverTime: time,
});

const drivers = (shape) => list(z.object({ id: text, name: text, ...shape }));

export const dashboard = z.object({
  date,
  counts: z.object({ noInspection: count, openMajor: count, openMinor: count, overHours: count }),
  noInspection: drivers({ workedToday: z.boolean(), lastInspectionAt: time.nullable() }),
  overHours: drivers({
    violationsToday: list(text),
    exceeded: list(text),
    drivingRemainingMin: count,
  }),
  pendingDeletionRequests: count,
});

export const report = z.object({
  fleet,
  from: date,
  to: date,
  generatedAt: time,
  vehicles: list(vehicle),
  inspections: list(inspection),
  drivers: list(z.object({ user, ...hours })),
});

export const deletionRequest = z.object({
  id: text,
  userId: text,
  userName: text,
  requestedAt: time,
  completedAt: time.nullable(),
  inspectionsErasedBy: date.nullable(),
  hoursErasedBy: date.nullable(),
  repairsErasedBy: date.nullable(),
  openDefects: count,
});
