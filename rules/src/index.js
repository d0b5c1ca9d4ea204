export * from "./access.js";
export * from "./checklist.js";
export { answerFor, standingAnswers, timeAfter } from "./equipment/answers.js";
export * from "./defects/index.js";
export * from "./equipment/choices.js";
export { MARK_RADIUS, rigDrawing } from "./equipment/drawing.js";
export {
  EQUIPMENT_LABELS,
  EQUIPMENT_PARTS,
  equipmentFields,
  equipmentSummary,
} from "./equipment/wording.js";
export * from "./equipment/fitted.js";
export * from "./inspection/airTest.js";
export * from "./inspection/draft.js";
export * from "./inspection/draftDefects.js";
export * from "./inspection/draftFaults.js";
export * from "./inspection/draftRig.js";
export * from "./inspection/hints.js";
export * from "./inspection/presumed.js";
export * from "./hours/index.js";
export * from "./inspection/odometer.js";
export * from "./inspection/photoMarks.js";
export * from "./inspection/position.js";
export * from "./inspection/presets.js";
export * from "./inspection/seal.js";
export * from "./inspection/signature.js";
export {
  asksLampFirst,
  canAdd,
  defectsAt,
  descriptionsAt,
  itemOnSide,
  lampsOf,
  positionFor,
  sideOf,
  spotKind,
  unitsForLamps,
  wheelsOf,
} from "./inspection/spots.js";
export * from "./inspection/takeOver.js";
export * from "./inspection/validity.js";
export * from "./inspection/wording.js";
export * from "./jurisdictions.js";
export * from "./limits.js";
export * from "./records/index.js";
export * from "./report/content.js";
export * from "./report/inspection.js";
export * from "./report/model.js";
export * from "./report/standing.js";
export { refusedRecordHtml } from "./report/refused.js";
export * from "./retention.js";
export * from "./rig.js";
export * from "./roster/register.js";
export * from "./RuleError.js";
export * from "./time.js";
export * from "./units.js";
export * from "./words.js";

// These need zod or another large library. `export *` would load it as the app starts; a name is loaded when first used.
export { checkCorrection, checkLateEntry, checkStatusChange } from "./hours/entryForms.js";
export { auditHtml, auditPhotos, auditTitle, partContents } from "./report/audit.js";
export { clockNote } from "./report/clockNote.js";
export { defectHistoriesHtml } from "./report/defects.js";
export { arrivedPhotoIds } from "./report/photo.js";
export { actionNoteSchema, defectActionSchema, repairFormSchema } from "./schemas/defectAction.js";
export { SLIPS_TITLE, slipsHtml } from "./report/slips.js";
export { ROSTER_FIELDS } from "./roster/columns.js";
export { driverFates, fateLabel, rosterLine, vehicleFates } from "./roster/fates.js";
export { findHeadings, HEADING_WITHIN_ROWS, IMPORT_TOO_LARGE, readRoster } from "./roster/read.js";
export { searchDefects } from "./inspection/search.js";
export { email, loginSchema, passwordChangeSchema, signInFormSchema } from "./schemas/account.js";
export { equipmentSchema, unitEquipmentSchema } from "./schemas/equipment.js";
export {
  backdatingSchema,
  dayCertificationSchema,
  dutyEventSchema,
  priorHoursSchema,
  shiftPunchSchema,
} from "./schemas/hours.js";
export {
  inspectionSchema,
  repairSchema,
  roadDefectSchema,
  startFormSchema,
} from "./schemas/inspection.js";
export {
  addUserSchema,
  customerTrailerSchema,
  fleetChangeSchema,
  newUserSchema,
  newVehicleSchema,
  userChangeSchema,
  vehicleChangeSchema,
} from "./schemas/roster.js";
export { countersignatureSchema } from "./schemas/takeOver.js";
export { driverExceptions } from "./exceptions/drivers.js";
export { auditPeriod } from "./exceptions/period.js";
export { spellsOf } from "./exceptions/spells.js";
export { unitExceptions } from "./exceptions/units.js";
export { EXCEPTION_LABELS, exceptionDetail, exceptionSubject } from "./exceptions/wording.js";
export { defectTable, exceptionTable, hoursTable, inspectionTable } from "./report/tables.js";
export { auditFormSchema, declineSchema, noteFormSchema } from "./schemas/office.js";
