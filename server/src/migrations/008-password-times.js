import { runAll, TYPES } from "./statements.js";

/** A restore keeps the later of two passwords. One that has no time is older than any that has. */
export const addPasswordTimes = (db, engine) =>
  runAll(db, [`alter table users add column "passwordSetAt" ${TYPES[engine].text}`]);
