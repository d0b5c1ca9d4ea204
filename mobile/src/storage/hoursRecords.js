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

/** The user's inspections, from which a day's log takes its units and odometer readings. */
export const ownUnitsUsed = (records, session) =>
  rowsOf(records, session)
    .filter((row) => row.entity === "inspection")
    .map((row) => row.payload);
