import { MINUTE_MS, toMs } from "@tih/rules";
import { closeShiftPunch, findShiftPunch, insertShiftPunch } from "../data/shiftPunches.js";
import { errors } from "../errors.js";
import { sha256 } from "./hashes.js";
import { editedRecord, keptFrom } from "./hours.js";

const minuteOf = (time) => Math.floor(toMs(time) / MINUTE_MS);

const uuidFrom = (text) =>
  Buffer.from(sha256(text), "base64url")
    .toString("hex")
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");

function toRow(punch, originalId) {
  const { inAt, outAt, addedAt, recordedAt } = punch;
  return {
    ...punch,
    originalId,
    keptUntil: keptFrom(punch, outAt ?? inAt, recordedAt ?? addedAt ?? inAt),
  };
}

/**
 * Keeps a second out time as a new version of the punch, which holds both until the driver picks
 * one. Its id is made from the time, so that a resend adds nothing. Says whether it was new.
 */
function addSecondOutTime(db, stored, sent) {
  if (minuteOf(stored.outAt) === minuteOf(sent.outAt)) return false;
  const [otherOutAt, outAt] = [stored.outAt, sent.outAt].sort();
  const version = {
    id: uuidFrom(sent.id + sent.outAt),
    editedFrom: sent.id,
    recordedAt: sent.outAt,
  };
  return insertShiftPunch(db, toRow({ ...sent, ...version, outAt, otherOutAt }, sent.id));
}

/** Punch In and Punch Out share an id, so a resend is told by its times and not by its hash. */
export async function addShiftPunch({ db, now }, caller, { keepBoth, ...record }) {
  const receivedAt = now();
  const { id, editedFrom = null, withdrawn } = record;
  const edited = await editedRecord(db, findShiftPunch, caller, editedFrom);
  const punch = {
    ...{ outAt: null, otherOutAt: null, addedAt: null, ...record },
    ...(withdrawn && { inAt: edited.inAt, outAt: edited.inAt }),
    editedFrom,
    recordedAt: edited ? (record.recordedAt ?? receivedAt) : null,
    driverId: caller.id,
    receivedAt,
  };
  const row = toRow(punch, edited ? (edited.originalId ?? edited.id) : null);
  if (await insertShiftPunch(db, row)) return punch;

  const closedNow = punch.outAt && !edited && (await closeShiftPunch(db, row));
  const stored = await findShiftPunch(db, caller.id, id);
  if (!stored) throw errors.idConflict();
  const { originalId, ...reply } = stored;
  if (closedNow) return reply;
  const differing = ["inAt", "editedFrom", "withdrawn"].find(
    (field) => stored[field] !== punch[field],
  );
  if (differing) throw errors.idConflict(differing);
  if (punch.outAt && stored.outAt !== punch.outAt) {
    if (!keepBoth || edited) throw errors.idConflict("outAt");
    if (await addSecondOutTime(db, stored, punch)) return reply;
  }
  throw errors.alreadyStored(id);
}
