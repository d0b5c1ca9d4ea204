import { keptUntil, orderingTime } from "@tih/rules";
import { insertDayCertification, listDayCertifications } from "../data/dayCertifications.js";
import { findDutyEvent, insertDutyEvent, listDutyEvents } from "../data/dutyEvents.js";
import { insertPriorHours, listPriorHours } from "../data/priorHours.js";
import * as punches from "../data/shiftPunches.js";
import { errors } from "../errors.js";
import { periodOf } from "./inspections.js";

// Each `add` function returns the stored record, or nothing if its id is taken.

const received = (record, caller, receivedAt) => ({ ...record, driverId: caller.id, receivedAt });

/** Retention runs from the latest of a record's own times. */
const keptFrom = ({ receivedAt }, ...times) =>
  keptUntil("hours", orderingTime(times.sort().at(-1), receivedAt));

async function originalOf(db, { driverId, editedFrom }) {
  if (!editedFrom) return null;
  const edited = await findDutyEvent(db, driverId, editedFrom);
  if (!edited) throw errors.invalid("editedFrom", "The server has no such duty event of yours.");
  return edited.originalId ?? edited.id;
}

export async function addDutyEvent({ db, now }, caller, record, contentHash) {
  const event = received(record, caller, now());
  event.editedFrom ??= null;
  event.recordedAt ??= event.receivedAt;
  const row = {
    ...event,
    originalId: await originalOf(db, event),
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

/** Punch In and Punch Out share an id, so a resend is told by its times and not by its hash. */
export async function addShiftPunch({ db, now }, caller, record) {
  const { id, inAt, outAt = null, addedAt = null } = record;
  const punch = received({ id, inAt, outAt, addedAt }, caller, now());
  const row = { ...punch, keptUntil: keptFrom(punch, outAt ?? inAt, addedAt ?? inAt) };
  if (await punches.insertShiftPunch(db, row)) return punch;
  const closedNow = outAt && (await punches.closeShiftPunch(db, row));
  const stored = await punches.findShiftPunch(db, id);
  if (closedNow) return stored;
  if (stored.driverId !== caller.id) throw errors.idConflict();
  if (stored.inAt !== inAt) throw errors.idConflict("inAt");
  if (outAt && stored.outAt !== outAt) throw errors.idConflict("outAt");
  throw errors.alreadyStored(id);
}

/** The fleet's days from `firstDate` to `lastDate`. With no end it takes in wrong clocks too. */
export function hoursWindow(timezone, firstDate, lastDate = "9000-01-01") {
  return { firstDate, lastDate, ...periodOf({ from: firstDate, to: lastDate }, timezone) };
}

/** What the hours rules need of a driver for a window. */
export async function readDutyRecords(db, driverId, window) {
  const [dutyEvents, shiftPunches, priorHours] = await Promise.all([
    listDutyEvents(db, driverId, window),
    punches.listShiftPunches(db, driverId, window),
    listPriorHours(db, driverId, window),
  ]);
  return { dutyEvents, shiftPunches, priorHours };
}

export const readHoursRecords = async (db, driverId, window) => ({
  ...(await readDutyRecords(db, driverId, window)),
  dayCertifications: await listDayCertifications(db, driverId, window),
});
