import { plural } from "@tih/rules";
import { StyleSheet, View } from "react-native";
import { useOpenMajors } from "../../hooks/admin/useAlertNews.js";
import { Badge } from "../ui/Badge.js";

/** The number of open major defects, laid over the right end of a menu entry. */
export function AlertCount() {
  const count = useOpenMajors().length;
  if (count === 0) return null;
  return (
    <View
      accessible
      role="status"
      aria-label={plural(count, "open major defect")}
      style={styles.count}
    >
      <Badge tone="danger" label={String(count)} />
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: 20,
    justifyContent: "center",
    pointerEvents: "none",
  },
});
