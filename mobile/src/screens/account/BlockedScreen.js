import { LIMITS, plural } from "@tih/rules";
import { RoadsideButton } from "../../components/account/RoadsideButton.js";
import { SignOutButton } from "../../components/account/SignOutButton.js";
import { EndShift } from "../../components/hours/EndShift.js";
import { SwitchDriverButton } from "../../components/account/SwitchDriverButton.js";
import { Button } from "../../components/ui/Button.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { ErrorNotice, Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { useGate } from "../../hooks/useAccount.js";
import { usePendingCount, useSync } from "../../hooks/useSync.js";
import { DeletionCard } from "../settings/DeletionCard.js";

const MESSAGES = {
  inactive: { icon: "lock-closed", title: "Fleet subscription inactive — contact your admin" },
  unchecked: {
    icon: "cloud-offline",
    title: "Connect to keep using the app",
    text: `The subscription has not been checked for ${LIMITS.offlineAccessDays} days, or this device's clock was changed.`,
  },
};

export function BlockedScreen() {
  const { busy, refreshError, sendNow } = useSync();
  const pending = usePendingCount();
  const gate = useGate();
  return (
    <Screen title="Truck Inspection Hours" lead="none">
      <EmptyState {...MESSAGES[gate]} />
      <EndShift />
      {pending > 0 && (
        <Notice
          icon="cloud-upload"
          title={`${plural(pending, "record")} pending`}
          text="Signed records are kept, and still sent."
        />
      )}
      {refreshError?.status !== 402 && <ErrorNotice error={refreshError} />}
      <Button label="Check again" busy={busy} onPress={sendNow} />
      <RoadsideButton />
      <SwitchDriverButton />
      <SignOutButton />
      {gate === "inactive" && <DeletionCard />}
    </Screen>
  );
}
