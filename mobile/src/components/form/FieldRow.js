import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { scalable } from "../../device/index.js";

/** Fields side by side, each at least `least` wide, and stacked where they need the room. */
export const FieldRow = ({ least = 160, children }) => (
  <View style={styles.row}>
    {Children.map(children, (field) => (
      <View style={[styles.field, { flexBasis: scalable(least) }]}>{field}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  field: { flexGrow: 1, flexShrink: 1 },
});
