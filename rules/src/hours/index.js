export { hoursSection } from "../report/hours.js";
export { clockNotices } from "./clock.js";
export { dailyLogs } from "./dailyLogs.js";
export { evaluateHours } from "./evaluate.js";
export { logGrid } from "./grid.js";
export { DUTY_STATUSES, isOnDuty, PREVIOUS_DAYS, VIOLATION_KINDS } from "./law.js";
export * from "./summary.js";
export { parseHours } from "./typed.js";
export {
  CERTIFICATION_LABELS,
  CERTIFY_STATEMENT,
  clockChangeNote,
  CYCLE_NAMES,
  DUTY_STATUS_LABELS,
  entryMark,
  forgottenPunchPrompt,
  formatHours,
  HOURS_LIMIT_LABELS,
  NOT_AN_ELD,
  originalWords,
  OVER_THE_LIMIT,
  punchWords,
  shiftLengthLine,
  timeOnDay,
  VIOLATION_LABELS,
  violationLine,
} from "./wording.js";
