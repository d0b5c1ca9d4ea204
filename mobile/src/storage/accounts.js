import { isOutOfDate } from "./access.js";
import { currentSession, fleetOf, ownerOf, TABLES } from "./tables.js";

// An account is the session row of someone who uses this device. Its `ended` says why they are not
// signed in now: "switched", "signedOut", "expired", "deactivated" or "closed".

export function accountsOf(state) {
  const session = currentSession(state);
  return Object.values({ ...state.accounts, ...(session && { [ownerOf(session)]: session }) });
}

export const isPresent = (state, account) =>
  Boolean(currentSession(state)) && ownerOf(currentSession(state)) === ownerOf(account);

/** Whose records these are. 0.1.0 kept one user's records apart for each address of a server. */
export const belongsTo = (account, owner) =>
  owner === ownerOf(account) || owner.endsWith(`|${account.user.id}`);

export function accountOf(state, owner) {
  const accounts = accountsOf(state);
  const exact = accounts.find((account) => ownerOf(account) === owner);
  return exact ?? accounts.find((account) => belongsTo(account, owner));
}

/** The change that gives an account these fields, wherever it is kept. */
export function accountChange(state, account, fields) {
  const owner = ownerOf(account);
  const row = { ...accountOf(state, owner), ...fields };
  return isPresent(state, account) ? ["session", "current", row] : ["accounts", owner, row];
}

export const mayEnterOffline = ({ ended, knowsPassword, access }) =>
  ended === "switched" && Boolean(knowsPassword) && !isOutOfDate(access);

/** The `[table, id]` of the account's records, drafts and the like. */
export const belongingsOf = (state, account) =>
  TABLES.filter((table) => table !== "accounts").flatMap((table) =>
    Object.keys(state[table])
      .filter((id) => id.startsWith(ownerOf(account)))
      .map((id) => [table, id]),
  );

/**
 * Who has signed in, given the server's reply: the account that they had here, if any, and the keys
 * of their records. `originId` tells a server from any other, at whatever address. Someone whom a
 * restore lost and an admin added again is known by their e-mail, once their old id is gone.
 */
export function recognise(state, server, { user, fleet, originId, unknownIds = [] }) {
  const accounts = accountsOf(state);
  const ofOrigin = accounts.filter((it) => it.originId && it.originId === originId);
  const known =
    accounts.find((it) => it.user.id === user.id && (!it.originId || ofOrigin.includes(it))) ??
    ofOrigin.find((it) => it.user.email === user.email && unknownIds.includes(it.user.id));
  if (known) return { known, owner: ownerOf(known), fleetKey: fleetOf(known) };

  // Records can outlast their account's row: 0.1.0 kept only the last, and storage can be wiped.
  const record = Object.values(state.records).find(
    ({ owner }) => owner.endsWith(`|${user.id}`) && !accountOf(state, owner),
  );
  if (record) return { owner: record.owner, fleetKey: record.fleet };
  return { owner: ownerOf({ server, user }), fleetKey: fleetOf(ofOrigin[0] ?? { server, fleet }) };
}
