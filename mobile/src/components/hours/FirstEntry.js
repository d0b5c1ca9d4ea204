import { useState } from "react";
import { useHoursInput } from "../../hooks/useHours.js";
import { FormFooter } from "../form/FormFooter.js";
import { Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { PriorHoursSheet } from "./PriorHours.js";

function Question({ onLater, onEntered }) {
  const [entering, setEntering] = useState(false);
  return (
    <Stack>
      <Text role="alert" variant="strong">
        Before your first entry: your cycle must count any work in the previous 14 days.
      </Text>
      <FormFooter
        cancelLabel="Later"
        saveLabel="Enter those days"
        onCancel={onLater}
        onSave={() => setEntering(true)}
      />
      {entering && <PriorHoursSheet onSaved={onEntered} onClose={() => setEntering(false)} />}
    </Stack>
  );
}

/**
 * Asks a driver with no record for their previous 14 days. `afterAsking(action)` runs the action, at
 * once for anyone else. While there is a `question`, show it in place of the buttons.
 */
export function useFirstEntry({ opensSheet } = {}) {
  const { dutyEvents, shiftPunches, priorHours } = useHoursInput();
  const [waiting, setWaiting] = useState(null);
  const [putOff, setPutOff] = useState(false);
  const isFirst = dutyEvents.length + shiftPunches.length + priorHours.length === 0;

  function finish(goOn) {
    setWaiting(null);
    setPutOff(true);
    if (goOn) waiting.action();
  }

  return {
    afterAsking: (action) => (isFirst && !putOff ? setWaiting({ action }) : action()),
    // iOS cannot show one sheet while another is leaving, so there the driver taps again.
    question: waiting && (
      <Question onLater={() => finish(true)} onEntered={() => finish(!opensSheet)} />
    ),
  };
}
