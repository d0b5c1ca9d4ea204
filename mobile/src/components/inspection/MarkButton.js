import { StyleSheet, View } from "react-native";
import { RADIUS, useColors } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";

// In a browser a tap would move the focus first, and redraw two buttons before it shows the mark.
const leaveFocus = (event) => event.preventDefault();

/**
 * An answer on a checklist row. It takes its tone only when `chosen`, and is dashed while it is
 * `suggested`. The whole height of the row takes the tap, though the box is drawn smaller.
 */
export function MarkButton({ label, icon, tone, chosen, suggested, disabled, ...touch }) {
  const colors = useColors();
  const { fill, onFill } = colors[tone];
  const idle = suggested ? colors.primary : { tint: colors.card, ink: colors.heading };
  const color = chosen ? onFill : idle.ink;
  const paint = {
    backgroundColor: chosen ? fill : idle.tint,
    borderColor: chosen ? fill : suggested ? idle.ink : colors.outline,
    borderStyle: suggested ? "dashed" : "solid",
  };
  return (
    <Touch
      role="checkbox"
      aria-checked={chosen}
      disabled={disabled}
      onMouseDown={leaveFocus}
      style={[styles.target, disabled && styles.disabled]}
      {...touch}
    >
      <View style={[styles.box, paint]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 5, paddingHorizontal: 3 },
  box: {
    // The button takes the tap, so nothing inside it need be searched for the finger.
    pointerEvents: "none",
    flexGrow: 1,
    minWidth: 62,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 5,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  label: { textAlign: "center" },
  disabled: { opacity: 0.4 },
});
