import * as z from "zod";
import { MOST_AXLES } from "../equipment/choices.js";
import { parseOdometer } from "../inspection/odometer.js";
import { LIMITS } from "../limits.js";
import { UNIT_TYPES } from "../units.js";
import { airTestSchema } from "./airTest.js";
import { equipmentSchema, odometerUnit } from "./equipment.js";
import * as field from "./fields.js";
import { photoMarks, signature } from "./strokes.js";

const kind = field.oneOf(["pre", "post"], "The kind");
const location = field.requiredText(LIMITS.locationChars, "The place");
const name = field.requiredText(LIMITS.nameChars, "The name");

const AXLE_RANGE = `The axle must be a whole number from 1 to ${MOST_AXLES}.`;

const position = z.object({
  side: field.oneOf(["left", "right"], "The side").optional(),
  axle: z.int(AXLE_RANGE).min(1, AXLE_RANGE).max(MOST_AXLES, AXLE_RANGE).optional(),
  wheel: field.oneOf(["inner", "outer"], "The wheel").optional(),
  lamp: field.requiredText(40, "The lamp").optional(),
});

const defect = z.object({
  id: field.uuid,
  vehicleId: field.reference,
  itemCode: z.int(),
  defectId: field.reference,
  position: position.nullish(),
  note: field.text(LIMITS.noteChars, "The note").default(""),
  photoIds: z
    .array(field.uuid)
    .max(LIMITS.photosPerDefect, `A defect can have at most ${LIMITS.photosPerDefect} photos.`)
    .default([]),
  photoMarks: photoMarks.optional(),
  continuesDefectId: field.uuid.nullish(),
});

const unitAtSigning = z.object({
  id: field.reference,
  type: field.oneOf(UNIT_TYPES, "The type").optional(),
  unitNumber: field.text(LIMITS.nameChars, "The unit number").optional(),
  plate: field.plate.optional(),
  jurisdiction: field.jurisdiction.optional(),
  equipment: equipmentSchema.optional(),
});

/** The shape of a signed inspection. `sealInspection` checks it against the checklist. */
export const inspectionSchema = z.object({
  id: field.uuid,
  driverId: field.reference.optional(),
  driverName: name.optional(),
  operatorName: name.optional(),
  checklistVersion: z.int().min(1).default(1),
  vehicleId: field.reference,
  trailerIds: z
    .array(field.reference)
    .max(LIMITS.trailers, `One report covers at most ${LIMITS.trailers} trailers.`)
    .default([]),
  units: z
    .array(unitAtSigning)
    .max(LIMITS.trailers + 1)
    .optional(),
  kind,
  odometerKm: z.int("The odometer must be in whole km.").min(0).max(LIMITS.odometerKm).nullable(),
  odometerUnit: odometerUnit.optional(),
  location,
  startedAt: field.timestamp,
  signedAt: field.timestamp,
  remarks: field.text(LIMITS.remarksChars, "The remarks").default(""),
  results: z
    .array(z.object({ itemCode: z.int(), ok: z.boolean(), notFitted: z.boolean().optional() }))
    .max(200),
  defects: z.array(defect).max(LIMITS.defectsPerInspection).default([]),
  airTest: airTestSchema.optional(),
  signature,
});

/** A defect found after signing. `sealRoadDefect` checks it against its report. */
export const roadDefectSchema = defect.extend({
  driverId: field.reference.optional(),
  inspectionId: field.uuid,
  foundAt: field.timestamp,
  // On a trailer that the report does not name: dropped before signing, or hooked since.
  offReport: z.boolean().optional(),
});

export const repairSchema = z.object({
  state: z.literal("repaired", 'The state can only become "repaired".'),
  repairNote: field.requiredText(LIMITS.noteChars, "The repair note"),
  // When the admin marked it, for a repair that waited in the queue.
  repairedAt: field.timestamp.optional(),
});

const typedOdometer = (unit) =>
  z.string().transform((typed, context) => {
    const { km, problem } = parseOdometer(typed, unit);
    if (problem) context.addIssue(problem);
    return km;
  });

/** What the driver types before the walk-around. A trailer has no odometer. */
export const startFormSchema = (hasOdometer, unit) =>
  z.object({
    kind,
    location,
    odometerKm: hasOdometer ? typedOdometer(unit) : z.transform(() => null),
  });
