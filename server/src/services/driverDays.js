import { addDays, can, dailyLogs, dateOf, JUDGED_DAYS, JUDGED_DAYS_AHEAD } from "@tih/rules";
import { withArrivals } from "../data/arrivalNotes.js";
import { listUnitsUsed } from "../data/unitsUsed.js";
import { errors } from "../errors.js";
import { readHoursRecords } from "./hours.js";
import { hoursWindow } from "./periods.js";
import { getUser } from "./users.js";
import { readSettingsHistory } from "./userSettings.js";

/** All that bears on a driver's days from `from` to `to`, as dailyLogs takes it. */
export async function readDriverRecords(db, user, { timezone, from, to }) {
  const window = hoursWindow(timezone, addDays(from, -JUDGED_DAYS), addDays(to, JUDGED_DAYS_AHEAD));
  const records = await readHoursRecords(db, user.id, window);
  return {
    user,
    settingsHistory: await readSettingsHistory(db, user, window),
    ...records,
    dutyEvents: await withArrivals(db, records.dutyEvents),
    shiftPunches: await withArrivals(db, records.shiftPunches),
    unitsUsed: await listUnitsUsed(db, user.id, hoursWindow(timezone, from, to)),
  };
}

export async function readDriverDays({ db, now: readClock }, user, { timezone, from, to }) {
  const now = readClock();
  if (from > dateOf(now, timezone)) return [];
  const records = await readDriverRecords(db, user, { timezone, from, to });
  return dailyLogs({ ...records, timezone, from, to, now });
}

/** A driver's days, for themselves or for someone who may read the fleet's hours. */
export async function readLogs(context, caller, id, range) {
  if (id !== caller.id && !can(caller, "readHours")) throw errors.forbidden();
  const user = await getUser(context.db, caller.fleetId, id);
  return { items: await readDriverDays(context, user, { ...range, timezone: caller.timezone }) };
}
