import {
  findDescription,
  findItem,
  isTrailerOnly,
  sectionsFor,
  unitsForItem,
} from "../checklist.js";
import { foundAtOf, hasDefectOn, isSectionDone } from "./draft.js";
import { linkFault, openDefectsOf } from "./draftFaults.js";
import { canBeAbsent, presumedAnswer } from "./presumed.js";

// A draft keeps up with the world: trailers are swapped, equipment is described, defects arrive.

const isAmong = (units, id) => units.some((unit) => unit.id === id);
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Defects that were found on a trailer that has since been dropped, each with `unit` and `foundAt`. */
export const leftBehindOf = (draft) => draft.leftBehind ?? [];

/** The draft's first stop that is not done, or else the one that it is at. */
export function firstUndoneSection(draft, items) {
  const index = sectionsFor(items, draft.units).findIndex((stop) => !isSectionDone(draft, stop));
  return index < 0 ? draft.section : index;
}

/**
 * The units that a draft is for, with these `trailers` hooked. A trailer's own draft passes to the
 * trailer that it was swapped for, and otherwise stays with it: it may be standing in the yard.
 */
export function unitsOfDraft({ units, hookedWith = [] }, trailers) {
  if (!isTrailerOnly(units)) return [units[0], ...trailers];
  const isDropped = hookedWith.includes(units[0].id) && !isAmong(trailers, units[0].id);
  const successor = isDropped && trailers.find(({ id }) => !hookedWith.includes(id));
  return successor ? [successor] : units;
}

/** Notes which trailers are hooked along with a trailer that has its own draft. */
function followHooks(draft, trailers) {
  const hookedWith = trailers.map(({ id }) => id);
  const isNews = hookedWith.includes(draft.units[0].id) && !isSame(hookedWith, draft.hookedWith);
  return isNews ? { ...draft, hookedWith } : draft;
}

function stillHolds(item, before, after, hooked) {
  const { answer } = before.marks[item.code];
  if (unitsForItem(item, hooked).length > 0) return false;
  if (answer === "defect") return hasDefectOn(after, item.code);
  if (answer === "absent" && !canBeAbsent(item, after.units)) return false;
  const presumed = presumedAnswer(item, after);
  return [undefined, answer, presumedAnswer(item, before)].includes(presumed);
}

function followUnits(draft, items, units) {
  if (isSame(units, draft.units)) return draft;
  const hooked = units.filter(({ id }) => !isAmong(draft.units, id));
  const isSwap = hooked.length > 0 || units.length !== draft.units.length;
  const asFound = (defect) => ({
    ...defect,
    unit: draft.units.find(({ id }) => id === defect.vehicleId),
    foundAt: foundAtOf(draft, defect),
  });
  const found = [...draft.defects.map(asFound), ...leftBehindOf(draft)];
  const isHere = ({ unit }) => !unit || isAmong(units, unit.id);
  const changed = {
    ...draft,
    units,
    defects: found.filter(isHere).map(({ unit, foundAt, ...defect }) => defect),
    leftBehind: found.filter((defect) => !isHere(defect)),
  };
  const kept = items.filter(
    (item) => draft.marks[item.code] && stillHolds(item, draft, changed, hooked),
  );
  changed.marks = Object.fromEntries(kept.map(({ code }) => [code, draft.marks[code]]));
  if (!isSwap) return changed;

  // Air loss is a reading of the whole rig.
  const { lossPsi, ...airReadings } = draft.airReadings ?? {};
  return { ...changed, airReadings, editing: null, section: firstUndoneSection(changed, items) };
}

/** A trailer's defect that was found under the other schedule has no item here. */
function followOpenDefects(draft, items, openOnUnits) {
  const known = openDefectsOf(draft);
  const openDefects = openOnUnits
    .filter((open) => findDescription(findItem(items, open.itemCode), open.defectId))
    .map((open) => ({
      ...open,
      notThereNow: known.some(({ id, notThereNow }) => id === open.id && notThereNow),
    }));
  if (isSame(openDefects, known)) return draft;
  const changed = { ...draft, openDefects };
  return { ...changed, defects: draft.defects.map((defect) => linkFault(changed, defect)) };
}

/**
 * The draft for these `units` and their `openDefects`. The truck's marks stay, a new trailer's items
 * are asked again, and so is any answer that a change of equipment contradicts.
 */
export const followRig = (draft, items, { units, openDefects, trailers = [] }) =>
  followHooks(followOpenDefects(followUnits(draft, items, units), items, openDefects), trailers);

/** The defects on dropped trailers, as they are reported beside the signed inspection. */
export const leftBehindDefects = (draft, items) =>
  leftBehindOf(draft).map((defect) => {
    const { noteRequired } = findDescription(findItem(items, defect.itemCode), defect.defectId);
    const needsNote = noteRequired && defect.note.trim() === "";
    return needsNote
      ? { ...defect, note: "The trailer was dropped before a note was written." }
      : defect;
  });
