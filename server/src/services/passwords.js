import { randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

// No characters that look alike, since an admin reads a temporary password out or writes it down.
const ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";

const randomGroup = () =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

export const randomPassword = () => Array.from({ length: 3 }, randomGroup).join("-");

/** Argon2id, by default with the library's costs: 19 MiB and two passes. */
export function createPasswords(costs) {
  // Keyboards differ in how they encode an accented letter.
  const hashOf = (password) => hash(password.normalize("NFKC"), costs);
  return {
    hash: hashOf,
    /** Takes as long for an unknown account, which has no `passwordHash`, as for a known one. */
    matches: (passwordHash, password) =>
      passwordHash
        ? verify(passwordHash, password.normalize("NFKC"))
        : hashOf(password).then(() => false),
  };
}
