import { findUser } from "../data/users.js";
import { resetPassword } from "./passwordChanges.js";
import { addUser, changeUser } from "./users.js";

/**
 * Adds a user under the id `requestId`. If an earlier try did so and its reply was lost, so was the
 * temporary password: the user gets the fields as they are now, a new password, and `alreadyAdded`.
 */
export async function addUserOnce(context, admin, { requestId: id, ...fields }) {
  const { fleetId } = admin;
  const earlier = id && (await findUser(context.db, fleetId, id));
  if (!earlier) return addUser(context, fleetId, id ? { ...fields, id } : fields);
  const isUntouched = earlier.mustChangePassword && earlier.email === fields.email;
  if (!isUntouched) return addUser(context, fleetId, fields);
  const user = await changeUser(context, admin, id, fields);
  return { ...(await resetPassword(context, user)), alreadyAdded: true };
}
