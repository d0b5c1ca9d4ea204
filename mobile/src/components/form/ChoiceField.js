import { View } from "react-native";
import { RADIUS, themed } from "../../styles/theme.js";
import { Icon } from "../ui/Icon.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { Field } from "./Field.js";

/** One of a few. `choices` maps each value to its label. */
export function ChoiceField({ label, hint, error, choices, value, onChange }) {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {Object.entries(choices).map(([choice, name]) => {
          const chosen = choice === value;
          const tone = chosen ? "primary" : undefined;
          return (
            <Touch
              key={choice}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(choice)}
              style={[styles.choice, chosen && styles.chosen]}
            >
              <Icon name={chosen ? "radio-button-on" : "radio-button-off"} tone={tone} />
              <Text variant="strong" tone={tone}>
                {name}
              </Text>
            </Touch>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themed((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary.ink, backgroundColor: colors.primary.tint },
}));
