import { Text } from "../ui/Text.js";
import { FormFooter } from "./FormFooter.js";

/** Takes the place of a footer's buttons, to ask before something is thrown away. */
export const Question = ({ text, keepLabel, confirmLabel, onKeep, onConfirm }) => (
  <>
    <Text role="alert" variant="strong">
      {text}
    </Text>
    <FormFooter
      cancelLabel={keepLabel}
      saveLabel={confirmLabel}
      tone="danger"
      onCancel={onKeep}
      onSave={onConfirm}
    />
  </>
);
