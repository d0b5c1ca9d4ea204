import { scalable } from "../../device/index.js";
import { font, RADIUS, themed, useColors } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";

/** A count that leads to its list. It takes its `tone` only when there is something to see to. */
export function Tile({ count, label, icon, tone: alarm, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const tone = count > 0 ? alarm : "neutral";
  return (
    <Touch
      aria-label={count === undefined ? label : `${count} ${label}`}
      onPress={onPress}
      style={[styles.tile, count > 0 && { backgroundColor: colors[tone].tint }]}
    >
      <Row spread>
        <Text tone={tone} style={styles.count}>
          {count ?? "…"}
        </Text>
        <Icon name={icon} size={28} tone={tone} />
      </Row>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: scalable(140),
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  count: font(36, "700"),
}));
