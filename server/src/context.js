import { toIso } from "@tih/rules";
import { openDatabase } from "./database/open.js";
import { openIntake } from "./intake/open.js";
import { createPasswords } from "./services/passwords.js";

/**
 * What every service is given. `clock` returns epoch milliseconds, and `argon2` overrides the
 * cost of hashing a password.
 */
export async function openContext({ database, clock = Date.now, argon2, onLostConnection }) {
  const db = await openDatabase(database, onLostConnection);
  const intake = openIntake(db, database);
  return {
    db,
    intake,
    passwords: createPasswords(argon2),
    now: (offsetMs = 0) => toIso(clock() + offsetMs),
    async close() {
      await intake.close?.();
      await db.destroy();
    },
  };
}
