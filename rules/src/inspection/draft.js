import { appliesTo, findDescription, findItem, unitsForItem } from "../checklist.js";
import { HOUR_MS, toIso } from "../time.js";
import { defectProblem, lacksBrakes } from "./seal.js";

// An inspection under way, and the steps that change it. Each step returns a new draft.
// `marks` maps an item code to {answer: "ok" | "absent" | "defect", at, stale?}.

const sameUnits = (a, b) =>
  a.length === b.length && a.every((unit) => b.some((other) => other.id === unit.id));

/** Fixed equipment that was "Not fitted" on the latest of `inspections` with exactly these units. */
export function rememberedAbsent(inspections, units, items) {
  const last = inspections.find((inspection) => sameUnits(inspection.units, units));
  return (last?.results ?? [])
    .filter(({ itemCode, notFitted }) => {
      const item = findItem(items, itemCode);
      return notFitted && item?.mayBeAbsent && !item.changesByTrip;
    })
    .map((result) => result.itemCode);
}

export const newDraft = ({ now, ...fields }) => ({
  startedAt: now,
  section: 0,
  marks: {},
  rememberedAbsent: [],
  defects: [],
  remarks: "",
  ...fields,
});

/** A truck that pulls a trailer has a coupling. */
export const canBeAbsent = (item, units) =>
  Boolean(item.mayBeAbsent) && !(item.neededToTow && units.length > 1);

const hasDefect = (draft, code) => draft.defects.some((defect) => defect.itemCode === code);

const withMark = (draft, code, mark) => ({ ...draft, marks: { ...draft.marks, [code]: mark } });

/** Nothing overwrites a defect: an item that has one can only be confirmed as it is. */
export const markItem = (draft, code, answer, now) =>
  withMark(draft, code, { answer: hasDefect(draft, code) ? "defect" : answer, at: now });

const isFresh = (mark) => Boolean(mark) && !mark.stale;

/** What a section's button would do: `[code, answer]` for each of its items with no fresh mark. */
export const remainingAnswers = (draft, items) =>
  items
    .filter(({ code }) => !isFresh(draft.marks[code]))
    .map(({ code }) => [
      code,
      draft.marks[code]?.answer ?? (draft.rememberedAbsent.includes(code) ? "absent" : "ok"),
    ]);

export const markRemaining = (draft, items, now) =>
  remainingAnswers(draft, items).reduce(
    (marked, [code, answer]) => markItem(marked, code, answer, now),
    draft,
  );

/** The item's descriptions that are not yet on every unit. `except` is a defect being changed. */
export function unusedDescriptions(draft, item, except) {
  const others = draft.defects.filter(
    (defect) => defect.itemCode === item.code && defect !== except,
  );
  const unitCount = unitsForItem(item, draft.units).length;
  return item.defects.filter(
    ({ id, noteRequired }) =>
      noteRequired || others.filter((defect) => defect.defectId === id).length < unitCount,
  );
}

export function addDefect(draft, defect, now) {
  const defects = [...draft.defects, { note: "", photoIds: [], ...defect }];
  return markItem({ ...draft, defects }, defect.itemCode, "defect", now);
}

export function changeDefect(draft, id, fields) {
  const changed = (defect) => {
    const next = { ...defect, ...fields };
    const isSameFault = next.defectId === defect.defectId && next.vehicleId === defect.vehicleId;
    return isSameFault ? next : { ...next, continuesDefectId: null };
  };
  return {
    ...draft,
    defects: draft.defects.map((defect) => (defect.id === id ? changed(defect) : defect)),
  };
}

/** An item whose last defect goes is unmarked, not OK: the driver has yet to say so. */
export function removeDefect(draft, id) {
  const code = draft.defects.find((defect) => defect.id === id)?.itemCode;
  const rest = { ...draft, defects: draft.defects.filter((defect) => defect.id !== id) };
  return code === undefined || hasDefect(rest, code) ? rest : withMark(rest, code, undefined);
}

/**
 * The open defects of the draft's units that today's report could carry and does not yet. A
 * trailer's defect that was found under the other schedule has no item here.
 */
export const defectsToContinue = (draft, items, openDefects) =>
  openDefects.filter(
    (open) =>
      draft.units.some((unit) => unit.id === open.vehicleId) &&
      !draft.defects.some((defect) => defect.continuesDefectId === open.id) &&
      findDescription(findItem(items, open.itemCode), open.defectId),
  );

/** "Still there". */
export const continueDefect = (draft, { id, vehicleId, itemCode, defectId, note }, newId, now) =>
  draft.defects.some((defect) => defect.continuesDefectId === id)
    ? draft
    : addDefect(
        draft,
        { id: newId, vehicleId, itemCode, defectId, note, continuesDefectId: id },
        now,
      );

/**
 * The law counts its 24 hours from the inspection and the app from signing, so a mark over an hour
 * old must be confirmed again. The walk-around then starts at its oldest mark that still counts.
 */
export function expireMarks(draft, now) {
  const fresh = Object.entries(draft.marks).filter(([, mark]) => isFresh(mark));
  const old = fresh.filter(([, mark]) => Math.abs(now - mark.at) > HOUR_MS);
  if (old.length === 0) return draft;
  const marks = { ...draft.marks };
  for (const [code, mark] of old) marks[code] = { ...mark, stale: true };
  const keptTimes = Object.values(marks)
    .filter(isFresh)
    .map((mark) => mark.at);
  return { ...draft, marks, startedAt: Math.min(now, ...keptTimes) };
}

/** An item counts once it has a fresh mark and each of its defects is complete. */
const isItemDone = (draft, item) =>
  isFresh(draft.marks[item.code]) &&
  draft.defects.every(
    (defect) => defect.itemCode !== item.code || !defectProblem(defect, [item], draft.units),
  );

export const isSectionDone = (draft, { items }) => items.every((item) => isItemDone(draft, item));

export function draftProgress(draft, items) {
  const applicable = items.filter((item) => appliesTo(item, draft.units));
  const marked = applicable.filter((item) => isItemDone(draft, item)).length;
  const noBrakes = lacksBrakes(
    items,
    draft.units,
    (code) => draft.marks[code]?.answer === "absent",
  );
  const total = applicable.length;
  return { marked, total, noBrakes, canSign: marked === total && !noBrakes };
}

/** The draft as an inspection in its wire form. An item with no fresh mark gets no result. */
export function draftToInspection(draft, items, now) {
  const { id, checklistVersion, units, kind, odometerKm, location, remarks, defects } = draft;
  const results = items.flatMap((item) => {
    const mark = appliesTo(item, units) ? draft.marks[item.code] : { answer: "absent" };
    if (!isFresh(mark)) return [];
    const result = { itemCode: item.code, ok: mark.answer !== "defect" };
    return [mark.answer === "absent" ? { ...result, notFitted: true } : result];
  });
  return {
    id,
    checklistVersion,
    vehicleId: units[0].id,
    trailerIds: units.slice(1).map((unit) => unit.id),
    kind,
    odometerKm,
    location,
    // The clock may have been set back since the start.
    startedAt: toIso(Math.min(draft.startedAt, now)),
    signedAt: toIso(now),
    remarks,
    results,
    defects,
  };
}
