import { Pressable, StyleSheet } from "react-native";
import { TARGET } from "../../styles/theme.js";
import { onceOnly } from "./doubleTap.js";

/**
 * Anything that can be tapped: large enough for a glove, it shows that it was pressed, and a double
 * tap counts once. `inPlace` is for a control whose tap moves nothing, such as a mark or a stepper.
 */
export const Touch = ({ style, role = "button", inPlace, onPress, ...props }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    onPress={onceOnly(onPress, inPlace)}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
