import { useState } from "react";
import { useDeletionRequestList } from "../../hooks/admin/useDeletionRequests.js";
import { Sheet } from "../sheet/Sheet.js";
import { Button } from "../ui/Button.js";
import { DeletionRequestCard } from "./DeletionRequestCard.js";
import { PagedList } from "./PagedList.js";

const RequestsSheet = ({ onClose }) => (
  <Sheet list title="Deletion requests" onClose={onClose}>
    <PagedList
      list={useDeletionRequestList()}
      renderRow={(request) => (
        // The list reuses its rows: an open question must not pass to another person's request.
        <DeletionRequestCard
          key={request.id}
          request={request}
          style={{ margin: 12, marginTop: 0 }}
        />
      )}
      empty={{
        icon: "trash-outline",
        title: "No deletion requests",
        text: "Anyone in the fleet can make one in their Settings. For someone who has left, start one on their page.",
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
