import { useState } from "react";
import { FormFooter } from "../form/FormFooter.js";
import { Sheet } from "../sheet/Sheet.js";
import { ErrorNotice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";

/** A sheet around a form of `useHoursForm`. It asks before dropping what was typed. */
export function HoursFormSheet({ form, onClose, children, ...heading }) {
  const [asking, setAsking] = useState(false);
  const leave = () => (form.isDirty ? setAsking(true) : onClose());
  const question = (
    <>
      <Text role="alert" variant="strong">
        Discard what you entered?
      </Text>
      <FormFooter
        cancelLabel="Keep editing"
        saveLabel="Discard"
        tone="danger"
        onCancel={() => setAsking(false)}
        onSave={onClose}
      />
    </>
  );
  const actions = (
    <>
      <ErrorNotice error={form.error} />
      <FormFooter busy={form.busy} onCancel={leave} onSave={form.submit} />
    </>
  );
  return (
    <Sheet {...heading} onClose={leave} footer={asking ? question : actions}>
      {children}
    </Sheet>
  );
}
