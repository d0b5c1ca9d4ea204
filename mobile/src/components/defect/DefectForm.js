import { findDescription, LIMITS, unitName } from "@tih/rules";
import { useDraftActions } from "../../hooks/useDraft.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { TextField } from "../form/TextField.js";
import { SeverityBadge } from "../ui/Badge.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { DefectPhotos } from "./DefectPhotos.js";

/** Defect Detail once a description is picked. `units` are those that it could be on. */
export function DefectForm({ slot, item, defect, units, problem, onChangeDescription }) {
  const actions = useDraftActions(slot);
  const description = findDescription(item, defect.defectId);
  const change = (field) => (value) => actions.changeDefect(defect.id, { [field]: value });
  const errorAt = (field) => (problem?.field === field ? problem.message : undefined);
  return (
    <>
      <Stack gap={0}>
        <Row wrap spread>
          <Stack>
            <SeverityBadge severity={description.severity} />
          </Stack>
          <Button
            look="plain"
            label="Change"
            aria-label="Change description"
            onPress={onChangeDescription}
          />
        </Row>
        <Text variant="strong">{description.text}</Text>
      </Stack>
      {description.warning && <Notice tone="caution" text={description.warning} />}
      {units.length > 1 && (
        <ChoiceField
          label="Which unit?"
          choices={Object.fromEntries(units.map((unit) => [unit.id, unitName(unit)]))}
          value={defect.vehicleId}
          error={errorAt("vehicleId")}
          onChange={change("vehicleId")}
        />
      )}
      <TextField
        multiline
        label={description.noteRequired ? "Note (required)" : "Note"}
        hint={`${defect.note.length} of ${LIMITS.noteChars} characters`}
        maxLength={LIMITS.noteChars}
        value={defect.note}
        error={errorAt("note")}
        onChange={change("note")}
      />
      <DefectPhotos slot={slot} defect={defect} />
    </>
  );
}
