import { MINUTE_MS } from "@tih/rules";
import { serverGate } from "./api/subscriptionGate.js";
import { createDraftPhotos } from "./storage/draftPhotos.js";
import { createDrafts } from "./storage/drafts.js";
import { createLocalStore } from "./storage/localStore.js";
import { createPhotoTidy } from "./storage/photoTidy.js";
import { createRecords } from "./storage/records.js";
import { currentSession, fleetOf } from "./storage/tables.js";
import { createAbsentUsers } from "./sync/absentUsers.js";
import { createAccount } from "./sync/account.js";
import { createKeyring } from "./sync/keyring.js";
import { createOfflinePasswords } from "./sync/offlinePasswords.js";
import { createQueue } from "./sync/queue.js";
import { createRefresh } from "./sync/refresh.js";
import { createSignIn } from "./sync/signIn.js";

/** How long `start` is put off, so that the first screen and the first tap come before the network. */
export const START_DELAY_MS = 500;

const HEARTBEAT_MS = MINUTE_MS;
const REFRESH_EVERY_BEATS = 10;
const CHECK_ABSENT_EVERY_BEATS = 60;

const systemClock = {
  now: () => Date.now(),
  setTimeout: (task, ms) => setTimeout(task, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

/**
 * Everything under the screens: storage, drafts, the account and the queue. It has no React and
 * reaches the device only through `device`, so tests run it as it is against a real server.
 */
export function createCore(device, options = {}) {
  const { clock = systemClock, makeGate = serverGate } = options;
  const { keyValue, photoFiles, secrets, camera, newId, passwordCost } = device;
  const store = createLocalStore(keyValue);
  const records = createRecords(store, { onQueued: () => queue.flush() });
  const keyring = createKeyring(secrets);
  const passwords = createOfflinePasswords({ keyring, newId, passwordCost });
  const onEnded = () => queue.flush();
  const account = createAccount({ store, secrets, keyring, passwords, clock, makeGate, onEnded });
  const enter = createSignIn({ store, account, keyring, passwords, clock });
  const tidyPhotos = createPhotoTidy({ store, photoFiles, clock });
  const absentUsers = createAbsentUsers({ store, account, keyring, tidyPhotos, clock });
  const queue = createQueue({ store, records, account, absentUsers, photoFiles, clock });
  const refresh = createRefresh({ store, records, account, queue, photoFiles, tidyPhotos, clock });
  const drafts = createDrafts({ store, records, clock, newId });
  const photos = createDraftPhotos({ store, drafts, camera, photoFiles, clock, newId });
  store.setState({ online: true, sending: false, refreshing: false, refreshError: null });

  let heartbeat = null;

  /** Sends and downloads. It never rejects: what fails is in the store, for the screens. */
  function sync(options) {
    account.countOfflineTime();
    return Promise.all([queue.flush(options), refresh()]);
  }

  function beat(count) {
    heartbeat = clock.setTimeout(() => {
      account.countOfflineTime();
      if (count % REFRESH_EVERY_BEATS === 0 || store.getState().refreshError) {
        refresh({ routine: true });
      }
      if (count % CHECK_ABSENT_EVERY_BEATS === 0) absentUsers.checkAll();
      beat(count + 1);
    }, HEARTBEAT_MS);
  }

  /** Reads the device. The screens can show as soon as this resolves. */
  async function open() {
    // Both are slow, so they are read at once. A failure to read the tokens is for `resume`.
    const tokens = secrets.read();
    await Promise.all([store.load(), Promise.allSettled([tokens])]);
    await account.resume(() => tokens);
    drafts.dropSigned();
    account.countOfflineTime();
    account.followOtherTabs();
  }

  async function recoverPhotos() {
    if (currentSession(store.getState())) await photos.recover();
    await tidyPhotos();
  }

  /** The work that can wait until the first screen is up. */
  function start() {
    beat(1);
    const recovered = recoverPhotos().catch((photoError) => store.setState({ photoError }));
    return Promise.all([recovered, sync(), absentUsers.checkAll()]);
  }

  function stop() {
    clock.clearTimeout(heartbeat);
    queue.stop();
  }

  /** Resolves once signed in; `synced` follows. */
  async function signIn(form) {
    await enter(form);
    records.retryRefused(fleetOf(currentSession(store.getState())));
    return { synced: Promise.all([queue.flush({ evenIfAskedToWait: true }), refresh()]) };
  }

  return {
    store,
    records,
    account,
    queue,
    drafts,
    photos,
    clock,
    newId,
    open,
    start,
    stop,
    signIn,
    sync,
    refresh,
  };
}
