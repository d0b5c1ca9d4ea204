import {
  defectsToContinue,
  describeDefect,
  hasMajor,
  isLoad,
  isMarked,
  shortHint,
  suggestedAnswer,
  unansweredDefects,
} from "@tih/rules";
import { memo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { scalable } from "../../device/index.js";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { themed } from "../../styles/theme.js";
import { RepairsOnItem } from "../alert/RepairsOnItem.js";
import { Icon } from "../ui/Icon.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { DraftDefectRow } from "./DraftDefectRow.js";
import { MarkButton } from "./MarkButton.js";
import { NotFittedChoice } from "./NotFittedChoice.js";
import { OpenDefect } from "./OpenDefect.js";

const SLOT = "inspection";
const LEAST_WORDS_WIDTH = 132;

/** Each tap compares every row's lists with the last. Most are empty, and null is quicker to compare. */
const useDraftList = (select) =>
  useDraft(SLOT, (draft) => {
    const list = select(draft);
    return list.length > 0 ? list : null;
  }) ?? [];

/** OK, or for a load Not carried. It alone redraws when it is tapped. */
function AnswerButton({ item, answer, ...button }) {
  const actions = useDraftActions(SLOT);
  const { code, title } = item;
  const state = useDraft(SLOT, (draft) => {
    const marked = isMarked(draft, code);
    const suggestion = suggestedAnswer(draft, item);
    return {
      chosen: marked && draft.marks[code].answer === answer,
      suggested: !marked && answer === "absent" && suggestion === answer,
      disabled: suggestion === "defect" || unansweredDefects(draft, code).length > 0,
    };
  });
  return (
    <MarkButton
      inPlace
      aria-label={`${title}: ${button.label.replace("\n", " ")}`}
      onPress={() => actions.mark(code, answer)}
      {...state}
      {...button}
    />
  );
}

/** What takes the place of the hint, where the buttons do not show the mark. */
function noteOn(item, mark) {
  const words = { ok: "OK", absent: item.absentLabel, defect: "Defect" }[mark?.answer];
  if (mark?.stale) return `Check again. It was: ${words}`;
  return mark?.answer === "absent" && !isLoad(item) ? words : null;
}

/** One checklist item. It reads only its own part of the draft, so a tap elsewhere leaves it be. */
export const ItemRow = memo(function ItemRow({ item, units, onChangeEquipment }) {
  const styles = useStyles();
  const actions = useDraftActions(SLOT);
  const { fontScale } = useWindowDimensions();
  const [expanded, setExpanded] = useState(false);
  const { code, title } = item;
  const note = useDraft(SLOT, (draft) => noteOn(item, draft.marks[code]));
  const defects = useDraftList((draft) => draft.defects.filter((it) => it.itemCode === code));
  const stillOpen = useDraftList((draft) => defectsToContinue(draft, code));
  const isMajor = hasMajor(defects.map((defect) => describeDefect(defect, [item], units)));

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Touch
          aria-expanded={expanded}
          style={[styles.words, { flexBasis: scalable(LEAST_WORDS_WIDTH * fontScale) }]}
          onPress={() => setExpanded(!expanded)}
        >
          <Text variant="strong">{title}</Text>
          <View style={styles.hint}>
            <Text variant={note ? "label" : "detail"} numberOfLines={1}>
              {note ?? shortHint(item)}
            </Text>
            <Icon name={expanded ? "chevron-up" : "chevron-down"} size={14} />
          </View>
        </Touch>
        <View style={styles.buttons}>
          {isLoad(item) && (
            <AnswerButton
              item={item}
              answer="absent"
              label={item.absentLabel.replace(" ", "\n")}
              tone="neutral"
            />
          )}
          <AnswerButton item={item} answer="ok" label="OK" tone="good" icon="checkmark" />
          <MarkButton
            label="Defect"
            aria-label={`${title}: Defect`}
            tone={isMajor ? "danger" : "caution"}
            chosen={defects.length > 0}
            onPress={() => actions.edit(code)}
          />
        </View>
      </View>
      <RepairsOnItem itemCode={code} units={units} style={styles.below} />
      {expanded && (
        <View style={styles.below}>
          <Text>{item.look}</Text>
          {!isLoad(item) && (
            <NotFittedChoice item={item} units={units} onChangeEquipment={onChangeEquipment} />
          )}
        </View>
      )}
      {defects.length + stillOpen.length > 0 && (
        <View style={styles.below}>
          {defects.map((defect) => (
            <DraftDefectRow key={defect.id} item={item} units={units} defect={defect} />
          ))}
          {stillOpen.map((defect) => (
            <OpenDefect key={defect.id} defect={defect} />
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = themed((colors) => ({
  // The line between rows takes no height, so that a bus's eleven rows fit on one screen.
  row: { backgroundColor: colors.card, boxShadow: `0 -1px 0 ${colors.border}` },
  line: { flexDirection: "row", flexWrap: "wrap", paddingRight: 7 },
  words: { flexGrow: 1, flexShrink: 1, justifyContent: "center", padding: 4, paddingLeft: 12 },
  hint: { flexDirection: "row", alignItems: "center", gap: 2 },
  buttons: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
  below: { paddingHorizontal: 10, paddingBottom: 10, gap: 8 },
}));
