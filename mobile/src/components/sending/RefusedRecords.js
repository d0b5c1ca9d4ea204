import { formatDateTime } from "@tih/rules";
import { useState } from "react";
import { useRefusals } from "../../hooks/admin/useRefusals.js";
import { useTimezone } from "../../hooks/useSession.js";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";

const MOST_SHOWN = 3;

/** Tells an admin of each record that is stuck on someone's device. */
export function RefusedRecords() {
  const { refusals, dismiss } = useRefusals();
  const timezone = useTimezone();
  const [showsAll, setShowsAll] = useState(false);
  const [asking, setAsking] = useState(null);
  const shown = showsAll ? refusals : refusals.slice(0, MOST_SHOWN);
  return (
    <>
      {shown.map((refusal) => (
        <Notice
          key={`${refusal.userId} ${refusal.id}`}
          tone="danger"
          title={`${refusal.userName}'s device holds a refused record`}
          text={`${refusal.label}, ${formatDateTime(refusal.at, timezone)}. ${refusal.reason} They can share it as a PDF from their Sync screen.`}
        >
          <Button label="Dismiss" look="outline" tone="danger" onPress={() => setAsking(refusal)} />
        </Notice>
      ))}
      {shown.length < refusals.length && (
        <Button
          label={`Show all ${refusals.length} refused records`}
          look="outline"
          tone="danger"
          onPress={() => setShowsAll(true)}
        />
      )}
      {asking && (
        <ConfirmSheet
          title="Dismiss this notice?"
          text="The record stays on the device and is in none of your reports. Get its PDF first."
          confirmLabel="Yes, dismiss"
          onConfirm={() => dismiss(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
