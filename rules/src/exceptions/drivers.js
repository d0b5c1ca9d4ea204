import { OPEN_PUNCH_PROMPT_HOURS } from "../hours/summary.js";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, toMs } from "../time.js";
import { exceptionOf, spanOfAlert, spellIdOf } from "./units.js";

// Spans are `{start, end}` in ms. A log is kept to the minute, so other times are rounded to it in
// the driver's favour.

// A driver who finds a major defect on the road must first reach a place to stop.
const TIME_TO_STOP_MS = 15 * MINUTE_MS;
// Yesterday's report often lasts into the first minutes of today's shift. That covers no shift.
const LEAST_COVER_MS = HOUR_MS;
const PUNCH_OUT_WITHIN_MS = OPEN_PUNCH_PROMPT_HOURS * HOUR_MS;

const floor = (ms) => Math.floor(ms / MINUTE_MS) * MINUTE_MS;
const ceil = (ms) => Math.ceil(ms / MINUTE_MS) * MINUTE_MS;
const lengthOf = ({ start, end }) => end - start;
const shared = (a, b) => ({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) });
const isSpan = (span) => lengthOf(span) > 0;

const without = (span, holes) =>
  holes.reduce(
    (parts, hole) =>
      parts
        .flatMap(({ start, end }) => [
          { start, end: Math.min(end, hole.start) },
          { start: Math.max(start, hole.end), end },
        ])
        .filter(isSpan),
    [span],
  );

/** When the first of these spans starts, and how long they last together. */
const timeIn = (spans) => ({
  at: toIso(Math.min(...spans.map(({ start }) => start))),
  minutes: Math.round(spans.reduce((sum, span) => sum + lengthOf(span), 0) / MINUTE_MS),
});

const drivingOn = ({ startsAt, segments }) =>
  segments
    .filter(({ status }) => status === "driving")
    .map(({ startMin, endMin }) => ({
      start: toMs(startsAt) + startMin * MINUTE_MS,
      end: toMs(startsAt) + endMin * MINUTE_MS,
    }));

const punchesBegunOn = ({ startsAt, punches }) =>
  punches.filter(({ punch, moved }) => !moved && toMs(punch.inAt) >= toMs(startsAt));

const isLeftOpen = ({ punch, state }, now) =>
  ["running", "unclosed"].includes(state) && toMs(now) - toMs(punch.inAt) > PUNCH_OUT_WITHIN_MS;

const coversShift = (cover, shift) => {
  const part = shared(cover, shift);
  const isStale = cover.start < shift.start && cover.end < shift.end;
  return lengthOf(part) >= (isStale ? LEAST_COVER_MS : 0);
};

function withoutInspection(day, covers, now) {
  const ofPower = covers.filter((cover) => cover.powerId);
  const driving = drivingOn(day).flatMap((span) => without(span, ofPower));
  if (driving.length > 0) return [{ work: "driving", ...timeIn(driving) }];
  const shifts = punchesBegunOn(day)
    .filter((it) => it.minutes > 0 && (it.state === "closed" || isLeftOpen(it, now)))
    .map(({ punch: { inAt, outAt }, minutes }) => ({
      start: toMs(inAt),
      end: toMs(inAt) + Math.min(minutes * MINUTE_MS, outAt ? Infinity : PUNCH_OUT_WITHIN_MS),
    }))
    .filter((shift) => !ofPower.some((cover) => coversShift(cover, shift)));
  return shifts.length > 0 ? [{ work: "shift", ...timeIn(shifts) }] : [];
}

/**
 * A log does not say what was driven. A unit counts as in use from the driver's report of it until
 * that runs out or a later one replaces it: any report replaces the trailers.
 */
function usesOf(covers, unitIds) {
  return covers.flatMap((cover, at) => {
    const isPower = unitIds.includes(cover.powerId);
    if (!isPower && !cover.trailerIds.some((id) => unitIds.includes(id))) return [];
    const next = covers.slice(at + 1).find((later) => later.powerId || !isPower);
    return [{ ...cover, end: Math.min(cover.end, next?.start ?? Infinity) }];
  });
}

function withMajor(day, covers, majors) {
  const driving = drivingOn(day);
  return majors.flatMap((alert) => {
    const { start, end } = spanOfAlert(alert);
    const uses = usesOf(covers, alert.unitIds);
    const spans = driving.flatMap((span) => {
      const wasUnderWay = span.start <= floor(start) && alert.onRoad;
      const open = { start: ceil(start) + (wasUnderWay ? TIME_TO_STOP_MS : 0), end: floor(end) };
      return uses.map((use) => shared(shared(span, open), use)).filter(isSpan);
    });
    return spans.length > 0 ? [{ alert, ...timeIn(spans) }] : [];
  });
}

/**
 * What an auditor would find in one driver's `days` of `dailyLogs`, newest first.
 * `signatures` are their own and those with which they took a report over, oldest first:
 * `{at, inspectedAt, powerId, trailerIds}`. `majors` are alerts as for `unitExceptions`.
 */
export function driverExceptions({ driver, days, signatures, majors, now }) {
  const allCovers = signatures.map(({ at, inspectedAt, ...units }) => ({
    ...units,
    start: floor(toMs(at)),
    end: ceil(toMs(inspectedAt) + DAY_MS),
  }));
  const signedFor = new Set(
    allCovers.flatMap(({ powerId, trailerIds }) => [powerId, ...trailerIds]),
  );
  const ownMajors = majors.filter(({ unitIds }) => unitIds.some((id) => signedFor.has(id)));

  return [...days].reverse().flatMap((day) => {
    const { date, violations, certification } = day;
    const found = (kind, fields, key) => ({
      id: [kind, driver.id, key ?? date].join(":"),
      kind,
      date,
      driverId: driver.id,
      driverName: driver.name,
      ...fields,
    });
    // A shift that begins on this day may end on the next.
    const around = { start: toMs(day.startsAt), end: toMs(day.startsAt) + 2 * DAY_MS };
    const covers = allCovers.filter(
      (cover) => cover.end > around.start && cover.start < around.end,
    );
    const openMajors = ownMajors.filter((alert) => isSpan(shared(spanOfAlert(alert), around)));
    return [
      ...withMajor(day, covers, openMajors).map(({ alert, ...time }) =>
        found("used_with_major", { ...exceptionOf(alert), ...time }, `${date}:${spellIdOf(alert)}`),
      ),
      ...withoutInspection(day, covers, now).map((work) =>
        found("worked_without_inspection", work),
      ),
      ...(violations.length > 0 ? [found("hours_violation", { violations })] : []),
      ...punchesBegunOn(day)
        .filter((it) => isLeftOpen(it, now))
        .map(({ punch }) => found("open_punch", { at: punch.inAt }, punch.id)),
      ...(day.needsCertifying
        ? [found("uncertified_log", { certification: certification.state })]
        : []),
    ];
  });
}
