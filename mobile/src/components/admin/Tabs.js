import { View } from "react-native";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { RADIUS, themed } from "../../styles/theme.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";

/** Narrows a list. `tabs` maps each value to something with a `label`. */
export function Tabs({ label, tabs, value, onChange }) {
  const styles = useStyles();
  const atDesk = useHasSidebar();
  return (
    <View role="radiogroup" aria-label={label} style={styles.tabs}>
      {Object.entries(tabs).map(([key, tab]) => (
        <Touch
          key={key}
          role="radio"
          aria-checked={key === value}
          onPress={() => onChange(key)}
          style={[styles.tab, atDesk && styles.roomy, key === value && styles.chosen]}
        >
          <Text variant="label" style={key === value && styles.chosenText}>
            {tab.label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  tabs: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutral.tint,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  roomy: { paddingHorizontal: 16 },
  chosen: { backgroundColor: colors.primary.fill },
  chosenText: { color: colors.primary.onFill },
}));
