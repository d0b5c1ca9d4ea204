import { HOUR_MS, MINUTE_MS, RECORD_KINDS } from "@tih/rules";
import { ApiError } from "../api/ApiError.js";
import { accountOf } from "../storage/accounts.js";
import { inSendingOrder, RANKS } from "./queueItems.js";
import { isUntold, photoRequest, recordRequest, refusalRequest } from "./sends.js";

const BACKOFF_MS = [5000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const LONGEST_RETRY_AFTER_MS = HOUR_MS;
const TRIES_BEFORE_PASSING = 3;

const nameOf = ({ key, id }) => `${key} ${id}`;

/** A failure that is likely this item's own holds back nothing urgent, and not for long the rest. */
const mayBePassed = (item, error) =>
  (error.status === 500 || error.isOwnFault) &&
  (item.rank === RANKS.urgent || item.attempts + 1 >= TRIES_BEFORE_PASSING);

/**
 * Sends what waits on this device. Each user has a line of their own, so that one whose server or
 * token fails holds back nobody else. A line sends one item at a time, but an item does not wait
 * for one of a lower rank that is under way.
 */
export function createQueue({ store, records, account, absentUsers, photoFiles, clock }) {
  const lines = new Map();
  let idle = Promise.resolve();
  let announceIdle = null;

  function lineOf(owner) {
    if (!lines.has(owner)) {
      // `underWay` has each item's rank by its name. `passed` names those left out until a retry.
      lines.set(owner, { owner, underWay: new Map(), passed: new Set(), timers: [], restarts: 0 });
    }
    return lines.get(owner);
  }

  function restart(line) {
    for (const timer of line.timers.splice(0)) clock.clearTimeout(timer);
    line.passed.clear();
    line.restarts += 1;
    line.isStopped = false;
    line.wasAskedToWait = false;
  }

  function retryLater(line, attempts, retryAfterMs = 0) {
    const backoff = BACKOFF_MS[Math.min(attempts, BACKOFF_MS.length) - 1];
    const isAsked = retryAfterMs > 0;
    line.wasAskedToWait ||= isAsked;
    const retry = () => {
      if (isAsked || !line.wasAskedToWait) restart(line);
      advance();
    };
    const delay = Math.max(backoff, Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS));
    line.timers.push(clock.setTimeout(retry, delay));
  }

  function noteFailure(line, item, error, wasRestarted) {
    const attempts = item.attempts + 1;
    if (item.refused) {
      // It was the telling that failed, and the record's own reason stands.
      if (error.kind === "refused") return records.changeSend(item, { told: true });
    } else if (item.sentBefore && error.code === "id_conflict") {
      // The driver's other phone has given a restored server its own copy of the record.
      return records.markSent(item);
    } else {
      const { message: lastError, code, field } = error;
      const refused = error.kind === "refused";
      records.changeSend(item, { attempts, lastError, code, field, refused });
      if (refused) return undefined;
    }
    // A request can hang on a network that has since been replaced by a good one.
    if (wasRestarted && error.kind === "unreachable") return undefined;
    if (item.refused || mayBePassed(item, error)) line.passed.add(nameOf(item));
    else line.isStopped = true;
    return retryLater(line, item.refused ? Infinity : attempts, error.retryAfterMs);
  }

  async function deliver(client, item, author) {
    if (item.refused) {
      await client.request(refusalRequest(item));
      return records.changeSend(item, { told: true });
    }
    await client.request(
      item.photoOf
        ? await photoRequest(item, photoFiles)
        : recordRequest(item, author, clock.now()),
    );
    return records.markSent(item);
  }

  /** Sends as the signed-in user, or with the upload token of one who is away. */
  async function send(line, item) {
    const { restarts } = line;
    const author = accountOf(store.getState(), line.owner);
    const isOwn = Boolean(author) && !author.ended && account.canSend();
    // Only a sign-in can help, and it restarts the line.
    const awaitSignIn = () => (line.isStopped ||= restarts === line.restarts);
    try {
      const client = isOwn ? account.api() : author && (await absentUsers.uploaderFor(author));
      if (!client) awaitSignIn();
      else if (!isOwn && !RECORD_KINDS[item.entity].schema) line.passed.add(nameOf(item));
      else await deliver(client, item, author);
    } catch (error) {
      if (error.kind !== "account") {
        noteFailure(line, item, asApiError(error), restarts !== line.restarts);
      } else if (!isOwn) {
        awaitSignIn();
      }
    }
  }

  function nextIn(line, rows, all) {
    const busyRank = Math.min(...line.underWay.values());
    for (const item of inSendingOrder(rows, all)) {
      if (item.rank >= busyRank) break;
      const isTaken = line.underWay.has(nameOf(item)) || line.passed.has(nameOf(item));
      if (!isTaken && (item.refused ? isUntold(item) : !item.blocked)) return item;
    }
    return undefined;
  }

  /** Starts whatever may start. */
  function advance() {
    const all = store.getState().records;
    const waiting = Object.values(all).filter((row) => row.outbox.length > 0);
    for (const owner of new Set(waiting.map((row) => row.owner))) {
      const line = lineOf(owner);
      const rows = waiting.filter((row) => row.owner === owner);
      const item = !line.isStopped && nextIn(line, rows, all);
      if (!item) continue;
      line.underWay.set(nameOf(item), item.rank);
      send(line, item).finally(() => {
        line.underWay.delete(nameOf(item));
        advance();
      });
    }
    const sending = [...lines.values()].some((line) => line.underWay.size > 0);
    if (sending && !announceIdle) idle = new Promise((resolve) => (announceIdle = resolve));
    if (sending !== store.getState().sending) store.setState({ sending });
    if (sending) return;
    announceIdle?.();
    announceIdle = null;
    absentUsers.tidy();
  }

  /** Resolves when every line is empty, paused or backing off. It never rejects. */
  function flush({ evenIfAskedToWait = false } = {}) {
    for (const line of lines.values()) if (evenIfAskedToWait || !line.wasAskedToWait) restart(line);
    advance();
    return idle;
  }

  function sendAgain(item) {
    records.changeSend(item, { refused: false });
    return flush({ evenIfAskedToWait: true });
  }

  return {
    flush,
    sendAgain,
    stop: () => lines.forEach(restart),
    isWaiting: () => [...lines.values()].some((line) => line.timers.length > 0),
  };
}

/** A fault in the app's own code would only repeat. It is shown and reported like a refusal. */
function asApiError(error) {
  if (error instanceof ApiError) return error;
  console.error(error);
  const message = `The app failed while sending this: ${error.message}`;
  return new ApiError("refused", message, { code: "app_fault" });
}
