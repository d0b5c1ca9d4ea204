import { findReceipt } from "../data/records.js";
import { errors } from "../errors.js";

/** The records that a caller may read: the fleet's for an admin, their own for a driver. */
export const scopeOf = ({ id, fleetId, role }) => ({
  fleetId,
  driverId: role === "admin" ? undefined : id,
});

export function checkOwnRecord(caller, { driverId = caller.id }) {
  if (driverId !== caller.id) throw errors.invalid("driverId", "This is another driver's record.");
}

/**
 * Throws the reply for an id under which the caller has stored something before. This outranks
 * every other refusal, so that nothing that has changed since can turn a retry into a failure.
 */
export async function checkNotResent(db, caller, { table, id, contentHash }) {
  const receipt = await findReceipt(db, table, id);
  if (receipt?.driverId !== caller.id) return;
  throw receipt.contentHash === contentHash ? errors.alreadyStored(id) : errors.idConflict();
}
