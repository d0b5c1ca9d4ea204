import { DrawerActions, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { TARGET, themed, useColors } from "../../styles/theme.js";
import { IconButton } from "./Button.js";
import { Text } from "./Text.js";

/** `lead` is "menu", "back" or "none". `action` is one `{icon, label, onPress}` at the right. */
export function Header({ title, lead = "back", action }) {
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
      <Text variant="heading" aria-level={1} style={styles.title}>
        {title}
      </Text>
      {action && <IconButton color={onBar} {...action} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { flexDirection: "row", alignItems: "center", backgroundColor: colors.bar },
  indent: { width: 16 },
  title: { flex: 1, color: colors.onBar },
}));
