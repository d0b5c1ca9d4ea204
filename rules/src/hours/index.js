export { hoursSection, roadsideHoursSection } from "../report/hours.js";
export { recordsAhead } from "./clock.js";
export { unsettledSince } from "./cycleChanges.js";
export { dailyLogs } from "./dailyLogs.js";
export * from "./dayWording.js";
export { settleCycles } from "./driverLog.js";
export { evaluateHours } from "./evaluate.js";
export { checkWithdrawal, dateTimeFields, readTime } from "./formTimes.js";
export { logGrid } from "./grid.js";
export { JUDGED_DAYS, JUDGED_DAYS_AHEAD } from "./history.js";
export { DUTY_STATUSES, isOnDuty, PREVIOUS_DAYS, VIOLATION_KINDS } from "./law.js";
export * from "./priorHoursForm.js";
export * from "./punchForms.js";
export {
  absencesOf,
  DATED_SETTINGS,
  DRIVER_SETTINGS,
  settingsHistoryOf,
  wasDriverBetween,
} from "./settings.js";
export * from "./summary.js";
export { hoursReadings } from "./typed.js";
export { unitsInspected, unitsTakenOver } from "./unitsUsed.js";
export {
  awaitedCycleLine,
  CERTIFICATION_LABELS,
  CERTIFY_STATEMENT,
  CYCLE_NAMES,
  DUTY_STATUS_LABELS,
  formatHours,
  HOURS_LIMIT_LABELS,
  LOG_MODE_LABELS,
  NOT_AN_ELD,
  OVER_THE_LIMIT,
  SETTING_LABELS,
  settingWords,
  VIOLATION_LABELS,
  violationLine,
} from "./wording.js";
