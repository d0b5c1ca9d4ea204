import { useIsFocused } from "@react-navigation/native";
import {
  draftProgress,
  formatDateTime,
  KIND_LABELS,
  leftBehindOf,
  plural,
  unitName,
} from "@tih/rules";
import { useState } from "react";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { useFollowRig } from "../../hooks/useFollowRig.js";
import { useChecklistOf } from "../../hooks/useInspections.js";
import { useTimezone } from "../../hooks/useSession.js";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Text } from "../ui/Text.js";
import { LeftBehindNotice } from "./LeftBehindNotice.js";

export function DraftCard() {
  const isFocused = useIsFocused();
  // Home lies under the checklist, where it must not redraw with every tap.
  const draft = useDraft("inspection", (current) => (isFocused ? current : undefined));
  return draft ? <Summary stored={draft} /> : null;
}

function Summary({ stored }) {
  const timezone = useTimezone();
  const actions = useDraftActions("inspection");
  const [asking, setAsking] = useState(false);
  const items = useChecklistOf(stored);
  const draft = useFollowRig(stored.units, items).follow(stored);
  const hooked = draft.units.filter(({ id }) => !stored.units.some((unit) => unit.id === id));
  const { marked, total } = draftProgress(draft, items);
  const defectCount = draft.defects.length + leftBehindOf(draft).length;
  const contents = `${marked} of ${total} items marked, ${plural(defectCount, "defect")}`;
  return (
    <Card title="Inspection under way">
      <Text variant="strong">{draft.units.map(unitName).join(" + ")}</Text>
      <Text variant="detail">
        {`${KIND_LABELS[draft.kind]} started ${formatDateTime(draft.startedAt, timezone)}. ${contents}.`}
      </Text>
      {hooked.length > 0 && (
        <Text variant="label">
          {`The trailer's items will be asked again for ${hooked.map(unitName).join(" and ")}.`}
        </Text>
      )}
      <LeftBehindNotice draft={draft} />
      <Button label="Delete draft" look="outline" tone="danger" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Delete this draft?"
          text={`It has ${contents}. Its notes and photos go too.`}
          confirmLabel="Delete"
          cancelLabel="Keep"
          tone="danger"
          onConfirm={actions.discard}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
