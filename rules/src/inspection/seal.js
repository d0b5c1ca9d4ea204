import {
  appliesTo,
  checklistFor,
  findDescription,
  findItem,
  isTrailerOnly,
  scheduleFor,
  unitsForItem,
} from "../checklist.js";
import { withEquipment } from "../equipment/fitted.js";
import { RuleError } from "../RuleError.js";
import { isPowerUnit } from "../units.js";
import { keptMarks } from "./photoMarks.js";
import { positionKey } from "./position.js";

export const NO_BRAKES_MESSAGE =
  "Every brake system is marked not fitted. Mark the one that this vehicle has.";

const firstRepeat = (values) => values.findIndex((value, index) => values.indexOf(value) < index);

export const hasMajor = (defects) => defects.some((defect) => defect.severity === "major");

const lacksBrakes = (items, units, isAbsent) =>
  !isTrailerOnly(units) && items.every((item) => !item.brakeSystem || isAbsent(item.code));

function checkUnits({ odometerKm }, units) {
  const repeat = firstRepeat(units.map((unit) => unit.id));
  if (repeat > 0) throw new RuleError(`trailerIds.${repeat - 1}`, "This unit is listed twice.");
  const notTrailer = units.slice(1).findIndex(isPowerUnit);
  if (notTrailer >= 0) {
    throw new RuleError(`trailerIds.${notTrailer}`, "This unit is not a trailer.");
  }
  if (isTrailerOnly(units) && odometerKm !== null) {
    throw new RuleError("odometerKm", "A trailer has no odometer: send null.");
  }
  if (!isTrailerOnly(units) && odometerKm === null) {
    throw new RuleError("odometerKm", "The odometer reading is required.");
  }
}

function checkResults({ results, defects }, items, units) {
  const byCode = new Map();
  results.forEach((result, index) => {
    const { itemCode, ok, notFitted } = result;
    const refuse = (key, message) => new RuleError(`results.${index}.${key}`, message);
    const item = findItem(items, itemCode);
    if (!item) throw refuse("itemCode", `The checklist has no item ${itemCode}.`);
    if (byCode.has(itemCode)) throw refuse("itemCode", `Item ${itemCode} is marked twice.`);
    byCode.set(itemCode, result);
    if (notFitted && !item.mayBeAbsent && appliesTo(item, units)) {
      throw refuse("notFitted", `Item ${itemCode} (${item.title}) cannot be marked not fitted.`);
    }
    if (notFitted && !ok) throw refuse("ok", `Item ${itemCode} is both failed and not fitted.`);
    if (!ok && !defects.some((defect) => defect.itemCode === itemCode)) {
      throw new RuleError("defects", `Item ${itemCode} (${item.title}) failed but has no defect.`);
    }
  });
  if (byCode.size < items.length) {
    const missing = items.map((item) => item.code).filter((code) => !byCode.has(code));
    throw new RuleError(
      "results",
      `All ${items.length} items must be marked. Not marked: ${missing.join(", ")}.`,
    );
  }
  if (lacksBrakes(items, units, (code) => byCode.get(code).notFitted)) {
    throw new RuleError("results", NO_BRAKES_MESSAGE);
  }
  return byCode;
}

/** The first thing that keeps a defect off a report, as `{field, message}`, or null. */
export function defectProblem(defect, items, units) {
  const item = findItem(items, defect.itemCode);
  if (!item) return { field: "itemCode", message: `The checklist has no item ${defect.itemCode}.` };
  const description = findDescription(item, defect.defectId);
  if (!description) {
    return { field: "defectId", message: `This is not a defect of ${item.title}.` };
  }
  if (!unitsForItem(item, units).some((unit) => unit.id === defect.vehicleId)) {
    return { field: "vehicleId", message: "Choose the unit on this report that has the defect." };
  }
  if (description.noteRequired && defect.note.trim() === "") {
    return { field: "note", message: "Say in the note what is wrong." };
  }
  if (firstRepeat(defect.photoIds) >= 0) {
    return { field: "photoIds", message: "A photo is listed twice." };
  }
  if (defect.continuesDefectId === defect.id) {
    return { field: "continuesDefectId", message: "A defect cannot continue itself." };
  }
  return null;
}

/** Adds what only the checklist may say of a defect: its words and its class. */
export function describeDefect(defect, items, units) {
  const item = findItem(items, defect.itemCode);
  const { text, severity, warning = null } = findDescription(item, defect.defectId);
  return {
    id: defect.id,
    vehicleId: defect.vehicleId,
    unit: units.find((unit) => unit.id === defect.vehicleId),
    itemCode: item.code,
    itemTitle: item.title,
    defectId: defect.defectId,
    ...(positionKey(defect.position) && { position: defect.position }),
    text,
    severity,
    warning,
    note: defect.note,
    photoIds: defect.photoIds,
    ...keptMarks(defect),
    continuesDefectId: defect.continuesDefectId ?? null,
  };
}

function sealDefect(defect, items, units, fieldPrefix, origin) {
  const problem = defectProblem(defect, items, units);
  if (problem) throw new RuleError(fieldPrefix + problem.field, problem.message);
  return { ...describeDefect(defect, items, units), ...origin, state: "open" };
}

/**
 * Checks a parsed inspection against its checklist and units, and returns the locked record with
 * everything derived. The phone calls this at signing and the server at receipt.
 */
export function sealInspection(record, { edition, units: named }) {
  const units = withEquipment(
    named,
    ({ id }) => record.units?.find((it) => it.id === id)?.equipment,
  );
  const items = checklistFor(edition, units);
  checkUnits(record, units);
  if (record.signedAt < record.startedAt) {
    throw new RuleError("signedAt", "The inspection is signed before it starts.");
  }
  const results = checkResults(record, items, units);
  const repeat = firstRepeat(record.defects.map((defect) => defect.id));
  if (repeat >= 0) throw new RuleError(`defects.${repeat}.id`, "This defect is listed twice.");

  const origin = { inspectionId: record.id, foundAt: record.signedAt, onRoad: false };
  const defects = record.defects.map((defect, index) => {
    const sealed = sealDefect(defect, items, units, `defects.${index}.`, origin);
    if (results.get(defect.itemCode).ok) {
      throw new RuleError(`defects.${index}.itemCode`, `Item ${defect.itemCode} is marked OK.`);
    }
    return sealed;
  });
  const derived = { units, schedule: scheduleFor(units), defects, hasMajor: hasMajor(defects) };
  // In Node 20, adding keys to a spread copy gives each record a shape of its own, which is slow.
  return Object.assign({}, record, derived);
}

/** The same for a defect found on the road. `units` and `edition` are those of its report. */
export const sealRoadDefect = (defect, { edition, units }) =>
  sealDefect(defect, checklistFor(edition, units), units, "", {
    inspectionId: defect.inspectionId,
    foundAt: defect.foundAt,
    onRoad: true,
    ...(defect.offReport && { offReport: true }),
  });
