import { clockErrorWords } from "@tih/rules";
import { useClockError, useSync } from "../../hooks/useSync.js";
import { Notice } from "../ui/Notice.js";

/** Goes wherever a driver is about to sign or log. */
export function ClockNotice() {
  const aheadMin = useClockError();
  const { online } = useSync();
  if (aheadMin === 0) return null;
  const error = clockErrorWords(aheadMin);
  return (
    <Notice
      tone="caution"
      icon="time"
      title={`This device's clock ${online ? `is ${error}` : `was ${error} at its last connection`}`}
      text="What you sign or log will carry the wrong time. Turn on automatic date and time in the device's settings."
    />
  );
}
