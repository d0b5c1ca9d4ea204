import { appliesTo } from "../checklist.js";
import { HOUR_MS, toIso } from "../time.js";
import { airTestOf } from "./airTest.js";
import { openDefectsOf, unansweredDefects } from "./draftFaults.js";
import { lacksItsBrakes, presumedAnswer } from "./presumed.js";
import { defectProblem } from "./seal.js";

// An inspection under way, and the steps that mark it. Each step returns a new draft.
// `marks` maps an item code to {answer: "ok" | "absent" | "defect", at, stale?}.

export const newDraft = ({ now, ...fields }) => ({
  startedAt: now,
  section: 0,
  marks: {},
  defects: [],
  remarks: "",
  ...fields,
});

export const hasDefectOn = (draft, code) => draft.defects.some(({ itemCode }) => itemCode === code);

/** Nothing overwrites a defect: an item that has one can only be confirmed as it is. */
export function markItem(draft, code, answer, now) {
  const mark = { answer: hasDefectOn(draft, code) ? "defect" : answer, at: now };
  return { ...draft, marks: { ...draft.marks, [code]: mark } };
}

/** When the driver picked a defect, however long its note and photos then took. */
export const foundAtOf = (draft, { itemCode }) =>
  toIso(draft.marks[itemCode]?.at ?? draft.startedAt);

const isFresh = (mark) => Boolean(mark) && !mark.stale;

/** No mark counts until the driver has said of each open defect whether it is still there. */
export const isMarked = (draft, code) =>
  isFresh(draft.marks[code]) && unansweredDefects(draft, code).length === 0;

/** What a stop's button may answer for an item, or undefined where only the driver can. */
export function suggestedAnswer(draft, item) {
  if (unansweredDefects(draft, item.code).length > 0) return undefined;
  if (hasDefectOn(draft, item.code)) return "defect";
  return draft.marks[item.code]?.answer ?? presumedAnswer(item, draft);
}

/** `[item, suggested answer]` for each of these items that is not marked. */
export const remainingAnswers = (draft, items) =>
  items
    .filter(({ code }) => !isMarked(draft, code))
    .map((item) => [item, suggestedAnswer(draft, item)]);

export const markRemaining = (draft, items, now) =>
  remainingAnswers(draft, items).reduce(
    (marked, [{ code }, answer]) => (answer ? markItem(marked, code, answer, now) : marked),
    draft,
  );

/**
 * The law counts its 24 hours from the inspection and the app from signing, so a mark over an hour
 * old must be confirmed again. The walk-around then starts at its oldest mark that still counts.
 */
export function expireMarks(draft, now) {
  const isOld = ({ at }) => Math.abs(now - at) > HOUR_MS;
  const old = Object.entries(draft.marks).filter(([, mark]) => isFresh(mark) && isOld(mark));
  const readings = Object.entries(draft.airReadings ?? {});
  const keptReadings = readings.filter(([, reading]) => !isOld(reading));
  if (old.length === 0 && keptReadings.length === readings.length) return draft;

  const marks = { ...draft.marks };
  for (const [code, mark] of old) marks[code] = { ...mark, stale: true };
  const keptTimes = Object.values(marks)
    .filter(isFresh)
    .map((mark) => mark.at);
  return {
    ...draft,
    marks,
    airReadings: Object.fromEntries(keptReadings),
    openDefects: openDefectsOf(draft).map((open) =>
      marks[open.itemCode]?.stale ? { ...open, notThereNow: false } : open,
    ),
    startedAt: Math.min(now, ...keptTimes),
  };
}

/** An item counts once it is marked and each of its defects is complete. */
export const isItemDone = (draft, item) =>
  isMarked(draft, item.code) &&
  draft.defects.every(
    (defect) => defect.itemCode !== item.code || !defectProblem(defect, [item], draft.units),
  );

export const isSectionDone = (draft, { items }) => items.every((item) => isItemDone(draft, item));

export function draftProgress(draft, items) {
  const applicable = items.filter((item) => appliesTo(item, draft.units));
  const marked = applicable.filter((item) => isItemDone(draft, item)).length;
  const noBrakes = lacksItsBrakes(draft, items);
  const total = applicable.length;
  return { marked, total, noBrakes, canSign: marked === total && !noBrakes };
}

/** The draft as an inspection in its wire form. An item that is not marked gets no result. */
export function draftToInspection(draft, items, now) {
  const { id, checklistVersion, units, kind, odometerKm, odometerUnit } = draft;
  const results = items.flatMap((item) => {
    const applies = appliesTo(item, units);
    if (applies && !isMarked(draft, item.code)) return [];
    const answer = applies ? draft.marks[item.code].answer : "absent";
    const result = { itemCode: item.code, ok: answer !== "defect" };
    return [answer === "absent" ? { ...result, notFitted: true } : result];
  });
  const airTest = airTestOf(draft);
  return {
    id,
    checklistVersion,
    vehicleId: units[0].id,
    trailerIds: units.slice(1).map((unit) => unit.id),
    kind,
    odometerKm,
    ...(odometerUnit && { odometerUnit }),
    location: draft.location,
    // The clock may have been set back since the start.
    startedAt: toIso(Math.min(draft.startedAt, now)),
    signedAt: toIso(now),
    remarks: draft.remarks,
    results,
    defects: draft.defects,
    ...(airTest && { airTest }),
  };
}
