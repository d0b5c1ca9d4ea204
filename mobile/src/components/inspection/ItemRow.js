import { canBeAbsent, defectsToContinue, formatDateTime } from "@tih/rules";
import { memo } from "react";
import { View } from "react-native";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { useTimezone } from "../../hooks/useSession.js";
import { RADIUS, themed } from "../../styles/theme.js";
import { DefectLine } from "../defect/DefectLine.js";
import { StillThereButton } from "../defect/StillThereButton.js";
import { Card } from "../ui/Card.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { DraftDefectRow } from "./DraftDefectRow.js";
import { MarkButton } from "./MarkButton.js";

const SLOT = "inspection";

/** One checklist item. It reads only its own part of the draft, so a tap elsewhere leaves it be. */
export const ItemRow = memo(function ItemRow({ item, units, openDefects }) {
  const styles = useStyles();
  const timezone = useTimezone();
  const actions = useDraftActions(SLOT);
  const { code, title } = item;
  const mark = useDraft(SLOT, (draft) => draft.marks[code]);
  const wasAbsent = useDraft(SLOT, (draft) => draft.rememberedAbsent.includes(code));
  const defects =
    useDraft(SLOT, (draft) => draft.defects.filter(({ itemCode }) => itemCode === code)) ?? [];
  const stillOpen = defectsToContinue({ units, defects }, [item], openDefects);
  const answer = mark && !mark.stale ? mark.answer : null;
  const hasDefect = defects.length > 0;
  const markAs = (chosen, label) => ({
    label,
    "aria-label": `${title}: ${label}`,
    chosen: answer === chosen,
    disabled: hasDefect,
    onPress: () => actions.mark(code, chosen),
  });

  return (
    <Card style={styles.card}>
      <Row wrap>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="detail">{item.look}</Text>
        </View>
        <View style={styles.buttons}>
          <MarkButton {...markAs("ok", "OK")} inPlace tone="good" icon="checkmark" />
          <MarkButton
            {...markAs("defect", "Defect")}
            tone="danger"
            icon={hasDefect ? "add" : "warning"}
            disabled={false}
            onPress={() => actions.edit(code)}
          />
        </View>
      </Row>
      {canBeAbsent(item, units) && !hasDefect && (
        <MarkButton
          {...markAs("absent", item.absentLabel)}
          wide
          tone="neutral"
          icon="remove-circle-outline"
          suggestion={wasAbsent && !mark ? "as last time" : null}
        />
      )}
      {mark?.stale && (
        <Text variant="label" tone="caution">
          {{ ok: "OK", absent: item.absentLabel, defect: "Defect" }[mark.answer]} on{" "}
          {formatDateTime(mark.at, timezone)}. Check it again.
        </Text>
      )}
      {defects.map((defect) => (
        <DraftDefectRow key={defect.id} item={item} units={units} defect={defect} />
      ))}
      {stillOpen.map((defect) => (
        <Stack key={defect.id} style={styles.open}>
          <Text variant="label">Open from an earlier report</Text>
          <DefectLine timed defect={defect} />
          <StillThereButton defect={defect} />
        </Stack>
      ))}
    </Card>
  );
});

const useStyles = themed((colors) => ({
  card: { padding: 10, paddingLeft: 12, gap: 8 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
  buttons: { flexDirection: "row", gap: 8, marginLeft: "auto" },
  open: { padding: 10, borderRadius: RADIUS.control, backgroundColor: colors.background },
}));
