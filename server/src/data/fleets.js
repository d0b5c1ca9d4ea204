import { toFlag, transact } from "../database/queries.js";

export const SUBSCRIPTION_STATUSES = ["active", "past_due", "canceled"];

export const insertFleet = (db, fleet) => db.insertInto("fleets").values(fleet).execute();

const toFleet = ({ handOverEndedAt, ...row }) => ({ ...row, handOver: row.handOver === 1 });

const fleets = (db) => db.selectFrom("fleets").selectAll();

export async function findFleet(db, id) {
  const row = await fleets(db).where("id", "=", id).executeTakeFirst();
  return row && toFleet(row);
}

export const listFleets = async (db) => (await fleets(db).orderBy("name").execute()).map(toFleet);

export async function findHandOver(db, id) {
  const row = await fleets(db).where("id", "=", id).executeTakeFirstOrThrow();
  return { handOver: row.handOver === 1, handOverEndedAt: row.handOverEndedAt };
}

export async function updateFleet(db, id, changes) {
  const row = await db
    .updateTable("fleets")
    .set({ ...changes, handOver: toFlag(changes.handOver) })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
  return row && toFleet(row);
}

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
