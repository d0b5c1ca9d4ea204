import {
  descriptionsAt,
  findDescription,
  itemOnSide,
  LIMITS,
  spotKind,
  unitName,
} from "@tih/rules";
import { useEffect, useEffectEvent } from "react";
import { useDefectScene } from "../../hooks/useDefectScene.js";
import { useDraftActions } from "../../hooks/useDraft.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { TextField } from "../form/TextField.js";
import { SeverityBadge } from "../ui/Badge.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { DefectPhotos } from "./DefectPhotos.js";
import { SpotField } from "./SpotField.js";

/** Defect Detail once a description is picked. `units` are those that it could be on. */
export function DefectForm({ slot, item, defect, units, problem, onChangeDescription }) {
  const actions = useDraftActions(slot);
  const scene = useDefectScene(slot, defect);
  const description = findDescription(item, defect.defectId);
  const kind = spotKind(item, defect.defectId);
  const change = (field) => (value) => actions.changeDefect(defect.id, { [field]: value });
  const errorAt = (field) => (problem?.field === field ? problem.message : undefined);

  // A driver who saves without tapping has skipped the drawing, and it must not hide the error.
  const skipSpot = useEffectEvent(() => change("position")(defect.position ?? null));
  useEffect(() => {
    if (problem?.field) skipSpot();
  }, [problem?.field]);

  // A spot on the other side belongs to that side's item, and a lamp may call for another class.
  function place(spot) {
    const there = spot.position ? itemOnSide(scene.items, item, spot.position.side) : item;
    const fitting = descriptionsAt(there, spot, scene).map(({ id }) => id);
    const fits = fitting.includes(defect.defectId);
    const defectId = fits ? defect.defectId : fitting[0];
    actions.changeDefect(defect.id, { ...spot, itemCode: there.code, defectId });
    if (!fits) onChangeDescription(there);
  }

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
            onPress={() => onChangeDescription(item)}
          />
        </Row>
        <Text variant="strong">{description.text}</Text>
      </Stack>
      {description.warning && <Notice tone="caution" text={description.warning} />}
      {kind && (
        <SpotField
          item={item}
          kind={kind}
          units={scene.inRig(units)}
          others={scene.others}
          value={defect}
          onChange={place}
        />
      )}
      {units.length > 1 && !defect.position && (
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
