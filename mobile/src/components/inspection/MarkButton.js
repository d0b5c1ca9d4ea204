import { StyleSheet } from "react-native";
import { RADIUS, useColors } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";

// In a browser a tap would move the focus first, and redraw two buttons before it shows the mark.
const leaveFocus = (event) => event.preventDefault();

/** An answer on a checklist row. Chosen, it is filled; with a `suggestion`, it is dashed. */
export function MarkButton({ label, icon, tone, chosen, wide, suggestion, disabled, ...touch }) {
  const colors = useColors();
  const { fill, onFill, tint, ink } = colors[suggestion ? "primary" : tone];
  const color = chosen ? onFill : ink;
  const paint = {
    backgroundColor: chosen ? fill : suggestion ? tint : colors.card,
    borderColor: chosen || suggestion ? fill : colors.outline,
    borderStyle: suggestion ? "dashed" : "solid",
  };
  return (
    <Touch
      role="checkbox"
      aria-checked={chosen}
      disabled={disabled}
      onMouseDown={leaveFocus}
      style={[styles.button, wide && styles.wide, paint, disabled && styles.disabled]}
      {...touch}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" style={{ color }}>
        {suggestion ? `${label}, ${suggestion}` : label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 64,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  wide: {
    flexDirection: "row",
    alignSelf: "flex-end",
    gap: 6,
    minWidth: 136,
    maxWidth: "100%",
    minHeight: 56,
    paddingHorizontal: 10,
  },
  disabled: { opacity: 0.4 },
});
