import { unitsInspected, unitsTakenOver } from "@tih/rules";
import { rowsOf } from "./records.js";

/** The user's hours records in the lists that the hours rules take. */
export function ownHours(records, session) {
  const rows = rowsOf(records, session).sort((a, b) => a.seq - b.seq);
  const payloads = (entity) =>
    rows.filter((row) => row.entity === entity).map((row) => row.payload);
  const punches = new Map();
  for (const punch of payloads("shiftPunch")) {
    if (!punches.get(punch.id)?.outAt) punches.set(punch.id, punch);
  }
  return {
    dutyEvents: payloads("dutyEvent"),
    shiftPunches: [...punches.values()],
    dayCertifications: payloads("dayCertification"),
    priorHours: payloads("priorHours"),
  };
}

const UNITS_USED = { inspection: unitsInspected, countersignature: unitsTakenOver };

/** The units and odometer readings that the user's daily logs name. */
export const ownUnitsUsed = (records, session) =>
  rowsOf(records, session).flatMap(({ entity, payload }) => UNITS_USED[entity]?.(payload) ?? []);
