import { StyleSheet, View } from "react-native";

/** Children on one line. With `wrap` they go on to the next; with `spread` they move apart. */
export const Row = ({ wrap, spread, style, ...props }) => (
  <View style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
);

/** The part of a Row that takes the room left over. */
export const Fill = ({ style, ...props }) => <View style={[styles.fill, style]} {...props} />;

export const Stack = ({ gap = 8, style, ...props }) => <View style={[{ gap }, style]} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: 10, rowGap: 6 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  fill: { flex: 1, minWidth: 0, gap: 2 },
});
