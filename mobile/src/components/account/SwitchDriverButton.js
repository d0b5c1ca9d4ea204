import { useState } from "react";
import { useAccount, useKnowsPassword } from "../../hooks/useAccount.js";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Button } from "../ui/Button.js";

/** Hands the device to the next driver. It asks first only if the way back needs a signal. */
export function SwitchDriverButton(button) {
  const { switchDriver } = useAccount();
  const knowsPassword = useKnowsPassword();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label="Switch driver"
        icon="swap-horizontal"
        look="outline"
        onPress={knowsPassword ? switchDriver : () => setAsking(true)}
        {...button}
      />
      {asking && (
        <ConfirmSheet
          title="Switch driver?"
          text="This once, you need a connection to sign in again. After that your password is enough."
          confirmLabel="Yes, switch"
          onConfirm={switchDriver}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
