import { setImmediate } from "node:timers/promises";
import { defectTable, exceptionTable, hoursTable, inspectionTable } from "@tih/rules";
import { defectBatches, inspectionBatches } from "../data/reports.js";
import { auditedDrivers, chosenUsers, chosenVehicles, divided } from "./auditSubjects.js";
import { readDriverDays } from "./driverDays.js";
import { exceptionsBySubject } from "./exceptions.js";
import { filterOf } from "./reports.js";

// An export reads a batch of rows, sends it, and only then reads the next, so its size costs no memory.

async function* dayBatches(context, caller, query) {
  if (query.vehicleIds) return;
  const { timezone } = caller;
  for (const { user, ...span } of await auditedDrivers(context, caller, query)) {
    for (const range of divided(span)) {
      yield readDriverDays(context, user, { ...range, timezone });
    }
  }
}

async function* exceptionBatches(...call) {
  for await (const { exceptions } of exceptionsBySubject(...call)) yield exceptions;
}

const filtered =
  (batchesOf) =>
  ({ db }, caller, query) =>
    batchesOf(db, filterOf(caller, query));

export const EXPORTS = {
  inspections: {
    summary: "Inspections as CSV, oldest first",
    table: inspectionTable,
    read: filtered(inspectionBatches),
  },
  defects: {
    summary: "Defects found or closed in the range, with their repairs, as CSV",
    table: defectTable,
    read: filtered(defectBatches),
  },
  hours: { summary: "Each driver's daily hours as CSV", table: hoursTable, read: dayBatches },
  exceptions: {
    summary: "Exceptions with their notes as CSV",
    table: exceptionTable,
    read: exceptionBatches,
  },
};

async function* givingWay(batches) {
  for await (const batch of batches) {
    yield batch;
    await setImmediate();
  }
}

/** `{columns, batches}`. A wrong choice is refused here, before any of the reply is sent. */
export async function exportTable(context, caller, name, query) {
  const { driverIds, vehicleIds } = query;
  if (driverIds) await chosenUsers(context.db, caller.fleetId, driverIds);
  if (vehicleIds) await chosenVehicles(context.db, caller.fleetId, vehicleIds);
  const { table, read } = EXPORTS[name];
  return { columns: table(caller.timezone), batches: givingWay(read(context, caller, query)) };
}
