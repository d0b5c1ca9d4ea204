import { ApiError } from "../api/ApiError.js";
import { createClient } from "../api/client.js";
import { agedAccess, checkedAccess } from "../storage/access.js";
import { accountChange, accountsOf, isPresent } from "../storage/accounts.js";
import { currentSession, ownerOf } from "../storage/tables.js";

/**
 * Who is signed in. The session row outlives its tokens: its `ended` says why, and
 * `tokensUnreadable` in the store is a fault of this start only.
 */
export const isSignedIn = (state) =>
  Boolean(currentSession(state)) && !currentSession(state).ended && !state.tokensUnreadable;

/** How an account has ended, given an error of the kind "account". */
export function endOf({ code, accountClosed }) {
  if (accountClosed) return "closed";
  return code === "deactivated" ? "deactivated" : "expired";
}

/** The signed-in user's session. `onEnded` is called when it ends with records perhaps unsent. */
export function createAccount({ store, secrets, keyring, passwords, clock, makeGate, onEnded }) {
  let client = null;
  let clientOwner = null;
  const session = () => currentSession(store.getState());
  const changeAccount = (account, fields) =>
    store.stage([accountChange(store.getState(), account, fields)]);
  const change = (fields) => changeAccount(session(), fields);

  const hasClient = () => client !== null && clientOwner === ownerOf(session());
  const isCurrent = (asking) => asking === client && hasClient();

  // A broken secure store must not keep records from being sent. The tokens then last until the app
  // closes, and the next start says that the sign-in could not be read.
  function keepTokens(account, { accessToken, refreshToken, uploadToken }) {
    return Promise.all([
      secrets.write({ owner: ownerOf(account), accessToken, refreshToken }).catch(console.warn),
      keyring.add(account.user.id, { refreshToken, uploadToken }),
    ]);
  }

  function disconnect() {
    client = null;
    return secrets.clear().catch(console.warn);
  }

  /** Ends anyone's account on this device. Only the token that sends their records is kept. */
  async function end(account, ended) {
    await Promise.all([
      isPresent(store.getState(), account) && disconnect(),
      keyring.update(account.user.id, ({ uploadToken }) => ({ uploadToken })),
      changeAccount(account, { ended, knowsPassword: false }),
    ]);
    onEnded();
  }

  function noteOutcome(error) {
    store.setState({ online: error?.kind !== "unreachable" });
    if (error?.status === 402) change({ access: { ...session().access, status: "inactive" } });
    if (error?.kind !== "account") return;
    if (error.code === "password_change_required") {
      change({ user: { ...session().user, mustChangePassword: true } });
    } else {
      end(session(), endOf(error));
    }
  }

  function connect(account, tokens) {
    const own = createClient({
      server: account.server,
      tokens,
      clock,
      // A session that 0.1.0 began gets its upload token and its origin here.
      onTokens: (fresh) =>
        isCurrent(own) &&
        Promise.all([
          keepTokens(account, fresh),
          change({ originId: fresh.originId, holdsKeys: true }),
        ]),
      onOutcome: (error) => isCurrent(own) && noteOutcome(error),
    });
    client = own;
    clientOwner = ownerOf(account);
  }

  const isConnected = () => isSignedIn(store.getState()) && hasClient();

  function api() {
    if (!isConnected()) throw new ApiError("account", "Sign in again.");
    return client;
  }

  async function resume(readTokens = () => secrets.read()) {
    if (!session() || session().ended) return;
    try {
      const tokens = await readTokens();
      if (tokens?.owner !== ownerOf(session())) throw new Error("The saved sign-in is missing.");
      connect(session(), tokens);
      store.setState({ tokensUnreadable: null });
    } catch (error) {
      store.setState({ tokensUnreadable: error });
    }
  }

  /** Another browser tab can sign in or out under this one. */
  const followOtherTabs = () =>
    store.subscribe((state, before) => {
      if (state.session === before.session) return;
      if (session().ended) client = null;
      else if (!hasClient()) resume();
    });

  /** Makes this account the signed-in one, and sets aside whoever was there. */
  async function enter(account, tokens, otherChanges = []) {
    client = null;
    await keepTokens(account, tokens);
    const last = session();
    const setAside =
      last && ownerOf(last) !== ownerOf(account)
        ? [["accounts", ownerOf(last), { ...last, ended: last.ended ?? "switched" }]]
        : [];
    connect(account, tokens);
    // Staged, so that a phone with no room left can still sign in and send what it holds.
    const current = { ...account, ended: null, holdsKeys: true };
    const saved = store.stage([...setAside, ...otherChanges, ["session", "current", current]]);
    store.setState({ tokensUnreadable: null });
    await saved;
  }

  /** Hands the device over. The user's sign-in stays on it, behind their password. */
  const switchDriver = () => Promise.all([disconnect(), change({ ended: "switched" })]);

  async function signOut() {
    const leaving = client;
    await end(session(), "signedOut");
    // With no signal the tokens are still gone from here, and lapse on the server.
    await leaving?.logOut().catch(console.warn);
  }

  async function changePassword(typed) {
    const asking = api();
    const { user } = await asking.request({
      method: "post",
      url: "/auth/password",
      data: typed,
      isAnswer: (reply) => reply.user,
    });
    const keys = await passwords.keysFor(typed.newPassword);
    if (!isCurrent(asking)) return;
    await Promise.all([
      keyring.add(user.id, keys),
      change({ user: { ...session().user, ...user }, knowsPassword: true }),
    ]);
  }

  const gate = makeGate({ api, clock });

  async function checkSubscription() {
    const asking = api();
    const result = await gate.check();
    if (isCurrent(asking)) change({ access: checkedAccess(result) });
  }

  /** Ages the cached access of everyone who could still get in with it. */
  function countOfflineTime() {
    const state = store.getState();
    const changes = accountsOf(state)
      .filter(({ ended }) => !ended || ended === "switched")
      .map((it) => accountChange(state, it, { access: agedAccess(it.access, clock.now()) }));
    return changes.length > 0 && store.stage(changes);
  }

  return {
    api,
    change,
    changeAccount,
    resume,
    followOtherTabs,
    enter,
    end,
    switchDriver,
    signOut,
    changePassword,
    checkSubscription,
    countOfflineTime,
    isConnected,
    canSend: () => isConnected() && !session().user.mustChangePassword,
  };
}
