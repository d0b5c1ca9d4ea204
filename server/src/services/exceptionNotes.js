import { keptUntil, orderingTime } from "@tih/rules";
import { insertExceptionNote } from "../data/exceptionNotes.js";
import { findUser } from "../data/users.js";
import { errors } from "../errors.js";

/** Stores what was done about an exception. Returns nothing if its id is taken. */
export async function addExceptionNote(
  { db, now },
  caller,
  { id, at, note, exception },
  contentHash,
) {
  const { fleetId } = caller;
  const { id: exceptionId, kind, date, driverId = null, vehicleId = null, unit = null } = exception;
  if (driverId && !(await findUser(db, fleetId, driverId))) {
    throw errors.invalid("exception.driverId", "This driver is not in your fleet.");
  }
  const receivedAt = now();
  const writtenAt = orderingTime(at, receivedAt);
  const row = {
    ...{ id, fleetId, authorId: caller.id, at: writtenAt, note, receivedAt, contentHash },
    ...{ exceptionId, kind, date, driverId, vehicleId, unit },
    keptUntil: keptUntil("hours", writtenAt),
  };
  return (await insertExceptionNote(db, row)) ? { id } : undefined;
}
