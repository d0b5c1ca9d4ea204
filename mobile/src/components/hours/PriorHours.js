import {
  checkPriorHours,
  formatDate,
  formatHours,
  formatMinutes,
  hoursReadings,
  isNewDriver,
  priorHoursRows,
} from "@tih/rules";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useHoursInput } from "../../hooks/useHours.js";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { FormField } from "../form/FormField.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";
import { HoursFormSheet } from "./HoursFormSheet.js";

function typedHours({ declaredMin, recordedMin }) {
  if (declaredMin === null) return recordedMin > 0 ? "0" : "";
  return declaredMin === 0 ? "0" : formatMinutes(declaredMin);
}

const fill = (form, date, text) =>
  form.setValue(date, text, { shouldDirty: true, shouldValidate: true });

/** Hours that can be read in two ways, such as 8.30, get a button for each. */
function DayField({ form, row: { date, recordedMin } }) {
  const readings = hoursReadings(useWatch({ control: form.control, name: date }));
  return (
    <>
      <FormField
        form={form}
        name={date}
        label={formatDate(date)}
        hint={
          recordedMin > 0
            ? `Only hours besides the ${formatHours(recordedMin)} recorded.`
            : undefined
        }
        placeholder="Hours on duty"
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
      />
      {readings.length > 1 && (
        <ButtonRow>
          {readings.map(formatMinutes).map((reading) => (
            <Button
              key={reading}
              label={`I mean ${reading}`}
              look="outline"
              style={share}
              onPress={() => fill(form, date, reading)}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}

export function PriorHoursSheet({ onClose, onSaved = onClose }) {
  const input = useHoursInput();
  const { declarePriorHours } = useHoursActions();
  const [rows] = useState(() => priorHoursRows(input).reverse());
  const form = useHoursForm(
    (typed, context) => checkPriorHours(typed, { ...context, rows }),
    Object.fromEntries(rows.map((row) => [row.date, typedHours(row)])),
    (statement) => declarePriorHours(statement).then(onSaved),
  );

  function markEmptyDaysOff() {
    for (const { date } of rows) if (!form.getValues(date).trim()) fill(form, date, "0");
  }

  return (
    <HoursFormSheet form={form} title="Your previous 14 days" onClose={onClose}>
      <Text>
        Enter each day&apos;s hours on duty, for any employer, such as 8.5, or 0 for a day off.
      </Text>
      <Button label="Put 0 in the empty days" look="outline" onPress={markEmptyDaysOff} />
      {rows.map((row) => (
        <DayField key={row.date} form={form} row={row} />
      ))}
    </HoursFormSheet>
  );
}

/** Reminds a new driver of the hours worked before this app, and then lets them be changed. */
export function PriorHours() {
  const input = useHoursInput();
  const [open, setOpen] = useState(false);
  const offer =
    input.priorHours.length > 0 ? (
      <Button label="Change the previous 14 days" look="plain" onPress={() => setOpen(true)} />
    ) : (
      <Notice icon="calendar" text="Your cycle does not yet count work from before this app.">
        <Button label="Enter the previous 14 days" look="outline" onPress={() => setOpen(true)} />
      </Notice>
    );
  return (
    <>
      {isNewDriver(input) && offer}
      {open && <PriorHoursSheet onClose={() => setOpen(false)} />}
    </>
  );
}
