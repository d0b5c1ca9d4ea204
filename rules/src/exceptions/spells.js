import { doneTime, foundTime, isClosing, isReopening, later } from "../defects/actions.js";

/** Each reopening with the closing that it undid, and the closing that followed it. */
function undoings(actions) {
  const found = [];
  let closing;
  for (const action of actions) {
    if (isClosing(action) && !closing) {
      const last = found[found.length - 1];
      if (last && !action.seenReopenings.includes(last.reopening.id)) continue;
      closing = action;
      if (last) last.next = action;
    }
    if (isReopening(action) && closing) {
      found.push({ closing, reopening: action });
      closing = undefined;
    }
  }
  return found;
}

/**
 * A reopened alert as one alert for each time that it stood open, so that nobody answers for the
 * time in between. Those after the first have a `spellId`. `actions` are in order of arrival.
 */
export function spellsOf(alert, reports, actions) {
  const spells = [];
  let open = alert;
  for (const { closing, reopening, next } of undoings(actions)) {
    // A closing that is dated before the reopening corrects the earlier one, and takes its place.
    if (next && doneTime(next) < doneTime(reopening)) continue;
    const closedAt = later(doneTime(closing), open.foundAt);
    const unanswered = reports.filter(({ id }) => !closing.covers.includes(id)).map(foundTime);
    const [foundAt] = [doneTime(reopening), ...unanswered].sort();
    if (foundAt <= closedAt) continue;
    spells.push({ ...open, closedAt, repairKm: closing.odometerKm });
    // Its driver may be under way by then, and needs time to stop.
    open = { ...alert, spellId: reopening.id, foundAt, onRoad: true };
  }
  return [...spells, open];
}
