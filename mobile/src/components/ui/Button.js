import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADIUS, useColors } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

function paint(colors, look, tone, disabled) {
  if (disabled) return { ground: colors.neutral.tint, edge: "transparent", ink: colors.muted };
  const { fill, onFill, ink } = colors[tone];
  if (look === "filled") return { ground: fill, edge: fill, ink: onFill };
  if (look === "outline") return { ground: colors.card, edge: ink, ink };
  return { ground: "transparent", edge: "transparent", ink };
}

/** look: filled, outline or plain. `held` ignores taps without changing how the button looks. */
export function Button(props) {
  const { label, detail, icon, look = "filled", tone = "primary", style, ...rest } = props;
  const { disabled, busy, held, ...touch } = rest;
  const { ground, edge, ink } = paint(useColors(), look, tone, disabled);
  return (
    <Touch
      disabled={disabled || busy || held}
      style={[styles.button, { backgroundColor: ground, borderColor: edge }, style]}
      {...touch}
    >
      {busy && <ActivityIndicator aria-label="Working" color={ink} />}
      {icon && !busy && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        <Text variant="strong" style={[styles.centred, { color: ink }]}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" style={[styles.centred, { color: ink }]}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touch>
  );
}

export const IconButton = ({ icon, label, color, ...touch }) => (
  <Touch aria-label={label} style={styles.square} {...touch}>
    <Icon name={icon} size={28} color={color} />
  </Touch>
);

/** Buttons side by side, stacked when their words need the room. */
export const ButtonRow = ({ children }) => <View style={styles.row}>{children}</View>;

/** The style of a button in a ButtonRow. */
export const share = { flexGrow: 1, flexShrink: 1 };

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  words: { flexShrink: 1 },
  centred: { textAlign: "center" },
  square: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
