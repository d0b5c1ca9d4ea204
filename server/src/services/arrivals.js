import { isClockWrong, localIdOf, MINUTE_MS, toMs } from "@tih/rules";
import { insertArrivalNote } from "../data/arrivalNotes.js";
import { errors } from "../errors.js";
import { findMissing } from "./missing.js";

/** Refuses a record that was made after its sender's session ended. A fast clock is allowed for. */
export function checkDatedInTime({ datedBefore, active, clockAheadMs = 0 }, times) {
  const isInTime = (time) => toMs(time) - Math.max(clockAheadMs, 0) <= toMs(datedBefore);
  if (!datedBefore || times.filter(Boolean).every(isInTime)) return;
  const end = active ? "signed out" : "was deactivated";
  throw errors.forbidden(`This record is dated after its author ${end}.`);
}

/**
 * Keeps what the admin should know of how a record came, if anything. It is written before the
 * record, so that no crash and no download can fall between the two.
 */
export async function noteArrival(db, caller, entity, payload) {
  const { id: userId, fleetId, active, clockAheadMs = 0 } = caller;
  const clockAheadMin = Math.round(clockAheadMs / MINUTE_MS);
  if (active && !isClockWrong(clockAheadMin)) return;
  const sent = { kind: entity, id: localIdOf({ entity, payload }) };
  if ((await findMissing({ db }, { fleetId }, [sent])).length === 0) return;
  const note = { recordId: payload.id, userId, clockAheadMin, afterDeactivation: !active };
  await insertArrivalNote(db, note);
}
