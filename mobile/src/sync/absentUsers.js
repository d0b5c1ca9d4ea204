import { RECORD_KINDS } from "@tih/rules";
import { logOut, requestTokens } from "../api/client.js";
import { request } from "../api/request.js";
import { isOutOfDate } from "../storage/access.js";
import { accountOf, accountsOf, belongingsOf, belongsTo, isPresent } from "../storage/accounts.js";
import { ownerOf } from "../storage/tables.js";
import { endOf } from "./account.js";

/** Looks after the people who used this device and are not signed in now. */
export function createAbsentUsers({ store, account, keyring, tidyPhotos, clock }) {
  const latest = (absent) => accountOf(store.getState(), ownerOf(absent));

  /** A client that can add this user's records and do nothing else, or nothing if they have none. */
  async function uploaderFor({ server, user }) {
    const { uploadToken: token } = await keyring.read(user.id);
    const forget = (keys) =>
      keys.uploadToken === token ? { ...keys, uploadToken: undefined } : keys;
    async function send(options) {
      try {
        return await request(server, { ...options, clock, token });
      } catch (error) {
        if (error.status === 401) await keyring.update(user.id, forget);
        throw error;
      }
    }
    return token && { request: send };
  }

  /** Whether someone who handed the device over has since been deactivated, reset or closed. */
  async function checkStanding(absent) {
    const { server, user, access } = absent;
    const { refreshToken } = await keyring.read(user.id);
    const isStillAway = async () =>
      (await keyring.read(user.id)).refreshToken === refreshToken &&
      latest(absent)?.ended === "switched";
    if (!refreshToken) return;
    try {
      const fresh = await requestTokens(server, "/auth/refresh", { refreshToken }, { clock });
      if (!(await isStillAway())) return;
      await keyring.add(user.id, { uploadToken: fresh.uploadToken });
      if (!isOutOfDate(access) || access.leap) return;
      await account.end(absent, "signedOut");
      await logOut(server, refreshToken, { clock });
    } catch (error) {
      if (!error.kind) throw error;
      if (error.kind === "account" && (await isStillAway()))
        await account.end(absent, endOf(error));
    }
  }

  async function checkAll() {
    const away = accountsOf(store.getState()).filter(({ ended }) => ended === "switched");
    for (const absent of away) await checkStanding(absent);
  }

  /** All that a closed account has here, but for the records that can still be sent. */
  function erase(closed) {
    const state = store.getState();
    const isToSend = (row) => row.outbox.length > 0 && RECORD_KINDS[row.entity].schema;
    const removals = belongingsOf(state, closed).filter(
      ([table, id]) => table !== "records" || !isToSend(state.records[id]),
    );
    // The signed-in user's row in `accounts` is a copy from an earlier turn.
    if (isPresent(state, closed) && state.accounts[ownerOf(closed)]) {
      removals.push(["accounts", ownerOf(closed)]);
    }
    if (removals.length > 0) store.stage(removals).then(tidyPhotos);
    const { id, role, email } = closed.user;
    if (email) account.changeAccount(closed, { user: { id, role, name: "" } });
  }

  /** Forgets the token of whoever has left and has nothing waiting, and erases closed accounts. */
  async function tidy() {
    const hasLeft = ({ ended }) => ended && ended !== "switched";
    if (!accountsOf(store.getState()).some(hasLeft)) return;
    // What was just sent must be known as sent after a restart, when there will be no token.
    await store.save();
    if (store.getState().saveError) return;
    for (const left of accountsOf(store.getState()).filter(hasLeft)) {
      if (left.ended === "closed") erase(left);
      const rows = Object.values(store.getState().records);
      if (rows.some((row) => row.outbox.length > 0 && belongsTo(left, row.owner))) continue;
      if (left.holdsKeys) {
        // With a refresh token, the user has signed in again since.
        keyring.update(left.user.id, (keys) => (keys.refreshToken || keys.password ? keys : {}));
        account.changeAccount(left, { holdsKeys: false });
      }
      const state = store.getState();
      if (!isPresent(state, left) && belongingsOf(state, left).length === 0) {
        store.stage([["accounts", ownerOf(left), undefined]]);
      }
    }
  }

  return { uploaderFor, checkAll, tidy };
}
