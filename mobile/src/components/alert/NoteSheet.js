import { actionNoteSchema, spotWords } from "@tih/rules";
import { useDefectActions } from "../../hooks/useDefectActions.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { PhotoField } from "../defect/PhotoField.js";
import { FormField } from "../form/FormField.js";
import { FormSheet } from "../sheet/FormSheet.js";

const WORDS = {
  fixed_by_driver: {
    title: "I fixed it",
    label: "What was done",
    hint: "It goes to the top of your admin's list. The defect stays open until they confirm it.",
    saveLabel: "Send to admin",
    hasPhotos: true,
  },
  waiting: {
    title: "Waiting",
    label: "What it waits for",
    hint: "Such as parts or the shop. The defect stays open, and drivers see this note.",
    saveLabel: "Save note",
  },
  reopened: {
    title: "Reopen",
    label: "Why it is reopened",
    hint: "Drivers see the defect again, with this note. The earlier record is kept.",
    saveLabel: "Reopen defect",
  },
};

const Photos = ({ value, onChange }) => <PhotoField photoIds={value} onChange={onChange} />;

export const PhotosField = ({ form }) => <FormField form={form} as={Photos} name="photoIds" />;

/** Adds an action that takes a note and closes nothing. `fields` go into it as they are. */
export function NoteSheet({ kind, defect, fields, onClose }) {
  const { add } = useDefectActions();
  const { label, hint, hasPhotos, ...sheet } = WORDS[kind];
  const form = useSchemaForm(actionNoteSchema, { note: "", photoIds: [] }, async (typed) => {
    await add(defect, { kind, ...fields, ...typed });
    onClose();
  });
  return (
    <FormSheet
      queued
      {...sheet}
      detail={`${spotWords(defect)}: ${defect.text}`}
      form={form}
      error={form.error}
      onClose={onClose}
    >
      <FormField form={form} name="note" label={label} hint={hint} multiline />
      {hasPhotos && <PhotosField form={form} />}
    </FormSheet>
  );
}
