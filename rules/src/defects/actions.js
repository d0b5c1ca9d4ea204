import { orderingTime } from "../inspection/validity.js";
import { LIMITS } from "../limits.js";

/** What can happen to a defect: its name in a timeline, and the verb that its author needs. */
export const ACTION_KINDS = {
  fixed_by_driver: { label: "Fixed by the driver" },
  waiting: { label: "Waiting", verb: "manageDefects" },
  repaired: { label: "Repaired", verb: "manageDefects", closes: true },
  no_repair_needed: { label: "No repair needed", verb: "manageDefects", closes: true },
  reopened: { label: "Reopened", verb: "manageDefects" },
};

export const isClosing = (action) => Boolean(ACTION_KINDS[action.kind].closes);

export const isReopening = (action) => action.kind === "reopened";

export const isDriversFix = (action) => action?.kind === "fixed_by_driver";

/** The reports in whose timelines an action shows. */
export const reportIdsOf = (action) => [...new Set([action.defectId, ...action.covers])];

export const later = (time, other) => (time > other ? time : other);

export const foundTime = ({ foundAt, receivedAt }) => orderingTime(foundAt, receivedAt);

/** When the work was done, as far as that can be believed. */
export const doneTime = ({ at, doneAt, receivedAt }) => orderingTime(doneAt ?? at, receivedAt);

/** What a report says of its state, given the action that closed it, if any. */
export const repairFields = (report, closing) => ({
  state: closing ? "repaired" : "open",
  closedAs: closing?.kind ?? null,
  repairedAt: closing ? later(doneTime(closing), foundTime(report)) : null,
  repairNote: closing?.note ?? null,
  repairedBy: closing?.authorId ?? null,
  repairedByName: closing?.authorName ?? null,
});

/** The closing with which an admin confirms a driver's fix. */
export const confirmationOf = (fix) => ({
  kind: "repaired",
  note: fix.note,
  doneBy: fix.authorName,
  doneAt: doneTime(fix),
});

/** The closing that extends an earlier one to a report that was made before it. */
export const extensionOf = (closing) => ({
  kind: closing.kind,
  note: `Covered by the earlier record: ${closing.note}`.slice(0, LIMITS.noteChars),
  doneAt: doneTime(closing),
});
