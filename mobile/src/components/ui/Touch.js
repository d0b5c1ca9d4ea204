import { Pressable, StyleSheet } from "react-native";
import { TARGET } from "../../styles/theme.js";

/** Anything that can be tapped: large enough for a glove, and it shows that it was pressed. */
export const Touch = ({ style, role = "button", ...props }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
