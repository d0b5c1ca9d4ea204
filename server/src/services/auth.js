import { randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@tih/rules";
import { findFleet, withFleetLock } from "../data/fleets.js";
import * as sessions from "../data/sessions.js";
import { findCredentials, setPassword } from "../data/users.js";
import { transact } from "../database/queries.js";
import { errors } from "../errors.js";
import { sha256 } from "./hashes.js";
import { randomPassword } from "./passwords.js";

const ACCESS_TOKEN_MS = HOUR_MS;
const IDLE_SESSION_MS = 90 * DAY_MS;

const newToken = () => randomBytes(32).toString("base64url");

async function grantAccess(trx, now, user, refreshToken) {
  if (!user.active) throw errors.deactivated();
  const accessToken = newToken();
  await sessions.insertAccessToken(trx, {
    id: sha256(accessToken),
    sessionId: sha256(refreshToken),
    expiresAt: now(ACCESS_TOKEN_MS),
  });
  return { accessToken, refreshToken, user, fleet: await findFleet(trx, user.fleetId) };
}

export async function signIn({ db, now, passwords }, { email, password }) {
  const checked = await findCredentials(db, { email });
  if (!(await passwords.matches(checked?.passwordHash, password))) {
    throw errors.invalidCredentials();
  }
  return withFleetLock(db, checked.user.fleetId, async (trx) => {
    // The password may have been reset while it was being checked.
    const { user, passwordHash } = await findCredentials(trx, { id: checked.user.id });
    if (passwordHash !== checked.passwordHash) throw errors.invalidCredentials();
    const refreshToken = newToken();
    const id = sha256(refreshToken);
    await sessions.insertSession(trx, { id, userId: user.id, expiresAt: now(IDLE_SESSION_MS) });
    return grantAccess(trx, now, user, refreshToken);
  });
}

/** The refresh token stays the same, so that a lost reply or a race signs nobody out. */
export const refresh = ({ db, now }, refreshToken) =>
  transact(db, async (trx) => {
    const id = sha256(refreshToken);
    const session = await sessions.extendSession(trx, id, now(), now(IDLE_SESSION_MS));
    if (!session) throw errors.unauthorized();
    const { user } = await findCredentials(trx, { id: session.userId });
    return grantAccess(trx, now, user, refreshToken);
  });

export const signOut = ({ db }, refreshToken) => sessions.deleteSession(db, sha256(refreshToken));

/** Read anew for each request, so that a deactivation on any server holds at once. */
export async function identify({ db, now }, accessToken) {
  const caller = accessToken && (await sessions.findCaller(db, sha256(accessToken), now()));
  if (!caller) throw errors.unauthorized();
  if (!caller.active) throw errors.deactivated();
  return caller;
}

export async function changePassword({ db, passwords }, caller, { currentPassword, newPassword }) {
  const wrong = () => errors.invalid("currentPassword", "This is not your current password.");
  const { user, passwordHash: replacing } = await findCredentials(db, { id: caller.id });
  if (!(await passwords.matches(replacing, currentPassword))) throw wrong();
  const passwordHash = await passwords.hash(newPassword);
  await withFleetLock(db, user.fleetId, async (trx) => {
    const change = { passwordHash, temporary: false, replacing };
    if (!(await setPassword(trx, user.id, change))) throw wrong();
    await sessions.deleteSessionsOf(trx, user.id, { except: caller.sessionId });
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
    return { ...user, mustChangePassword: true, temporaryPassword };
  });
}
