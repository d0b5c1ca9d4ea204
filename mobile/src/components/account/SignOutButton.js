import { plural } from "@tih/rules";
import { useState } from "react";
import { useAccount } from "../../hooks/useAccount.js";
import { usePendingCount } from "../../hooks/useSync.js";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";

export function SignOutButton() {
  const { signOut } = useAccount();
  const pending = usePendingCount();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        icon="exit-outline"
        look="outline"
        tone="neutral"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Sign out?"
          text="You need a connection to sign in again, and your records cannot be shown until you do. To hand the device over, use Switch driver."
          confirmLabel={pending > 0 ? "Sign out anyway" : "Yes, sign out"}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        >
          {pending > 0 && (
            <Notice
              tone="caution"
              title={`${plural(pending, "record")} not sent yet`}
              text="Nothing is deleted. This device sends them in your name when it has a connection."
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
