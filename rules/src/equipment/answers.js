import { customerIdOf } from "../defects/units.js";
import { toIso, toMs } from "../time.js";

// An answer is `{id, vehicleId, type, equipment, at, byAdmin}`. None is edited: a change is another.

const isBetter = (a, b) =>
  (a.byAdmin - b.byAdmin || toMs(a.at) - toMs(b.at) || (a.id > b.id ? 1 : -1)) > 0;

// An answer lapses if the roster later gives the unit another type.
const keyOf = (vehicleId, type) => `${type}|${vehicleId}`;

/** The answer that holds for each unit: an admin's latest, or else a driver's latest. */
export function standingAnswers(answers) {
  const best = new Map();
  for (const answer of answers) {
    const key = keyOf(answer.vehicleId, answer.type);
    if (!best.has(key) || isBetter(answer, best.get(key))) best.set(key, answer);
  }
  return best;
}

/** The one of `standingAnswers` that is about this unit, or about it while it was a customer's. */
export const answerFor = (standing, unit) =>
  standing.get(keyOf(unit.id, unit.type)) ?? standing.get(keyOf(customerIdOf(unit), unit.type));

/** The time for an answer that replaces `current`, even from a phone whose clock is slow. */
export const timeAfter = (current, now) => toIso(Math.max(now, current ? toMs(current.at) + 1 : 0));
