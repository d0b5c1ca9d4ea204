import { can, formatDateTime } from "@tih/rules";
import { ConfirmButton } from "../../components/admin/ConfirmButton.js";
import { DeletionRequestsButton } from "../../components/admin/DeletionRequestsButton.js";
import { ErasureDates, WHAT_IS_ERASED } from "../../components/admin/Erasure.js";
import { Card } from "../../components/ui/Card.js";
import { Notice } from "../../components/ui/Notice.js";
import { Text } from "../../components/ui/Text.js";
import {
  useDeletionActions,
  useOwnDeletionRequest,
} from "../../hooks/admin/useDeletionRequests.js";
import { useSession } from "../../hooks/useSession.js";

export function DeletionCard() {
  const { user, fleet } = useSession();
  const request = useOwnDeletionRequest();
  const { ask } = useDeletionActions();
  return (
    <Card title="Your data">
      {request ? (
        <>
          <Notice
            title={`Deletion requested ${formatDateTime(request.requestedAt, fleet.timezone)}`}
            text="Your account works until an admin carries it out."
          />
          <Text>{WHAT_IS_ERASED}</Text>
          <ErasureDates request={request} />
        </>
      ) : (
        <ConfirmButton
          label="Request data deletion"
          icon="trash-outline"
          tone="danger"
          title="Request deletion?"
          text={`An admin of your fleet carries out the request. ${WHAT_IS_ERASED}`}
          confirmLabel="Send request"
          onConfirm={ask}
        />
      )}
      {can(user, "manageUsers") && <DeletionRequestsButton />}
    </Card>
  );
}
