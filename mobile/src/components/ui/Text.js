import { Text as NativeText } from "react-native";
import { font, themed, useColors } from "../../styles/theme.js";

const HEADING_LEVELS = { title: 2, heading: 2 };

/** variant: title, heading, strong, body, large, label or detail. `tone` names a theme tone. */
export function Text({ variant = "body", tone, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      style={[styles.any, styles[variant], tone && { color: colors[tone].ink }, style]}
      {...props}
    />
  );
}

const useStyles = themed((colors) => ({
  any: { flexShrink: 1, maxWidth: "100%", color: colors.text },
  title: { ...font(24, "700"), color: colors.heading },
  heading: { ...font(19, "700"), color: colors.heading },
  large: font(22, "600"),
  strong: font(17, "700"),
  body: font(17),
  label: { ...font(15, "600"), color: colors.heading },
  detail: { ...font(15), color: colors.muted },
}));
