import { formatDateTime } from "@tih/rules";
import { ConfirmButton } from "../../components/admin/ConfirmButton.js";
import { ErasureDates, WHAT_IS_ERASED } from "../../components/admin/Erasure.js";
import { PagedList } from "../../components/admin/PagedList.js";
import { Card, LabelValue } from "../../components/ui/Card.js";
import { Screen } from "../../components/ui/Screen.js";
import {
  useDeletionActions,
  useDeletionRequestList,
} from "../../hooks/admin/useDeletionRequests.js";
import { useTimezone } from "../../hooks/useSession.js";

function RequestCard({ request }) {
  const timezone = useTimezone();
  const { carryOut } = useDeletionActions();
  const { id, userName, requestedAt, completedAt } = request;
  return (
    <Card title={userName} style={{ marginHorizontal: 12, marginBottom: 12 }}>
      <LabelValue label="Requested" value={formatDateTime(requestedAt, timezone)} />
      {completedAt && (
        <LabelValue label="Account closed" value={formatDateTime(completedAt, timezone)} />
      )}
      <ErasureDates request={request} />
      {!completedAt && (
        <ConfirmButton
          // The list reuses its rows: an open question must not pass to another person's request.
          key={id}
          label="Carry out"
          icon="trash-outline"
          tone="danger"
          title={`Close the account of ${userName}?`}
          text={`This cannot be undone, and a record that their phone has not sent can no longer arrive. ${WHAT_IS_ERASED}`}
          confirmLabel="Close the account"
          onConfirm={() => carryOut(request)}
        />
      )}
    </Card>
  );
}

export const DeletionRequestsScreen = () => (
  <Screen list title="Deletion requests">
    <PagedList
      list={useDeletionRequestList()}
      renderRow={(request) => <RequestCard request={request} />}
      empty={{
        icon: "trash-outline",
        title: "No deletion requests",
        text: "Anyone in the fleet can make one in their Settings.",
      }}
    />
  </Screen>
);
