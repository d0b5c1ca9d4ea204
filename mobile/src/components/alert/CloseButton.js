import { useMutation } from "@tanstack/react-query";
import { answering } from "../../hooks/admin/useDefects.js";
import { useDefectActions } from "../../hooks/useDefectActions.js";
import { Button } from "../ui/Button.js";
import { ErrorNotice } from "../ui/Notice.js";

/** Closes the reports of `seen` in one tap, with the record that `closing` gives. */
export function CloseButton({ defect, seen, closing, ...button }) {
  const { add } = useDefectActions();
  const saving = useMutation({
    mutationFn: () => add(defect, { ...closing, ...answering([seen]) }),
  });
  return (
    <>
      <Button
        tone="good"
        icon="checkmark"
        busy={saving.isPending}
        onPress={() => saving.mutate()}
        {...button}
      />
      <ErrorNotice error={saving.error} />
    </>
  );
}
