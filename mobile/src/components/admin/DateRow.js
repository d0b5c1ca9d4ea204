import { StyleSheet, View } from "react-native";
import { scalable } from "../../device/index.js";

/** Two date fields side by side, stacked where they need the room. */
export const DateRow = ({ from, to }) => (
  <View style={styles.row}>
    <View style={styles.half}>{from}</View>
    <View style={styles.half}>{to}</View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(160) },
});
