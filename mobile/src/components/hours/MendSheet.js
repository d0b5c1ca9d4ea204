import { checkWithdrawal, LIMITS } from "@tih/rules";
import { useWatch } from "react-hook-form";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { FormField } from "../form/FormField.js";
import { HoursFormSheet } from "./HoursFormSheet.js";

const ACTIONS = { correct: "Correct it", withdraw: "Withdraw it" };

/**
 * Corrects or withdraws `original`, an entry or a punch, with a reason. `check`, `values` and
 * `Fields` are those of the correction, which also brings back a record that was withdrawn.
 */
export function MendSheet({ noun, original, check, values, Fields, save, onClose }) {
  const form = useHoursForm(
    (typed, context) =>
      (typed.action === "withdraw" ? checkWithdrawal : check)(typed, { ...context, original }),
    { ...values, action: "correct", note: "" },
    (record) => save(record).then(onClose),
  );
  const action = useWatch({ control: form.control, name: "action" });
  return (
    <HoursFormSheet
      form={form}
      title={`${original.withdrawn ? "Bring back" : "Change"} this ${noun}`}
      detail="The original stays in view."
      onClose={onClose}
    >
      {!original.withdrawn && (
        <FormField
          form={form}
          name="action"
          as={ChoiceField}
          label="What to do"
          choices={ACTIONS}
        />
      )}
      {action === "correct" && <Fields form={form} />}
      <FormField form={form} name="note" label="Reason" maxLength={LIMITS.noteChars} />
    </HoursFormSheet>
  );
}
