import {
  addDays,
  customerTrailerFromId,
  dateOf,
  DAY_MS,
  LIMITS,
  startOfDate,
  toMs,
  wasDriverBetween,
} from "@tih/rules";
import { firstRecordAt } from "../data/auditSubjects.js";
import { listUsers } from "../data/users.js";
import { findVehicles } from "../data/vehicles.js";
import { errors } from "../errors.js";
import { periodOf } from "./periods.js";
import { readAbsences } from "./userSettings.js";

// Whom an audit is about. A `query` is `{from, to, driverIds?, vehicleIds?}`.

export const daysIn = ({ from, to }) => Math.max(0, (toMs(to) - toMs(from)) / DAY_MS + 1);

/** A range as ranges of nearly equal length: `count` of them, or as few as each fit in a report. */
export function divided(range, count = Math.ceil(daysIn(range) / LIMITS.reportDays)) {
  const startOf = (at) => addDays(range.from, Math.floor((at * daysIn(range)) / count));
  return Array.from({ length: count }, (_, at) => ({
    from: startOf(at),
    to: addDays(startOf(at + 1), -1),
  }));
}

export async function chosenVehicles(db, fleetId, ids) {
  const vehicles = await findVehicles(db, fleetId, ids);
  const known = new Set(vehicles.map(({ id }) => id));
  if (ids.every((id) => known.has(id) || customerTrailerFromId(id))) return vehicles;
  throw errors.invalid("vehicleIds", "A vehicle is not in your fleet.");
}

/** The chosen users, or else all the fleet's, by name. */
export async function chosenUsers(db, fleetId, ids) {
  const wanted = new Set(ids);
  const users = (await listUsers(db, fleetId)).filter(({ id }) => !ids || wanted.has(id));
  if (users.length >= wanted.size) return users;
  throw errors.invalid("driverIds", "A driver is not in your fleet.");
}

function countDaysAsDriver(absences, range, timezone) {
  if (absences.length === 0) return daysIn(range);
  const midnight = (date) => startOfDate(date, timezone);
  let count = 0;
  for (let date = range.from; date <= range.to; date = addDays(date, 1)) {
    if (wasDriverBetween(absences, midnight(date), midnight(addDays(date, 1)))) count += 1;
  }
  return count;
}

/**
 * The part of a range, `{from, to}`, since a user joined the fleet and until today, and on how many
 * of those `days` they were a driver. Whoever has records there counts, whatever their role was.
 */
export async function driverSpan({ db, now }, user, range, timezone) {
  const joined = dateOf([user.createdAt, await firstRecordAt(db, user.id)].sort()[0], timezone);
  const span = {
    from: [range.from, joined].sort()[1],
    to: [range.to, dateOf(now(), timezone)].sort()[0],
  };
  if (span.from > span.to) return { ...span, days: 0 };
  const period = periodOf(span, timezone);
  const absences = await readAbsences(db, user);
  if (wasDriverBetween(absences, toMs(period.from), toMs(period.before))) {
    return { ...span, days: countDaysAsDriver(absences, span, timezone) };
  }
  const hasRecords = (await firstRecordAt(db, user.id, period.from)) < period.before;
  return { ...span, days: hasRecords ? daysIn(span) : 0 };
}

/** The chosen users, or else those who were drivers in the range, each with their `driverSpan`. */
export async function auditedDrivers(context, { fleetId, timezone }, query) {
  const drivers = [];
  for (const user of await chosenUsers(context.db, fleetId, query.driverIds)) {
    const span = await driverSpan(context, user, query, timezone);
    if (query.driverIds || span.days > 0) drivers.push({ user, ...span });
  }
  return drivers;
}
