import { formatMinutes, shiftLengthLine, shiftMinutes } from "@tih/rules";
import { useWatch } from "react-hook-form";
import { ChoiceField } from "../form/ChoiceField.js";
import { FormField } from "../form/FormField.js";
import { Text } from "../ui/Text.js";

/** The length of the shift that a punch form's times make. A long one must be confirmed. */
export function ShiftLength({ form }) {
  const { shift, long } = form.outcomeOf(useWatch({ control: form.control }));
  if (!shift) return null;
  if (!long) return <Text variant="strong">{shiftLengthLine(shift)}</Text>;
  const minutes = shiftMinutes(shift);
  return (
    <FormField
      form={form}
      name="confirmedMin"
      as={ChoiceField}
      label={shiftLengthLine(shift)}
      choices={{ [minutes]: `Yes, it lasted ${formatMinutes(minutes)}` }}
    />
  );
}
