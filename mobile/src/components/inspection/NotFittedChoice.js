import {
  canBeAbsent,
  hasDefectOn,
  isFitted,
  unansweredDefects,
  unitName,
  unitsForItem,
} from "@tih/rules";
import { useState } from "react";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Button, ButtonRow, share } from "../ui/Button.js";
import { Text } from "../ui/Text.js";

export const ChangeEquipmentButtons = ({ units, onChangeEquipment }) =>
  units.map((unit) => (
    <Button
      key={unit.id}
      label={`What ${unitName(unit)} has`}
      icon="construct-outline"
      look="outline"
      style={share}
      onPress={() => onChangeEquipment(unit)}
    />
  ));

/** "Not fitted" for today's report. It asks first where the unit is known to have the item. */
export function NotFittedChoice({ item, units, onChangeEquipment }) {
  const actions = useDraftActions("inspection");
  const [asking, setAsking] = useState(false);
  const { code, title, absentLabel } = item;
  const hasFault = useDraft(
    "inspection",
    (draft) => hasDefectOn(draft, code) || unansweredDefects(draft, code).length > 0,
  );
  if (!item.mayBeAbsent || hasFault) return null;
  if (!canBeAbsent(item, units)) {
    return <Text variant="detail">With a trailer, this cannot be marked not fitted.</Text>;
  }

  const having = units.filter((unit) => isFitted(item, [unit]));
  const markAbsent = () => actions.mark(code, "absent");
  return (
    <ButtonRow>
      <Button
        label={absentLabel}
        aria-label={`${title}: ${absentLabel}`}
        look="outline"
        tone="neutral"
        style={share}
        onPress={having.length > 0 ? () => setAsking(true) : markAbsent}
      />
      {onChangeEquipment && (
        <ChangeEquipmentButtons
          units={unitsForItem(item, units)}
          onChangeEquipment={onChangeEquipment}
        />
      )}
      {asking && (
        <ConfirmSheet
          title={`${title}: not fitted?`}
          text={`This is recorded as fitted on ${having.map(unitName).join(" and ")}. Your report will say that it is not there, and that you did not inspect it. If it is there and does not work, that is a defect.`}
          cancelLabel="It is fitted"
          confirmLabel="It is not fitted"
          onConfirm={markAbsent}
          onClose={() => setAsking(false)}
        />
      )}
    </ButtonRow>
  );
}
