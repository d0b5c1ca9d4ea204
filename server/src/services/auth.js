import { randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@tih/rules";
import { findFleet, withFleetLock } from "../data/fleets.js";
import { findFounderId, listUnknownUserIds } from "../data/identities.js";
import * as sessions from "../data/sessions.js";
import * as uploadTokens from "../data/uploadTokens.js";
import { findCredentials } from "../data/users.js";
import { transact } from "../database/queries.js";
import { errors } from "../errors.js";
import { sha256 } from "./hashes.js";

const ACCESS_TOKEN_MS = HOUR_MS;
const IDLE_SESSION_MS = 90 * DAY_MS;
const UPLOAD_GRACE_MS = 30 * DAY_MS;

const newToken = () => randomBytes(32).toString("base64url");

function checkActive({ active, closedAt }) {
  if (closedAt) throw errors.accountClosed();
  if (!active) throw errors.deactivated();
}

async function grantAccess(trx, now, user, refreshToken) {
  checkActive(user);
  const sessionId = sha256(refreshToken);
  const accessToken = newToken();
  await sessions.insertAccessToken(trx, {
    id: sha256(accessToken),
    sessionId,
    expiresAt: now(ACCESS_TOKEN_MS),
  });
  // Derived, so that each refresh gives the same one though only its hash is stored.
  const uploadToken = sha256(`upload ${refreshToken}`);
  await uploadTokens.keepUploadToken(trx, {
    id: sha256(uploadToken),
    sessionId,
    userId: user.id,
    endsAt: now(IDLE_SESSION_MS),
  });
  const fleet = await findFleet(trx, user.fleetId);
  const originId = sha256(`origin ${await findFounderId(trx, user.fleetId)}`);
  return { accessToken, refreshToken, uploadToken, user, fleet, originId };
}

export async function signIn({ db, now, passwords }, { email, password, knownAs = [] }) {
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
    const granted = await grantAccess(trx, now, user, refreshToken);
    return { ...granted, unknownIds: await listUnknownUserIds(trx, knownAs) };
  });
}

/** The refresh token stays the same, so that a lost reply or a race signs nobody out. */
export async function refresh({ db, now }, refreshToken) {
  const id = sha256(refreshToken);
  const session = await sessions.findSession(db, id);
  if (!session) throw errors.unauthorized();
  const { fleetId } = (await findCredentials(db, { id: session.userId })).user;
  // Under the lock, or it could extend an upload token that a deactivation has just ended.
  return withFleetLock(db, fleetId, async (trx) => {
    if (!(await sessions.extendSession(trx, id, now(), now(IDLE_SESSION_MS)))) {
      throw errors.unauthorized();
    }
    const { user } = await findCredentials(trx, { id: session.userId });
    return grantAccess(trx, now, user, refreshToken);
  });
}

export const signOut = ({ db, now }, refreshToken) =>
  transact(db, async (trx) => {
    const sessionId = sha256(refreshToken);
    await sessions.deleteSession(trx, sessionId);
    await uploadTokens.endUploadTokens(trx, { sessionId }, now());
  });

/**
 * Read anew for each request, so that a deactivation on any server holds at once. The holder of an
 * upload token whose session has ended may add only what is `datedBefore` that end.
 */
export async function identify({ db, now }, token, { withUploadToken }) {
  if (!token) throw errors.unauthorized();
  const id = sha256(token);
  const caller = await sessions.findCaller(db, id, now());
  if (caller) {
    checkActive(caller);
    return caller;
  }
  const uploader = withUploadToken && (await sessions.findUploader(db, id, now(-UPLOAD_GRACE_MS)));
  if (!uploader) throw errors.unauthorized();
  return { ...uploader, datedBefore: uploader.endsAt <= now() ? uploader.endsAt : undefined };
}

export async function deleteExpiredTokens({ db, now }) {
  await sessions.deleteExpiredSessions(db, now());
  await uploadTokens.deleteUploadTokensEndedBy(db, now(-UPLOAD_GRACE_MS));
}
