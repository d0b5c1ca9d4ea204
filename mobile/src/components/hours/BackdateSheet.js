import {
  backdatingSchema,
  CYCLE_NAMES,
  dateOf,
  LIMITS,
  LOG_MODE_LABELS,
  SETTING_LABELS,
} from "@tih/rules";
import { useWatch } from "react-hook-form";
import { useBackdate } from "../../hooks/useDriverDays.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useTimezone } from "../../hooks/useSession.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { DateTimeField } from "../form/DateTimeField.js";
import { FormField } from "../form/FormField.js";
import { FormSheet } from "../sheet/FormSheet.js";
import { Text } from "../ui/Text.js";

const VALUE_FIELDS = {
  cycle: { as: ChoiceField, choices: CYCLE_NAMES },
  logMode: { as: ChoiceField, choices: LOG_MODE_LABELS },
  homeTerminal: { maxLength: LIMITS.locationChars },
};

export function BackdateSheet({ user, onClose }) {
  const backdate = useBackdate(user.id);
  const from = dateOf(user.createdAt, useTimezone());
  const form = useSchemaForm(
    backdatingSchema,
    { setting: "cycle", value: user.cycle, from, reason: "" },
    (backdating) => backdate(backdating).then(onClose),
  );
  const setting = useWatch({ control: form.control, name: "setting" });

  function choose(next) {
    form.setValue("setting", next);
    form.setValue("value", user[next]);
  }

  return (
    <FormSheet title="Backdate a setting" form={form} error={form.error} onClose={onClose}>
      <Text>
        This is for a value that was entered wrongly. The days that it reaches are judged again, and
        their reports give your name and reason.
      </Text>
      <ChoiceField label="Setting" choices={SETTING_LABELS} value={setting} onChange={choose} />
      <FormField form={form} name="value" label="The right value" {...VALUE_FIELDS[setting]} />
      <FormField form={form} name="from" as={DateTimeField} mode="date" label="Right since" />
      <FormField form={form} name="reason" label="Reason" maxLength={LIMITS.noteChars} />
    </FormSheet>
  );
}
