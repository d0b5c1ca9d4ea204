import { declineSchema, formatDateTime } from "@tih/rules";
import { useState } from "react";
import {
  isDropped,
  useDeletionActions,
  useDeletionRequestOf,
} from "../../hooks/admin/useDeletionRequests.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useTimezone } from "../../hooks/useSession.js";
import { FormField } from "../form/FormField.js";
import { FormSheet } from "../sheet/FormSheet.js";
import { Button } from "../ui/Button.js";
import { Card, LabelValue } from "../ui/Card.js";
import { ConfirmButton } from "./ConfirmButton.js";
import { ErasureDates, WHAT_IS_ERASED } from "./Erasure.js";

function DeclineSheet({ request, onClose }) {
  const { decline } = useDeletionActions();
  const form = useSchemaForm(declineSchema, { reason: "" }, async (fields) => {
    await decline(request, fields);
    onClose();
  });
  return (
    <FormSheet
      title="Decline the request"
      detail={request.userName}
      saveLabel="Decline it"
      form={form}
      error={form.error}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint="They can read it, and can ask again."
        multiline
      />
    </FormSheet>
  );
}

export function DeletionRequestCard({ request, title = request.userName, style }) {
  const timezone = useTimezone();
  const { carryOut } = useDeletionActions();
  const [declining, setDeclining] = useState(false);
  const steps = [
    [request.startedByAdmin ? "Started by an admin" : "Requested", request.requestedAt],
    ["Withdrawn", request.withdrawnAt],
    ["Declined", request.declinedAt],
    ["Account closed", request.completedAt],
  ].filter(([, time]) => time);
  return (
    <Card title={title} style={style}>
      {steps.map(([label, time]) => (
        <LabelValue key={label} label={label} value={formatDateTime(time, timezone)} />
      ))}
      {request.declineReason && <LabelValue label="Reason" value={request.declineReason} />}
      {!isDropped(request) && <ErasureDates request={request} />}
      {!isDropped(request) && !request.completedAt && (
        <>
          <ConfirmButton
            label="Carry out"
            icon="trash-outline"
            tone="danger"
            title="Close this account?"
            text={`This cannot be undone.\n\n${WHAT_IS_ERASED}`}
            confirmLabel="Close the account"
            onConfirm={() => carryOut(request)}
          />
          <Button
            label="Decline"
            look="outline"
            tone="neutral"
            onPress={() => setDeclining(true)}
          />
        </>
      )}
      {declining && <DeclineSheet request={request} onClose={() => setDeclining(false)} />}
    </Card>
  );
}

/** For the page of someone who has left: their request, or a way to start one. */
export function UserDeletion({ user }) {
  const { request, isKnown } = useDeletionRequestOf(user.id);
  const { startFor } = useDeletionActions();
  return (
    <>
      {request && <DeletionRequestCard request={request} title="Deletion request" />}
      {isKnown && (!request || isDropped(request)) && (
        <ConfirmButton
          label="Start a deletion request"
          icon="trash-outline"
          tone="danger"
          title="Start a deletion request?"
          text={`You then see what is held about ${user.name}. Nothing is erased until you carry it out.`}
          confirmLabel="Yes, start it"
          onConfirm={() => startFor(user)}
        />
      )}
    </>
  );
}
