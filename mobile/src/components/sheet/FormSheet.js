import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useSync } from "../../hooks/useSync.js";
import { FormFooter } from "../form/FormFooter.js";
import { Question } from "../form/Question.js";
import { Sheet } from "./Sheet.js";
import { ErrorNotice, Notice } from "../ui/Notice.js";

/**
 * A form of `useSchemaForm` that asks before it drops what was typed. It says that saving needs a
 * connection, unless the save is `queued`. `error` is shown beside the Save button. A `question`
 * takes that button's place: iOS cannot close a second sheet and this one at once.
 */
export function FormSheet(props) {
  const { form, saveLabel, queued, error, question, onClose, children, ...sheet } = props;
  const { online } = useSync();
  const [asking, setAsking] = useState(false);
  usePreventRemove(form.isDirty, () => setAsking(true));
  const close = () => (form.isDirty ? setAsking(true) : onClose());

  const footer = asking ? (
    <Question
      text="Discard what you typed?"
      keepLabel="Keep editing"
      confirmLabel="Discard"
      onKeep={() => setAsking(false)}
      onConfirm={onClose}
    />
  ) : (
    question || (
      <>
        <ErrorNotice error={error} />
        <FormFooter saveLabel={saveLabel} busy={form.busy} onCancel={close} onSave={form.submit} />
      </>
    )
  );
  return (
    <Sheet {...sheet} onClose={close} footer={footer}>
      {!online && !queued && (
        <Notice tone="caution" icon="cloud-offline" text="Offline. Saving needs a connection." />
      )}
      {children}
    </Sheet>
  );
}
