import { checkStatusChange, DUTY_STATUS_LABELS, DUTY_STATUSES } from "@tih/rules";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useHoursActions } from "../../hooks/useHoursActions.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { Button, ButtonRow } from "../ui/Button.js";
import { DrivingWarning } from "../unit/RigNotices.js";
import { LocationField } from "./EntryFields.js";
import { useFirstEntry } from "./FirstEntry.js";
import { HoursFormSheet } from "./HoursFormSheet.js";
import { HoursNotices } from "./HoursNotices.js";

export function StatusSheet({ status, summary, onClose }) {
  const { changeStatus } = useHoursActions();
  const form = useHoursForm(
    checkStatusChange,
    { status, location: summary.location },
    async (change) => {
      await changeStatus(change, summary.runningPunch);
      onClose();
    },
  );
  return (
    <HoursFormSheet form={form} title={`Change to ${DUTY_STATUS_LABELS[status]}`} onClose={onClose}>
      {status === "driving" && (
        <>
          <DrivingWarning />
          <HoursNotices notices={summary.notices} />
        </>
      )}
      <LocationField form={form} onSubmitEditing={form.submit} />
    </HoursFormSheet>
  );
}

export function StatusButtons({ summary }) {
  const [chosen, setChosen] = useState(null);
  const { afterAsking, question } = useFirstEntry({ opensSheet: true });
  if (question) return question;
  return (
    <ButtonRow>
      {DUTY_STATUSES.map((status) => (
        <Button
          key={status}
          label={DUTY_STATUS_LABELS[status]}
          look={status === summary.status ? "filled" : "outline"}
          aria-current={status === summary.status}
          style={styles.half}
          onPress={() => afterAsking(() => setChosen(status))}
        />
      ))}
      {chosen && <StatusSheet status={chosen} summary={summary} onClose={() => setChosen(null)} />}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ half: { flexBasis: "40%", flexGrow: 1 } });
