import { draftProgress } from "@tih/rules";
import { Text, View } from "react-native";
import { useDraftSummary } from "../../hooks/useDraft.js";
import { themed } from "../../styles/theme.js";

const useProgress = (items) =>
  useDraftSummary("inspection", (draft) => draftProgress(draft, items)) ?? { marked: 0, total: 1 };

/** The bar's figures. They sit in a corner of the drawing, and so keep their size. */
export function ProgressCount({ items }) {
  const styles = useStyles();
  const { marked, total } = useProgress(items);
  return <Text allowFontScaling={false} style={styles.count}>{`${marked} of ${total}`}</Text>;
}

export function ProgressBar({ items }) {
  const styles = useStyles();
  const { marked, total } = useProgress(items);
  return (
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
  );
}

const useStyles = themed((colors) => ({
  count: {
    position: "absolute",
    right: 10,
    bottom: 4,
    fontSize: 15,
    fontWeight: "700",
    color: colors.heading,
  },
  track: { backgroundColor: colors.border },
  fill: { height: 6, backgroundColor: colors.primary.ink },
}));
