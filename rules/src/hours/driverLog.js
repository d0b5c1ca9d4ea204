import { calendarOf, instantOf, minuteOf } from "./calendar.js";
import { cyclePeriods, settledBy } from "./cycleChanges.js";
import { absencesOf, departuresOf, settingsHistoryOf } from "./settings.js";
import { timelineOf } from "./timeline.js";

/**
 * What every reading of a driver's hours starts from. `driver` has their stored records, the
 * `timezone`, `now`, and their `settingsHistory`, or else settings that have always held.
 */
export function driverLogOf(driver) {
  const { dutyEvents = [], shiftPunches = [], priorHours = [] } = driver;
  const now = instantOf(driver.now, "now");
  const calendar = calendarOf(driver.timezone);
  const settings = driver.settingsHistory ?? settingsHistoryOf(driver);
  const absences = absencesOf(settings);
  const records = { dutyEvents, shiftPunches, departures: departuresOf(absences, calendar) };
  const timeline = timelineOf(records, now);
  const today = calendar.dayAt(minuteOf(now));
  const log = { ...timeline, records, priorHours, settings, absences, calendar, now, today };
  return { ...log, cycles: cyclePeriods(settings, log) };
}

/** The driver's `settingsHistory` with each change of cycle dated up to `now`. */
export function settleCycles(driver) {
  const log = driverLogOf(driver);
  return settledBy(log.settings, log);
}
