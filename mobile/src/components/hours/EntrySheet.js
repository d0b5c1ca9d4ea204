import {
  checkCorrection,
  checkLateEntry,
  dateTimeFields,
  DUTY_STATUS_LABELS,
  LIMITS,
} from "@tih/rules";
import { useHoursSummary } from "../../hooks/useHours.js";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { useNow } from "../../hooks/useNow.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { FormField } from "../form/FormField.js";
import { LocationField, WhenFields } from "./EntryFields.js";
import { HoursFormSheet } from "./HoursFormSheet.js";

function EntrySheet({ check, values, onClose, ...heading }) {
  const { addEntry } = useHoursActions();
  const form = useHoursForm(check, values, (entry) => addEntry(entry).then(onClose));
  return (
    <HoursFormSheet form={form} onClose={onClose} {...heading}>
      <FormField
        form={form}
        name="status"
        as={ChoiceField}
        label="Duty status"
        choices={DUTY_STATUS_LABELS}
      />
      <WhenFields form={form} />
      <LocationField form={form} />
      <FormField form={form} name="note" label="Note (optional)" maxLength={LIMITS.noteChars} />
    </HoursFormSheet>
  );
}

export function CorrectionSheet({ original, day, onClose }) {
  const { status, location, note = "", at } = original;
  return (
    <EntrySheet
      title="Correct this entry"
      detail="The original stays in the log."
      check={(typed, context) => checkCorrection(typed, { ...context, original })}
      values={{ status, location, note, ...dateTimeFields(at, day.timezone) }}
      onClose={onClose}
    />
  );
}

export function LateEntrySheet({ day, onClose }) {
  const { location } = useHoursSummary();
  const { time } = dateTimeFields(useNow(), day.timezone);
  return (
    <EntrySheet
      title="Add a missed entry"
      detail="It is marked as late, and holds until the next entry."
      check={checkLateEntry}
      values={{ status: null, date: day.date, time, location, note: "" }}
      onClose={onClose}
    />
  );
}
