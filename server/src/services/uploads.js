import { kindsWith, RECORD_KINDS, RuleError } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { findReceipt } from "../data/records.js";
import { resumeErasure } from "../data/retention.js";
import { errors } from "../errors.js";
import { parse } from "../validation.js";
import { checkDatedInTime, noteArrival } from "./arrivals.js";
import { addDefectAction } from "./defectActions.js";
import { addRoadDefect } from "./defects.js";
import { addUnitEquipment } from "./equipment.js";
import { addExceptionNote } from "./exceptionNotes.js";
import { contentHash } from "./hashes.js";
import { addDayCertification, addDutyEvent, addPriorHours } from "./hours.js";
import { addInspection } from "./inspectionWrites.js";
import { addShiftPunch } from "./punches.js";
import { addCountersignature } from "./takeOvers.js";
import { withPresentUnits } from "./lostUnits.js";

/**
 * How each kind of record is stored. `add(context, caller, record, contentHash, params)` returns
 * the reply, or nothing if the id is taken.
 */
const RECEIVERS = {
  inspection: { add: addInspection },
  defect: { add: addRoadDefect },
  countersignature: { add: addCountersignature },
  defectAction: { add: addDefectAction },
  unitEquipment: { add: addUnitEquipment },
  dutyEvent: { add: addDutyEvent },
  shiftPunch: { add: addShiftPunch, knowsItsRetries: true },
  dayCertification: { add: addDayCertification },
  priorHours: { add: addPriorHours },
  exceptionNote: { add: addExceptionNote },
};

const SCHEMAS = Object.fromEntries(
  kindsWith("schema").map(([kind, { schema }]) => [kind, z.compile(schema())]),
);

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    throw errors.malformed("The body is not valid JSON.");
  }
}

/**
 * Throws the reply for an id under which the caller has stored something before. This outranks
 * every other refusal, so that nothing that has changed since can turn a retry into a failure.
 */
async function checkNotResent(db, kind, caller, body, hash) {
  const { data: id } = fields.uuid.safeParse(body?.id);
  const receipt = id && (await findReceipt(db, RECORD_KINDS[kind], id));
  if (receipt?.authorId !== caller.id) return;
  throw receipt.contentHash === hash ? errors.alreadyStored(id) : errors.idConflict();
}

const isRefusal = (error) => error instanceof RuleError || error.statusCode < 500;

/** Checks an upload and stores it once, however often it is sent. */
export async function receiveRecord(context, kind, caller, json, params) {
  const { add, knowsItsRetries } = RECEIVERS[kind];
  const body = parseJson(json);
  const hash = contentHash(params ? [params, body] : body);

  async function store(given) {
    const record = parse(SCHEMAS[kind], given);
    if ((record.driverId ?? caller.id) !== caller.id) {
      throw errors.invalid("driverId", "This is another driver's record.");
    }
    checkDatedInTime(caller, [RECORD_KINDS[kind].time(record), record.recordedAt]);
    await noteArrival(context.db, caller, kind, record);
    const reply = await add(context, caller, record, hash, params);
    if (!reply) throw errors.idConflict();
    if (caller.closedAt) await resumeErasure(context.db, caller.id);
    return reply;
  }

  // Looking for lost units and for an earlier copy only after a refusal spares each new record
  // those queries.
  try {
    return await store(body).catch(async (error) => {
      const mended = isRefusal(error) && (await withPresentUnits(context.db, caller.fleetId, body));
      if (!mended) throw error;
      return store(mended);
    });
  } catch (error) {
    if (!knowsItsRetries) await checkNotResent(context.db, kind, caller, body, hash);
    throw error instanceof RuleError ? errors.invalid(error.field, error.message) : error;
  }
}
