import { labelOf, LIMITS, localIdOf, RECORD_KINDS, requestFor, timeOf, toIso } from "@tih/rules";
import { ApiError } from "../api/ApiError.js";

// The requests that the queue makes for an item.

// The system takes in much of a photo at once, and says nothing while that drains.
const PHOTO_SILENCE_MS = 2 * 60_000;

const naming = (expected) => ({ acceptStored: true, isAnswer: ({ id }) => id === expected });

export async function photoRequest({ id, photoOf, entity, payload }, photoFiles) {
  const file = await photoFiles.formPart(id).catch((cause) => {
    throw new ApiError("retry", "This photo could not be read.", { cause, isOwnFault: true });
  });
  if (!file) throw new ApiError("refused", "This photo is no longer on this device.");
  const data = new FormData();
  data.append("id", id);
  data.append("photo", file);
  return {
    method: "post",
    url: RECORD_KINDS[entity].photos.route(photoOf, payload),
    data,
    // React Native's axios does not set this by itself.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: PHOTO_SILENCE_MS,
    ...naming(id),
  };
}

/** A record made under an id that a restore lost goes under the one that its author has now. */
export function recordRequest(item, { user, formerIds = [] }, now) {
  const isRenamed = formerIds.includes(item.payload.driverId);
  const payload = isRenamed ? { ...item.payload, driverId: user.id } : item.payload;
  return {
    ...requestFor({ ...item, payload }),
    // Today's clock says nothing of a record that is only being given back.
    headers: item.sentBefore ? {} : { "X-Device-Time": toIso(now) },
    ...naming(item.id),
  };
}

/** The fleet is told once of each record that was refused. */
export const isUntold = ({ refused, told, photoOf, entity }) =>
  refused && !told && !photoOf && Boolean(RECORD_KINDS[entity].table);

export function refusalRequest(item) {
  const data = {
    id: localIdOf(item),
    kind: item.entity,
    label: labelOf(item),
    at: timeOf(item),
    code: item.code,
    reason: item.lastError.slice(0, LIMITS.noteChars),
  };
  return { method: "post", url: "/refusals", data, ...naming(data.id) };
}
