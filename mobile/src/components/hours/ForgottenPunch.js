import { checkOutTime, dateTimeFields, forgottenPunchPrompt, formatDateTime } from "@tih/rules";
import { useState } from "react";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { useNow } from "../../hooks/useNow.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { WhenFields } from "./EntryFields.js";
import { HoursFormSheet } from "./HoursFormSheet.js";
import { ShiftLength } from "./ShiftLength.js";

/** It starts from the in time, which cannot be saved: an out time is never taken by default. */
function OutTimeSheet({ punch, onClose }) {
  const timezone = useTimezone();
  const now = useNow();
  const { closePunch } = useHoursActions();
  const form = useHoursForm(
    (typed, context) => checkOutTime(typed, { ...context, punch }),
    { out: { ...dateTimeFields(punch.inAt, timezone), pass: "second" }, confirmedMin: null },
    (closed) => closePunch(closed).then(onClose),
  );
  return (
    <HoursFormSheet
      form={form}
      title="When did the shift end?"
      detail={`Punched in ${formatDateTime(punch.inAt, timezone)}`}
      onClose={onClose}
    >
      <WhenFields form={form} within="out" />
      <ShiftLength form={form} />
      <Button
        label="Use the present time"
        look="plain"
        onPress={() =>
          form.reset(
            { out: dateTimeFields(now, timezone), confirmedMin: null },
            { keepDefaultValues: true },
          )
        }
      />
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
