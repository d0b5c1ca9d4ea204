import { LIMITS, readTime } from "@tih/rules";
import { useWatch } from "react-hook-form";
import { useHoursInput } from "../../hooks/useHours.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { DateTimeField } from "../form/DateTimeField.js";
import { FormField } from "../form/FormField.js";

const PASSES = { first: "Before the clocks went back", second: "After the clocks went back" };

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

/** A form's `date`, `time` and `pass`, which are under the name `within` if it has several times. */
export function WhenFields({ form, within, dateLabel = "Date", timeLabel = "Time" }) {
  const input = useHoursInput();
  const typed = useWatch({ control: form.control, name: within });
  const field = (name) => ({ form, name: within ? `${within}.${name}` : name });
  return (
    <>
      <FormField {...field("date")} as={DateTimeField} mode="date" label={dateLabel} />
      <FormField
        {...field("time")}
        as={DateTimeField}
        mode="time"
        label={timeLabel}
        hint={`In the fleet's time zone, ${input.timezone}.`}
      />
      {readTime(typed, input).twice && (
        <FormField
          {...field("pass")}
          as={ChoiceField}
          label={`${typed.time} came twice that night`}
          choices={PASSES}
        />
      )}
    </>
  );
}
