import { hash } from "node:crypto";
import { configure } from "safe-stable-stringify";

// No record nests half as deep; the cap keeps a hostile body from overflowing the stack.
const canonicalJson = configure({ maximumDepth: 12 });

export const sha256 = (data) => hash("sha256", data, "base64url");

/** The same for two bodies that differ only in spacing and the order of their keys. */
export const contentHash = (body) => sha256(canonicalJson(body ?? null));
