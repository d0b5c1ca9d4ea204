import { formatDateTime } from "@tih/rules";
import { useState } from "react";
import {
  useDeletionActions,
  useDeletionRequestList,
} from "../../hooks/admin/useDeletionRequests.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Sheet } from "../sheet/Sheet.js";
import { Button } from "../ui/Button.js";
import { Card, LabelValue } from "../ui/Card.js";
import { ConfirmButton } from "./ConfirmButton.js";
import { ErasureDates, WHAT_IS_ERASED } from "./Erasure.js";
import { PagedList } from "./PagedList.js";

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
          title="Close this account?"
          text={`This cannot be undone. A record that ${userName} has not sent can no longer arrive.\n\n${WHAT_IS_ERASED}`}
          confirmLabel="Close the account"
          onConfirm={() => carryOut(request)}
        />
      )}
    </Card>
  );
}

const RequestsSheet = ({ onClose }) => (
  <Sheet list title="Deletion requests" onClose={onClose}>
    <PagedList
      list={useDeletionRequestList()}
      renderRow={(request) => <RequestCard request={request} />}
      empty={{
        icon: "trash-outline",
        title: "No deletion requests",
        text: "Anyone in the fleet can make one in their Settings.",
      }}
    />
  </Sheet>
);

/**
 * Opens a sheet and not a screen, so that it also works while the subscription is inactive.
 * Given the number `waiting`, the button shows only while there are some.
 */
export function DeletionRequestsButton({ waiting }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      {waiting !== 0 && (
        <Button
          label="Deletion requests"
          detail={waiting && `${waiting} waiting`}
          icon="people-outline"
          look="outline"
          onPress={() => setOpen(true)}
        />
      )}
      {open && <RequestsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
