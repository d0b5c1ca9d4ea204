import { Text } from "../ui/Text.js";
import { FormFooter } from "./FormFooter.js";

/** Takes the place of a footer's buttons, to ask before something is thrown away or saved. */
export const Question = ({ text, keepLabel, confirmLabel, tone = "danger", onKeep, onConfirm }) => (
  <>
    <Text role="alert" variant="strong">
      {text}
    </Text>
    <FormFooter
      cancelLabel={keepLabel}
      saveLabel={confirmLabel}
      tone={tone}
      onCancel={onKeep}
      onSave={onConfirm}
    />
  </>
);
