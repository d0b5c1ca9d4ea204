import { draftProgress } from "@tih/rules";
import { View } from "react-native";
import { useDraft } from "../../hooks/useDraft.js";
import { themed } from "../../styles/theme.js";
import { Text } from "../ui/Text.js";

export function ProgressBar({ items }) {
  const styles = useStyles();
  const { marked = 0, total = 1 } =
    useDraft("inspection", (draft) => draftProgress(draft, items)) ?? {};
  return (
    <View style={styles.bar}>
      <View
        accessible
        role="progressbar"
        aria-label="Items marked"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={marked}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * marked) / total}%` }]} />
      </View>
      <Text variant="label">{`${marked} of ${total}`}</Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  track: {
    flex: 1,
    height: 10,
    borderRadius: 5,
    overflow: "hidden",
    backgroundColor: colors.border,
  },
  fill: { height: 10, backgroundColor: colors.primary.ink },
}));
