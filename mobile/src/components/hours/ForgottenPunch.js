import {
  checkOutTime,
  dateTimeFields,
  forgottenPunchPrompt,
  formatDateTime,
  shiftLengthLine,
} from "@tih/rules";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { useNow } from "../../hooks/useNow.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";
import { WhenFields } from "./EntryFields.js";
import { HoursFormSheet } from "./HoursFormSheet.js";

/** It starts from the in time, which cannot be saved: an out time is never taken by default. */
function OutTimeSheet({ punch, onClose }) {
  const timezone = useTimezone();
  const now = useNow();
  const { closePunch } = useHoursActions();
  const form = useHoursForm(
    (typed, context) => checkOutTime(typed, { ...context, punch }),
    dateTimeFields(punch.inAt, timezone),
    (closed) => closePunch(closed).then(onClose),
  );
  const { record } = checkOutTime(useWatch({ control: form.control }), { punch, timezone, now });
  return (
    <HoursFormSheet
      form={form}
      title="When did the shift end?"
      detail={`Punched in ${formatDateTime(punch.inAt, timezone)}`}
      onClose={onClose}
    >
      <WhenFields form={form} />
      {record && <Text variant="strong">{shiftLengthLine(record)}</Text>}
      <Button
        label="Use the present time"
        look="plain"
        onPress={() => form.reset(dateTimeFields(now, timezone), { keepDefaultValues: true })}
      />
      <Text variant="detail">A saved out time cannot be changed.</Text>
    </HoursFormSheet>
  );
}

export function OutTimeButton({ punch, ...button }) {
  const [asked, setAsked] = useState(null);
  return (
    <>
      <Button label="Enter the out time" onPress={() => setAsked(punch)} {...button} />
      {asked && <OutTimeSheet punch={asked} onClose={() => setAsked(null)} />}
    </>
  );
}

export function ForgottenPunch({ punch }) {
  const timezone = useTimezone();
  if (!punch) return null;
  return (
    <Notice tone="caution" icon="time" text={forgottenPunchPrompt(punch, timezone)}>
      <OutTimeButton punch={punch} look="outline" tone="caution" />
    </Notice>
  );
}
