import { DrawerActions, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { TARGET, themed, useColors } from "../../styles/theme.js";
import { IconButton } from "./Button.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

function Action({ text, ...button }) {
  const styles = useStyles();
  const { onBar } = useColors();
  if (!text) return <IconButton color={onBar} {...button} />;
  return (
    <Touch onPress={button.onPress} style={styles.worded}>
      <Icon name={button.icon} size={20} color={onBar} />
      <Text aria-live="polite" variant="label" style={styles.onBar}>
        {text}
      </Text>
    </Touch>
  );
}

/**
 * `detail` is a second line under the title. `lead` is "menu", "back" or "none". `action` is one
 * `{icon, label, onPress}` at the right, or with `text` in place of `label` to show its words.
 */
export function Header({ title, detail, lead = "back", action }) {
  const styles = useStyles();
  const { onBar } = useColors();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const hasSidebar = useHasSidebar();
  const leading = {
    back: { icon: "arrow-back", label: "Back", onPress: () => navigation.goBack() },
    menu: !hasSidebar && {
      icon: "menu",
      label: "Menu",
      onPress: () => navigation.dispatch(DrawerActions.openDrawer()),
    },
  }[lead];
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top, minHeight: TARGET + top }]}>
      {leading ? <IconButton color={onBar} {...leading} /> : <View style={styles.indent} />}
      <View style={styles.titles}>
        <Text variant="heading" aria-level={1} style={styles.onBar}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" style={styles.onBar}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <Action {...action} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { flexDirection: "row", alignItems: "center", backgroundColor: colors.bar },
  indent: { width: 16 },
  titles: { flex: 1, minWidth: 0 },
  onBar: { color: colors.onBar },
  worded: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "50%",
    gap: 6,
    paddingHorizontal: 14,
  },
}));
