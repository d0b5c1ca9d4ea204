import { DAY_MS, formatDateTime, toIso, toMs } from "../time.js";
import { standingEntries, standingPunches } from "./corrections.js";
import { listedEntry, listedPunch } from "./dayListings.js";

const NONE = { entries: [], punches: [], notices: [] };

const timeOf = ({ at, inAt, outAt }) => toMs(at ?? outAt ?? inAt);

/** One more than a day ahead was itself made on a wrong clock: this device's is not in doubt. */
function clockNotices(times, { timezone, now }) {
  const near = times.filter((at) => at - toMs(now) <= DAY_MS);
  if (near.length === 0) return [];
  const latest = formatDateTime(Math.max(...near), timezone);
  const detail = `You have a record at ${latest}, which is later than this device's time. The hours left may be wrong.`;
  return [{ level: "clock", title: "Check this device's clock", detail }];
}

/**
 * The `entries` and `punches` that are dated after `now`, as a day lists them, and `notices` for the
 * driver. They are not counted yet, so a clock set back would show hours that are not there.
 */
export function recordsAhead(driver) {
  const { dutyEvents, shiftPunches } = driver;
  const now = toIso(driver.now);
  const isAhead = ({ at, inAt, outAt, withdrawn }) => !withdrawn && (at ?? outAt ?? inAt) > now;
  if (!dutyEvents.some(isAhead) && !shiftPunches.some(isAhead)) return NONE;
  const entries = standingEntries(dutyEvents).filter(({ event }) => isAhead(event));
  const punches = standingPunches(shiftPunches).filter(({ punch }) => isAhead(punch));
  const times = [...entries, ...punches].map(({ event, punch }) => timeOf(event ?? punch));
  return {
    entries: entries.map(listedEntry),
    punches: punches.map((it) => listedPunch({ ...it, to: timeOf(it.punch) }, Infinity)),
    notices: clockNotices(times, driver),
  };
}
