import { MINUTE_MS, toMs } from "../time.js";
import { recordedMs } from "./corrections.js";
import { timelineOf } from "./timeline.js";

/** What a driver certifies for a day: the status carried into it, and the records that count in it. */
function contentOf({ entries, shifts, changes }, { from, to }) {
  const carried = changes.reduce((last, { at, status }) => (at <= from ? status : last), "off");
  const own = entries.filter(({ at }) => at >= from && at < to).map(({ event }) => event.id);
  const punched = shifts.filter((it) => it.from < to && it.to > from).map(({ punch }) => punch.id);
  return { carried, covers: [...own, ...punched] };
}

const textOf = ({ carried, covers }) => [carried, ...[...covers].sort()].join();

/**
 * For a certification that does not say what it covers: gives the timeline without what was amended
 * since, or reached the server after it.
 */
function timelineReader(log) {
  const { records, now } = log;
  const known = new Map([["", log]]);
  let dated;
  return ({ certifiedAt, receivedAt }, { to }) => {
    dated ??= [...records.dutyEvents, ...records.shiftPunches].map((record) => ({
      record,
      at: record.editedFrom ? -Infinity : toMs(record.at ?? record.inAt),
      amended: record.editedFrom || record.late || record.addedAt ? recordedMs(record) : NaN,
      received: toMs(record.receivedAt),
    }));
    const [certified, arrived] = [toMs(certifiedAt), toMs(receivedAt)];
    const since = dated
      .filter(({ at, amended, received }) => at < to && (amended > certified || received > arrived))
      .map(({ record }) => record);
    const key = since.map(({ id }) => id).join();
    if (!known.has(key)) {
      const without = (list) => records[list].filter((record) => !since.includes(record));
      const then = { dutyEvents: without("dutyEvents"), shiftPunches: without("shiftPunches") };
      known.set(key, timelineOf({ ...records, ...then }, now));
    }
    return known.get(key);
  };
}

/**
 * Gives a function from a day and its date to `{state, certifiedAt, content}`. A day is "changed"
 * when none of its certifications is of its present `content`, which a new one would name.
 */
export function certificationReader(dayCertifications, log) {
  const { calendar, today } = log;
  const timelineAt = timelineReader(log);
  const newestFirst = [...dayCertifications].sort(
    (a, b) => toMs(b.certifiedAt) - toMs(a.certifiedAt),
  );

  return (day, date) => {
    const own = newestFirst.filter((certification) => certification.date === date);
    const certifiedAt = own[0]?.certifiedAt ?? null;
    if (day >= today) return { state: "open", certifiedAt };
    const [from, to] = [day, day + 1].map((each) => calendar.startOf(each) * MINUTE_MS);
    const content = contentOf(log, { from, to });
    const contentThen = (it) => it.content ?? contentOf(timelineAt(it, { to }), { from, to });
    const holding = own.find((it) => textOf(contentThen(it)) === textOf(content));
    if (holding) return { state: "certified", certifiedAt: holding.certifiedAt };
    return { state: certifiedAt ? "changed" : "uncertified", certifiedAt, content };
  };
}
