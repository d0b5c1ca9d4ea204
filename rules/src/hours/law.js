const hours = (count) => count * 60;

export const DUTY_STATUSES = ["off", "sleeper", "driving", "on_not_driving"];

export const isOnDuty = (status) => status !== "off" && status !== "sleeper";

/** The figures of O. Reg. 555/06, in minutes. */
export const LAW = {
  driving: hours(13),
  onDuty: hours(14),
  elapsed: hours(16),
  dailyOff: hours(10),
  dailyOffOutsideShiftRest: hours(2),
  shortestRest: 30,
  shiftRest: hours(8),
  shortestSleeper: hours(2),
  sleeperPair: hours(10),
  dayOff: hours(24),
  dayOffWithinDays: 14,
};

/** With today, the days that a driver must be able to show. */
export const PREVIOUS_DAYS = LAW.dayOffWithinDays;

export const CYCLE_RULES = {
  c1_70_7: { onDuty: hours(70), days: 7, reset: hours(36) },
  c2_120_14: { onDuty: hours(120), days: 14, reset: hours(72), betweenDaysOff: hours(70) },
};

/** The eight limits on driving, then the one rule that judges a whole day. */
export const VIOLATION_KINDS = [
  "daily_driving",
  "daily_on_duty",
  "shift_driving",
  "shift_on_duty",
  "shift_elapsed",
  "cycle",
  "cycle2_70h",
  "rest_24h_in_14d",
  "daily_off_duty",
];
