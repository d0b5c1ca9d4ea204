export { evaluateHours } from "./evaluate.js";
export { DUTY_STATUSES, isOnDuty, VIOLATION_KINDS } from "./law.js";
export * from "./summary.js";
export {
  CERTIFICATION_LABELS,
  CERTIFY_STATEMENT,
  CYCLE_NAMES,
  DUTY_STATUS_LABELS,
  formatHours,
  HOURS_LIMIT_LABELS,
  NOT_AN_ELD,
  OVER_THE_LIMIT,
  VIOLATION_LABELS,
  violationLine,
} from "./wording.js";
