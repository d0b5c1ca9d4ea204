import * as rules from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { findReceipt } from "../data/records.js";
import { errors } from "../errors.js";
import { parse } from "../validation.js";
import { addRoadDefect } from "./defects.js";
import { contentHash } from "./hashes.js";
import { addDayCertification, addDutyEvent, addPriorHours, addShiftPunch } from "./hours.js";
import { addInspection } from "./inspections.js";

const kindOf = (schema, add, options) => ({ schema, compiled: z.compile(schema), add, ...options });

/**
 * The records that phones upload, by table. `add(context, caller, record, contentHash)` returns
 * the reply, or nothing if the id is taken.
 */
export const RECORD_KINDS = {
  inspections: kindOf(rules.inspectionSchema, addInspection),
  defects: kindOf(rules.roadDefectSchema, addRoadDefect),
  dutyEvents: kindOf(rules.dutyEventSchema, addDutyEvent),
  shiftPunches: kindOf(rules.shiftPunchSchema, addShiftPunch, { knowsItsRetries: true }),
  dayCertifications: kindOf(rules.dayCertificationSchema, addDayCertification),
  priorHours: kindOf(rules.priorHoursSchema, addPriorHours),
};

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
  const receipt = id && (await findReceipt(db, kind, id));
  if (receipt?.driverId !== caller.id) return;
  throw receipt.contentHash === hash ? errors.alreadyStored(id) : errors.idConflict();
}

/** Checks an upload and stores it once, however often it is sent. */
export async function receiveRecord(context, kind, caller, json) {
  const { compiled, add, knowsItsRetries } = RECORD_KINDS[kind];
  const body = parseJson(json);
  const hash = contentHash(body);
  try {
    const record = parse(compiled, body);
    if ((record.driverId ?? caller.id) !== caller.id) {
      throw errors.invalid("driverId", "This is another driver's record.");
    }
    const reply = await add(context, caller, record, hash);
    if (!reply) throw errors.idConflict();
    return reply;
  } catch (error) {
    // Looking for an earlier copy only now spares each new record a query.
    if (!knowsItsRetries) await checkNotResent(context.db, kind, caller, body, hash);
    throw error instanceof rules.RuleError ? errors.invalid(error.field, error.message) : error;
  }
}
