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
import { useTimezone } from "../../hooks/useSession.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { FormField } from "../form/FormField.js";
import { LocationField, WhenFields } from "./EntryFields.js";
import { HoursFormSheet } from "./HoursFormSheet.js";
import { MendSheet } from "./MendSheet.js";

const Fields = ({ form }) => (
  <>
    <FormField
      form={form}
      name="status"
      as={ChoiceField}
      label="Duty status"
      choices={DUTY_STATUS_LABELS}
    />
    <WhenFields form={form} />
    <LocationField form={form} />
  </>
);

export function EntryCorrectionSheet({ entry: { event }, onClose }) {
  const { status, location, at } = event;
  return (
    <MendSheet
      noun="entry"
      original={event}
      check={checkCorrection}
      values={{ status, location, ...dateTimeFields(at, useTimezone()) }}
      Fields={Fields}
      save={useHoursActions().addEntry}
      onClose={onClose}
    />
  );
}

export function LateEntrySheet({ day, onClose }) {
  const { location } = useHoursSummary();
  const { addEntry } = useHoursActions();
  const { time } = dateTimeFields(useNow(), day.timezone);
  const form = useHoursForm(
    checkLateEntry,
    { status: null, date: day.date, time, pass: "first", location, note: "" },
    (entry) => addEntry(entry).then(onClose),
  );
  return (
    <HoursFormSheet
      form={form}
      title="Add a missed entry"
      detail="It is marked as late, and holds until the next entry."
      onClose={onClose}
    >
      <Fields form={form} />
      <FormField form={form} name="note" label="Note (optional)" maxLength={LIMITS.noteChars} />
    </HoursFormSheet>
  );
}
