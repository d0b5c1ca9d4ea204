import { formatDateTime } from "@tih/rules";
import { useState } from "react";
import { ErasureDates, WHAT_IS_ERASED } from "../../components/admin/Erasure.js";
import { ConfirmSheet } from "../../components/sheet/ConfirmSheet.js";
import { Button } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { Notice } from "../../components/ui/Notice.js";
import { Text } from "../../components/ui/Text.js";
import {
  useDeletionActions,
  useOwnDeletionRequest,
} from "../../hooks/admin/useDeletionRequests.js";
import { useTimezone } from "../../hooks/useSession.js";

export function DeletionCard() {
  const timezone = useTimezone();
  const request = useOwnDeletionRequest();
  const { ask } = useDeletionActions();
  const [asking, setAsking] = useState(false);
  return (
    <Card title="Your data">
      {request ? (
        <>
          <Notice
            title={`Deletion requested ${formatDateTime(request.requestedAt, timezone)}`}
            text="Your account works until an admin carries it out."
          />
          <Text>{WHAT_IS_ERASED}</Text>
          <ErasureDates request={request} />
        </>
      ) : (
        <Button
          label="Request data deletion"
          icon="trash-outline"
          look="outline"
          tone="danger"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ConfirmSheet
          title="Ask for your data to be deleted?"
          text={`An admin of your fleet carries out the request. ${WHAT_IS_ERASED}`}
          confirmLabel="Send request"
          tone="danger"
          onConfirm={ask}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
