import { can } from "@tih/rules";
import { useCore, useLocal } from "../context/CoreContext.js";
import { blockOf } from "../storage/access.js";
import { accountsOf, mayEnterOffline } from "../storage/accounts.js";
import { currentSession } from "../storage/tables.js";
import { isSignedIn } from "../sync/account.js";

/** Which part of the app may show: "signIn", "password", "inactive", "unchecked" or "open". */
export const useGate = () =>
  useLocal((state) => {
    if (!isSignedIn(state)) return "signIn";
    const { user, access } = currentSession(state);
    return blockOf(access) ?? (user.mustChangePassword ? "password" : "open");
  });

/** Why the last user is at Sign-in: their account's `ended`, "unreadable" or null. */
export const useEndReason = () =>
  useLocal((state) => (state.tokensUnreadable ? "unreadable" : currentSession(state)?.ended));

/** A driver must be able to produce the report, unless they or the fleet ended their turn. */
export const useMayShowRoadside = () =>
  useLocal((state) => {
    const session = currentSession(state);
    return (
      Boolean(session) &&
      can(session.user, "drive") &&
      (!session.ended || session.ended === "expired")
    );
  });

/** The people whom this device can let in with no signal, by name. */
export function useKnownUsers() {
  const session = useLocal((state) => state.session);
  const accounts = useLocal((state) => state.accounts);
  return accountsOf({ session, accounts })
    .filter(mayEnterOffline)
    .map(({ server, user: { id, name, email } }) => ({ id, name, email, server }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Whether the signed-in user could get back in with no signal. */
export const useKnowsPassword = () =>
  useLocal((state) => Boolean(currentSession(state)?.knowsPassword));

export function useAccount() {
  const { account, signIn, sync } = useCore();
  return {
    signIn,
    signOut: account.signOut,
    switchDriver: account.switchDriver,
    async changePassword(passwords) {
      await account.changePassword(passwords);
      sync();
    },
  };
}
