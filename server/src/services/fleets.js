import { randomUUID } from "node:crypto";
import { newUserSchema } from "@tih/rules";
import { insertFleet } from "../data/fleets.js";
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
