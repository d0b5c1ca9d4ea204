import { isClockWrong, MINUTE_MS, toMs } from "@tih/rules";
import { insertArrivalNote } from "../data/arrivalNotes.js";
import { resumeErasure } from "../data/retention.js";
import { errors } from "../errors.js";

/** Refuses a record that was made after its sender's session ended. A fast clock is allowed for. */
export function checkDatedInTime({ datedBefore, active, clockAheadMs = 0 }, time) {
  if (!datedBefore || toMs(time) - Math.max(clockAheadMs, 0) <= toMs(datedBefore)) return;
  const end = active ? "signed out" : "was deactivated";
  throw errors.forbidden(`This record is dated after its author ${end}.`);
}

/** Keeps what the admin should know of how a record came, if anything. */
export async function noteArrival(
  db,
  { id: userId, active, closedAt, clockAheadMs = 0 },
  recordId,
) {
  const clockAheadMin = Math.round(clockAheadMs / MINUTE_MS);
  if (active && !isClockWrong(clockAheadMin)) return;
  await insertArrivalNote(db, { recordId, userId, clockAheadMin, afterDeactivation: !active });
  if (closedAt) await resumeErasure(db, userId);
}
