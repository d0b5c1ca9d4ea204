import { faultKey } from "../defects/fault.js";

// How a draft's defects relate to those that are already open. A draft's `openDefects` are its
// units' open defects that its checklist has an item for, each with the driver's `notThereNow`.

export const openDefectsOf = (draft) => draft.openDefects ?? [];

/** Two notes under "Something else" may be two faults. */
const isListed = (defect) => defect.defectId !== "other";

export const isSameFault = (a, b) => isListed(a) && faultKey(a) === faultKey(b);

/** The open defects of an item that today's report does not carry. */
export const defectsToContinue = (draft, code) =>
  openDefectsOf(draft).filter(
    (open) =>
      open.itemCode === code &&
      !draft.defects.some((defect) => defect.continuesDefectId === open.id),
  );

export const unansweredDefects = (draft, code) =>
  defectsToContinue(draft, code).filter((open) => !open.notThereNow);

/** The defect as "Still there" if it is an open fault, however the driver came to enter it. */
export function linkFault(draft, defect) {
  const open = openDefectsOf(draft).find((other) => isSameFault(defect, other));
  return open && open.id !== defect.continuesDefectId
    ? { ...defect, continuesDefectId: open.id }
    : defect;
}

/**
 * Changes a defect, which stays "Still there" only while it is that fault. It remembers the fault,
 * for a driver who taps the other unit and taps back. Saying where it is makes no new fault.
 */
export function changeFault(draft, defect, fields) {
  const { continuesDefectId: id } = defect;
  const origin = defect.origin ?? (id ? { id, key: faultKey(defect) } : undefined);
  const changed = { ...defect, ...fields };
  const keys = [faultKey(changed), faultKey({ ...changed, position: null })];
  const continuesDefectId = keys.includes(origin?.key) ? origin.id : null;
  return linkFault(draft, { ...changed, origin, continuesDefectId });
}
