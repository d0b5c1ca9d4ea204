import { MINUTE_MS, toIso } from "../time.js";
import { dateOfDay, dayOfDate } from "./calendar.js";
import { certificationReader } from "./certification.js";
import { cycleAt } from "./cycleChanges.js";
import { listEntries, listPunches } from "./dayListings.js";
import { declaredWork } from "./declared.js";
import { driverLogOf } from "./driverLog.js";
import { kindsOf } from "./evaluate.js";
import { historyFor, JUDGED_DAYS_AHEAD } from "./history.js";
import { judge } from "./judge.js";
import { isOnDuty } from "./law.js";
import { backdatingsOn, settingOn, wasDriverBetween } from "./settings.js";
import { overlap } from "./spans.js";
import { PUNCHED } from "./timeline.js";
import { listUnits } from "./unitsUsed.js";

/** A day with the settings that applied on it, and no records yet. */
function blankDay(day, timezone, { calendar, today, settings, cycles, absences }) {
  const [start, end] = [calendar.startOf(day), calendar.startOf(day + 1)];
  return {
    date: dateOfDay(day),
    timezone,
    startsAt: toIso(start * MINUTE_MS),
    lengthMin: end - start,
    ended: day < today,
    wasDriver: wasDriverBetween(absences, start * MINUTE_MS, end * MINUTE_MS),
    cycle: cycleAt(cycles, end - 1),
    logMode: settingOn(day, "logMode", settings, calendar),
    homeTerminal: settingOn(day, "homeTerminal", settings, calendar),
    driverName: settingOn(day, "name", settings, calendar),
    licenceNumber: settingOn(day, "licenceNumber", settings, calendar),
    backdatings: backdatingsOn(day, settings, calendar),
    segments: [],
    totals: { off: 0, sleeper: 0, driving: 0, on_not_driving: 0 },
    recordedMin: 0,
    entries: [],
    punches: [],
    punchedMin: 0,
    units: [],
    breaches: [],
  };
}

function addSegments(days, spans, range, calendar) {
  for (const span of spans.filter((each) => overlap(each, range) > 0)) {
    const punched = span.status === PUNCHED;
    const status = punched ? "on_not_driving" : span.status;
    const part = { start: Math.max(span.start, range.start), end: Math.min(span.end, range.end) };
    calendar.eachDay(part, (day, start, end) => {
      const log = days.get(day);
      const midnight = calendar.startOf(day);
      log.segments.push({ status, punched, startMin: start - midnight, endMin: end - midnight });
      log.totals[status] += end - start;
      if (isOnDuty(status)) log.recordedMin += end - start;
    });
  }
}

/** What a day holds: a "log", "punches", "declared" hours, or "nothing". */
function kindOf(log, declaredMin, logbookInUse) {
  const logged = log.segments.some(({ status, punched }) => status !== "off" && !punched);
  if (logged || log.entries.length > 0) return "log";
  if (log.punches.length > 0 && (log.punchedMin > 0 || !logbookInUse)) return "punches";
  if (declaredMin > 0) return "declared";
  if (logbookInUse) return "log";
  return declaredMin === null ? "nothing" : "declared";
}

function finishedDay(log, { declaredMin, certification, followsAnEntry }) {
  // A day off needs no entry, but it is still a day of the logbook.
  const keptALog = log.wasDriver && log.logMode !== "exempt160" && followsAnEntry;
  const logbookInUse = keptALog || certification.certifiedAt !== null;
  const kind = kindOf(log, declaredMin, logbookInUse);
  return Object.assign(log, {
    kind,
    declaredMin,
    onDutyMin: log.recordedMin + (declaredMin ?? 0),
    violations: kindsOf(log.breaches),
    certification,
    needsCertifying: kind === "log" && ["uncertified", "changed"].includes(certification.state),
  });
}

const holdsARecord = ({ entries, punches, declaredMin, certification }) =>
  entries.length + punches.length > 0 || declaredMin > 0 || certification.certifiedAt !== null;

/**
 * A driver's days from `from` to `to` (dates, both included), oldest first and none after today.
 * A day on which the person was not an active driver is left out, unless it holds a record or
 * `everyDay` is asked for.
 */
export function dailyLogs({
  from,
  to,
  everyDay,
  dayCertifications = [],
  unitsUsed = [],
  ...driver
}) {
  const log = driverLogOf(driver);
  const { calendar, cycles } = log;
  const [first, last] = [dayOfDate(from), Math.min(dayOfDate(to), log.today)];
  if (first > last) return [];
  const days = new Map();
  for (let day = first; day <= last; day += 1) days.set(day, blankDay(day, driver.timezone, log));

  const until = Math.min(log.now, calendar.startOf(last + 1 + JUDGED_DAYS_AHEAD) * MINUTE_MS);
  const { spans, byDay } = historyFor(first, until, log);
  const range = { start: calendar.startOf(first), end: calendar.startOf(last + 1) };
  addSegments(days, spans, range, calendar);
  listEntries(days, log);
  listPunches(days, log);
  listUnits(days, unitsUsed, calendar);
  const declared = declaredWork(byDay, calendar, { worstCase: false });
  for (const breach of judge({ spans, declared, cycles, calendar }).breaches) {
    days.get(dayOfDate(breach.date))?.breaches.push(breach);
  }

  const certificationOf = certificationReader(dayCertifications, log);
  return [...days]
    .map(([day, listed]) =>
      finishedDay(listed, {
        declaredMin: byDay.get(day) ?? null,
        certification: certificationOf(day, listed.date),
        followsAnEntry: log.entries[0]?.at < calendar.startOf(day) * MINUTE_MS,
      }),
    )
    .filter((day) => everyDay || day.wasDriver || holdsARecord(day));
}
