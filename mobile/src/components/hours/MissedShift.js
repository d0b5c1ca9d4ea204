import { checkMissedShift, dateTimeFields, shiftLengthLine } from "@tih/rules";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useHoursInput } from "../../hooks/useHours.js";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { DateTimeField } from "../form/DateTimeField.js";
import { FormField } from "../form/FormField.js";
import { Button } from "../ui/Button.js";
import { Text } from "../ui/Text.js";
import { WhenFields } from "./EntryFields.js";
import { HoursFormSheet } from "./HoursFormSheet.js";

/** Both times start alike, which cannot be saved: no shift is added by default. */
function MissedShiftSheet({ onClose }) {
  const input = useHoursInput();
  const { addShift } = useHoursActions();
  const start = dateTimeFields(input.now, input.timezone);
  const form = useHoursForm(
    (typed, context) => checkMissedShift(typed, { ...input, ...context }),
    { ...start, outTime: start.time },
    (shift) => addShift(shift).then(onClose),
  );
  const { record } = checkMissedShift(useWatch({ control: form.control }), input);
  return (
    <HoursFormSheet
      form={form}
      title="Add a missed shift"
      detail="It is marked as added late, and cannot be changed."
      onClose={onClose}
    >
      <WhenFields form={form} timeLabel="In time" />
      <FormField
        form={form}
        name="outTime"
        as={DateTimeField}
        mode="time"
        label="Out time"
        hint="A time before the in time is on the next day."
      />
      {record && <Text variant="strong">{shiftLengthLine(record)}</Text>}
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
