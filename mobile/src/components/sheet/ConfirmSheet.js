import { useMutation } from "@tanstack/react-query";
import { FormFooter } from "../form/FormFooter.js";
import { ErrorNotice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";
import { Sheet } from "./Sheet.js";

/** Asks before `onConfirm`, and closes once that has worked. */
export function ConfirmSheet(props) {
  const { title, text, confirmLabel, cancelLabel, tone, onConfirm, onClose, children } = props;
  const confirming = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <FormFooter
          saveLabel={confirmLabel}
          cancelLabel={cancelLabel}
          tone={tone}
          busy={confirming.isPending}
          onSave={() => confirming.mutate()}
          onCancel={onClose}
        />
      }
    >
      {text ? <Text>{text}</Text> : null}
      {children}
      <ErrorNotice error={confirming.error} />
    </Sheet>
  );
}
