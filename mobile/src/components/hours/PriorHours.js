import { checkPriorHours, formatDate, formatHours, isNewDriver, priorHoursRows } from "@tih/rules";
import { useState } from "react";
import { useHoursInput } from "../../hooks/useHours.js";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { FormField } from "../form/FormField.js";
import { Button } from "../ui/Button.js";
import { LabelValue } from "../ui/Card.js";
import { Notice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";
import { HoursFormSheet } from "./HoursFormSheet.js";

const typedHours = ({ declaredMin }) => (declaredMin === null ? "" : formatHours(declaredMin));

function PriorHoursSheet({ input, onClose }) {
  const { declarePriorHours } = useHoursActions();
  const [rows] = useState(() => priorHoursRows(input).reverse());
  const asked = rows.filter(({ recordedMin }) => recordedMin === null);
  const form = useHoursForm(
    checkPriorHours,
    Object.fromEntries(asked.map((row) => [row.date, typedHours(row)])),
    (statement) => declarePriorHours(statement).then(onClose),
  );

  function markEmptyDaysOff() {
    for (const { date } of asked.filter((row) => !form.getValues(row.date).trim())) {
      form.setValue(date, "0", { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <HoursFormSheet form={form} title="Your previous 14 days" onClose={onClose}>
      <Text>
        Enter each day&apos;s hours on duty, for any employer, such as 8.5, or 0 for a day off.
      </Text>
      <Button label="Put 0 in the empty days" look="outline" onPress={markEmptyDaysOff} />
      {rows.map(({ date, recordedMin }) =>
        recordedMin === null ? (
          <FormField
            key={date}
            form={form}
            name={date}
            label={formatDate(date)}
            placeholder="Hours on duty"
            inputMode="decimal"
            autoComplete="off"
            selectTextOnFocus
          />
        ) : (
          <LabelValue
            key={date}
            label={formatDate(date)}
            value={`${formatHours(recordedMin)} recorded`}
          />
        ),
      )}
    </HoursFormSheet>
  );
}

/** Asks a new driver for the hours worked before this app, and then lets them be changed. */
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
      {open && <PriorHoursSheet input={input} onClose={() => setOpen(false)} />}
    </>
  );
}
