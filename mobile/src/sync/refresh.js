import { HOUR_MS } from "@tih/rules";
import { currentSession } from "../storage/tables.js";
import { download } from "./download.js";

const SUBSCRIPTION_EVERY_MS = 6 * HOUR_MS;

/**
 * Returns `refresh()`, which checks the subscription and downloads, and never rejects. A `routine`
 * one checks the subscription only when that is due. A `quiet` one is routine and shows no spinner,
 * so it may be called every few seconds.
 */
export function createRefresh(parts) {
  const { store, account, queue, tidyPhotos } = parts;
  let running = null;
  let following = null;
  let followingOptions = null;

  function isSubscriptionDue() {
    const { status, ageMs } = currentSession(store.getState()).access;
    return status !== "active" || ageMs > SUBSCRIPTION_EVERY_MS || !account.canSend();
  }

  async function run({ quiet, routine = quiet }) {
    if (!account.isConnected()) return;
    // A record that the server fails on is not worth trying every few seconds.
    const mayFlush = !store.getState().online || (!quiet && queue.isWaiting());
    if (!quiet) store.setState({ refreshing: true });
    let refreshError = null;
    try {
      if (!routine || isSubscriptionDue()) await account.checkSubscription();
      if (account.canSend()) await download(parts);
      await tidyPhotos();
    } catch (error) {
      refreshError = error;
    }
    if (mayFlush && (!refreshError || refreshError.status === 402)) queue.flush();
    store.setState({ refreshing: false, refreshError });
  }

  /** A download under way may be older than what the caller wants to see, so another follows it. */
  return function refresh(options = {}) {
    if (!running) return (running = run(options).finally(() => (running = null)));
    if (options.quiet) return running;
    if (!following || !options.routine) followingOptions = options;
    following ??= running.then(() => {
      following = null;
      return refresh(followingOptions);
    });
    return following;
  };
}
