import { setImmediate } from "node:timers/promises";
import {
  addDays,
  driverExceptions,
  exceptionSubject,
  matchesWords,
  spellsOf,
  unitExceptions,
} from "@tih/rules";
import { listActionsOn } from "../data/defectActions.js";
import { listDefectRows, toReport } from "../data/defects.js";
import { listNotesBetween, listNotesOn } from "../data/exceptionNotes.js";
import { listAlertsOpenIn, listReadings, listSignatures } from "../data/exceptions.js";
import { errors } from "../errors.js";
import { chosenUsers, divided, driverSpan } from "./auditSubjects.js";
import { readDriverDays } from "./driverDays.js";
import { periodOf } from "./periods.js";

// Exceptions are never stored: each request finds them in the records as they are then.

const UNITS = "units";
// Once a page has something to show, it ends after about this much of the drivers' logs.
const DRIVER_DAYS_PER_PAGE = 1000;

/** Each reopened alert becomes one for each time that it stood open. */
async function inSpells(db, fleetId, alerts) {
  const spells = alerts.filter(({ wasReopened }) => !wasReopened);
  for (const alert of alerts.filter(({ wasReopened }) => wasReopened)) {
    const reports = (await listDefectRows(db, "alertId", [alert.id])).map(toReport);
    spells.push(...spellsOf(alert, reports, await listActionsOn(db, fleetId, [alert.id])));
  }
  return spells;
}

async function withReadings(db, alert, { before }) {
  if (alert.severity !== "major") return alert;
  const { unitIds, foundAt, closedAt, repairKm } = alert;
  const readings = await listReadings(
    db,
    unitIds[0],
    foundAt,
    [closedAt ?? before, before].sort()[0],
  );
  const atRepair =
    Number.isInteger(repairKm) && closedAt < before ? [{ at: closedAt, km: repairKm }] : [];
  return { ...alert, readings: [...readings, ...atRepair] };
}

async function ofDriver(context, user, span, timezone, majors) {
  const found = [];
  for (const { from, to } of divided(span).reverse()) {
    const days = await readDriverDays(context, user, { from, to, timezone });
    const around = periodOf({ from: addDays(from, -2), to: addDays(to, 1) }, timezone);
    const signatures = await listSignatures(context.db, user.id, around);
    found.push(...driverExceptions({ driver: user, days, signatures, majors, now: context.now() }));
  }
  return found;
}

/**
 * Yields `{subject, exceptions, driverDays}`: the units' and then each driver's, beginning with the
 * subject `first`. A `query` is that of a report.
 */
export async function* exceptionsBySubject(context, { fleetId, timezone }, query, first = UNITS) {
  const { db, now } = context;
  const { from, to, driverIds, vehicleIds, part } = query;
  const period = periodOf(query, timezone);
  const users = await chosenUsers(db, fleetId, driverIds);
  const start = first === UNITS ? 0 : users.findIndex(({ id }) => id === first);
  if (start < 0) throw errors.invalid("after", "Give the `next` value of the page before.");
  const withUnits = first === UNITS && !driverIds;
  const chosen = (
    await listAlertsOpenIn(db, fleetId, withUnits ? ["major", "minor"] : ["major"], period)
  ).filter(({ unitIds }) => !vehicleIds || unitIds.some((id) => vehicleIds.includes(id)));
  const alerts = await inSpells(db, fleetId, chosen);
  const majors = alerts.filter(({ severity }) => severity === "major");

  async function group(subject, found, driverDays) {
    const wanted = found.filter(({ vehicleId }) => !vehicleIds || vehicleId);
    const notes = await listNotesOn(
      db,
      fleetId,
      wanted.map(({ id }) => id),
    );
    return {
      subject,
      driverDays,
      exceptions: wanted.map((it) => ({ ...it, notes: notes.get(it.id) })),
    };
  }

  if (withUnits) {
    const read = [];
    for (const alert of alerts) read.push(await withReadings(db, alert, period));
    yield group(UNITS, unitExceptions(read, { from, to, timezone, now: now() }), 0);
  }
  if (part === "rest" || (vehicleIds && majors.length === 0)) return;
  for (const user of users.slice(start)) {
    const span = await driverSpan(context, user, query, timezone);
    if (span.days === 0) continue;
    yield group(user.id, await ofDriver(context, user, span, timezone, majors), span.days);
    // A large fleet's audit must not hold up its drivers' uploads.
    await setImmediate();
  }
}

export async function pageOfExceptions(
  context,
  caller,
  { after, limit, kind, noted, q = "", ...query },
) {
  const [first, skipped = 0] = after?.split(".") ?? [];
  const isWanted = (exception) =>
    (!kind || exception.kind === kind) &&
    (noted === undefined || noted === exception.notes.length > 0) &&
    matchesWords(`${exceptionSubject(exception)} ${exception.unit?.plate ?? ""}`, q);
  const items = [];
  let daysRead = 0;
  for await (const { subject, exceptions, driverDays } of exceptionsBySubject(
    context,
    caller,
    query,
    first,
  )) {
    if (items.length > 0 && daysRead >= DRIVER_DAYS_PER_PAGE)
      return { items, next: `${subject}.0` };
    const offset = subject === first ? Number(skipped) : 0;
    const found = exceptions.filter(isWanted).slice(offset);
    const room = limit - items.length;
    items.push(...found.slice(0, room));
    if (found.length > room) return { items, next: `${subject}.${offset + room}` };
    daysRead += driverDays;
  }
  return { items, next: null };
}

export async function countExceptions(context, caller, query) {
  const counts = { total: 0, withoutNote: 0 };
  for await (const { exceptions } of exceptionsBySubject(context, caller, query)) {
    counts.total += exceptions.length;
    counts.withoutNote += exceptions.filter(({ notes }) => notes.length === 0).length;
  }
  return counts;
}

/**
 * A report's exceptions, and after them those that have `cleared` since they were given a note:
 * these too show that the operator monitors.
 */
export async function listAuditExceptions(context, caller, query) {
  const { driverIds, vehicleIds, part } = query;
  const byId = new Map();
  for await (const { exceptions } of exceptionsBySubject(context, caller, query)) {
    for (const exception of exceptions) byId.set(exception.id, exception);
  }
  const belongs = ({ driverId, vehicleId }) => {
    if (vehicleIds) return vehicleIds.includes(vehicleId);
    return driverId ? part !== "rest" && (!driverIds || driverIds.includes(driverId)) : !driverIds;
  };
  const notes = (await listNotesBetween(context.db, caller.fleetId, query)).filter(belongs);
  for (const { id, exceptionId, at, note, authorName, ...exception } of notes) {
    if (!byId.has(exceptionId))
      byId.set(exceptionId, { ...exception, id: exceptionId, cleared: true, notes: [] });
    if (byId.get(exceptionId).cleared)
      byId.get(exceptionId).notes.push({ id, at, note, authorName });
  }
  return [...byId.values()];
}
