import { defectPlace, isDriversFix, progressLine, unitName } from "@tih/rules";
import { useState } from "react";
import { useTimezone } from "../../hooks/useSession.js";
import { Sheet } from "../sheet/Sheet.js";
import { Button } from "../ui/Button.js";
import { ListRow } from "../ui/ListRow.js";
import { Text } from "../ui/Text.js";
import { NoteSheet } from "./NoteSheet.js";

/** Where an open defect stands, if anything has happened to it. */
export function DefectProgress({ defect: { progress } }) {
  const timezone = useTimezone();
  if (!progress) return null;
  return (
    <Text variant="label" tone="primary">
      {progressLine(progress, timezone)}
      {isDriversFix(progress) && "\nAn admin has yet to confirm it."}
    </Text>
  );
}

const WhichSheet = ({ defects, onChoose, onClose }) => (
  <Sheet flush title="Which did you fix?" onClose={onClose}>
    {defects.map((defect) => (
      <ListRow
        key={defect.id}
        title={defect.text}
        detail={defectPlace(defect)}
        onPress={() => onChoose([defect])}
      />
    ))}
  </Sheet>
);

/** Lets a driver say that they fixed one of a unit's open `defects`. */
export function FixedItButton({ defects, style }) {
  const [choices, setChoices] = useState([]);
  const unfixed = defects.filter(({ progress }) => !isDriversFix(progress));
  const close = () => setChoices([]);
  return (
    <>
      {unfixed.length > 0 && (
        <Button
          label="I fixed it"
          aria-label={`I fixed it: ${unitName(unfixed[0].unit)}`}
          look="outline"
          style={style}
          onPress={() => setChoices(unfixed)}
        />
      )}
      {choices.length > 1 && <WhichSheet defects={choices} onChoose={setChoices} onClose={close} />}
      {choices.length === 1 && (
        <NoteSheet kind="fixed_by_driver" defect={choices[0]} onClose={close} />
      )}
    </>
  );
}
