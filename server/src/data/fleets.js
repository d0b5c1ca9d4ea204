import { transact } from "../database/queries.js";

export const SUBSCRIPTION_STATUSES = ["active", "past_due", "canceled"];

export const insertFleet = (db, fleet) => db.insertInto("fleets").values(fleet).execute();

export const findFleet = (db, id) =>
  db.selectFrom("fleets").selectAll().where("id", "=", id).executeTakeFirst();

export const listFleets = (db) => db.selectFrom("fleets").selectAll().orderBy("name").execute();

export const updateFleet = (db, id, changes) =>
  db.updateTable("fleets").set(changes).where("id", "=", id).returningAll().executeTakeFirst();

/** Makes other servers' checked writes to this fleet wait until the transaction ends. */
export const lockFleet = (trx, id) =>
  trx
    .updateTable("fleets")
    .set((eb) => ({ name: eb.ref("name") }))
    .where("id", "=", id)
    .execute();

/** A transaction in which what `work` reads of the fleet stays true until it has written. */
export const withFleetLock = (db, id, work) =>
  transact(db, async (trx) => {
    await lockFleet(trx, id);
    return work(trx);
  });
