import {
  absencesOf,
  addDays,
  DATED_SETTINGS,
  dateOf,
  settingsHistoryOf,
  settleCycles,
  startOfDate,
  unsettledSince,
} from "@tih/rules";
import { insertSettingChanges, listSettingChanges } from "../data/settingChanges.js";
import { saveUser } from "../data/users.js";
import { readDutyRecords } from "./hours.js";
import { hoursWindow } from "./periods.js";

// The longest rest that a change of cycle waits for is 72 hours, and a day may have 23.
const REST_DAYS = 4;
const DAYS_AT_ONCE = 30;

/** Saves an edited user, and dates each change that bears on their hours. Call it under the fleet's lock. */
export async function saveUserChange(trx, before, user, { madeAt, madeBy }) {
  await saveUser(trx, user);
  const changes = DATED_SETTINGS.filter((setting) => user[setting] !== before[setting]).map(
    (setting) => ({ setting, was: before[setting], value: user[setting], madeAt, madeBy }),
  );
  await insertSettingChanges(trx, user.id, changes);
}

const readChanges = async (db, user) =>
  settingsHistoryOf(user, await listSettingChanges(db, user.id));

/**
 * A user's settings through time, for a reader who holds their records of `window`. A change of
 * cycle that depends on earlier records is dated here.
 */
export async function readSettingsHistory(db, user, { timezone, firstDate }) {
  let settingsHistory = await readChanges(db, user);
  if (unsettledSince(settingsHistory) === Infinity) return settingsHistory;
  const until = startOfDate(addDays(firstDate, REST_DAYS), timezone);
  while (unsettledSince(settingsHistory) < until) {
    const date = dateOf(unsettledSince(settingsHistory), timezone);
    const lastDate = addDays(date, DAYS_AT_ONCE);
    const window = hoursWindow(timezone, addDays(date, -REST_DAYS), lastDate);
    const records = await readDutyRecords(db, user.id, window);
    const now = Math.min(until, startOfDate(lastDate, timezone));
    settingsHistory = settleCycles({ ...records, settingsHistory, timezone, now });
  }
  return settingsHistory;
}

/** The periods in which a user was not an active driver. */
export const readAbsences = async (db, user) => absencesOf(await readChanges(db, user));
