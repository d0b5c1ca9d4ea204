import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "../../styles/theme.js";

/** Spares the first screen a second drawing. After a failure, each icon asks for the font again. */
export const loadIcons = () => Ionicons.loadFont().catch(console.warn);

/** Always beside words that say the same, so screen readers skip it. */
export function Icon({ name, size = 24, color, tone }) {
  const colors = useColors();
  const ink = tone ? colors[tone].ink : colors.muted;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? ink} />;
}
