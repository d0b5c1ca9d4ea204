import { clockErrorWords } from "@tih/rules";
import { useClockError } from "../../hooks/useSync.js";
import { Notice } from "../ui/Notice.js";

/** Goes wherever a driver is about to sign or log. */
export function ClockNotice() {
  const aheadMin = useClockError();
  if (aheadMin === 0) return null;
  return (
    <Notice
      tone="caution"
      icon="time"
      title={`This device's clock is ${clockErrorWords(aheadMin)}`}
      text="What you sign or log will carry the wrong time. Turn on automatic date and time in the device's settings."
    />
  );
}
