import { useState } from "react";
import { Question } from "../form/Question.js";
import { Button, ButtonRow, share } from "../ui/Button.js";

/** A glove can miss Save, so Remove asks first. The answers swap sides against a double tap. */
export function DefectFooter({ saveLabel, busy, onSave, onRemove }) {
  const [asking, setAsking] = useState(false);
  if (asking) {
    return (
      <Question
        text="Remove this defect, with its note and photos?"
        keepLabel="Keep"
        confirmLabel="Yes, remove"
        onKeep={() => setAsking(false)}
        onConfirm={onRemove}
      />
    );
  }
  return (
    <ButtonRow>
      <Button label="Remove" look="outline" tone="danger" onPress={() => setAsking(true)} />
      <Button label={saveLabel} busy={busy} style={share} onPress={onSave} />
    </ButtonRow>
  );
}
