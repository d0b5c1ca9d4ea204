import { Worker } from "node:worker_threads";
import { lockFleet } from "../data/fleets.js";
import { insertNewInspections, insertTrailers } from "../data/inspections.js";
import { groupCommit } from "../database/groupCommit.js";
import { isSqliteFile } from "../database/location.js";
import { transact } from "../database/queries.js";
import { addDefects } from "./alerts.js";

// A yard signs its inspections in the same few minutes, so they are written in batches.

/** Writes the rows of several inspections at once. Says of each whether its id was free. */
export const writeInspections = (db, batch) =>
  transact(db, async (trx) => {
    const fleetIds = new Set(batch.flatMap(({ defects }) => defects.map((row) => row.fleetId)));
    for (const fleetId of [...fleetIds].sort()) await lockFleet(trx, fleetId);
    const freeIds = await insertNewInspections(
      trx,
      batch.map((rows) => rows.inspection),
    );
    // Of several copies in one batch, only the first was inserted.
    const wasFree = batch.map((rows) => freeIds.delete(rows.inspection.id));
    const stored = batch.filter((_, index) => wasFree[index]);
    const trailers = stored.flatMap((rows) => rows.trailers);
    if (trailers.length > 0) await insertTrailers(trx, trailers);
    await addDefects(
      trx,
      stored.flatMap((rows) => rows.defects),
    );
    return wasFree;
  });

export const intakeOnThisThread = (db) => ({
  store: groupCommit((batch) => writeInspections(db, batch)),
  close: async () => {},
});

/** SQLite blocks its thread while it syncs a file, so another thread does that. */
function intakeOnWorker(file) {
  const pending = new Map();
  let nextTicket = 0;
  let worker;

  function start() {
    const script = new URL("./intakeWorker.js", import.meta.url);
    return new Worker(script, { workerData: file, execArgv: [] })
      .on("message", ({ ticket, wasFree, failure }) => {
        const { resolve, reject } = pending.get(ticket);
        pending.delete(ticket);
        if (failure) reject(Object.assign(new Error(), failure));
        else resolve(wasFree);
      })
      .on("error", (error) => {
        worker = undefined;
        for (const { reject } of pending.values()) reject(error);
        pending.clear();
      });
  }

  return {
    store: (rows) =>
      new Promise((resolve, reject) => {
        const ticket = nextTicket++;
        pending.set(ticket, { resolve, reject });
        (worker ??= start()).postMessage({ ticket, rows });
      }),
    close: () =>
      worker && new Promise((resolve) => worker.once("exit", resolve).postMessage("close")),
  };
}

/** `store(rows)` resolves once the inspection is on disk, with whether its id was free. */
export const openIntake = (db, location) =>
  isSqliteFile(location) ? intakeOnWorker(location) : intakeOnThisThread(db);
