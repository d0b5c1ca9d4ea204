import { keptUntil, orderingTime } from "@tih/rules";
import { insertDayCertification, listDayCertifications } from "../data/dayCertifications.js";
import { findDutyEvent, insertDutyEvent, listDutyEvents } from "../data/dutyEvents.js";
import { insertPriorHours, listPriorHours } from "../data/priorHours.js";
import { listShiftPunches } from "../data/shiftPunches.js";
import { errors } from "../errors.js";

// Each `add` function returns the stored record, or nothing if its id is taken.

const received = (record, caller, receivedAt) => ({ ...record, driverId: caller.id, receivedAt });

/** Retention runs from the latest of a record's own times. */
export const keptFrom = ({ receivedAt }, ...times) =>
  keptUntil("hours", orderingTime(times.sort().at(-1), receivedAt));

/** The caller's own record that a correction names, or null if it is no correction. */
export async function editedRecord(db, find, caller, editedFrom) {
  if (!editedFrom) return null;
  const edited = await find(db, caller.id, editedFrom);
  if (!edited) throw errors.invalid("editedFrom", "The server has no such record of yours.");
  return edited;
}

export async function addDutyEvent({ db, now }, caller, record, contentHash) {
  const edited = await editedRecord(db, findDutyEvent, caller, record.editedFrom);
  const event = received(record, caller, now());
  event.editedFrom ??= null;
  event.recordedAt ??= event.receivedAt;
  if (event.withdrawn) {
    Object.assign(event, { status: edited.status, at: edited.at, location: edited.location });
  }
  const row = {
    ...event,
    originalId: edited && (edited.originalId ?? edited.id),
    keptUntil: keptFrom(event, event.at, record.recordedAt ?? event.at),
    contentHash,
  };
  return (await insertDutyEvent(db, row)) ? event : undefined;
}

const addWith =
  (insert, timeField) =>
  async ({ db, now }, caller, record, contentHash) => {
    const stored = received(record, caller, now());
    const row = { ...stored, keptUntil: keptFrom(stored, stored[timeField]), contentHash };
    return (await insert(db, row)) ? stored : undefined;
  };

export const addDayCertification = addWith(insertDayCertification, "certifiedAt");
export const addPriorHours = addWith(insertPriorHours, "recordedAt");

/** What the hours rules need of a driver for a window. */
export async function readDutyRecords(db, driverId, window) {
  const [dutyEvents, shiftPunches, priorHours] = await Promise.all([
    listDutyEvents(db, driverId, window),
    listShiftPunches(db, driverId, window),
    listPriorHours(db, driverId, window),
  ]);
  return { dutyEvents, shiftPunches, priorHours };
}

export const readHoursRecords = async (db, driverId, window) => ({
  ...(await readDutyRecords(db, driverId, window)),
  dayCertifications: await listDayCertifications(db, driverId, window),
});
