import { spotWords } from "../inspection/position.js";
import { majorFirst } from "../inspection/validity.js";
import { SEVERITY_LABELS } from "../inspection/wording.js";
import { formatDateTime } from "../time.js";
import { ACTION_KINDS, isDriversFix } from "./actions.js";

/** "Repaired, Jan 5, 2027, 14:10: New hose", for an alert's `progress`. */
export const progressLine = ({ kind, at, note }, timezone) =>
  `${ACTION_KINDS[kind].label}, ${formatDateTime(at, timezone)}: ${note}`;

/** The same for a defect that is still open, where a driver's fix must not read as its closing. */
export const openProgressLine = (progress, timezone) =>
  progressLine(progress, timezone) +
  (isDriversFix(progress) ? "\nAn admin has yet to confirm it." : "");

/** A driver's text message to dispatch about these defects. */
export function dispatchText(defects, driverName) {
  const lines = [...defects].sort(majorFirst).map((defect) => {
    const { severity, itemTitle, text, note } = defect;
    const what = `${SEVERITY_LABELS[severity]} defect on ${spotWords(defect)}. ${itemTitle}: ${text}`;
    return note ? `${what} (${note})` : what;
  });
  return [...lines, `From ${driverName}`].join("\n");
}
