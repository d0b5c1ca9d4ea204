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
  // The row may have been tidied away while the server was being asked about it.
  const row = { ...(accountOf(state, owner) ?? account), ...fields };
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
 * As much of an account as its records tell, where they have outlasted its row: 0.1.0 kept only the
 * last user's, and a write can fail. A record that 0.1.0 or a download stored has no `author`.
 */
function lostAccounts(state) {
  const rows = Object.values(state.records);
  const owners = [...new Set(rows.map((row) => row.owner))].filter((it) => !accountOf(state, it));
  return owners.map((owner) => {
    const own = rows.filter((row) => row.owner === owner).sort((a, b) => b.seq - a.seq);
    const { originId, ...user } = own[0].author ?? { id: owner.split("|").pop() };
    const formerIds = [...new Set(own.flatMap((row) => row.author?.id ?? []))];
    return { owner, fleetKey: own[0].fleet, originId, user, formerIds };
  });
}

/** Everyone of whom this device holds anything. */
export const everyoneKnown = (state) => [...accountsOf(state), ...lostAccounts(state)];

/**
 * Who has signed in, given the server's reply: the account that they had here, if any, and the keys
 * of their records. `originId` tells a server from any other, at whatever address. Someone whom a
 * restore lost and an admin added again is known by their e-mail, once their old id is gone.
 */
export function recognise(state, server, { user, fleet, originId, unknownIds = [] }) {
  const accounts = everyoneKnown(state);
  const ofOrigin = accounts.filter((it) => it.originId && it.originId === originId);
  const known =
    accounts.find((it) => it.user.id === user.id && (!it.originId || ofOrigin.includes(it))) ??
    ofOrigin.find((it) => it.user.email === user.email && unknownIds.includes(it.user.id));
  return {
    known,
    owner: ownerOf(known ?? { server, user }),
    fleetKey: fleetOf(known ?? ofOrigin[0] ?? { server, fleet }),
  };
}
