import { can } from "@tih/rules";
import { listFleets } from "../data/fleets.js";
import { forgetDevices, takeLaterPassword } from "../data/restore.js";
import { findUser, listUsers } from "../data/users.js";
import { transact } from "../database/queries.js";
import { saveUserChange } from "./userSettings.js";

/** What the replaced database had taken from a user that the backup would give back. */
function takenAway(user, later) {
  const isDemoted =
    !can(user, "drive") &&
    (can(later, "drive") || (can(user, "manageUsers") && !can(later, "manageUsers")));
  return {
    ...(user.active && !later.active && { active: false }),
    ...(isDemoted && { role: later.role, access: later.access ?? user.access }),
  };
}

/**
 * Keeps a restored backup from letting back in anyone who was shut out since. `laterUsers` are the
 * rows of the database that it replaced. Returns each fleet with the admins who can now sign in.
 */
export const secureRestored = ({ db, now }, laterUsers) =>
  transact(db, async (trx) => {
    for (const later of laterUsers) {
      const user = await findUser(trx, later.fleetId, later.id);
      if (!user) continue;
      await takeLaterPassword(trx, later);
      await saveUserChange(trx, user, { ...user, ...takenAway(user, later) }, { madeAt: now() });
    }
    await forgetDevices(trx);
    const fleets = [];
    for (const { id, name } of await listFleets(trx)) {
      fleets.push({ name, admins: await listUsers(trx, id, { role: "admin", active: true }) });
    }
    return fleets;
  });
