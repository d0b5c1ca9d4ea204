import { can } from "@tih/rules";
import { useCore, useLocal } from "../context/CoreContext.js";
import { blockOf } from "../storage/access.js";
import { currentSession } from "../storage/tables.js";
import { isSignedIn } from "../sync/account.js";

/** Which part of the app may show: "signIn", "password", "inactive", "unchecked" or "open". */
export const useGate = () =>
  useLocal((state) => {
    if (!isSignedIn(state)) return "signIn";
    const { user, access } = currentSession(state);
    return blockOf(access) ?? (user.mustChangePassword ? "password" : "open");
  });

/** Why the last user is at Sign-in: "signedOut", "deactivated", "expired", "unreadable" or null. */
export const useEndReason = () =>
  useLocal((state) => (state.tokensUnreadable ? "unreadable" : currentSession(state)?.ended));

/** A driver must be able to produce the report, unless they signed out or were deactivated. */
export const useMayShowRoadside = () =>
  useLocal((state) => {
    const session = currentSession(state);
    return (
      Boolean(session) &&
      can(session.user, "drive") &&
      !["signedOut", "deactivated"].includes(session.ended)
    );
  });

export function useAccount() {
  const { account, signIn, sync } = useCore();
  return {
    signIn,
    signOut: account.signOut,
    async changePassword(passwords) {
      await account.changePassword(passwords);
      sync();
    },
  };
}
