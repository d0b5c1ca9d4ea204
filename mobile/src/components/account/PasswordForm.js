import { LIMITS, passwordChangeSchema } from "@tih/rules";
import { useAccount } from "../../hooks/useAccount.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { FormField } from "../form/FormField.js";
import { PasswordField } from "../form/PasswordField.js";
import { ErrorNotice } from "../ui/Notice.js";

export function usePasswordForm(onChanged) {
  const { changePassword } = useAccount();
  return useSchemaForm(
    passwordChangeSchema,
    { currentPassword: "", newPassword: "" },
    async (typed) => {
      await changePassword(typed);
      onChanged?.();
    },
  );
}

export const PasswordFields = ({ form, currentLabel = "Current password" }) => (
  <>
    <FormField
      form={form}
      as={PasswordField}
      name="currentPassword"
      label={currentLabel}
      autoComplete="current-password"
    />
    <FormField
      form={form}
      as={PasswordField}
      name="newPassword"
      label="New password"
      hint={`At least ${LIMITS.passwordMinChars} characters.`}
      autoComplete="new-password"
      onSubmitEditing={form.submit}
    />
    <ErrorNotice error={form.error} />
  </>
);
