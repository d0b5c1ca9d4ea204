import { entryFields } from "../schemas/hours.js";
import { formatDateTime, toIso, toMs } from "../time.js";
import { minuteOf } from "./calendar.js";
import { outcome, readReason, readTime } from "./formTimes.js";

function entryAt({ at, errors: timeErrors }, form, now) {
  const errors = { ...timeErrors };
  const { data, error } = entryFields.safeParse(form);
  for (const { path, message } of error?.issues ?? []) errors[path[0]] = message;
  if (errors.status) errors.status = "Choose a duty status.";
  if (!form.location?.trim()) errors.location = "Enter the town or the highway location.";
  return { errors, entry: { ...data, at, recordedAt: toIso(now) } };
}

/** A change of status made as it happens. `form` is `{status, location}`. */
export function checkStatusChange(form, { now }) {
  const { errors, entry } = entryAt({ at: toIso(now) }, form, now);
  return outcome(errors, { ...entry, late: false });
}

/**
 * A forgotten status change. `form` is `{status, date, time, pass, location, note}`. With `after`,
 * it is to end the status that began then.
 */
export function checkLateEntry(form, { after, ...context }) {
  const { errors, entry } = entryAt(readTime(form, context), form, context.now);
  if (after && entry.at && minuteOf(toMs(entry.at)) <= minuteOf(toMs(after))) {
    errors.time = `Enter a time after ${formatDateTime(after, context.timezone)}.`;
  }
  return outcome(errors, { ...entry, late: true });
}

/** A replacement for `original`, the version of an entry that stands now. Its `note` is the reason. */
export function checkCorrection(form, { original, ...context }) {
  const time = readTime(form, context, { original: original.at });
  const { errors, entry } = entryAt(time, form, context.now);
  const same = (field) => entry[field] === (original[field] ?? "");
  const unchanged = toMs(entry.at) === toMs(original.at) && ["status", "location"].every(same);
  if (unchanged && !entry.note && !original.withdrawn) {
    return { errors: { status: "Nothing is changed. Change the status, time or location." } };
  }
  const correction = { ...entry, editedFrom: original.id, late: false };
  return outcome({ ...errors, ...readReason(form).errors }, correction);
}
