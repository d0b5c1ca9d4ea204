import { useMutation } from "@tanstack/react-query";
import { dispatchText } from "@tih/rules";
import { composeText } from "../../device/index.js";
import { useSession } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Text } from "../ui/Text.js";

/** Opens the phone's messages with these defects filled in, if the fleet has a dispatch number. */
export function TextDispatchButton({ defects }) {
  const { user, fleet } = useSession();
  const texting = useMutation({
    mutationFn: () => composeText(fleet.dispatchPhone, dispatchText(defects, user.name)),
  });
  if (!fleet.dispatchPhone) return null;
  return (
    <>
      <Button
        label="Text dispatch"
        icon="chatbubble-outline"
        look="outline"
        tone="caution"
        onPress={() => texting.mutate()}
      />
      {texting.isError && <Text tone="caution">This device cannot send text messages.</Text>}
    </>
  );
}
