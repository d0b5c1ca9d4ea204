import { checkLateEntry, dateTimeFields, DUTY_STATUS_LABELS, formatDateTime } from "@tih/rules";
import { useState } from "react";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { LocationField, WhenFields } from "./EntryFields.js";
import { HoursFormSheet } from "./HoursFormSheet.js";

/** It starts from the time of the last change, which cannot be saved: no rest is taken by default. */
function OffDutySheet({ summary: { since, location }, onClose }) {
  const { addEntry } = useHoursActions();
  const form = useHoursForm(
    (typed, context) => checkLateEntry(typed, { ...context, after: since }),
    { status: "off", ...dateTimeFields(since, useTimezone()), pass: "second", location },
    (entry) => addEntry(entry).then(onClose),
  );
  return (
    <HoursFormSheet
      form={form}
      title="When did you go off duty?"
      detail="It is marked as added late."
      onClose={onClose}
    >
      <WhenFields form={form} />
      <LocationField form={form} />
    </HoursFormSheet>
  );
}

/** For a summary that says `isStatusLeftOn`. */
export function ForgottenStatus({ summary }) {
  const since = formatDateTime(summary.since, useTimezone());
  const [asking, setAsking] = useState(false);
  return (
    <Notice
      tone="caution"
      icon="time"
      text={`Your log has said ${DUTY_STATUS_LABELS[summary.status]} since ${since}. Did you forget to go off duty?`}
    >
      <Button
        label="I finished earlier"
        look="outline"
        tone="caution"
        onPress={() => setAsking(true)}
      />
      {asking && <OffDutySheet summary={summary} onClose={() => setAsking(false)} />}
    </Notice>
  );
}
