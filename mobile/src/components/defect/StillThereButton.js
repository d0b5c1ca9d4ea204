import { useDraftActions } from "../../hooks/useDraft.js";
import { Button } from "../ui/Button.js";

export function StillThereButton({ defect }) {
  const actions = useDraftActions("inspection");
  return (
    <Button
      label="Still there"
      aria-label={`Still there: ${defect.text}`}
      look="outline"
      tone="caution"
      onPress={() => actions.stillThere(defect)}
    />
  );
}
