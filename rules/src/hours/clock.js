import { DAY_MS, formatDateTime, toMs } from "../time.js";

/**
 * Records after `now` are not counted, so a clock set back would show hours that are not there.
 * One more than a day ahead was itself made on a wrong clock, and would warn for ever.
 */
export function clockNotices({ dutyEvents, shiftPunches, timezone, now }) {
  const ahead = [
    ...dutyEvents.map(({ at }) => at),
    ...shiftPunches.map(({ inAt, outAt }) => outAt ?? inAt),
  ]
    .map(toMs)
    .filter((at) => at > toMs(now) && at - toMs(now) <= DAY_MS);
  if (ahead.length === 0) return [];
  const latest = formatDateTime(Math.max(...ahead), timezone);
  const detail = `You have a record at ${latest}, which is later than this device's time. The hours left may be wrong.`;
  return [{ level: "clock", title: "Check this device's clock", detail }];
}
