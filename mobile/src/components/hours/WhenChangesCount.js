import { awaitedCycleLine } from "@tih/rules";
import { useWatch } from "react-hook-form";
import { useCycleInForce } from "../../hooks/useDriverDays.js";
import { Notice } from "../ui/Notice.js";

function cycleLine(chosen, inForce, saved) {
  if (chosen === inForce)
    return chosen !== saved && "The change of cycle that is waiting is cancelled.";
  const line = awaitedCycleLine({ cycle: inForce, awaitedCycle: chosen });
  return chosen === saved
    ? line
    : `${line} It counts at once if the driver has not worked since such a rest.`;
}

/** Says, in the form that edits a driver, when each change to their hours settings will count. */
export function WhenChangesCount({ form, user }) {
  const typed = useWatch({ control: form.control });
  const lines = [
    typed.homeTerminal !== user.homeTerminal && "The new home terminal counts from today.",
    typed.logMode !== user.logMode && "The new log mode counts from today.",
    cycleLine(typed.cycle, useCycleInForce(user), user.cycle),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return <Notice icon="calendar" text={[...lines, "Earlier days stay as they were."].join(" ")} />;
}
