import { HOUR_MS, MINUTE_MS, RECORD_KINDS, requestFor } from "@tih/rules";
import { ApiError } from "../api/ApiError.js";
import { currentSession } from "../storage/tables.js";
import { nextToSend } from "./queueItems.js";

const BACKOFF_MS = [5000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const LONGEST_RETRY_AFTER_MS = HOUR_MS;
const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;

/** Sends the signed-in user's queue, one item at a time. */
export function createQueue({ store, records, account, photoFiles, clock }) {
  let running = null;
  let timer = null;
  let serverAskedToWait = false;
  let flushedMeanwhile = false;

  async function photoRequest({ id, photoOf, entity, payload }) {
    const file = await photoFiles.formPart(id);
    if (!file) throw new ApiError("refused", "This photo is no longer on this device.");
    const data = new FormData();
    data.append("id", id);
    data.append("photo", file);
    return {
      method: "post",
      url: RECORD_KINDS[entity].photos.route(photoOf, payload),
      data,
      // React Native's axios does not set this by itself.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: PHOTO_TIMEOUT_MS,
    };
  }

  async function send(api, item) {
    const request = item.photoOf ? await photoRequest(item) : requestFor(item);
    await api.request({ ...request, acceptStored: true, isAnswer: ({ id }) => id === item.id });
  }

  function retryLater(attempts, retryAfterMs = 0) {
    const backoff = BACKOFF_MS[Math.min(attempts, BACKOFF_MS.length) - 1];
    serverAskedToWait = retryAfterMs > 0;
    timer = clock.setTimeout(
      () => flush({ evenIfAskedToWait: true }),
      Math.max(backoff, Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS)),
    );
  }

  function next() {
    const state = store.getState();
    return account.canSend() && nextToSend(state.records, currentSession(state));
  }

  async function drain() {
    store.setState({ sending: true });
    for (let item = next(); item; item = next()) {
      flushedMeanwhile = false;
      try {
        await send(account.api(), item);
        records.markSent(item);
      } catch (error) {
        // The queue pauses, and the record is not at fault. Someone else may be signed in by now.
        if (error.kind === "account") continue;
        // The driver's other phone has given a restored server its own copy of the record.
        if (item.sentBefore && error.code === "id_conflict") {
          records.markSent(item);
          continue;
        }
        const refused = error.kind === "refused";
        const attempts = item.attempts + 1;
        records.changeSend(item, { attempts, lastError: error.message, refused });
        // A request can hang on a network that has since been replaced by a good one.
        if (refused || (flushedMeanwhile && error.kind === "unreachable")) continue;
        retryLater(attempts, error.retryAfterMs);
        break;
      }
    }
    store.setState({ sending: false });
  }

  function stop() {
    clock.clearTimeout(timer);
    timer = null;
    serverAskedToWait = false;
  }

  /** Resolves when the queue is empty, paused or backing off. It never rejects. */
  function flush({ evenIfAskedToWait = false } = {}) {
    flushedMeanwhile = true;
    if (store.getState().sending || (serverAskedToWait && !evenIfAskedToWait)) return running;
    stop();
    running = drain();
    return running;
  }

  function sendAgain(item) {
    records.changeSend(item, { refused: false });
    return flush({ evenIfAskedToWait: true });
  }

  return { flush, sendAgain, stop, isWaiting: () => timer !== null };
}
