import { MINUTE_MS, toMs } from "@tih/rules";
import { ApiError } from "../api/ApiError.js";
import { createClient, requestTokens } from "../api/client.js";
import { agedAccess, checkedAccess } from "../storage/access.js";
import { currentSession, ownerOf } from "../storage/tables.js";

/**
 * Who is signed in. The session row outlives its tokens: its `ended` says why ("signedOut",
 * "deactivated" or "expired"), and `tokensUnreadable` in the store is a fault of this start only.
 */
export const isSignedIn = (state) =>
  Boolean(currentSession(state)) && !currentSession(state).ended && !state.tokensUnreadable;

export function createAccount({ store, secrets, clock, makeGate }) {
  let client = null;
  let clientOwner = null;
  const session = () => currentSession(store.getState());
  const change = (fields) => store.stage([["session", "current", { ...session(), ...fields }]]);

  const hasClient = () => client !== null && clientOwner === ownerOf(session());
  const isCurrent = (asking) => asking === client && hasClient();

  // A broken secure store must not keep records from being sent. The tokens then last until the app
  // closes, and the next start says that the sign-in could not be read.
  const keepTokens = (tokens) => secrets.write(tokens).catch(console.warn);

  function end(reason) {
    client = null;
    return Promise.all([change({ ended: reason }), secrets.clear().catch(console.warn)]);
  }

  function noteOutcome(error) {
    store.setState({ online: error?.kind !== "unreachable" });
    if (error?.status === 402) change({ access: { ...session().access, status: "inactive" } });
    if (error?.kind !== "account") return;
    if (error.code === "password_change_required") {
      change({ user: { ...session().user, mustChangePassword: true } });
    } else {
      end(error.code === "deactivated" ? "deactivated" : "expired");
    }
  }

  function connect(server, { owner, ...tokens }) {
    const own = createClient({
      server,
      tokens,
      onTokens: (fresh) => isCurrent(own) && keepTokens({ owner, ...fresh }),
      onOutcome: (error) => isCurrent(own) && noteOutcome(error),
    });
    client = own;
    clientOwner = owner;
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
      connect(session().server, tokens);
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

  async function signIn({ server, email, password }) {
    const { accessToken, refreshToken, user, fleet } = await requestTokens(server, "/auth/login", {
      email,
      password,
    });
    const access = checkedAccess({ status: fleet.subscriptionStatus, checkedAt: clock.now() });
    const signedIn = { server, user, fleet, access, ended: null };
    const tokens = { owner: ownerOf(signedIn), accessToken, refreshToken };
    client = null;
    await keepTokens(tokens);
    connect(server, tokens);
    // Staged, so that a phone with no room left can still sign in and send what it holds.
    const saved = store.stage([["session", "current", signedIn]]);
    store.setState({ tokensUnreadable: null, online: true });
    await saved;
  }

  async function signOut() {
    const leaving = client;
    await end("signedOut");
    // With no signal the tokens are still gone from here, and lapse on the server.
    await leaving?.logOut().catch(console.warn);
  }

  async function changePassword(passwords) {
    const asking = api();
    const { user } = await asking.request({
      method: "post",
      url: "/auth/password",
      data: passwords,
      isAnswer: (reply) => reply.user,
    });
    if (isCurrent(asking)) await change({ user });
  }

  const gate = makeGate({ api, clock });

  async function checkSubscription() {
    const asking = api();
    const result = await gate.check();
    if (isCurrent(asking)) change({ access: checkedAccess(result) });
  }

  /** The server read its clock at some moment between the asking and now. */
  function compareClock(askedAt, serverTime) {
    const [least, most] = [askedAt, clock.now()].map((time) => time - toMs(serverTime));
    const clockAheadMin = Math.round((Math.max(least, 0) + Math.min(most, 0)) / MINUTE_MS);
    if (clockAheadMin !== store.getState().clockAheadMin) store.setState({ clockAheadMin });
  }

  return {
    api,
    change,
    compareClock,
    resume,
    followOtherTabs,
    signIn,
    signOut,
    changePassword,
    checkSubscription,
    isConnected,
    canSend: () => isConnected() && !session().user.mustChangePassword,
    countOfflineTime: () => change({ access: agedAccess(session().access, clock.now()) }),
  };
}
