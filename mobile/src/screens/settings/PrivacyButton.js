import { useMutation } from "@tanstack/react-query";
import { Linking } from "react-native";
import { Button } from "../../components/ui/Button.js";
import { ErrorNotice } from "../../components/ui/Notice.js";

/** The stores require the link. Its address is set when the app is built. */
export function PrivacyButton() {
  const address = process.env.EXPO_PUBLIC_PRIVACY_URL;
  const opening = useMutation({ mutationFn: () => Linking.openURL(address) });
  if (!address) return null;
  return (
    <>
      <Button
        role="link"
        label="Privacy policy"
        icon="open-outline"
        look="plain"
        onPress={() => opening.mutate()}
      />
      <ErrorNotice error={opening.error} />
    </>
  );
}
