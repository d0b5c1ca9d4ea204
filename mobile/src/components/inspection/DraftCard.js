import { useIsFocused } from "@react-navigation/native";
import { draftProgress, formatDateTime, KIND_LABELS, plural, unitName } from "@tih/rules";
import { useState } from "react";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { useChecklistOf } from "../../hooks/useInspections.js";
import { useTimezone } from "../../hooks/useSession.js";
import { ConfirmSheet } from "../sheet/ConfirmSheet.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Text } from "../ui/Text.js";

export function DraftCard() {
  const isFocused = useIsFocused();
  // Home lies under the checklist, where it must not redraw with every tap.
  const draft = useDraft("inspection", (current) => (isFocused ? current : undefined));
  return draft ? <Summary draft={draft} /> : null;
}

function Summary({ draft }) {
  const timezone = useTimezone();
  const actions = useDraftActions("inspection");
  const [asking, setAsking] = useState(false);
  const { marked, total } = draftProgress(draft, useChecklistOf(draft));
  const contents = `${marked} of ${total} items marked, ${plural(draft.defects.length, "defect")}`;
  return (
    <Card title="Inspection under way">
      <Text variant="strong">{draft.units.map(unitName).join(" + ")}</Text>
      <Text variant="detail">
        {`${KIND_LABELS[draft.kind]} started ${formatDateTime(draft.startedAt, timezone)}. ${contents}.`}
      </Text>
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
