import { EQUIPMENT_LABELS, MOST_AXLES, plural } from "@tih/rules";
import { View } from "react-native";
import { RADIUS, themed } from "../../styles/theme.js";
import { Field } from "../form/Field.js";
import { Icon } from "../ui/Icon.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";

function Step({ icon, label, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Touch
      inPlace
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.key, disabled && styles.spent]}
    >
      <Icon name={icon} size={28} tone="primary" />
    </Touch>
  );
}

/** How many axles there are, and which of them have dual wheels. */
export function AxlesField({ value: axles, least, onChange }) {
  const styles = useStyles();
  const flip = (at) =>
    onChange(axles.map((wheels, index) => (index !== at ? wheels : OTHER[wheels])));
  return (
    <Field
      label={EQUIPMENT_LABELS.axles}
      hint="From the front. Tap an axle for single or dual wheels."
    >
      <Stack>
        <Row>
          <Step
            icon="remove"
            label="One axle fewer"
            disabled={axles.length <= least}
            onPress={() => onChange(axles.slice(0, -1))}
          />
          <Text aria-live="polite" variant="strong" style={styles.count}>
            {plural(axles.length, "axle")}
          </Text>
          <Step
            icon="add"
            label="One axle more"
            disabled={axles.length >= MOST_AXLES}
            onPress={() => onChange([...axles, axles[axles.length - 1]])}
          />
        </Row>
        <View style={styles.axles}>
          {axles.map((wheels, index) => (
            <Touch
              key={index}
              role="switch"
              aria-label={`Dual wheels on axle ${index + 1}`}
              aria-checked={wheels === "dual"}
              onPress={() => flip(index)}
              style={[styles.key, styles.axle]}
            >
              <Text variant="detail">{`Axle ${index + 1}`}</Text>
              <Text variant="strong">{wheels === "dual" ? "Dual" : "Single"}</Text>
            </Touch>
          ))}
        </View>
      </Stack>
    </Field>
  );
}

const OTHER = { single: "dual", dual: "single" };

const useStyles = themed((colors) => ({
  key: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
  },
  spent: { opacity: 0.35 },
  count: { flex: 1, textAlign: "center" },
  axles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  axle: { flexGrow: 1, paddingHorizontal: 8 },
}));
