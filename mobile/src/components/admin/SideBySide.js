import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";

/** Cards in equal columns at a desk, and one under another on a phone. */
export function SideBySide({ children }) {
  if (!useHasSidebar()) return children;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 12 }, column: { flex: 1 } });
