import { hasDefectOn, isMarked } from "@tih/rules";
import { useState } from "react";
import { View } from "react-native";
import { useDraft } from "../../hooks/useDraft.js";
import { themed } from "../../styles/theme.js";
import { ButtonRow } from "../ui/Button.js";
import { Icon } from "../ui/Icon.js";
import { Fill } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { ItemRow } from "./ItemRow.js";
import { ChangeEquipmentButtons } from "./NotFittedChoice.js";

const isOverridden = (draft, { code }) =>
  hasDefectOn(draft, code) || draft.marks[code]?.answer === "ok";

/** A stop's items that the units do not have. It opens into their rows, to answer one after all. */
export function NotFittedLine({ items, units, onChangeEquipment }) {
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  const overridden =
    useDraft("inspection", (draft) => items.filter((item) => isOverridden(draft, item))) ?? [];
  const isDone = useDraft("inspection", (draft) =>
    items.every(({ code }) => isMarked(draft, code)),
  );
  const absent = items.filter((item) => !overridden.includes(item));
  return (
    <>
      <Touch aria-expanded={expanded} style={styles.line} onPress={() => setExpanded(!expanded)}>
        <Icon name={isDone ? "checkmark-circle" : "remove-circle-outline"} />
        <Fill>
          <Text variant="detail">
            <Text variant="label">Not fitted: </Text>
            {absent.map((item) => item.title).join(", ") || "nothing, as you have answered"}
          </Text>
        </Fill>
        <Icon name={expanded ? "chevron-up" : "chevron-down"} size={20} />
      </Touch>
      {(expanded ? items : overridden).map((item) => (
        <ItemRow key={item.code} item={item} units={units} />
      ))}
      {expanded && (
        <View style={styles.buttons}>
          <ButtonRow>
            <ChangeEquipmentButtons units={units} onChangeEquipment={onChangeEquipment} />
          </ButtonRow>
        </View>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  buttons: { padding: 10 },
}));
