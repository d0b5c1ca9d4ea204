import { LIMITS } from "../limits.js";
import { countPoints } from "./signature.js";

// A photo's marks have a signature's shape, `{width, height, strokes}`, on a frame of the photo's
// proportions. A defect keeps them by photo id in `photoMarks`, and the photo is never changed.

const FRAME_LONG_SIDE = 1000;

/** A bright line in a dark one shows on any photo, and on paper. Widths are in the frame's units. */
export const MARK_PENS = [
  { colour: "#1b1b33", width: 26 },
  { colour: "#ffd600", width: 14 },
];

export function markFrame({ width, height }) {
  const scaled = (side) =>
    Math.max(1, Math.round((side * FRAME_LONG_SIDE) / Math.max(width, height)));
  return { width: scaled(width), height: scaled(height) };
}

/** A defect's marks that have a stroke and a photo, as fields to spread: none if it has none. */
export function keptMarks({ photoIds, photoMarks = {} }) {
  const kept = photoIds.filter((id) => photoMarks[id]?.strokes.length > 0);
  if (kept.length === 0) return {};
  return { photoMarks: Object.fromEntries(kept.map((id) => [id, photoMarks[id]])) };
}

/** How many more points a photo's marks may have, so that a record always fits in one upload. */
export function roomForMarks(defects, photoId) {
  const all = defects.flatMap((defect) => Object.entries(defect.photoMarks ?? {}));
  const pointsIn = (entries) => countPoints(entries.flatMap(([, marks]) => marks.strokes));
  return Math.min(
    LIMITS.markPoints - pointsIn(all.filter(([id]) => id === photoId)),
    LIMITS.markPointsPerRecord - pointsIn(all),
  );
}
