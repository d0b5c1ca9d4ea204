import assert from "node:assert/strict";
import { test } from "node:test";
import { accountChange } from "../../src/storage/accounts.js";
import { ownerOf } from "../../src/storage/tables.js";

test("a change to an account whose row has just been removed still says whose it is", () => {
  const gone = { server: "https://fleet.example.com", user: { id: "a" }, ended: "switched" };
  const change = accountChange({ session: {}, accounts: {} }, gone, { ended: "signedOut" });
  assert.deepEqual(change, ["accounts", ownerOf(gone), { ...gone, ended: "signedOut" }]);
});
