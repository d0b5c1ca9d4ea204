import { defectPlace, isDriversFix, openProgressLine, unitName } from "@tih/rules";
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
      {openProgressLine(progress, timezone)}
    </Text>
  );
}

const FixSheet = (props) => <NoteSheet kind="fixed_by_driver" {...props} />;

// The note opens over the list: iOS cannot present one modal while it dismisses another.
function WhichSheet({ defects, onClose }) {
  const [chosen, setChosen] = useState(null);
  return (
    <Sheet flush title="Which did you fix?" onClose={onClose}>
      {defects.map((defect) => (
        <ListRow
          key={defect.id}
          title={defect.text}
          detail={defectPlace(defect)}
          onPress={() => setChosen(defect)}
        />
      ))}
      {chosen && <FixSheet defect={chosen} onClose={onClose} />}
    </Sheet>
  );
}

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
      {choices.length > 1 && <WhichSheet defects={choices} onClose={close} />}
      {choices.length === 1 && <FixSheet defect={choices[0]} onClose={close} />}
    </>
  );
}
