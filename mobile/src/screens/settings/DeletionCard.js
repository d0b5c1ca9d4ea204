import { can, formatDateTime } from "@tih/rules";
import { ConfirmButton } from "../../components/admin/ConfirmButton.js";
import { DeletionRequestsButton } from "../../components/admin/DeletionRequestsButton.js";
import { ErasureDates, WHAT_IS_ERASED } from "../../components/admin/Erasure.js";
import { Card } from "../../components/ui/Card.js";
import { Notice } from "../../components/ui/Notice.js";
import { Text } from "../../components/ui/Text.js";
import { isDropped } from "../../hooks/admin/useDeletionRequests.js";
import { useOwnDeletionRequest } from "../../hooks/useOwnDeletionRequest.js";
import { useSession } from "../../hooks/useSession.js";

const WAITING =
  "Saved on this device, and sent when there is a connection. Stay signed in until then.";

function Standing({ request, isWaiting }) {
  const { timezone } = useSession().fleet;
  const { requestedAt, withdrawnAt, declinedAt, declineReason } = request;
  const on = (time) => formatDateTime(time, timezone);
  if (declinedAt) {
    return (
      <Notice tone="caution" title={`Request declined ${on(declinedAt)}`} text={declineReason} />
    );
  }
  if (withdrawnAt) {
    return (
      <Notice
        tone="neutral"
        title={`Request withdrawn ${on(withdrawnAt)}`}
        text={isWaiting && WAITING}
      />
    );
  }
  return (
    <>
      <Notice
        title={`Deletion requested ${on(requestedAt)}`}
        text={isWaiting ? WAITING : "Your account works until an admin carries it out."}
      />
      <Text>{WHAT_IS_ERASED}</Text>
      {request.held && <ErasureDates request={request} />}
    </>
  );
}

export function DeletionCard() {
  const { user } = useSession();
  const { request, isWaiting, ask, withdraw } = useOwnDeletionRequest();
  return (
    <Card title="Your data">
      {request && <Standing request={request} isWaiting={isWaiting} />}
      {request && !isDropped(request) ? (
        <ConfirmButton
          key="withdraw"
          label="Withdraw the request"
          icon="arrow-undo-outline"
          title="Withdraw the request?"
          text="Your account and records stay as they are."
          confirmLabel="Yes, withdraw it"
          onConfirm={withdraw}
        />
      ) : (
        <ConfirmButton
          key="ask"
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
