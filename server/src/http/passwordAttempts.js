import rateLimit from "@fastify/rate-limit";
import { MINUTE_MS } from "@tih/rules";
import { findCredentials } from "../data/users.js";
import { errors } from "../errors.js";

export const DEFAULT_SIGN_IN_LIMIT = 10;

const isWrongPassword = (error) =>
  error.code === "invalid_credentials" || error.details?.field === "currentPassword";

/**
 * What is being guessed: an account's present password. A new one, set by any process, has had no
 * guesses yet.
 */
async function targetOf(db, { caller, body }) {
  const found = await findCredentials(db, caller ? { id: caller.id } : { email: body.email });
  return `${caller?.id ?? body.email} ${found?.passwordHash}`;
}

/**
 * Returns `limited(request, check)`, which counts the wrong passwords that `check` meets. No
 * address is ever shut out as a whole, since a yard's drivers share one: an address that guesses
 * at many accounts gets fewer tries at each.
 */
export async function limitPasswordAttempts(app, { db }, limit) {
  await app.register(rateLimit, { global: false });
  const counter = (max, keyGenerator) =>
    app.createRateLimit({ max, keyGenerator, timeWindow: 15 * MINUTE_MS, cache: 100_000 });
  const targets = new WeakMap();
  const account = (request) => targets.get(request);
  const address = (request) => rateLimit.normalizeIP(request.ip, 64);
  const accountHere = (request) => `${address(request)} ${account(request)}`;

  const ofAddress = counter(limit * 10, address);
  const triesLeftHere = async (request) =>
    (await ofAddress(request, { increment: false })).isExceeded ? Math.ceil(limit / 5) : limit;
  const blocking = [counter(triesLeftHere, accountHere), counter(limit * 10, account)];

  async function attempt(request, check) {
    // Counted before the check and given back after, so that guesses sent at once all count.
    const taken = [];
    let wasWrong = false;
    try {
      for (const count of blocking) {
        taken.push(count);
        const { isExceeded, ttlInSeconds } = await count(request);
        if (isExceeded) throw errors.tooManyAttempts(ttlInSeconds);
      }
      return await check();
    } catch (error) {
      wasWrong = isWrongPassword(error);
      throw error;
    } finally {
      if (wasWrong) await ofAddress(request);
      else for (const count of taken) await count(request, { refund: true });
    }
  }

  // One at a time for an account and address, or right passwords sent at once would use up its tries.
  const lastInLine = new Map();
  return async function limited(request, check) {
    targets.set(request, await targetOf(db, request));
    const key = accountHere(request);
    const result = Promise.allSettled([lastInLine.get(key)]).then(() => attempt(request, check));
    lastInLine.set(key, result);
    return result.finally(() => lastInLine.get(key) === result && lastInLine.delete(key));
  };
}
