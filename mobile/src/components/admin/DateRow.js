import { StyleSheet, View } from "react-native";
import { scalable } from "../../device/index.js";
import { DateTimeField } from "../form/DateTimeField.js";

/** Two date fields side by side, stacked where they need the room. */
export const DateRow = ({ from, to }) => (
  <View style={styles.row}>
    <View style={styles.half}>{from}</View>
    <View style={styles.half}>{to}</View>
  </View>
);

/** A list's range of dates. */
export const DateFilter = ({ from, to, onFrom, onTo }) => (
  <DateRow
    from={<DateTimeField mode="date" label="From" value={from} onChange={onFrom} />}
    to={
      <DateTimeField
        mode="date"
        label="To"
        error={to && to < from && "This is before the first date."}
        value={to}
        onChange={onTo}
      />
    }
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(160) },
});
