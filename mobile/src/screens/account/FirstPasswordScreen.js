import { PasswordFields, usePasswordForm } from "../../components/account/PasswordForm.js";
import { RoadsideButton } from "../../components/account/RoadsideButton.js";
import { SignOutButton } from "../../components/account/SignOutButton.js";
import { Button } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useInspections } from "../../hooks/useInspections.js";

export function FirstPasswordScreen() {
  const form = usePasswordForm();
  const hasReports = useInspections().length > 0;
  return (
    <Screen title="Choose a password" lead="none">
      <Card>
        <Text>Your password is temporary. Replace it with one that only you know.</Text>
        <PasswordFields form={form} currentLabel="Temporary password" />
        <Button label="Save password" busy={form.busy} onPress={form.submit} />
      </Card>
      {hasReports && <RoadsideButton />}
      <SignOutButton />
    </Screen>
  );
}
