import { plural, signInFormSchema } from "@tih/rules";
import { Image } from "expo-image";
import logo from "../../../assets/logo.png";
import { RoadsideButton } from "../../components/account/RoadsideButton.js";
import { FormField } from "../../components/form/FormField.js";
import { PasswordField } from "../../components/form/PasswordField.js";
import { Button } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { ErrorNotice, Notice } from "../../components/ui/Notice.js";
import { Stack } from "../../components/ui/Row.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { canChangeServer, defaultServer } from "../../device/index.js";
import { useAccount, useEndReason } from "../../hooks/useAccount.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import { useDevicePendingCount } from "../../hooks/useSync.js";

const END_MESSAGES = {
  expired: "Your sign-in has ended. Sign in again; your records are still here.",
  unreadable: "Your saved sign-in could not be read. Sign in again; your records are still here.",
  deactivated: "This account has been deactivated. Contact your admin.",
};

const exact = { autoCapitalize: "none", autoCorrect: false };

export function SignInScreen() {
  const { signIn } = useAccount();
  const { server = defaultServer, user } = useSession();
  const reason = useEndReason();
  const waiting = useDevicePendingCount();
  const email = reason === "signedOut" ? "" : (user?.email ?? "");
  const form = useSchemaForm(signInFormSchema, { email, password: "", server }, signIn);
  return (
    <Screen title="Truck Inspection Hours" lead="none">
      <Stack gap={12} style={{ width: "100%", maxWidth: 440, alignSelf: "center" }}>
        <Stack style={{ alignItems: "center", paddingVertical: 12 }}>
          <Image
            source={logo}
            accessibilityLabel="A truck with a check mark"
            style={{ width: 88, height: 88, borderRadius: 20 }}
          />
          <Text variant="detail" style={{ textAlign: "center" }}>
            Daily inspections and hours for Ontario fleets
          </Text>
        </Stack>
        {END_MESSAGES[reason] && !form.error && (
          <Notice tone="caution" text={END_MESSAGES[reason]} />
        )}
        {waiting > 0 && (
          <Notice
            icon="cloud-upload"
            title={`${plural(waiting, "record")} waiting on this device`}
            text="Each is sent when the person who made it signs in."
          />
        )}
        <Card>
          <FormField
            form={form}
            name="email"
            label="E-mail"
            inputMode="email"
            autoComplete="username"
            {...exact}
          />
          <FormField
            form={form}
            as={PasswordField}
            name="password"
            label="Password"
            autoComplete="current-password"
            onSubmitEditing={form.submit}
          />
          {canChangeServer && (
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
        </Card>
        <RoadsideButton />
      </Stack>
    </Screen>
  );
}
