import { checkMissedShift, dateTimeFields } from "@tih/rules";
import { useState } from "react";
import { useHoursInput } from "../../hooks/useHours.js";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { DateTimeField } from "../form/DateTimeField.js";
import { FormField } from "../form/FormField.js";
import { Button } from "../ui/Button.js";
import { WhenFields } from "./EntryFields.js";
import { HoursFormSheet } from "./HoursFormSheet.js";
import { ShiftLength } from "./ShiftLength.js";

/** Both times start alike, which cannot be saved: no shift is added by default. */
function MissedShiftSheet({ onClose }) {
  const input = useHoursInput();
  const { addPunch } = useHoursActions();
  const start = { ...dateTimeFields(input.now, input.timezone), pass: "first" };
  const form = useHoursForm(
    checkMissedShift,
    { in: start, out: { time: start.time }, confirmedMin: null },
    (shift) => addPunch(shift).then(onClose),
  );
  return (
    <HoursFormSheet
      form={form}
      title="Add a missed shift"
      detail="It is marked as added late."
      onClose={onClose}
    >
      <WhenFields form={form} within="in" timeLabel="In time" />
      <FormField
        form={form}
        name="out.time"
        as={DateTimeField}
        mode="time"
        label="Out time"
        hint="A time before the in time is on the next day."
      />
      <ShiftLength form={form} />
    </HoursFormSheet>
  );
}

export function MissedShiftButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Add a missed shift" icon="add" look="plain" onPress={() => setOpen(true)} />
      {open && <MissedShiftSheet onClose={() => setOpen(false)} />}
    </>
  );
}
