import {
  addDays,
  EXCEPTION_LABELS,
  exceptionDetail,
  exceptionSubject,
  formatDate,
  formatDateTime,
  noteFormSchema,
} from "@tih/rules";
import { useState } from "react";
import { Actions } from "../../components/admin/Actions.js";
import { LoadState } from "../../components/admin/LoadState.js";
import { FormField } from "../../components/form/FormField.js";
import { FormSheet } from "../../components/sheet/FormSheet.js";
import { Badge } from "../../components/ui/Badge.js";
import { Button, ButtonRow, share } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Stack } from "../../components/ui/Row.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useAddNote, useException } from "../../hooks/admin/useExceptions.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useTimezone } from "../../hooks/useSession.js";

/** The screens that show the records behind an exception, as `[label, screen, params]`. */
function evidenceOf({ kind, date, driverId, driverName, defect, inspectionId }) {
  const reports = { driverId, name: driverName, tab: "range", from: addDays(date, -1), to: date };
  return [
    driverId && ["Open the day", "DriverDays", { id: driverId, date }],
    kind === "worked_without_inspection" && ["See their reports", "Inspections", reports],
    defect && ["Open the defect", "Defect", { id: defect.id }],
    inspectionId && ["Open the report", "Inspection", { id: inspectionId }],
  ].filter(Boolean);
}

function NoteSheet({ exception, onClose }) {
  const addNote = useAddNote();
  const form = useSchemaForm(noteFormSchema, { note: "" }, async ({ note }) => {
    await addNote(exception, note);
    onClose();
  });
  return (
    <FormSheet
      queued
      title="What was done"
      detail={exceptionSubject(exception)}
      saveLabel="Save note"
      form={form}
      error={form.error}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="note"
        label="Note"
        hint="It goes in the audit PDF with your name, and cannot be changed."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

function Notes({ notes }) {
  const timezone = useTimezone();
  return (
    <Card title="What was done">
      {notes.length === 0 && (
        <Text variant="detail">
          Nothing is recorded yet. An auditor asks what you did about it.
        </Text>
      )}
      {notes.map(({ id, at, authorName, note, unsent }) => (
        <Stack key={id} gap={2}>
          <Text>{note}</Text>
          <Text variant="detail">{`${authorName}, ${formatDateTime(at, timezone)}`}</Text>
          {unsent && <Badge quiet icon="time" label="Waiting to send" />}
        </Stack>
      ))}
    </Card>
  );
}

export function ExceptionScreen({ navigation, route: { params } }) {
  const timezone = useTimezone();
  const { query, exception } = useException(params);
  const [noting, setNoting] = useState(null);
  const add = {
    label: "Record what was done",
    icon: "create",
    onPress: () => setNoting(exception),
  };
  return (
    <Screen title="Exception" footer={exception && <Actions buttons={[add]} />}>
      <LoadState query={query} />
      {query.data && !exception && (
        <EmptyState
          icon="checkmark-circle-outline"
          title="This has cleared"
          text="The records no longer show it."
        />
      )}
      {exception && (
        <>
          <Card title={EXCEPTION_LABELS[exception.kind]}>
            <Text variant="strong">{`${exceptionSubject(exception)} · ${formatDate(exception.date)}`}</Text>
            <Text>{exceptionDetail(exception, timezone)}</Text>
            <ButtonRow>
              {evidenceOf(exception).map(([label, ...screen]) => (
                <Button
                  key={label}
                  label={label}
                  look="outline"
                  style={share}
                  onPress={() => navigation.navigate(...screen)}
                />
              ))}
            </ButtonRow>
          </Card>
          <Notes notes={exception.notes} />
        </>
      )}
      {noting && <NoteSheet exception={noting} onClose={() => setNoting(null)} />}
    </Screen>
  );
}
