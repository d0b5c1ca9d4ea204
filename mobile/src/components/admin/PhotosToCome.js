import { arrivedPhotoIds, plural } from "@tih/rules";
import { Badge } from "../ui/Badge.js";

// Photos are sent after their record, so the admin may be here first.

/** The defect as it can be shown now: `photoIds` has only the photos that have arrived. */
export const asArrived = (defect) => ({
  ...defect,
  photoIds: arrivedPhotoIds(defect),
  photosTaken: defect.photoIds?.length ?? 0,
});

/** `defect` is one of `asArrived`. */
export function PhotosToCome({ defect: { photoIds, photosTaken } }) {
  const missing = photosTaken - photoIds.length;
  if (missing <= 0) return null;
  const label = `${missing} of ${plural(photosTaken, "photo")} still to come`;
  return <Badge quiet icon="cloud-upload" label={label} />;
}
