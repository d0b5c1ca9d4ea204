import { LIMITS, signInFormSchema } from "@tih/rules";
import { canChangeServer } from "../../device/index.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { FormField } from "../form/FormField.js";
import { PasswordField } from "../form/PasswordField.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { ErrorNotice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";

const exact = { autoCapitalize: "none", autoCorrect: false };

/** With a `name`, the device knows the rest, and asks only for the password. */
export function SignInForm({ name, email = "", server, notice, onBack }) {
  const { signIn } = useAccount();
  const form = useSchemaForm(signInFormSchema, { email, password: "", server }, signIn);
  return (
    <>
      {!form.error && notice}
      <Card>
        {name ? (
          <Text variant="heading">{name}</Text>
        ) : (
          <FormField
            form={form}
            name="email"
            label="E-mail"
            inputMode="email"
            autoComplete="username"
            {...exact}
          />
        )}
        <FormField
          form={form}
          as={PasswordField}
          name="password"
          label="Password"
          autoComplete="current-password"
          autoFocus={Boolean(name)}
          onSubmitEditing={form.submit}
        />
        {canChangeServer && !name && (
          <FormField
            form={form}
            name="server"
            label="Server"
            hint="Your admin has this address."
            inputMode="url"
            {...exact}
          />
        )}
        <ErrorNotice error={form.error} />
        <Button label="Sign in" busy={form.busy} onPress={form.submit} />
        {onBack && !name && (
          <Text variant="detail">
            {`You need a connection unless you have used this device in the last ${LIMITS.offlineAccessDays} days without signing out.`}
          </Text>
        )}
        {onBack && <Button label="Back to the list" look="plain" onPress={onBack} />}
      </Card>
    </>
  );
}
