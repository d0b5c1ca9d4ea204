import { DisputedPunch } from "./DisputedPunch.js";
import { ForgottenPunch } from "./ForgottenPunch.js";

/** What the driver is asked about a shift whose end is not known. */
export const PunchQuestions = ({ summary }) => (
  <>
    <ForgottenPunch punch={summary.forgottenPunch} />
    <DisputedPunch punch={summary.disputedPunch} />
  </>
);
