import { DisputedPunch } from "./DisputedPunch.js";
import { ForgottenPunch } from "./ForgottenPunch.js";
import { ForgottenStatus } from "./ForgottenStatus.js";

/** What the driver is asked about a shift whose end is not known. */
export const ShiftQuestions = ({ summary }) => (
  <>
    <ForgottenPunch punch={summary.forgottenPunch} />
    <DisputedPunch punch={summary.disputedPunch} />
    {summary.isStatusLeftOn && <ForgottenStatus summary={summary} />}
  </>
);
