import { arrivalWords, formatGap } from "../records/arrival.js";
import { MINUTE_MS, toMs } from "../time.js";

const CLOCK_AHEAD_MIN = 10;
// A shift with no signal is ordinary; a day or more is worth a look.
const RECEIVED_LATE_MIN = 24 * 60;

/** Words for a large gap between the phone's time of signing and the server's of receipt. */
export function clockNote({ signedAt, receivedAt, arrival }) {
  if (arrival) return arrivalWords({ arrival });
  const aheadMin = Math.round((toMs(signedAt) - toMs(receivedAt)) / MINUTE_MS);
  if (aheadMin >= CLOCK_AHEAD_MIN) {
    return `The phone's clock was ahead: this report is dated ${formatGap(aheadMin)} after the server received it.`;
  }
  if (-aheadMin >= RECEIVED_LATE_MIN) {
    return `Received ${formatGap(-aheadMin)} after its time of signing: the phone was offline, or its clock was behind.`;
  }
  return null;
}
