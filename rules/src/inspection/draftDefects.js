import { LIMITS } from "../limits.js";
import { AIR_TEST, airTestDefect, airTestFault, describeAirReading } from "./airTest.js";
import { hasDefectOn, markItem } from "./draft.js";
import {
  changeFault,
  isSameFault,
  linkFault,
  openDefectsOf,
  unansweredDefects,
} from "./draftFaults.js";
import { keptMarks } from "./photoMarks.js";

// The steps that change a draft's defects.

export function addDefect(draft, defect, now) {
  const defects = [...draft.defects, linkFault(draft, { note: "", photoIds: [], ...defect })];
  return markItem({ ...draft, defects }, defect.itemCode, "defect", now);
}

/** An item whose last defect goes is unmarked, not OK: the driver has yet to say so. */
const afterLosingDefect = (draft, code) =>
  hasDefectOn(draft, code) ? draft : { ...draft, marks: { ...draft.marks, [code]: undefined } };

export function changeDefect(draft, id, fields) {
  const before = draft.defects.find((defect) => defect.id === id);
  if (!before) return draft;
  const after = changeFault(draft, before, fields);
  const changed = { ...draft, defects: draft.defects.map((it) => (it === before ? after : it)) };
  if (after.itemCode === before.itemCode) return changed;
  // The defect moves to an item that the driver may not have reached, so that one is still to mark.
  const { [after.itemCode]: mark } = draft.marks;
  const marks = { ...draft.marks, [after.itemCode]: mark && { ...mark, answer: "defect" } };
  return afterLosingDefect({ ...changed, marks }, before.itemCode);
}

export function removeDefect(draft, id) {
  const gone = draft.defects.find((defect) => defect.id === id);
  if (!gone) return draft;
  const defects = draft.defects.filter((defect) => defect !== gone);
  return afterLosingDefect({ ...draft, defects }, gone.itemCode);
}

/** One defect with both notes and all the photos and their marks, unless they are too much for one. */
function joined(first, second) {
  const note = [...new Set([first.note.trim(), second.note.trim()])].filter(Boolean).join("\n");
  const photoIds = [...first.photoIds, ...second.photoIds];
  const photoMarks = { ...first.photoMarks, ...second.photoMarks };
  const fits = note.length <= LIMITS.noteChars && photoIds.length <= LIMITS.photosPerDefect;
  return fits ? { ...first, note, photoIds, ...keptMarks({ photoIds, photoMarks }) } : undefined;
}

/** Makes one defect of a fault that was entered twice. It waits until the driver has said where. */
export function mergeTwins(draft) {
  const defects = [];
  for (const defect of draft.defects) {
    const index = defects.findIndex((earlier) => isSameFault(earlier, defect));
    const both = index >= 0 && joined(defects[index], defect);
    if (both) defects[index] = both;
    else defects.push(defect);
  }
  return defects.length < draft.defects.length ? { ...draft, defects } : draft;
}

function withNotThereNow(draft, id, notThereNow) {
  const answered = (open) => (open.id === id ? { ...open, notThereNow } : open);
  return { ...draft, openDefects: openDefectsOf(draft).map(answered) };
}

/** "Still there". */
export function continueDefect(draft, open, newId, now) {
  if (draft.defects.some((defect) => defect.continuesDefectId === open.id)) return draft;
  const { id: continuesDefectId, vehicleId, itemCode, position, note } = open;
  const fault = { vehicleId, itemCode, defectId: open.defectId, position, note, continuesDefectId };
  return addDefect(withNotThereNow(draft, open.id, false), { id: newId, ...fault }, now);
}

/** "Not there now". It keeps the fault off today's report, and closes nothing. */
export function passOpenDefect(draft, { id, itemCode }, now) {
  const answered = withNotThereNow(draft, id, true);
  const isLast = unansweredDefects(answered, itemCode).length === 0;
  return isLast ? markItem(answered, itemCode, "ok", now) : answered;
}

/**
 * Keeps a reading of the air-brake test, or with no `value` takes it back. One past its limit opens
 * its defect, on the first unit, with the reading as its note.
 */
export function recordAirReading(draft, items, { name, value, trailers }, newId, now) {
  const { [name]: earlier, ...airReadings } = draft.airReadings ?? {};
  if (value !== undefined) airReadings[name] = { value, trailers, at: now };
  const noteOf = (reading) =>
    `Air-brake test: ${describeAirReading(name, reading.value, reading.trailers)}.`;
  const isPast = value !== undefined && AIR_TEST[name].isPast(value, trailers);
  const held = airTestDefect(draft, name);
  const isAsFilledIn = earlier && held?.note === noteOf(earlier) && held.photoIds.length === 0;

  // A corrected reading takes back the defect that it brought, unless the driver has added to it.
  const rest = { ...(isAsFilledIn ? removeDefect(draft, held.id) : draft), airReadings };
  if (!isPast) return rest;
  const fault = airTestFault(name, items);
  if (held && !isAsFilledIn) return { ...rest, editing: { itemCode: held.itemCode, id: held.id } };
  const defect = {
    id: newId,
    vehicleId: draft.units[0].id,
    ...fault,
    note: noteOf({ value, trailers }),
  };
  return { ...addDefect(rest, defect, now), editing: { itemCode: fault.itemCode, id: newId } };
}
