import { formatOdometer } from "../inspection/odometer.js";
import { arrivalWords } from "../records/arrival.js";
import { dateOf, formatDate, formatDateTime, formatMinutes, formatTime, toMs } from "../time.js";
import { unitName, unitPlate } from "../units.js";
import { minuteOf } from "./calendar.js";
import { repeatedHourZone } from "./typed.js";
import { DUTY_STATUS_LABELS, formatHours, SETTING_LABELS, settingWords } from "./wording.js";

// The records of one day of dailyLogs in words, the same on screen and in a report.

/** A time as shown on a day: with its date if it falls on another, and its zone if it came twice. */
export function timeOnDay(at, { date, timezone, lengthMin }) {
  if (dateOf(at, timezone) !== date) return formatDateTime(at, timezone);
  const zone = lengthMin > 24 * 60 && repeatedHourZone(at, timezone);
  return zone ? `${formatTime(at, timezone)} ${zone}` : formatTime(at, timezone);
}

function markOf(action, { recordedAt, receivedAt }, moved, { timezone }) {
  const when = recordedAt ?? receivedAt;
  const done = when ? `${action} ${formatDateTime(when, timezone)}` : action;
  return moved ? `${done}, to another day` : done;
}

/** How one of a day's `entries` came to be, or null for one made at the time. */
export function entryMark({ event, late, moved }, day) {
  if (event.withdrawn) return markOf("Withdrawn", event, false, day);
  if (event.editedFrom)
    return markOf(late ? "Added late, corrected" : "Corrected", event, moved, day);
  return late ? markOf("Added late", event, false, day) : null;
}

export const entryTitle = ({ at, status, withdrawn }, day) =>
  `${timeOnDay(at, day)} ${DUTY_STATUS_LABELS[status]}${withdrawn ? " (withdrawn)" : ""}`;

/** The note of an entry or a punch, and how it arrived. On a correction, the note is the reason. */
export const noteLine = ({ note, editedFrom, arrival }) =>
  [note && `${editedFrom ? "Reason" : "Note"}: ${note}`, arrivalWords({ arrival })]
    .filter(Boolean)
    .join("\n") || null;

const wasLine = ({ withdrawn, note }, ...parts) =>
  `Was: ${[...(withdrawn ? ["withdrawn"] : parts), note].filter(Boolean).join(", ")}`;

/** A version of an entry that a correction replaced. */
export const originalWords = (event, day) =>
  wasLine(event, timeOnDay(event.at, day), DUTY_STATUS_LABELS[event.status], event.location);

function outWords({ outAt, otherOutAt }, day) {
  if (!outAt) return "No out time";
  return [otherOutAt, outAt]
    .filter(Boolean)
    .map((at) => timeOnDay(at, day))
    .join(" or ");
}

const addedLate = ({ addedAt }, { timezone }) =>
  addedAt && `added late ${formatDateTime(addedAt, timezone)}`;

/** One of a day's `punches` in words: `{start, end, total}`. */
export function punchWords({ punch, state, minutes, minutesInDay }, day) {
  const part = minutesInDay < minutes ? ` (${formatHours(minutesInDay)} on this day)` : "";
  const total = `${formatHours(minutes)}${state === "unclosed" ? " assumed" : ""}${part}`;
  return {
    start: timeOnDay(punch.inAt, day),
    end: state === "running" ? "Still punched in" : outWords(punch, day),
    total: [total, addedLate(punch, day)].filter(Boolean).join(", "),
  };
}

export function punchTitle(listed, day) {
  const { start, end, total } = punchWords(listed, day);
  return listed.punch.withdrawn ? `Punch at ${start} (withdrawn)` : `${start} – ${end}: ${total}`;
}

/** How one of a day's `punches` was changed, or null. */
export function punchMark({ punch, moved }, day) {
  if (punch.otherOutAt)
    return "Punched out on two devices: the later time counts until one is picked";
  if (punch.withdrawn) return markOf("Withdrawn", punch, false, day);
  return punch.editedFrom ? markOf("Corrected", punch, moved, day) : null;
}

/** A version of a punch that a correction replaced. */
export const originalPunchWords = (punch, day) =>
  wasLine(punch, `${timeOnDay(punch.inAt, day)} – ${outWords(punch, day)}`, addedLate(punch, day));

export const declaredLine = ({ declaredMin, kind }) =>
  declaredMin > 0 && kind !== "declared" ? `${formatHours(declaredMin)} more, as declared` : null;

/** One of a day's `units`, with its odometer readings. */
export function unitLine({ unit, name = unitName(unit), readings }, day) {
  const read = readings.map(
    (reading) => `${formatOdometer(reading)} at ${timeOnDay(reading.at, day)}`,
  );
  return `${name}, plate ${unitPlate(unit)}${read.length > 0 ? `: ${read.join("; ")}` : ""}`;
}

/**
 * A day as an officer gets it: the record without the app's flags. `nameOf` is that of the
 * `reportModel` beside it, so that today's log marks a dropped trailer as the reports do.
 */
export const dayAtRoadside = (day, nameOf) => ({
  ...day,
  breaches: [],
  units: day.ended ? day.units : day.units.map((it) => ({ ...it, name: nameOf(it.unit) })),
});

/** What a day's log must name, as `[label, value]` pairs. */
export const dayParticulars = (day, operator) => [
  ["Operator", operator],
  ...["homeTerminal", "cycle"].map((it) => [SETTING_LABELS[it], settingWords(it, day[it])]),
  ["Units", day.units.map((it) => unitLine(it, day)).join("\n") || "None inspected"],
];

export function backdatingLine(change, timezone) {
  const { setting, was, value, backdatedTo, madeAt, madeByName, reason } = change;
  const before = was === value ? "" : ` It was ${settingWords(setting, was)}.`;
  return `${SETTING_LABELS[setting]} backdated to ${settingWords(setting, value)} from ${formatDate(backdatedTo)}, by ${madeByName} on ${formatDateTime(madeAt, timezone)}.${before} Reason: ${reason}`;
}

export const clockChangeNote = ({ lengthMin }) =>
  lengthMin === 24 * 60 ? null : `The clocks changed: this day has ${lengthMin / 60} hours.`;

export const forgottenPunchPrompt = ({ inAt }, timezone) =>
  `You punched in ${formatDateTime(inAt, timezone)} and have not punched out. When did that shift end?`;

export const shiftMinutes = ({ inAt, outAt }) => minuteOf(toMs(outAt)) - minuteOf(toMs(inAt));

export const shiftLengthLine = (punch) =>
  `That makes a shift of ${formatMinutes(shiftMinutes(punch))}.`;
