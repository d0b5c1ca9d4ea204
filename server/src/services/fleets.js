import { randomUUID } from "node:crypto";
import { newUserSchema } from "@tih/rules";
import { findFleet, insertFleet, updateFleet, withFleetLock } from "../data/fleets.js";
import { transact } from "../database/queries.js";
import { addUser } from "./users.js";

/** A fleet and its first admin, who has a `temporaryPassword`. */
export const createFleet = (context, { id = randomUUID(), name, timezone, admin }) =>
  transact(context.db, async (db) => {
    const fleet = { id, name, subscriptionStatus: "active", timezone, dispatchPhone: null };
    await insertFleet(db, fleet);
    const fields = newUserSchema.parse({ ...admin, role: "admin" });
    return { fleet, admin: await addUser({ ...context, db }, id, fields) };
  });

/** Changes the settings that are given, and leaves the rest. */
export const changeFleet = ({ db, now }, id, { dispatchPhone, handOver }) =>
  withFleetLock(db, id, async (trx) => {
    const endsHandOver = handOver === false && (await findFleet(trx, id)).handOver;
    return updateFleet(trx, id, {
      ...(dispatchPhone !== undefined && { dispatchPhone: dispatchPhone || null }),
      ...(endsHandOver && { handOverEndedAt: now() }),
      handOver,
    });
  });
