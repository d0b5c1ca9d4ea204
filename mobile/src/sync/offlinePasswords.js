import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { plural } from "@tih/rules";
import { ApiError } from "../api/ApiError.js";

const MOST_GUESSES = 5;

// The hash pauses this often, so that the screen can draw. On a phone each pause costs a frame.
const SLICE_MS = 50;

const hashOf = async (password, { salt, N }) =>
  bytesToHex(await scryptAsync(password, salt, { N, r: 8, p: 1, dkLen: 32, asyncTick: SLICE_MS }));

/** Lets a driver of a shared device prove who they are with no signal. */
export function createOfflinePasswords({ keyring, newId, passwordCost }) {
  /** The fields for the user's keyring. */
  async function keysFor(password) {
    const settings = { salt: newId(), N: passwordCost };
    return { password: { ...settings, hash: await hashOf(password, settings) }, wrongGuesses: 0 };
  }

  /** Resolves to the user's keys, or rejects. `isSpent` on the error means that no guess is left. */
  async function check(userId, guess) {
    // Counted first, so that closing the app takes no guess back.
    const keys = await keyring.update(userId, (it) => ({
      ...it,
      wrongGuesses: (it.wrongGuesses ?? 0) + 1,
    }));
    const { password, wrongGuesses } = keys;
    const left = password ? MOST_GUESSES - wrongGuesses : 0;
    if (left > 0 && (await hashOf(guess, password)) === password.hash) {
      await keyring.add(userId, { wrongGuesses: 0 });
      return keys;
    }
    const isSpent = left <= 1;
    const message = isSpent
      ? "Too many wrong passwords. You now need a connection to sign in."
      : `The password is wrong. With no connection you have ${plural(left - 1, "more try", "more tries")}.`;
    throw new ApiError("refused", message, { field: "password", isSpent });
  }

  return { keysFor, check };
}
