import { LIMITS } from "@tih/rules";
import { useTimezone } from "../../hooks/useSession.js";
import { DateTimeField } from "../form/DateTimeField.js";
import { FormField } from "../form/FormField.js";

export const LocationField = ({ form, ...input }) => (
  <FormField
    form={form}
    name="location"
    label="Location"
    placeholder="Town or highway location"
    maxLength={LIMITS.locationChars}
    selectTextOnFocus
    {...input}
  />
);

export function WhenFields({ form, timeLabel = "Time" }) {
  const hint = `In the fleet's time zone, ${useTimezone()}.`;
  return (
    <>
      <FormField form={form} name="date" as={DateTimeField} mode="date" label="Date" />
      <FormField
        form={form}
        name="time"
        as={DateTimeField}
        mode="time"
        label={timeLabel}
        hint={hint}
      />
    </>
  );
}
