import { setImmediate } from "node:timers/promises";
import { addDays, dateOf, HOURS_LOOKBACK_DAYS, summarizeHours } from "@tih/rules";
import { countOpenBySeverity } from "../data/alerts.js";
import { countPendingDeletionRequests } from "../data/deletionRequests.js";
import { lastSignedAt } from "../data/inspections.js";
import { listUsers } from "../data/users.js";
import { inChunks } from "../database/queries.js";
import { readDutyRecords } from "./hours.js";
import { hoursWindow } from "./periods.js";
import { listTakeOvers } from "./takeOvers.js";
import { readSettingsHistory } from "./userSettings.js";

const DRIVERS_AT_ONCE = 5;

export async function readDashboard({ db, now: readClock }, { fleetId, timezone }) {
  const now = readClock();
  const date = dateOf(now, timezone);
  const today = hoursWindow(timezone, date);
  const lookback = hoursWindow(timezone, addDays(date, -HOURS_LOOKBACK_DAYS));

  async function standingOf(driver) {
    const { id, name } = driver;
    const settingsHistory = await readSettingsHistory(db, driver, lookback);
    const records = await readDutyRecords(db, id, lookback);
    const hours = summarizeHours({ timezone, settingsHistory, ...records, now });
    return { id, name, hours, lastInspectionAt: await lastSignedAt(db, id) };
  }

  const standings = [];
  const drivers = await listUsers(db, fleetId, { role: "driver", active: true });
  for (const some of inChunks(drivers, DRIVERS_AT_ONCE)) {
    standings.push(...(await Promise.all(some.map(standingOf))));
    // A large fleet's dashboard must not hold up its drivers' uploads.
    await setImmediate();
  }

  const noInspection = standings
    .filter(({ lastInspectionAt }) => !lastInspectionAt || lastInspectionAt < today.from)
    .map(({ hours, ...driver }) => ({ ...driver, workedToday: hours.workedToday }))
    .sort((a, b) => b.workedToday - a.workedToday);
  const overHours = standings
    .filter(({ hours }) => hours.overLimit)
    .map(({ id, name, hours: { violationsToday, exceeded, drivingRemainingMin } }) => ({
      id,
      name,
      violationsToday,
      exceeded,
      drivingRemainingMin,
    }));
  const open = await countOpenBySeverity(db, fleetId);
  return {
    date,
    counts: {
      noInspection: noInspection.length,
      openMajor: open.get("major") ?? 0,
      openMinor: open.get("minor") ?? 0,
      overHours: overHours.length,
    },
    noInspection,
    overHours,
    takeOvers: await listTakeOvers(db, fleetId, today.from),
    pendingDeletionRequests: await countPendingDeletionRequests(db, fleetId),
  };
}
