import { MINUTE_MS, toIso, toMs } from "../time.js";
import { calendarOf, dateOfDay, dayOfDate, instantOf, minuteOf } from "./calendar.js";
import { certificationReader } from "./certification.js";
import { declaredWork } from "./declared.js";
import { historyFor } from "./history.js";
import { judge } from "./judge.js";
import { isOnDuty } from "./law.js";
import { overlap } from "./spans.js";
import { PUNCHED, timelineOf } from "./timeline.js";

// A rest or a sleeper split that ends later can still change how a day is judged.
const DAYS_AHEAD = 2;

function blankDay(day, { calendar, timezone, today }) {
  const start = calendar.startOf(day);
  return {
    date: dateOfDay(day),
    timezone,
    startsAt: toIso(start * MINUTE_MS),
    lengthMin: calendar.startOf(day + 1) - start,
    ended: day < today,
    segments: [],
    totals: { off: 0, sleeper: 0, driving: 0, on_not_driving: 0 },
    onDutyMin: 0,
    entries: [],
    punches: [],
    punchedMin: 0,
    violations: [],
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
      if (isOnDuty(status)) log.onDutyMin += end - start;
    });
  }
}

/** An entry is listed on its own day, and as `moved` on a day that one of its originals was on. */
function addEntries(days, entries, calendar) {
  const dayOf = ({ at }) => calendar.dayAt(minuteOf(toMs(at)));
  for (const { event, originals } of entries) {
    const ownDay = dayOf(event);
    const late = [event, ...originals].some((version) => version.late);
    for (const day of new Set([ownDay, ...originals.map(dayOf)])) {
      const corrected = Boolean(event.editedFrom);
      days.get(day)?.entries.push({ event, originals, late, corrected, moved: day !== ownDay });
    }
  }
}

/** A punch is listed on each day that it touches. Overlapping punches count once in `punchedMin`. */
function addPunches(days, shifts, now, calendar) {
  let countedTo = -Infinity;
  for (const { punch, from, to } of shifts) {
    const shift = { start: minuteOf(from), end: minuteOf(Math.min(to, now)) };
    const open = to === Infinity ? "running" : "unclosed";
    const listed = {
      punch,
      state: punch.outAt ? "closed" : open,
      minutes: shift.end - shift.start,
    };
    if (listed.minutes === 0) {
      days.get(calendar.dayAt(shift.start))?.punches.push({ ...listed, minutesInDay: 0 });
    }
    calendar.eachDay(shift, (day, start, end) => {
      const log = days.get(day);
      if (!log) return;
      log.punches.push({ ...listed, minutesInDay: end - start });
      log.punchedMin += Math.max(0, end - Math.max(start, countedTo));
    });
    countedTo = Math.max(countedTo, shift.end);
  }
}

/** What a day holds: a "log", "punches", "declared" hours, or "nothing". */
function kindOf(log, declaredMin, logbookInUse) {
  const logged = log.segments.some(({ status, punched }) => status !== "off" && !punched);
  if (logged || log.entries.length > 0) return "log";
  if (log.punches.length > 0) return "punches";
  if (declaredMin > 0) return "declared";
  if (logbookInUse) return "log";
  return declaredMin === null ? "nothing" : "declared";
}

/** A driver's days from `from` to `to` (dates, both included), oldest first and none after today. */
export function dailyLogs({ timezone, cycle, logMode, from, to, now, priorHours, ...stored }) {
  const records = { dutyEvents: [], shiftPunches: [], dayCertifications: [], ...stored };
  const nowMs = instantOf(now, "now");
  const calendar = calendarOf(timezone);
  const today = calendar.dayAt(minuteOf(nowMs));
  const [first, last] = [dayOfDate(from), Math.min(dayOfDate(to), today)];
  if (first > last) return [];
  const days = new Map();
  for (let day = first; day <= last; day += 1) {
    days.set(day, blankDay(day, { calendar, timezone, today }));
  }

  const timeline = timelineOf(records, nowMs);
  const { entries, shifts, changes } = timeline;
  const until = Math.min(nowMs, calendar.startOf(last + 1 + DAYS_AHEAD) * MINUTE_MS);
  const { spans, byDay } = historyFor(first, until, { changes, priorHours, calendar });
  const range = { start: calendar.startOf(first), end: calendar.startOf(last + 1) };
  addSegments(days, spans, range, calendar);
  addEntries(days, entries, calendar);
  addPunches(days, shifts, nowMs, calendar);
  const declared = declaredWork(byDay, calendar, { worstCase: false });
  for (const breach of judge({ spans, declared, cycle, calendar }).breaches) {
    days.get(dayOfDate(breach.date))?.violations.push(breach);
  }

  const certificationOf = certificationReader(records, timeline, nowMs);
  return [...days].map(([day, log]) => {
    const [start, end] = [calendar.startOf(day), calendar.startOf(day + 1)];
    const declaredMin = byDay.get(day) ?? null;
    const certification = certificationOf({ ...log, start, end });
    // A day off needs no entry, but it is still a day of the logbook.
    const logbookInUse =
      certification.certifiedAt !== null ||
      (logMode !== "exempt160" && entries[0]?.at < start * MINUTE_MS);
    const kind = kindOf(log, declaredMin, logbookInUse);
    const needsCertifying =
      kind === "log" && ["uncertified", "changed"].includes(certification.state);
    return { ...log, kind, declaredMin, certification, needsCertifying };
  });
}
