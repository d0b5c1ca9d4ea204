import { groupCommit } from "../database/groupCommit.js";
import { writeInspections } from "../services/inspectionWrites.js";
import { receiveRecord } from "../services/uploads.js";

/** A yard signs its inspections in the same few minutes, so they are written in batches. */
export const createWriter = (db) => groupCommit((batch) => writeInspections(db, batch));

export const createReceiver =
  (db, writeInspection) =>
  ({ kind, caller, json, params, receivedAt }) =>
    receiveRecord({ db, writeInspection, now: () => receivedAt }, kind, caller, json, params);
