import { lampsOf, unitName, unitsForLamps } from "@tih/rules";
import { View } from "react-native";
import { RADIUS, themed, useColors } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Fill, Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { spotState } from "./spotState.js";

function Lamp({ unit, position, label, others, onPick }) {
  const styles = useStyles();
  const colors = useColors();
  const { label: name, tone } = spotState(unit, position, others);
  const { ink, tint } = colors[tone ?? "primary"];
  return (
    <Touch
      aria-label={name}
      onPress={() => onPick({ vehicleId: unit.id, position })}
      style={[styles.lamp, { borderColor: ink }, tone && { backgroundColor: tint }]}
    >
      {tone && <Icon name="warning" size={16} color={ink} />}
      <Text variant="label" style={{ color: ink }}>
        {label}
      </Text>
    </Touch>
  );
}

/** The item's lamps on each of the units. `onPick` gets `{vehicleId, position}`. */
export function LampPicker({ item, units, ...lamp }) {
  const styles = useStyles();
  return unitsForLamps(item, units).map((unit) => (
    <Stack key={unit.id} gap={6}>
      {units.length > 1 && <Text variant="heading">{unitName(unit)}</Text>}
      {lampsOf(item, unit).map(({ title, spots }) => (
        <Row key={title} wrap>
          <Fill style={styles.title}>
            <Text variant="strong">{title}</Text>
          </Fill>
          <View style={styles.spots}>
            {spots.map((spot) => (
              <Lamp key={spot.label} unit={unit} {...spot} {...lamp} />
            ))}
          </View>
        </Row>
      ))}
    </Stack>
  ));
}

const useStyles = themed(() => ({
  title: { minWidth: 116 },
  spots: { flexDirection: "row", minWidth: 192, gap: 6 },
  lamp: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
}));
