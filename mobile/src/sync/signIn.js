import { requestTokens } from "../api/client.js";
import { checkedAccess } from "../storage/access.js";
import { accountOf, everyoneKnown, mayEnterOffline, recognise } from "../storage/accounts.js";
import { ownerOf } from "../storage/tables.js";

// Someone whom the device can let in by itself does not wait long for a weak signal.
const BRIEF_SILENCE_MS = 5000;

const isServerSilent = ({ kind, status }) => kind === "unreachable" || status >= 500;

/** Checklists that came from a server's old address, as rows for its new one. */
const movedEditions = (editions, from, server) =>
  Object.values(editions)
    .filter((edition) => edition.server === from && from !== server)
    .map((edition) => [
      "editions",
      `${server}|${edition.checklistVersion}`,
      { ...edition, server },
    ]);

/** Returns `signIn(form)`. The server decides if it can be reached, and the device if not. */
export function createSignIn({ store, account, keyring, passwords, clock }) {
  async function online(server, reply, password) {
    const { user, fleet, originId } = reply;
    const keys = await passwords.keysFor(password);
    const state = store.getState();
    const { known, owner, fleetKey } = recognise(state, server, reply);
    const isSameId = known?.user.id === user.id;
    const formerIds = [...(known?.formerIds ?? []), ...(known && !isSameId ? [known.user.id] : [])];
    const signedIn = {
      ...known,
      ...{ server, owner, fleetKey, originId, fleet, formerIds, knowsPassword: true },
      // Others may have pruned what a user left behind. The cursor still tells of a restore.
      sync: known?.ended === "switched" ? known.sync : known?.sync && { cursor: known.sync.cursor },
      // A download gives more of a user than a sign-in does.
      user: { ...(isSameId && known.user), ...user },
      access: checkedAccess({ status: fleet.subscriptionStatus, checkedAt: clock.now() }),
    };
    if (known && !isSameId) await keyring.update(known.user.id, () => ({}));
    await keyring.add(user.id, keys);
    await account.enter(signedIn, reply, movedEditions(state.editions, known?.server, server));
    store.setState({ online: true });
  }

  async function offline(known, password) {
    const keys = await passwords.check(known.user.id, password).catch(async (error) => {
      if (error.isSpent) await account.end(known, "expired");
      throw error;
    });
    await account.enter(accountOf(store.getState(), ownerOf(known)), keys);
    store.setState({ online: false });
  }

  return async function signIn({ server, email, password }) {
    account.countOfflineTime();
    const address = email.trim().toLowerCase();
    const namesakes = everyoneKnown(store.getState()).filter(({ user }) => user.email === address);
    const known = namesakes.find((it) => it.server === server && mayEnterOffline(it));
    const knownAs = namesakes.filter((it) => it.originId).map(({ user }) => user.id);
    const options = { clock, timeout: known && BRIEF_SILENCE_MS };
    let reply;
    try {
      reply = await requestTokens(server, "/auth/login", { email, password, knownAs }, options);
    } catch (error) {
      if (known && isServerSilent(error)) return offline(known, password);
      if (known && error.code === "deactivated") await account.end(known, "deactivated");
      throw error;
    }
    return online(server, reply, password);
  };
}
