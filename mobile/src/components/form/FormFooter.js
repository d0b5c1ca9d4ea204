import { Button, ButtonRow, share } from "../ui/Button.js";

export function FormFooter(props) {
  const { onCancel, onSave, cancelLabel = "Cancel", saveLabel = "Save", tone, busy } = props;
  return (
    <ButtonRow>
      <Button label={cancelLabel} look="outline" tone="neutral" style={share} onPress={onCancel} />
      <Button label={saveLabel} tone={tone} busy={busy} style={share} onPress={onSave} />
    </ButtonRow>
  );
}
