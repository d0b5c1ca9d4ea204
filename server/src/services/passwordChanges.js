import { DAY_MS } from "@tih/rules";
import { withFleetLock } from "../data/fleets.js";
import * as sessions from "../data/sessions.js";
import * as uploadTokens from "../data/uploadTokens.js";
import { findCredentials, setPassword } from "../data/users.js";
import { errors } from "../errors.js";
import { randomPassword } from "./passwords.js";

const PASSWORD_RETRY_MS = DAY_MS;

const wrongPassword = (message = "This is not your current password.") =>
  errors.invalid("currentPassword", message);

/** Passes if this session has just made this very change, and the reply was lost. */
async function checkIsRepeat({ db, now, passwords }, caller, passwordHash, newPassword) {
  const session = await sessions.findSession(db, caller.sessionId);
  if (!(session?.changedPasswordAt > now(-PASSWORD_RETRY_MS))) throw wrongPassword();
  if (await passwords.matches(passwordHash, newPassword)) return;
  throw wrongPassword(
    "Your password was changed on this device a short while ago. Enter the new one here.",
  );
}

export async function changePassword(context, caller, { currentPassword, newPassword }) {
  const { db, now, passwords } = context;
  const { user, passwordHash: replacing } = await findCredentials(db, { id: caller.id });
  if (!(await passwords.matches(replacing, currentPassword))) {
    await checkIsRepeat(context, caller, replacing, newPassword);
    return user;
  }
  const passwordHash = await passwords.hash(newPassword);
  await withFleetLock(db, user.fleetId, async (trx) => {
    const change = { passwordHash, temporary: false, replacing };
    if (!(await setPassword(trx, user.id, change))) throw wrongPassword();
    const except = caller.sessionId;
    await sessions.notePasswordChange(trx, except, now());
    await sessions.deleteSessionsOf(trx, user.id, { except });
    await uploadTokens.endUploadTokens(trx, { userId: user.id }, now(), { except });
  });
  return { ...user, mustChangePassword: false };
}

/** Gives a user a temporary password and ends their sessions. */
export async function resetPassword({ db, passwords }, { id, fleetId }) {
  const temporaryPassword = randomPassword();
  const passwordHash = await passwords.hash(temporaryPassword);
  return withFleetLock(db, fleetId, async (trx) => {
    const { user } = await findCredentials(trx, { id });
    if (user.closedAt) throw errors.invalid("id", "This account is closed.");
    await setPassword(trx, id, { passwordHash, temporary: true });
    await sessions.deleteSessionsOf(trx, id);
    await uploadTokens.deleteUploadTokensOf(trx, id);
    return { ...user, mustChangePassword: true, temporaryPassword };
  });
}
