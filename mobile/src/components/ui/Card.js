import { View } from "react-native";
import { RADIUS, themed } from "../../styles/theme.js";
import { Text } from "./Text.js";

export function Card({ title, children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? (
        <Text variant="heading" tone="primary">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** A label with its value at the right, or below when they do not fit on one line. */
export function LabelValue({ label, value, large }) {
  const styles = useStyles();
  return (
    <View style={large ? undefined : styles.pair}>
      <Text variant={large ? "body" : "detail"} style={styles.label}>
        {label}
      </Text>
      <Text variant={large ? "large" : "body"}>{value}</Text>
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themed((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: 14,
    gap: 10,
    boxShadow: "0 1px 3px rgba(27, 27, 51, 0.18)",
  },
  pair: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    alignItems: "center",
    columnGap: 16,
  },
  label: { color: colors.muted },
  divider: { height: 1, backgroundColor: colors.border },
}));
