import { useState } from "react";
import { PasswordFields, usePasswordForm } from "../../components/account/PasswordForm.js";
import { FormSheet } from "../../components/sheet/FormSheet.js";
import { Button } from "../../components/ui/Button.js";
import { Notice } from "../../components/ui/Notice.js";

function PasswordSheet({ onChanged, onClose }) {
  const form = usePasswordForm(onChanged);
  return (
    <FormSheet title="Change password" form={form} onClose={onClose}>
      <PasswordFields form={form} />
    </FormSheet>
  );
}

export function ChangePasswordButton() {
  const [step, setStep] = useState(null);
  return (
    <>
      {step === "changed" && (
        <Notice tone="good" title="Password changed" text="Your other devices are signed out." />
      )}
      <Button
        label="Change password"
        icon="key-outline"
        look="outline"
        onPress={() => setStep("typing")}
      />
      {step === "typing" && (
        <PasswordSheet onChanged={() => setStep("changed")} onClose={() => setStep(null)} />
      )}
    </>
  );
}
