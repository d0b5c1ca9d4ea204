import { DO_NOT_OPERATE, SEVERITY_LABELS } from "@tih/rules";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

export function Badge({ label, tone = "neutral", icon, quiet }) {
  const { fill, onFill, tint, ink } = useColors()[tone];
  const color = quiet ? ink : onFill;
  return (
    <View style={[styles.badge, { backgroundColor: quiet ? tint : fill }]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

export const SeverityBadge = ({ severity }) => (
  <Badge
    label={SEVERITY_LABELS[severity]}
    tone={severity === "major" ? "danger" : "caution"}
    icon={severity === "major" ? "hand-left" : "warning"}
  />
);

export const DoNotOperateBadge = () => (
  <Badge label={DO_NOT_OPERATE} tone="danger" icon="hand-left" />
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
  },
});
